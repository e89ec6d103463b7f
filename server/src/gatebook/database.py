"""The SQLite engine, its transactions and the declarative base."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import (
    URL,
    DateTime,
    Dialect,
    Engine,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
)
from sqlalchemy.orm import DeclarativeBase, Session

# A request can wait this long for a connection and again for SQLite's lock. The sum is below the
# app's 10 s timeout.
BUSY_TIMEOUT_SECONDS = 4.0
# Queries contend for the GIL, so more connections add memory and no throughput.
READ_POOL_SIZE = 4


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

    def __init__(self, path: Path) -> None:
        self.read_engine = _create_engine(path, READ_POOL_SIZE)
        # SQLite has one writer at a time. Writers queue for this one connection, because SQLite's
        # own busy handler polls with growing sleeps and can starve one of them.
        self.write_engine = _create_engine(path, 1)

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Yield a session whose queries all see one snapshot."""
        with self.read_engine.connect() as connection, Session(connection) as session:
            connection.exec_driver_sql("BEGIN")
            yield session

    @contextmanager
    def begin_write(self) -> Iterator[Session]:
        """Yield a session that holds the write lock, and commit durably on exit.

        The lock is taken first, because a deferred transaction that has read fails on its first
        write, regardless of the busy timeout, if another one has committed meanwhile.
        """
        with self.write_engine.connect() as connection, Session(connection) as session:
            connection.exec_driver_sql("BEGIN IMMEDIATE")
            yield session
            session.flush()
            connection.commit()

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


def _create_engine(path: Path, pool_size: int) -> Engine:
    engine = create_engine(
        URL.create("sqlite", database=str(path)),
        connect_args={"isolation_level": None, "timeout": BUSY_TIMEOUT_SECONDS},
        hide_parameters=True,
        max_overflow=0,
        pool_size=pool_size,
        pool_timeout=BUSY_TIMEOUT_SECONDS,
    )
    event.listen(engine, "connect", _configure_connection)
    return engine


def _configure_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
