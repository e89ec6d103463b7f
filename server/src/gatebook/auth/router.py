from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from gatebook.auth import service
from gatebook.auth.schemas import SessionResponse, UnlockRequest, UnlockResponse
from gatebook.dependencies import ClientAddress, Context, SessionClaims
from gatebook.errors import ErrorCode, describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/unlock",
    responses=describe_errors(
        ErrorCode.UNKNOWN_ACCESS_CODE, ErrorCode.INVALID_FIELD, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
async def unlock_store(
    body: UnlockRequest, client_address: ClientAddress, context: Context
) -> UnlockResponse:
    """Start a driver session for the store that has this access code."""
    async with context.attempt_limiter.limit_attempt(client_address):
        code_hash = await context.code_hasher.hash_code_async(body.code)
        claims = await run_in_threadpool(service.unlock_store, context.database, code_hash)
    return service.issue_token(context.token_codec, claims)


@router.post(
    "/manager-unlock",
    responses=describe_errors(
        ErrorCode.INVALID_SESSION,
        ErrorCode.WRONG_MANAGER_CODE,
        ErrorCode.INVALID_FIELD,
        ErrorCode.TOO_MANY_ATTEMPTS,
    ),
)
async def unlock_manager(
    body: UnlockRequest, claims: SessionClaims, client_address: ClientAddress, context: Context
) -> UnlockResponse:
    """Give the session the manager role. The `userId` stays the same."""
    async with context.attempt_limiter.limit_attempt(client_address):
        code_hash = await context.code_hasher.hash_code_async(body.code)
        claims = await run_in_threadpool(
            service.unlock_manager, context.database, claims, code_hash
        )
    return service.issue_token(context.token_codec, claims)


@router.get("/session", responses=describe_errors(ErrorCode.INVALID_SESSION))
async def renew_session(claims: SessionClaims, context: Context) -> SessionResponse:
    """Check the session and renew its token."""
    return await run_in_threadpool(
        service.renew_session, context.database, context.token_codec, claims
    )
