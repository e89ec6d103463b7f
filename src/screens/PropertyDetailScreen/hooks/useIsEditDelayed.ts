import {useAtomValue} from 'jotai';

import {isEditUnresolved, type PendingEdit} from '@/atoms/pendingEdits';
import {isOfflineAtom} from '@/atoms/syncStatus';

/** False during the first attempt of an online save, which usually ends before a banner could be read. */
export function useIsEditDelayed(pendingEdit: PendingEdit | null): boolean {
  const isOffline = useAtomValue(isOfflineAtom);
  if (pendingEdit === null) {
    return false;
  }
  return isOffline || pendingEdit.attempts > 0 || isEditUnresolved(pendingEdit);
}
