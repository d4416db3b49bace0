"""A job, the list of waiting jobs and the project's count agree on whether the job waits."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import Job, JobAcceptance
from app.models.project import Project
from tests.jobs.factories import create_job, create_job_with_billing_status
from tests.jobs.inspection import get_job, get_project, list_job_titles


async def assert_awaiting_answer(
    client: AsyncClient, project: Project, job: Job, *, expected: bool
) -> None:
    expected_titles = [job.title] if expected else []
    assert (await get_job(client, job))["isAwaitingAnswer"] is expected
    assert await list_job_titles(client, awaitingAnswer=True) == expected_titles
    assert (await get_project(client, project))["pendingJobCount"] == len(expected_titles)


@pytest.mark.parametrize(
    ("billing_status", "expected"),
    [
        (BillingStatus.NOT_DONE, True),
        (BillingStatus.ELIGIBLE, True),
        (BillingStatus.REQUESTED, False),
        (BillingStatus.INVOICED, False),
        (BillingStatus.NO_CHARGE, False),
    ],
)
async def test_unanswered_job_waits_depending_on_billing_status(
    session: AsyncSession,
    customer_client: AsyncClient,
    project: Project,
    billing_status: BillingStatus,
    expected: bool,
) -> None:
    job = await create_job_with_billing_status(session, project, billing_status)

    await assert_awaiting_answer(customer_client, project, job, expected=expected)


@pytest.mark.parametrize("acceptance", [JobAcceptance.ACCEPTED, JobAcceptance.REJECTED])
async def test_answered_job_does_not_wait(
    session: AsyncSession, customer_client: AsyncClient, project: Project, acceptance: JobAcceptance
) -> None:
    job = await create_job(session, project, acceptance=acceptance)

    await assert_awaiting_answer(customer_client, project, job, expected=False)


async def test_no_charge_job_waits_while_it_is_to_do(
    session: AsyncSession, customer_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, is_billable=False)

    await assert_awaiting_answer(customer_client, project, job, expected=True)


async def test_job_of_archived_project_does_not_wait(
    provider_client: AsyncClient, customer_client: AsyncClient, project: Project, job: Job
) -> None:
    await provider_client.patch(f"/projects/{project.id}", json={"archived": True})

    await assert_awaiting_answer(customer_client, project, job, expected=False)


async def test_provider_sees_which_jobs_wait(
    provider_client: AsyncClient, project: Project, job: Job
) -> None:
    await assert_awaiting_answer(provider_client, project, job, expected=True)
