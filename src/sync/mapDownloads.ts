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
  /** Aborts the active downloads, and repeats them after the next successful refresh. */
  pauseUntilRefreshed(): void;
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

/** Downloads wait until refreshCountAtom exceeds this value. */
const pausedRefreshCountAtom = atom(0);

/**
 * Gate codes get the connection first: for a save, and for the refresh after a
 * launch, a return to the foreground, a pull or a failed request. A routine poll
 * does not pause downloads, or one that outlasts the interval would never end.
 */
const canDownloadAtom = atom(
  get =>
    get(refreshCountAtom) > get(pausedRefreshCountAtom) &&
    !get(isOfflineAtom) &&
    !get(isSendingEditAtom),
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

  function startOrInterruptDownloads(): void {
    if (store.get(canDownloadAtom)) {
      queue.startDownloads();
    } else {
      queue.interruptDownloads();
    }
  }

  function pauseUntilRefreshed(): void {
    store.set(pausedRefreshCountAtom, store.get(refreshCountAtom));
  }

  function handleLifecycle(isForeground: boolean): void {
    if (isForeground) {
      pauseUntilRefreshed();
      queue.resetBackoff();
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
      store.sub(canDownloadAtom, startOrInterruptDownloads),
      connectivity.subscribe(
        isConnected => isConnected && queue.resetBackoff(),
      ),
      appLifecycle.subscribe(handleLifecycle),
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
      pauseUntilRefreshed,
      prioritizeMap: queue.prioritizePath,
      retryDownload(mapImagePath) {
        files.markMissing(mapImagePath);
        queue.prioritizePath(mapImagePath);
        reconcileFiles();
      },
    },
  };
}
