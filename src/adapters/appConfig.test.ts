import {NativeModules} from 'react-native';
import Config from 'react-native-config';

import {version} from '../../package.json';
import {readAppConfig, readMapboxToken} from './appConfig';

jest.mock('react-native-config', () => ({__esModule: true, default: {}}));

function setScriptUrl(scriptURL) {
  NativeModules.SourceCode.getConstants = () => ({scriptURL});
}

beforeEach(() => {
  Config.API_URL = '';
  Config.MAPBOX_ACCESS_TOKEN = '';
});

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  it.each([
    ['a simulator', 'localhost'],
    ['an emulator', '10.0.2.2'],
    ['a phone', '192.168.1.20'],
  ])('uses the Metro host for the API on %s', (_device, host) => {
    setScriptUrl(`http://${host}:8081/index.bundle?dev=true`);

    expect(readAppConfig().apiUrl).toBe(`http://${host}:8000`);
  });

  it('uses localhost when the bundle is embedded', () => {
    setScriptUrl('file:///Gatebook.app/main.jsbundle');

    expect(readAppConfig().apiUrl).toBe('http://localhost:8000');
  });

  it('prefers API_URL to the Metro host', () => {
    Config.API_URL = 'http://staging.test:9000';

    expect(readAppConfig().apiUrl).toBe('http://staging.test:9000');
  });
});

describe('in a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  it('returns API_URL without a trailing slash, and the package version', () => {
    Config.API_URL = 'https://gatebook.test/api/';

    expect(readAppConfig()).toEqual({
      apiUrl: 'https://gatebook.test/api',
      appVersion: version,
    });
  });

  it.each([undefined, '', 'http://gatebook.test'])(
    'refuses the API_URL %p',
    apiUrl => {
      Config.API_URL = apiUrl;

      expect(readAppConfig).toThrow('API_URL must start with https://');
    },
  );
});

it.each([
  [undefined, null],
  [' ', null],
  ['pk.token', 'pk.token'],
])('reads the MAPBOX_ACCESS_TOKEN %p as %p', (value, expectedToken) => {
  Config.MAPBOX_ACCESS_TOKEN = value;

  expect(readMapboxToken()).toBe(expectedToken);
});
