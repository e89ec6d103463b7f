import {useForm, type UseFormReturn} from 'react-hook-form';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {validatePropertyForm} from '../form/validatePropertyForm';
import {useDeliveryArea} from './useDeliveryArea';

export function usePropertyForm(
  defaultValues: PropertyFormValues,
): UseFormReturn<PropertyFormValues> {
  const deliveryArea = useDeliveryArea();

  return useForm<PropertyFormValues>({
    defaultValues,
    resolver: values => {
      const errors = Object.entries(validatePropertyForm(values, deliveryArea))
        .filter(([, message]) => message !== undefined)
        .map(([name, message]) => [name, {type: 'validate', message}]);
      return errors.length === 0
        ? {values, errors: {}}
        : {values: {}, errors: Object.fromEntries(errors)};
    },
  });
}
