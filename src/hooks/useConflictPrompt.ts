import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {atom, useStore} from 'jotai';
import {useCallback} from 'react';

import {pendingEditsAtom} from '@/atoms/pendingEdits';

/** Set by a sheet as it saves and closes; cleared when the screen below it loses focus. */
export const justSavedPropertyIdAtom = atom<string | null>(null);

/** Opens the conflict prompt if the edit just saved from this screen conflicts while it has focus. */
export function useConflictPrompt(): void {
  const navigation = useNavigation();
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const openPromptIfConflicted = (): void => {
        const propertyId = store.get(justSavedPropertyIdAtom);
        if (
          propertyId !== null &&
          store.get(pendingEditsAtom)[propertyId]?.state === 'conflict'
        ) {
          store.set(justSavedPropertyIdAtom, null);
          navigation.navigate('GateCodeConflict', {propertyId});
        }
      };
      const unsubscribe = store.sub(pendingEditsAtom, openPromptIfConflicted);
      openPromptIfConflicted();

      return () => {
        unsubscribe();
        store.set(justSavedPropertyIdAtom, null);
      };
    }, [navigation, store]),
  );
}
