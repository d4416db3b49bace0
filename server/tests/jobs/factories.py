"""Factories that commit one job each. Keyword arguments override the model's fields."""

from decimal import Decimal
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_current_time
from app.jobs.models import Job, JobStatus
from app.projects.models import Project
from tests.support.factories import save_row


async def create_job(session: AsyncSession, project: Project, **fields: object) -> Job:
    defaults = {
        "id": uuid4(),
        "project_id": project.id,
        "title": "Replace the fuse box",
        "amount": Decimal("100.00"),
    }
    return await save_row(session, Job(**defaults | fields))


async def create_done_job(session: AsyncSession, project: Project, **fields: object) -> Job:
    defaults = {"status": JobStatus.DONE, "done_at": get_current_time()}
    return await create_job(session, project, **defaults | fields)
