import type {ThemePreference} from '@/services/device';

import {createPersistedAtom} from './persistedAtom';

export type NavigationApp = 'default' | 'google' | 'waze';

export const themePreferenceAtom = createPersistedAtom<ThemePreference>({
  storage: 'preferenceStorage',
  key: 'theme',
  initialValue: 'system',
});

export const navigationAppAtom = createPersistedAtom<NavigationApp>({
  storage: 'preferenceStorage',
  key: 'navigationApp',
  initialValue: 'default',
});

export const hasSeenVoiceDisclosureAtom = createPersistedAtom<boolean>({
  storage: 'preferenceStorage',
  key: 'hasSeenVoiceDisclosure',
  initialValue: false,
});
