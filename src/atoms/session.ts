import {atom} from 'jotai';

import type {DeliveryArea, Role} from '@/api/types';

import {createPersistedAtom} from './persistedAtom';

/** The token is in TokenStorage, not here. */
export interface Session {
  userId: string;
  storeId: string;
  role: Role;
  codeVersion: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Null, like deliveryArea, until the first session check succeeds. */
  storeName: string | null;
  deliveryArea: DeliveryArea | null;
}

export const sessionAtom = createPersistedAtom<Session | null>({
  storage: 'dataStorage',
  key: 'session',
  initialValue: null,
});

export const isManagerAtom = atom(get => get(sessionAtom)?.role === 'manager');

/** True from the API's rejection of the session until the next unlock. */
export const isSessionRevokedAtom = createPersistedAtom<boolean>({
  storage: 'dataStorage',
  key: 'isSessionRevoked',
  initialValue: false,
});
