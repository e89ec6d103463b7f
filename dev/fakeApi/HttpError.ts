import type {ErrorCode, ErrorResponse} from '@/api/types';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  bad_request: 400,
  invalid_session: 401,
  unknown_access_code: 401,
  wrong_manager_code: 403,
  manager_required: 403,
  not_found: 404,
  method_not_allowed: 405,
  version_conflict: 409,
  access_code_in_use: 409,
  property_limit_reached: 409,
  payload_too_large: 413,
  unsupported_image_type: 415,
  invalid_field: 422,
  outside_delivery_area: 422,
  invalid_image: 422,
  too_many_attempts: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Thrown by a route to answer in the API's error format. */
export class HttpError extends Error {
  readonly response: Response;

  constructor(
    errorCode: ErrorCode,
    extraFields: object = {},
    headers: Record<string, string> = {},
  ) {
    super(`Request refused with ${errorCode}`);
    const body: ErrorResponse = {
      errorCode,
      message: this.message,
      ...extraFields,
    };
    const status = STATUS_BY_ERROR_CODE[errorCode];
    this.response = Response.json(body, {status, headers});
  }
}
