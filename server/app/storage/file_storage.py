"""Storage of attachment files by key."""

import asyncio
import fcntl
import os
import shutil
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import IO, Protocol

from starlette.responses import FileResponse, Response

SUBDIRECTORY_NAME_LENGTH = 2
# Tells the media volume from its empty mount point. A backup locks it to suspend deletions.
MARKER_FILE_NAME = ".benestare-media"


class FileStorage(Protocol):
    """Stores files under keys that the server generates. Every method can raise OSError."""

    async def initialize(self, stored_keys: Sequence[str]) -> None:
        """Make the storage available, unless it lacks all of `stored_keys`."""

    async def check_available(self) -> None:
        """Raises OSError unless files can be stored and read."""

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        """Store all of `source` under `key`."""

    async def create_response(self, key: str, mime: str) -> Response:
        """Return a response that streams the file. Raises FileNotFoundError for an unknown key."""

    async def delete_files(self, key_prefixes: Iterable[str]) -> None:
        """Delete every file whose key starts with one of `key_prefixes`."""


class DiskFileStorage:
    """Keeps files in subdirectories of `media_directory`. Its responses honour `Range`."""

    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        self._marker_path = media_directory / MARKER_FILE_NAME

    async def initialize(self, stored_keys: Sequence[str]) -> None:
        await asyncio.to_thread(self._create_marker, stored_keys)

    async def check_available(self) -> None:
        await asyncio.to_thread(self._check_marker)

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        await asyncio.to_thread(self._write_file, key, source)

    async def create_response(self, key: str, mime: str) -> Response:
        stat_result = await asyncio.to_thread(self._stat_file, key)
        return FileResponse(self._get_path(key), media_type=mime, stat_result=stat_result)

    async def delete_files(self, key_prefixes: Iterable[str]) -> None:
        await asyncio.to_thread(self._unlink_files, key_prefixes)

    def _get_path(self, key: str) -> Path:
        return self._media_directory / key[:SUBDIRECTORY_NAME_LENGTH] / key

    def _create_marker(self, stored_keys: Sequence[str]) -> None:
        if not stored_keys or any(self._get_path(key).exists() for key in stored_keys):
            self._marker_path.touch()

    def _check_marker(self) -> None:
        if not self._marker_path.exists():
            raise OSError(f"{self._marker_path} is missing: the media volume is not mounted")

    def _stat_file(self, key: str) -> os.stat_result:
        self._check_marker()
        return self._get_path(key).stat()

    def _write_file(self, key: str, source: IO[bytes]) -> None:
        self._check_marker()
        path = self._get_path(key)
        path.parent.mkdir(exist_ok=True)
        source.seek(0)
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
            destination.flush()
            os.fsync(destination.fileno())

    def _unlink_files(self, key_prefixes: Iterable[str]) -> None:
        with self._marker_path.open() as marker:
            # Raises BlockingIOError during a backup, whose dump may still reference these files.
            fcntl.flock(marker, fcntl.LOCK_SH | fcntl.LOCK_NB)
            for key_prefix in key_prefixes:
                for path in self._get_path(key_prefix).parent.glob(f"{key_prefix}*"):
                    path.unlink(missing_ok=True)
