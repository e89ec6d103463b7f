import socket

import pytest
from fastapi.testclient import TestClient

from gatebook.app import create_app
from gatebook.auth import service
from tests.support.api import get_error, post_unlock
from tests.support.servers import HOST, TIMEOUT_SECONDS

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_returns_404(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_returns_405(client):
    assert get_error(client.delete("/unlock")) == (405, "method_not_allowed")


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"null"])
def test_body_that_is_not_a_json_object_returns_422(client, content):
    response = client.post("/unlock", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_field")


@pytest.mark.parametrize("content", [b'{"code": "\xff"}', b"[" * 60000], ids=["encoding", "depth"])
def test_body_that_cannot_be_decoded_returns_400(client, content):
    response = client.post("/unlock", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (400, "bad_request")


def test_validation_error_does_not_echo_access_code(client):
    response = post_unlock(client, "SECRET-CODE")

    assert (response.status_code, "SECRET" in response.text) == (422, False)


def test_validation_error_does_not_echo_gate_code(driver, property_id):
    response = driver.save_gate_code(property_id, "SECRET" * 4, 0)

    assert (response.status_code, "SECRET" in response.text) == (422, False)


@pytest.mark.parametrize(("size", "expected_status"), [(65536, 401), (65537, 413)])
def test_json_body_is_limited_to_64_kb(client, size, expected_status):
    content = b'{"code": "UNKNOWN1"}'.ljust(size)

    response = client.post("/unlock", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("path", "rest_of_request"),
    [
        ("/unlock", b"Content-Length: 1000000000\r\n\r\n"),
        ("/images", b"Content-Length: 1000000000\r\n\r\n"),
        ("/unlock", b"Transfer-Encoding: chunked\r\n\r\nFFFFFF\r\n" + b" " * 65537),
    ],
    ids=["json", "upload", "chunked"],
)
def test_oversized_body_is_refused_and_closed_before_it_ends(live_client, path, rest_of_request):
    head = f"POST {path} HTTP/1.1\r\nHost: {HOST}\r\n".encode()

    with socket.create_connection((HOST, live_client.base_url.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(head + rest_of_request)
        response = connection.makefile("rb").read()

    assert response.startswith(b"HTTP/1.1 413")
    assert b"connection: close" in response.lower()
    assert b'"errorCode":"payload_too_large"' in response


def test_unexpected_exception_returns_500_without_details(context, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "unlock_store", raise_error)

    response = post_unlock(TestClient(create_app(context), raise_server_exceptions=False), "CODE12")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
