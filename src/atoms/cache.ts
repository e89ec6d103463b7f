import {atom} from 'jotai';

import type {GateCode, Property} from '@/api/types';

import {createPersistedAtom} from './persistedAtom';

export type CachedProperty = Property & {searchKey: string};

// Each cursor is stored with its records, so that a crash cannot separate them.
// It is null until its route has been read once.

interface PropertyCache {
  cursor: number | null;
  /** In alphabetical order, without deleted properties. */
  properties: readonly CachedProperty[];
}

interface GateCodeCache {
  cursor: number | null;
  /**
   * By propertyId. A deleted property's record stays, unlisted, or a late
   * response would add an older version in its place.
   */
  gateCodes: Readonly<Record<string, GateCode>>;
}

export const propertyCacheAtom = createPersistedAtom<PropertyCache>({
  storage: 'dataStorage',
  key: 'properties',
  initialValue: {cursor: null, properties: []},
});

export const gateCodeCacheAtom = createPersistedAtom<GateCodeCache>({
  storage: 'dataStorage',
  key: 'gateCodes',
  initialValue: {cursor: null, gateCodes: {}},
});

export const propertiesAtom = atom(get => get(propertyCacheAtom).properties);

export const propertiesByIdAtom = atom<
  Readonly<Record<string, CachedProperty>>
>(get =>
  Object.fromEntries(
    get(propertiesAtom).map(property => [property.id, property]),
  ),
);

export const gateCodesAtom = atom(get => get(gateCodeCacheAtom).gateCodes);
