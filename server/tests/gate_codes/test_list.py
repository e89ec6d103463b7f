import pytest

from tests.support.api import get_field_error


def test_property_without_saved_code_is_absent(driver, property_id):
    assert driver.list_gate_codes() == []


def test_code_of_deleted_property_is_absent(manager):
    manager.delete(f"/properties/{manager.create_property(gateCode='#1')}")

    assert manager.list_gate_codes() == []


def test_since_returns_only_later_saves(manager):
    manager.create_property(gateCode="#1")
    property_id = manager.create_property(gateCode="#2")
    cursor = manager.get("/gatecodes").json()["cursor"]

    record = manager.save_gate_code(property_id, "#3", 1).json()

    assert manager.list_gate_codes(since=cursor) == [record]


def test_unchanged_poll_returns_same_cursor_in_at_most_100_bytes(manager):
    manager.create_property(gateCode="#1")
    cursor = manager.get("/gatecodes").json()["cursor"]

    response = manager.get("/gatecodes", since=cursor)

    assert response.json() == {"gateCodes": [], "cursor": cursor}
    assert len(response.content) <= 100


@pytest.mark.parametrize("since", [-1, 2**63, "2027-01-01"])
def test_invalid_cursor_returns_422(driver, since):
    assert get_field_error(driver.get("/gatecodes", since=since)) == (422, "since")
