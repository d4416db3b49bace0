"""Converts an uploaded file to the content and thumbnail that are stored."""

from pathlib import Path

import filetype

from app.attachments.images import decode_photo, write_photo, write_thumbnail
from app.attachments.limits import PILLOW_FORMAT_BY_MIME, check_mime, check_size_bytes
from app.attachments.videos import (
    QUICKTIME_MIME,
    decode_first_frame,
    remux_video,
    select_output_mime,
)

HEADER_BYTES = 8192
# The boxes that can start a QuickTime file without an ftyp box.
QUICKTIME_BOX_TYPES = (b"moov", b"mdat", b"wide", b"free", b"skip", b"pnot")
MIME_BY_BRAND_PREFIX = {b"qt": QUICKTIME_MIME, b"3g": "video/3gpp"}


def convert_file(source_path: Path, content_path: Path, thumbnail_path: Path) -> str:
    """Write the content without metadata and its thumbnail, and return the content's MIME type.

    Raises `payload_too_large`, `unsupported_media_type` or `damaged_file`, judging by the bytes
    alone, and OSError when the disk is full.
    """
    check_size_bytes(source_path.stat().st_size)
    mime = _detect_mime(source_path)
    check_mime(mime)
    if mime in PILLOW_FORMAT_BY_MIME:
        image = decode_photo(source_path, PILLOW_FORMAT_BY_MIME[mime])
        write_photo(image, PILLOW_FORMAT_BY_MIME[mime], content_path)
        write_thumbnail(image, thumbnail_path)
        return mime

    write_thumbnail(decode_first_frame(source_path, mime), thumbnail_path)
    output_mime = select_output_mime(source_path, mime)
    remux_video(source_path, mime, content_path, output_mime)
    return output_mime


def _detect_mime(source_path: Path) -> str:
    with source_path.open("rb") as source:
        header = source.read(HEADER_BYTES)
    mime: str = filetype.guess_mime(header) or "application/octet-stream"
    if mime.startswith("image/"):
        return "image/png" if mime == "image/apng" else mime
    # `filetype` knows only a few of the brands that cameras write.
    box_type, brand_prefix = header[4:8], header[8:10]
    if box_type == b"ftyp":
        return MIME_BY_BRAND_PREFIX.get(brand_prefix, "video/mp4")
    if box_type in QUICKTIME_BOX_TYPES:
        return QUICKTIME_MIME
    return mime
