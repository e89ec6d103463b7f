import {sessionAtom} from '@/atoms/session';
import {lockedUntilAtom} from '@/atoms/unlockAttempts';

import {advanceTime} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice, TestDevice} from '../../dev/testing/TestDevice';

async function setUpNewDevice() {
  const {server, fakeStore} = await setUpSyncedDevice();
  return {server, fakeStore, device: new TestDevice(server)};
}

async function enterWrongCodes(device, count) {
  for (let index = 0; index < count; index += 1) {
    await expect(device.unlock('WRONG1')).rejects.toThrow();
  }
}

it('does not lock out after four wrong codes', async () => {
  const {device} = await setUpNewDevice();
  await enterWrongCodes(device, 4);
  expect(device.read(lockedUntilAtom)).toBeNull();
});

it('locks out for 60 s after five wrong codes, also across a restart', async () => {
  const {device} = await setUpNewDevice();
  await enterWrongCodes(device, 5);
  await device.relaunch();
  expect(device.read(lockedUntilAtom)).toBe(Date.now() + 60_000);
});

it('refuses the right code without a request during the lockout', async () => {
  const {device, fakeStore} = await setUpNewDevice();
  await enterWrongCodes(device, 5);
  await advanceTime(59_000);
  await expect(device.unlock(fakeStore.accessCode)).rejects.toMatchObject({
    status: 429,
    retryAfterMs: 1_000,
  });
  expect(device.countRequests('POST /unlock')).toBe(5);
});

it('accepts the right code when the lockout ends', async () => {
  const {device, fakeStore} = await setUpNewDevice();
  await enterWrongCodes(device, 5);
  await advanceTime(60_000);
  await device.unlock(fakeStore.accessCode);
  expect(device.read(sessionAtom)).not.toBeNull();
});

it('locks out again on the next wrong code within 10 minutes', async () => {
  const {device} = await setUpNewDevice();
  await enterWrongCodes(device, 5);
  await advanceTime(60_000);
  await enterWrongCodes(device, 1);
  expect(device.read(lockedUntilAtom)).toBe(Date.now() + 60_000);
});

it('forgets wrong codes after 10 minutes', async () => {
  const {device} = await setUpNewDevice();
  await enterWrongCodes(device, 4);
  await advanceTime(10 * 60_000);
  await enterWrongCodes(device, 4);
  expect(device.read(lockedUntilAtom)).toBeNull();
});

it('forgets wrong codes after a successful unlock', async () => {
  const {device, fakeStore} = await setUpNewDevice();
  await enterWrongCodes(device, 4);
  await device.unlock(fakeStore.accessCode);
  await device.runtime.session.signOut();
  await enterWrongCodes(device, 4);
  expect(device.read(lockedUntilAtom)).toBeNull();
});

it.each([
  ['offline', {}],
  ['serverError', {}],
  ['htmlReply', {status: 401}],
])('does not count the fault "%s" as a wrong code', async (fault, options) => {
  const {device} = await setUpNewDevice();
  device.network.setFault(fault, options);
  await enterWrongCodes(device, 5);
  expect(device.read(lockedUntilAtom)).toBeNull();
});

it('locks out for Retry-After on a 429', async () => {
  const {server, device, fakeStore} = await setUpNewDevice();
  for (let index = 0; index < 6; index += 1) {
    await enterWrongCodes(new TestDevice(server), 5);
  }
  await expect(device.unlock(fakeStore.accessCode)).rejects.toMatchObject({
    status: 429,
  });
  expect(device.read(lockedUntilAtom)).toBe(Date.now() + 10 * 60_000);
});

it('does not extend the lockout when the clock is set back', async () => {
  const {device} = await setUpNewDevice();
  await enterWrongCodes(device, 5);
  await device.setForeground(false);
  jest.setSystemTime(Date.now() - 24 * 3_600_000);
  await device.setForeground(true);
  expect(device.read(lockedUntilAtom)).toBe(Date.now() + 60_000);
});
