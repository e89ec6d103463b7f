"""A session of the API, on top of any httpx client."""

from dataclasses import dataclass

import httpx2

from tests.support.data import build_image, build_property


@dataclass(frozen=True)
class ApiSession:
    client: httpx2.Client
    token: str
    user_id: str

    @classmethod
    def from_response(cls, client, response):
        body = response.raise_for_status().json()
        return cls(client, body["token"], body["userId"])

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body):
        return self.request("POST", path, json=body)

    def put(self, path, body):
        return self.request("PUT", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def create_property(self, **overrides):
        """Create a property and return its id."""
        return self.post("/properties", build_property(**overrides)).raise_for_status().json()["id"]

    def list_properties(self, **params):
        return self.get("/properties", **params).raise_for_status().json()["properties"]

    def list_gate_codes(self, **params):
        return self.get("/gatecodes", **params).raise_for_status().json()["gateCodes"]

    def save_gate_code(self, property_id, code, base_version):
        return self.put(f"/gatecodes/{property_id}", {"code": code, "baseVersion": base_version})

    def replace_access_code(self, code):
        return self.put("/store/access-code", {"code": code})

    def upload_image(self, content, media_type="application/octet-stream"):
        return self.request("POST", "/images", files={"file": ("map", content, media_type)})

    def create_image(self, content=None):
        """Upload an image and return its path."""
        return self.upload_image(content or build_image()).raise_for_status().json()["mapImagePath"]


def build_forwarded_header(address):
    return {"X-Forwarded-For": address}


def post_unlock(client, code, **options):
    return client.post("/unlock", json={"code": code}, **options)


def unlock_driver(client, store):
    return ApiSession.from_response(client, post_unlock(client, store.access_code))


def unlock_manager(client, store):
    response = unlock_driver(client, store).post("/manager-unlock", {"code": store.manager_code})
    return ApiSession.from_response(client, response)


def get_error(response):
    return response.status_code, response.json()["errorCode"]


def get_field_error(response):
    return response.status_code, response.json()["field"]
