import {RESET} from 'jotai/utils';

import type {UnlockResponse} from '@/api/types';
import {activeNavigationAtom} from '@/atoms/activeNavigation';
import {editQueueAtom} from '@/atoms/pendingEdits';
import {isSessionRevokedAtom, sessionAtom} from '@/atoms/session';
import type {JotaiStore} from '@/atoms/store';
import {clearCache} from '@/sync/cacheUpdates';
import {assignEditQueue, resetBaseVersions} from '@/sync/editStore';

// The app can be killed between any two storage writes. A session is therefore
// written after everything that it relies on, and removed before its cache.

/** Clears what no session may inherit. Add each new dataStorage atom here. */
export function clearStoreData(store: JotaiStore): void {
  clearCache(store);
  store.set(activeNavigationAtom, RESET);
}

export function storeNewSession(
  store: JotaiStore,
  {userId, storeId, role, codeVersion}: UnlockResponse,
): void {
  clearStoreData(store);
  assignEditQueue(store, {storeId, userId});
  store.set(isSessionRevokedAtom, RESET);
  store.set(sessionAtom, {
    userId,
    storeId,
    role,
    codeVersion,
    createdAt: Date.now(),
    storeName: null,
    deliveryArea: null,
  });
}

/** Keeps the pending edits for the next unlock. */
export function removeRevokedSession(store: JotaiStore): void {
  resetBaseVersions(store);
  store.set(isSessionRevokedAtom, true);
  store.set(sessionAtom, RESET);
  clearStoreData(store);
}

export function removeSignedOutSession(store: JotaiStore): void {
  store.set(editQueueAtom, queue => ({...queue, edits: {}}));
  store.set(isSessionRevokedAtom, RESET);
  store.set(sessionAtom, RESET);
  store.set(editQueueAtom, RESET);
  clearStoreData(store);
}
