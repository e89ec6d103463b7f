import {usePreventRemove} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {ConfirmationPrompt} from '@/components/ConfirmationPrompt';
import {ErrorBanner} from '@/components/ErrorBanner';
import {Sheet} from '@/components/Sheet';
import {SheetHeader} from '@/components/SheetHeader';
import {justSavedPropertyIdAtom} from '@/hooks/useConflictPrompt';
import {useGateCode} from '@/hooks/useGateCode';
import {useProperty} from '@/hooks/useProperty';
import {useRuntime} from '@/hooks/useRuntime';
import type {StackScreenProps} from '@/navigation/routes';
import {validateGateCode} from '@/utils/gateCode';

import {GateCodeInput} from './components/GateCodeInput';
import {PreviousCodeRow} from './components/PreviousCodeRow';

type EditorStep = 'edit' | 'confirmClear' | 'confirmDiscard';

export function GateCodeEditorScreen({
  navigation,
  route,
}: StackScreenProps<'GateCodeEditor'>): ReactElement {
  const {propertyId} = route.params;
  const {sync} = useRuntime();
  const setJustSavedPropertyId = useSetAtom(justSavedPropertyIdAtom);

  // Fixed at open: a live update must not move baseVersion past a code that the driver has not seen.
  const [{record, displayedCode: initialCode}] = useState(
    useGateCode(propertyId),
  );
  const [propertyName] = useState(useProperty(propertyId)?.name ?? '');

  // Under a pending edit, the code before the driver's change is the server's current one.
  const previousCode =
    record?.code && record.code !== initialCode
      ? record.code
      : record?.previousCode;

  const [code, setCode] = useState(initialCode ?? '');
  const [step, setStep] = useState<EditorStep>('edit');
  const [hasStorageError, setHasStorageError] = useState(false);
  const newCode = code.trim();
  const errorMessage = validateGateCode(code);
  const canSave = errorMessage === undefined && newCode !== initialCode;

  // The backdrop, the drag handle and Android's back button dispatch GO_BACK; this screen's buttons dispatch POP.
  usePreventRemove(newCode !== (initialCode ?? ''), ({data: {action}}) => {
    if (action.type === 'GO_BACK') {
      setStep(step === 'edit' ? 'confirmDiscard' : 'edit');
    } else {
      navigation.dispatch(action);
    }
  });

  // The second tap of a double tap must not close the screen below.
  const closeEditor = (): void => {
    if (navigation.isFocused()) {
      navigation.pop();
    }
  };

  const saveCode = (): void => {
    setJustSavedPropertyId(propertyId);
    try {
      sync.enqueueEdit({
        propertyId,
        newCode,
        baseVersion: record?.version ?? 0,
      });
    } catch {
      setHasStorageError(true);
      setStep('edit');
      return;
    }
    closeEditor();
  };

  const submitCode = (): void => {
    if (!canSave) {
      return;
    }
    if (newCode === '' && initialCode !== null) {
      setStep('confirmClear');
    } else {
      saveCode();
    }
  };

  const resumeEditing = (): void => setStep('edit');

  const editorButtons = (
    <ButtonRow hasEqualWidths>
      <Button variant="secondary" label="Cancel" onPress={closeEditor} />
      <Button label="Save" isDisabled={!canSave} onPress={submitCode} />
    </ButtonRow>
  );

  return (
    <Sheet footer={step === 'edit' && editorButtons}>
      {step === 'edit' && (
        <>
          <SheetHeader title="Edit gate code" subtitle={propertyName} />
          {hasStorageError && (
            <ErrorBanner message="Couldn't save on this phone. Free up some storage and try again." />
          )}
          <View>
            <GateCodeInput
              code={code}
              errorMessage={errorMessage}
              onChange={setCode}
              onSubmit={submitCode}
            />
            {previousCode && (
              <PreviousCodeRow previousCode={previousCode} onUse={setCode} />
            )}
          </View>
        </>
      )}
      {step === 'confirmClear' && (
        <ConfirmationPrompt
          title="Remove the gate code?"
          message={`Every driver will see “No gate” for ${propertyName}.`}
          confirmLabel="Remove code"
          cancelLabel="Keep editing"
          onConfirm={saveCode}
          onCancel={resumeEditing}
        />
      )}
      {step === 'confirmDiscard' && (
        <ConfirmationPrompt
          title="Discard your change?"
          message="The code you typed hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={closeEditor}
          onCancel={resumeEditing}
        />
      )}
    </Sheet>
  );
}
