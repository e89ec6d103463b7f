"""Converts every failure to the one error body."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gatebook.errors import STATUS_CODES, ApiError, ErrorCode
from gatebook.images.storage import StorageError

_FRAMEWORK_ERRORS = {
    400: (ErrorCode.BAD_REQUEST, "The request body cannot be parsed"),
    404: (ErrorCode.NOT_FOUND, "No route has this path"),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "The route does not accept this method"),
    413: (ErrorCode.PAYLOAD_TOO_LARGE, "The body exceeds 64 KB for JSON or 2 MB for an upload"),
}

logger = logging.getLogger(__name__)


def add_error_handlers(api: FastAPI) -> None:
    api.exception_handler(ApiError)(_handle_api_error)
    api.exception_handler(RequestValidationError)(_handle_validation_error)
    api.exception_handler(HTTPException)(_handle_http_exception)
    api.exception_handler(DatabaseError)(_handle_database_error)
    api.exception_handler(PoolTimeoutError)(_handle_pool_timeout)
    api.exception_handler(StorageError)(_handle_storage_error)
    api.exception_handler(Exception)(_handle_unexpected_error)


class PayloadTooLargeMiddleware:
    """Replaces Starlette's plain-text 413, which is sent outside the exception handlers.

    It must wrap the whole application. `Connection: close` stops uvicorn from reading the rest of
    the body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(*_FRAMEWORK_ERRORS[413], headers={"Connection": "close"})
                await _build_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


def _build_response(error: ApiError) -> Response:
    return Response(
        error.build_body().model_dump_json(exclude_unset=True),
        status_code=STATUS_CODES[error.error_code],
        headers=error.headers,
        media_type="application/json",
    )


async def _handle_api_error(_request: Request, error: ApiError) -> Response:
    return _build_response(error)


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    """Report the first invalid field. FastAPI's own handler would echo the input."""
    detail = error.errors()[0]
    # `loc` is ("body", "name"), ("query", "since"), ("body", <offset>) or ("body",).
    field = [part for part in detail["loc"] if isinstance(part, str)][-1]
    message = f"{field}: {detail['msg']}"
    return _build_response(ApiError(ErrorCode.INVALID_FIELD, message, field=field))


async def _handle_http_exception(_request: Request, error: HTTPException) -> Response:
    error_code, message = _FRAMEWORK_ERRORS.get(error.status_code, _FRAMEWORK_ERRORS[400])
    return _build_response(ApiError(error_code, message, headers=error.headers))


async def _handle_database_error(request: Request, error: DatabaseError) -> Response:
    logger.error("Database failure in %s %s: %s", request.method, request.url.path, error.orig)
    return _build_unavailable_response(f"The database is unavailable: {error.orig}")


async def _handle_pool_timeout(request: Request, _error: PoolTimeoutError) -> Response:
    logger.error("No database connection became free for %s %s", request.method, request.url.path)
    return _build_unavailable_response("The database is unavailable: database is busy")


async def _handle_storage_error(request: Request, error: StorageError) -> Response:
    logger.error("Storage failure in %s %s: %s", request.method, request.url.path, error)
    return _build_unavailable_response("The image storage is unavailable")


def _build_unavailable_response(message: str) -> Response:
    error = ApiError(ErrorCode.SERVICE_UNAVAILABLE, message, headers={"Retry-After": "5"})
    return _build_response(error)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    # Starlette raises the exception again after this response, and uvicorn logs it.
    return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred"))
