from itertools import islice

import pytest
from websockets.exceptions import ConnectionClosedError

from gatebook.events import heartbeat, router
from tests.support.api import ApiSession, unlock_driver
from tests.support.data import build_property
from tests.support.servers import wait_until
from tests.support.sockets import (
    connect_socket,
    receive_close_code,
    receive_event,
    send_auth_message,
    subscribe,
)


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(heartbeat, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


def test_save_sends_record_to_every_socket_of_store(driver, manager, property_id):
    with subscribe(driver) as first_socket, subscribe(manager) as second_socket:
        record = manager.save_gate_code(property_id, "#4321", 0).json()

        expected_event = {"type": "gatecode.updated", "gateCode": record}
        assert [receive_event(first_socket), receive_event(second_socket)] == [expected_event] * 2


def test_conflict_sends_no_event(driver, property_id):
    with subscribe(driver) as websocket:
        driver.save_gate_code(property_id, "#refused", 5)
        driver.save_gate_code(property_id, "#accepted", 0)

        assert receive_event(websocket)["gateCode"]["code"] == "#accepted"


def test_socket_gets_no_event_of_other_store(manager, other_manager, property_id):
    with subscribe(manager) as websocket:
        other_manager.create_property(gateCode="#other")
        manager.save_gate_code(property_id, "#own", 0)

        assert receive_event(websocket)["gateCode"]["code"] == "#own"


@pytest.mark.parametrize(
    "operation", ["POST /properties", "PUT /properties/{id}", "DELETE /properties/{id}"]
)
def test_property_write_sends_properties_changed(driver, manager, property_id, operation):
    method, path = operation.format(id=property_id).split()
    with subscribe(driver) as websocket:
        manager.request(method, path, json=build_property())

        assert receive_event(websocket) == {"type": "properties.changed"}


def test_create_with_gate_code_sends_both_events(driver, manager):
    with subscribe(driver) as websocket:
        manager.create_property(gateCode="#1")

        event_types = [receive_event(websocket)["type"] for _ in range(2)]

    assert event_types == ["properties.changed", "gatecode.updated"]


def test_idle_socket_gets_heartbeats(short_heartbeat_interval, driver):
    with subscribe(driver) as websocket:
        assert [receive_event(websocket) for _ in range(2)] == [{"type": "heartbeat"}] * 2


def test_invalid_token_closes_with_4401(client):
    with connect_socket(client) as websocket:
        send_auth_message(websocket, "invalid")

        assert receive_close_code(websocket) == 4401


def test_outdated_token_closes_with_4401(client, driver, manager):
    manager.replace_access_code("REPLACED1")
    with connect_socket(client) as websocket:
        send_auth_message(websocket, driver.token)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["text", "{}", '{"type": "auth"}', b"\x00"])
def test_malformed_first_message_closes_without_ending_session(client, message):
    with connect_socket(client) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 1008


def test_socket_that_never_authenticates_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0.05)
    with connect_socket(client) as websocket:
        assert receive_close_code(websocket) == 1008


def test_oversized_message_closes_with_1009(client):
    with connect_socket(client) as websocket:
        websocket.send("x" * 4097)

        assert receive_close_code(websocket) == 1009


def test_compression_is_not_negotiated(client):
    with connect_socket(client) as websocket:
        assert "Sec-WebSocket-Extensions" not in websocket.response.headers


def test_access_code_replacement_closes_sockets_with_4401(driver, manager):
    with subscribe(driver) as websocket:
        manager.replace_access_code("REPLACED1")

        assert receive_close_code(websocket) == 4401


def test_access_code_replacement_keeps_sockets_of_other_store(manager, other_manager):
    with subscribe(other_manager) as websocket:
        manager.replace_access_code("REPLACED1").raise_for_status()
        other_manager.create_property()

        assert receive_event(websocket) == {"type": "properties.changed"}


def test_acting_manager_subscribes_with_new_token(client, manager):
    new_session = ApiSession.from_response(client, manager.replace_access_code("REPLACED1"))
    with subscribe(new_session) as websocket:
        new_session.create_property()

        assert receive_event(websocket) == {"type": "properties.changed"}


def test_session_ended_by_command_gets_no_later_event(
    run_command, client, store, driver, property_id
):
    with subscribe(driver) as websocket:
        run_command("reset-manager-code", store.id)

        unlock_driver(client, store).save_gate_code(property_id, "#1", 0).raise_for_status()

        assert receive_close_code(websocket) == 4401


def test_heartbeat_closes_session_ended_by_command(
    short_heartbeat_interval, run_command, store, driver
):
    with subscribe(driver) as websocket:
        run_command("reset-manager-code", store.id)

        with pytest.raises(ConnectionClosedError) as error:
            list(islice(websocket, 200))

    assert error.value.rcvd.code == 4401


def test_disconnect_removes_subscription(context, driver, store):
    with subscribe(driver):
        assert context.event_hub.list_store_ids() == [store.id]

    wait_until(lambda: context.event_hub.list_store_ids() == [])
