import struct
from io import BytesIO

from PIL import ExifTags, Image, JpegImagePlugin

# The keys of `Image.info` that can hold a location or a rotation.
_METADATA_KEYS = {"exif", "xmp", "photoshop", "Raw profile type exif", "Raw profile type xmp"}
_COLOR_KEYS = {"icc_profile", "transparency"}
# By EXIF orientation. `ImageOps.exif_transpose` also rewrites the other tags, and raises on a
# malformed one.
_TRANSPOSE_METHODS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def has_metadata(image: Image.Image) -> bool:
    return not _METADATA_KEYS.isdisjoint(image.info)


def encode_without_metadata(image: Image.Image) -> bytes:
    """Return the JPEG or PNG with its EXIF rotation applied to the pixels."""
    method = _get_transpose_method(image)
    upright_image = image.copy() if method is None else image.transpose(method)
    upright_image.info = {}
    color_options = {key: image.info[key] for key in _COLOR_KEYS if key in image.info}
    buffer = BytesIO()
    if isinstance(image, JpegImagePlugin.JpegImageFile):
        # The original's quantization keeps both the quality and the size.
        upright_image.save(
            buffer,
            "JPEG",
            optimize=True,
            qtables=image.quantization,
            subsampling=JpegImagePlugin.get_sampling(image),
            **color_options,
        )
    else:
        upright_image.save(buffer, "PNG", **color_options)
    return buffer.getvalue()


def _get_transpose_method(image: Image.Image) -> Image.Transpose | None:
    try:
        return _TRANSPOSE_METHODS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (IndexError, SyntaxError, struct.error):
        # The pixels are intact even if the EXIF block is not.
        return None
