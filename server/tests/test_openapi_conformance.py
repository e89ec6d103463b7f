"""Schemathesis sends generated requests and checks each response against `openapi.json`."""

from dataclasses import replace
from itertools import count
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.api import unlock_manager
from tests.support.data import build_image

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


class Scenario:
    """Gives every second request real ids, which generated ones would never match."""

    def __init__(self, client, store):
        self.manager = unlock_manager(client, store)
        self.image_path = self.manager.create_image()
        self.request_indexes = count()

    def send_case(self, case):
        index = next(self.request_indexes)
        if index % 2 == 0:
            self.use_real_ids(case)
        response = case.call(
            base_url=str(self.manager.client.base_url),
            headers={
                "Authorization": f"Bearer {self.manager.token}",
                # A new address for each request keeps the rate limit out of the way.
                "X-Forwarded-For": f"2001:db8:{index:x}::1",
            },
        )
        if case.path == "/store/access-code" and response.status_code == 200:
            self.manager = replace(self.manager, token=response.json()["token"])
        return response

    def use_real_ids(self, case):
        if "{propertyId}" in case.path:
            case.path_parameters = {"propertyId": self.manager.create_property()}
        if "{mapImagePath}" in case.path:
            case.path_parameters = {"mapImagePath": self.image_path}
        if isinstance(case.body, dict):
            real_values = {"mapImagePath": self.image_path, "file": build_image()}
            case.body |= {key: real_values[key] for key in real_values.keys() & case.body.keys()}


@pytest.fixture
def scenario(live_client, store):
    return Scenario(live_client, store)


@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=25,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_openapi_document(scenario, case):
    case.validate_response(scenario.send_case(case), checks=CHECKS)
