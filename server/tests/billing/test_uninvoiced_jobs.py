import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json
from tests.billing.factories import BillingFactory
from tests.jobs.factories import create_done_job
from tests.support.assertions import assert_error
from tests.support.database import record_statements
from tests.support.factories import create_project


async def fetch_uninvoiced_jobs(client: AsyncClient, project: Project) -> list[Json]:
    return (await client.get(f"/projects/{project.id}/uninvoiced-jobs")).raise_for_status().json()


async def test_uninvoiced_jobs_lists_done_uninvoiced_jobs_latest_first(
    billing_factory: BillingFactory, provider_client: AsyncClient, project: Project
) -> None:
    for status in ["not_done", "eligible", "requested", "approved", "invoiced"]:
        await billing_factory.create_job(status)

    jobs = await fetch_uninvoiced_jobs(provider_client, project)

    assert [job["billingStatus"] for job in jobs] == ["approved", "requested", "eligible"]


async def test_uninvoiced_job_has_checklist_fields(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job], pending_request: Json
) -> None:
    jobs = await fetch_uninvoiced_jobs(provider_client, project)

    assert jobs[0] == {
        "id": str(done_jobs[0].id),
        "title": "Kitchen pendant lights",
        "amount": "320.00",
        "doneAt": "2025-06-20T12:00:00Z",
        "acceptance": "pending",
        "billingStatus": "requested",
        "billingRequestId": pending_request["id"],
    }


@pytest.mark.usefixtures("done_jobs")
async def test_uninvoiced_jobs_excludes_other_projects(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    other_project = await create_project(session, provider)

    assert await fetch_uninvoiced_jobs(provider_client, other_project) == []


async def test_uninvoiced_jobs_returns_403_for_member(
    customer_client: AsyncClient, project: Project
) -> None:
    response = await customer_client.get(f"/projects/{project.id}/uninvoiced-jobs")

    assert_error(response, 403, "forbidden")


@pytest.mark.parametrize("job_count", [1, 120])
async def test_uninvoiced_jobs_reads_all_jobs_in_three_statements(
    app: FastAPI,
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    job_count: int,
) -> None:
    for _ in range(job_count):
        await create_done_job(session, project)

    with record_statements(app) as statements:
        jobs = await fetch_uninvoiced_jobs(provider_client, project)

    assert (len(jobs), len(statements)) == (job_count, 3)
