import type {ApiClient, SaveResult} from '@/api/apiClient';
import {ApiError} from '@/api/ApiError';
import {propertiesByIdAtom} from '@/atoms/cache';
import {
  editQueueAtom,
  type PendingEdit,
  pendingEditsAtom,
} from '@/atoms/pendingEdits';
import type {JotaiStore} from '@/atoms/store';

import {applyGateCode} from './cacheUpdates';
import {dropEdit, getEdit, putEdit, removeEdit} from './editStore';
import {
  countFailedAttempt,
  failEdit,
  getRemainingDelayMs,
  postponeEdit,
  resolveSaveResult,
} from './editTransitions';

export interface EditSender {
  /** Sends the property's pending edit when its deadline is reached. */
  scheduleEdit(propertyId: string): void;
  /** Schedules the edits that an earlier launch or session left. */
  scheduleStoredEdits(): void;
  /** Sends every pending edit now, whatever its deadline, or as soon as its request in flight has failed. */
  flushEdits(): void;
}

interface EditSenderOptions {
  store: JotaiStore;
  api: ApiClient;
  signal: AbortSignal;
  hasNetwork(): boolean;
  onPropertyDeleted(): void;
  reportError(error: unknown): void;
}

/** Sends pending edits, with at most one request in flight per property. */
export function createEditSender({
  store,
  api,
  signal,
  hasNetwork,
  onPropertyDeleted,
  reportError,
}: EditSenderOptions): EditSender {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const inFlightPropertyIds = new Set<string>();
  /** Properties that had a request in flight during a flush, possibly on a dead connection. */
  const deferredFlushPropertyIds = new Set<string>();
  signal.addEventListener('abort', () =>
    timers.forEach(timer => clearTimeout(timer)),
  );

  function handleResult(sentEdit: PendingEdit, result: SaveResult): void {
    // The cache is written first: after a crash in between, the edit is resent and completes.
    if (result.gateCode !== null) {
      applyGateCode(store, result.gateCode);
    }
    const edit = getEdit(store, sentEdit.propertyId);
    if (edit === undefined) {
      return;
    }
    const {ownUserIds} = store.get(editQueueAtom);
    const nextEdit = resolveSaveResult({sentEdit, edit, result, ownUserIds});
    if (nextEdit === null) {
      removeEdit(store, edit.propertyId);
    } else {
      putEdit(store, nextEdit);
    }
  }

  function handleError(
    sentEdit: PendingEdit,
    error: unknown,
    hadNetwork: boolean,
  ): void {
    const {propertyId} = sentEdit;
    const edit = getEdit(store, propertyId);
    if (edit?.id !== sentEdit.id) {
      return;
    }
    if (error instanceof ApiError && error.status === 404) {
      const property = store.get(propertiesByIdAtom)[propertyId];
      dropEdit(store, propertyId, property?.name ?? null);
      onPropertyDeleted();
    } else if (error instanceof ApiError && error.status !== 401) {
      // The API would refuse the same request again. A 401 here is for a superseded token.
      putEdit(store, failEdit(edit));
    } else if (hadNetwork && hasNetwork()) {
      putEdit(store, countFailedAttempt(edit, Date.now()));
    } else {
      putEdit(store, postponeEdit(edit, Date.now()));
    }
  }

  async function sendEdit(edit: PendingEdit): Promise<void> {
    const {propertyId, newCode, baseVersion} = edit;
    const hadNetwork = hasNetwork();
    inFlightPropertyIds.add(propertyId);
    try {
      putEdit(store, {...edit, state: 'sent'});
      const result = await api.saveGateCode(propertyId, {
        code: newCode,
        baseVersion,
      });
      if (!signal.aborted) {
        handleResult(edit, result);
      }
    } catch (error) {
      if (!signal.aborted) {
        reportError(error);
        handleError(edit, error, hadNetwork);
      }
    } finally {
      inFlightPropertyIds.delete(propertyId);
    }
    if (deferredFlushPropertyIds.delete(propertyId)) {
      flushEdit(propertyId);
    } else {
      scheduleEdit(propertyId);
    }
  }

  /** Cancels the property's timer and returns its edit if that can be sent. */
  function takeSendableEdit(propertyId: string): PendingEdit | undefined {
    clearTimeout(timers.get(propertyId));
    timers.delete(propertyId);
    const edit = getEdit(store, propertyId);
    const isSendable =
      !signal.aborted &&
      edit?.state === 'pending' &&
      !inFlightPropertyIds.has(propertyId);
    return isSendable ? edit : undefined;
  }

  function flushEdit(propertyId: string): void {
    const edit = takeSendableEdit(propertyId);
    if (edit !== undefined) {
      sendEdit(edit).catch(reportError);
    }
  }

  function scheduleEdit(propertyId: string): void {
    const edit = takeSendableEdit(propertyId);
    if (edit === undefined) {
      return;
    }
    const delayMs = getRemainingDelayMs(edit, Date.now());
    if (delayMs === 0) {
      flushEdit(propertyId);
    } else {
      timers.set(
        propertyId,
        setTimeout(() => flushEdit(propertyId), delayMs),
      );
    }
  }

  return {
    scheduleEdit,
    scheduleStoredEdits() {
      for (const edit of Object.values(store.get(pendingEditsAtom))) {
        if (edit.state === 'sent') {
          putEdit(store, {...edit, state: 'pending', nextAttemptAt: null});
        }
        scheduleEdit(edit.propertyId);
      }
    },
    flushEdits() {
      inFlightPropertyIds.forEach(id => deferredFlushPropertyIds.add(id));
      Object.keys(store.get(pendingEditsAtom)).forEach(flushEdit);
    },
  };
}
