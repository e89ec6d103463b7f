"""The `gatebook serve` process."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest

from tests.support.api import post_unlock, unlock_driver, unlock_manager
from tests.support.servers import TIMEOUT_SECONDS, open_test_client, serve_in_process, wait_until
from tests.support.sockets import receive_close_code, subscribe


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


def test_sigkill_during_saves_loses_no_acknowledged_save(settings, store, log_path):
    with (
        serve_in_process(settings, log_path) as (process, client),
        ThreadPoolExecutor() as executor,
    ):
        manager = unlock_manager(client, store)
        acknowledged_versions = {manager.create_property(): 0 for _ in range(4)}

        def save_until_disconnected(property_id):
            with suppress(httpx2.TransportError):
                while True:
                    version = acknowledged_versions[property_id]
                    manager.save_gate_code(
                        property_id, f"#{version + 1}", version
                    ).raise_for_status()
                    acknowledged_versions[property_id] += 1

        results = executor.map(save_until_disconnected, list(acknowledged_versions))
        try:
            wait_until(lambda: min(acknowledged_versions.values()) >= 20)
        finally:
            process.kill()
        list(results)

    with open_test_client(settings) as client:
        records = unlock_driver(client, store).list_gate_codes()
    assert len(records) == 4
    for record in records:
        # One more save may have committed without its response.
        assert record["version"] - acknowledged_versions[record["propertyId"]] in (0, 1)
        assert record["code"] == f"#{record['version']}"


def test_sigterm_finishes_request_in_progress(settings, store, log_path):
    with serve_in_process(settings, log_path) as (process, client):

        def stream_body_across_shutdown():
            yield b'{"code": '
            # The second connection's response shows that the server has read the first request.
            client.get("/health")
            process.terminate()
            wait_until(lambda: "Waiting for connections to close" in log_path.read_text())
            yield f'"{store.access_code}"}}'.encode()

        response = client.post(
            "/unlock",
            content=stream_body_across_shutdown(),
            headers={"Content-Type": "application/json"},
        )

        assert (response.status_code, process.wait(TIMEOUT_SECONDS)) == (200, 0)


def test_sigterm_closes_sockets_without_ending_sessions(settings, store, log_path):
    with (
        serve_in_process(settings, log_path) as (process, client),
        subscribe(unlock_driver(client, store)) as websocket,
    ):
        process.terminate()

        assert (receive_close_code(websocket), process.wait(TIMEOUT_SECONDS)) == (1012, 0)
    assert "Traceback" not in log_path.read_text()


def test_log_has_requests_and_no_secrets(settings, store, log_path):
    with serve_in_process(settings, log_path) as (_process, client):
        post_unlock(client, "MISTYPED1")
        manager = unlock_manager(client, store)
        with subscribe(manager):
            property_id = manager.create_property(gateCode="KEY 1111")
            manager.save_gate_code(property_id, "KEY 2222", 1)
            manager.save_gate_code(property_id, "KEY 3333", 1)
            manager.save_gate_code(property_id, "KEY\n4444", 2)
            manager.replace_access_code("REPLACED1")

    log = log_path.read_text()
    secrets = [
        store.access_code,
        store.manager_code,
        manager.token,
        "MISTYPED1",
        "REPLACED1",
        "KEY",
    ]
    assert f'"PUT /gatecodes/{property_id} HTTP/1.1" 409' in log
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.parametrize("path", ["/session", "/gatecodes"])
def test_response_forbids_caching(live_client, store, path):
    assert unlock_driver(live_client, store).get(path).headers["Cache-Control"] == "no-store"
