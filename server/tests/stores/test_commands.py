from uuid import uuid4

import pytest

from gatebook.stores.service import get_store_details, list_stores
from tests.support.api import post_unlock, unlock_driver, unlock_manager
from tests.support.data import SeededStore

CREATE_STORE = (
    *("create-store", "--name", "East Store"),
    *("--latitude", "32.9", "--longitude", "-96.8", "--radius-km", "8"),
)


def test_create_store_prints_codes_that_unlock_running_server(run_command, client):
    result = run_command(*CREATE_STORE)
    store = SeededStore(*map(result.get_value, ["Store id", "Access code", "Manager code"]))

    body = unlock_manager(client, store).get("/session").json()

    assert (body["storeId"], body["storeName"], body["role"]) == (store.id, "East Store", "manager")


def test_create_store_uses_given_codes(run_command, client):
    run_command(*CREATE_STORE, "--access-code", "chosen1", "--manager-code", "chosen2")

    manager = unlock_manager(client, SeededStore(None, "CHOSEN1", "CHOSEN2"))

    assert manager.get("/session").json()["role"] == "manager"


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        (["--radius-km", "-3"], "--radius-km: Input should be greater than 0, got -3.0"),
        (["--latitude", "nan"], "--latitude: Input should be a finite number"),
        (["--longitude", "181"], "--longitude: Input should be less than or equal to 180"),
        (["--name", " "], "--name: String should have at least 1 character"),
        (["--contact-email", "owner"], "--contact-email: value is not a valid email address"),
        (["--access-code", "short"], "--access-code: Code must be 6 to 12 letters and digits\n"),
        (["--access-code", "driver1"], "The access code is already in use"),
        (["--access-code", "same12", "--manager-code", "SAME12"], "must differ"),
    ],
)
def test_create_store_refuses_invalid_option(
    run_command, database, store, options, expected_message
):
    result = run_command(*CREATE_STORE, *options)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert len(list_stores(database)) == 1


def test_list_stores_prints_one_line_per_store(run_command, store, other_store):
    assert run_command("list-stores").stdout.splitlines() == [
        "id\tname\tlatitude\tlongitude\tradius_km\tcontact_email",
        f"{store.id}\tNorth Store\t40.0\t-100.0\t10.0\t",
        f"{other_store.id}\tSouth Store\t40.0\t-100.0\t10.0\t",
    ]


def test_update_store_changes_only_given_fields(run_command, store, driver):
    run_command("update-store", store.id, "--name", "Renamed", "--radius-km", "25")

    body = driver.get("/session").json()

    assert body["storeName"] == "Renamed"
    assert body["deliveryArea"] == {"lat": 40, "lng": -100, "radiusKm": 25}


@pytest.mark.parametrize(("option", "expected"), [("b@example.com", "b@example.com"), ("", None)])
def test_update_store_replaces_contact_email(run_command, database, store, option, expected):
    run_command("update-store", store.id, "--contact-email", "a@example.com")

    run_command("update-store", store.id, "--contact-email", option)

    assert get_store_details(database, store.id).contact_email == expected


def test_update_store_refuses_area_that_excludes_a_property(run_command, database, store, manager):
    manager.create_property(name="Far Court", lat=40.08, lng=-100)

    result = run_command("update-store", store.id, "--radius-km", "1")

    assert (result.exit_code, "Far Court" in result.stderr) == (1, True)
    assert get_store_details(database, store.id).radius_km == 10


def test_update_store_requires_an_option(run_command, store):
    assert "at least one option" in run_command("update-store", store.id).stderr


def test_command_names_unknown_store_id(run_command):
    store_id = uuid4()

    assert f"No store has the id {store_id}" in run_command("reset-manager-code", store_id).stderr


def test_reset_manager_code_accepts_only_new_code(run_command, client, store):
    new_code = run_command("reset-manager-code", store.id).get_value("Manager code")

    driver = unlock_driver(client, store)

    assert driver.post("/manager-unlock", {"code": new_code}).status_code == 200
    assert driver.post("/manager-unlock", {"code": store.manager_code}).status_code == 403


def test_reset_access_code_accepts_only_new_code(run_command, client, store):
    new_code = run_command("reset-access-code", store.id).get_value("Access code")

    assert post_unlock(client, new_code).status_code == 200
    assert post_unlock(client, store.access_code).status_code == 401


@pytest.mark.parametrize("command", ["reset-manager-code", "reset-access-code"])
def test_reset_ends_sessions(run_command, store, manager, command):
    run_command(command, store.id)

    assert manager.get("/session").status_code == 401
