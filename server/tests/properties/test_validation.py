import json

import pytest

from tests.support.api import get_error, get_field_error, unlock_manager
from tests.support.data import build_property, seed_store


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"id": "1"}, "id"),
        ({"name": " A "}, "name"),
        ({"name": "A" * 81}, "name"),
        ({"name": "A\nB"}, "name"),
        ({"name": "A\ud800"}, "name"),
        ({"type": "house"}, "type"),
        ({"street": "  "}, "street"),
        ({"street": "A" * 201}, "street"),
        ({"city": "A" * 101}, "city"),
        ({"postcode": 75001}, "postcode"),
        ({"notes": "A" * 501}, "notes"),
        ({"notes": "A\x00B"}, "notes"),
        ({"lat": 40}, "lng"),
        ({"lng": -100}, "lng"),
        ({"lat": 91, "lng": -100}, "lat"),
        ({"lat": "40", "lng": -100}, "lat"),
        ({"lat": float("nan"), "lng": -100}, "lat"),
        ({"lat": 40, "lng": float("inf")}, "lng"),
        ({"gateCode": "1" * 21}, "gateCode"),
        ({"mapImagePath": ""}, "mapImagePath"),
        ({"mapImagePath": "unknown.jpg"}, "mapImagePath"),
    ],
)
def test_invalid_field_returns_422_and_saves_nothing(manager, overrides, expected_field):
    response = manager.request(
        "POST",
        "/properties",
        content=json.dumps(build_property(**overrides)),
        headers={"Content-Type": "application/json"},
    )

    assert get_field_error(response) == (422, expected_field)
    assert manager.get("/properties").json() == {"properties": [], "cursor": 0}


@pytest.mark.parametrize("field", ["id", "name", "type", "street"])
def test_missing_required_field_returns_422(manager, field):
    fields = build_property()
    del fields[field]

    assert get_field_error(manager.post("/properties", fields)) == (422, field)


def test_fields_at_their_limits_are_accepted(manager):
    fields = build_property(name="A" * 80, notes="é" * 500, gateCode="1" * 20)

    assert manager.post("/properties", fields).status_code == 201


def test_image_of_other_store_returns_422(manager, other_manager):
    fields = build_property(mapImagePath=other_manager.create_image())

    assert get_field_error(manager.post("/properties", fields)) == (422, "mapImagePath")


# At 40 degrees north, 10 km is 0.0899 degrees of latitude and 0.1174 degrees of longitude.
@pytest.mark.parametrize(("lat", "lng"), [(40.0898, -100), (40, -100.117)])
def test_coordinates_inside_delivery_area_are_accepted(manager, lat, lng):
    assert manager.post("/properties", build_property(lat=lat, lng=lng)).status_code == 201


@pytest.mark.parametrize(("lat", "lng"), [(40.09, -100), (40, -100.118), (0, 0), (-40, 80)])
def test_create_outside_delivery_area_returns_422(manager, lat, lng):
    response = manager.post("/properties", build_property(lat=lat, lng=lng))

    assert get_error(response) == (422, "outside_delivery_area")


def test_update_outside_delivery_area_returns_422(manager, property_id):
    response = manager.put(f"/properties/{property_id}", build_property(lat=41, lng=-100))

    assert get_error(response) == (422, "outside_delivery_area")


def test_delivery_area_spans_antimeridian(client, database):
    manager = unlock_manager(client, seed_store(database, latitude=-16.8, longitude=179.99))

    assert manager.post("/properties", build_property(lat=-16.8, lng=-179.99)).status_code == 201
