import type {CrashReporter} from '@/services/Services';

export interface FakeCrashReporter extends CrashReporter {
  errors: Error[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: Error[] = [];
  return {
    errors,
    recordError(error) {
      errors.push(error);
    },
  };
}
