import {gateCodesAtom, propertiesAtom} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {themePreferenceAtom} from '@/atoms/preferences';
import {
  isManagerAtom,
  isSessionRevokedAtom,
  sessionAtom,
} from '@/atoms/session';
import {isOfflineAtom} from '@/atoms/syncStatus';

import {advanceTime, flushPromises} from '../../dev/testing/fakeTime';
import {setUpSyncedDevice, TestDevice} from '../../dev/testing/TestDevice';

const NEW_ACCESS_CODE = 'NEWCODE1';

async function setUpManager() {
  const context = await setUpSyncedDevice();
  await context.device.runtime.session.unlockManager(
    context.fakeStore.managerCode,
  );
  return context;
}

/** The device has "#2222" queued when its session is revoked. */
async function setUpRevokedEdit() {
  const context = await setUpSyncedDevice();
  await context.device.setConnected(false);
  await context.device.saveGateCode(context.propertyId, '#2222');
  context.fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
  await context.device.setConnected(true);
  return context;
}

describe('unlock', () => {
  it("stores the session with the store's details", async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    expect(device.read(sessionAtom)).toMatchObject({
      storeId: fakeStore.id,
      role: 'driver',
      storeName: fakeStore.name,
      deliveryArea: fakeStore.deliveryArea,
    });
  });

  it('keeps the token and the access code out of the key-value storage', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    const {dataStorage, preferenceStorage, tokenStorage} = device.services;
    const storedText = [
      ...dataStorage.items,
      ...preferenceStorage.items,
    ].join();
    expect(storedText).not.toContain(tokenStorage.token);
    expect(storedText).not.toContain(fakeStore.accessCode);
  });

  it('ignores pasted spaces around the code', async () => {
    const {server, fakeStore} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    const fetch = jest.spyOn(device.network, 'fetch');
    device.network.setFault('offline');
    await expect(device.unlock(` ${fakeStore.accessCode}\n`)).rejects.toThrow();
    expect(await fetch.mock.calls[0][0].json()).toEqual({
      code: fakeStore.accessCode,
    });
  });

  it('makes the session a manager session, also after a restart', async () => {
    const {device} = await setUpManager();
    await device.relaunch();
    expect(device.read(isManagerAtom)).toBe(true);
  });

  it('keeps the session after a wrong manager code', async () => {
    const {device} = await setUpSyncedDevice();
    await expect(
      device.runtime.session.unlockManager('WRONG1'),
    ).rejects.toMatchObject({status: 403});
    expect(device.read(sessionAtom).role).toBe('driver');
  });
});

describe('the session check', () => {
  it('stores the renewed token', async () => {
    const {device} = await setUpSyncedDevice();
    const {token} = device.services.tokenStorage;
    await device.relaunch();
    expect(device.services.tokenStorage.token).toEqual(expect.any(String));
    expect(device.services.tokenStorage.token).not.toBe(token);
  });

  it('runs again on foreground, for an app that is never relaunched', async () => {
    const {device} = await setUpSyncedDevice();
    await device.setForeground(false);
    await device.setForeground(true);
    expect(device.countRequests('GET /session')).toBe(1);
  });

  it('is repeated after a failure', async () => {
    const {server, fakeStore} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    device.network.setFault('timeout', {route: 'GET /session', count: 1});
    await device.unlock(fakeStore.accessCode);
    await advanceTime(15_000);
    expect(device.read(sessionAtom).storeName).toBe(fakeStore.name);
  });

  it.each([
    ['timeout', {}],
    ['serverError', {}],
    ['htmlReply', {status: 200}],
    ['htmlReply', {status: 401}],
  ])('keeps the session and the cache on %s %j', async (fault, options) => {
    const {device, propertyId} = await setUpSyncedDevice();
    const storedItems = new Map(device.services.dataStorage.items);
    device.network.setFault(fault, options);
    await device.relaunch();
    await advanceTime(10_000);

    expect(device.services.dataStorage.items).toEqual(storedItems);
    expect(device.getGateCode(propertyId).code).toBe('#1111');
    expect(device.read(isOfflineAtom)).toBe(true);
  });

  it('does not undo a manager unlock with a late response', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: 'GET /session'});
    await device.relaunch();
    await device.runtime.session.unlockManager(fakeStore.managerCode);
    await advanceTime(1_000);

    expect(device.read(isManagerAtom)).toBe(true);
    await device.runtime.api.deleteProperty(propertyId);
    expect(fakeStore.getProperty(propertyId).deleted).toBe(true);
  });
});

