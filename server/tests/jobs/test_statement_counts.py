from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import JobEvent
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import (
    create_job,
)
from tests.jobs.inspection import list_events, list_job_titles
from tests.support.database import record_statements
from tests.support.factories import create_membership, create_project, create_user, save_row


@pytest.mark.parametrize("job_count", [1, 20])
async def test_feed_runs_three_statements(
    app: FastAPI,
    session: AsyncSession,
    customer_client: AsyncClient,
    project: Project,
    job_count: int,
) -> None:
    for _ in range(job_count):
        await create_job(session, project)

    with record_statements(app) as statements:
        titles = await list_job_titles(customer_client, projectId=project.id)

    assert (len(titles), len(statements)) == (job_count, 3)


@pytest.mark.parametrize("project_count", [1, 20])
async def test_list_across_projects_runs_two_statements(
    app: FastAPI,
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    project_count: int,
) -> None:
    for _ in range(project_count):
        await create_job(session, await create_project(session, provider))

    with record_statements(app) as statements:
        titles = await list_job_titles(provider_client)

    assert (len(titles), len(statements)) == (project_count, 2)


@pytest.mark.parametrize("event_count", [1, 20])
async def test_history_runs_three_statements(
    app: FastAPI,
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    provider: User,
    event_count: int,
) -> None:
    job = await create_job(session, project)
    for _ in range(event_count):
        await save_row(session, JobEvent(job_id=job.id, actor_id=provider.id, kind="edited"))

    with record_statements(app) as statements:
        events = await list_events(provider_client, job.id)

    assert (len(events), len(statements)) == (event_count, 3)


@pytest.mark.parametrize("member_count", [1, 20])
async def test_create_job_runs_five_statements(
    app: FastAPI,
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    member_count: int,
) -> None:
    for _ in range(member_count):
        await create_membership(session, project, await create_user(session))
    body = {"id": str(uuid4()), "title": "Oven line"}

    with record_statements(app) as statements:
        response = await provider_client.post(f"/projects/{project.id}/jobs", json=body)

    assert (response.status_code, len(statements)) == (201, 5)
