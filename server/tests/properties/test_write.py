from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert

from gatebook.properties.models import PropertyRow
from tests.support.api import get_error, unlock_manager
from tests.support.data import build_property
from tests.support.servers import run_in_parallel


def test_create_returns_201_with_defaults(manager):
    fields = build_property()

    response = manager.post("/properties", fields)

    assert response.status_code == 201
    assert response.json() == fields | {
        "city": "",
        "postcode": "",
        "lat": None,
        "lng": None,
        "notes": "",
        "mapImagePath": None,
        "deleted": False,
        "updatedAt": response.json()["updatedAt"],
    }


def test_created_property_is_listed_for_driver(manager, driver):
    fields = build_property(
        name="Café O'Neil & Sons; --",
        type="hotel",
        city="Sampleton",
        postcode="00501",
        lat=40.01,
        lng=-100.01,
        notes="Office:\r\n\tbuilding 2",
        mapImagePath=manager.create_image(),
    )

    manager.post("/properties", fields)

    (record,) = driver.list_properties()
    assert record.items() >= fields.items()


def test_create_saves_gate_code_as_version_1(manager):
    manager.create_property(gateCode=" #1234 ")

    (record,) = manager.list_gate_codes()
    assert (record["code"], record["version"], record["updatedBy"]) == ("#1234", 1, manager.user_id)


def test_create_with_blank_gate_code_saves_no_code(manager):
    manager.create_property(gateCode=" ")

    assert manager.list_gate_codes() == []


def test_repeated_create_returns_200_and_updates_fields(manager, property_id):
    response = manager.post("/properties", build_property(id=property_id, name="Renamed"))

    assert response.status_code == 200
    assert [record["name"] for record in manager.list_properties()] == ["Renamed"]


def test_repeated_create_keeps_saved_gate_code(manager):
    property_id = manager.create_property(gateCode="#1")

    manager.create_property(id=property_id, gateCode="#2")

    assert [record["code"] for record in manager.list_gate_codes()] == ["#1"]


def test_repeated_create_saves_gate_code_if_none_is_saved(manager, property_id):
    manager.create_property(id=property_id, gateCode="#2")

    assert [record["code"] for record in manager.list_gate_codes()] == ["#2"]


def test_concurrent_creates_with_one_id_create_one_property(live_client, store):
    manager = unlock_manager(live_client, store)
    fields = build_property(gateCode="#1")

    responses = run_in_parallel(lambda _index: manager.post("/properties", fields), 10)

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]


def test_update_replaces_every_field(manager):
    property_id = manager.create_property(notes="Old notes", lat=40, lng=-100)

    manager.put(f"/properties/{property_id}", build_property(name="Renamed"))

    (record,) = manager.list_properties()
    assert (record["name"], record["notes"], record["lat"]) == ("Renamed", "", None)


def test_update_keeps_gate_code(manager):
    property_id = manager.create_property(gateCode="#1")
    original_gate_codes = manager.list_gate_codes()

    manager.put(f"/properties/{property_id}", build_property(gateCode="#2")).raise_for_status()

    assert manager.list_gate_codes() == original_gate_codes


def test_update_returns_404_for_unknown_id(manager):
    assert get_error(manager.put(f"/properties/{uuid4()}", build_property())) == (404, "not_found")


def test_delete_marks_property_as_deleted(manager, property_id):
    response = manager.delete(f"/properties/{property_id}")

    assert response.status_code == 204
    assert [record["deleted"] for record in manager.list_properties()] == [True]


@pytest.mark.parametrize(
    "operation", ["POST /properties", "PUT /properties/{id}", "DELETE /properties/{id}"]
)
def test_write_to_deleted_property_returns_404(manager, property_id, operation):
    manager.delete(f"/properties/{property_id}")
    method, path = operation.format(id=property_id).split()

    response = manager.request(method, path, json=build_property(id=property_id))

    assert get_error(response) == (404, "not_found")


@pytest.fixture
def full_store(database, property_id):
    """Copies the first store's property until the store has 5,000."""
    with database.begin_write() as session:
        row = session.get_one(PropertyRow, UUID(property_id))
        values = {name: getattr(row, name) for name in PropertyRow.__table__.columns.keys()}  # noqa: SIM118
        session.execute(insert(PropertyRow), [values | {"id": uuid4()} for _ in range(4999)])


def test_create_returns_409_at_5000_properties(manager, full_store):
    response = manager.post("/properties", build_property())

    assert get_error(response) == (409, "property_limit_reached")


def test_repeated_create_is_accepted_at_5000_properties(manager, property_id, full_store):
    assert manager.post("/properties", build_property(id=property_id)).status_code == 200


def test_deleted_property_does_not_count_toward_limit(manager, property_id, full_store):
    manager.delete(f"/properties/{property_id}")

    assert manager.post("/properties", build_property()).status_code == 201