describe('the token storage', () => {
  it('erases nothing while it is unreadable', async () => {
    const {device} = await setUpSyncedDevice();
    device.services.tokenStorage.isAvailable = false;
    await device.relaunch();
    expect(device.read(propertiesAtom)).toHaveLength(1);
  });

  it('lets a waiting edit be sent once it is readable again', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.services.tokenStorage.isAvailable = false;
    await device.relaunch();
    await device.saveGateCode(propertyId, '#2222');

    device.services.tokenStorage.isAvailable = true;
    await advanceTime(5_000);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('reports repeated failures once', async () => {
    const {device} = await setUpSyncedDevice();
    device.services.tokenStorage.isAvailable = false;
    await device.relaunch();
    await advanceTime(30_000);
    expect(device.services.crashReporter.errors).toHaveLength(1);
  });

  it('does not prevent an unlock while it is unwritable', async () => {
    const {server, fakeStore} = await setUpSyncedDevice();
    const device = new TestDevice(server);
    device.services.tokenStorage.isAvailable = false;
    await device.unlock(fakeStore.accessCode);
    expect(device.read(propertiesAtom)).toHaveLength(1);
  });

  it('ends the session and keeps the edits when it is empty', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    device.services.tokenStorage.token = null;
    await device.relaunch();
    expect(device.read(sessionAtom)).toBeNull();
    expect(device.getEdit(propertyId).newCode).toBe('#2222');
  });

  it("ends the session when it holds an earlier session's token", async () => {
    const {server, device} = await setUpSyncedDevice();
    device.services.tokenStorage.isAvailable = false;
    await device.runtime.session.signOut();
    await device.unlock(server.addStore().accessCode);
    device.services.tokenStorage.isAvailable = true;
    await device.relaunch();
    expect(device.read(sessionAtom)).toBeNull();
  });
});

describe('revocation', () => {
  it('follows a replacement of the access code while the app is open', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    expect(device.read(sessionAtom)).toBeNull();
  });

  it('follows close code 4401 for the current token without any request', async () => {
    const {device, fakeStore} = await setUpSyncedDevice();
    device.network.setFault('timeout', {route: 'GET'});
    await device.relaunch();
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    expect(device.read(sessionAtom)).toBeNull();
  });

  it('clears the token, the cache and the cursors', async () => {
    const {device} = await setUpRevokedEdit();
    expect(device.services.tokenStorage.token).toBeNull();
    expect([...device.services.dataStorage.items.keys()].sort()).toEqual([
      'editQueue',
      'isSessionRevoked',
    ]);
  });

  it('is remembered until the next unlock', async () => {
    const {device} = await setUpRevokedEdit();
    await device.relaunch();
    expect(device.read(isSessionRevokedAtom)).toBe(true);
    await device.unlock(NEW_ACCESS_CODE);
    expect(device.read(isSessionRevokedAtom)).toBe(false);
  });

  it('stops all requests', async () => {
    const {device} = await setUpRevokedEdit();
    device.network.requestLog.length = 0;
    await advanceTime(300_000);
    expect(device.network.requestLog).toEqual([]);
  });

  it('keeps pending edits with baseVersion 0', async () => {
    const {device, propertyId} = await setUpRevokedEdit();
    expect(device.getEdit(propertyId)).toMatchObject({
      newCode: '#2222',
      baseVersion: 0,
      state: 'pending',
    });
  });

  it('keeps an edit in conflict as pending with baseVersion 0', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.setGateCode(propertyId, '#4321');
    await device.saveGateCode(propertyId, '#2222', 3);
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    expect(device.getEdit(propertyId)).toMatchObject({
      baseVersion: 0,
      state: 'pending',
    });
  });

  it('discards a save response that arrives afterwards', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: 'PUT'});
    await device.saveGateCode(propertyId, '#2222');
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await advanceTime(1_000);
    expect(device.read(gateCodesAtom)).toEqual({});
  });

  it('gives baseVersion 0 to a save that lands just after it', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    await device.saveGateCode(propertyId, '#2222', 3);
    expect(device.getEdit(propertyId).baseVersion).toBe(0);
  });

  it("asks before a resumed edit replaces another driver's code", async () => {
    const {device, propertyId} = await setUpRevokedEdit();
    await device.unlock(NEW_ACCESS_CODE);
    expect(device.getEdit(propertyId).state).toBe('conflict');
  });

  it("saves a resumed edit over a code from this device's earlier session", async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    await device.saveGateCode(propertyId, '#2222');
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#3333');
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await device.setConnected(true);
    await device.unlock(NEW_ACCESS_CODE);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#3333');
  });

  it('completes a resumed edit that had committed without writing it again', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('lostResponse', {route: 'PUT', count: 1});
    await device.saveGateCode(propertyId, '#2222');
    fakeStore.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    await device.unlock(NEW_ACCESS_CODE);
    expect(device.getEdit(propertyId)).toBeUndefined();
    expect(fakeStore.getGateCode(propertyId).version).toBe(4);
  });

  it('discards the edits on an unlock for another store', async () => {
    const {server, device} = await setUpRevokedEdit();
    device.network.requestLog.length = 0;
    await device.unlock(server.addStore().accessCode);
    expect(device.read(pendingEditsAtom)).toEqual({});
    expect(device.countRequests('PUT')).toBe(0);
  });

  it('accepts the lower versions of a restored server', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const restoreBackup = fakeStore.createBackup();
    await device.saveGateCode(propertyId, '#2222');
    restoreBackup();
    await flushPromises();
    await device.unlock(fakeStore.accessCode);
    expect(device.getGateCode(propertyId)).toMatchObject({
      code: '#1111',
      version: 3,
    });
  });

  it('does not overwrite a code that reused a version after a restore', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    const restoreBackup = fakeStore.createBackup();
    await device.saveGateCode(propertyId, '#2222');
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#3333', 4);
    restoreBackup();
    fakeStore.setGateCode(propertyId, '#4444');

    await device.setConnected(true);
    await device.unlock(fakeStore.accessCode);
    expect(fakeStore.getGateCode(propertyId).code).toBe('#4444');
  });
});

