import {atom} from 'jotai';

import {createPersistedAtom} from './persistedAtom';

export type PendingEditState = 'pending' | 'sent' | 'conflict' | 'failed';

export interface PendingEdit {
  /** Changes when a new save replaces the edit. */
  id: string;
  propertyId: string;
  newCode: string;
  baseVersion: number;
  state: PendingEditState;
  /** The number of failed attempts. */
  attempts: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Epoch milliseconds, or null to send at once. */
  nextAttemptAt: number | null;
}

/** An edit that was not saved because its property was deleted. */
interface DroppedEdit {
  propertyId: string;
  propertyName: string | null;
}

export interface EditQueue {
  /** The store that the edits belong to; they outlive a revoked session. */
  storeId: string | null;
  /** Every userId that this device has held in that store. */
  ownUserIds: readonly string[];
  /** By propertyId. */
  edits: Readonly<Record<string, PendingEdit>>;
  droppedEdits: readonly DroppedEdit[];
}

export const editQueueAtom = createPersistedAtom<EditQueue>({
  storage: 'dataStorage',
  key: 'editQueue',
  initialValue: {storeId: null, ownUserIds: [], edits: {}, droppedEdits: []},
});

export const pendingEditsAtom = atom(get => get(editQueueAtom).edits);

export const droppedEditsAtom = atom(get => get(editQueueAtom).droppedEdits);

export const unsentEditCountAtom = atom(
  get => Object.keys(get(pendingEditsAtom)).length,
);

/** Whether the edit waits for the driver's decision instead of being sent again. */
export function isEditUnresolved({state}: PendingEdit): boolean {
  return state === 'conflict' || state === 'failed';
}
