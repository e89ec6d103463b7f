import {
  ALL_RETRY_DELAYS_MS,
  SAVE_ROUTE,
  setUpConflict,
} from '../../dev/testing/editScenarios';
import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../../dev/testing/TestDevice';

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
