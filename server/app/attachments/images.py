"""Decoding and encoding of photos and thumbnails."""

from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from app.attachments.limits import check_pixel_count
from app.core.errors import ApiError, ErrorCode

PHOTO_QUALITY = 90
# A JPEG above the maximum is reduced, as far as both minimums allow.
PHOTO_MAX_EDGE_PIXELS = 2560
PHOTO_MIN_LONG_EDGE_PIXELS = 1920
PHOTO_MIN_SHORT_EDGE_PIXELS = 1080
THUMBNAIL_QUALITY = 80
THUMBNAIL_MAX_EDGE_PIXELS = 960
THUMBNAIL_MAX_ASPECT_RATIO = 2.5
THUMBNAIL_MIME = "image/jpeg"
# Each decodes in at most 190 MB. The decoders need from 4 (PNG) to 14 (WebP) bytes per pixel.
MAX_PIXEL_COUNT_BY_FORMAT = {
    "GIF": 32_000_000,
    "JPEG": 25_000_000,
    "PNG": 32_000_000,
    "WEBP": 13_000_000,
}
# Turning an image upright copies it.
MAX_ROTATED_PIXEL_COUNT = 22_000_000
WEBP_EDGE_MASK = 2**14 - 1
# The metadata that affects rendering, and the frame timestamp that Pillow needs for a WebP.
RETAINED_INFO_KEYS = ("icc_profile", "transparency", "timestamp")

# Pillow's own limit would refuse a 200-megapixel JPEG, which is decoded at an eighth of its size.
Image.MAX_IMAGE_PIXELS = None


def decode_photo(source_path: Path, pillow_format: str) -> Image.Image:
    """Return the first frame of a photo, upright and without metadata.

    Raises `payload_too_large` for too many pixels, and `damaged_file` for bad data.
    """
    if pillow_format == "WEBP":
        # Pillow allocates a WebP's buffers when it opens the file, before its size is known.
        check_pixel_count(_read_webp_size(source_path), MAX_PIXEL_COUNT_BY_FORMAT["WEBP"])
    try:
        with Image.open(source_path, formats=[pillow_format]) as image:
            _limit_decoded_size(image, MAX_PIXEL_COUNT_BY_FORMAT[pillow_format])
            image.load()
            # Pillow keeps the parsed tags. Without the raw ones, it rewrites no malformed tag.
            if image.getexif().get(ExifTags.Base.Orientation, 1) != 1:
                check_pixel_count(image.size, MAX_ROTATED_PIXEL_COUNT)
            image.info = {key: image.info[key] for key in RETAINED_INFO_KEYS if key in image.info}
            ImageOps.exif_transpose(image, in_place=True)
    except (ApiError, MemoryError):
        raise
    # Pillow's decoders report malformed data with many unrelated exception types.
    except Exception as error:
        message = f"The file is damaged: it cannot be decoded as {pillow_format}"
        raise ApiError(ErrorCode.DAMAGED_FILE, message) from error
    return image


def write_photo(image: Image.Image, pillow_format: str, output_path: Path) -> None:
    icc_profile = image.info.get("icc_profile")
    image.save(output_path, pillow_format, quality=PHOTO_QUALITY, icc_profile=icc_profile)


def write_thumbnail(image: Image.Image, output_path: Path) -> None:
    """Write `image` as a small JPEG. Of a very long image, it shows the middle."""
    box = _compute_thumbnail_box(image.size)
    left, top, right, bottom = box
    box_size = right - left, bottom - top
    size = scale_size(box_size, THUMBNAIL_MAX_EDGE_PIXELS)
    if image.mode == "RGB":
        thumbnail = image.resize(size, box=box)
    else:
        # NEAREST is the only filter that makes no full-size copy of an image with alpha.
        sample_size = scale_size(box_size, 2 * THUMBNAIL_MAX_EDGE_PIXELS)
        sample = image.resize(sample_size, Image.Resampling.NEAREST, box)
        thumbnail = _convert_to_rgb(sample).resize(size)
    icc_profile = thumbnail.info.get("icc_profile")
    thumbnail.save(output_path, "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)


def scale_size(size: tuple[int, int], max_edge_pixels: int) -> tuple[int, int]:
    """Return `size` scaled down to `max_edge_pixels`, with each edge at least one pixel."""
    width, height = size
    scale = min(1, max_edge_pixels / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def _read_webp_size(source_path: Path) -> tuple[int, int]:
    """Read the size from an extended, lossless or lossy header."""
    with source_path.open("rb") as source:
        header = source.read(30)
    chunk_type = header[12:16]
    if chunk_type == b"VP8X":
        return int.from_bytes(header[24:27], "little") + 1, int.from_bytes(
            header[27:30], "little"
        ) + 1
    if chunk_type == b"VP8L":
        bits = int.from_bytes(header[21:25], "little")
        return (bits & WEBP_EDGE_MASK) + 1, (bits >> 14 & WEBP_EDGE_MASK) + 1
    bits = int.from_bytes(header[26:30], "little")
    return bits & WEBP_EDGE_MASK, bits >> 16 & WEBP_EDGE_MASK


def _limit_decoded_size(image: Image.Image, max_pixel_count: int) -> None:
    if image.info.get("progressive"):
        # A progressive JPEG is buffered at its full size, whatever the scale of the output.
        check_pixel_count(image.size, max_pixel_count)
    if max(image.size) > PHOTO_MAX_EDGE_PIXELS:
        divisor = _select_size_divisor(image.size)
        # Only the JPEG decoder can reduce an image. The others ignore this.
        image.draft(None, (image.width // divisor, image.height // divisor))
    check_pixel_count(image.size, max_pixel_count)


def _select_size_divisor(size: tuple[int, int]) -> int:
    """Return the largest of 1, 2, 4 and 8 that keeps both minimums, or that memory requires."""
    for divisor in (1, 2, 4):
        short_edge, long_edge = sorted(edge // divisor for edge in size)
        is_half_legible = (
            short_edge >= 2 * PHOTO_MIN_SHORT_EDGE_PIXELS
            and long_edge >= 2 * PHOTO_MIN_LONG_EDGE_PIXELS
        )
        if not is_half_legible and short_edge * long_edge <= MAX_ROTATED_PIXEL_COUNT:
            return divisor
    return 8


def _compute_thumbnail_box(size: tuple[int, int]) -> tuple[int, int, int, int]:
    width, height = size
    max_edge_pixels = round(min(size) * THUMBNAIL_MAX_ASPECT_RATIO)
    left = max(0, width - max_edge_pixels) // 2
    top = max(0, height - max_edge_pixels) // 2
    return left, top, width - left, height - top


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` composited on a white background."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values at 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
