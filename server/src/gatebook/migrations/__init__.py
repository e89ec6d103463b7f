"""Alembic migrations, which are the only source of the database schema."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.util import CommandError

from gatebook.errors import OperatorError


def build_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "gatebook:migrations")
    return config


def migrate_database(database_path: Path) -> None:
    """Create the database if necessary, and apply the pending migrations in one transaction."""
    if not database_path.exists():
        # SQLite gives the WAL file the mode of the database file.
        database_path.touch(mode=0o600)
    try:
        command.upgrade(build_alembic_config(database_path), "head")
    except CommandError as error:
        raise OperatorError(f"The database is from a newer release of Gatebook: {error}") from None
