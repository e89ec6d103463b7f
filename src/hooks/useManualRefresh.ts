import {useCallback, useState} from 'react';

import {useRuntime} from './useRuntime';

export interface ManualRefresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Tracks only refreshes that the user starts, so background polls show no spinner. */
export function useManualRefresh(): ManualRefresh {
  const {sync} = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await sync.refreshCache();
    setIsRefreshing(false);
  }, [sync]);

  return {isRefreshing, refresh};
}
