"""Decoding and encoding of photos and thumbnails."""

from typing import IO

from PIL import Image, ImageOps

from app.attachments.limits import MAX_PIXEL_COUNT, check_pixel_count
from app.core.errors import ApiError, ErrorCode

PHOTO_QUALITY = 90
THUMBNAIL_QUALITY = 80
# The app scales photos down to this size.
PHOTO_MAX_EDGE_PIXELS = 2560
THUMBNAIL_MAX_EDGE_PIXELS = 960
THUMBNAIL_MIME = "image/jpeg"
# The metadata that affects rendering, and the frame timestamp that Pillow needs for a WebP.
RETAINED_INFO_KEYS = ("icc_profile", "transparency", "timestamp")


def decode_photo(source: IO[bytes], pillow_format: str) -> Image.Image:
    """Return the first frame of `source`, upright and without metadata.

    Raises `payload_too_large` for too many pixels, and `unsupported_media_type` for bad data.
    """
    try:
        with Image.open(source, formats=[pillow_format]) as image:
            check_pixel_count(image.width, image.height)
            if max(image.size) > PHOTO_MAX_EDGE_PIXELS:
                # Decodes a JPEG at 1/2, 1/4 or 1/8 scale, which bounds the worker's memory.
                image.draft(None, scale_size(image.size, PHOTO_MAX_EDGE_PIXELS * 3 // 4))
            ImageOps.exif_transpose(image, in_place=True)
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
    """Write `image` as a small JPEG."""
    if max(image.size) > PHOTO_MAX_EDGE_PIXELS:
        # NEAREST is the only filter that makes no full-size copy of an image with alpha.
        size = scale_size(image.size, PHOTO_MAX_EDGE_PIXELS)
        image = image.resize(size, Image.Resampling.NEAREST)
    rgb_image = image if image.mode == "RGB" else _convert_to_rgb(image)
    thumbnail = rgb_image.resize(scale_size(image.size, THUMBNAIL_MAX_EDGE_PIXELS))
    icc_profile = thumbnail.info.get("icc_profile")
    thumbnail.save(destination, "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)


def scale_size(size: tuple[int, int], max_edge_pixels: int) -> tuple[int, int]:
    """Return `size` scaled down to `max_edge_pixels`, with each edge at least one pixel."""
    width, height = size
    scale = min(1, max_edge_pixels / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` composited on a white background."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
