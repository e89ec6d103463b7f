import sqlite3
from contextlib import closing
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZipFile

from gatebook.backups.archive import (
    DATABASE_MEMBER,
    IMAGE_MEMBER_PREFIX,
    MANIFEST_MEMBER,
    Manifest,
    format_current_time,
)
from gatebook.config import Settings
from gatebook.data_directory import lock_maintenance, require_database
from gatebook.errors import OperatorError
from gatebook.files import open_atomically
from gatebook.images.storage import ImageStorage
from gatebook.images.storage_factory import create_image_storage

_RETAINED_BACKUP_PATTERN = "gatebook-????????T??????.??????Z.zip"


@dataclass(frozen=True)
class ArchiveResult:
    image_paths: list[str]
    # The names of the properties whose map is not in the storage.
    incomplete_property_names: list[str]


def create_backup(settings: Settings, output_path: Path) -> None:
    """Write a backup to `output_path`. The server may be running.

    A missing map raises after the backup is written, so the gate codes are saved and no complete
    backup is displaced.
    """
    require_database(settings)
    if output_path.exists():
        raise OperatorError(f"{output_path} already exists")
    with lock_maintenance(settings):
        result = write_archive(settings, create_image_storage(settings), output_path)
    if names := result.incomplete_property_names:
        raise OperatorError(
            f"{output_path} was written without the maps of {len(names)} properties, which are "
            "missing from the image storage. Check the GATEBOOK_S3_* settings, or have a manager "
            f"replace the maps of: {', '.join(names[:10])}"
        )


def create_retained_backup(settings: Settings) -> Path:
    """Write a backup to the backup directory, and then delete those beyond the retention count."""
    directory = settings.effective_backup_directory
    output_path = directory / f"gatebook-{format_current_time()}.zip"
    create_backup(settings, output_path)
    earlier_paths = sorted(set(directory.glob(_RETAINED_BACKUP_PATTERN)) - {output_path})
    for path in earlier_paths[::-1][settings.backup_retention_count - 1 :]:
        path.unlink(missing_ok=True)
    return output_path


def write_archive(settings: Settings, storage: ImageStorage, output_path: Path) -> ArchiveResult:
    """Write the archive, or nothing on a failure. The caller holds the maintenance lock."""
    manifest = Manifest(format_version=1, created_at=datetime.now(UTC), image_paths=[])
    output_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with TemporaryDirectory(dir=output_path.parent, prefix=".") as temporary_directory:
        snapshot_path = Path(temporary_directory) / DATABASE_MEMBER
        _copy_database(settings.database_path, snapshot_path)
        with closing(sqlite3.connect(snapshot_path)) as snapshot:
            image_paths = [path for (path,) in snapshot.execute("SELECT path FROM images")]
            property_maps = snapshot.execute(
                "SELECT name, map_image_path FROM properties WHERE map_image_path IS NOT NULL"
            ).fetchall()
        with open_atomically(output_path) as file, ZipFile(file, "w") as archive:
            archive.write(snapshot_path, DATABASE_MEMBER, compress_type=ZIP_DEFLATED)
            for path in image_paths:
                # An upload that failed or is in progress has a row and no file.
                if (content := storage.read(path)) is not None:
                    archive.writestr(IMAGE_MEMBER_PREFIX + path, content)
                    manifest.image_paths.append(path)
            archive.writestr(MANIFEST_MEMBER, manifest.model_dump_json(indent=2))
    archived_paths = set(manifest.image_paths)
    names = sorted(name for name, path in property_maps if path not in archived_paths)
    return ArchiveResult(manifest.image_paths, names)


def check_database_integrity(connection: sqlite3.Connection) -> None:
    (result,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
    if result != "ok":
        raise sqlite3.DatabaseError(f"integrity_check failed: {result}")


def _copy_database(source_path: Path, snapshot_path: Path) -> None:
    """Copy one consistent snapshot."""
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(snapshot_path)) as snapshot,
    ):
        source.backup(snapshot)
        # A damaged database must not displace the intact backups.
        check_database_integrity(snapshot)
