import {
  mapFileIndexAtom,
  requiredMapPathsAtom,
  storedMapCountAtom,
} from '@/atoms/mapFiles';
import {refreshCountAtom} from '@/atoms/syncStatus';

import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../../dev/testing/TestDevice';

const IMAGE_ROUTE = 'GET /images';

async function addMappedProperty(fakeStore) {
  const property = fakeStore.addProperty({mapImagePath: fakeStore.addImage()});
  await flushPromises();
  return property;
}

function getFileNames(device) {
  return [...device.services.mapFileStorage.files.keys()];
}

/** A synced device with one download whose response never arrives. */
async function setUpStalledDownload() {
  const context = await setUpSyncedDevice();
  const {device, fakeStore} = context;
  const downloadFile = jest.spyOn(
    device.services.mapFileStorage,
    'downloadFile',
  );
  device.network.setFault('timeout', {route: IMAGE_ROUTE});
  await addMappedProperty(fakeStore);
  expect(downloadFile).toHaveBeenCalledTimes(1);
  const countActiveDownloads = () =>
    downloadFile.mock.calls.filter(([{signal}]) => !signal.aborted).length;
  return {...context, countActiveDownloads};
}

/** Makes the next download ignore its signal and write its file when the returned function is called. */
function deferDownload({services: {mapFileStorage}}) {
  let writeFile;
  jest.spyOn(mapFileStorage, 'downloadFile').mockImplementationOnce(
    ({fileName}) =>
      new Promise(resolve => {
        writeFile = () => {
          const file = {name: fileName, uri: `file:///maps/${fileName}`};
          mapFileStorage.files.set(fileName, file);
          resolve(file);
        };
      }),
  );
  return async () => {
    writeFile();
    await flushPromises();
  };
}

describe('downloading', () => {
  it('stores every map after a sync', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const paths = Array.from({length: 10}, () => fakeStore.addImage());
    paths.forEach(mapImagePath => fakeStore.addProperty({mapImagePath}));
    await flushPromises();
    expect(getFileNames(device).sort()).toEqual(paths.sort());
  });

  it('finds its files after a launch without a network', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    await device.setConnected(false);
    await device.relaunch();
    expect(device.read(storedMapCountAtom)).toBe(1);
  });

  it('downloads a map once, across property edits and launches', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {id} = await addMappedProperty(fakeStore);
    fakeStore.updateProperty(id, {name: 'Maple Lodge'});
    await flushPromises();
    await device.relaunch();
    expect(device.countRequests(IMAGE_ROUTE)).toBe(1);
  });

  it('downloads the maps again if the files cannot be listed', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    jest
      .spyOn(device.services.mapFileStorage, 'listFiles')
      .mockRejectedValue(new Error('I/O error'));
    await device.relaunch();
    expect(device.read(storedMapCountAtom)).toBe(1);
  });

  it('recomputes nothing on an unchanged poll', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    const index = device.read(mapFileIndexAtom);
    const requiredPaths = device.read(requiredMapPathsAtom);
    await device.runtime.sync.refreshCache();
    await flushPromises();
    expect(device.read(mapFileIndexAtom)).toBe(index);
    expect(device.read(requiredMapPathsAtom)).toBe(requiredPaths);
  });

  it('leaves no timer after a stop', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: IMAGE_ROUTE});
    await addMappedProperty(fakeStore);
    device.stop();
    await flushPromises();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('gate code requests', () => {
  it("waits for the launch's refresh", async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    device.services.mapFileStorage.files.clear();
    device.network.setFault('delayedResponse', {route: 'GET /gatecodes'});
    await device.relaunch();
    expect(getFileNames(device)).toEqual([]);
    await advanceTime(1_000);
    expect(getFileNames(device)).toHaveLength(1);
  });

  describe.each([
    [
      'a save',
      'PUT /gatecodes',
      ({device, propertyId}) => device.saveGateCode(propertyId, '#2222'),
    ],
    [
      'the refresh on foreground',
      'GET /gatecodes',
      async ({device}) => {
        await device.setForeground(false);
        await device.setForeground(true);
      },
    ],
    [
      'a refresh that pauses downloads',
      'GET /gatecodes',
      async ({device: {runtime}}) => {
        runtime.maps.pauseUntilRefreshed();
        runtime.sync.refreshCache();
        await flushPromises();
      },
    ],
  ])('during %s', (_, route, sendRequest) => {
    async function setUpSlowRequest() {
      const context = await setUpStalledDownload();
      context.device.network.setFault('delayedResponse', {route});
      await sendRequest(context);
      return context;
    }

    it('has no active download', async () => {
      const {countActiveDownloads} = await setUpSlowRequest();
      expect(countActiveDownloads()).toBe(0);
    });

    it('repeats the aborted download afterwards', async () => {
      const {device} = await setUpSlowRequest();
      await advanceTime(1_000);
      expect(getFileNames(device)).toHaveLength(1);
    });
  });

  it('aborts a download once a refresh has timed out', async () => {
    const {device, countActiveDownloads} = await setUpStalledDownload();
    device.network.setFault('timeout');
    device.runtime.sync.refreshCache();
    await advanceTime(10_000);
    expect(countActiveDownloads()).toBe(0);
  });

  it('lets a slow download continue across polls', async () => {
    const {device} = await setUpStalledDownload();
    device.network.setFault('offline', {route: 'WS /events'});
    await advanceTime(30_000);
    expect(device.countRequests(IMAGE_ROUTE)).toBe(1);
  });
});

