import type {GateCode} from '@/api/types';
import {gateCodesAtom, propertiesByIdAtom} from '@/atoms/cache';
import {editQueueAtom, pendingEditsAtom} from '@/atoms/pendingEdits';
import {sessionAtom} from '@/atoms/session';
import {createAppStore} from '@/atoms/store';

import type {FakeApiServer} from '../../fakeApi';
import {SimulatedDevice} from './SimulatedDevice';

/** One save that reached the storage. */
export interface Save {
  propertyId: string;
  code: string;
  isUniqueCode: boolean;
  /** The server answered a later request with this code as its current one. */
  isConfirmed: boolean;
  /** The driver replaced or discarded it while it was still an edit. */
  isWithdrawn: boolean;
  /** How often the driver chose it in a conflict prompt. */
  keepCount: number;
}

/** Does what the screens allow, and remembers what it saw and saved. */
export class Driver {
  readonly device: SimulatedDevice;
  readonly saves: Save[] = [];
  /** The records on screen when an editor or a conflict prompt opened. */
  readonly seenRecords: GateCode[] = [];

  private openEditors = new Map<
    string,
    {process: object; userId: string; baseVersion: number}
  >();

  constructor(server: FakeApiServer) {
    this.device = new SimulatedDevice(server, propertyId => {
      const save = this.getLastSave(propertyId);
      return code => {
        if (save?.code === code) {
          save.isConfirmed = true;
        }
      };
    });
  }

  getLastSave(propertyId: string): Save | undefined {
    return this.saves.findLast(save => save.propertyId === propertyId);
  }

  canSee(propertyId: string): boolean {
    return (
      this.device.read(sessionAtom) !== null &&
      propertyId in this.device.read(propertiesByIdAtom)
    );
  }

  openEditor(propertyId: string): void {
    this.openEditors.set(propertyId, {
      process: this.device.process,
      userId: this.device.read(sessionAtom)!.userId,
      baseVersion: this.viewRecord(propertyId),
    });
  }

  /** An editor stays open when its property is deleted, but not when the process or the session ends. */
  hasOpenEditor(propertyId: string): boolean {
    const editor = this.openEditors.get(propertyId);
    return (
      editor?.process === this.device.process &&
      editor.userId === this.device.read(sessionAtom)?.userId
    );
  }

  saveCode(
    propertyId: string,
    code: string,
    {isUniqueCode, pressCount}: {isUniqueCode: boolean; pressCount: number},
  ): void {
    if (this.device.read(pendingEditsAtom)[propertyId]?.newCode === code) {
      // Save is disabled for the pending code.
      return;
    }
    const baseVersion = this.hasOpenEditor(propertyId)
      ? this.openEditors.get(propertyId)!.baseVersion
      : this.viewRecord(propertyId);
    this.openEditors.delete(propertyId);

    const previousEditId = this.getStoredEditId(propertyId);
    const {sync} = this.device.runtime;
    for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
      sync.enqueueEdit({propertyId, newCode: code, baseVersion});
    }
    const isStored = this.getStoredEditId(propertyId) !== previousEditId;
    if (isStored || this.device.process.isAlive) {
      if (previousEditId !== undefined) {
        this.getLastSave(propertyId)!.isWithdrawn = true;
      }
      this.saves.push({
        propertyId,
        code,
        isUniqueCode,
        isConfirmed: false,
        isWithdrawn: false,
        keepCount: 0,
      });
    }
  }

  discardEdit(propertyId: string): void {
    if (propertyId in this.device.read(pendingEditsAtom)) {
      this.getLastSave(propertyId)!.isWithdrawn = true;
      this.device.runtime.sync.discardEdit(propertyId);
    }
  }

  keepOwnCode(propertyId: string): void {
    if (this.device.read(pendingEditsAtom)[propertyId]?.state === 'conflict') {
      this.getLastSave(propertyId)!.keepCount += 1;
      const baseVersion = this.viewRecord(propertyId);
      this.device.runtime.sync.resendEdit(propertyId, baseVersion);
    }
  }

  private viewRecord(propertyId: string): number {
    const record = this.device.read(gateCodesAtom)[propertyId];
    if (record !== undefined) {
      this.seenRecords.push(record);
    }
    return record?.version ?? 0;
  }

  private getStoredEditId(propertyId: string): string | undefined {
    const store = createAppStore(this.device.services);
    return store.get(editQueueAtom).edits[propertyId]?.id;
  }
}
