import re
import struct
import zlib

import pytest
from PIL import Image

from tests.support.api import get_error, get_field_error
from tests.support.data import build_image, encode_image


def build_png_with_declared_size(width, height):
    """Return a small PNG whose header declares `width` x `height` pixels."""
    content = build_image("PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


def truncate_content(content):
    return content[: len(content) * 3 // 4]


VALID_IMAGES = {
    "jpeg": (build_image("JPEG"), "image/jpeg"),
    "progressive jpeg": (build_image("JPEG", progressive=True), "image/jpeg"),
    "multi-picture jpeg": (
        build_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]),
        "image/jpeg",
    ),
    "cmyk jpeg": (encode_image(Image.new("CMYK", (8, 8)), "JPEG"), "image/jpeg"),
    "palette png": (encode_image(Image.new("P", (8, 8)), "PNG", transparency=0), "image/png"),
    "png": (build_image("PNG"), "image/png"),
    "2000 px": (build_image("PNG", (2000, 10)), "image/png"),
    "1.5 MB": (build_image("JPEG").ljust(1536 * 1024, b"\0"), "image/jpeg"),
}

INVALID_IMAGES = {
    "empty": (b"", 415, "not a JPEG or PNG"),
    "text": (b"<svg></svg>", 415, "not a JPEG or PNG"),
    "gif": (build_image("GIF"), 415, "not a JPEG or PNG"),
    "truncated jpeg": (truncate_content(build_image("JPEG", (200, 200))), 422, "truncated"),
    "truncated png": (truncate_content(build_image("PNG")), 422, "truncated"),
    "too wide": (build_image("PNG", (2001, 10)), 422, "2001 x 10 px"),
    "too tall": (build_image("JPEG", (10, 2001)), 422, "10 x 2001 px"),
    "over 1.5 MB": (build_image("JPEG").ljust(1536 * 1024 + 1, b"\0"), 422, "1572865 bytes"),
    "81 megapixels": (build_png_with_declared_size(9000, 9000), 422, "exceeds 2000 px"),
    "decompression bomb": (build_png_with_declared_size(60000, 60000), 422, "exceeds 2000 px"),
    "over 2 MB": (b"\0" * (2 * 1024 * 1024 + 1), 413, "2 MB"),
}


@pytest.mark.parametrize("name", VALID_IMAGES)
def test_driver_reads_uploaded_image_unchanged(manager, driver, name):
    content, media_type = VALID_IMAGES[name]
    path = manager.upload_image(content, media_type).json()["mapImagePath"]

    response = driver.get(f"/images/{path}")

    assert (response.content, response.headers["Content-Type"]) == (content, media_type)


def test_upload_returns_201_with_safe_file_name(manager):
    response = manager.request("POST", "/images", files={"file": ("../a b.exe", build_image())})

    assert response.status_code == 201
    assert re.fullmatch(r"[0-9a-f]{32}\.png", response.json()["mapImagePath"])


def test_each_upload_is_stored_under_new_path(manager, list_stored_paths):
    content = build_image()

    paths = {manager.create_image(content), manager.create_image(content)}

    assert len(paths) == 2
    assert list_stored_paths() == paths


@pytest.mark.parametrize("name", INVALID_IMAGES)
def test_invalid_image_is_refused_with_its_cause(manager, list_stored_paths, name):
    content, expected_status, expected_cause = INVALID_IMAGES[name]

    response = manager.upload_image(content)

    assert response.status_code == expected_status
    assert expected_cause in response.json()["message"]
    assert list_stored_paths() == set()


def test_mislabelled_image_returns_415(manager, list_stored_paths):
    response = manager.upload_image(build_image("PNG"), "image/jpeg")

    assert get_error(response) == (415, "unsupported_image_type")
    assert "labelled image/jpeg, but it is image/png" in response.json()["message"]
    assert list_stored_paths() == set()


def test_upload_without_file_returns_422(manager):
    assert get_field_error(manager.request("POST", "/images", data={"a": "b"})) == (422, "file")


@pytest.mark.parametrize("path", ["unknown.jpg", "..%2Ftoken-secret", "%2E%2E", "%00"])
def test_unknown_path_returns_404(driver, path):
    assert get_error(driver.get(f"/images/{path}")) == (404, "not_found")


def test_image_missing_from_storage_returns_404(manager, context):
    path = manager.create_image()
    context.image_storage.delete(path)

    assert get_error(manager.get(f"/images/{path}")) == (404, "not_found")
