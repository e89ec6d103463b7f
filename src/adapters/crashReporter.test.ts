import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const FRAME = '    at saveGateCode (address at index.android.bundle:1:2048)';
const crashlyticsHandler = jest.fn();

function createError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${FRAME}`;
  return error;
}

function throwError() {
  throw new Error('Native module is not registered');
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(global, '__DEV__', false);
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockImplementation(() =>
    ErrorUtils.setGlobalHandler(crashlyticsHandler),
  );
});

it.each(['Bad code #4321', 'Bad request\n  at Bearer eyJhbGci', ''])(
  'records the name and the frames without the message %p',
  message => {
    createCrashReporter().recordError(createError(message));

    const recordedError = recordError.mock.lastCall[1];
    expect(recordedError.message).toBe('TypeError');
    expect(recordedError.stack).toBe(`TypeError\n${FRAME}`);
  },
);

it.each([createError('Bad code #4321'), 'Bad code #4321'])(
  'redacts the uncaught value %p',
  thrownValue => {
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    const [{message, stack}, isFatal] = crashlyticsHandler.mock.lastCall;
    expect(message + stack).not.toContain('#4321');
    expect(isFatal).toBe(true);
  },
);

it.each([
  ['without Firebase configuration', () => getApps.mockReturnValue([])],
  ['without the native module', () => getApps.mockImplementation(throwError)],
  ['in a debug build', () => jest.replaceProperty(global, '__DEV__', true)],
])('records nothing %s', (_condition, setUp) => {
  setUp();

  createCrashReporter().recordError(createError('failed'));

  expect(recordError).not.toHaveBeenCalled();
});

it('does not throw when Crashlytics does', () => {
  recordError.mockImplementation(throwError);
  const crashReporter = createCrashReporter();

  expect(() => crashReporter.recordError(createError('failed'))).not.toThrow();
});
