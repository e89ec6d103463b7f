from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatebook.auth.service import get_authorized_store
from gatebook.auth.tokens import Claims
from gatebook.database import Database
from gatebook.errors import ApiError, ErrorCode
from gatebook.gate_codes.models import GateCodeRow
from gatebook.gate_codes.schemas import GateCode, GateCodeConflict, GateCodeList, GateCodeUpdate
from gatebook.properties.models import PropertyRow
from gatebook.properties.queries import get_active_property
from gatebook.stores.models import StoreRow

# Plain columns load faster than mapped objects, and in less memory.
_RESPONSE_COLUMNS = [getattr(GateCodeRow, name) for name in GateCode.model_fields]


class VersionConflictError(ApiError):
    def __init__(self, row: GateCodeRow, base_version: int) -> None:
        super().__init__(
            ErrorCode.VERSION_CONFLICT,
            f"baseVersion is {base_version}, but the stored version is {row.version}",
        )
        self._record = {name: getattr(row, name) for name in GateCode.model_fields}

    def build_body(self) -> GateCodeConflict:
        return GateCodeConflict(error_code=self.error_code, message=self.message, **self._record)


def list_gate_codes(database: Database, claims: Claims, since: int) -> GateCodeList:
    with database.begin_read() as session:
        store = get_authorized_store(session, claims)
        if since == store.revision:
            return GateCodeList(gate_codes=[], cursor=since)
        rows = session.execute(
            select(*_RESPONSE_COLUMNS)
            .join(PropertyRow, PropertyRow.id == GateCodeRow.property_id)
            .where(GateCodeRow.store_id == store.id, GateCodeRow.revision > since)
            .where(~PropertyRow.deleted)
            .order_by(GateCodeRow.revision)
        )
        gate_codes = [GateCode.model_validate(row._asdict()) for row in rows.all()]
        return GateCodeList(gate_codes=gate_codes, cursor=store.revision)


def update_gate_code(
    database: Database, claims: Claims, property_id: UUID, update: GateCodeUpdate
) -> GateCode:
    # The transaction holds the write lock, so no save can come between the check and the write.
    with database.begin_write() as session:
        store = get_authorized_store(session, claims)
        get_active_property(session, store, property_id)
        row = _get_current_row(session, store, property_id)
        if row.version != update.base_version:
            raise VersionConflictError(row, update.base_version)
        return _save_code(session, store, row, update.code, claims.user_id)


def save_initial_gate_code(
    session: Session, store: StoreRow, property_id: UUID, code: str, user_id: UUID
) -> GateCode | None:
    """Save `code` as version 1. Return `None` if it is blank or the property already has one."""
    row = _get_current_row(session, store, property_id)
    if not code or row.version > 0:
        return None
    return _save_code(session, store, row, code, user_id)


def _get_current_row(session: Session, store: StoreRow, property_id: UUID) -> GateCodeRow:
    """Return the stored row, or a transient one at version 0."""
    return session.get(GateCodeRow, property_id) or GateCodeRow(
        property_id=property_id, store_id=store.id, code="", version=0
    )


def _save_code(
    session: Session, store: StoreRow, row: GateCodeRow, code: str, user_id: UUID
) -> GateCode:
    history = (row.code, row.previous_code, row.earlier_code)
    different_codes = (old_code for old_code in history if old_code and old_code != code)
    row.previous_code = next(different_codes, None)
    row.earlier_code = next(different_codes, None)
    row.code = code
    row.version += 1
    row.revision = store.increment_revision()
    row.updated_at = datetime.now(UTC)
    row.updated_by = user_id
    session.add(row)
    return GateCode.model_validate(row)
