import errno
import shutil
import sqlite3
import zlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import BadZipFile, ZipFile

from pydantic import ValidationError

from gatebook.auth.tokens import write_token_secret
from gatebook.backups.archive import (
    DATABASE_MEMBER,
    IMAGE_MEMBER_PREFIX,
    MANIFEST_MEMBER,
    Manifest,
    format_current_time,
)
from gatebook.backups.create import check_database_integrity, write_archive
from gatebook.config import Settings
from gatebook.data_directory import lock_maintenance, lock_server
from gatebook.errors import OperatorError
from gatebook.files import open_atomically
from gatebook.images.storage import ImageStorage
from gatebook.images.storage_factory import create_image_storage
from gatebook.migrations import migrate_database

_DAMAGE_ERRORS = (
    BadZipFile,
    EOFError,
    KeyError,
    OSError,
    RuntimeError,
    UnicodeDecodeError,
    sqlite3.Error,
    zlib.error,
)


@dataclass(frozen=True)
class RestoreResult:
    backup_created_at: datetime
    replaced_data_path: Path | None


def restore_backup(settings: Settings, backup_path: Path) -> RestoreResult:
    """Replace the data with the backup's and end every session. The server must be stopped."""
    storage = create_image_storage(settings)
    with (
        lock_server(settings),
        lock_maintenance(settings),
        TemporaryDirectory(dir=settings.data_directory, prefix=".") as temporary_directory,
    ):
        staging_directory = Path(temporary_directory)
        manifest = _extract_backup(backup_path, staging_directory)
        replaced_data_path, replaced_image_paths = _save_current_data(settings, storage)

        # Image paths are immutable, so these writes change no image of the current database.
        for path in manifest.image_paths:
            storage.write(path, (staging_directory / IMAGE_MEMBER_PREFIX / path).read_bytes())
        # The secret changes first, so an interruption cannot leave an old token valid on new data.
        write_token_secret(settings.token_secret_path)
        _replace_database(settings.database_path, staging_directory / DATABASE_MEMBER)
        for path in set(replaced_image_paths) - set(manifest.image_paths):
            storage.delete(path)
    return RestoreResult(manifest.created_at, replaced_data_path)


def _extract_backup(backup_path: Path, staging_directory: Path) -> Manifest:
    """Extract, verify and migrate the backup. Extraction checks each member's CRC."""
    database_path = staging_directory / DATABASE_MEMBER
    with _report_damage(backup_path):
        with ZipFile(backup_path) as archive:
            manifest = Manifest.model_validate_json(archive.read(MANIFEST_MEMBER))
            image_members = [IMAGE_MEMBER_PREFIX + path for path in manifest.image_paths]
            archive.extractall(staging_directory, [DATABASE_MEMBER, *image_members])
        with closing(sqlite3.connect(database_path)) as connection:
            check_database_integrity(connection)
            # An empty file and another program's database both pass the integrity check.
            connection.execute("SELECT version_num FROM alembic_version")
    migrate_database(database_path)
    return manifest


@contextmanager
def _report_damage(backup_path: Path) -> Iterator[None]:
    try:
        yield
    except ValidationError:
        raise OperatorError(
            f"{backup_path} has a manifest that is damaged or from a newer release; "
            "nothing was changed"
        ) from None
    except _DAMAGE_ERRORS as error:
        # A damaged offset gives EINVAL, and a damaged stream no errno. A full disk is not damage.
        if isinstance(error, OSError) and error.errno not in (errno.EINVAL, None):
            raise
        raise OperatorError(
            f"{backup_path} is damaged or is not a Gatebook backup ({error}); nothing was changed"
        ) from None


def _save_current_data(settings: Settings, storage: ImageStorage) -> tuple[Path | None, list[str]]:
    """Keep what the restore replaces. Return its location and the image paths that it holds."""
    if not settings.database_path.exists():
        return None, []
    name = f"before-restore-{format_current_time()}"
    archive_path = settings.effective_backup_directory / f"{name}.zip"
    try:
        return archive_path, write_archive(settings, storage, archive_path).image_paths
    except sqlite3.DatabaseError:
        # A damaged database is kept byte for byte, and its images stay in the storage.
        directory = settings.effective_backup_directory / name
        directory.mkdir(mode=0o700)
        for path in settings.data_directory.glob(f"{settings.database_path.name}*"):
            shutil.copy(path, directory)
        return directory, []


def _replace_database(database_path: Path, restored_path: Path) -> None:
    with restored_path.open("rb") as source, open_atomically(database_path) as destination:
        shutil.copyfileobj(source, destination)
        # SQLite would apply the replaced database's WAL to the restored one.
        for suffix in ("-wal", "-shm"):
            database_path.with_name(database_path.name + suffix).unlink(missing_ok=True)
