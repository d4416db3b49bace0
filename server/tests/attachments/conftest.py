from pathlib import Path

import pytest
from fastapi import FastAPI
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.storage import DiskFileStorage
from app.jobs.models import Job
from app.projects.models import Project
from tests.jobs.factories import create_job


@pytest.fixture
async def job(session: AsyncSession, project: Project) -> Job:
    return await create_job(session, project, title="Replace the fuse box")


@pytest.fixture
def media_directory(app: FastAPI, tmp_path: Path) -> Path:
    """Make the application store files on disk, and return their directory."""
    app.state.file_storage = DiskFileStorage(tmp_path)
    return tmp_path
