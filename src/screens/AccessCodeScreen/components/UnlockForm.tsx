import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {ApiError} from '@/api/ApiError';
import {lockedUntilAtom} from '@/atoms/unlockAttempts';
import {Button} from '@/components/Button';
import {ErrorBanner} from '@/components/ErrorBanner';
import {UnlockCodeField} from '@/components/UnlockCodeField';
import {useCountdownSeconds} from '@/hooks/useCountdownSeconds';
import {useRuntime} from '@/hooks/useRuntime';

import {getUnlockErrorMessage} from '../getUnlockErrorMessage';

export function UnlockForm(): ReactElement {
  const {session} = useRuntime();
  const lockoutSeconds = useCountdownSeconds(useAtomValue(lockedUntilAtom));
  const isLocked = lockoutSeconds > 0;

  const unlockMutation = useMutation({
    mutationFn: (code: string) => session.unlock(code),
  });
  const {control, handleSubmit} = useForm({defaultValues: {code: ''}});

  const submitCode = handleSubmit(({code}) => {
    if (!isLocked && !unlockMutation.isPending) {
      unlockMutation.mutate(code.trim());
    }
  });

  const clearRequestError = (): void => {
    if (unlockMutation.isError && !isLocked) {
      unlockMutation.reset();
    }
  };

  const errorMessage =
    unlockMutation.error && getUnlockErrorMessage(unlockMutation.error);

  return (
    <View className="gap-5">
      <View className="gap-2.5">
        <UnlockCodeField
          control={control}
          label="Store access code"
          onChangeText={clearRequestError}
          onSubmitEditing={() => submitCode()}
          hint={
            errorMessage
              ? undefined
              : '6 to 12 letters and digits. Ask your manager.'
          }
          isInvalid={unlockMutation.error instanceof ApiError}
          autoFocus
          submitBehavior="submit"
          className="text-[20px] tracking-[3px]"
        />
        {errorMessage && <ErrorBanner message={errorMessage} />}
      </View>
      <Button
        label={isLocked ? `Try again in ${lockoutSeconds} s` : 'Unlock'}
        isDisabled={isLocked}
        isBusy={unlockMutation.isPending}
        onPress={submitCode}
      />
    </View>
  );
}
