import type {GateCode} from '@/api/types';
import {sessionAtom} from '@/atoms/session';

import {createFakeApiServer} from '../../fakeApi';
import {advanceTime, flushPromises} from '../fakeTime';
import {Driver} from './Driver';
import {DEVICE_COUNT, PROPERTY_COUNT, type Step} from './steps';

/** Longer than any delayed request, and than the longest retry delay. */
const SETTLE_DURATION_MS = 130_000;
/** Longer than the poll and heartbeat intervals. */
const IDLE_DURATION_MS = 16_000;

export interface ServerWrite {
  previous: GateCode | undefined;
  record: GateCode;
  /** The number of restores before the write. */
  restoreCount: number;
}

/** Three devices running the real sync code against the fake API server. Requires fake timers. */
export class Simulation {
  readonly server = createFakeApiServer();
  readonly fakeStore = this.server.addStore();
  /** Only the first has a code at the start. */
  readonly propertyIds = Array.from(
    {length: PROPERTY_COUNT},
    (_, index) =>
      this.fakeStore.addProperty({gateCode: index === 0 ? '#1111' : undefined})
        .id,
  );
  readonly drivers = Array.from(
    {length: DEVICE_COUNT},
    () => new Driver(this.server),
  );
  readonly writes: ServerWrite[] = [];
  readonly deletedPropertyIds = new Set<string>();

  private readonly initialRecords = this.fakeStore.listGateCodes().gateCodes;
  private readonly restoreBackup = this.fakeStore.createBackup();
  private readonly unlockingDrivers = new Set<Driver>();
  private restoreCount = 0;
  private stepCount = 0;

  async runSchedule(steps: Step[]): Promise<void> {
    this.recordWrites();
    this.drivers.forEach(driver => this.unlockDevice(driver));
    await flushPromises();
    for (const step of steps) {
      this.stepCount += 1;
      await this.runStep(step);
      await flushPromises();
      await this.relaunchCrashedDevices();
    }
    await this.removeFaults();
  }

  /** Every record that the server has held. */
  listRecords(): GateCode[] {
    return [...this.initialRecords, ...this.writes.map(({record}) => record)];
  }

  /** Returns the requests that the devices send while nothing changes. */
  async collectIdleRequests(): Promise<string[]> {
    const requestLogs = this.drivers.map(
      ({device}) => device.services.transport.requestLog,
    );
    requestLogs.forEach(requestLog => requestLog.splice(0));
    await advanceTime(IDLE_DURATION_MS);
    return requestLogs.flat();
  }

  stop(): void {
    this.drivers.forEach(({device}) => device.stop());
  }

  private recordWrites(): void {
    const {fakeStore} = this;
    const setGateCode = fakeStore.setGateCode.bind(fakeStore);
    fakeStore.setGateCode = (propertyId, code, fields) => {
      const previous = fakeStore.getGateCode(propertyId);
      const record = setGateCode(propertyId, code, fields);
      this.writes.push({previous, record, restoreCount: this.restoreCount});
      return record;
    };
  }

  private unlockDevice(driver: Driver): void {
    const {device} = driver;
    if (
      device.read(sessionAtom) === null &&
      !this.unlockingDrivers.has(driver)
    ) {
      this.unlockingDrivers.add(driver);
      device.runtime.session
        .unlock(this.fakeStore.accessCode)
        // A fault can fail the request; the driver then stays on Access Code.
        .catch(() => {})
        .finally(() => this.unlockingDrivers.delete(driver));
    }
  }

  private async relaunchCrashedDevices(): Promise<void> {
    for (const {device} of this.drivers) {
      if (!device.process.isAlive) {
        device.relaunch();
        await flushPromises();
      }
    }
  }

  private async removeFaults(): Promise<void> {
    for (const {device} of this.drivers) {
      device.scheduleCrash(Infinity);
      device.services.connectivity.setConnected(true);
      device.services.appLifecycle.setForeground(true);
    }
    await advanceTime(SETTLE_DURATION_MS);
    this.drivers.forEach(driver => this.unlockDevice(driver));
    await flushPromises();
  }

  private changeServer(change: string): void {
    const lastPropertyId = this.propertyIds.at(-1)!;
    if (change === 'addProperty') {
      this.fakeStore.addProperty({name: `Property ${this.stepCount}`});
    } else if (change === 'deleteProperty') {
      this.deletedPropertyIds.add(lastPropertyId);
      this.fakeStore.deleteProperty(lastPropertyId);
    } else if (change === 'replaceAccessCode') {
      // The same text still raises codeVersion, and no unlock becomes a wrong code.
      this.fakeStore.replaceAccessCode(this.fakeStore.accessCode);
    } else {
      this.restoreCount += 1;
      this.restoreBackup();
    }
  }

  private async runStep(step: Step): Promise<void> {
    if (step.kind === 'wait') {
      await advanceTime(step.durationMs);
    } else if (step.kind === 'shiftClock') {
      jest.setSystemTime(Date.now() + step.offsetMs);
    } else if (step.kind === 'changeServer') {
      this.changeServer(step.change);
    } else if ('property' in step) {
      this.runPropertyStep(step);
    } else {
      this.runDeviceStep(step);
    }
  }

  private runPropertyStep(step: Extract<Step, {property: number}>): void {
    const driver = this.drivers[step.device]!;
    const propertyId = this.propertyIds[step.property]!;
    const isPossible =
      driver.canSee(propertyId) ||
      (step.kind === 'save' && driver.hasOpenEditor(propertyId));
    if (!isPossible) {
      return;
    }
    switch (step.kind) {
      case 'openEditor':
        return driver.openEditor(propertyId);
      case 'save':
        return driver.saveCode(
          propertyId,
          step.sharedCode ?? `STEP ${this.stepCount}`,
          {isUniqueCode: step.sharedCode === null, pressCount: step.pressCount},
        );
      case 'retry':
        return driver.device.runtime.sync.retryEdit(propertyId);
      case 'discard':
        return driver.discardEdit(propertyId);
      case 'keepOwnCode':
        return driver.keepOwnCode(propertyId);
    }
  }

  private runDeviceStep(step: Extract<Step, {device: number}>): void {
    const driver = this.drivers[step.device]!;
    const {device} = driver;
    const {appLifecycle, connectivity, transport} = device.services;
    switch (step.kind) {
      case 'refresh':
        device.runtime.sync.refreshCache();
        return;
      case 'unlock':
        return this.unlockDevice(driver);
      case 'setFault':
        return transport.setFault(step.fault, step.options);
      case 'setConnected':
        return connectivity.setConnected(step.value);
      case 'reportConnected':
        return connectivity.reportConnected(step.value);
      case 'setForeground':
        return appLifecycle.setForeground(step.value);
      case 'relaunch':
        return device.relaunch();
      case 'scheduleCrash':
        return device.scheduleCrash(step.writeCount);
    }
  }
}
