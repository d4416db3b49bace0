from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import JobAcceptance
from app.models.project import Project
from tests.jobs.factories import (
    LOCKED_BILLING_STATUSES,
    create_done_job,
    create_job,
    create_job_with_billing_status,
)
from tests.support.assertions import assert_error

READS = [("GET", ""), ("GET", "/events")]
PROVIDER_UPDATES = [("PATCH", ""), ("POST", "/complete"), ("POST", "/reopen")]
PROVIDER_WRITES = [*PROVIDER_UPDATES, ("DELETE", "")]
CUSTOMER_WRITES = [("POST", "/accept"), ("POST", "/reject")]
ALL_CALLS = [*READS, *PROVIDER_WRITES, *CUSTOMER_WRITES]
LOCKABLE_WRITES = [("PATCH", ""), ("POST", "/reopen"), ("DELETE", "")]

CURRENT_BODY = {"version": 1, "amount": "900.00"}
STALE_BODY = {"version": 0, "amount": "900.00"}


@pytest.mark.parametrize(("method", "suffix"), ALL_CALLS)
async def test_call_returns_404_for_unknown_job(
    provider_client: AsyncClient, method: str, suffix: str
) -> None:
    response = await provider_client.request(method, f"/jobs/{uuid4()}{suffix}", json=STALE_BODY)

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), PROVIDER_WRITES)
async def test_provider_write_returns_403_for_customer(
    session: AsyncSession, customer_client: AsyncClient, project: Project, method: str, suffix: str
) -> None:
    job = await create_job(session, project)

    response = await customer_client.request(method, f"/jobs/{job.id}{suffix}", json=STALE_BODY)

    assert_error(response, 403, "forbidden")


@pytest.mark.parametrize(("method", "suffix"), CUSTOMER_WRITES)
async def test_answer_returns_403_for_provider(
    session: AsyncSession, provider_client: AsyncClient, project: Project, method: str, suffix: str
) -> None:
    job = await create_job(session, project)

    response = await provider_client.request(method, f"/jobs/{job.id}{suffix}", json=STALE_BODY)

    assert_error(response, 403, "forbidden")


@pytest.mark.parametrize(("method", "suffix"), PROVIDER_UPDATES)
async def test_version_conflict_precedes_other_conflicts_of_provider(
    session: AsyncSession, provider_client: AsyncClient, project: Project, method: str, suffix: str
) -> None:
    job = await create_job_with_billing_status(session, project, BillingStatus.INVOICED)

    response = await provider_client.request(method, f"/jobs/{job.id}{suffix}", json=STALE_BODY)

    assert_error(response, 409, "version_conflict")


@pytest.mark.parametrize(("method", "suffix"), CUSTOMER_WRITES)
async def test_version_conflict_precedes_already_answered(
    session: AsyncSession, customer_client: AsyncClient, project: Project, method: str, suffix: str
) -> None:
    job = await create_job(session, project, acceptance=JobAcceptance.ACCEPTED)

    response = await customer_client.request(method, f"/jobs/{job.id}{suffix}", json=STALE_BODY)

    assert_error(response, 409, "version_conflict")


@pytest.mark.parametrize(("method", "suffix"), LOCKABLE_WRITES)
@pytest.mark.parametrize("billing_status", LOCKED_BILLING_STATUSES)
async def test_write_returns_409_when_locked(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    billing_status: BillingStatus,
    method: str,
    suffix: str,
) -> None:
    job = await create_job_with_billing_status(session, project, billing_status)

    response = await provider_client.request(method, f"/jobs/{job.id}{suffix}", json=CURRENT_BODY)

    assert_error(response, 409, "job_locked")


@pytest.mark.parametrize(("method", "suffix"), LOCKABLE_WRITES)
async def test_write_succeeds_when_eligible(
    session: AsyncSession, provider_client: AsyncClient, project: Project, method: str, suffix: str
) -> None:
    job = await create_done_job(session, project)

    response = await provider_client.request(method, f"/jobs/{job.id}{suffix}", json=CURRENT_BODY)

    assert response.is_success
