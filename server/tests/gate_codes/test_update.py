from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_error, unlock_manager
from tests.support.servers import run_in_parallel


def save_codes(session, property_id, codes):
    """Save each of `codes`, starting at version 0, and return the last record."""
    for base_version, code in enumerate(codes):
        response = session.save_gate_code(property_id, code, base_version).raise_for_status()
    return response.json()


def test_first_save_creates_version_1(driver, property_id):
    record = driver.save_gate_code(property_id, "#4321", 0).json()

    assert record == {
        "propertyId": property_id,
        "code": "#4321",
        "previousCode": None,
        "version": 1,
        "updatedAt": record["updatedAt"],
        "updatedBy": driver.user_id,
    }


@pytest.mark.parametrize(
    "code", ["009", "*15150", "2580#", "KEY 1937", "a  b", "é" * 20, "🔑" * 20, "1\u00a02", ""]
)
def test_code_is_stored_unchanged(driver, property_id, code):
    driver.save_gate_code(property_id, code, 0)

    assert [record["code"] for record in driver.list_gate_codes()] == [code]


def test_code_is_trimmed_before_length_check(driver, property_id):
    assert driver.save_gate_code(property_id, f"  {'1' * 20} ", 0).json()["code"] == "1" * 20


@pytest.mark.parametrize("code", ["1" * 21, "12\n34", "12\t34", "12\x0034", "1\x7f2", 1234, None])
def test_invalid_code_returns_422_and_saves_nothing(driver, property_id, code):
    response = driver.save_gate_code(property_id, code, 0)

    assert get_field_error(response) == (422, "code")
    assert driver.list_gate_codes() == []


@pytest.mark.parametrize("character", ["\u200b", "\u202e", "\ufeff", "\u2028", "\u2029"], ids=ascii)
def test_code_with_invisible_character_returns_422(driver, property_id, character):
    response = driver.save_gate_code(property_id, f"12{character}34", 0)

    assert get_field_error(response) == (422, "code")


@pytest.mark.parametrize("base_version", [-1, 2**63, "0", 0.5, False, None])
def test_invalid_base_version_returns_422(driver, property_id, base_version):
    response = driver.save_gate_code(property_id, "#1", base_version)

    assert get_field_error(response) == (422, "baseVersion")


def test_unchanged_code_increments_version(driver, property_id):
    assert save_codes(driver, property_id, ["#1", "#1"])["version"] == 2


@pytest.mark.parametrize(
    ("codes", "expected_previous_code"),
    [
        (["#1", "#2"], "#1"),
        (["#1", "#2", "#2"], "#1"),
        (["#1", "#2", "#1"], "#2"),
        (["#1", ""], "#1"),
        (["#1", "", "#2"], "#1"),
        (["", "#1"], None),
        (["#1", "#1"], None),
        (["#1", "", "#1"], None),
        (["#1", "#2", "", "#2"], "#1"),
    ],
)
def test_previous_code_is_last_different_non_blank_code(
    driver, property_id, codes, expected_previous_code
):
    assert save_codes(driver, property_id, codes)["previousCode"] == expected_previous_code


def test_updated_at_is_current_time_with_utc_offset(driver, property_id):
    start_time = datetime.now(UTC)
    driver.save_gate_code(property_id, "#1", 0)

    updated_at = datetime.fromisoformat(driver.list_gate_codes()[0]["updatedAt"])

    assert updated_at.utcoffset() == timedelta(0)
    assert start_time <= updated_at <= datetime.now(UTC)


@pytest.mark.parametrize("base_version", [0, 1, 3])
def test_other_base_version_returns_409_with_current_record(driver, property_id, base_version):
    record = save_codes(driver, property_id, ["#1111", "#4321"])

    response = driver.save_gate_code(property_id, "#9999", base_version)

    assert get_error(response) == (409, "version_conflict")
    assert response.json().items() >= record.items()


def test_conflict_changes_nothing(driver, property_id):
    save_codes(driver, property_id, ["#4321"])
    original_list = driver.get("/gatecodes").json()

    driver.save_gate_code(property_id, "#9999", 0)

    assert driver.get("/gatecodes").json() == original_list


def test_conflict_without_saved_code_has_version_0_and_blank_code(driver, property_id):
    body = driver.save_gate_code(property_id, "#1", 3).json()

    expected = {
        "version": 0,
        "code": "",
        "previousCode": None,
        "updatedAt": None,
        "updatedBy": None,
    }
    assert body.items() >= expected.items()


def test_unknown_property_returns_404(driver):
    assert get_error(driver.save_gate_code(uuid4(), "#1", 0)) == (404, "not_found")


def test_deleted_property_returns_404(manager, property_id):
    manager.delete(f"/properties/{property_id}")

    assert get_error(manager.save_gate_code(property_id, "#1", 0)) == (404, "not_found")


@pytest.mark.parametrize(("initial_code", "base_version"), [("", 0), ("#1111", 1)])
def test_exactly_one_of_40_concurrent_saves_succeeds(
    live_client, store, initial_code, base_version
):
    manager = unlock_manager(live_client, store)
    property_id = manager.create_property(gateCode=initial_code)

    responses = run_in_parallel(
        lambda index: manager.save_gate_code(property_id, f"#{index}", base_version), 40
    )

    (record,) = manager.list_gate_codes()
    assert Counter(response.status_code for response in responses) == {200: 1, 409: 39}
    assert {response.json()["code"] for response in responses} == {record["code"]}
    assert record["version"] == base_version + 1
