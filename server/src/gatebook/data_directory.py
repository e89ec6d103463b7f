"""Opens the data directory, and coordinates the processes that share it."""

from collections.abc import Iterator
from contextlib import closing, contextmanager

from filelock import FileLock, Timeout

from gatebook.config import Settings
from gatebook.database import Database
from gatebook.errors import OperatorError
from gatebook.migrations import migrate_database


def create_data_directory(settings: Settings) -> None:
    try:
        settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    except OSError as error:
        raise OperatorError(f"GATEBOOK_DATA_DIRECTORY cannot be created: {error}") from None


def require_database(settings: Settings) -> None:
    if not settings.database_path.exists():
        raise OperatorError(
            f"{settings.database_path} does not exist; "
            "check GATEBOOK_DATA_DIRECTORY, or run create-store first"
        )


@contextmanager
def open_database(settings: Settings, *, create: bool = False) -> Iterator[Database]:
    """Yield the migrated database. A missing one is an error unless `create` is true."""
    if create:
        create_data_directory(settings)
    else:
        require_database(settings)
    with FileLock(settings.data_directory / "migration.lock"):
        migrate_database(settings.database_path)
    with closing(Database(settings.database_path)) as database:
        yield database


@contextmanager
def lock_server(settings: Settings) -> Iterator[None]:
    """Exclude a running server, or fail.

    Live events and the rate limit are in process memory, so one server runs at a time. A restore
    takes this lock because it replaces the files that a server holds open.
    """
    create_data_directory(settings)
    try:
        lock = FileLock(settings.data_directory / "server.lock").acquire(blocking=False)
    except Timeout:
        raise OperatorError(
            f"A server or a restore is running on {settings.data_directory}; stop it first"
        ) from None
    with lock:
        yield


@contextmanager
def lock_maintenance(settings: Settings) -> Iterator[None]:
    """Serialize backups, restores and pruning, so no image is deleted during a backup."""
    with FileLock(settings.data_directory / "maintenance.lock"):
        yield
