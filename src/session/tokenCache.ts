import type {Services} from '@/services/Services';

export interface TokenCache {
  /** Rejects when the storage is unreadable; the next call tries again. */
  loadToken(): Promise<string | null>;
  /** Takes effect at once. Resolves when stored; a storage failure is only reported. */
  setToken(token: string | null): Promise<void>;
  isCurrentToken(token: string): boolean;
}

/** Holds the session token in memory, in front of the slow and fallible TokenStorage. */
export function createTokenCache({
  tokenStorage,
  crashReporter,
}: Pick<Services, 'tokenStorage' | 'crashReporter'>): TokenCache {
  /** undefined until it has been read or set. */
  let currentToken: string | null | undefined;
  let pendingRead: Promise<string | null> | null = null;
  let lastWrite = Promise.resolve();
  let hasReportedError = false;

  function reportError(error: Error): void {
    if (!hasReportedError) {
      hasReportedError = true;
      crashReporter.recordError(error);
    }
  }

  async function readStoredToken(): Promise<string | null> {
    try {
      return await tokenStorage.readToken();
    } catch (error) {
      reportError(error as Error);
      throw error;
    }
  }

  return {
    async loadToken() {
      if (currentToken !== undefined) {
        return currentToken;
      }
      pendingRead ??= readStoredToken().finally(() => {
        pendingRead = null;
      });
      const storedToken = await pendingRead;
      // setToken may have been called during the read.
      if (currentToken === undefined) {
        currentToken = storedToken;
      }
      return currentToken;
    },

    setToken(token) {
      currentToken = token;
      // Chained, so that a slow clear cannot erase the next session's token.
      lastWrite = lastWrite
        .then(() =>
          token === null
            ? tokenStorage.clearToken()
            : tokenStorage.writeToken(token),
        )
        .catch(reportError);
      return lastWrite;
    },

    isCurrentToken: token => token === currentToken,
  };
}
