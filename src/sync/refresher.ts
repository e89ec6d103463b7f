import type {ApiClient} from '@/api/apiClient';
import {gateCodeCacheAtom, propertyCacheAtom} from '@/atoms/cache';
import type {JotaiStore} from '@/atoms/store';
import {
  hasRefreshFailedAtom,
  isOfflineAtom,
  lastSyncedAtAtom,
  refreshCountAtom,
} from '@/atoms/syncStatus';

import {applyGateCodeList, applyPropertyList} from './cacheUpdates';

const POLL_INTERVAL_MS = 5_000;

export interface Refresher {
  /** Never rejects. Resolves when a refresh that began after the call has ended. */
  refreshCache(): Promise<void>;
  /** The socket is alive: a refreshed cache is still current, and an offline state is stale. */
  handleHeartbeat(): void;
}

interface RefresherOptions {
  store: JotaiStore;
  api: ApiClient;
  signal: AbortSignal;
  isForeground(): boolean;
  isSocketLive(): boolean;
  onRefreshed(): void;
  reportError(error: unknown): void;
}

/** Runs one refresh at a time, and polls after a failure or while the socket is down. */
export function createRefresher({
  store,
  api,
  signal,
  isForeground,
  isSocketLive,
  onRefreshed,
  reportError,
}: RefresherOptions): Refresher {
  let currentRefresh: Promise<void> | null = null;
  let nextRefresh: Promise<void> | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(pollTimer));

  /** Gate codes come first, so that a first load never lists properties without their codes. */
  async function fetchChanges(): Promise<void> {
    const gateCodeList = await api.listGateCodes(
      store.get(gateCodeCacheAtom).cursor,
    );
    if (signal.aborted) {
      return;
    }
    applyGateCodeList(store, gateCodeList);

    const propertyList = await api.listProperties(
      store.get(propertyCacheAtom).cursor,
    );
    if (signal.aborted) {
      return;
    }
    applyPropertyList(store, propertyList);

    store.set(lastSyncedAtAtom, Date.now());
    store.set(hasRefreshFailedAtom, false);
    store.set(refreshCountAtom, count => count + 1);
    onRefreshed();
  }

  function pollInForeground(): void {
    if (isForeground()) {
      refreshCache();
    }
  }

  async function runRefresh(): Promise<void> {
    clearTimeout(pollTimer);
    try {
      await fetchChanges();
    } catch (error) {
      reportError(error);
      if (!signal.aborted) {
        store.set(hasRefreshFailedAtom, true);
      }
    }
    const needsPoll = store.get(hasRefreshFailedAtom) || !isSocketLive();
    if (needsPoll && !signal.aborted) {
      pollTimer = setTimeout(pollInForeground, POLL_INTERVAL_MS);
    }
  }

  function refreshCache(): Promise<void> {
    if (currentRefresh === null) {
      currentRefresh = runRefresh().finally(() => {
        currentRefresh = null;
      });
      return currentRefresh;
    }
    nextRefresh ??= currentRefresh.then(() => {
      nextRefresh = null;
      return refreshCache();
    });
    return nextRefresh;
  }

  return {
    refreshCache,
    handleHeartbeat() {
      if (store.get(isOfflineAtom)) {
        refreshCache();
      } else if (currentRefresh === null && !store.get(hasRefreshFailedAtom)) {
        store.set(lastSyncedAtAtom, Date.now());
      }
    },
  };
}
