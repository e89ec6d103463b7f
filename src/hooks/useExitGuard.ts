import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmation} from './useConfirmation';
import {useToast} from './useToast';

interface ExitGuardOptions {
  hasChanges: boolean;
  /** A request is in flight, and its outcome must be shown on this screen. */
  isBusy: boolean;
}

/**
 * Confirms before a form with unsaved changes is closed by any button or gesture.
 * Returns a function that disables the guard, for the exit after a successful request.
 */
export function useExitGuard({
  hasChanges,
  isBusy,
}: ExitGuardOptions): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isDisabled = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });

  usePreventRemove(hasChanges || isBusy, async ({data: {action}}) => {
    if (isDisabled.current) {
      navigation.dispatch(action);
    } else if (isBusy) {
      showToast({tone: 'danger', message: 'Still saving. One moment.'});
    } else if (await confirmDiscard()) {
      navigation.dispatch(action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
