import * as Keychain from 'react-native-keychain';

import {createKeyValueStorage} from './keyValueStorage';
import {createTokenStorage} from './tokenStorage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

let passwordsByService;

function installApp() {
  return createTokenStorage(createKeyValueStorage('preferences'));
}

beforeEach(() => {
  passwordsByService = new Map();
  Keychain.setGenericPassword.mockImplementation(
    async (_username, password, {service}) => {
      passwordsByService.set(service, password);
      return {service};
    },
  );
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) =>
      passwordsByService.has(service) && {
        password: passwordsByService.get(service),
      },
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    passwordsByService.delete(service),
  );
});

it('reads the token after a relaunch', async () => {
  const markerStorage = createKeyValueStorage('preferences');
  await createTokenStorage(markerStorage).writeToken('token');

  expect(await createTokenStorage(markerStorage).readToken()).toBe('token');
});

it('deletes the token of an earlier installation', async () => {
  await installApp().writeToken('token');

  expect(await installApp().readToken()).toBeNull();
  expect(passwordsByService.size).toBe(0);
});

it('reads null after clearToken', async () => {
  const storage = installApp();
  await storage.writeToken('token');

  await storage.clearToken();

  expect(await storage.readToken()).toBeNull();
});

it('writes an item that cannot migrate to another phone', async () => {
  await installApp().writeToken('token');

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

it('keeps the token when a read fails', async () => {
  const storage = installApp();
  await storage.writeToken('token');
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(storage.readToken()).rejects.toThrow('locked');
  expect(await storage.readToken()).toBe('token');
});

it('rejects when the keychain does not store the token', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(installApp().writeToken('token')).rejects.toThrow(
    'setGenericPassword failed',
  );
});
