import {propertiesAtom} from '@/atoms/cache';
import {droppedEditsAtom} from '@/atoms/pendingEdits';

import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../../dev/testing/TestDevice';

const SAVE_ROUTE = 'PUT /gatecodes';
const ALL_RETRY_DELAYS_MS = 5_000 + 30_000 + 120_000 + 120_000;

async function setUpConflict() {
  const context = await setUpSyncedDevice();
  context.fakeStore.setGateCode(context.propertyId, '#4321');
  await context.device.saveGateCode(context.propertyId, '#9999', 3);
  return context;
}

async function setUpFailedEdit() {
  const context = await setUpSyncedDevice();
  context.device.network.setFault('serverError', {route: SAVE_ROUTE, count: 5});
  await context.device.saveGateCode(context.propertyId, '#2222');
  await advanceTime(ALL_RETRY_DELAYS_MS);
  return context;
}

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

describe("a driver's own edits", () => {
  it('completes without a conflict after a lost response', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('lostResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    await advanceTime(5_000);

    expect(fakeStore.getGateCode(propertyId).version).toBe(4);
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it("treats a 409 with another driver's equal code as success", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.setGateCode(propertyId, '#2222');
    await device.saveGateCode(propertyId, '#2222', 3);

    expect(fakeStore.getGateCode(propertyId).version).toBe(4);
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it('shows and saves a correction made while the first save is in flight', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const getShownCode = () =>
      device.getEdit(propertyId)?.newCode ??
      device.getGateCode(propertyId).code;
    device.network.setFault('delayedResponse', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#1234', 3);
    await device.saveGateCode(propertyId, '#1243', 3);

    const shownCodes = new Set();
    for (let step = 0; step < 6; step += 1) {
      shownCodes.add(getShownCode());
      await advanceTime(500);
    }
    expect([...shownCodes]).toEqual(['#1243']);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#1243');
    expect(device.getEdit(propertyId)).toBeUndefined();
  });

  it('resends a correction whose code is in the 409 of the save that it replaced', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.setGateCode(propertyId, '#4321');
    device.network.setFault('delayedResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222', 3);
    await device.saveGateCode(propertyId, '#4321', 3);
    await advanceTime(1_000);
    expect(fakeStore.getGateCode(propertyId)).toMatchObject({
      code: '#4321',
      version: 5,
    });
  });

  it('sends a correction that returns to the cached code', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('lostResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222', 3);
    await device.saveGateCode(propertyId, '#1111', 3);
    expect(fakeStore.getGateCode(propertyId)).toMatchObject({
      code: '#1111',
      version: 5,
    });
  });

  it('is not overwritten by a timed-out request that arrives late', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedRequest', {
      route: SAVE_ROUTE,
      count: 1,
      delayMs: 20_000,
    });
    await device.saveGateCode(propertyId, '#2222');
    await device.saveGateCode(propertyId, '#1111');
    await advanceTime(20_000);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#1111');
  });

  it('keeps the baseVersion of the edit that a new save replaces', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    fakeStore.setGateCode(propertyId, '#4321');
    await flushPromises();
    await device.saveGateCode(propertyId, '#3333', 4);
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#3333',
      baseVersion: 3,
      state: 'conflict',
    });
  });

  it('saves from an editor that opened before the last own save', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.saveGateCode(propertyId, '#2222', 3);
    await device.saveGateCode(propertyId, '#3333', 3);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#3333');
  });
});

describe('conflicts', () => {
  it("holds both codes and leaves the other driver's on the server", async () => {
    const {device, fakeStore, propertyId} = await setUpConflict();
    await advanceTime(ALL_RETRY_DELAYS_MS);
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#9999',
      state: 'conflict',
    });
    expect(device.getGateCode(propertyId).code).toBe('#4321');
    expect(fakeStore.getGateCode(propertyId).code).toBe('#4321');
  });

  it('leaves a change that followed a lost response on the server', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('lostResponse', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    fakeStore.setGateCode(propertyId, '#5555');
    await advanceTime(5_000);
    expect(device.getEdit(propertyId).state).toBe('conflict');
    expect(fakeStore.getGateCode(propertyId).code).toBe('#5555');
  });

  it('caches the record from the 409 when the socket is down', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('timeout', {route: 'WS'});
    fakeStore.setGateCode(propertyId, '#4321');
    await device.saveGateCode(propertyId, '#9999');
    expect(device.getGateCode(propertyId)).toEqual(
      fakeStore.getGateCode(propertyId),
    );
  });

  it('survives a restart without being resent', async () => {
    const {device, propertyId} = await setUpConflict();
    await device.relaunch();
    expect(device.getEdit(propertyId).state).toBe('conflict');
    expect(device.countRequests(SAVE_ROUTE)).toBe(1);
  });

  it('writes nothing when the driver keeps the saved code', async () => {
    const {device, fakeStore, propertyId} = await setUpConflict();
    device.runtime.sync.discardEdit(propertyId);
    await flushPromises();
    expect(device.getEdit(propertyId)).toBeUndefined();
    expect(fakeStore.getGateCode(propertyId).version).toBe(4);
  });

  it("writes the driver's code against the version shown", async () => {
    const {device, fakeStore, propertyId} = await setUpConflict();
    device.runtime.sync.resendEdit(propertyId, 4);
    await flushPromises();
    expect(fakeStore.getGateCode(propertyId)).toMatchObject({
      code: '#9999',
      version: 5,
    });
  });

  it('conflicts again if the code changed after the prompt', async () => {
    const {device, fakeStore, propertyId} = await setUpConflict();
    fakeStore.setGateCode(propertyId, '#5555');
    await flushPromises();
    device.runtime.sync.resendEdit(propertyId, 4);
    await flushPromises();
    expect(device.getEdit(propertyId).state).toBe('conflict');
    expect(fakeStore.getGateCode(propertyId).code).toBe('#5555');
  });

  it('asks again when a new save replaces an edit in conflict', async () => {
    const {device, propertyId} = await setUpConflict();
    await device.saveGateCode(propertyId, '#8888');
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#8888',
      state: 'conflict',
    });
  });

  it("completes when the new save has the other driver's code", async () => {
    const {device, propertyId} = await setUpConflict();
    await device.saveGateCode(propertyId, '#4321');
    expect(device.getEdit(propertyId)).toBeUndefined();
  });
});

