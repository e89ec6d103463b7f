import {
  downloadFile,
  stopDownload,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';

import type {MapDownloadRequest} from '@/services/maps';

const IDLE_TIMEOUT_MS = 15_000;

function transferFile(
  {url, headers, signal}: MapDownloadRequest,
  targetPath: string,
): Promise<DownloadResultT> {
  let stopTransfer: () => void;
  return new Promise<DownloadResultT>((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: targetPath,
      headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      // When iOS could resume an interrupted transfer, promise never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    promise.then(resolve, reject);
    stopTransfer = () => stopDownload(jobId);
    signal.addEventListener('abort', stopTransfer);
  }).finally(() => signal.removeEventListener('abort', stopTransfer));
}

/** Header names keep the server's case on both platforms. */
function getContentType({headers = {}}: DownloadResultT): string | undefined {
  return Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  )?.[1];
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The download was aborted');
  }
}

/** A rejection can leave a partial file at targetPath. */
export async function downloadImage(
  request: MapDownloadRequest,
  targetPath: string,
): Promise<void> {
  throwIfAborted(request.signal);
  const result = await transferFile(request, targetPath);
  throwIfAborted(request.signal);

  const contentType = getContentType(result);
  if (result.statusCode !== 200 || !contentType?.startsWith('image/')) {
    throw new Error(
      `Expected status 200 and an image, got status ${result.statusCode} and content type ${contentType}`,
    );
  }
}
