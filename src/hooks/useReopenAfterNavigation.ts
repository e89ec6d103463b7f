import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {RESET} from 'jotai/utils';
import {useEffect} from 'react';

import {activeNavigationAtom} from '@/atoms/activeNavigation';
import {propertiesByIdAtom} from '@/atoms/cache';
import {useServices} from '@/services/ServicesContext';

const MAX_NAVIGATION_AGE_MS = 60 * 60 * 1000;

/** Reopens the driver's destination, once, if the system ended the app during the drive. */
export function useReopenAfterNavigation(): void {
  const navigation = useNavigation();
  const store = useStore();
  const {appLifecycle} = useServices();

  useEffect(() => {
    const activeNavigation = store.get(activeNavigationAtom);
    if (activeNavigation === null) {
      return;
    }
    store.set(activeNavigationAtom, RESET);
    const {propertyId, startedAt} = activeNavigation;
    // The clock may have been set back since.
    const isRecent = Math.abs(Date.now() - startedAt) <= MAX_NAVIGATION_AGE_MS;
    if (isRecent && propertyId in store.get(propertiesByIdAtom)) {
      navigation.navigate('PropertyDetail', {propertyId});
    }
  }, [navigation, store]);

  // An app that survived the drive still shows the property.
  useEffect(
    () =>
      appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          store.set(activeNavigationAtom, RESET);
        }
      }),
    [appLifecycle, store],
  );
}
