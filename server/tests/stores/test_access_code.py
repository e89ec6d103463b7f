import pytest

from tests.support.api import ApiSession, get_error, get_field_error, post_unlock


def test_replacement_accepts_only_new_code(client, manager, store):
    manager.replace_access_code("replaced1")

    assert post_unlock(client, "REPLACED1").status_code == 200
    assert post_unlock(client, store.access_code).status_code == 401


def test_replacement_ends_driver_session(manager, driver):
    manager.replace_access_code("REPLACED1")

    assert get_error(driver.get("/session")) == (401, "invalid_session")


def test_replacement_keeps_acting_manager_signed_in(client, manager):
    new_session = ApiSession.from_response(client, manager.replace_access_code("REPLACED1"))

    body = new_session.get("/session").json()

    assert (body["role"], body["userId"], body["codeVersion"]) == ("manager", manager.user_id, 2)


def test_replacement_keeps_sessions_of_other_store(manager, other_manager):
    manager.replace_access_code("REPLACED1").raise_for_status()

    assert other_manager.get("/session").status_code == 200


@pytest.mark.parametrize("code", ["driver1", "manager1", "driver2"])
def test_code_in_use_returns_409_and_keeps_sessions(manager, other_store, code):
    response = manager.replace_access_code(code)

    assert get_error(response) == (409, "access_code_in_use")
    assert manager.get("/session").status_code == 200


def test_malformed_code_returns_422(manager):
    assert get_field_error(manager.replace_access_code("12345")) == (422, "code")
