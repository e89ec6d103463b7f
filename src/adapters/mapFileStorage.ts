import {
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import FastImage from 'react-native-fast-image';

import type {MapFile, MapFileStorage} from '@/services/maps';

import {CROP_DIRECTORY, DOWNLOAD_DIRECTORY, MAP_DIRECTORY} from './directories';
import {downloadImage} from './fileDownload';

function toMapFile(name: string): MapFile {
  return {name, uri: `file://${MAP_DIRECTORY}/${encodeURIComponent(name)}`};
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function createMapFileStorage(): MapFileStorage {
  let downloadCount = 0;

  return {
    async listFiles() {
      const names = (await exists(MAP_DIRECTORY))
        ? await readdir(MAP_DIRECTORY)
        : [];
      return names.map(toMapFile);
    },

    async downloadFile(request) {
      downloadCount += 1;
      const temporaryPath = `${DOWNLOAD_DIRECTORY}/${downloadCount}`;
      const targetPath = `${MAP_DIRECTORY}/${request.fileName}`;
      await mkdir(DOWNLOAD_DIRECTORY);
      await mkdir(MAP_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
      try {
        await downloadImage(request, temporaryPath);
        // On iOS moveFile rejects when the target exists.
        await deleteIfExists(targetPath);
        await moveFile(temporaryPath, targetPath);
      } finally {
        await deleteIfExists(temporaryPath);
      }
      return toMapFile(request.fileName);
    },

    deleteFile: fileName => deleteIfExists(`${MAP_DIRECTORY}/${fileName}`),

    async deleteAllFiles() {
      await Promise.all([
        deleteIfExists(MAP_DIRECTORY),
        deleteIfExists(DOWNLOAD_DIRECTORY),
        deleteIfExists(CROP_DIRECTORY),
        FastImage.clearMemoryCache(),
        FastImage.clearDiskCache(),
      ]);
    },
  };
}
