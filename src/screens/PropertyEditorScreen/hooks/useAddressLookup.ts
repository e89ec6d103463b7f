import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {type AddressMatch, lookUpAddress} from '@/search/lookUpAddress';
import {normalizeAddress} from '@/search/normalizeAddress';
import {useServices} from '@/services/ServicesContext';

import {formatPosition} from '../form/position';
import type {PropertyFormValues} from '../form/propertyFormValues';
import {useSetFormValues} from './useSetFormValues';

export interface AddressLookup {
  isPending: boolean;
  /** Null before a lookup. A single match has been applied to the form. */
  matches: AddressMatch[] | null;
  lookUpStreet(): void;
  applyMatch(match: AddressMatch): void;
  /** Also ignores the result of a pending lookup. */
  clearMatches(): void;
}

export function useAddressLookup(): AddressLookup {
  const services = useServices();
  const {getValues, trigger} = useFormContext<PropertyFormValues>();
  const setFormValues = useSetFormValues();
  const [matches, setMatches] = useState<AddressMatch[] | null>(null);

  const mutation = useMutation({
    mutationFn: async (street: string) =>
      lookUpAddress(await services.loadAddressIndex(), street),
    onError: error => services.crashReporter.recordError(error),
  });

  const applyMatch = (match: AddressMatch): void => {
    const values = getValues();
    // The typed text is kept unless it omits a directional or suffix.
    const street =
      normalizeAddress(values.street) === normalizeAddress(match.street)
        ? values.street
        : match.street;
    setFormValues({
      ...formatPosition(match),
      street,
      positionStreet: street,
      city: match.city || values.city,
      postcode: match.postcode || values.postcode,
    });
    setMatches([match]);
  };

  const showMatches = (foundMatches: AddressMatch[] = []): void => {
    const [firstMatch] = foundMatches;
    if (firstMatch !== undefined && foundMatches.length === 1) {
      applyMatch(firstMatch);
    } else {
      setMatches(foundMatches);
    }
  };

  const lookUpStreet = async (): Promise<void> => {
    if (await trigger('street', {shouldFocus: true})) {
      Keyboard.dismiss();
      mutation.mutate(getValues('street'), {onSettled: showMatches});
    }
  };

  const clearMatches = (): void => {
    mutation.reset();
    setMatches(null);
  };

  return {
    isPending: mutation.isPending,
    matches,
    lookUpStreet,
    applyMatch,
    clearMatches,
  };
}
