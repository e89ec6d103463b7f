import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice, TestDevice} from '../../dev/testing/TestDevice';

const SOCKET_ROUTE = 'WS /events';

afterEach(() => jest.restoreAllMocks());

it("shows another device's save without a request", async () => {
  const {server, fakeStore, device, propertyId} = await setUpSyncedDevice();
  const otherDevice = new TestDevice(server);
  await otherDevice.unlock(fakeStore.accessCode);
  await otherDevice.saveGateCode(propertyId, '#2222');

  expect(device.getGateCode(propertyId).code).toBe('#2222');
  expect(device.network.requestLog).toEqual([]);
});

it('stays closed in the background', async () => {
  const {device, fakeStore} = await setUpSyncedDevice();
  await device.setForeground(false);
  await advanceTime(60_000);
  expect(fakeStore.listeners.size).toBe(0);
});

it('reopens in the foreground', async () => {
  const {device, fakeStore} = await setUpSyncedDevice();
  await device.setForeground(false);
  await device.setForeground(true);
  expect(fakeStore.listeners.size).toBe(1);
});

it('refreshes on connect, which covers the events before it', async () => {
  const {device, fakeStore, propertyId} = await setUpSyncedDevice();
  device.network.dropSockets();
  await flushPromises();
  fakeStore.setGateCode(propertyId, '#2222');
  await advanceTime(1_000);
  expect(device.getGateCode(propertyId).code).toBe('#2222');
});

it('doubles the reconnect delay up to 30 s', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const {device} = await setUpSyncedDevice();
  device.network.setFault('offline', {route: SOCKET_ROUTE});

  const counts = [];
  for (const delaySeconds of [1, 2, 4, 8, 16, 30, 30]) {
    await advanceTime(delaySeconds * 1_000);
    counts.push(device.countRequests(SOCKET_ROUTE));
  }
  expect(counts).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('backs off from a server that drops each socket after authentication', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const {device} = await setUpSyncedDevice();
  for (let second = 0; second < 61; second += 1) {
    device.network.dropSockets();
    await advanceTime(1_000);
  }
  // After 1, 3, 7, 15, 31 and 61 s.
  expect(device.countRequests(SOCKET_ROUTE)).toBe(6);
});

it('counts a socket as dead after two missed heartbeats', async () => {
  const {device, fakeStore, propertyId} = await setUpSyncedDevice();
  device.network.setFault('timeout', {route: SOCKET_ROUTE});
  fakeStore.setGateCode(propertyId, '#2222');
  await advanceTime(30_000);
  expect(device.getGateCode(propertyId).code).toBe('#1111');

  await advanceTime(2_000);
  expect(device.getGateCode(propertyId).code).toBe('#2222');
});

it('abandons a connection that is not authenticated within 10 s', async () => {
  const {device} = await setUpSyncedDevice();
  device.network.setFault('timeout', {route: SOCKET_ROUTE});
  await device.relaunch();
  await advanceTime(11_000);
  expect(device.countRequests(SOCKET_ROUTE)).toBe(2);
});

it('ignores a message that it does not understand', async () => {
  const {device, fakeStore, propertyId} = await setUpSyncedDevice();
  const openSocket = jest.spyOn(device.network, 'openSocket');
  await device.relaunch();
  const [, listener] = openSocket.mock.calls[0];
  ['<html>', 'null', '{"type":"later.release"}'].forEach(listener.onMessage);

  fakeStore.setGateCode(propertyId, '#2222');
  await flushPromises();
  expect(device.getGateCode(propertyId).code).toBe('#2222');
});

it('uses wss for an https API and keeps the token out of the URL', async () => {
  const {device} = await setUpSyncedDevice();
  const openSocket = jest.spyOn(device.network, 'openSocket');
  await device.relaunch();
  expect(openSocket.mock.calls[0][0]).toBe('wss://api.gatebook.test/events');
});
