import {atom} from 'jotai';

import type {ApiClient} from '@/api/apiClient';
import {requiredMapPathsAtom} from '@/atoms/mapFiles';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {sessionAtom} from '@/atoms/session';
import type {JotaiStore} from '@/atoms/store';
import {isOfflineAtom, refreshCountAtom} from '@/atoms/syncStatus';
import type {Services} from '@/services/Services';

import {createMapDownloadQueue} from './mapDownloadQueue';
import {createMapFileStore} from './mapFileStore';

export interface MapActions {
  /** Downloads this map before the others, if the phone lacks it. */
  prioritizeMap(mapImagePath: string): void;
  /** Downloads the map again, after a failed download or for a file that cannot be decoded. */
  retryDownload(mapImagePath: string): void;
}

export interface MapDownloads {
  actions: MapActions;
  /** Returns the function that stops it. */
  start(): () => void;
}

interface MapDownloadsOptions {
  store: JotaiStore;
  services: Services;
  api: ApiClient;
}

const isSendingEditAtom = atom(get =>
  Object.values(get(pendingEditsAtom)).some(({state}) => state === 'sent'),
);

/** Gate codes get the connection first: the launch's refresh, then any save. */
const canDownloadAtom = atom(
  get =>
    get(refreshCountAtom) > 0 && !get(isOfflineAtom) && !get(isSendingEditAtom),
);

/** Keeps exactly the maps of the cached properties on the phone. */
export function createMapDownloads({
  store,
  services,
  api,
}: MapDownloadsOptions): MapDownloads {
  const {appLifecycle, connectivity, crashReporter, mapFileStorage} = services;
  const files = createMapFileStore({store, api, mapFileStorage});
  const queue = createMapDownloadQueue({
    canStartDownload: () => store.get(canDownloadAtom),
    downloadMap: files.downloadMap,
    onFailure: files.markFailed,
  });
  let isStarted = false;
  let lastTask = Promise.resolve();

  /** Tasks run in order, so that a slow deletion cannot erase the next session's files. */
  function enqueueTask(task: () => Promise<void> | void): void {
    lastTask = lastTask
      .then(task)
      .catch(error => crashReporter.recordError(error));
  }

  function reconcileFiles(): void {
    enqueueTask(files.deleteUnusedFiles);
    enqueueTask(() => queue.setPaths(isStarted ? files.getMissingPaths() : []));
  }

  function deleteFilesWithoutSession(): void {
    if (store.get(sessionAtom) === null) {
      queue.setPaths([]);
      enqueueTask(files.deleteAllFiles);
    }
  }

  function interruptDownloadsForEdit(): void {
    if (store.get(isSendingEditAtom)) {
      queue.interruptDownloads();
    }
  }

  function start(): () => void {
    isStarted = true;
    enqueueTask(files.loadIndex);
    // Completes a deletion that a crash interrupted.
    deleteFilesWithoutSession();
    reconcileFiles();

    const unsubscribeFunctions = [
      store.sub(sessionAtom, deleteFilesWithoutSession),
      store.sub(requiredMapPathsAtom, reconcileFiles),
      store.sub(isSendingEditAtom, interruptDownloadsForEdit),
      store.sub(canDownloadAtom, queue.startDownloads),
      connectivity.subscribe(
        isConnected => isConnected && queue.resetBackoff(),
      ),
      appLifecycle.subscribe(
        isForeground => isForeground && queue.resetBackoff(),
      ),
    ];
    return () => {
      isStarted = false;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      queue.setPaths([]);
    };
  }

  return {
    start,
    actions: {
      prioritizeMap: queue.prioritizePath,
      retryDownload(mapImagePath) {
        files.markMissing(mapImagePath);
        queue.prioritizePath(mapImagePath);
        reconcileFiles();
      },
    },
  };
}
