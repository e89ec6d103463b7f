import type {SystemUi, ThemePreference} from '@/services/device';

export interface FakeSystemUi extends SystemUi {
  appliedTheme: ThemePreference | null;
  isLaunchScreenVisible: boolean;
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    appliedTheme: null,
    isLaunchScreenVisible: true,
    applyTheme(preference) {
      systemUi.appliedTheme = preference;
    },
    hideLaunchScreen() {
      systemUi.isLaunchScreenVisible = false;
    },
  };
  return systemUi;
}
