import type {GateCode} from '@/api/types';
import {gateCodesAtom} from '@/atoms/cache';
import {type PendingEdit, pendingEditsAtom} from '@/atoms/pendingEdits';

import {useRecordEntry} from './useRecordEntry';

export interface GateCodeState {
  /** The server's record; null if no code was ever saved. */
  record: GateCode | null;
  pendingEdit: PendingEdit | null;
  /** The pending edit's code if there is one, otherwise the record's. */
  displayedCode: string | null;
}

export function useGateCode(propertyId: string): GateCodeState {
  const record = useRecordEntry(gateCodesAtom, propertyId);
  const pendingEdit = useRecordEntry(pendingEditsAtom, propertyId);
  return {
    record,
    pendingEdit,
    displayedCode: pendingEdit?.newCode ?? record?.code ?? null,
  };
}
