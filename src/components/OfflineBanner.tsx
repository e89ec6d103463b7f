import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {useOfflineMessage} from '@/hooks/useOfflineMessage';

import {Banner} from './Banner';

export function OfflineBanner(): ReactElement | null {
  const message = useOfflineMessage();
  return message === null ? null : (
    <Banner tone="warning" icon={WifiOff} message={message} />
  );
}
