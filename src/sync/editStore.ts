import {
  type EditQueue,
  editQueueAtom,
  type PendingEdit,
  pendingEditsAtom,
} from '@/atoms/pendingEdits';
import type {JotaiStore} from '@/atoms/store';

import {restartEdit} from './editTransitions';

// Each function is at most one storage write.

function omitEdit(queue: EditQueue, propertyId: string): EditQueue {
  const edits = {...queue.edits};
  delete edits[propertyId];
  return {...queue, edits};
}

export function getEdit(
  store: JotaiStore,
  propertyId: string,
): PendingEdit | undefined {
  return store.get(pendingEditsAtom)[propertyId];
}

export function putEdit(store: JotaiStore, edit: PendingEdit): void {
  store.set(editQueueAtom, queue => ({
    ...queue,
    edits: {...queue.edits, [edit.propertyId]: edit},
  }));
}

export function removeEdit(store: JotaiStore, propertyId: string): void {
  store.set(editQueueAtom, queue => omitEdit(queue, propertyId));
}

/** Removes the edit of a deleted property and leaves one notice per property. */
export function dropEdit(
  store: JotaiStore,
  propertyId: string,
  propertyName: string | null,
): void {
  store.set(editQueueAtom, queue => {
    const hasNotice = queue.droppedEdits.some(
      dropped => dropped.propertyId === propertyId,
    );
    const droppedEdits = hasNotice
      ? queue.droppedEdits
      : [...queue.droppedEdits, {propertyId, propertyName}];
    return {...omitEdit(queue, propertyId), droppedEdits};
  });
}

export function clearDroppedEdits(store: JotaiStore): void {
  store.set(editQueueAtom, queue => ({...queue, droppedEdits: []}));
}

/**
 * After a revocation the server may have been restored from a backup, where an
 * old baseVersion could match a code that the driver never saw. Version 0
 * matches only a property with no code.
 */
export function resetBaseVersions(store: JotaiStore): void {
  store.set(editQueueAtom, queue => ({
    ...queue,
    edits: Object.fromEntries(
      Object.values(queue.edits).map(edit => [
        edit.propertyId,
        restartEdit(edit, 0),
      ]),
    ),
  }));
}

/** Hands the queue to a new session. The edits of another store are discarded. */
export function assignEditQueue(
  store: JotaiStore,
  {storeId, userId}: {storeId: string; userId: string},
): void {
  store.set(editQueueAtom, queue =>
    queue.storeId === storeId
      ? {...queue, ownUserIds: [...queue.ownUserIds, userId]}
      : {storeId, ownUserIds: [userId], edits: {}, droppedEdits: []},
  );
}
