import {useAtomValue, useSetAtom} from 'jotai';
import {RESET} from 'jotai/utils';
import {useRef} from 'react';

import type {Property} from '@/api/types';
import {activeNavigationAtom} from '@/atoms/activeNavigation';
import {navigationAppAtom} from '@/atoms/preferences';
import {useServices} from '@/services/ServicesContext';
import {openNavigationApp} from '@/utils/navigationApps';

import {useToast} from './useToast';

/** Returns a function that opens the driver's navigation app, routed to a property. */
export function useStartNavigation(): (property: Property) => Promise<void> {
  const {links} = useServices();
  const preferredApp = useAtomValue(navigationAppAtom);
  const setActiveNavigation = useSetAtom(activeNavigationAtom);
  const showToast = useToast();
  const isOpening = useRef(false);

  return async property => {
    // During the app switch a second link can be refused, and its fallback would open another app.
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    // Written first: the system can suspend this app as soon as the other one opens.
    setActiveNavigation({propertyId: property.id, startedAt: Date.now()});
    const hasOpened = await openNavigationApp(links, preferredApp, property);
    isOpening.current = false;
    if (!hasOpened) {
      setActiveNavigation(RESET);
      showToast({
        tone: 'danger',
        message: 'No navigation app opened. Install one and try again.',
      });
    }
  };
}
