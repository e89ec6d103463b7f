import subprocess
import sys
from pathlib import Path

import pytest

COMMITTED_OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_export_openapi_equals_committed_file(run_command, tmp_path):
    run_command("export-openapi", "--output", tmp_path / "openapi.json")

    assert (tmp_path / "openapi.json").read_text() == COMMITTED_OPENAPI_PATH.read_text()


@pytest.mark.parametrize("command", ["list-stores", "create-backup", "prune-images"])
def test_command_does_not_create_missing_data_directory(
    run_command, monkeypatch, tmp_path, command
):
    monkeypatch.setenv("GATEBOOK_DATA_DIRECTORY", str(tmp_path / "missing"))

    result = run_command(command)

    assert "check GATEBOOK_DATA_DIRECTORY" in result.stderr
    assert not (tmp_path / "missing").exists()


def test_serve_reports_data_directory_that_cannot_be_created(run_command, monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setenv("GATEBOOK_DATA_DIRECTORY", str(tmp_path / "file"))

    assert "GATEBOOK_DATA_DIRECTORY cannot be created" in run_command("serve").stderr


def test_serve_refuses_data_directory_of_running_server(run_command, context):
    assert "stop it first" in run_command("serve").stderr


def test_prune_images_prints_count(run_command):
    assert run_command("prune-images").stdout == "Deleted images: 0\n"


def test_boto3_and_celery_are_not_imported_by_default():
    script = "import sys, gatebook.cli; print({'boto3', 'celery'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "set()\n"
