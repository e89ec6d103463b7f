import sqlite3
import stat
from contextlib import closing

import pytest
from alembic import command
from sqlalchemy import event, select, text

from gatebook.config import Settings
from gatebook.data_directory import open_database
from gatebook.gate_codes.models import GateCodeRow
from gatebook.migrations import build_alembic_config
from tests.support.api import post_unlock

FIRST_REVISION_DATA = """
INSERT INTO stores VALUES ('{id}', 'North Store', 40, -100, 10, NULL, 'a', 'b', 1, 3, '{time}');
INSERT INTO properties VALUES
    ('{id}', '{id}', 'Sample Court', 'hotel', '1 Main St', '', '', NULL, NULL, '', NULL, 0, 1,
     '{time}');
INSERT INTO gate_codes VALUES ('{id}', '{id}', '#2', '#1', 2, 3, '{time}', '{id}');
""".format(id="a" * 32, time="2027-01-01 00:00:00.000000")


def explain_queries(database, send_request):
    """Return the query plans of the SELECT statements that `send_request` causes."""
    plans = []

    @event.listens_for(database.read_engine, "before_cursor_execute")
    def record_plan(_connection, cursor, statement, parameters, *_arguments):
        if statement.startswith("SELECT"):
            rows = cursor.connection.execute(f"EXPLAIN QUERY PLAN {statement}", parameters)
            plans.extend(row[-1] for row in rows)

    send_request().raise_for_status()
    return "\n".join(plans)


def test_migrations_agree_with_models(settings):
    # Raises if autogenerate finds a difference.
    command.check(build_alembic_config(settings.database_path))


def test_upgrade_from_first_revision_keeps_data(tmp_path):
    settings = Settings(data_directory=tmp_path)
    command.upgrade(build_alembic_config(settings.database_path), "0001")
    with closing(sqlite3.connect(settings.database_path)) as connection:
        connection.executescript(FIRST_REVISION_DATA)

    with open_database(settings) as database, database.begin_read() as session:
        row = session.scalars(select(GateCodeRow)).one()

    assert (row.code, row.previous_code, row.version) == ("#2", "#1", 2)


@pytest.mark.parametrize(
    ("pragma", "expected"), [("journal_mode", "wal"), ("synchronous", 2), ("foreign_keys", 1)]
)
def test_write_connection_sets_pragma(database, pragma, expected):
    with database.begin_write() as session:
        assert session.scalar(text(f"PRAGMA {pragma}")) == expected


def test_database_file_has_mode_0600(settings):
    assert stat.S_IMODE(settings.database_path.stat().st_mode) == 0o600


@pytest.mark.parametrize(
    ("path", "table"), [("/properties", "properties"), ("/gatecodes", "gate_codes")]
)
def test_since_query_uses_its_index(context, manager, path, table):
    manager.create_property(gateCode="#1")

    plans = explain_queries(context.database, lambda: manager.get(path, since=1))

    assert f"USING INDEX ix_{table}_store_id_revision (store_id=? AND revision>?)" in plans
    assert "SCAN" not in plans
    assert "TEMP B-TREE" not in plans


def test_unlock_makes_one_indexed_lookup(context, client, store):
    plans = explain_queries(context.database, lambda: post_unlock(client, store.access_code))

    assert plans == "SEARCH stores USING INDEX sqlite_autoindex_stores_2 (access_code_hash=?)"


def test_database_from_newer_release_is_refused(run_command, database):
    with database.begin_write() as session:
        session.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    assert "newer release" in run_command("list-stores").stderr
