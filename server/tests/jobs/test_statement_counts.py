"""The number of statements of a call does not grow with the rows that it reads or notifies."""

from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import Job, JobEvent, JobEventKind
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import create_attachment
from tests.comments.factories import create_comment
from tests.jobs.factories import create_job, create_job_with_billing_status
from tests.support.database import record_statements
from tests.support.factories import create_membership, create_project, create_user, save_row


async def add_row_to_each_list(
    session: AsyncSession, provider: User, project: Project, job: Job
) -> None:
    customer = await create_user(session)
    await create_membership(session, project, customer)
    await create_comment(session, job, customer)
    await create_attachment(session, job, customer)
    await save_row(session, JobLike(job_id=job.id, user_id=customer.id))
    await save_row(
        session, JobEvent(job_id=job.id, actor_id=customer.id, kind=JobEventKind.ACCEPTED)
    )
    await create_job_with_billing_status(session, project, BillingStatus.REQUESTED)
    await create_job(session, await create_project(session, provider))


async def count_statements(app: FastAPI, client: AsyncClient, method: str, url: str) -> int:
    body = {"id": str(uuid4()), "title": "Oven line", "body": "Looks good"}
    with record_statements(app) as statements:
        (await client.request(method, url, json=body)).raise_for_status()
    return len(statements)


@pytest.mark.parametrize(
    ("method", "url_template"),
    [
        ("GET", "/projects"),
        ("GET", "/projects/{project_id}/members"),
        ("GET", "/jobs"),
        ("GET", "/jobs?projectId={project_id}"),
        ("GET", "/jobs/{job_id}"),
        ("GET", "/jobs/{job_id}/events"),
        ("GET", "/jobs/{job_id}/comments"),
        ("POST", "/projects/{project_id}/jobs"),
        ("POST", "/jobs/{job_id}/comments"),
    ],
)
async def test_statement_count_does_not_grow_with_rows(
    app: FastAPI,
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    project: Project,
    job: Job,
    method: str,
    url_template: str,
) -> None:
    url = url_template.format(project_id=project.id, job_id=job.id)
    await add_row_to_each_list(session, provider, project, job)
    expected_count = await count_statements(app, provider_client, method, url)

    for _ in range(3):
        await add_row_to_each_list(session, provider, project, job)

    assert await count_statements(app, provider_client, method, url) == expected_count
