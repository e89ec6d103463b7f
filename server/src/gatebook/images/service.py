from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from gatebook.auth.service import get_authorized_store, verify_session
from gatebook.auth.tokens import Claims
from gatebook.database import Database
from gatebook.errors import ApiError, ErrorCode
from gatebook.images.models import ImageRow
from gatebook.images.storage import ImageStorage
from gatebook.images.validation import prepare_image
from gatebook.stores.models import StoreRow


def store_image(
    database: Database,
    storage: ImageStorage,
    claims: Claims,
    content: bytes,
    declared_media_type: str | None,
) -> str:
    """Validate and store an upload, and return its new path."""
    verify_session(database, claims)
    content, image_type = prepare_image(content, declared_media_type)
    path = f"{uuid4().hex}.{image_type.extension}"
    # The row comes first: pruning removes a row whose write failed, but finds no file without one.
    with database.begin_write() as session:
        session.add(
            ImageRow(
                path=path,
                store_id=claims.store_id,
                media_type=image_type.media_type,
                last_used_at=datetime.now(UTC),
            )
        )
    storage.write(path, content)
    return path


def read_image(
    database: Database, storage: ImageStorage, claims: Claims, path: str
) -> tuple[bytes, str]:
    """Return the image's content and media type."""
    with database.begin_read() as session:
        row = find_image(session, get_authorized_store(session, claims), path)
    content = storage.read(row.path) if row else None
    if row is None or content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No image has this path")
    return content, row.media_type


def find_image(session: Session, store: StoreRow, path: str) -> ImageRow | None:
    row = session.get(ImageRow, path)
    return row if row and row.store_id == store.id else None


def mark_image_used(session: Session, path: str | None) -> None:
    """Restart the image's pruning delay. Call it before a property stops referring to `path`."""
    if path is not None:
        session.get_one(ImageRow, path).last_used_at = datetime.now(UTC)
