import {type CachedProperty, propertiesByIdAtom} from '@/atoms/cache';

import {useRecordEntry} from './useRecordEntry';

/** Returns null once the property is deleted. */
export function useProperty(propertyId: string): CachedProperty | null {
  return useRecordEntry(propertiesByIdAtom, propertyId);
}
