import Shield from 'lucide-react-native/icons/shield';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {Button} from '@/components/Button';
import {FieldRow} from '@/components/FieldRow';
import {Icon} from '@/components/Icon';
import {ManagerRequestBanner} from '@/components/ManagerRequestBanner';
import {UnlockCodeField} from '@/components/UnlockCodeField';
import {useCodeRequest} from '@/hooks/useCodeRequest';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';

export function ManagerUnlockForm(): ReactElement {
  const {session} = useRuntime();
  const showToast = useToast();
  const {control, handleSubmit} = useForm({defaultValues: {code: ''}});
  const isBlank = useWatch({control, name: 'code'}) === '';
  const {mutation, retrySeconds} = useCodeRequest(async code => {
    await session.unlockManager(code);
    showToast({tone: 'success', message: 'Manager tools unlocked'});
  });
  const isRateLimited = retrySeconds > 0;

  const submitCode = handleSubmit(({code}) => {
    if (!isRateLimited && !mutation.isPending) {
      Keyboard.dismiss();
      mutation.mutate(code);
    }
  });

  return (
    <>
      <FieldRow weights={[1, 0]}>
        <UnlockCodeField
          control={control}
          label="Manager code"
          isLabelHidden
          placeholder="Manager code"
          hint={isRateLimited ? `Try again in ${retrySeconds} s` : undefined}
          leading={<Icon icon={Shield} color="foregroundSecondary" />}
          editable={!mutation.isPending}
          onChangeText={mutation.reset}
          onSubmitEditing={() => submitCode()}
          // The placeholder takes the input's font.
          className={isBlank ? 'font-inter' : undefined}
        />
        <Button
          variant="secondary"
          label="Unlock"
          isDisabled={isRateLimited}
          isBusy={mutation.isPending}
          onPress={submitCode}
          className="px-4"
        />
      </FieldRow>
      {mutation.error && <ManagerRequestBanner error={mutation.error} />}
    </>
  );
}
