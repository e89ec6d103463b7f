import socket
from threading import Event

from celery import Task

from gatebook.config import Settings
from tests.support.api import unlock_manager
from tests.support.servers import HOST, TIMEOUT_SECONDS, find_free_port, open_test_client


def replace_access_code(data_directory, store, redis_port):
    settings = Settings(data_directory=data_directory, redis_url=f"redis://{HOST}:{redis_port}")
    with open_test_client(settings) as client:
        return unlock_manager(client, store).replace_access_code("REPLACED1")


def test_replacement_succeeds_when_redis_is_down(data_directory, store, caplog):
    response = replace_access_code(data_directory, store, find_free_port())

    assert response.status_code == 200
    assert "was not queued" in caplog.text


def test_replacement_succeeds_when_redis_never_answers(data_directory, store, caplog):
    with socket.create_server((HOST, 0)) as listener:
        response = replace_access_code(data_directory, store, listener.getsockname()[1])

    assert response.status_code == 200
    assert "was not queued" in caplog.text


def test_response_does_not_wait_for_publishing(data_directory, store, monkeypatch):
    response_event = Event()
    wait_results = []
    monkeypatch.setattr(
        Task,
        "apply_async",
        lambda *_, **__: wait_results.append(response_event.wait(TIMEOUT_SECONDS)),
    )
    settings = Settings(data_directory=data_directory, redis_url=f"redis://{HOST}:1")

    with open_test_client(settings) as client:
        unlock_manager(client, store).replace_access_code("REPLACED1").raise_for_status()
        response_event.set()

    assert wait_results == [True]
