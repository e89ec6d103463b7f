"""Installs the package outside the checkout: `pytest -m packaging`."""

import subprocess
import venv
from pathlib import Path

import pytest

from gatebook.config import Settings
from tests.support.api import post_unlock
from tests.support.servers import serve_in_process, start_command

PROJECT_DIRECTORY = Path(__file__).parents[1]

pytestmark = pytest.mark.packaging


def build_wheel(output_directory):
    subprocess.run(
        ["poetry", "build", "--format", "wheel", "--output", output_directory],
        cwd=PROJECT_DIRECTORY,
        check=True,
    )
    (wheel_path,) = output_directory.glob("*.whl")
    return wheel_path


def build_git_url(_output_directory):
    """Return the URL of the repository's last commit."""
    return f"git+{PROJECT_DIRECTORY.parent.as_uri()}#subdirectory={PROJECT_DIRECTORY.name}"


@pytest.mark.parametrize("build_requirement", [build_wheel, build_git_url], ids=["wheel", "git"])
def test_installed_package_migrates_creates_store_and_serves(tmp_path, build_requirement):
    venv.create(tmp_path / "venv", with_pip=True)
    script_directory = tmp_path / "venv" / "bin"
    requirement = build_requirement(tmp_path / "dist")
    subprocess.run([script_directory / "pip", "install", "--quiet", requirement], check=True)
    settings = Settings(data_directory=tmp_path / "data")
    executable = script_directory / "gatebook"
    log_path = tmp_path / "gatebook.log"
    arguments = [
        *("create-store", "--name", "North Store", "--access-code", "DRIVER1"),
        *("--latitude", "40", "--longitude", "-100", "--radius-km", "10"),
    ]

    with start_command(settings, arguments, log_path, executable=executable) as process:
        assert process.wait() == 0, log_path.read_text()

    with serve_in_process(settings, log_path, executable=executable) as (_process, client):
        assert post_unlock(client, "DRIVER1").status_code == 200
