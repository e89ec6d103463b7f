import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmationPrompt} from '@/components/ConfirmationPrompt';
import {Sheet} from '@/components/Sheet';
import {confirmationRequestAtom} from '@/hooks/useConfirmation';
import {useGoBack} from '@/hooks/useGoBack';

/** The sheet of useConfirmation. Every way of closing it, other than the confirm button, answers false. */
export function ConfirmationScreen(): ReactElement | null {
  const goBack = useGoBack();
  const request = useAtomValue(confirmationRequestAtom);
  const isConfirmed = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    return () => request?.resolve(isConfirmed.current);
  }, [request]);

  const confirmRequest = (): void => {
    isConfirmed.current = true;
    goBack();
  };

  return (
    request && (
      <Sheet>
        <ConfirmationPrompt
          {...request.text}
          onConfirm={confirmRequest}
          onCancel={goBack}
        />
      </Sheet>
    )
  );
}
