import {useNavigation} from '@react-navigation/native';
import {atom, useSetAtom} from 'jotai';
import {useCallback} from 'react';

export interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmationRequest {
  text: ConfirmationText;
  resolve(isConfirmed: boolean): void;
}

/** Held outside the route params, which must be serializable. */
export const confirmationRequestAtom = atom<ConfirmationRequest | null>(null);

/** Returns a function that opens the confirmation sheet and resolves, once it has closed, whether the user confirmed. */
export function useConfirmation(): (
  text: ConfirmationText,
) => Promise<boolean> {
  const navigation = useNavigation();
  const setRequest = useSetAtom(confirmationRequestAtom);

  return useCallback(
    text =>
      new Promise(resolve => {
        setRequest({text, resolve});
        navigation.navigate('Confirmation');
      }),
    [navigation, setRequest],
  );
}
