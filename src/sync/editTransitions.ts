import type {SaveResult} from '@/api/apiClient';
import type {PendingEdit} from '@/atoms/pendingEdits';

/** The delay after the first, second, third and fourth failed attempt. */
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 120_000] as const;
const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

function getRetryDelayMs(attempts: number): number {
  return RETRY_DELAYS_MS[attempts - 1] ?? RETRY_DELAYS_MS[0];
}

/** Capped at the backoff delay, in case the clock was set back. */
export function getRemainingDelayMs(edit: PendingEdit, now: number): number {
  if (edit.nextAttemptAt === null) {
    return 0;
  }
  const remainingMs = Math.max(0, edit.nextAttemptAt - now);
  return Math.min(remainingMs, getRetryDelayMs(edit.attempts));
}

/** Makes the edit due at once, with no failed attempts. */
export function restartEdit(
  edit: PendingEdit,
  baseVersion: number,
): PendingEdit {
  return {
    ...edit,
    baseVersion,
    state: 'pending',
    attempts: 0,
    nextAttemptAt: null,
  };
}

/** Schedules another attempt without counting the last one. */
export function postponeEdit(edit: PendingEdit, now: number): PendingEdit {
  const nextAttemptAt = now + getRetryDelayMs(edit.attempts);
  return {...edit, state: 'pending', nextAttemptAt};
}

export function failEdit(edit: PendingEdit): PendingEdit {
  const attempts = edit.attempts + 1;
  return {...edit, state: 'failed', attempts, nextAttemptAt: null};
}

export function countFailedAttempt(
  edit: PendingEdit,
  now: number,
): PendingEdit {
  const attempts = edit.attempts + 1;
  return attempts < MAX_ATTEMPT_COUNT
    ? postponeEdit({...edit, attempts}, now)
    : failEdit(edit);
}

interface SaveOutcome {
  /** The edit as it was sent. */
  sentEdit: PendingEdit;
  /** The property's edit now, which differs if the driver saved again meanwhile. */
  edit: PendingEdit;
  result: SaveResult;
  ownUserIds: readonly string[];
}

/** Returns the edit that remains after a 200 or a 409, or null if it is complete. */
export function resolveSaveResult({
  sentEdit,
  edit,
  result: {status, gateCode},
  ownUserIds,
}: SaveOutcome): PendingEdit | null {
  const isReplaced = edit.id !== sentEdit.id;
  const hasSameCode = gateCode?.code === edit.newCode;
  if (!isReplaced && (status === 'saved' || hasSameCode)) {
    return null;
  }
  if (edit.baseVersion !== sentEdit.baseVersion) {
    // Discarded and saved again from a newer record: result says nothing about it.
    return edit;
  }
  if (gateCode === null) {
    return restartEdit(edit, 0);
  }
  if (hasSameCode || ownUserIds.includes(gateCode.updatedBy)) {
    return restartEdit(edit, gateCode.version);
  }
  return {...edit, state: 'conflict', nextAttemptAt: null};
}
