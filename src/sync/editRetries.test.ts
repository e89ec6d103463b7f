import {
  ALL_RETRY_DELAYS_MS,
  SAVE_ROUTE,
  setUpFailedEdit,
} from '../../dev/testing/editScenarios';
import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../../dev/testing/TestDevice';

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
