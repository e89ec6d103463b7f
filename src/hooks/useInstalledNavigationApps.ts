import {useEffect, useState} from 'react';

import {useServices} from '@/services/ServicesContext';
import {listInstalledNavigationApps} from '@/utils/navigationApps';
import type {NavigationApp} from '@/utils/navigationUrls';

/** Checks again on each return to the foreground, since the driver may have installed one. */
export function useInstalledNavigationApps(): readonly NavigationApp[] {
  const {appLifecycle, links} = useServices();
  const [apps, setApps] = useState<readonly NavigationApp[]>(['default']);

  useEffect(() => {
    const detectApps = (): Promise<void> =>
      listInstalledNavigationApps(links).then(setApps);
    detectApps();
    return appLifecycle.subscribe(isForeground => isForeground && detectApps());
  }, [appLifecycle, links]);

  return apps;
}
