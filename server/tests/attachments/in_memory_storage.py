"""A FileStorage for tests that keeps files in a dictionary."""

from collections.abc import Iterable, Sequence
from typing import IO

from starlette.responses import Response


class InMemoryFileStorage:
    """Its responses ignore `Range`; the tests of range requests use DiskFileStorage."""

    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    async def initialize(self, stored_keys: Sequence[str]) -> None:
        """A dictionary needs no initialization."""

    async def check_available(self) -> None:
        """A dictionary is always available."""

    async def save_file(self, key: str, source: IO[bytes]) -> None:
        source.seek(0)
        self.files[key] = source.read()

    async def create_response(self, key: str, mime: str) -> Response:
        if key not in self.files:
            raise FileNotFoundError(key)
        return Response(self.files[key], media_type=mime)

    async def delete_files(self, key_prefixes: Iterable[str]) -> None:
        prefixes = tuple(key_prefixes)
        self.files = {
            key: content for key, content in self.files.items() if not key.startswith(prefixes)
        }
