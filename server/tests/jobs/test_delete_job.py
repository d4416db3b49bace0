from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import create_attachment
from tests.comments.factories import create_comment
from tests.jobs.factories import create_job
from tests.support.database import count_rows, dump_all_rows
from tests.support.factories import save_row


async def test_delete_job_removes_job(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)

    response = await provider_client.delete(f"/jobs/{job.id}")

    assert response.status_code == 204
    assert await count_rows(session, Job) == 0


async def test_delete_job_removes_every_dependent_row(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    customer: User,
) -> None:
    rows_without_job = await dump_all_rows(session)
    job = await create_job(session, project)
    await create_comment(session, job, customer)
    await create_attachment(session, job, customer)
    await save_row(session, JobLike(job_id=job.id, user_id=customer.id))
    await customer_client.post(f"/jobs/{job.id}/accept", json={"version": 1})

    await provider_client.delete(f"/jobs/{job.id}")

    assert await dump_all_rows(session) == rows_without_job
