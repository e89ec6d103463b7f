import type {CrashReporter} from '@/services/Services';

type RecordError = (error: Error) => void;

/**
 * Keeps the error's name and stack frames. The message is dropped because it
 * can quote a gate code, an access code or a token.
 */
function redactError(error: unknown): Error {
  const {name, message, stack} =
    error instanceof Error ? error : new Error(String(error));
  const frames = (stack ?? '')
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));

  const redactedError = new Error(name);
  redactedError.stack = [name, ...frames].join('\n');
  return redactedError;
}

/** Returns null when the build has no Firebase configuration. */
function startCrashlytics(): RecordError | null {
  // Required here because loading throws on iOS when the pods are not linked.
  const {
    getApps,
  }: typeof import('@react-native-firebase/app') = require('@react-native-firebase/app');
  if (getApps().length === 0) {
    return null;
  }
  const {
    getCrashlytics,
    recordError,
  }: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that reports uncaught errors with their message.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return error => recordError(crashlytics, redactError(error));
}

function ignoreFailure<T>(operation: () => T): T | null {
  try {
    return operation();
  } catch {
    return null;
  }
}

/**
 * Call while the entry point is being evaluated: afterwards, Metro treats a
 * module that throws on load as a fatal error instead of rethrowing.
 */
export function createCrashReporter(): CrashReporter {
  // A debug build sends no reports, and its error overlay needs the messages.
  const recordError = __DEV__ ? null : ignoreFailure(startCrashlytics);
  return {
    recordError(error) {
      ignoreFailure(() => recordError?.(error));
    },
  };
}
