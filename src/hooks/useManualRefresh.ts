import {useCallback, useState} from 'react';

import {useRuntime} from './useRuntime';

export interface ManualRefresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Tracks only refreshes that the user starts, so background polls show no spinner. */
export function useManualRefresh(): ManualRefresh {
  const {maps, sync} = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    maps.pauseUntilRefreshed();
    await sync.refreshCache();
    setIsRefreshing(false);
  }, [maps, sync]);

  return {isRefreshing, refresh};
}
