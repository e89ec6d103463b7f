import type {ApiClient} from '@/api/apiClient';
import {mapFileIndexAtom, requiredMapPathsAtom} from '@/atoms/mapFiles';
import type {JotaiStore} from '@/atoms/store';
import type {MapFileStorage} from '@/services/maps';

/** Each path is a mapImagePath. */
export interface MapFileStore {
  /** Reads the files that earlier launches stored. */
  loadIndex(): Promise<void>;
  /** The maps that a cached property has and the phone lacks. */
  getMissingPaths(): string[];
  downloadMap(path: string, signal: AbortSignal): Promise<void>;
  markFailed(path: string): void;
  /** Treats the map as missing, so that a download overwrites its file. */
  markMissing(path: string): void;
  /** Deletes the files of replaced maps and deleted properties. */
  deleteUnusedFiles(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

interface MapFileStoreOptions {
  store: JotaiStore;
  api: ApiClient;
  mapFileStorage: MapFileStorage;
}

/** Changes the map files and mapFileIndexAtom together. */
export function createMapFileStore({
  store,
  api,
  mapFileStorage,
}: MapFileStoreOptions): MapFileStore {
  const uris = new Map<string, string>();
  const failedPaths = new Set<string>();

  function publishIndex(): void {
    store.set(mapFileIndexAtom, {uris, failedPaths});
  }

  function isRequired(path: string): boolean {
    return store.get(requiredMapPathsAtom).has(path);
  }

  return {
    async loadIndex() {
      try {
        const files = await mapFileStorage.listFiles();
        files.forEach(({name, uri}) => uris.set(name, uri));
      } finally {
        publishIndex();
      }
    },

    getMissingPaths: () =>
      [...store.get(requiredMapPathsAtom)].filter(path => !uris.has(path)),

    async downloadMap(path, signal) {
      failedPaths.delete(path);
      publishIndex();
      const request = await api.buildImageRequest(path);
      const {uri} = await mapFileStorage.downloadFile({
        ...request,
        fileName: path,
        signal,
      });
      // A transfer can complete just as a sign out or a replacement aborts it.
      if (isRequired(path)) {
        uris.set(path, uri);
        publishIndex();
      } else {
        await mapFileStorage.deleteFile(path);
      }
    },

    markFailed(path) {
      failedPaths.add(path);
      publishIndex();
    },

    markMissing(path) {
      uris.delete(path);
      publishIndex();
    },

    async deleteUnusedFiles() {
      const unusedPaths = [...uris.keys()].filter(path => !isRequired(path));
      unusedPaths.forEach(path => uris.delete(path));
      publishIndex();
      await Promise.all(
        unusedPaths.map(path => mapFileStorage.deleteFile(path)),
      );
    },

    async deleteAllFiles() {
      uris.clear();
      failedPaths.clear();
      publishIndex();
      await mapFileStorage.deleteAllFiles();
    },
  };
}