describe('failures', () => {
  it.each(['serverError', 'htmlReply', 'lostResponse'] as const)(
    'stores the map on the retry after the fault %s',
    async fault => {
      const {device, fakeStore} = await setUpSyncedDevice();
      device.network.setFault(fault, {route: IMAGE_ROUTE, count: 1});
      await addMappedProperty(fakeStore);
      expect(getFileNames(device)).toEqual([]);
      await advanceTime(5_000);
      expect(getFileNames(device)).toHaveLength(1);
    },
  );

  it('does not retry a broken image on every poll', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    device.network.setFault('offline', {route: 'WS /events'});
    fakeStore.addProperty({mapImagePath: 'missing.png'});
    await advanceTime(10 * 60_000);
    expect(device.read(refreshCountAtom)).toBeGreaterThan(100);
    expect(device.countRequests(IMAGE_ROUTE)).toBe(4);
  });

  it('attempts no download while offline', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: IMAGE_ROUTE});
    await addMappedProperty(fakeStore);
    await device.setConnected(false);
    await advanceTime(60_000);
    expect(device.countRequests(IMAGE_ROUTE)).toBe(1);
  });

  it.each(['setConnected', 'setForeground'])(
    'retries at once after %s(true)',
    async method => {
      const {device, fakeStore} = await setUpSyncedDevice();
      device.network.setFault('serverError', {route: IMAGE_ROUTE, count: 1});
      await addMappedProperty(fakeStore);
      await device[method](false);
      await device[method](true);
      expect(getFileNames(device)).toHaveLength(1);
    },
  );
});

describe('removal', () => {
  it('keeps only the new file of a replaced map', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {id} = await addMappedProperty(fakeStore);
    const mapImagePath = fakeStore.addImage();
    fakeStore.updateProperty(id, {mapImagePath});
    await flushPromises();
    expect(getFileNames(device)).toEqual([mapImagePath]);
  });

  it("deletes a deleted property's file and no other", async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {id} = await addMappedProperty(fakeStore);
    const {mapImagePath} = await addMappedProperty(fakeStore);
    fakeStore.deleteProperty(id);
    await flushPromises();
    expect(getFileNames(device)).toEqual([mapImagePath]);
  });

  it('deletes an unused file at launch', async () => {
    const {device} = await setUpSyncedDevice();
    device.services.mapFileStorage.files.set('old.png', {
      name: 'old.png',
      uri: 'file:///maps/old.png',
    });
    await device.relaunch();
    expect(getFileNames(device)).toEqual([]);
  });

  it('deletes the files of a sign out that a crash interrupted', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    device.stop();
    await device.runtime.session.signOut();
    await device.relaunch();
    expect(getFileNames(device)).toEqual([]);
  });

  it("keeps the next session's files after a slow deletion", async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {mapFileStorage} = device.services;
    await addMappedProperty(fakeStore);
    jest
      .spyOn(mapFileStorage, 'deleteAllFiles')
      .mockImplementation(async () => {
        await new Promise(resolve => setTimeout(resolve, 1_000));
        mapFileStorage.files.clear();
      });
    await device.runtime.session.signOut();
    await device.unlock(fakeStore.accessCode);
    await advanceTime(1_000);
    expect(getFileNames(device)).toHaveLength(1);
  });
});

describe.each([
  ['sign out', ({device}) => device.runtime.session.signOut()],
  ['revocation', ({fakeStore}) => fakeStore.replaceAccessCode('NEWCODE1')],
])('after %s', (_, endSession) => {
  it('leaves no file', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await addMappedProperty(fakeStore);
    await endSession({device, fakeStore});
    await flushPromises();
    expect(getFileNames(device)).toEqual([]);
  });

  it('aborts a download in flight', async () => {
    const context = await setUpStalledDownload();
    await endSession(context);
    await flushPromises();
    expect(context.countActiveDownloads()).toBe(0);
  });

  it('deletes the file of a download that completes anyway', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const completeDownload = deferDownload(device);
    await addMappedProperty(fakeStore);
    await endSession({device, fakeStore});
    await flushPromises();
    await completeDownload();
    expect(getFileNames(device)).toEqual([]);
  });
});
