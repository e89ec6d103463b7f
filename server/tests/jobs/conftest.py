import pytest

from tests.support.data import seed_store
from tests.support.smtp import SmtpServer


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture
def store(database):
    return seed_store(database, name="Café Nord", contact_email="owner@example.com")
