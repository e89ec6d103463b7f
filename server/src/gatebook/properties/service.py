from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatebook.auth.service import get_authorized_store
from gatebook.auth.tokens import Claims
from gatebook.database import Database
from gatebook.errors import ApiError, ErrorCode
from gatebook.gate_codes.schemas import GateCode
from gatebook.gate_codes.service import save_initial_gate_code
from gatebook.images.service import find_image, mark_image_used
from gatebook.properties.models import PropertyRow
from gatebook.properties.queries import get_active_property
from gatebook.properties.schemas import Property, PropertyCreate, PropertyList, PropertyUpdate
from gatebook.stores.delivery_area import is_outside_delivery_area
from gatebook.stores.models import StoreRow

MAX_PROPERTY_COUNT = 5000

# Plain columns load faster than mapped objects, and in less memory.
_RESPONSE_COLUMNS = [getattr(PropertyRow, name) for name in Property.model_fields]


@dataclass(frozen=True)
class CreateResult:
    property: Property
    is_new: bool
    gate_code: GateCode | None


def list_properties(database: Database, claims: Claims, since: int) -> PropertyList:
    with database.begin_read() as session:
        store = get_authorized_store(session, claims)
        if since == store.revision:
            return PropertyList(properties=[], cursor=since)
        rows = session.execute(
            select(*_RESPONSE_COLUMNS)
            .where(PropertyRow.store_id == store.id, PropertyRow.revision > since)
            .order_by(PropertyRow.revision)
        )
        properties = [Property.model_validate(row._asdict()) for row in rows.all()]
        return PropertyList(properties=properties, cursor=store.revision)


def create_property(database: Database, claims: Claims, fields: PropertyCreate) -> CreateResult:
    with database.begin_write() as session:
        store = get_authorized_store(session, claims)
        is_new = session.get(PropertyRow, fields.id) is None
        if is_new:
            _check_property_count(session, store)
            row = PropertyRow(id=fields.id, store_id=store.id, deleted=False)
        else:
            row = get_active_property(session, store, fields.id)
        _save_fields(session, store, row, fields)
        gate_code = save_initial_gate_code(session, store, row.id, fields.gate_code, claims.user_id)
        return CreateResult(Property.model_validate(row), is_new, gate_code)


def update_property(
    database: Database, claims: Claims, property_id: UUID, fields: PropertyUpdate
) -> Property:
    with database.begin_write() as session:
        store = get_authorized_store(session, claims)
        row = get_active_property(session, store, property_id)
        _save_fields(session, store, row, fields)
        return Property.model_validate(row)


def delete_property(database: Database, claims: Claims, property_id: UUID) -> None:
    with database.begin_write() as session:
        store = get_authorized_store(session, claims)
        row = get_active_property(session, store, property_id)
        mark_image_used(session, row.map_image_path)
        row.map_image_path = None
        row.deleted = True
        _mark_changed(store, row)


def _check_property_count(session: Session, store: StoreRow) -> None:
    query = (
        select(func.count()).select_from(PropertyRow).filter_by(store_id=store.id, deleted=False)
    )
    if session.execute(query).scalar_one() >= MAX_PROPERTY_COUNT:
        raise ApiError(
            ErrorCode.PROPERTY_LIMIT_REACHED,
            f"A store holds at most {MAX_PROPERTY_COUNT} properties",
        )


def _validate_fields(session: Session, store: StoreRow, fields: PropertyUpdate) -> None:
    if is_outside_delivery_area(store, fields.lat, fields.lng):
        raise ApiError(
            ErrorCode.OUTSIDE_DELIVERY_AREA,
            f"lat and lng must be within {store.radius_km:g} km of the delivery area's center",
            field="lat",
        )
    if fields.map_image_path is not None and not find_image(session, store, fields.map_image_path):
        raise ApiError(
            ErrorCode.INVALID_FIELD,
            "mapImagePath: Path must name an image that this store uploaded",
            field="mapImagePath",
        )


def _save_fields(
    session: Session, store: StoreRow, row: PropertyRow, fields: PropertyUpdate
) -> None:
    _validate_fields(session, store, fields)
    mark_image_used(session, row.map_image_path)
    for name in PropertyUpdate.model_fields:
        setattr(row, name, getattr(fields, name))
    _mark_changed(store, row)
    session.add(row)
    session.flush()


def _mark_changed(store: StoreRow, row: PropertyRow) -> None:
    row.revision = store.increment_revision()
    row.updated_at = datetime.now(UTC)