describe("this device's access code replacement", () => {
  it('survives a 4401 and a 401 that arrive before its response', async () => {
    const {device, fakeStore, propertyId} = await setUpManager();
    device.network.setFault('delayedResponse', {route: 'PUT /store'});
    const replacement =
      device.runtime.session.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    await device.saveGateCode(propertyId, '#2222');
    await advanceTime(1_000);
    await replacement;

    expect(device.read(sessionAtom)).toMatchObject({
      role: 'manager',
      codeVersion: 2,
    });
    expect(fakeStore.getGateCode(propertyId).code).toBe('#2222');
  });

  it('ignores a 401 for the old token that arrives after its response', async () => {
    const {device} = await setUpManager();
    device.network.setFault('delayedRequest', {route: 'GET', count: 1});
    device.runtime.sync.refreshCache();
    await flushPromises();
    await device.runtime.session.replaceAccessCode(NEW_ACCESS_CODE);
    await advanceTime(1_000);
    expect(device.read(isManagerAtom)).toBe(true);
  });

  it('reopens the socket', async () => {
    const {device, fakeStore} = await setUpManager();
    await device.runtime.session.replaceAccessCode(NEW_ACCESS_CODE);
    await flushPromises();
    expect(fakeStore.listeners.size).toBe(1);
  });

  it('ends the session when its response, with the new token, is lost', async () => {
    const {device} = await setUpManager();
    device.network.setFault('lostResponse', {route: 'PUT /store'});
    await expect(
      device.runtime.session.replaceAccessCode(NEW_ACCESS_CODE),
    ).rejects.toMatchObject({name: 'NetworkError'});
    await flushPromises();
    expect(device.read(isSessionRevokedAtom)).toBe(true);
  });
});

describe('sign out', () => {
  it('clears everything but the preferences', async () => {
    const {device, propertyId} = await setUpSyncedDevice();
    device.runtime.store.set(themePreferenceAtom, 'dark');
    await device.setConnected(false);
    await device.saveGateCode(propertyId, '#2222');
    await device.runtime.session.signOut();

    expect(device.services.dataStorage.items.size).toBe(0);
    expect(device.services.tokenStorage.token).toBeNull();
    await device.relaunch();
    expect(device.read(themePreferenceAtom)).toBe('dark');
  });

  it('discards the responses that arrive afterwards', async () => {
    const {device, fakeStore, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse');
    await device.relaunch();
    await device.saveGateCode(propertyId, '#2222');
    const managerUnlock = device.runtime.session.unlockManager(
      fakeStore.managerCode,
    );
    await flushPromises();
    await device.runtime.session.signOut();
    await advanceTime(10_000);
    await managerUnlock;

    expect(device.services.dataStorage.items.size).toBe(0);
    expect(device.services.tokenStorage.token).toBeNull();
  });

  it("keeps a late response out of the next store's cache", async () => {
    const {server, device, propertyId} = await setUpSyncedDevice();
    device.network.setFault('delayedResponse', {route: 'PUT'});
    await device.saveGateCode(propertyId, '#2222');
    await device.runtime.session.signOut();
    await device.unlock(server.addStore().accessCode);
    await advanceTime(1_000);
    expect(device.read(gateCodesAtom)).toEqual({});
  });

  it('is completed at launch if the app was killed during it', async () => {
    const {device} = await setUpSyncedDevice();
    device.services.dataStorage.removeItem('session');
    await device.relaunch();
    expect(device.read(gateCodesAtom)).toEqual({});
    expect(device.services.tokenStorage.token).toBeNull();
  });
});
