"""The API while the database or the image storage fails."""

import pytest
from sqlalchemy import text

import gatebook.database
from tests.support.api import get_error, unlock_manager
from tests.support.data import build_image, build_property, build_s3_settings
from tests.support.servers import HOST, find_free_port, open_test_client
from tests.support.sockets import connect_socket, receive_close_code, send_auth_message

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture(autouse=True)
def short_busy_timeout(monkeypatch):
    monkeypatch.setattr(gatebook.database, "BUSY_TIMEOUT_SECONDS", 0.1)


def set_write_pragma(database, pragma):
    with database.write_engine.connect() as connection:
        connection.exec_driver_sql(f"PRAGMA {pragma}")


def drop_stores_table(database):
    set_write_pragma(database, "foreign_keys = OFF")
    with database.begin_write() as session:
        session.execute(text("DROP TABLE stores"))


def test_save_returns_503_while_other_process_holds_write_lock(database, driver, property_id):
    with database.begin_write():
        response = driver.save_gate_code(property_id, "#1", 0)

    assert get_error(response) == UNAVAILABLE
    assert "database is locked" in response.json()["message"]


def test_save_returns_503_while_write_connection_is_in_use(context, driver, property_id):
    with context.database.begin_write():
        assert get_error(driver.save_gate_code(property_id, "#1", 0)) == UNAVAILABLE


def test_save_succeeds_after_write_lock_is_released(database, driver, property_id):
    with database.begin_write():
        driver.save_gate_code(property_id, "#1", 0)

    assert driver.save_gate_code(property_id, "#1", 0).status_code == 200


def test_read_succeeds_while_write_lock_is_held(database, driver):
    with database.begin_write():
        assert driver.get("/gatecodes").status_code == 200


def test_save_returns_503_for_read_only_database(context, driver, property_id):
    set_write_pragma(context.database, "query_only = ON")

    response = driver.save_gate_code(property_id, "#1", 0)

    assert get_error(response) == UNAVAILABLE
    assert "readonly" in response.json()["message"]


def test_full_database_returns_503_and_keeps_accepted_writes(context, manager):
    set_write_pragma(context.database, "max_page_count = 1")

    responses = [manager.post("/properties", build_property(notes="x" * 500)) for _ in range(20)]

    assert get_error(responses[-1]) == UNAVAILABLE
    assert "disk is full" in responses[-1].json()["message"]
    assert len(manager.list_properties()) == sum(response.is_success for response in responses)


def test_database_failure_does_not_log_gate_code(context, driver, property_id, caplog):
    set_write_pragma(context.database, "query_only = ON")

    driver.save_gate_code(property_id, "SECRET", 0)

    assert "Database failure" in caplog.text
    assert "SECRET" not in caplog.text


def test_health_returns_200_without_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_for_unreadable_database(client, database):
    drop_stores_table(database)

    assert get_error(client.get("/health")) == UNAVAILABLE


def test_unreadable_database_closes_socket_without_ending_session(live_client, database, store):
    manager = unlock_manager(live_client, store)
    drop_stores_table(database)

    with connect_socket(live_client) as websocket:
        send_auth_message(websocket, manager.token)

        assert receive_close_code(websocket) == 1013


def test_upload_returns_503_for_unwritable_image_directory(settings, manager):
    settings.image_directory.touch()

    assert get_error(manager.upload_image(build_image())) == UNAVAILABLE


def test_upload_returns_503_when_s3_is_down(data_directory, store):
    settings = build_s3_settings(data_directory, f"http://{HOST}:{find_free_port()}", "maps")

    with open_test_client(settings) as client:
        assert get_error(unlock_manager(client, store).upload_image(build_image())) == UNAVAILABLE
