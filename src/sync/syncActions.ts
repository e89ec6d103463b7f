import {sessionAtom} from '@/atoms/session';
import type {JotaiStore} from '@/atoms/store';

import {clearDroppedEdits, getEdit, putEdit, removeEdit} from './editStore';
import {restartEdit} from './editTransitions';
import type {SyncEngine} from './syncEngine';

interface NewEdit {
  propertyId: string;
  newCode: string;
  /** The cached version when the editor opened; 0 if the property had no code. */
  baseVersion: number;
}

export interface SyncActions {
  /** Never rejects. Resolves when a refresh that began after the call has ended. */
  refreshCache(): Promise<void>;
  /** Persists the edit, then sends it. Replaces the code of the property's earlier edit. */
  enqueueEdit(edit: NewEdit): void;
  /** Restarts a failed or waiting edit. */
  retryEdit(propertyId: string): void;
  /** Also resolves a conflict in favor of the saved code. */
  discardEdit(propertyId: string): void;
  /** Resolves a conflict in favor of the edit; baseVersion is the version that the driver saw. */
  resendEdit(propertyId: string, baseVersion: number): void;
  dismissDroppedEdits(): void;
}

interface SyncActionsOptions {
  store: JotaiStore;
  createUuid(): string;
  /** Returns null while sync is stopped; edits then wait in storage. */
  getEngine(): SyncEngine | null;
}

export function createSyncActions({
  store,
  createUuid,
  getEngine,
}: SyncActionsOptions): SyncActions {
  async function refreshCache(): Promise<void> {
    await getEngine()?.refreshCache();
  }

  return {
    refreshCache,

    enqueueEdit({propertyId, newCode, baseVersion}) {
      const code = newCode.trim();
      const edit = getEdit(store, propertyId);
      if (edit?.state === 'sent' && edit.newCode === code) {
        // Replacing the edit after a double tap would write its code twice.
        return;
      }
      // A save can land just after a revocation, which voids every known version.
      const knownVersion = store.get(sessionAtom) === null ? 0 : baseVersion;
      putEdit(store, {
        id: createUuid(),
        propertyId,
        newCode: code,
        baseVersion: edit?.baseVersion ?? knownVersion,
        state: 'pending',
        attempts: 0,
        createdAt: Date.now(),
        nextAttemptAt: null,
      });
      getEngine()?.scheduleEdit(propertyId);
    },

    retryEdit(propertyId) {
      const edit = getEdit(store, propertyId);
      if (edit?.state === 'failed' || edit?.state === 'pending') {
        putEdit(store, restartEdit(edit, edit.baseVersion));
        getEngine()?.scheduleEdit(propertyId);
      }
    },

    discardEdit(propertyId) {
      removeEdit(store, propertyId);
      refreshCache();
    },

    resendEdit(propertyId, baseVersion) {
      const edit = getEdit(store, propertyId);
      if (edit?.state === 'conflict') {
        putEdit(store, restartEdit(edit, baseVersion));
        getEngine()?.scheduleEdit(propertyId);
      }
    },

    dismissDroppedEdits: () => clearDroppedEdits(store),
  };
}
