import {atom, type Getter, type WritableAtom} from 'jotai';
import {atomWithDefault, RESET} from 'jotai/utils';

import type {KeyValueStorage} from '@/services/storage';

import {type Storages, storagesAtom} from './store';

type Update<T> = T | ((previous: T) => T) | typeof RESET;

/** Setting RESET removes the stored value. */
export type PersistedAtom<T> = WritableAtom<T, [Update<T>], void>;

type Migration = (value: unknown) => unknown;

interface PersistedAtomOptions<T> {
  storage: keyof Storages;
  key: string;
  initialValue: T;
  /**
   * migrations[0] converts a value from schema version 1 to 2, and so on.
   * Append one whenever T changes incompatibly.
   */
  migrations?: readonly Migration[];
}

interface StoredItem {
  schemaVersion: number;
  value: unknown;
}

function parseStoredItem(text: string | null): StoredItem | null {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * An atom that reads its storage synchronously on first use. A write reaches
 * the storage before the atom, so nothing is shown that a restart would lose.
 */
export function createPersistedAtom<T>({
  storage,
  key,
  initialValue,
  migrations = [],
}: PersistedAtomOptions<T>): PersistedAtom<T> {
  const schemaVersion = migrations.length + 1;

  function getStorage(get: Getter): KeyValueStorage {
    const storages = get(storagesAtom);
    if (storages === null) {
      throw new Error(`Atom "${key}" requires a store from createAppStore`);
    }
    return storages[storage];
  }

  const valueAtom = atomWithDefault<T>(get => {
    const item = parseStoredItem(getStorage(get).getItem(key));
    const isReadable = item !== null && item.schemaVersion <= schemaVersion;
    if (!isReadable) {
      return initialValue;
    }
    return migrations
      .slice(item.schemaVersion - 1)
      .reduce((value, migrate) => migrate(value), item.value) as T;
  });

  return atom(
    get => get(valueAtom),
    (get, set, update: Update<T>) => {
      if (update === RESET) {
        getStorage(get).removeItem(key);
        set(valueAtom, initialValue);
        return;
      }
      const previous = get(valueAtom);
      const value = update instanceof Function ? update(previous) : update;
      if (value !== previous) {
        getStorage(get).setItem(key, JSON.stringify({schemaVersion, value}));
        set(valueAtom, value);
      }
    },
  );
}
