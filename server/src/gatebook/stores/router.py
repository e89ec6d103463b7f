from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from gatebook.auth.schemas import UnlockResponse
from gatebook.auth.service import issue_token
from gatebook.dependencies import ClientAddress, Context, ManagerClaims
from gatebook.errors import ErrorCode, describe_errors
from gatebook.stores import service
from gatebook.stores.schemas import AccessCodeUpdate

router = APIRouter(tags=["store"])


@router.put(
    "/store/access-code",
    responses=describe_errors(
        ErrorCode.INVALID_SESSION,
        ErrorCode.MANAGER_REQUIRED,
        ErrorCode.ACCESS_CODE_IN_USE,
        ErrorCode.INVALID_FIELD,
        ErrorCode.TOO_MANY_ATTEMPTS,
    ),
)
async def replace_access_code(
    body: AccessCodeUpdate, claims: ManagerClaims, client_address: ClientAddress, context: Context
) -> UnlockResponse:
    """End every session of the store. The response holds the caller's new token."""
    async with context.attempt_limiter.limit_attempt(client_address):
        code_hash = await context.code_hasher.hash_code_async(body.code)
        claims = await run_in_threadpool(
            service.replace_access_code, context.database, claims, code_hash
        )
    context.event_hub.close_outdated_subscriptions(claims.store_id, claims.code_version)
    if context.job_publisher:
        context.job_publisher.publish_access_code_notice(claims.store_id)
    return issue_token(context.token_codec, claims)
