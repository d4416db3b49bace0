from decimal import Decimal
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job, JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import (
    Json,
    fetch_billing_statuses,
    fetch_notification_kinds,
    list_job_ids,
    post_request,
)
from tests.billing.factories import create_many_done_jobs
from tests.jobs.factories import create_done_job, create_job
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import dump_all_rows
from tests.support.factories import create_membership, create_project, create_user


@pytest.mark.usefixtures("customer")
async def test_create_request_returns_pending_request(
    provider_client: AsyncClient, provider: User, project: Project, done_jobs: list[Job]
) -> None:
    response = await post_request(provider_client, project, done_jobs)

    assert response.status_code == 201
    request = response.json()
    assert request["state"] == "pending"
    assert request["owner"] == {"id": str(provider.id), "displayName": provider.display_name}
    assert request["requestedJobIds"] == list_job_ids(done_jobs)
    assert request["requestedAmount"] == "1040.00"
    assert request["approvedJobIds"] is None
    assert request["approvedAmount"] is None


@pytest.mark.usefixtures("customer")
async def test_create_request_holds_only_its_jobs(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_request(provider_client, project, done_jobs[:2])

    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["requested", "requested", "eligible"]


async def test_create_request_notifies_customers(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await post_request(provider_client, project, done_jobs)

    assert await fetch_notification_kinds(customer_client) == ["billing_requested"]


@pytest.mark.usefixtures("customer")
async def test_create_request_skips_missing_amounts_in_sum(
    session: AsyncSession, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    job_without_amount = await create_done_job(session, project, amount=None)

    request = (
        await post_request(provider_client, project, [job_without_amount, done_jobs[0]])
    ).json()

    assert request["requestedAmount"] == "320.00"
    assert [line["amount"] for line in request["lines"]] == [None, "320.00"]
    assert request["total"]["missingAmountCount"] == 1


@pytest.mark.usefixtures("customer")
async def test_create_request_accepts_job_rejected_by_customer(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project, acceptance=JobAcceptance.REJECTED)

    response = await post_request(provider_client, project, [job])

    assert response.status_code == 201


@pytest.mark.usefixtures("customer")
async def test_create_request_accepts_500_jobs_of_maximum_amount(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    jobs = await create_many_done_jobs(session, project, 500, amount=Decimal("99999999.99"))

    response = await post_request(provider_client, project, jobs)

    assert response.json()["requestedAmount"] == "49999999995.00"


@pytest.mark.parametrize("job_count", [0, 501])
async def test_create_request_returns_422_for_job_count_out_of_range(
    provider_client: AsyncClient, project: Project, job_count: int
) -> None:
    job_ids = [str(uuid4()) for _ in range(job_count)]

    response = await post_request(provider_client, project, [], jobIds=job_ids)

    assert_invalid_field(response, "jobIds")


@pytest.mark.usefixtures("customer")
async def test_create_request_returns_409_for_job_of_other_project(
    session: AsyncSession, provider_client: AsyncClient, provider: User, project: Project
) -> None:
    other_job = await create_done_job(session, await create_project(session, provider))

    response = await post_request(provider_client, project, [other_job])

    assert_error(response, 409, "job_not_eligible")


async def test_create_request_accepts_customer_with_notifications_disabled(
    session: AsyncSession, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    user = await create_user(session)
    await create_membership(session, project, user, notifications_enabled=False)

    response = await post_request(provider_client, project, done_jobs)

    assert response.status_code == 201


@pytest.mark.usefixtures("customer")
async def test_refused_request_changes_no_row(
    session: AsyncSession, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    todo_job = await create_job(session, project)
    rows_before = await dump_all_rows(session)

    response = await post_request(provider_client, project, [*done_jobs, todo_job])

    assert_error(response, 409, "job_not_eligible")
    assert await dump_all_rows(session) == rows_before


async def test_retried_request_returns_stored_request_and_changes_no_row(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    rows_before = await dump_all_rows(session)

    response = await post_request(provider_client, project, done_jobs, id=pending_request["id"])

    assert (response.status_code, response.json()) == (201, pending_request)
    assert await dump_all_rows(session) == rows_before


async def test_create_request_returns_409_for_id_of_other_project(
    session: AsyncSession, provider_client: AsyncClient, provider: User, pending_request: Json
) -> None:
    other_project = await create_project(session, provider)
    job = await create_done_job(session, other_project)

    response = await post_request(provider_client, other_project, [job], id=pending_request["id"])

    assert_error(response, 409, "id_conflict")


async def test_create_request_returns_403_for_customer(
    customer_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    response = await post_request(customer_client, project, done_jobs)

    assert_error(response, 403, "forbidden")
