import type {KeyValueStorage, TokenStorage} from '@/services/storage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(
  initialItems: Record<string, string> = {},
): FakeStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: key => items.get(key) ?? null,
    setItem(key, value) {
      items.set(key, value);
    },
    removeItem(key) {
      items.delete(key);
    },
  };
}

export interface FakeTokenStorage extends TokenStorage {
  token: string | null;
  /** While false, every call rejects, like a keychain that cannot be opened. */
  isAvailable: boolean;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  function assertAvailable(): void {
    if (!storage.isAvailable) {
      throw new Error('Token storage is unavailable');
    }
  }

  const storage: FakeTokenStorage = {
    token: null,
    isAvailable: true,
    async readToken() {
      assertAvailable();
      return storage.token;
    },
    async writeToken(token) {
      assertAvailable();
      storage.token = token;
    },
    async clearToken() {
      assertAvailable();
      storage.token = null;
    },
  };
  return storage;
}
