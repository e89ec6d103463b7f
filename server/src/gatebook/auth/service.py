import secrets
from dataclasses import replace
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatebook.auth.schemas import DeliveryArea, Role, SessionResponse, UnlockResponse
from gatebook.auth.tokens import Claims, InvalidSessionError, TokenCodec
from gatebook.database import Database
from gatebook.errors import ApiError, ErrorCode
from gatebook.stores.models import StoreRow


def get_authorized_store(session: Session, claims: Claims) -> StoreRow:
    """Return the token's store. Every authenticated transaction starts with this check."""
    store = session.get(StoreRow, claims.store_id)
    if store is None or store.code_version != claims.code_version:
        raise InvalidSessionError("The token's codeVersion is outdated")
    return store


def verify_session(database: Database, claims: Claims) -> None:
    with database.begin_read() as session:
        get_authorized_store(session, claims)


def unlock_store(database: Database, access_code_hash: str) -> Claims:
    with database.begin_read() as session:
        store = session.scalar(select(StoreRow).filter_by(access_code_hash=access_code_hash))
        if store is None:
            raise ApiError(ErrorCode.UNKNOWN_ACCESS_CODE, "No store has this access code")
        return Claims(uuid4(), store.id, Role.DRIVER, store.code_version)


def unlock_manager(database: Database, claims: Claims, manager_code_hash: str) -> Claims:
    with database.begin_read() as session:
        store = get_authorized_store(session, claims)
        if not secrets.compare_digest(store.manager_code_hash, manager_code_hash):
            raise ApiError(ErrorCode.WRONG_MANAGER_CODE, "This is not the store's manager code")
    return replace(claims, role=Role.MANAGER)


def issue_token(token_codec: TokenCodec, claims: Claims) -> UnlockResponse:
    return UnlockResponse(
        token=token_codec.encode(claims),
        user_id=claims.user_id,
        store_id=claims.store_id,
        role=claims.role,
        code_version=claims.code_version,
    )


def renew_session(database: Database, token_codec: TokenCodec, claims: Claims) -> SessionResponse:
    with database.begin_read() as session:
        store = get_authorized_store(session, claims)
        return SessionResponse(
            **dict(issue_token(token_codec, claims)),
            store_name=store.name,
            delivery_area=DeliveryArea(
                lat=store.latitude, lng=store.longitude, radius_km=store.radius_km
            ),
        )
