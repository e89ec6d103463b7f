import os
import shutil
import sys
from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient

from gatebook.app import create_app
from gatebook.cli import main
from gatebook.config import ENV_PREFIX, Settings
from gatebook.context import open_server_context
from gatebook.data_directory import open_database
from tests.support.api import unlock_driver, unlock_manager
from tests.support.data import create_database, seed_store
from tests.support.servers import serve_in_thread


@pytest.fixture(scope="session", autouse=True)
def isolate_environment():
    """Keep the developer's own settings, and AWS's metadata service, out of the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in list(os.environ):
            if name.startswith((ENV_PREFIX, "AWS_")) and not name.startswith("GATEBOOK_TEST_"):
                monkeypatch.delenv(name)
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield


@pytest.fixture(scope="session")
def template_directory(tmp_path_factory):
    """A migrated data directory in which hashing is cheap."""
    directory = tmp_path_factory.mktemp("template")
    create_database(Settings(data_directory=directory), hash_rounds=1000)
    return directory


@pytest.fixture
def data_directory(template_directory, tmp_path):
    return shutil.copytree(template_directory, tmp_path / "data")


@pytest.fixture
def settings(data_directory):
    return Settings(data_directory=data_directory)


@pytest.fixture
def database(settings):
    with open_database(settings) as database:
        yield database


@pytest.fixture
def context(settings):
    with open_server_context(settings) as context:
        yield context


@pytest.fixture
def client(context):
    with TestClient(create_app(context)) as client:
        yield client


@pytest.fixture
def live_client(context, settings):
    with serve_in_thread(context, settings) as client:
        yield client


@pytest.fixture
def store(database):
    return seed_store(database)


@pytest.fixture
def other_store(database):
    return seed_store(database, "DRIVER2", "MANAGER2", name="South Store")


@pytest.fixture
def driver(client, store):
    return unlock_driver(client, store)


@pytest.fixture
def manager(client, store):
    return unlock_manager(client, store)


@pytest.fixture
def other_manager(client, other_store):
    return unlock_manager(client, other_store)


@pytest.fixture
def property_id(manager):
    """A property with no gate code."""
    return manager.create_property()


@dataclass(frozen=True)
class CommandResult:
    exit_code: int
    stdout: str
    stderr: str

    def get_value(self, label):
        """Return the text after `label: ` in the output."""
        return self.stdout.partition(f"{label}: ")[2].splitlines()[0]


@pytest.fixture
def run_command(data_directory, monkeypatch, capsys):
    monkeypatch.setenv("GATEBOOK_DATA_DIRECTORY", str(data_directory))

    def run_command(*arguments):
        monkeypatch.setattr(sys, "argv", ["gatebook", *map(str, arguments)])
        capsys.readouterr()
        with pytest.raises(SystemExit) as exit_info:
            main()
        return CommandResult(exit_info.value.code, *capsys.readouterr())

    return run_command
