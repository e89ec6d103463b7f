import type {ErrorCode, ErrorResponse} from './types';

/** The API refused the request with a 4xx status in its own error format. */
export class ApiError extends Error {
  readonly status: number;
  readonly errorCode: ErrorCode;
  /** The invalid request field, where the API names one. */
  readonly field: string | null;
  readonly retryAfterMs: number | null;
  readonly body: ErrorResponse;

  constructor(
    status: number,
    body: ErrorResponse,
    retryAfterMs: number | null = null,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.errorCode = body.errorCode;
    this.field = body.field ?? null;
    this.retryAfterMs = retryAfterMs;
    this.body = body;
  }
}

/**
 * No usable reply: a timeout, no connection, a 5xx status, or a reply that is
 * not the API's. The request may still have been applied.
 */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** Whether error is an expected outcome of a request rather than a defect. */
export function isRequestError(
  error: unknown,
): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
