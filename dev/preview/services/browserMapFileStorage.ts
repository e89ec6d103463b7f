import type {MapFile, MapFileStorage} from '@/services/maps';
import type {Transport} from '@/services/Transport';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

function getFileName(request: Request): string {
  return decodeURIComponent(new URL(request.url).pathname.slice(1));
}

/** Keeps the files in the Cache API, so they survive a reload. */
export function createBrowserMapFileStorage(
  cacheName: string,
  transport: Transport,
): MapFileStorage {
  async function readFile(request: Request): Promise<MapFile[]> {
    const response = await caches.match(request, {cacheName});
    if (response === undefined) {
      return [];
    }
    return [
      {
        name: getFileName(request),
        uri: URL.createObjectURL(await response.blob()),
      },
    ];
  }

  return {
    async listFiles() {
      const cache = await caches.open(cacheName);
      const requests = await cache.keys();
      return (await Promise.all(requests.map(readFile))).flat();
    },

    async downloadFile({url, headers, fileName, signal}) {
      // no-store keeps the browser's HTTP cache from standing in for a missing file.
      const response = await transport.fetch(
        new Request(url, {headers, signal, cache: 'no-store'}),
      );
      const blob = await response.blob();
      if (response.status !== 200 || !blob.type.startsWith('image/')) {
        throw new Error(
          `Expected status 200 and an image from ${url}, got ${response.status} and "${blob.type}"`,
        );
      }
      const cache = await caches.open(cacheName);
      signal.throwIfAborted();
      await cache.put(getCacheKey(fileName), new Response(blob));
      return {name: fileName, uri: URL.createObjectURL(blob)};
    },

    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(getCacheKey(fileName));
    },

    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}
