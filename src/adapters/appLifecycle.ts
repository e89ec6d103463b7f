import {AppState} from 'react-native';

import type {AppLifecycle} from '@/services/device';

export interface NativeAppLifecycle extends AppLifecycle {
  /**
   * Counts the app as foreground until showDialog settles. Android reports
   * "background" under a permission dialog, where iOS reports "inactive".
   */
  runWithSystemDialog<T>(showDialog: () => Promise<T>): Promise<T>;
}

export function createAppLifecycle(): NativeAppLifecycle {
  let openDialogCount = 0;

  function isForeground(): boolean {
    return openDialogCount > 0 || AppState.currentState !== 'background';
  }

  return {
    isForeground,

    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isForeground() !== wasForeground) {
          wasForeground = !wasForeground;
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },

    async runWithSystemDialog(showDialog) {
      openDialogCount += 1;
      try {
        return await showDialog();
      } finally {
        openDialogCount -= 1;
      }
    },
  };
}
