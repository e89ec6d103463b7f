import type {MapFile, MapFileStorage} from '@/services/maps';
import type {Transport} from '@/services/Transport';

export interface FakeMapFileStorage extends MapFileStorage {
  /** By file name. */
  files: Map<string, MapFile>;
}

/** Downloads through transport, so that its faults apply; keeps names, not bytes. */
export function createFakeMapFileStorage(
  transport: Transport,
): FakeMapFileStorage {
  const files = new Map<string, MapFile>();
  return {
    files,
    listFiles: async () => [...files.values()],
    async downloadFile({url, headers, fileName, signal}) {
      const response = await new Promise<Response>((resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason));
        transport.fetch(new Request(url, {headers})).then(resolve, reject);
      });
      const contentType = response.headers.get('Content-Type') ?? '';
      if (response.status !== 200 || !contentType.startsWith('image/')) {
        throw new Error(
          `Expected an image, got status ${response.status} with Content-Type "${contentType}"`,
        );
      }
      const file = {name: fileName, uri: `file:///maps/${fileName}`};
      files.set(fileName, file);
      return file;
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    async deleteAllFiles() {
      files.clear();
    },
  };
}
