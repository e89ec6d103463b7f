import {Linking, Platform} from 'react-native';

import type {Links} from '@/services/device';

export function createLinks(): Links {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // iOS rejects for a scheme that is absent from LSApplicationQueriesSchemes.
    canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
