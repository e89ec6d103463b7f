import {propertiesAtom} from '@/atoms/cache';
import {sessionAtom} from '@/atoms/session';
import {cacheStatusAtom} from '@/atoms/syncStatus';

import {advanceTime, flushPromises} from '../dev/testing/fakeTime';
import {setUpSyncedDevice} from '../dev/testing/TestDevice';
import {createAppRuntime} from './runtime';

it('has the session and the cache at creation, with no request or token read', async () => {
  const {device} = await setUpSyncedDevice();
  device.stop();
  const readToken = jest.spyOn(device.services.tokenStorage, 'readToken');

  const {store} = createAppRuntime(device.services);
  expect(store.get(sessionAtom)).not.toBeNull();
  expect(store.get(cacheStatusAtom)).toBe('loaded');
  expect(store.get(propertiesAtom)).toHaveLength(1);
  await flushPromises();
  expect(device.network.requestLog).toEqual([]);
  expect(readToken).not.toHaveBeenCalled();
});

it('leaves no timer or socket after stop', async () => {
  const {device, fakeStore, propertyId} = await setUpSyncedDevice();
  device.network.setFault('serverError', {route: 'PUT'});
  await device.saveGateCode(propertyId, '#2222');
  device.network.setFault('timeout', {route: 'GET'});
  device.runtime.sync.refreshCache();
  await flushPromises();

  device.stop();
  await flushPromises();
  expect(jest.getTimerCount()).toBe(0);
  expect(fakeStore.listeners.size).toBe(0);
});

it('resumes an interrupted edit when it is started again', async () => {
  const {device, fakeStore, propertyId} = await setUpSyncedDevice();
  device.network.setFault('timeout', {route: 'PUT', count: 1});
  await device.saveGateCode(propertyId, '#2222');
  device.stop();
  device.runtime.start();
  await flushPromises();
  expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
});

it('reports no network failure as a crash', async () => {
  const {device, propertyId} = await setUpSyncedDevice();
  device.network.setFault('htmlReply');
  await device.relaunch();
  await device.saveGateCode(propertyId, '#2222');
  await advanceTime(60_000);
  expect(device.services.crashReporter.errors).toEqual([]);
});
