import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import MAX_PAGE_SIZE
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.jobs.factories import create_done_job
from tests.support.assertions import assert_error
from tests.support.database import record_statements
from tests.support.factories import create_project


async def fetch_uninvoiced_jobs(client: AsyncClient, project: Project) -> list[Json]:
    return (await client.get(f"/projects/{project.id}/uninvoiced-jobs")).raise_for_status().json()


async def test_uninvoiced_jobs_lists_done_uninvoiced_jobs_latest_first(
    billing_factory: BillingFactory, provider_client: AsyncClient, project: Project
) -> None:
    for status in ["not_done", "eligible", "requested", "approved", "invoiced", "no_charge"]:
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
        "version": 1,
        "priceItems": [],
        "acceptance": "pending",
        "lastBillingAnswer": None,
        "billingStatus": "requested",
        "billingRequestId": pending_request["id"],
    }


@pytest.mark.usefixtures("done_jobs")
async def test_uninvoiced_jobs_excludes_other_projects(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    other_project = await create_project(session, provider)

    assert await fetch_uninvoiced_jobs(provider_client, other_project) == []


async def test_uninvoiced_jobs_returns_403_for_customer(
    customer_client: AsyncClient, project: Project
) -> None:
    response = await customer_client.get(f"/projects/{project.id}/uninvoiced-jobs")

    assert_error(response, 403, "forbidden")


@pytest.mark.usefixtures("done_jobs")
async def test_uninvoiced_jobs_statement_count_does_not_grow_with_jobs(
    app: FastAPI, session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    with record_statements(app) as baseline_statements:
        await fetch_uninvoiced_jobs(provider_client, project)
    await create_done_job(session, project)

    with record_statements(app) as statements:
        await fetch_uninvoiced_jobs(provider_client, project)

    assert len(statements) == len(baseline_statements)


async def test_uninvoiced_jobs_is_not_paged(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_many_done_jobs(session, project, MAX_PAGE_SIZE + 1)

    assert len(await fetch_uninvoiced_jobs(provider_client, project)) == MAX_PAGE_SIZE + 1


@pytest.mark.parametrize(
    ("request_states", "expected"),
    [
        (["modified"], "deferred"),
        (["rejected"], "rejected"),
        (["cancelled"], None),
        (["rejected", "modified"], "deferred"),
        (["rejected", "cancelled"], "rejected"),
        (["rejected", "accepted"], None),
    ],
)
async def test_uninvoiced_job_has_outcome_of_latest_answered_request(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    request_states: list[str],
    expected: str | None,
) -> None:
    for state in request_states:
        await billing_factory.create_request(done_jobs, state)

    jobs = await fetch_uninvoiced_jobs(provider_client, project)

    assert jobs[-1]["lastBillingAnswer"] == expected
