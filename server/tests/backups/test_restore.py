import errno
import sqlite3
from contextlib import closing
from dataclasses import replace
from zipfile import ZipFile

import pytest

from gatebook.backups.create import create_retained_backup
from gatebook.backups.restore import restore_backup
from gatebook.data_directory import open_database
from tests.support.api import post_unlock, unlock_driver, unlock_manager
from tests.support.data import seed_store
from tests.support.servers import open_test_client, serve_in_process


@pytest.fixture
def store(settings):
    """A store, with no database connection left open."""
    with open_database(settings) as database:
        return seed_store(database)


@pytest.fixture
def backup_path(settings, store):
    """A backup that holds gate code #1111, which has since become #2222."""
    with open_test_client(settings) as client:
        manager = unlock_manager(client, store)
        property_id = manager.create_property(gateCode="#1111", mapImagePath=manager.create_image())
        backup_path = create_retained_backup(settings)
        manager.save_gate_code(property_id, "#2222", 1).raise_for_status()
    return backup_path


def read_gate_codes(settings, store):
    with open_test_client(settings) as client:
        return [record["code"] for record in unlock_driver(client, store).list_gate_codes()]


def rewrite_member(backup_path, member_suffix, content):
    """Replace the member whose name ends with `member_suffix`. `None` removes it."""
    with ZipFile(backup_path) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    with ZipFile(backup_path, "w") as archive:
        for name, original_content in members.items():
            if not name.endswith(member_suffix):
                archive.writestr(name, original_content)
            elif content is not None:
                archive.writestr(name, content)


def invert_byte(backup_path, marker, offset):
    """Invert the byte that is `offset` bytes after the last `marker`."""
    content = bytearray(backup_path.read_bytes())
    content[content.rindex(marker) + offset] ^= 0xFF
    backup_path.write_bytes(content)


DAMAGE_FUNCTIONS = {
    "empty file": lambda path: path.write_bytes(b""),
    "truncated file": lambda path: path.write_bytes(path.read_bytes()[:-500]),
    "corrupt image": lambda path: invert_byte(path, b"IDAT", 100),
    "corrupt directory offset": lambda path: invert_byte(path, b"PK\x05\x06", 18),
    "missing image": lambda path: rewrite_member(path, ".png", None),
    "missing manifest": lambda path: rewrite_member(path, ".json", None),
    "invalid manifest": lambda path: rewrite_member(path, ".json", b"{}"),
    "missing database": lambda path: rewrite_member(path, ".sqlite3", None),
    "empty database": lambda path: rewrite_member(path, ".sqlite3", b""),
    "corrupt database": lambda path: rewrite_member(path, ".sqlite3", b"x" * 4096),
}


def test_restore_returns_data_of_backup(run_command, settings, store, backup_path):
    run_command("restore-backup", backup_path)

    assert read_gate_codes(settings, store) == ["#1111"]


def test_restore_reports_that_codes_are_those_of_backup(run_command, backup_path):
    result = run_command("restore-backup", backup_path)

    assert "access and manager codes are now those of the backup" in result.stdout


def test_restore_returns_access_code_of_backup(settings, store, backup_path):
    with open_test_client(settings) as client:
        unlock_manager(client, store).replace_access_code("REPLACED1").raise_for_status()

    restore_backup(settings, backup_path)

    with open_test_client(settings) as client:
        assert post_unlock(client, store.access_code).status_code == 200
        assert post_unlock(client, "REPLACED1").status_code == 401


def test_restore_ends_earlier_sessions(settings, store, backup_path):
    with open_test_client(settings) as client:
        driver = unlock_driver(client, store)

    restore_backup(settings, backup_path)

    with open_test_client(settings) as client:
        assert replace(driver, client=client).get("/gatecodes").status_code == 401


def test_replaced_data_can_be_restored(settings, store, backup_path):
    result = restore_backup(settings, backup_path)

    restore_backup(settings, result.replaced_data_path)

    assert read_gate_codes(settings, store) == ["#2222"]


def test_restore_replaces_and_keeps_damaged_database(settings, store, backup_path):
    settings.database_path.write_bytes(b"damaged" * 1000)

    result = restore_backup(settings, backup_path)

    assert read_gate_codes(settings, store) == ["#1111"]
    assert (result.replaced_data_path / "gatebook.sqlite3").read_bytes() == b"damaged" * 1000


def test_restore_ignores_wal_of_killed_server(settings, store, backup_path, tmp_path):
    with serve_in_process(settings, tmp_path / "server.log") as (process, client):
        unlock_manager(client, store).create_property(gateCode="#3333")
        process.kill()

    restore_backup(settings, backup_path)

    assert read_gate_codes(settings, store) == ["#1111"]


def test_restore_is_refused_while_server_runs(run_command, settings, store, backup_path):
    with open_test_client(settings):
        result = run_command("restore-backup", backup_path)

    assert (result.exit_code, "stop it first" in result.stderr) == (1, True)
    assert read_gate_codes(settings, store) == ["#2222"]


@pytest.mark.parametrize("damage", DAMAGE_FUNCTIONS)
def test_damaged_backup_is_refused(run_command, settings, store, backup_path, damage):
    token_secret = settings.token_secret_path.read_bytes()
    DAMAGE_FUNCTIONS[damage](backup_path)

    result = run_command("restore-backup", backup_path)

    assert (result.exit_code, "damaged" in result.stderr) == (1, True)
    assert read_gate_codes(settings, store) == ["#2222"]
    assert settings.token_secret_path.read_bytes() == token_secret


def test_full_disk_is_not_reported_as_damaged_backup(run_command, backup_path, monkeypatch):
    def raise_disk_full(*_arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(ZipFile, "extractall", raise_disk_full)

    result = run_command("restore-backup", backup_path)

    assert result.stderr == f"Error: [Errno {errno.ENOSPC}] No space left on device\n"


def test_backup_from_newer_release_is_refused(run_command, settings, store, backup_path, tmp_path):
    with ZipFile(backup_path) as archive:
        archive.extract("gatebook.sqlite3", tmp_path)
    with closing(sqlite3.connect(tmp_path / "gatebook.sqlite3")) as connection, connection:
        connection.execute("UPDATE alembic_version SET version_num = '9999'")
    rewrite_member(backup_path, ".sqlite3", (tmp_path / "gatebook.sqlite3").read_bytes())

    result = run_command("restore-backup", backup_path)

    assert "newer release" in result.stderr
    assert read_gate_codes(settings, store) == ["#2222"]
