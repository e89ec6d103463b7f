import {atom, createStore} from 'jotai';

import type {Services} from '@/services/Services';

export type JotaiStore = ReturnType<typeof createStore>;

export type Storages = Pick<Services, 'preferenceStorage' | 'dataStorage'>;

/** Binds the persisted atoms of one jotai store to one device's storage. */
export const storagesAtom = atom<Storages | null>(null);

export function createAppStore({
  preferenceStorage,
  dataStorage,
}: Storages): JotaiStore {
  const store = createStore();
  store.set(storagesAtom, {preferenceStorage, dataStorage});
  return store;
}
