import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import Job, JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import patch_job, post_answer, post_job
from tests.jobs.factories import (
    LOCKED_BILLING_STATUSES,
    create_done_job,
    create_job,
    create_job_with_billing_status,
)
from tests.jobs.inspection import list_events, list_notification_kinds
from tests.support.assertions import assert_error


@pytest.mark.parametrize("status", ["todo", "done"])
async def test_job_that_is_not_billable_has_no_charge_status(
    provider_client: AsyncClient, project: Project, status: str
) -> None:
    response = await post_job(provider_client, project, isBillable=False, status=status)

    assert response.json()["billingStatus"] == "no_charge"


@pytest.mark.parametrize("other_fields", [{}, {"amount": None}], ids=str)
async def test_marking_no_charge_keeps_acceptance(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    other_fields: dict[str, object],
) -> None:
    job = await create_job(session, project, acceptance=JobAcceptance.ACCEPTED)

    response = await patch_job(provider_client, job, isBillable=False, **other_fields)

    assert response.json()["acceptance"] == "accepted"


async def test_undoing_no_charge_restores_the_amount_and_needs_new_acceptance(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project, acceptance=JobAcceptance.ACCEPTED)
    await patch_job(provider_client, job, isBillable=False)

    response = await patch_job(provider_client, job, version=2, isBillable=True)

    expected = {"amount": "100.00", "billingStatus": "eligible", "acceptance": "pending"}
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize("acceptance", list(JobAcceptance))
async def test_undoing_no_charge_notifies_customers(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    customer: User,
    acceptance: JobAcceptance,
) -> None:
    job = await create_done_job(session, project, is_billable=False, acceptance=acceptance)

    await patch_job(provider_client, job, isBillable=True)

    assert await list_notification_kinds(session, customer) == ["job_updated"]


async def test_events_of_no_charge_job_store_zero(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await patch_job(provider_client, job, isBillable=False)
    await post_answer(customer_client, job, "accept", version=2)
    await patch_job(provider_client, job, version=3, isBillable=True)

    events = await list_events(customer_client, job.id)

    assert [(event["isBillable"], event["amount"]) for event in events] == [
        (False, "0.00"),
        (False, "0.00"),
        (True, "100.00"),
    ]


async def test_accepting_no_charge_job_accepts_zero(
    session: AsyncSession, customer_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project, is_billable=False)

    await post_answer(customer_client, job, "accept")

    await session.refresh(job)
    assert job.accepted_amount == 0


@pytest.mark.parametrize("billing_status", LOCKED_BILLING_STATUSES)
async def test_locked_job_cannot_become_no_charge(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    billing_status: BillingStatus,
) -> None:
    job = await create_job_with_billing_status(session, project, billing_status)

    response = await patch_job(provider_client, job, isBillable=False)

    assert_error(response, 409, "job_locked")
