import type {Atom} from 'jotai';

import {gateCodesAtom} from '@/atoms/cache';
import {sessionAtom} from '@/atoms/session';
import {type AppRuntime, createAppRuntime} from '@/runtime';

import type {FakeApiServer} from '../../fakeApi';
import {createFakeServices, type FakeServices} from '../../fakes';

/** Is called before a save request leaves; the result receives the reply's code. */
export type SaveObserver = (propertyId: string) => (code: string) => void;

/** A phone whose app can be killed between any two storage writes. */
export class SimulatedDevice {
  readonly services: FakeServices;
  readonly userIds = new Set<string>();
  readonly versionDecreases: string[] = [];
  runtime!: AppRuntime;
  process = {isAlive: false};

  private readonly observeSave: SaveObserver;
  private readonly highestVersions = new Map<string, number>();
  private writesBeforeCrash = Infinity;
  private stopRuntime = () => {};

  constructor(server: FakeApiServer, observeSave: SaveObserver) {
    this.services = createFakeServices({transport: server.transport});
    this.observeSave = observeSave;
    this.relaunch();
  }

  read<T>(atom: Atom<T>): T {
    return this.runtime.store.get(atom);
  }

  scheduleCrash(writeCount: number): void {
    this.writesBeforeCrash = writeCount;
  }

  stop(): void {
    this.process.isAlive = false;
    this.stopRuntime();
  }

  relaunch(): void {
    this.stop();
    const process = {isAlive: true};
    this.process = process;
    this.runtime = createAppRuntime(this.createProcessServices(process));
    const recordState = () => process.isAlive && this.recordState();
    this.runtime.store.sub(gateCodesAtom, recordState);
    this.runtime.store.sub(sessionAtom, recordState);
    recordState();
    this.stopRuntime = this.runtime.start();
  }

  private recordState(): void {
    const session = this.read(sessionAtom);
    if (session === null) {
      this.highestVersions.clear();
      return;
    }
    this.userIds.add(session.userId);
    for (const {propertyId, version} of Object.values(
      this.read(gateCodesAtom),
    )) {
      const highestVersion = this.highestVersions.get(propertyId) ?? 0;
      if (version < highestVersion) {
        this.versionDecreases.push(`${highestVersion} to ${version}`);
      }
      this.highestVersions.set(propertyId, version);
    }
  }

  /** A killed process keeps running until the next relaunch, with no effect outside itself. */
  private createProcessServices(process: {isAlive: boolean}) {
    const {dataStorage, tokenStorage, transport} = this.services;

    const guardWrite =
      (write: (...values: string[]) => unknown) =>
      (...values: string[]) => {
        if (process.isAlive && this.writesBeforeCrash === 0) {
          this.writesBeforeCrash = Infinity;
          process.isAlive = false;
        }
        if (process.isAlive) {
          this.writesBeforeCrash -= 1;
          return write(...values);
        }
      };

    const fetch = async (request: Request) => {
      if (!process.isAlive) {
        throw new TypeError('The process was killed');
      }
      const propertyId = request.url.split('/gatecodes/')[1];
      const handleReply = propertyId ? this.observeSave(propertyId) : null;
      const response = await transport.fetch(request);
      if (handleReply && [200, 409].includes(response.status)) {
        const body = await response
          .clone()
          .json()
          .catch(() => ({}));
        handleReply(body.code);
      }
      return response;
    };

    return {
      ...this.services,
      dataStorage: {
        getItem: dataStorage.getItem,
        setItem: guardWrite(dataStorage.setItem),
        removeItem: guardWrite(dataStorage.removeItem),
      },
      tokenStorage: {
        readToken: tokenStorage.readToken,
        writeToken: guardWrite(tokenStorage.writeToken),
        clearToken: guardWrite(tokenStorage.clearToken),
      },
      transport: {fetch, openSocket: transport.openSocket},
    };
  }
}
