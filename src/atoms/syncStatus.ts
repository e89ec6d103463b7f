import {atom} from 'jotai';

import {gateCodeCacheAtom, propertyCacheAtom} from './cache';
import {createPersistedAtom} from './persistedAtom';

export type CacheStatus = 'loading' | 'failed' | 'loaded';

/** Set by a lost network interface or a failed request; cleared by any reply from the API. */
export const isOfflineAtom = atom(false);

/** When the cache was last known to be current, in epoch milliseconds. */
export const lastSyncedAtAtom = createPersistedAtom<number | null>({
  storage: 'dataStorage',
  key: 'lastSyncedAt',
  initialValue: null,
});

/** Increases after each successful refresh; subscribe to it to act on one. */
export const refreshCountAtom = atom(0);

export const hasRefreshFailedAtom = atom(false);

/** The state of the session's first load. */
export const cacheStatusAtom = atom<CacheStatus>(get => {
  if (
    get(propertyCacheAtom).cursor !== null &&
    get(gateCodeCacheAtom).cursor !== null
  ) {
    return 'loaded';
  }
  return get(hasRefreshFailedAtom) ? 'failed' : 'loading';
});
