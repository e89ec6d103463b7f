import type {ThemePreference} from '@/services/device';
import type {NavigationApp} from '@/utils/navigationUrls';

import {createPersistedAtom} from './persistedAtom';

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
