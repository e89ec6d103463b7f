import {ApiError, NetworkError} from './ApiError';
import {type FetchResult, parseResult} from './parseResult';
import {runWithTimeout} from './runWithTimeout';

export const API_TIMEOUT_MS = 10_000;

export interface Credentials {
  /** Rejects with NetworkError when no token is available. */
  getToken(): Promise<string>;
  /** The API rejected token, which may have been superseded since. */
  onUnauthorized(token: string): void;
}

export interface RequestSenderOptions {
  credentials: Credentials;
  /** Called after each request with whether the API answered it. */
  onReachability(isReachable: boolean): void;
  /** Cancels all requests, current and future. */
  signal?: AbortSignal;
}

interface RequestOptions {
  /** A field of every successful reply, or null for an empty 204 reply. */
  requiredField: string | null;
  isPublic?: boolean;
  timeoutMs?: number;
}

type FetchCall<T> = (init: {
  headers: Record<string, string>;
  signal: AbortSignal;
}) => Promise<FetchResult<T>>;

export type RequestSender = <T>(
  call: FetchCall<T>,
  options: RequestOptions,
) => Promise<T>;

export function buildAuthorizationHeaders(
  token: string,
): Record<string, string> {
  return {Authorization: `Bearer ${token}`};
}

/** Adds the token, the timeout and error classification to openapi-fetch calls. */
export function createRequestSender({
  credentials,
  onReachability,
  signal: parentSignal,
}: RequestSenderOptions): RequestSender {
  return async function sendRequest(
    call,
    {requiredField, isPublic = false, timeoutMs = API_TIMEOUT_MS},
  ) {
    let token: string | null = null;
    try {
      const result = await runWithTimeout(
        async signal => {
          token = isPublic ? null : await credentials.getToken();
          const headers = token ? buildAuthorizationHeaders(token) : {};
          return call({headers, signal});
        },
        timeoutMs,
        parentSignal,
      );
      const data = parseResult(result, requiredField);
      onReachability(true);
      return data;
    } catch (error) {
      if (!parentSignal?.aborted) {
        onReachability(error instanceof ApiError);
      }
      if (error instanceof ApiError) {
        if (error.errorCode === 'invalid_session' && token !== null) {
          credentials.onUnauthorized(token);
        }
        throw error;
      }
      // fetch rejects with TypeError, and an HTML body with SyntaxError.
      throw error instanceof NetworkError
        ? error
        : new NetworkError('Connection failed or the reply was not JSON');
    }
  };
}
