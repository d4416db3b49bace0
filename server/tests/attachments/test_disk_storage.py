from io import BytesIO
from pathlib import Path

from app.storage.file_storage import DiskFileStorage


def read_files(directory: Path) -> dict[str, bytes]:
    return {path.name: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


async def test_save_file_creates_the_media_directory(tmp_path: Path) -> None:
    storage = DiskFileStorage(tmp_path / "media")

    await storage.save_file("ab1.content", BytesIO(b"photo"))

    assert read_files(tmp_path / "media") == {"ab1.content": b"photo"}


async def test_delete_files_deletes_only_the_keys_with_a_given_prefix(tmp_path: Path) -> None:
    storage = DiskFileStorage(tmp_path)
    for key in ("ab1.content", "ab1.thumbnail", "ab2.content"):
        await storage.save_file(key, BytesIO(b"photo"))

    await storage.delete_files(["ab1", "cd3"])

    assert read_files(tmp_path) == {"ab2.content": b"photo"}
