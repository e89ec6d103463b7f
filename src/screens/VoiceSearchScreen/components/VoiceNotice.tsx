import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {
  StatusMessage,
  type StatusMessageProps,
} from '@/components/StatusMessage';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useGoBack} from '@/hooks/useGoBack';

interface VoiceNoticeProps extends StatusMessageProps {
  action: {label: string; icon?: LucideIcon; onPress(): void};
}

/** Sheet content for every state without a property to show. It always leads back to the list. */
export function VoiceNotice({
  action,
  ...messageProps
}: VoiceNoticeProps): ReactElement {
  const goBack = useGoBack();
  useAnnouncement(messageProps.title);

  return (
    <>
      <StatusMessage {...messageProps} />
      <View className="gap-2.5 pt-2.5">
        <Button {...action} />
        <Button variant="secondary" label="Use the list" onPress={goBack} />
      </View>
    </>
  );
}
