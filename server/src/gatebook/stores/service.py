from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatebook.auth.hashing import CodeHasher
from gatebook.auth.service import get_authorized_store
from gatebook.auth.tokens import Claims
from gatebook.database import Database
from gatebook.errors import ApiError, ErrorCode, OperatorError
from gatebook.properties.models import PropertyRow
from gatebook.stores.delivery_area import is_outside_delivery_area
from gatebook.stores.models import StoreRow
from gatebook.stores.schemas import StoreCodes, StoreDetails


def create_store(
    database: Database, code_hasher: CodeHasher, details: StoreDetails, codes: StoreCodes
) -> UUID:
    access_code_hash = code_hasher.hash_code(codes.access_code)
    manager_code_hash = code_hasher.hash_code(codes.manager_code)
    store_id = uuid4()
    with database.begin_write() as session:
        _check_access_code_is_unused(session, access_code_hash, manager_code_hash)
        session.add(
            StoreRow(
                **details.model_dump(),
                id=store_id,
                access_code_hash=access_code_hash,
                manager_code_hash=manager_code_hash,
                code_version=1,
                revision=0,
                created_at=datetime.now(UTC),
            )
        )
    return store_id


def list_stores(database: Database) -> Sequence[StoreRow]:
    with database.begin_read() as session:
        return session.scalars(select(StoreRow).order_by(StoreRow.name)).all()


def get_store_details(database: Database, store_id: UUID) -> StoreDetails:
    with database.begin_read() as session:
        return StoreDetails.model_validate(_get_store(session, store_id))


def update_store(database: Database, store_id: UUID, changes: Mapping[str, object]) -> None:
    """Apply `changes`, which maps names of `StoreDetails` fields to their new values."""
    with database.begin_write() as session:
        store = _get_store(session, store_id)
        details = StoreDetails.model_validate(
            {**dict(StoreDetails.model_validate(store)), **changes}
        )
        for name, value in details:
            setattr(store, name, value)
        _check_properties_are_in_delivery_area(session, store)


def reset_manager_code(
    database: Database, code_hasher: CodeHasher, store_id: UUID, manager_code: str
) -> None:
    """Replace the manager code and end every session of the store."""
    manager_code_hash = code_hasher.hash_code(manager_code)
    with database.begin_write() as session:
        store = _get_store(session, store_id)
        if manager_code_hash == store.access_code_hash:
            raise OperatorError("The manager code must differ from the access code")
        store.manager_code_hash = manager_code_hash
        store.code_version += 1


def reset_access_code(
    database: Database, code_hasher: CodeHasher, store_id: UUID, access_code: str
) -> None:
    """Replace the access code without a manager's session, and end every session of the store."""
    access_code_hash = code_hasher.hash_code(access_code)
    with database.begin_write() as session:
        _set_access_code(session, _get_store(session, store_id), access_code_hash)


def replace_access_code(database: Database, claims: Claims, access_code_hash: str) -> Claims:
    """End every session of the store, and return `claims` with the new `code_version`."""
    with database.begin_write() as session:
        store = get_authorized_store(session, claims)
        _set_access_code(session, store, access_code_hash)
        return replace(claims, code_version=store.code_version)


def get_code_versions(database: Database, store_ids: Iterable[UUID]) -> dict[UUID, int]:
    with database.begin_read() as session:
        query = select(StoreRow.id, StoreRow.code_version).where(StoreRow.id.in_(store_ids))
        return dict(session.execute(query).all())


def _get_store(session: Session, store_id: UUID) -> StoreRow:
    store = session.get(StoreRow, store_id)
    if store is None:
        raise OperatorError(f"No store has the id {store_id}; list-stores prints the ids")
    return store


def _set_access_code(session: Session, store: StoreRow, access_code_hash: str) -> None:
    _check_access_code_is_unused(session, access_code_hash, store.manager_code_hash)
    store.access_code_hash = access_code_hash
    store.code_version += 1


def _check_access_code_is_unused(
    session: Session, access_code_hash: str, manager_code_hash: str
) -> None:
    if access_code_hash == manager_code_hash:
        raise ApiError(
            ErrorCode.ACCESS_CODE_IN_USE, "The access code must differ from the manager code"
        )
    if session.scalar(select(StoreRow.id).filter_by(access_code_hash=access_code_hash)):
        raise ApiError(ErrorCode.ACCESS_CODE_IN_USE, "The access code is already in use")


def _check_properties_are_in_delivery_area(session: Session, store: StoreRow) -> None:
    rows = session.scalars(select(PropertyRow).filter_by(store_id=store.id, deleted=False))
    names = sorted(row.name for row in rows if is_outside_delivery_area(store, row.lat, row.lng))
    if names:
        raise OperatorError(
            f"The delivery area would exclude {len(names)} of the store's properties, which a "
            f"manager must delete or move first: {', '.join(names[:10])}"
        )
