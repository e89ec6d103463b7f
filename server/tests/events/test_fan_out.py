import asyncio
from contextlib import suppress

import pytest
from fastapi import WebSocket
from sqlalchemy import event
from websockets.exceptions import ConnectionClosed

from gatebook.events import heartbeat
from gatebook.events.hub import MAX_QUEUED_MESSAGE_COUNT
from gatebook.events.schemas import HeartbeatEvent
from tests.support.servers import wait_until
from tests.support.sockets import (
    connect_socket,
    receive_close_code,
    receive_event,
    send_auth_message,
    subscribe,
)


@pytest.fixture
def stalled_socket(client, context, driver, monkeypatch):
    """A subscriber to which every send blocks, as it does when the TCP buffers are full."""
    send_text = WebSocket.send_text

    async def send_text_or_block(websocket, text):
        if "x-stalled" in websocket.headers:
            await asyncio.Event().wait()
        await send_text(websocket, text)

    monkeypatch.setattr(WebSocket, "send_text", send_text_or_block)
    with connect_socket(client, additional_headers={"X-Stalled": "true"}) as websocket:
        send_auth_message(websocket, driver.token)
        wait_until(context.event_hub.list_store_ids)
        yield websocket


@pytest.fixture
def large_frequent_heartbeats(monkeypatch):
    """Fill the TCP buffers, which real events would take thousands of saves to do."""
    monkeypatch.setattr(heartbeat, "HEARTBEAT_INTERVAL_SECONDS", 0.005)
    monkeypatch.setattr(HeartbeatEvent, "model_dump_json", lambda _event: " " * 200_000)


def test_stalled_socket_blocks_neither_saves_nor_other_sockets(driver, property_id, stalled_socket):
    with subscribe(driver) as websocket:
        for base_version in range(5):
            driver.save_gate_code(property_id, "#1", base_version).raise_for_status()

        versions = [receive_event(websocket)["gateCode"]["version"] for _ in range(5)]

    assert versions == [1, 2, 3, 4, 5]


def test_stalled_socket_is_closed_when_its_queue_overflows(driver, property_id, stalled_socket):
    for base_version in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        driver.save_gate_code(property_id, "#1", base_version).raise_for_status()

    assert receive_close_code(stalled_socket) == 1013


def test_event_reads_code_version_once_for_all_sockets(context, driver, property_id):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    with subscribe(driver) as first_socket, subscribe(driver) as second_socket:
        for engine in (context.database.read_engine, context.database.write_engine):
            event.listen(engine, "before_cursor_execute", record_statement)
        driver.save_gate_code(property_id, "#1", 0)
        receive_event(first_socket)
        receive_event(second_socket)

    assert sum("stores.code_version" in statement for statement in statements) == 1


def test_client_that_stops_reading_is_unsubscribed(large_frequent_heartbeats, context, driver):
    with connect_socket(driver.client, max_queue=1) as websocket:
        send_auth_message(websocket, driver.token)
        wait_until(context.event_hub.list_store_ids)

        wait_until(lambda: context.event_hub.list_store_ids() == [])

        # The client's own close handshake needs it to read again.
        with suppress(ConnectionClosed):
            list(websocket)
