import type {KeyValueStorage, TokenStorage} from '@/services/storage';

const TOKEN_KEY = 'token';

/** The keys of localStorage that start with namespace. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: key => localStorage.getItem(`${namespace}/${key}`),
    setItem: (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    removeItem: key => localStorage.removeItem(`${namespace}/${key}`),
  };
}

export function createBrowserTokenStorage(namespace: string): TokenStorage {
  const storage = createBrowserStorage(namespace);
  return {
    readToken: async () => storage.getItem(TOKEN_KEY),
    writeToken: async token => storage.setItem(TOKEN_KEY, token),
    clearToken: async () => storage.removeItem(TOKEN_KEY),
  };
}
