import {gateCodesAtom, propertiesAtom, propertiesByIdAtom} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {sessionAtom} from '@/atoms/session';
import {
  cacheStatusAtom,
  isOfflineAtom,
  lastSyncedAtAtom,
} from '@/atoms/syncStatus';

import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice, TestDevice} from '../../dev/testing/TestDevice';

const REFRESH_ROUTE = 'GET /gatecodes';

function getNames(device) {
  return device.read(propertiesAtom).map(({name}) => name);
}

function recordWrittenKeys(device) {
  const spy = jest.spyOn(device.services.dataStorage, 'setItem');
  return () => [...new Set(spy.mock.calls.map(([key]) => key))].sort();
}

describe('the cache', () => {
  it('lists properties alphabetically, ignoring case and accents', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    for (const name of [
      'Tower 10',
      'the Elms',
      'Émile Inn',
      'Tower 2',
      'Fir',
    ]) {
      fakeStore.addProperty({name});
    }
    await flushPromises();
    expect(getNames(device)).toEqual([
      'Émile Inn',
      'Fir',
      'Sample Court',
      'the Elms',
      'Tower 2',
      'Tower 10',
    ]);
  });

  it('derives the searchKey of a changed property', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.updateProperty(propertyId, {name: 'Maple Lodge'});
    await flushPromises();
    expect(device.read(propertiesByIdAtom)[propertyId].searchKey).toContain(
      'maple',
    );
  });

  it('removes a deleted property', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.deleteProperty(propertyId);
    await flushPromises();
    expect(device.read(propertiesAtom)).toEqual([]);
  });

  it('does not lower the version of a deleted property on a late response', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: 'PUT'});
    await device.saveGateCode(propertyId, '#4444');
    fakeStore.setGateCode(propertyId, '#5555');
    fakeStore.deleteProperty(propertyId);
    await advanceTime(1_000);
    expect(device.getGateCode(propertyId).version).toBe(5);
  });

  it("keeps an event's v4 when a poll's v3 arrives after it", async () => {
    const {server, fakeStore, propertyId} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    device.network.setFault('delayedResponse', {route: REFRESH_ROUTE});
    await device.unlock(fakeStore.accessCode);
    fakeStore.setGateCode(propertyId, '#4444');
    device.network.setFault('timeout', {route: REFRESH_ROUTE});

    await advanceTime(1_000);
    expect(device.read(cacheStatusAtom)).toBe('loaded');
    expect(device.getGateCode(propertyId).version).toBe(4);
  });

  it("keeps an event's v5 when a save's v4 arrives after it", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: 'PUT'});
    await device.saveGateCode(propertyId, '#4444');
    fakeStore.setGateCode(propertyId, '#5555');
    await advanceTime(1_000);
    expect(device.getGateCode(propertyId).code).toBe('#5555');
  });

  it('shows an addition and a deletion made during a refresh after the next one', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.setForeground(false);
    device.network.setFault('delayedResponse', {route: 'GET /properties'});
    device.runtime.sync.refreshCache();
    await flushPromises();
    fakeStore.addProperty({name: 'Maple Lodge'});
    fakeStore.deleteProperty(propertyId);
    await advanceTime(1_000);
    expect(getNames(device)).toEqual(['Sample Court']);

    device.network.setFault(null);
    await device.runtime.sync.refreshCache();
    expect(getNames(device)).toEqual(['Maple Lodge']);
  });

  it('resumes from the persisted cursors after a restart', async () => {
    const {device} = await setUpSyncedDevice();
    await device.relaunch();
    expect(device.network.requestLog).toEqual(
      expect.arrayContaining([
        'GET /gatecodes?since=2',
        'GET /properties?since=2',
      ]),
    );
  });

  it.each([
    ['gateCodes', '#2222'],
    ['properties', 'Maple Lodge'],
  ])('writes the %s cursor together with its records', async (key, text) => {
    const {device, fakeStore} = await setUpSyncedDevice();
    await device.setForeground(false);
    fakeStore.addProperty({name: 'Maple Lodge', gateCode: '#2222'});
    const setItem = jest.spyOn(device.services.dataStorage, 'setItem');
    await device.runtime.sync.refreshCache();

    const writes = setItem.mock.calls.filter(call => call[0] === key);
    expect(writes).toEqual([[key, expect.stringContaining(text)]]);
    expect(JSON.parse(writes[0][1]).value.cursor).toBe(4);
  });

  it("does not advance one route's cursor when only the other succeeds", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: 'GET /properties'});
    fakeStore.addProperty({name: 'Maple Lodge'});
    fakeStore.setGateCode(propertyId, '#2222');
    await flushPromises();

    device.network.setFault(null);
    await device.runtime.sync.refreshCache();
    expect(getNames(device)).toContain('Maple Lodge');
  });
});

describe('the first load', () => {
  it('goes from loading to failed to loaded', async () => {
    const {server, fakeStore} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    device.network.setFault('timeout', {route: 'GET'});
    await device.unlock(fakeStore.accessCode);
    expect(device.read(cacheStatusAtom)).toBe('loading');

    await advanceTime(10_000);
    expect(device.read(cacheStatusAtom)).toBe('failed');

    device.network.setFault(null);
    await advanceTime(15_000);
    expect(device.read(cacheStatusAtom)).toBe('loaded');
  });

  it('counts an empty store as loaded', async () => {
    const {server} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    await device.unlock(server.addStore().accessCode);
    expect(device.read(cacheStatusAtom)).toBe('loaded');
  });

  it('lists no property before its gate code has arrived', async () => {
    const {server, fakeStore} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    device.network.setFault('serverError', {route: REFRESH_ROUTE});
    await device.unlock(fakeStore.accessCode);
    expect(device.read(propertiesAtom)).toEqual([]);
  });
});

