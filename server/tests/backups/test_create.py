import shutil
import sqlite3
import stat
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from pathlib import Path
from threading import Event
from zipfile import ZipFile

from gatebook.backups.create import create_retained_backup


def query_backup(backup_path, query):
    with ZipFile(backup_path) as archive:
        database_path = archive.extract("gatebook.sqlite3", backup_path.with_suffix(""))
    with closing(sqlite3.connect(database_path)) as connection:
        return connection.execute(query).fetchall()


def test_backup_holds_latest_save_of_running_server(run_command, manager):
    manager.create_property(gateCode="#1234")

    backup_path = Path(run_command("create-backup").stdout.strip())

    assert query_backup(backup_path, "SELECT code FROM gate_codes") == [("#1234",)]


def test_backup_during_writes_is_consistent(settings, manager):
    manager.create_property(gateCode="#1")
    stop_event = Event()

    def create_properties():
        while not stop_event.is_set():
            manager.create_property(gateCode="#1")

    with ThreadPoolExecutor(1) as executor:
        writer = executor.submit(create_properties)
        try:
            backup_paths = [create_retained_backup(settings) for _ in range(10)]
        finally:
            stop_event.set()
        writer.result()

    # Each transaction adds one property and one gate code, and so two revisions.
    query = """SELECT revision, (SELECT 2 * count(*) FROM properties),
        (SELECT 2 * count(*) FROM gate_codes) FROM stores"""
    for backup_path in backup_paths:
        (counts,) = query_backup(backup_path, query)
        assert len(set(counts)) == 1


def test_backup_has_mode_0600(settings):
    assert stat.S_IMODE(create_retained_backup(settings).stat().st_mode) == 0o600


def test_backup_excludes_token_secret(settings, context):
    with ZipFile(create_retained_backup(settings)) as archive:
        assert sorted(archive.namelist()) == ["gatebook.sqlite3", "manifest.json"]


def test_retention_keeps_newest_backups(settings):
    settings.backup_retention_count = 2

    backup_paths = [create_retained_backup(settings) for _ in range(4)]

    assert sorted(settings.effective_backup_directory.iterdir()) == backup_paths[2:]


def test_retention_keeps_backup_named_by_operator(run_command, settings):
    settings.backup_retention_count = 1
    named_path = settings.effective_backup_directory / "gatebook-before-upgrade.zip"
    run_command("create-backup", "--output", named_path)

    create_retained_backup(settings)

    assert named_path.exists()


def test_damaged_database_does_not_displace_backup(run_command, settings, monkeypatch):
    monkeypatch.setenv("GATEBOOK_BACKUP_RETENTION_COUNT", "1")
    intact_backup_path = create_retained_backup(settings)
    content = settings.database_path.read_bytes()
    settings.database_path.write_bytes(content[:-4096] + b"\xff" * 4096)

    result = run_command("create-backup")

    assert result.exit_code == 1
    assert list(settings.effective_backup_directory.iterdir()) == [intact_backup_path]


def test_backup_does_not_overwrite_existing_file(run_command, tmp_path):
    output_path = tmp_path / "backup.zip"
    output_path.write_text("existing")

    result = run_command("create-backup", "--output", output_path)

    assert "already exists" in result.stderr
    assert output_path.read_text() == "existing"


def test_missing_map_is_reported_by_property_name(run_command, settings, manager):
    manager.create_property(name="Elm Court", mapImagePath=manager.create_image())
    shutil.rmtree(settings.image_directory)

    result = run_command("create-backup")

    assert (result.exit_code, "Elm Court" in result.stderr) == (1, True)


def test_backup_without_a_map_is_kept_beside_complete_backup(
    run_command, settings, manager, monkeypatch
):
    monkeypatch.setenv("GATEBOOK_BACKUP_RETENTION_COUNT", "1")
    manager.create_property(mapImagePath=manager.create_image())
    create_retained_backup(settings)
    shutil.rmtree(settings.image_directory)

    run_command("create-backup")

    assert len(list(settings.effective_backup_directory.iterdir())) == 2


def test_missing_image_that_no_property_refers_to_is_ignored(run_command, settings, manager):
    manager.create_image()
    shutil.rmtree(settings.image_directory)

    assert run_command("create-backup").exit_code == 0
