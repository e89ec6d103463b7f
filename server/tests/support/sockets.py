import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.servers import TIMEOUT_SECONDS


def connect_socket(client, **options):
    return connect(f"ws://{client.base_url.netloc.decode()}/events", proxy=None, **options)


def send_auth_message(websocket, token):
    websocket.send(json.dumps({"type": "auth", "token": token}))


@contextmanager
def subscribe(session):
    with connect_socket(session.client) as websocket:
        send_auth_message(websocket, session.token)
        assert receive_event(websocket) == {"type": "authenticated"}
        yield websocket


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    """Return the close code, and fail if a message arrives first."""
    with pytest.raises(ConnectionClosed) as error:
        websocket.recv(TIMEOUT_SECONDS)
    return error.value.rcvd.code
