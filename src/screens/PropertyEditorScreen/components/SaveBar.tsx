import type {ReactElement} from 'react';

import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {FieldRow} from '@/components/FieldRow';
import {ManagerRequestBanner} from '@/components/ManagerRequestBanner';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsKeyboardVisible} from '@/hooks/useIsKeyboardVisible';
import {useLayoutSize} from '@/hooks/useLayoutSize';

import type {RequestStep} from '../hooks/usePropertyRequests';

type EditorStep = RequestStep | 'compressingImage';

const STEP_LABELS: Record<EditorStep, string> = {
  compressingImage: 'Preparing map…',
  uploadingImage: 'Uploading map…',
  savingRecord: 'Saving…',
  deletingRecord: 'Deleting…',
};

interface SaveBarProps {
  step: EditorStep | null;
  error: Error | null;
  onSave(): void;
  onSaveAndAddAnother?(): void;
}

export function SaveBar({
  step,
  error,
  onSave,
  onSaveAndAddAnother,
}: SaveBarProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const {hasLargeText, isNarrow} = useLayoutSize();
  const stepLabel = step && STEP_LABELS[step];
  useAnnouncement(stepLabel);

  // Above the keyboard, the bar keeps to one row to leave room for the focused field.
  const hasSecondButton =
    onSaveAndAddAnother !== undefined &&
    step === null &&
    !(isKeyboardVisible && hasLargeText);

  return (
    <BottomBar>
      {!isKeyboardVisible && <ManagerRequestBanner error={error} />}
      <FieldRow weights={[1, hasSecondButton && !isNarrow ? 0 : 1]}>
        {hasSecondButton && (
          <Button
            variant="secondary"
            label="Save and add another"
            onPress={onSaveAndAddAnother}
          />
        )}
        <Button
          label={stepLabel ?? 'Save'}
          isBusy={step !== null}
          onPress={onSave}
          className="grow px-7"
        />
      </FieldRow>
    </BottomBar>
  );
}
