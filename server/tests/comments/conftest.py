import pytest
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.models import Job
from app.projects.models import Project
from tests.jobs.factories import create_job


@pytest.fixture
async def job(session: AsyncSession, project: Project) -> Job:
    return await create_job(session, project)