describe('scheduling', () => {
  it('merges the triggers during a refresh into one more refresh', async () => {
    const {device} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: REFRESH_ROUTE});
    [1, 2, 3].forEach(() => device.runtime.sync.refreshCache());
    await flushPromises();
    expect(device.countRequests(REFRESH_ROUTE)).toBe(1);

    await advanceTime(10_000);
    expect(device.countRequests(REFRESH_ROUTE)).toBe(2);
  });

  it('resolves refreshCache only after a refresh that began after the call', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.setForeground(false);
    device.network.setFault('delayedResponse', {route: REFRESH_ROUTE});
    device.runtime.sync.refreshCache();
    await flushPromises();
    fakeStore.setGateCode(propertyId, '#2222');

    const codeAfterRefresh = device.runtime.sync
      .refreshCache()
      .then(() => device.getGateCode(propertyId).code);
    await advanceTime(2_000);
    expect(await codeAfterRefresh).toBe('#2222');
  });

  it('repeats a failed refresh although the socket is live', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: REFRESH_ROUTE, count: 1});
    fakeStore.addProperty({name: 'Maple Lodge'});
    await advanceTime(5_000);
    expect(getNames(device)).toContain('Maple Lodge');
  });

  it('does not poll while the socket is live', async () => {
    const {device} = await setUpSyncedDevice();
    await advanceTime(120_000);
    expect(device.network.requestLog).toEqual([]);
  });

  it('polls every 5 s while the socket is down', async () => {
    const {device} = await setUpSyncedDevice();
    device.network.setFault('offline', {route: 'WS'});
    await flushPromises();
    const initialCount = device.countRequests(REFRESH_ROUTE);
    await advanceTime(20_000);
    expect(device.countRequests(REFRESH_ROUTE) - initialCount).toBe(4);
  });

  it('does not poll in the background', async () => {
    const {device} = await setUpSyncedDevice();
    await device.setConnected(false);
    await device.setForeground(false);
    device.network.requestLog.length = 0;
    await advanceTime(60_000);
    expect(device.network.requestLog).toEqual([]);
  });

  it('refreshes and sends edits on foreground although NetInfo reports offline', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.setForeground(false);
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    fakeStore.addProperty({name: 'Maple Lodge'});

    device.network.setFault(null);
    await device.setForeground(true);
    expect(getNames(device)).toContain('Maple Lodge');
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
    expect(device.read(isOfflineAtom)).toBe(false);
  });
});

describe('the offline state', () => {
  it('follows NetInfo before any request has failed', async () => {
    const {device} = await setUpSyncedDevice();
    device.network.setFault('timeout');
    device.services.connectivity.reportConnected(false);
    expect(device.read(isOfflineAtom)).toBe(true);
  });

  it('is set by a failed request', async () => {
    const {device} = await setUpSyncedDevice();
    device.network.setFault('serverError', {count: 1});
    await device.runtime.sync.refreshCache();
    expect(device.read(isOfflineAtom)).toBe(true);
  });

  it('is cleared by a successful request', async () => {
    const {device} = await setUpSyncedDevice();
    device.network.setFault('serverError', {count: 1});
    await device.runtime.sync.refreshCache();
    await device.runtime.sync.refreshCache();
    expect(device.read(isOfflineAtom)).toBe(false);
  });

  it('clears after a failed request that nothing retries', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('offline', {route: 'DELETE'});
    await expect(
      device.runtime.api.deleteProperty(propertyId),
    ).rejects.toThrow();
    await advanceTime(15_000);
    expect(device.read(isOfflineAtom)).toBe(false);
  });

  it('reports the last heartbeat as the last sync, also after a restart', async () => {
    const {device} = await setUpSyncedDevice();
    await advanceTime(60_000);
    const heartbeatTime = Date.now();
    await device.setConnected(false);
    await advanceTime(60_000);
    await device.relaunch();
    expect(device.read(lastSyncedAtAtom)).toBe(heartbeatTime);
  });
});

describe('the cost of an update', () => {
  it('changes no atom that rows read on an unchanged poll', async () => {
    const {device} = await setUpSyncedDevice();
    const listener = jest.fn();
    [
      propertiesAtom,
      propertiesByIdAtom,
      gateCodesAtom,
      pendingEditsAtom,
      sessionAtom,
      isOfflineAtom,
      cacheStatusAtom,
    ].forEach(atom => device.runtime.store.sub(atom, listener));
    device.network.setFault('offline', {route: 'WS'});
    await advanceTime(20_000);
    expect(device.countRequests(REFRESH_ROUTE)).toBeGreaterThan(0);
    expect(listener).not.toHaveBeenCalled();
  });

  it('rewrites no cached record on an unchanged poll', async () => {
    const {device} = await setUpSyncedDevice();
    const getWrittenKeys = recordWrittenKeys(device);
    await advanceTime(1_000);
    await device.runtime.sync.refreshCache();
    expect(getWrittenKeys()).toEqual(['lastSyncedAt']);
  });

  it('does not rewrite the properties after a gate code change', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const getWrittenKeys = recordWrittenKeys(device);
    fakeStore.setGateCode(propertyId, '#2222');
    await flushPromises();
    await device.runtime.sync.refreshCache();
    expect(getWrittenKeys()).toEqual(['gateCodes']);
  });

  it('keeps the identity of the records that did not change', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const property = device.read(propertiesByIdAtom)[propertyId];
    const gateCode = device.getGateCode(propertyId);
    fakeStore.addProperty({gateCode: '#2222'});
    await flushPromises();
    expect(device.read(propertiesByIdAtom)[propertyId]).toBe(property);
    expect(device.getGateCode(propertyId)).toBe(gateCode);
  });
});
