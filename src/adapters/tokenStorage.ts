import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage, TokenStorage} from '@/services/storage';

const SERVICE = 'app.gatebook.session';
const USERNAME = 'session';
const INSTALL_MARKER_KEY = 'keychainInstallMarker';

/**
 * iOS keychain items survive an uninstall and markerStorage does not, so a
 * token without the marker belongs to an earlier installation.
 */
export function createTokenStorage(
  markerStorage: KeyValueStorage,
): TokenStorage {
  async function clearToken(): Promise<void> {
    await resetGenericPassword({service: SERVICE});
  }

  async function readToken(): Promise<string | null> {
    if (markerStorage.getItem(INSTALL_MARKER_KEY) === null) {
      await clearToken();
      return null;
    }
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  }

  async function writeToken(token: string): Promise<void> {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}`);
    }
    markerStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  return {readToken, writeToken, clearToken};
}
