from pathlib import Path

import pytest
from fastapi import FastAPI

from app.storage.file_storage import DiskFileStorage


@pytest.fixture
def media_directory(app: FastAPI, tmp_path: Path) -> Path:
    """Make the application store files on disk, and return their directory."""
    app.state.file_storage = DiskFileStorage(tmp_path)
    return tmp_path
