import {useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EarOff from 'lucide-react-native/icons/ear-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, useState} from 'react';

import {isOfflineAtom} from '@/atoms/syncStatus';
import {ErrorBanner} from '@/components/ErrorBanner';
import type {StatusMessageProps} from '@/components/StatusMessage';
import {useServices} from '@/services/ServicesContext';

import type {VoiceFailure} from '../hooks/useVoiceSearch';
import {VoiceNotice} from './VoiceNotice';

const FAILURE_MESSAGES: Record<VoiceFailure, StatusMessageProps> = {
  permission: {
    icon: MicOff,
    tone: 'warning',
    title: 'The microphone is off',
    message:
      'You can still type a name or pick from the list. To search by voice, allow the microphone and speech recognition in Settings.',
  },
  unavailable: {
    icon: MicOff,
    tone: 'warning',
    title: "Voice search isn't available",
    message:
      'Speech recognition is turned off or missing on this phone. You can still type a name or pick from the list.',
  },
  noSpeech: {
    icon: EarOff,
    title: "We didn't hear anything",
    message: 'Hold the phone closer and say the address or the property name.',
  },
  interrupted: {
    icon: MicOff,
    title: 'Listening stopped',
    message: 'The microphone turns off when you leave Gatebook.',
  },
  network: {
    icon: WifiOff,
    tone: 'warning',
    title: 'Voice search needs a connection',
    message:
      "This phone can't recognise speech offline. The list and typed search work without signal.",
  },
  service: {
    icon: CircleAlert,
    tone: 'warning',
    title: "Voice search didn't work",
    message: 'Try again, or type a name in the list.',
  },
};

interface FailureNoticeProps {
  failure: VoiceFailure;
  onRetry(): void;
}

export function FailureNotice({
  failure,
  onRetry,
}: FailureNoticeProps): ReactElement {
  const {voicePermissions} = useServices();
  const isOffline = useAtomValue(isOfflineAtom);
  const [hasSettingsError, setHasSettingsError] = useState(false);

  if (failure === 'permission') {
    const openSettings = (): Promise<void> =>
      voicePermissions.openSettings().catch(() => setHasSettingsError(true));
    return (
      <>
        {hasSettingsError && (
          <ErrorBanner message="Open your phone's Settings app and choose Gatebook." />
        )}
        <VoiceNotice
          {...FAILURE_MESSAGES.permission}
          action={{label: 'Open Settings', onPress: openSettings}}
        />
      </>
    );
  }
  // Recognizers report a missing connection under several error codes, iOS even as "unavailable".
  const isCausedByNetwork =
    isOffline && (failure === 'service' || failure === 'unavailable');
  return (
    <VoiceNotice
      {...FAILURE_MESSAGES[isCausedByNetwork ? 'network' : failure]}
      action={{label: 'Try again', icon: Mic, onPress: onRetry}}
    />
  );
}
