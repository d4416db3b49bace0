from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import create_attachment
from tests.comments.factories import create_comment
from tests.jobs.factories import (
    create_job,
)
from tests.support.database import count_rows, dump_all_rows
from tests.support.factories import save_row


async def test_delete_job_removes_job(
    session: AsyncSession, owner_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)

    response = await owner_client.delete(f"/jobs/{job.id}")

    assert response.status_code == 204
    assert await count_rows(session, Job) == 0


async def test_delete_job_removes_every_dependent_row(
    session: AsyncSession,
    owner_client: AsyncClient,
    member_client: AsyncClient,
    project: Project,
    member: User,
) -> None:
    rows_without_job = await dump_all_rows(session)
    job = await create_job(session, project)
    await create_comment(session, job, member)
    await create_attachment(session, job, member)
    await save_row(session, JobLike(job_id=job.id, user_id=member.id))
    await member_client.post(f"/jobs/{job.id}/accept", json={"version": 1})

    await owner_client.delete(f"/jobs/{job.id}")

    assert await dump_all_rows(session) == rows_without_job
