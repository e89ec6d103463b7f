import {useFormContext} from 'react-hook-form';

import type {PropertyFormValues} from '../form/propertyFormValues';

/** Returns a function that changes several fields as typing would: they become dirty, and are revalidated after a submit. */
export function useSetFormValues(): (
  values: Partial<PropertyFormValues>,
) => void {
  const {setValue, trigger, formState} = useFormContext<PropertyFormValues>();
  const {isSubmitted} = formState;

  return values => {
    for (const [name, value] of Object.entries(values)) {
      setValue(name as keyof PropertyFormValues, value, {shouldDirty: true});
    }
    if (isSubmitted) {
      trigger();
    }
  };
}
