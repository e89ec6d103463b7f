/** Boots the real index.js. jest.config.js runs this file as iOS and as Android. */
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';

// Metro compiles the style sheet; Jest cannot load it.
jest.mock('../../global.css', () => ({}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-voice/voice', () => ({}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-fast-image', () => ({
  clearDiskCache: async () => {},
  clearMemoryCache: async () => {},
}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it(`reaches Access Code on a fresh ${Platform.OS} install`, async () => {
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://localhost:8081/index.bundle',
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);

  expect(appName).toBe('Gatebook');
  expect(await screen.findByLabelText('Store access code')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Unlock'})).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});
