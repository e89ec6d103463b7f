import {IMAGE_TIMEOUT_MS} from '@/api/apiClient';
import {runWithTimeout} from '@/api/runWithTimeout';

const MAX_ACTIVE_DOWNLOAD_COUNT = 3;

/** By the number of failed rounds since the last success; the last delay repeats. */
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

export interface MapDownloadQueue {
  /** Replaces the maps to download, and aborts the download of any other. */
  setPaths(paths: readonly string[]): void;
  /** Puts path first, now or once it is queued, even if that interrupts another download. */
  prioritizePath(path: string): void;
  /** Starts as many downloads as canStartDownload and the backoff allow. */
  startDownloads(): void;
  /** Aborts the active downloads and queues them again, without counting a failure. */
  interruptDownloads(): void;
  /** Ends the current retry delay and starts downloads. */
  resetBackoff(): void;
}

interface MapDownloadQueueOptions {
  canStartDownload(): boolean;
  downloadMap(path: string, signal: AbortSignal): Promise<void>;
  onFailure(path: string): void;
}

/**
 * Decides which maps download when. A failure delays the whole queue, since
 * its usual causes (weak signal, server, full disk) affect every map.
 */
export function createMapDownloadQueue({
  canStartDownload,
  downloadMap,
  onFailure,
}: MapDownloadQueueOptions): MapDownloadQueue {
  const activeDownloads = new Map<string, AbortController>();
  let waitingPaths = new Set<string>();
  let priorityPath: string | null = null;
  let failedRoundCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (retryTimer !== undefined) {
      return;
    }
    const delayIndex = Math.min(failedRoundCount, RETRY_DELAYS_MS.length - 1);
    failedRoundCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      startDownloads();
    }, RETRY_DELAYS_MS[delayIndex]);
  }

  async function runDownload(path: string): Promise<void> {
    const controller = new AbortController();
    waitingPaths.delete(path);
    activeDownloads.set(path, controller);
    const isSuccessful = await runWithTimeout(
      signal => downloadMap(path, signal),
      IMAGE_TIMEOUT_MS,
      controller.signal,
    ).then(
      () => true,
      () => false,
    );
    if (controller.signal.aborted) {
      return;
    }
    activeDownloads.delete(path);
    if (isSuccessful) {
      failedRoundCount = 0;
      startDownloads();
    } else {
      // Queued last, so that one broken image does not block the others.
      waitingPaths.add(path);
      scheduleRetry();
      onFailure(path);
    }
  }

  function getNextPath(): string | undefined {
    return priorityPath !== null && waitingPaths.has(priorityPath)
      ? priorityPath
      : waitingPaths.values().next().value;
  }

  function startDownloads(): void {
    while (
      retryTimer === undefined &&
      activeDownloads.size < MAX_ACTIVE_DOWNLOAD_COUNT &&
      canStartDownload()
    ) {
      const path = getNextPath();
      if (path === undefined) {
        return;
      }
      runDownload(path);
    }
  }

  function interruptDownload(path: string): void {
    activeDownloads.get(path)?.abort();
    activeDownloads.delete(path);
    waitingPaths.add(path);
  }

  function resetBackoff(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failedRoundCount = 0;
    startDownloads();
  }

  function startPriorityDownload(): void {
    if (priorityPath === null || !waitingPaths.has(priorityPath)) {
      return;
    }
    // With every slot in use, the newest download has the least progress to lose.
    [...activeDownloads.keys()]
      .slice(MAX_ACTIVE_DOWNLOAD_COUNT - 1)
      .forEach(interruptDownload);
    resetBackoff();
  }

  return {
    setPaths(paths) {
      [...activeDownloads.keys()]
        .filter(path => !paths.includes(path))
        .forEach(interruptDownload);
      waitingPaths = new Set(paths.filter(path => !activeDownloads.has(path)));
      startPriorityDownload();
      resetBackoff();
    },

    prioritizePath(path) {
      priorityPath = path;
      startPriorityDownload();
    },

    startDownloads,
    interruptDownloads: () =>
      [...activeDownloads.keys()].forEach(interruptDownload),
    resetBackoff,
  };
}
