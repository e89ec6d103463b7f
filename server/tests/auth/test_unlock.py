import pytest

from tests.support.api import ApiSession, get_error, get_field_error, post_unlock, unlock_driver


def test_unlock_returns_driver_session_of_matching_store(client, store, other_store):
    body = post_unlock(client, other_store.access_code).json()

    assert (body["storeId"], body["role"], body["codeVersion"]) == (
        str(other_store.id),
        "driver",
        1,
    )


@pytest.mark.parametrize("code", ["driver1", "DrIvEr1", "  DRIVER1 \n"])
def test_unlock_ignores_case_and_surrounding_spaces(client, store, code):
    assert post_unlock(client, code).status_code == 200


def test_unlock_gives_each_session_a_new_user_id(client, store):
    assert unlock_driver(client, store).user_id != unlock_driver(client, store).user_id


def test_unlock_returns_401_for_unknown_code(client, store):
    assert get_error(post_unlock(client, "UNKNOWN1")) == (401, "unknown_access_code")


def test_unlock_returns_401_for_manager_code(client, store):
    assert get_error(post_unlock(client, store.manager_code)) == (401, "unknown_access_code")


@pytest.mark.parametrize("code", ["", "AB123", "ABCDEFG123456", "ABC 123", "ÄBC123", 123456, None])
def test_unlock_returns_422_for_malformed_code(client, code):
    assert get_field_error(post_unlock(client, code)) == (422, "code")


def test_manager_unlock_keeps_user_id(driver, store):
    body = driver.post("/manager-unlock", {"code": store.manager_code.lower()}).json()

    assert (body["role"], body["userId"]) == ("manager", driver.user_id)


def test_manager_unlock_returns_403_for_wrong_code(driver):
    response = driver.post("/manager-unlock", {"code": "UNKNOWN1"})

    assert get_error(response) == (403, "wrong_manager_code")


def test_manager_unlock_returns_403_for_code_of_other_store(driver, other_store):
    response = driver.post("/manager-unlock", {"code": other_store.manager_code})

    assert get_error(response) == (403, "wrong_manager_code")


def test_session_describes_store(driver):
    body = driver.get("/session").json()

    assert body["storeName"] == "North Store"
    assert body["deliveryArea"] == {"lat": 40, "lng": -100, "radiusKm": 10}


def test_renewed_token_keeps_role_and_user_id(client, manager):
    renewed_session = ApiSession.from_response(client, manager.get("/session"))

    body = renewed_session.get("/session").json()

    assert (body["role"], body["userId"]) == ("manager", manager.user_id)
