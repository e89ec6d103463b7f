from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from gatebook.dependencies import Context, Cursor, ManagerClaims, PropertyId, SessionClaims
from gatebook.errors import ErrorCode, describe_errors
from gatebook.events.schemas import GateCodeUpdatedEvent, PropertiesChangedEvent
from gatebook.properties import service
from gatebook.properties.schemas import Property, PropertyCreate, PropertyList, PropertyUpdate

router = APIRouter(tags=["properties"])

_WRITE_ERRORS = (
    ErrorCode.INVALID_SESSION,
    ErrorCode.MANAGER_REQUIRED,
    ErrorCode.NOT_FOUND,
    ErrorCode.INVALID_FIELD,
)


@router.get(
    "/properties", responses=describe_errors(ErrorCode.INVALID_SESSION, ErrorCode.INVALID_FIELD)
)
async def list_properties(
    claims: SessionClaims, context: Context, since: Cursor = 0
) -> PropertyList:
    """List the properties changed after `since`, deleted ones included."""
    return await run_in_threadpool(service.list_properties, context.database, claims, since)


@router.post(
    "/properties",
    status_code=201,
    responses={
        200: {"model": Property, "description": "The `id` exists and the property was updated."},
        **describe_errors(
            *_WRITE_ERRORS, ErrorCode.OUTSIDE_DELIVERY_AREA, ErrorCode.PROPERTY_LIMIT_REACHED
        ),
    },
)
async def create_property(
    body: PropertyCreate, claims: ManagerClaims, context: Context, response: Response
) -> Property:
    """Create a property. A repeat with the same `id` updates it and keeps a saved gate code."""
    result = await run_in_threadpool(service.create_property, context.database, claims, body)
    context.event_hub.publish(claims.store_id, claims.code_version, PropertiesChangedEvent())
    if result.gate_code:
        context.event_hub.publish(
            claims.store_id, claims.code_version, GateCodeUpdatedEvent(gate_code=result.gate_code)
        )
    if not result.is_new:
        response.status_code = 200
    return result.property


@router.put(
    "/properties/{propertyId}",
    responses=describe_errors(*_WRITE_ERRORS, ErrorCode.OUTSIDE_DELIVERY_AREA),
)
async def update_property(
    property_id: PropertyId, body: PropertyUpdate, claims: ManagerClaims, context: Context
) -> Property:
    """Replace the property's fields. The gate code does not change."""
    updated_property = await run_in_threadpool(
        service.update_property, context.database, claims, property_id, body
    )
    context.event_hub.publish(claims.store_id, claims.code_version, PropertiesChangedEvent())
    return updated_property


@router.delete(
    "/properties/{propertyId}", status_code=204, responses=describe_errors(*_WRITE_ERRORS)
)
async def delete_property(property_id: PropertyId, claims: ManagerClaims, context: Context) -> None:
    """Mark the property as deleted."""
    await run_in_threadpool(service.delete_property, context.database, claims, property_id)
    context.event_hub.publish(claims.store_id, claims.code_version, PropertiesChangedEvent())
