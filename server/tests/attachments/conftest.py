from pathlib import Path

import pytest
from fastapi import FastAPI

from app.storage.file_storage import DiskFileStorage


@pytest.fixture
async def media_directory(app: FastAPI, tmp_path: Path) -> Path:
    """Make the application store files on disk, and return their directory."""
    directory = tmp_path / "media"
    directory.mkdir()
    app.state.file_storage = DiskFileStorage(directory)
    await app.state.file_storage.initialize(stored_keys=[])
    return directory
