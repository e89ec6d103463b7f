import {propertiesAtom} from '@/atoms/cache';
import {droppedEditsAtom} from '@/atoms/pendingEdits';

import {
  ALL_RETRY_DELAYS_MS,
  SAVE_ROUTE,
  setUpConflict,
  setUpFailedEdit,
} from '../../dev/testing/editScenarios';
import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../../dev/testing/TestDevice';

describe('saving', () => {
  it('saves the edit as the next version and removes it', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.saveGateCode(propertyId, '#2222');

    const expected = {code: '#2222', previousCode: '#1111', version: 4};
    expect(fakeStore.getGateCode(propertyId)).toMatchObject(expected);
    expect(device.getGateCode(propertyId)).toMatchObject(expected);
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it.each(['009', '*15150', '2580#', 'KEY 1937', ''])(
    'saves "%s" unchanged apart from trimming',
    async code => {
      const {device, fakeStore, propertyId} = await setUpSyncedDevice();
      await device.saveGateCode(propertyId, `  ${code} `);
      expect(fakeStore.getGateCode(propertyId).code).toBe(code);
    },
  );

  it('saves the first code of a property against version 0', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {id} = fakeStore.addProperty();
    await flushPromises();
    await device.saveGateCode(id, '#1');
    expect(device.getGateCode(id)).toMatchObject({code: '#1', version: 1});
  });

  it('persists the edit before the request leaves', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.runtime.sync.enqueueEdit({
      propertyId,
      newCode: '#2222',
      baseVersion: 3,
    });
    expect(device.services.dataStorage.getItem('editQueue')).toContain('#2222');
    expect(device.countRequests(SAVE_ROUTE)).toBe(0);
  });

  it('keeps the cached code beside a pending edit', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    expect(device.getEdit(propertyId).newCode).toBe('#2222');
    expect(device.getGateCode(propertyId).code).toBe('#1111');
  });

  it('has one request in flight per property', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222', 3);
    await device.saveGateCode(propertyId, '#3333', 3);
    await device.setForeground(false);
    await device.setForeground(true);
    expect(device.countRequests(SAVE_ROUTE)).toBe(1);
  });

  it('writes once when the same save is repeated during its request', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222', 3);
    await device.saveGateCode(propertyId, '#2222', 3);
    await advanceTime(1_000);
    expect(fakeStore.getGateCode(propertyId).version).toBe(4);
  });

  it("does not delay one property's edit behind another's", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const other = fakeStore.addProperty();
    await flushPromises();
    device.network.setFault('timeout', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    await device.saveGateCode(other.id, '#3333');
    expect(fakeStore.getGateCode(other.id).code).toBe('#3333');
  });

  it('resends at launch an edit that was in flight', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('timeout', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    expect(device.getEdit(propertyId).state).toBe('sent');

    await device.relaunch();
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('keeps an offline edit through a restart and a refresh, then saves it', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    await device.relaunch();

    device.network.setFault('offline', {route: SAVE_ROUTE});
    await device.runtime.sync.refreshCache();
    expect(device.getGateCode(propertyId)).toMatchObject({
      code: '#1111',
      version: 3,
    });
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#2222',
      state: 'pending',
    });

    await device.setConnected(true);
    expect(fakeStore.getGateCode(propertyId)).toMatchObject({
      code: '#2222',
      version: 4,
    });
  });
});

describe('Discard', () => {
  it('stops the retries', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    device.runtime.sync.discardEdit(propertyId);
    await advanceTime(ALL_RETRY_DELAYS_MS);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#1111');
  });

  it('removes a failed edit', async () => {
    const {device, propertyId} = await setUpFailedEdit();
    device.runtime.sync.discardEdit(propertyId);
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it('refreshes, which reveals an earlier attempt that committed', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    await device.setForeground(false);
    device.network.setFault('lostResponse', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222');
    device.runtime.sync.discardEdit(propertyId);
    await flushPromises();
    expect(device.getGateCode(propertyId).code).toBe('#2222');
  });

  it.each(['delayedResponse', 'timeout'])(
    'is not undone by the request in flight (%s)',
    async fault => {
      const {device, fakeStore, propertyId} = await setUpSyncedDevice();
      fakeStore.setGateCode(propertyId, '#4321');
      device.network.setFault(fault, {route: SAVE_ROUTE});
      await device.saveGateCode(propertyId, '#2222', 3);
      device.runtime.sync.discardEdit(propertyId);
      await advanceTime(10_000);
      expect(device.getEdit(propertyId)).toBeUndefined();
    },
  );

  it("does not apply the discarded edit's 409 to the next save", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.setGateCode(propertyId, '#4321');
    device.network.setFault('delayedResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222', 3);
    device.runtime.sync.discardEdit(propertyId);
    await device.saveGateCode(propertyId, '#3333', 4);
    await advanceTime(1_000);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#3333');
  });
});

describe('a deleted property', () => {
  async function setUpDroppedEdit() {
    const context = await setUpSyncedDevice();
    await context.device.setConnected(false);
    await context.device.saveGateCode(context.propertyId, '#2222');
    context.fakeStore.deleteProperty(context.propertyId);
    await context.device.setConnected(true);
    return context;
  }

  it('drops the edit with one notice, which survives a restart', async () => {
    const {device, propertyId} = await setUpDroppedEdit();
    await device.relaunch();
    expect(device.getEdit(propertyId)).toBeUndefined();
    expect(device.read(droppedEditsAtom)).toEqual([
      {propertyId, propertyName: 'Sample Court'},
    ]);
  });

  it('does not repeat a dismissed notice', async () => {
    const {device} = await setUpDroppedEdit();
    device.runtime.sync.dismissDroppedEdits();
    await device.relaunch();
    expect(device.read(droppedEditsAtom)).toEqual([]);
  });

  it('keeps one notice when an editor that was still open saves again', async () => {
    const {device, propertyId} = await setUpDroppedEdit();
    await device.saveGateCode(propertyId, '#3333');
    expect(device.read(droppedEditsAtom)).toEqual([
      {propertyId, propertyName: 'Sample Court'},
    ]);
  });

  it('drops a failed edit that was saved after the deletion was cached', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.deleteProperty(propertyId);
    await flushPromises();
    device.network.setFault('serverError', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222');
    await advanceTime(ALL_RETRY_DELAYS_MS);
    await device.runtime.sync.refreshCache();
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it('leaves the list after a 404', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.setForeground(false);
    fakeStore.deleteProperty(propertyId);
    await device.saveGateCode(propertyId, '#2222');
    expect(device.read(propertiesAtom)).toEqual([]);
  });

  it('drops an edit in conflict, which would never be sent again', async () => {
    const {device, fakeStore, propertyId} = await setUpConflict();
    fakeStore.deleteProperty(propertyId);
    await flushPromises();
    expect(device.getEdit(propertyId)).toBeUndefined();
    expect(device.read(droppedEditsAtom)).toHaveLength(1);
  });
});
