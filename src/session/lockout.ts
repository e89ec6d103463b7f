import {RESET} from 'jotai/utils';

import {ApiError} from '@/api/ApiError';
import type {JotaiStore} from '@/atoms/store';
import {lockedUntilAtom, unlockAttemptsAtom} from '@/atoms/unlockAttempts';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 10 * 60_000;
const LOCKOUT_DURATION_MS = 60_000;

function startLockout(store: JotaiStore, durationMs: number): void {
  store.set(unlockAttemptsAtom, attempts => ({
    ...attempts,
    lockout: {startedAt: Date.now(), durationMs},
  }));
}

function recordWrongCode(store: JotaiStore): void {
  const now = Date.now();
  store.set(unlockAttemptsAtom, attempts => {
    const failureTimes = [...attempts.failureTimes, now].filter(
      time => time <= now && now - time < FAILURE_WINDOW_MS,
    );
    const lockout =
      failureTimes.length >= MAX_FAILURE_COUNT
        ? {startedAt: now, durationMs: LOCKOUT_DURATION_MS}
        : null;
    return {failureTimes, lockout};
  });
}

/** Restarts a lockout that begins in the future, so that setting the clock back cannot extend it. */
export function correctLockoutClock(store: JotaiStore): void {
  const {lockout} = store.get(unlockAttemptsAtom);
  if (lockout !== null && lockout.startedAt > Date.now()) {
    startLockout(store, lockout.durationMs);
  }
}

/** Runs an unlock request unless locked out, and records its outcome. */
export async function runUnlockAttempt<T>(
  store: JotaiStore,
  sendRequest: () => Promise<T>,
): Promise<T> {
  correctLockoutClock(store);
  const remainingMs = (store.get(lockedUntilAtom) ?? 0) - Date.now();
  if (remainingMs > 0) {
    const message = `Unlock is locked out for another ${remainingMs} ms`;
    throw new ApiError(
      429,
      {errorCode: 'too_many_attempts', message},
      remainingMs,
    );
  }

  try {
    const response = await sendRequest();
    store.set(unlockAttemptsAtom, RESET);
    return response;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      recordWrongCode(store);
    } else if (error instanceof ApiError && error.status === 429) {
      startLockout(store, error.retryAfterMs ?? LOCKOUT_DURATION_MS);
    }
    throw error;
  }
}
