import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {ConfirmationText} from '@/hooks/useConfirmation';

import {Button} from './Button';
import {SheetHeader} from './SheetHeader';

interface ConfirmationPromptProps extends ConfirmationText {
  onConfirm(): void;
  onCancel(): void;
}

/** Sheet content that asks before a destructive action. */
export function ConfirmationPrompt({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationPromptProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <SheetHeader title={title} subtitle={message} />
      <View className="gap-2.5 pt-1.5">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      </View>
    </>
  );
}
