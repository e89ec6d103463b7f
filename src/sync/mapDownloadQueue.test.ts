import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {createMapDownloadQueue} from './mapDownloadQueue';

const PATHS = ['a', 'b', 'c', 'd', 'e'];

/** A queue whose downloads end only when the test ends them. */
function setUpQueue() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const downloads = [];
  const onFailure = jest.fn();
  const canStartDownload = jest.fn(() => true);
  const queue = createMapDownloadQueue({
    canStartDownload,
    onFailure,
    downloadMap: (path, signal) =>
      new Promise((resolve, reject) => {
        downloads.push({path, signal, resolve, reject});
      }),
  });

  async function endDownload(path, outcome: 'resolve' | 'reject') {
    downloads.findLast(download => download.path === path)[outcome]();
    await flushPromises();
  }

  return {
    queue,
    onFailure,
    canStartDownload,
    completeDownload: path => endDownload(path, 'resolve'),
    failDownload: path => endDownload(path, 'reject'),
    getStartedPaths: () => downloads.map(({path}) => path),
    getAbortedPaths: () =>
      downloads.filter(({signal}) => signal.aborted).map(({path}) => path),
  };
}

describe('order', () => {
  it('runs three downloads at a time', async () => {
    const {queue, completeDownload, getStartedPaths} = setUpQueue();
    queue.setPaths(PATHS);
    await completeDownload('b');
    expect(getStartedPaths()).toEqual(['a', 'b', 'c', 'd']);
  });

  it('starts nothing while canStartDownload is false', () => {
    const {queue, canStartDownload, getStartedPaths} = setUpQueue();
    canStartDownload.mockReturnValue(false);
    queue.setPaths(PATHS);
    queue.prioritizePath('e');
    expect(getStartedPaths()).toEqual([]);
  });

  it('starts a path first that was prioritized before it was queued', () => {
    const {queue, getStartedPaths} = setUpQueue();
    queue.prioritizePath('e');
    queue.setPaths(PATHS);
    expect(getStartedPaths()).toEqual(['e', 'a', 'b']);
  });

  it("gives a prioritized path the newest download's slot", () => {
    const {queue, getStartedPaths, getAbortedPaths} = setUpQueue();
    queue.setPaths(PATHS);
    queue.prioritizePath('e');
    expect(getAbortedPaths()).toEqual(['c']);
    expect(getStartedPaths()).toEqual(['a', 'b', 'c', 'e']);
  });

  it.each(['a', 'stored'])(
    'interrupts nothing to prioritize the path %p, which is not waiting',
    path => {
      const {queue, getAbortedPaths} = setUpQueue();
      queue.setPaths(PATHS);
      queue.prioritizePath(path);
      expect(getAbortedPaths()).toEqual([]);
    },
  );

  it('aborts only the downloads that new paths omit', () => {
    const {queue, getStartedPaths, getAbortedPaths} = setUpQueue();
    queue.setPaths(['a', 'b']);
    queue.setPaths(['b']);
    expect(getAbortedPaths()).toEqual(['a']);
    expect(getStartedPaths()).toEqual(['a', 'b']);
  });

  it('restarts interrupted downloads without a failure or a delay', async () => {
    const {queue, onFailure, getStartedPaths} = setUpQueue();
    queue.setPaths(['a']);
    queue.interruptDownloads();
    await flushPromises();
    queue.startDownloads();
    expect(getStartedPaths()).toEqual(['a', 'a']);
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('aborts a download after 60 s', async () => {
    const {queue, onFailure, getAbortedPaths} = setUpQueue();
    queue.setPaths(['a']);
    await advanceTime(59_999);
    expect(getAbortedPaths()).toEqual([]);
    await advanceTime(1);
    expect(getAbortedPaths()).toEqual(['a']);
    expect(onFailure).toHaveBeenCalledWith('a');
  });

  it('retries after 5 s, 30 s, 2 min, then every 10 min', async () => {
    const {queue, failDownload, getStartedPaths} = setUpQueue();
    queue.setPaths(['a']);
    const delaysMs = [5_000, 30_000, 120_000, 600_000, 600_000];
    for (const [index, delayMs] of delaysMs.entries()) {
      await failDownload('a');
      await advanceTime(delayMs - 1);
      expect(getStartedPaths()).toHaveLength(index + 1);
      await advanceTime(1);
      expect(getStartedPaths()).toHaveLength(index + 2);
    }
  });

  it('retries failed downloads after the waiting ones, in one round', async () => {
    const {queue, failDownload, getStartedPaths} = setUpQueue();
    queue.setPaths(PATHS);
    for (const path of ['a', 'b', 'c']) {
      await failDownload(path);
    }
    await advanceTime(5_000);
    expect(getStartedPaths().slice(3)).toEqual(['d', 'e', 'a']);
  });

  it('returns to the shortest delay after a success', async () => {
    const {queue, failDownload, completeDownload, getStartedPaths} =
      setUpQueue();
    queue.setPaths(['a', 'b']);
    await failDownload('a');
    await advanceTime(5_000);
    await completeDownload('b');
    await failDownload('a');
    await advanceTime(5_000);
    expect(getStartedPaths()).toEqual(['a', 'b', 'a', 'a']);
  });

  it('retries a prioritized path at once', async () => {
    const {queue, failDownload, getStartedPaths} = setUpQueue();
    queue.setPaths(['a']);
    await failDownload('a');
    queue.prioritizePath('a');
    expect(getStartedPaths()).toEqual(['a', 'a']);
  });
});
