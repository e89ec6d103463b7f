import {useAtomValue} from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';

import {isOfflineAtom} from '@/atoms/syncStatus';

import {Banner} from './Banner';
import {ErrorBanner} from './ErrorBanner';
import {
  getManagerErrorMessage,
  MANAGER_OFFLINE_MESSAGE,
} from './managerErrorMessages';

/**
 * Shows why a manager request failed, or warns while offline. The offline flag
 * can be stale, so callers still send their request.
 */
export function ManagerRequestBanner({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const isOffline = useAtomValue(isOfflineAtom);

  if (error !== null) {
    return <ErrorBanner message={getManagerErrorMessage(error)} />;
  }
  return isOffline ? (
    <Banner tone="warning" icon={WifiOff} message={MANAGER_OFFLINE_MESSAGE} />
  ) : null;
}
