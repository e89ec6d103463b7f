import {createPersistedAtom} from './persistedAtom';

export interface ActiveNavigation {
  propertyId: string;
  /** Epoch milliseconds. */
  startedAt: number;
}

/** Set from a tap on Navigate until the driver returns to this app. */
export const activeNavigationAtom =
  createPersistedAtom<ActiveNavigation | null>({
    storage: 'dataStorage',
    key: 'activeNavigation',
    initialValue: null,
  });
