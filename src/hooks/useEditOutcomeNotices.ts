import {useStore} from 'jotai';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {gateCodesAtom} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';

import {useToast} from './useToast';

const STATE_ANNOUNCEMENTS = {
  pending: null,
  sent: null,
  conflict: 'Another driver changed this gate code. Choose which code to keep.',
  failed: "We couldn't send your gate code change.",
};

/** Tells the driver, on any screen, when an edit is saved, conflicts or fails. */
export function useEditOutcomeNotices(): void {
  const store = useStore();
  const showToast = useToast();

  useEffect(() => {
    let previousEdits = store.get(pendingEditsAtom);

    return store.sub(pendingEditsAtom, () => {
      const currentEdits = store.get(pendingEditsAtom);
      for (const {propertyId, state, newCode} of Object.values(previousEdits)) {
        const currentEdit = currentEdits[propertyId];
        if (currentEdit === undefined) {
          if (
            state === 'sent' &&
            store.get(gateCodesAtom)[propertyId]?.code === newCode
          ) {
            showToast({tone: 'success', message: 'Gate code saved'});
          }
        } else if (currentEdit.state !== state) {
          const announcement = STATE_ANNOUNCEMENTS[currentEdit.state];
          if (announcement !== null) {
            AccessibilityInfo.announceForAccessibility(announcement);
          }
        }
      }
      previousEdits = currentEdits;
    });
  }, [store, showToast]);
}
