"""Runs the conversion of uploads in a child process, so that no file can exhaust a worker."""

import asyncio
import os
import resource
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO
from uuid import UUID
from weakref import WeakValueDictionary

from anyio import BrokenWorkerProcess, to_process

from app.attachments.conversion import convert_file
from app.core.errors import ApiError, ErrorCode

# The pixel limits keep photos well below this. It stops a file whose header understates its cost.
MAX_CONVERTER_MEMORY_BYTES = 400 * 1024 * 1024
CONVERSION_TIMEOUT_SECONDS = 60

# Each worker converts one file at a time, in one process that it reuses.
_converter_lock = asyncio.Lock()
# Only one file per uploader waits for the converter, so that no backlog delays other uploaders.
_lock_by_uploader_id: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


@dataclass(frozen=True)
class ProcessedMedia:
    mime: str
    size_bytes: int
    content: IO[bytes]
    thumbnail: IO[bytes]


@asynccontextmanager
async def process_media(source: IO[bytes], uploader_id: UUID) -> AsyncIterator[ProcessedMedia]:
    """Yield the converted `source` in temporary files. Raises like `convert_file`."""
    uploader_lock = _lock_by_uploader_id.setdefault(uploader_id, asyncio.Lock())
    with NamedTemporaryFile() as content, NamedTemporaryFile() as thumbnail:
        async with uploader_lock, _converter_lock:
            mime = await _run_converter(source, Path(content.name), Path(thumbnail.name))
        size_bytes = content.seek(0, os.SEEK_END)
        yield ProcessedMedia(mime, size_bytes, content, thumbnail)


async def _run_converter(source: IO[bytes], content_path: Path, thumbnail_path: Path) -> str:
    try:
        with NamedTemporaryFile() as source_copy:
            source.seek(0)
            await asyncio.to_thread(shutil.copyfileobj, source, source_copy)
            source_copy.flush()
            paths = (Path(source_copy.name), content_path, thumbnail_path)
            async with asyncio.timeout(CONVERSION_TIMEOUT_SECONDS):
                return await to_process.run_sync(
                    _convert_with_memory_limit, *paths, cancellable=True
                )
    except (MemoryError, TimeoutError) as error:
        message = f"The file exceeds {MAX_CONVERTER_MEMORY_BYTES=} or {CONVERSION_TIMEOUT_SECONDS=}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message) from error
    except BrokenWorkerProcess as error:
        # A service manager's signal also ends the process, so the file may be good.
        raise ChildProcessError("The converter process ended unexpectedly") from error


def _convert_with_memory_limit(source_path: Path, content_path: Path, thumbnail_path: Path) -> str:
    _, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    # macOS refuses this limit, which its kernel would not enforce.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_CONVERTER_MEMORY_BYTES, hard_limit))
    return convert_file(source_path, content_path, thumbnail_path)
