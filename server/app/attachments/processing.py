"""Converts an uploaded file to the content and thumbnail that are stored."""

import asyncio
import os
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO

import filetype

from app.attachments.images import decode_photo, write_photo, write_thumbnail
from app.attachments.limits import (
    FFMPEG_FORMAT_BY_MIME,
    PILLOW_FORMAT_BY_MIME,
    check_mime,
    check_size_bytes,
)
from app.attachments.videos import decode_first_frame, remux_video

HEADER_BYTES = 8192
# Subtypes that `filetype` reports separately from their container format.
MIME_BY_ALIAS = {"image/apng": "image/png", "video/x-m4v": "video/mp4"}

# Processing one file at a time bounds a worker's memory under concurrent uploads.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="media")


@dataclass(frozen=True)
class ProcessedMedia:
    mime: str
    size_bytes: int
    content: IO[bytes]
    thumbnail: IO[bytes]


@asynccontextmanager
async def process_media(source: IO[bytes]) -> AsyncIterator[ProcessedMedia]:
    """Yield `source` without metadata, in a temporary file, and its thumbnail.

    Raises `payload_too_large` or `unsupported_media_type`, judging by the bytes alone.
    """
    with TemporaryFile() as content:
        loop = asyncio.get_running_loop()
        yield await loop.run_in_executor(_executor, _convert_media, source, content)


def _convert_media(source: IO[bytes], content: IO[bytes]) -> ProcessedMedia:
    check_size_bytes(_get_size_bytes(source))
    mime = _detect_mime(source)
    check_mime(mime)
    if mime in PILLOW_FORMAT_BY_MIME:
        image = decode_photo(source, PILLOW_FORMAT_BY_MIME[mime])
        write_photo(image, PILLOW_FORMAT_BY_MIME[mime], content)
    else:
        image = decode_first_frame(source, FFMPEG_FORMAT_BY_MIME[mime])
        remux_video(source, FFMPEG_FORMAT_BY_MIME[mime], content)
    thumbnail = BytesIO()
    write_thumbnail(image, thumbnail)
    return ProcessedMedia(mime, _get_size_bytes(content), content, thumbnail)


def _get_size_bytes(file: IO[bytes]) -> int:
    return file.seek(0, os.SEEK_END)


def _detect_mime(source: IO[bytes]) -> str:
    source.seek(0)
    header = source.read(HEADER_BYTES)
    # `filetype` looks for the 3GP brand at offset 0 instead of 4, so it never matches.
    if header[4:].startswith(b"ftyp3gp"):
        return "video/3gpp"
    mime: str = filetype.guess_mime(header) or "application/octet-stream"
    return MIME_BY_ALIAS.get(mime, mime)
