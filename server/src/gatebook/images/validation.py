from io import BytesIO
from typing import NamedTuple

from PIL import Image, UnidentifiedImageError

from gatebook.errors import ApiError, ErrorCode
from gatebook.images.metadata import encode_without_metadata, has_metadata

MAX_IMAGE_BYTES = 1536 * 1024
MAX_SIDE_PIXELS = 2000


class ImageType(NamedTuple):
    media_type: str
    extension: str


JPEG = ImageType("image/jpeg", "jpg")
PNG = ImageType("image/png", "png")


def prepare_image(content: bytes, declared_media_type: str | None) -> tuple[bytes, ImageType]:
    """Decode `content` completely, or raise an error that names the cause.

    Return the content to store and its type. A photo's metadata is removed, since it would tell
    every driver where the manager took the photo.
    """
    if len(content) > MAX_IMAGE_BYTES:
        raise _build_error(f"The image has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}")

    content, image_type = _decode_image(content)
    if declared_media_type in {JPEG.media_type, PNG.media_type} - {image_type.media_type}:
        raise _build_error(
            f"The file is labelled {declared_media_type}, but it is {image_type.media_type}",
            ErrorCode.UNSUPPORTED_IMAGE_TYPE,
        )
    return content, image_type


def _decode_image(content: bytes) -> tuple[bytes, ImageType]:
    size_message = f"The image exceeds {MAX_SIDE_PIXELS} px on its long side"
    try:
        with Image.open(BytesIO(content), formats=("JPEG", "PNG")) as image:
            # `open` reads only the header, so no memory is allocated for an oversized image.
            if max(image.size) > MAX_SIDE_PIXELS:
                raise _build_error(f"{size_message}: it is {image.width} x {image.height} px")
            image.load()
            if has_metadata(image):
                content = encode_without_metadata(image)
            # A camera's multi-picture JPEG has the format "MPO".
            return content, PNG if image.format == "PNG" else JPEG
    except UnidentifiedImageError:
        raise _build_error(
            "The file is not a JPEG or PNG image", ErrorCode.UNSUPPORTED_IMAGE_TYPE
        ) from None
    except Image.DecompressionBombError:
        raise _build_error(size_message) from None
    except (OSError, SyntaxError, ValueError):
        raise _build_error("The image is truncated or corrupt") from None


def _build_error(message: str, error_code: ErrorCode = ErrorCode.INVALID_IMAGE) -> ApiError:
    return ApiError(error_code, message, field="file")
