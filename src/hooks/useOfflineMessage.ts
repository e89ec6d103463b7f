import {atom, useAtomValue} from 'jotai';

import {isOfflineAtom, lastSyncedAtAtom} from '@/atoms/syncStatus';

import {useRelativeTime} from './useRelativeTime';

/** Null while online, so that a successful poll causes no render. */
const offlineSyncTimeAtom = atom(get =>
  get(isOfflineAtom) ? get(lastSyncedAtAtom) : null,
);

/** Returns null while online. */
export function useOfflineMessage(): string | null {
  const isOffline = useAtomValue(isOfflineAtom);
  const lastSyncedText = useRelativeTime(useAtomValue(offlineSyncTimeAtom));

  if (!isOffline) {
    return null;
  }
  return lastSyncedText === null
    ? "You're offline."
    : `You're offline. Last synced ${lastSyncedText}.`;
}
