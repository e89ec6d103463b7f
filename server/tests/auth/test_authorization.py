"""Checks that hold for every route. The routes come from the OpenAPI document."""

import pytest

from gatebook.app import create_api
from tests.support.api import get_error
from tests.support.data import build_image, build_property

PUBLIC_OPERATIONS = {"POST /unlock", "GET /health"}
MANAGER_OPERATIONS = [
    "POST /properties",
    "PUT /properties/{propertyId}",
    "DELETE /properties/{propertyId}",
    "POST /images",
    "PUT /store/access-code",
]
AUTHENTICATED_OPERATIONS = sorted(
    {
        f"{method.upper()} {path}"
        for path, path_item in create_api().openapi()["paths"].items()
        for method in path_item
    }
    - PUBLIC_OPERATIONS
)
OPERATIONS_WITH_ID = [operation for operation in AUTHENTICATED_OPERATIONS if "{" in operation]


@pytest.fixture
def send_valid_request(manager, property_id):
    """Send a request that the first store's manager may make, as another session or none."""
    image_path = manager.create_image()
    options = {
        "POST /manager-unlock": {"json": {"code": "MANAGER1"}},
        "POST /properties": {"json": build_property()},
        "PUT /properties/{propertyId}": {"json": build_property()},
        "PUT /gatecodes/{propertyId}": {"json": {"code": "#1", "baseVersion": 0}},
        "POST /images": {"files": {"file": ("map.png", build_image())}},
        "PUT /store/access-code": {"json": {"code": "ANOTHER1"}},
    }

    def send(sender, operation):
        method, path = operation.format(propertyId=property_id, mapImagePath=image_path).split()
        return sender.request(method, path, **options.get(operation, {}))

    return send


@pytest.mark.parametrize("operation", AUTHENTICATED_OPERATIONS)
def test_route_accepts_manager(send_valid_request, manager, operation):
    assert send_valid_request(manager, operation).is_success


@pytest.mark.parametrize("operation", AUTHENTICATED_OPERATIONS)
def test_route_returns_401_without_token(send_valid_request, client, operation):
    assert get_error(send_valid_request(client, operation)) == (401, "invalid_session")


@pytest.mark.parametrize("operation", AUTHENTICATED_OPERATIONS)
def test_route_returns_401_for_outdated_code_version(send_valid_request, manager, operation):
    manager.replace_access_code("REPLACED1").raise_for_status()

    assert get_error(send_valid_request(manager, operation)) == (401, "invalid_session")


@pytest.mark.parametrize("operation", MANAGER_OPERATIONS)
def test_manager_route_returns_403_for_driver(send_valid_request, driver, operation):
    assert get_error(send_valid_request(driver, operation)) == (403, "manager_required")


@pytest.mark.parametrize("operation", OPERATIONS_WITH_ID)
def test_route_returns_404_for_id_of_other_store(send_valid_request, other_manager, operation):
    assert get_error(send_valid_request(other_manager, operation)) == (404, "not_found")


def test_lists_exclude_records_of_other_store(manager, other_manager):
    manager.create_property(gateCode="#1")
    own_id = other_manager.create_property(gateCode="#2")

    assert [record["id"] for record in other_manager.list_properties()] == [own_id]
    assert [record["propertyId"] for record in other_manager.list_gate_codes()] == [own_id]


def test_create_property_does_not_overwrite_id_of_other_store(manager, other_manager, property_id):
    original_properties = manager.list_properties()

    response = other_manager.post("/properties", build_property(id=property_id, name="Changed"))

    assert get_error(response) == (404, "not_found")
    assert manager.list_properties() == original_properties
