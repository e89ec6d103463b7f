import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import type {Property} from '@/api/types';
import {propertiesAtom} from '@/atoms/cache';
import {normalizeAddress} from '@/search/normalizeAddress';

import type {PropertyFormValues} from '../form/propertyFormValues';

/** A blank city is compatible with every city. */
function areCitiesCompatible(first: string, second: string): boolean {
  const cities = [first, second].map(city => city.trim().toLowerCase());
  return cities.includes('') || cities[0] === cities[1];
}

/** Returns a property, other than propertyId, that has the form's address. */
export function useDuplicateProperty(propertyId: string): Property | undefined {
  const [street, city] = useWatch<PropertyFormValues, ['street', 'city']>({
    name: ['street', 'city'],
  });
  const properties = useAtomValue(propertiesAtom);
  const addressKeys = useMemo(
    () => properties.map(property => normalizeAddress(property.street)),
    [properties],
  );

  const addressKey = normalizeAddress(street);
  return properties.find(
    (property, index) =>
      addressKey !== '' &&
      addressKeys[index] === addressKey &&
      property.id !== propertyId &&
      areCitiesCompatible(property.city, city),
  );
}
