import {atom} from 'jotai';

import {createPersistedAtom} from './persistedAtom';

/** All times are epoch milliseconds. */
export interface UnlockAttempts {
  /** Recent wrong codes since the last successful unlock. */
  failureTimes: readonly number[];
  lockout: {startedAt: number; durationMs: number} | null;
}

export const unlockAttemptsAtom = createPersistedAtom<UnlockAttempts>({
  storage: 'preferenceStorage',
  key: 'unlockAttempts',
  initialValue: {failureTimes: [], lockout: null},
});

/** The end of the last lockout, which may be in the past. */
export const lockedUntilAtom = atom(get => {
  const {lockout} = get(unlockAttemptsAtom);
  return lockout === null ? null : lockout.startedAt + lockout.durationMs;
});
