from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.support.data import build_image, encode_image

LOCATION = "Manager's home"
ROTATE_CLOCKWISE = 6


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = LOCATION
    return exif.tobytes()


def upload_and_read(manager, content):
    return manager.get(f"/images/{manager.create_image(content)}").content


def upload_and_decode(manager, content):
    return Image.open(BytesIO(upload_and_read(manager, content)))


IMAGES_WITH_LOCATION = {
    "jpeg exif": build_image("JPEG", exif=build_exif()),
    "jpeg xmp": build_image("JPEG", xmp=LOCATION.encode()),
    "multi-picture jpeg": build_image(
        "MPO", exif=build_exif(), save_all=True, append_images=[Image.new("RGB", (8, 8))]
    ),
    "png exif": build_image("PNG", exif=build_exif()),
}


@pytest.mark.parametrize("name", IMAGES_WITH_LOCATION)
def test_location_is_removed(manager, name):
    content = IMAGES_WITH_LOCATION[name]

    assert LOCATION.encode() in content
    assert LOCATION.encode() not in upload_and_read(manager, content)


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "L"), ("JPEG", "CMYK"), ("PNG", "P")]
)
def test_rotation_is_applied_to_pixels(manager, image_format, mode):
    image = Image.new("RGB", (32, 16), "black")
    image.paste("white", (0, 0, 16, 16))
    content = encode_image(image.convert(mode), image_format, exif=build_exif(ROTATE_CLOCKWISE))

    stored_image = upload_and_decode(manager, content).convert("L")

    assert stored_image.size == (16, 32)
    assert [stored_image.getpixel((8, y)) for y in (8, 24)] == pytest.approx([255, 0], abs=5)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_matches_pillow(manager, orientation):
    content = build_image("PNG", exif=build_exif(orientation))

    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert upload_and_decode(manager, content).tobytes() == expected_image.tobytes()


def test_photo_with_malformed_exif_tag_is_accepted(manager):
    # Changes the id of the GPS text tag to that of the altitude, which must be a number.
    exif = build_exif(ROTATE_CLOCKWISE).replace(b"\x00\x12\x00\x02", b"\x00\x06\x00\x02")

    assert upload_and_decode(manager, build_image("JPEG", (40, 30), exif=exif)).size == (30, 40)


def test_image_with_unreadable_exif_is_accepted_unrotated(manager):
    content = build_image("PNG", (40, 30), exif=b"Exif\0\0unreadable")

    assert upload_and_decode(manager, content).size == (40, 30)


def test_jpeg_quality_is_kept(manager):
    content = build_image("JPEG", exif=build_exif(), quality=95)

    stored_image = upload_and_decode(manager, content)

    assert stored_image.quantization == Image.open(BytesIO(content)).quantization


def test_color_profile_is_kept(manager):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = build_image("JPEG", exif=build_exif(), icc_profile=profile)

    assert upload_and_decode(manager, content).info["icc_profile"] == profile


def test_transparency_is_kept(manager):
    content = encode_image(Image.new("P", (8, 8)), "PNG", exif=build_exif(), transparency=0)

    assert upload_and_decode(manager, content).convert("RGBA").getpixel((0, 0))[3] == 0