describe('retries', () => {
  it('attempts at once, then after 5 s, 30 s, 2 min and 2 min', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222');

    const counts = [];
    for (const delayMs of [5_000, 30_000, 120_000, 120_000]) {
      await advanceTime(delayMs - 1);
      counts.push(device.countRequests(SAVE_ROUTE));
      await advanceTime(1);
      counts.push(device.countRequests(SAVE_ROUTE));
    }
    expect(counts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
  });

  it('fails after the fifth attempt and waits for Retry', async () => {
    const {device, propertyId} = await setUpFailedEdit();
    await device.relaunch();
    expect(device.getEdit(propertyId)).toMatchObject({
      state: 'failed',
      attempts: 5,
    });
  });

  it('saves a failed edit on Retry', async () => {
    const {device, fakeStore, propertyId} = await setUpFailedEdit();
    device.runtime.sync.retryEdit(propertyId);
    await flushPromises();
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('gives a save that replaces a failed edit five new attempts', async () => {
    const {device, propertyId} = await setUpFailedEdit();
    device.network.setFault('serverError', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#3333');
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#3333',
      state: 'pending',
      attempts: 1,
    });
  });

  it.each(['timeout', 'serverError', 'htmlReply', 'offline'])(
    'counts the fault "%s" as one attempt',
    async fault => {
      const {device, propertyId} = await setUpSyncedDevice();
      device.network.setFault(fault, {route: SAVE_ROUTE});
      await device.saveGateCode(propertyId, '#2222');
      await advanceTime(fault === 'timeout' ? 10_000 : 0);
      expect(device.getEdit(propertyId)).toMatchObject({
        state: 'pending',
        attempts: 1,
      });
    },
  );

  it("does not take a captive portal's 404 for a deleted property", async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('htmlReply', {status: 404});
    await device.saveGateCode(propertyId, '#2222');
    expect(device.getEdit(propertyId).state).toBe('pending');
  });

  it('fails at once when the API refuses the code', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    await device.saveGateCode(propertyId, '1'.repeat(21));
    expect(device.getEdit(propertyId)).toMatchObject({
      state: 'failed',
      attempts: 1,
    });
  });

  it('counts no attempt while the device has no network', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    await advanceTime(2 * ALL_RETRY_DELAYS_MS);
    expect(device.getEdit(propertyId)).toMatchObject({
      state: 'pending',
      attempts: 0,
    });
  });

  it.each([
    ['reconnect', 'setConnected'],
    ['foreground', 'setForeground'],
  ])('sends a waiting edit at once on %s', async (_trigger, method) => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    await device[method](false);
    await device[method](true);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('skips the backoff when a request from before a reconnect times out', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('timeout', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222');
    await device.setConnected(false);
    await device.setConnected(true);
    await advanceTime(10_000);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('skips the backoff only once for one reconnect', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('timeout', {route: SAVE_ROUTE});
    await device.saveGateCode(propertyId, '#2222');
    device.network.dropSockets();
    await advanceTime(10_000 + 10_000 + 29_999);
    expect(device.countRequests(SAVE_ROUTE)).toBe(2);
  });

  it('sends a waiting edit when the socket reconnects', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError', {route: SAVE_ROUTE, count: 1});
    await device.saveGateCode(propertyId, '#2222');
    device.network.dropSockets();
    await advanceTime(1_000);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('keeps the deadline across a restart', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError');
    await device.saveGateCode(propertyId, '#2222');
    await advanceTime(5_000 + 20_000);
    await device.relaunch();

    await advanceTime(9_999);
    expect(device.getEdit(propertyId).attempts).toBe(2);
    await advanceTime(1);
    expect(device.getEdit(propertyId).attempts).toBe(3);
  });

  it('waits no longer than the backoff after the clock is set back', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('serverError');
    await device.saveGateCode(propertyId, '#2222');
    jest.setSystemTime(Date.now() - 24 * 3_600_000);
    await device.relaunch();
    await advanceTime(5_000);
    expect(device.getEdit(propertyId).attempts).toBe(2);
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
