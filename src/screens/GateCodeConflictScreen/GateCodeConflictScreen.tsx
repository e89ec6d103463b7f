import {useSetAtom} from 'jotai';
import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {SheetHeader} from '@/components/SheetHeader';
import {justSavedPropertyIdAtom} from '@/hooks/useConflictPrompt';
import {useGateCode} from '@/hooks/useGateCode';
import {useGoBack} from '@/hooks/useGoBack';
import {useProperty} from '@/hooks/useProperty';
import {useRuntime} from '@/hooks/useRuntime';
import type {StackScreenProps} from '@/navigation/routes';

import {CodeChoice} from './components/CodeChoice';

export function GateCodeConflictScreen({
  route,
}: StackScreenProps<'GateCodeConflict'>): ReactElement {
  const {propertyId} = route.params;
  const goBack = useGoBack();
  const {sync} = useRuntime();
  const setJustSavedPropertyId = useSetAtom(justSavedPropertyIdAtom);
  const gateCode = useGateCode(propertyId);
  const isInConflict = gateCode.pendingEdit?.state === 'conflict';

  // Fixed at open, so a live update cannot change a choice just before it is tapped.
  const [{record, pendingEdit}] = useState(gateCode);
  const [propertyName] = useState(
    useProperty(propertyId)?.name ?? 'this property',
  );

  // Covers both choices, and an edit that was dropped while the prompt was open.
  useEffect(() => {
    if (!isInConflict) {
      goBack();
    }
  }, [isInConflict, goBack]);

  const keepOwnCode = (): void => {
    setJustSavedPropertyId(propertyId);
    sync.resendEdit(propertyId, record?.version ?? 0);
  };

  // A revocation resets baseVersion to 0, so such an edit conflicts even if nobody changed the code.
  const explanation =
    pendingEdit?.baseVersion === 0
      ? `The saved code for ${propertyName} is different from yours.`
      : `Another driver changed the code for ${propertyName} before yours was saved.`;

  return (
    <Sheet>
      <SheetHeader title="Which code is right?" subtitle={explanation} />
      <View className="gap-2.5">
        <CodeChoice
          title="Saved code"
          code={record?.code ?? null}
          time={record?.updatedAt ?? null}
          onKeep={() => sync.discardEdit(propertyId)}
        />
        <CodeChoice
          title="Your code"
          code={pendingEdit?.newCode ?? null}
          time={pendingEdit?.createdAt ?? null}
          onKeep={keepOwnCode}
        />
        <Button variant="secondary" label="Decide later" onPress={goBack} />
      </View>
    </Sheet>
  );
}
