"""The API's error codes and the one shape of an error body."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from pydantic import Field

from gatebook.schemas import ResponseModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_SESSION = "invalid_session"
    UNKNOWN_ACCESS_CODE = "unknown_access_code"
    WRONG_MANAGER_CODE = "wrong_manager_code"
    MANAGER_REQUIRED = "manager_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    VERSION_CONFLICT = "version_conflict"
    ACCESS_CODE_IN_USE = "access_code_in_use"
    PROPERTY_LIMIT_REACHED = "property_limit_reached"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_IMAGE_TYPE = "unsupported_image_type"
    INVALID_FIELD = "invalid_field"
    OUTSIDE_DELIVERY_AREA = "outside_delivery_area"
    INVALID_IMAGE = "invalid_image"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_CODES: Mapping[ErrorCode, int] = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_SESSION: 401,
    ErrorCode.UNKNOWN_ACCESS_CODE: 401,
    ErrorCode.WRONG_MANAGER_CODE: 403,
    ErrorCode.MANAGER_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.ACCESS_CODE_IN_USE: 409,
    ErrorCode.PROPERTY_LIMIT_REACHED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_IMAGE_TYPE: 415,
    ErrorCode.INVALID_FIELD: 422,
    ErrorCode.OUTSIDE_DELIVERY_AREA: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseModel):
    error_code: ErrorCode
    message: str
    field: str | None = Field(
        default=None, description="The offending request field. Present in a 422."
    )


class ApiError(Exception):
    """A refused operation. `message` is sent to the client and never contains a secret."""

    def __init__(
        self,
        error_code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.message = message
        self.field = field
        self.headers = headers

    def build_body(self) -> ResponseModel:
        body = ErrorResponse(error_code=self.error_code, message=self.message)
        if self.field is not None:
            body.field = self.field
        return body


class OperatorError(Exception):
    """A refused command. The CLI prints the message without a traceback."""


def describe_errors(*error_codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from `error_codes` and the errors of every route."""
    all_codes = {*error_codes, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.SERVICE_UNAVAILABLE}
    if ErrorCode.INVALID_FIELD in all_codes:
        all_codes.add(ErrorCode.BAD_REQUEST)

    responses: dict[int | str, dict[str, Any]] = {}
    for status_code in sorted({STATUS_CODES[code] for code in all_codes}):
        names = sorted(f"`{code}`" for code in all_codes if STATUS_CODES[code] == status_code)
        responses[status_code] = {"model": ErrorResponse, "description": ", ".join(names)}
    if 429 in responses:
        responses[429]["headers"] = {
            "Retry-After": {
                "description": "Seconds until the next attempt is accepted.",
                "schema": {"type": "integer"},
            }
        }
    return responses
