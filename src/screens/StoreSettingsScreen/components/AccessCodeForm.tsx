import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {FormScrollContent} from '@/components/FormScrollContent';
import {ManagerRequestBanner} from '@/components/ManagerRequestBanner';
import {UnlockCodeField} from '@/components/UnlockCodeField';
import {useCodeRequest} from '@/hooks/useCodeRequest';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useExitGuard} from '@/hooks/useExitGuard';
import {useRuntime} from '@/hooks/useRuntime';

export function AccessCodeForm({
  onReplaced,
}: {
  onReplaced(code: string): void;
}): ReactElement {
  const {session} = useRuntime();
  const requestConfirmation = useConfirmation();
  const {mutation, retrySeconds} = useCodeRequest(session.replaceAccessCode);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {code: ''},
  });
  useExitGuard({hasChanges: formState.isDirty, isBusy: mutation.isPending});
  const isRateLimited = retrySeconds > 0;

  const submitCode = handleSubmit(async values => {
    if (isRateLimited) {
      return;
    }
    const code = values.code.trim().toUpperCase();
    const isConfirmed = await requestConfirmation({
      title: 'Replace the access code?',
      message: `The current code stops working now. Every driver will need ${code} to get back in.`,
      confirmLabel: 'Replace code',
    });
    if (isConfirmed) {
      mutation.mutate(code, {onSuccess: () => onReplaced(code)});
    }
  });

  return (
    <>
      <FormScrollContent className="gap-5 pt-2">
        <View className="gap-0.5">
          <AppText variant="heading" role="heading">
            Replace the access code
          </AppText>
          <AppText variant="description">
            Do this when a driver leaves or the code gets out.
          </AppText>
        </View>
        <UnlockCodeField
          control={control}
          label="New access code"
          hint="6 to 12 letters and digits."
          editable={!mutation.isPending}
          onChangeText={mutation.reset}
          onSubmitEditing={() => submitCode()}
          className="text-[20px] tracking-[3px]"
        />
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="Current drivers will need the new code at their next unlock. Anyone online is signed out right away."
        />
      </FormScrollContent>
      <BottomBar>
        <ManagerRequestBanner error={mutation.error} />
        <Button
          label={
            isRateLimited
              ? `Try again in ${retrySeconds} s`
              : 'Replace access code'
          }
          isDisabled={isRateLimited}
          isBusy={mutation.isPending}
          onPress={submitCode}
        />
      </BottomBar>
    </>
  );
}
