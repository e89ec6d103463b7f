import {RESET} from 'jotai/utils';

import type {GateCode, GateCodeList, Property, PropertyList} from '@/api/types';
import {
  gateCodeCacheAtom,
  propertiesByIdAtom,
  propertyCacheAtom,
} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import type {JotaiStore} from '@/atoms/store';
import {hasRefreshFailedAtom, lastSyncedAtAtom} from '@/atoms/syncStatus';
import {buildSearchKey} from '@/search/searchKey';

import {dropEdit} from './editStore';
import {sortProperties} from './sortProperties';

type GateCodes = Readonly<Record<string, GateCode>>;

/** Responses and events arrive in any order, so only a higher version replaces a record. */
function mergeGateCodes(
  cached: GateCodes,
  received: readonly GateCode[],
): GateCodes {
  const newerEntries = received
    .filter(
      ({propertyId, version}) => version > (cached[propertyId]?.version ?? 0),
    )
    .map(gateCode => [gateCode.propertyId, gateCode] as const);
  return newerEntries.length === 0
    ? cached
    : {...cached, ...Object.fromEntries(newerEntries)};
}

/** Applies a record from an event or a save response, which leave the cursor alone. */
export function applyGateCode(store: JotaiStore, gateCode: GateCode): void {
  store.set(gateCodeCacheAtom, cache => {
    const gateCodes = mergeGateCodes(cache.gateCodes, [gateCode]);
    return gateCodes === cache.gateCodes ? cache : {...cache, gateCodes};
  });
}

/**
 * The cursor also advances with the other route's writes. After an empty list
 * the old cursor selects the same records, so keeping it saves a storage write.
 */
function isEmptyUpdate(cursor: number | null, recordCount: number): boolean {
  return cursor !== null && recordCount === 0;
}

export function applyGateCodeList(store: JotaiStore, list: GateCodeList): void {
  const cache = store.get(gateCodeCacheAtom);
  if (!isEmptyUpdate(cache.cursor, list.gateCodes.length)) {
    store.set(gateCodeCacheAtom, {
      cursor: list.cursor,
      gateCodes: mergeGateCodes(cache.gateCodes, list.gateCodes),
    });
  }
}

/** Drops the edits whose property is not in propertiesById. list supplies the deleted names. */
function dropOrphanedEdits(
  store: JotaiStore,
  propertiesById: Readonly<Record<string, Property>>,
  list: PropertyList,
): void {
  for (const propertyId of Object.keys(store.get(pendingEditsAtom))) {
    if (!(propertyId in propertiesById)) {
      const property = list.properties.find(({id}) => id === propertyId);
      dropEdit(store, propertyId, property?.name ?? null);
    }
  }
}

export function applyPropertyList(store: JotaiStore, list: PropertyList): void {
  const {cursor} = store.get(propertyCacheAtom);
  if (isEmptyUpdate(cursor, list.properties.length)) {
    // An editor that was open during an earlier deletion can have saved since.
    dropOrphanedEdits(store, store.get(propertiesByIdAtom), list);
    return;
  }

  const propertiesById = {...store.get(propertiesByIdAtom)};
  for (const property of list.properties) {
    if (property.deleted) {
      delete propertiesById[property.id];
    } else {
      const searchKey = buildSearchKey(property);
      propertiesById[property.id] = {...property, searchKey};
    }
  }

  // The cursor is written last, so a crash in between repeats this step.
  dropOrphanedEdits(store, propertiesById, list);
  store.set(propertyCacheAtom, {
    cursor: list.cursor,
    properties: sortProperties(Object.values(propertiesById)),
  });
}

export function clearCache(store: JotaiStore): void {
  store.set(gateCodeCacheAtom, RESET);
  store.set(propertyCacheAtom, RESET);
  store.set(lastSyncedAtAtom, RESET);
  store.set(hasRefreshFailedAtom, false);
}
