from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from gatebook.dependencies import Context, Cursor, PropertyId, SessionClaims
from gatebook.errors import ErrorCode, describe_errors
from gatebook.events.schemas import GateCodeUpdatedEvent
from gatebook.gate_codes import service
from gatebook.gate_codes.schemas import GateCode, GateCodeConflict, GateCodeList, GateCodeUpdate

router = APIRouter(tags=["gate codes"])


@router.get(
    "/gatecodes", responses=describe_errors(ErrorCode.INVALID_SESSION, ErrorCode.INVALID_FIELD)
)
async def list_gate_codes(
    claims: SessionClaims, context: Context, since: Cursor = 0
) -> GateCodeList:
    """List the gate codes saved after `since`, except those of deleted properties."""
    return await run_in_threadpool(service.list_gate_codes, context.database, claims, since)


@router.put(
    "/gatecodes/{propertyId}",
    responses={
        **describe_errors(ErrorCode.INVALID_SESSION, ErrorCode.NOT_FOUND, ErrorCode.INVALID_FIELD),
        409: {"model": GateCodeConflict, "description": f"`{ErrorCode.VERSION_CONFLICT}`"},
    },
)
async def update_gate_code(
    property_id: PropertyId, body: GateCodeUpdate, claims: SessionClaims, context: Context
) -> GateCode:
    """Save the code if `baseVersion` is the stored version, and increment the version."""
    gate_code = await run_in_threadpool(
        service.update_gate_code, context.database, claims, property_id, body
    )
    context.event_hub.publish(
        claims.store_id, claims.code_version, GateCodeUpdatedEvent(gate_code=gate_code)
    )
    return gate_code
