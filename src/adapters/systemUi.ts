import {Appearance} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type {SystemUi} from '@/services/device';

export function createSystemUi(): SystemUi {
  return {
    // MainActivity.kt updates the navigation bar and the window background on this change.
    applyTheme(preference) {
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      );
    },
    hideLaunchScreen() {
      BootSplash.hide({fade: true});
    },
  };
}
