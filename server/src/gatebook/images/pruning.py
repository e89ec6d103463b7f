from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, select

from gatebook.config import Settings
from gatebook.data_directory import lock_maintenance, open_database, require_database
from gatebook.database import Database
from gatebook.images.models import ImageRow
from gatebook.images.storage_factory import create_image_storage
from gatebook.properties.models import PropertyRow

PRUNING_DELAY = timedelta(days=7)


def prune_images(settings: Settings) -> int:
    """Delete the images that no property has referred to for a week, and return their count."""
    require_database(settings)
    storage = create_image_storage(settings)
    image_count = 0
    with lock_maintenance(settings), open_database(settings) as database:
        # The row goes first, so no property can start to refer to a file that is being deleted.
        while path := _delete_expired_row(database):
            storage.delete(path)
            image_count += 1
    return image_count


def _delete_expired_row(database: Database) -> str | None:
    with database.begin_write() as session:
        row = session.scalar(
            select(ImageRow)
            .where(ImageRow.last_used_at < datetime.now(UTC) - PRUNING_DELAY)
            .where(~exists().where(PropertyRow.map_image_path == ImageRow.path))
            .limit(1)
        )
        if row is None:
            return None
        session.delete(row)
        return row.path
