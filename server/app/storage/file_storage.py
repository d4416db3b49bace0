"""Storage of attachment files by key."""

import asyncio
import os
import shutil
from collections.abc import Iterable
from pathlib import Path
from typing import IO, Protocol

from starlette.responses import FileResponse, Response

SUBDIRECTORY_NAME_LENGTH = 2


class FileStorage(Protocol):
    """Stores files under keys that the server generates."""

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        """Store all of `source` under `key`. Raises OSError when the write fails."""

    async def create_response(self, key: str, mime: str) -> Response:
        """Return a response that streams the file. Raises FileNotFoundError for an unknown key."""

    async def delete_files(self, key_prefixes: Iterable[str]) -> None:
        """Delete every file whose key starts with one of `key_prefixes`."""


class DiskFileStorage:
    """Keeps files in subdirectories of `media_directory`. Its responses honour `Range`."""

    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        await asyncio.to_thread(self._write_file, key, source)

    async def create_response(self, key: str, mime: str) -> Response:
        path = self._get_subdirectory(key) / key
        stat_result = await asyncio.to_thread(path.stat)
        return FileResponse(path, media_type=mime, stat_result=stat_result)

    async def delete_files(self, key_prefixes: Iterable[str]) -> None:
        await asyncio.to_thread(self._unlink_files, key_prefixes)

    def _get_subdirectory(self, key: str) -> Path:
        return self._media_directory / key[:SUBDIRECTORY_NAME_LENGTH]

    def _write_file(self, key: str, source: IO[bytes]) -> None:
        subdirectory = self._get_subdirectory(key)
        subdirectory.mkdir(parents=True, exist_ok=True)
        source.seek(0)
        with (subdirectory / key).open("wb") as destination:
            shutil.copyfileobj(source, destination)
            destination.flush()
            os.fsync(destination.fileno())

    def _unlink_files(self, key_prefixes: Iterable[str]) -> None:
        for key_prefix in key_prefixes:
            for path in self._get_subdirectory(key_prefix).glob(f"{key_prefix}*"):
                path.unlink(missing_ok=True)
