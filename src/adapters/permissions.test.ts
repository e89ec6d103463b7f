import {AppState, Platform} from 'react-native';
import {check, openSettings, request} from 'react-native-permissions';

import {createAppLifecycle} from './appLifecycle';
import {createVoicePermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const appLifecycle = createAppLifecycle();
const permissions = createVoicePermissions(appLifecycle);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  ['ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
  ['android', ['android.permission.RECORD_AUDIO']],
])('on %s requests %p', async (platform, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await permissions.request()).toBe(true);
  expect(request.mock.calls.flat()).toEqual(expectedPermissions);
});

it.each(['denied', 'blocked', 'unavailable'])(
  'shows no second prompt when the microphone is %s',
  async status => {
    request.mockResolvedValueOnce(status);

    expect(await permissions.request()).toBe(false);
    expect(request).toHaveBeenCalledTimes(1);
  },
);

it('checks both iOS permissions without a prompt', async () => {
  check.mockResolvedValueOnce('granted').mockResolvedValueOnce('blocked');

  expect(await permissions.check()).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

it('keeps the app in the foreground under the Android prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'background';

  const result = permissions.request();

  expect(appLifecycle.isForeground()).toBe(true);
  await result;
});

it("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
