import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';

import {useManualRefresh} from '@/hooks/useManualRefresh';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function FirstLoadFailure(): ReactElement {
  const {isRefreshing, refresh} = useManualRefresh();
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Couldn't load your store"
      message="Check your connection and try again. After the first load, everything works without signal."
      action={
        <Button
          label="Retry"
          icon={RefreshCw}
          isBusy={isRefreshing}
          onPress={refresh}
        />
      }
    />
  );
}
