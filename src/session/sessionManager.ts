import type {ApiClient} from '@/api/apiClient';
import {NetworkError} from '@/api/ApiError';
import type {Credentials} from '@/api/requestSender';
import type {UnlockResponse} from '@/api/types';
import {sessionAtom} from '@/atoms/session';
import type {JotaiStore} from '@/atoms/store';
import type {Services} from '@/services/Services';

import {runUnlockAttempt} from './lockout';
import {
  clearStoreData,
  removeRevokedSession,
  removeSignedOutSession,
  storeNewSession,
} from './sessionStore';
import {createTokenCache} from './tokenCache';

/** All but signOut reject with ApiError or NetworkError. */
export interface SessionActions {
  /** ApiError 401 is a wrong code, 429 a lockout. Maintains lockedUntilAtom. */
  unlock(code: string): Promise<void>;
  /** ApiError 403 is a wrong code, 429 too many attempts. */
  unlockManager(code: string): Promise<void>;
  replaceAccessCode(code: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface SessionManager {
  actions: SessionActions;
  credentials: Credentials;
  /** Checks the session with the API, and stores the renewed token and the store's details. */
  renewSession(api: ApiClient): Promise<void>;
  /** Completes a sign out or revocation that a crash interrupted. Does nothing during a session. */
  clearEndedSession(): void;
}

interface SessionManagerOptions {
  store: JotaiStore;
  services: Services;
  getApi(): ApiClient;
  /** The API has closed this device's socket and may have refused its requests. */
  onAccessCodeReplacementEnd(): void;
}

export function createSessionManager({
  store,
  services,
  getApi,
  onAccessCodeReplacementEnd,
}: SessionManagerOptions): SessionManager {
  const tokenCache = createTokenCache(services);
  let activeReplacementCount = 0;

  function revokeSession(): void {
    if (store.get(sessionAtom) !== null) {
      removeRevokedSession(store);
      tokenCache.setToken(null);
    }
  }

  async function getToken(): Promise<string> {
    const token = await tokenCache.loadToken().catch(() => {
      throw new NetworkError('Token storage is unreadable');
    });
    if (token === null) {
      revokeSession();
      throw new NetworkError('No session token is stored');
    }
    return token;
  }

  function onUnauthorized(token: string): void {
    if (activeReplacementCount === 0 && tokenCache.isCurrentToken(token)) {
      revokeSession();
    }
  }

  async function unlock(code: string): Promise<void> {
    const response = await runUnlockAttempt(store, () =>
      getApi().unlock(code.trim()),
    );
    await tokenCache.setToken(response.token);
    storeNewSession(store, response);
  }

  /** Applies a new role or codeVersion, unless the session ended or moved on meanwhile. */
  async function upgradeSession(response: UnlockResponse): Promise<void> {
    const {token, userId, role, codeVersion} = response;
    const session = store.get(sessionAtom);
    if (session?.userId === userId && session.codeVersion <= codeVersion) {
      const tokenWrite = tokenCache.setToken(token);
      store.set(sessionAtom, {...session, role, codeVersion});
      await tokenWrite;
    }
  }

  async function unlockManager(code: string): Promise<void> {
    await upgradeSession(await getApi().unlockManager(code.trim()));
  }

  async function replaceAccessCode(code: string): Promise<void> {
    activeReplacementCount += 1;
    try {
      await upgradeSession(await getApi().replaceAccessCode(code.trim()));
    } finally {
      activeReplacementCount -= 1;
      // If the token is invalid after all, the next request ends the session.
      onAccessCodeReplacementEnd();
    }
  }

  async function signOut(): Promise<void> {
    removeSignedOutSession(store);
    await tokenCache.setToken(null);
  }

  function clearEndedSession(): void {
    if (store.get(sessionAtom) === null) {
      clearStoreData(store);
      tokenCache.setToken(null);
    }
  }

  async function renewSession(api: ApiClient): Promise<void> {
    const sentToken = await getToken();
    const {token, userId, role, codeVersion, storeName, deliveryArea} =
      await api.getSession();
    const session = store.get(sessionAtom);
    if (session === null || !tokenCache.isCurrentToken(sentToken)) {
      return;
    }
    if (session.userId !== userId) {
      // A failed write left an earlier session's token in the storage.
      revokeSession();
      return;
    }
    const renewed = {...session, role, codeVersion, storeName, deliveryArea};
    if (JSON.stringify(renewed) !== JSON.stringify(session)) {
      store.set(sessionAtom, renewed);
    }
    await tokenCache.setToken(token);
  }

  return {
    actions: {unlock, unlockManager, replaceAccessCode, signOut},
    credentials: {getToken, onUnauthorized},
    renewSession,
    clearEndedSession,
  };
}
