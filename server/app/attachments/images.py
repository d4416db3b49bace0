"""Decoding and encoding of photos and thumbnails."""

from typing import IO

from PIL import Image, ImageOps

from app.attachments.limits import MAX_PIXEL_COUNT, check_pixel_count
from app.errors import ApiError, ErrorCode

PHOTO_QUALITY = 90
THUMBNAIL_QUALITY = 80
THUMBNAIL_MAX_EDGE_PIXELS = 960
THUMBNAIL_MIME = "image/jpeg"
# The only metadata that affects how an image is rendered.
RETAINED_INFO_KEYS = ("icc_profile", "transparency")


def decode_photo(source: IO[bytes], pillow_format: str) -> Image.Image:
    """Return the first frame of `source`, upright and without metadata.

    Raises `payload_too_large` for too many pixels, and `unsupported_media_type` for bad data.
    """
    try:
        with Image.open(source, formats=[pillow_format]) as image_file:
            check_pixel_count(image_file.width, image_file.height)
            image = ImageOps.exif_transpose(image_file)
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_PIXEL_COUNT=}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message) from error
    except ApiError:
        raise
    # Pillow's decoders report malformed data with many unrelated exception types.
    except Exception as error:
        message = f"The file cannot be decoded as {pillow_format}"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message) from error
    image.info = {key: value for key, value in image.info.items() if key in RETAINED_INFO_KEYS}
    return image


def write_photo(image: Image.Image, pillow_format: str, destination: IO[bytes]) -> None:
    icc_profile = image.info.get("icc_profile")
    image.save(destination, pillow_format, quality=PHOTO_QUALITY, icc_profile=icc_profile)


def write_thumbnail(image: Image.Image, destination: IO[bytes]) -> None:
    """Write `image` as a small JPEG. May scale `image` down in place."""
    thumbnail = image if image.mode == "RGB" else _convert_to_rgb(image)
    thumbnail.thumbnail((THUMBNAIL_MAX_EDGE_PIXELS, THUMBNAIL_MAX_EDGE_PIXELS))
    icc_profile = thumbnail.info.get("icc_profile")
    thumbnail.save(destination, "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` composited on a white background."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
