import {ApiError, NetworkError} from './ApiError';
import type {ErrorResponse} from './types';

/** What an openapi-fetch call resolves. */
export interface FetchResult<T> {
  data?: T;
  error?: unknown;
  response: Response;
}

function hasField(value: unknown, field: string): boolean {
  return typeof value === 'object' && value !== null && field in value;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return hasField(body, 'errorCode') && hasField(body, 'message');
}

function getRetryAfterMs(response: Response): number | null {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : null;
}

/**
 * Returns the body of a successful reply; throws ApiError or NetworkError.
 * A captive portal can answer with any status, so a reply counts as the API's
 * only if its body has requiredField. null stands for an empty 204 reply.
 */
export function parseResult<T>(
  {data, error, response}: FetchResult<T>,
  requiredField: string | null,
): T {
  const {ok, status} = response;
  const hasExpectedBody =
    requiredField === null ? status === 204 : hasField(data, requiredField);
  if (ok && hasExpectedBody) {
    return data as T;
  }
  if (status >= 400 && status < 500 && isErrorResponse(error)) {
    throw new ApiError(status, error, getRetryAfterMs(response));
  }
  throw new NetworkError(`Unusable reply with status ${status}`);
}
