import {downloadFile, mkdir, stopDownload} from '@dr.pogodin/react-native-fs';
import FastImage from 'react-native-fast-image';

import {createMapFileStorage} from './mapFileStorage';

const mockPaths = new Set();

jest.mock('react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = root =>
    [...mockPaths].filter(path => `${path}/`.startsWith(`${root}/`));
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    mkdir: jest.fn(),
    exists: async path => findPaths(path).length > 0,
    readdir: async root => findPaths(root).map(path => path.split('/').pop()),
    async unlink(root) {
      if (findPaths(root).length === 0) {
        throw new Error(`ENOENT: ${root}`);
      }
      findPaths(root).forEach(path => mockPaths.delete(path));
    },
    async moveFile(sourcePath, targetPath) {
      if (mockPaths.has(targetPath)) {
        throw new Error(`EEXIST: ${targetPath}`);
      }
      mockPaths.delete(sourcePath);
      mockPaths.add(targetPath);
    },
  };
});

const IMAGE_RESPONSE = {
  statusCode: 200,
  headers: {'content-type': 'image/jpeg'},
};
const MAP_FILE = {name: 'a.jpg', uri: 'file:///documents/maps/a.jpg'};

const storage = createMapFileStorage();

/** Like Android, writes to toFile before the transfer has ended. */
function mockTransfer(finishTransfer) {
  downloadFile.mockImplementation(options => {
    mockPaths.add(options.toFile);
    return {jobId: 7, promise: Promise.resolve(options).then(finishTransfer)};
  });
}

function downloadMap(signal = new AbortController().signal) {
  return storage.downloadFile({
    url: 'https://api.test/images/a.jpg',
    headers: {Authorization: 'Bearer token'},
    fileName: 'a.jpg',
    signal,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPaths.clear();
  mockTransfer(() => IMAGE_RESPONSE);
});

it('lists no files before the first download', async () => {
  expect(await storage.listFiles()).toEqual([]);
});

it('lists a downloaded file', async () => {
  expect(await downloadMap()).toEqual(MAP_FILE);
  expect(await storage.listFiles()).toEqual([MAP_FILE]);
});

it('sends the request headers', async () => {
  await downloadMap();

  expect(downloadFile.mock.lastCall[0].headers).toEqual({
    Authorization: 'Bearer token',
  });
});

it('excludes the map directory from backups', async () => {
  await downloadMap();

  expect(mkdir).toHaveBeenCalledWith('/documents/maps', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('does not list a file during its transfer', async () => {
  let listedFiles;
  mockTransfer(async () => {
    listedFiles = await storage.listFiles();
    return IMAGE_RESPONSE;
  });

  await downloadMap();

  expect(listedFiles).toEqual([]);
});

it('replaces a file of the same name', async () => {
  await downloadMap();
  await downloadMap();

  expect([...mockPaths]).toEqual(['/documents/maps/a.jpg']);
});

it('reads the content type in any header case', async () => {
  mockTransfer(() => ({
    statusCode: 200,
    headers: {'Content-Type': 'image/png'},
  }));

  expect(await downloadMap()).toEqual(MAP_FILE);
});

it.each([
  ['an HTTP error', () => ({...IMAGE_RESPONSE, statusCode: 404}), '404'],
  [
    'a captive portal page',
    () => ({statusCode: 200, headers: {'content-type': 'text/html'}}),
    'text/html',
  ],
  ['a transfer error', () => Promise.reject(new Error('timeout')), 'timeout'],
  [
    'an interruption that iOS never settles',
    ({resumable}) => new Promise(() => resumable()),
    'interrupted',
  ],
])('rejects and leaves no file after %s', async (_cause, finish, message) => {
  mockTransfer(finish);

  await expect(downloadMap()).rejects.toThrow(message);
  expect([...mockPaths]).toEqual([]);
});

it('stops the transfer and leaves no file on abort', async () => {
  const controller = new AbortController();
  mockTransfer(() => {
    controller.abort();
    return IMAGE_RESPONSE;
  });

  await expect(downloadMap(controller.signal)).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
  expect([...mockPaths]).toEqual([]);
});

it('starts no transfer for an aborted signal', async () => {
  await expect(downloadMap(AbortSignal.abort())).rejects.toThrow('aborted');
  expect(downloadFile).not.toHaveBeenCalled();
});

it('deletes a file, and accepts a repeat', async () => {
  await downloadMap();

  await storage.deleteFile('a.jpg');
  await storage.deleteFile('a.jpg');

  expect(await storage.listFiles()).toEqual([]);
});

it('deletes all maps, partial transfers and cached images', async () => {
  await downloadMap();
  mockPaths.add('/caches/map-downloads/99');

  await storage.deleteAllFiles();

  expect([...mockPaths]).toEqual([]);
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
});

it("deletes a manager's cropped images with the maps", async () => {
  mockPaths.add('/caches/map-crops/crop.jpg');

  await storage.deleteAllFiles();

  expect([...mockPaths]).toEqual([]);
});
