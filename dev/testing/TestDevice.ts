import type {Atom} from 'jotai';

import {gateCodesAtom} from '@/atoms/cache';
import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {type AppRuntime, createAppRuntime} from '@/runtime';

import {createFakeApiServer, type FakeApiServer} from '../fakeApi';
import {createFakeServices, type FakeServices} from '../fakes';
import {flushPromises} from './fakeTime';

/** The app's runtime without its screens, on fake services. */
export class TestDevice {
  readonly services: FakeServices;
  runtime: AppRuntime;
  stop: () => void;

  constructor(server: FakeApiServer) {
    this.services = createFakeServices({transport: server.transport});
    this.runtime = createAppRuntime(this.services);
    this.stop = this.runtime.start();
  }

  get network() {
    return this.services.transport;
  }

  read<T>(atom: Atom<T>): T {
    return this.runtime.store.get(atom);
  }

  getGateCode(propertyId: string) {
    return this.read(gateCodesAtom)[propertyId];
  }

  getEdit(propertyId: string) {
    return this.read(pendingEditsAtom)[propertyId];
  }

  countRequests(routePrefix: string): number {
    return this.network.requestLog.filter(route =>
      route.startsWith(routePrefix),
    ).length;
  }

  async unlock(accessCode: string): Promise<void> {
    await this.runtime.session.unlock(accessCode);
    await flushPromises();
  }

  /** Saves as an editor that was opened just now does, unless baseVersion is given. */
  async saveGateCode(
    propertyId: string,
    newCode: string,
    baseVersion = this.getGateCode(propertyId)?.version ?? 0,
  ): Promise<void> {
    this.runtime.sync.enqueueEdit({propertyId, newCode, baseVersion});
    await flushPromises();
  }

  async relaunch(): Promise<void> {
    this.stop();
    this.runtime = createAppRuntime(this.services);
    this.stop = this.runtime.start();
    await flushPromises();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.services.connectivity.setConnected(isConnected);
    await flushPromises();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.services.appLifecycle.setForeground(isForeground);
    await flushPromises();
  }
}

/** Installs fresh fake timers. Returns a synced device and a property with "#1111" at version 3. */
export async function setUpSyncedDevice() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const server = createFakeApiServer();
  const fakeStore = server.addStore();
  const {id: propertyId} = fakeStore.addProperty({name: 'Sample Court'});
  fakeStore.setGateCode(propertyId, '#1111', {version: 3});
  const device = new TestDevice(server);
  await device.unlock(fakeStore.accessCode);
  device.network.requestLog.length = 0;
  return {server, fakeStore, propertyId, device};
}
