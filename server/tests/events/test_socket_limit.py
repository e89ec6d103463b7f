import pytest
from websockets.exceptions import InvalidStatus

from gatebook.events import router, socket_limit
from tests.support.api import build_forwarded_header
from tests.support.servers import TIMEOUT_SECONDS, wait_until
from tests.support.sockets import connect_socket, receive_close_code, receive_event, subscribe


@pytest.fixture(autouse=True)
def low_limits(monkeypatch):
    monkeypatch.setattr(socket_limit, "MAX_SOCKET_COUNT", 2)
    monkeypatch.setattr(socket_limit, "MAX_SOCKET_COUNT_PER_ADDRESS", 1)
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr(router, "CLOSE_HANDSHAKE_TIMEOUT_SECONDS", TIMEOUT_SECONDS)


def connect_from(client, address):
    return connect_socket(client, additional_headers=build_forwarded_header(address))


def is_accepted(client, address):
    try:
        with connect_from(client, address):
            return True
    except InvalidStatus:
        return False


def fail_authentication(client, address):
    with connect_from(client, address) as websocket:
        websocket.send("text")
        receive_close_code(websocket)


def test_address_at_its_limit_is_refused(client):
    with connect_from(client, "192.0.2.1"):
        assert not is_accepted(client, "192.0.2.1")


def test_address_at_its_limit_does_not_affect_other_address(client):
    with connect_from(client, "192.0.2.1"):
        assert is_accepted(client, "192.0.2.2")


def test_every_address_is_refused_at_total_limit(client):
    with connect_from(client, "192.0.2.1"), connect_from(client, "192.0.2.2"):
        assert not is_accepted(client, "192.0.2.3")


def test_authenticated_sockets_do_not_count(manager):
    with subscribe(manager), subscribe(manager), subscribe(manager) as websocket:
        manager.create_property()

        assert receive_event(websocket) == {"type": "properties.changed"}


def test_failed_socket_counts_until_close_handshake_timeout(client):
    fail_authentication(client, "192.0.2.1")

    assert not is_accepted(client, "192.0.2.1")


def test_failed_socket_stops_counting_after_close_handshake_timeout(client, monkeypatch):
    monkeypatch.setattr(router, "CLOSE_HANDSHAKE_TIMEOUT_SECONDS", 0.05)

    fail_authentication(client, "192.0.2.1")

    wait_until(lambda: is_accepted(client, "192.0.2.1"))
