"""The SQLite engine, its transactions and the declarative base."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Dialect,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
)
from sqlalchemy.orm import DeclarativeBase, Session

BUSY_TIMEOUT_SECONDS = 5.0
# Equal to the size of AnyIO's default thread pool, so a request never waits for a connection.
POOL_SIZE = 40


class UtcDateTime(TypeDecorator[datetime]):
    """Stores UTC and restores the offset, which SQLite drops."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class Base(DeclarativeBase):
    # Alembic can alter a SQLite constraint only if it has a name.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: UtcDateTime}  # noqa: RUF012


class Database:
    """Opens transactions. Open and close each one inside a single synchronous function."""

    def __init__(self, path: Path, busy_timeout_seconds: float = BUSY_TIMEOUT_SECONDS) -> None:
        self.engine = create_engine(
            URL.create("sqlite", database=str(path)),
            connect_args={"isolation_level": None, "timeout": busy_timeout_seconds},
            hide_parameters=True,
            pool_size=POOL_SIZE,
            pool_use_lifo=True,
        )
        event.listen(self.engine, "connect", _configure_connection)

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Yield a session whose queries all see one snapshot."""
        with self._begin("BEGIN") as connection, Session(connection) as session:
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Yield a session that holds the write lock, and commit durably on exit.

        The lock is taken first, because a deferred transaction that has read fails on its first
        write, regardless of the busy timeout, if another one has committed meanwhile.
        """
        with self._begin("BEGIN IMMEDIATE") as connection, Session(connection) as session:
            yield session
            session.flush()
            connection.commit()

    def close(self) -> None:
        self.engine.dispose()

    @contextmanager
    def _begin(self, begin_statement: str) -> Iterator[Connection]:
        with self.engine.connect() as connection:
            connection.exec_driver_sql(begin_statement)
            yield connection


def _configure_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
