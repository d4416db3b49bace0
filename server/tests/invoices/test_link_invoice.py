import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job, JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import (
    fetch_billing_statuses,
    fetch_job,
    fetch_notification_kinds,
    fetch_request,
    list_job_ids,
    post_invoice,
)
from tests.billing.factories import BillingFactory
from tests.jobs.factories import create_done_job
from tests.support.assertions import assert_error
from tests.support.database import dump_all_rows
from tests.support.factories import create_project


async def test_link_invoice_without_request_returns_invoice(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    response = await post_invoice(
        provider_client, project, done_jobs[:2], externalNumber=" 2025/041 ", note="Due in 30 days"
    )

    assert response.status_code == 201
    invoice = response.json()
    assert (invoice["externalNumber"], invoice["invoiceDate"]) == ("2025/041", "2025-06-30")
    assert invoice["note"] == "Due in 30 days"
    assert [job["id"] for job in invoice["jobs"]] == list_job_ids(done_jobs[:2])
    assert invoice["totalAmount"] == "500.00"
    assert invoice["billingRequestId"] is None


async def test_link_invoice_sets_invoice_and_version_of_job(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    invoice = (await post_invoice(provider_client, project, done_jobs)).json()

    job = await fetch_job(provider_client, done_jobs[0])
    assert (job["invoiceId"], job["invoiceNumber"]) == (invoice["id"], "2025/041")
    assert job["version"] == 2


async def test_link_invoice_notifies_customers(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await post_invoice(provider_client, project, done_jobs)

    assert await fetch_notification_kinds(customer_client) == ["invoice_linked"]


async def test_link_invoice_accepts_job_rejected_by_customer(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project, acceptance=JobAcceptance.REJECTED)

    response = await post_invoice(provider_client, project, [job])

    assert response.status_code == 201


@pytest.mark.parametrize("state", ["accepted", "modified"])
async def test_link_approved_job_moves_request_to_invoiced(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    invoice = await billing_factory.create_invoice(done_jobs[:1])

    request = await fetch_request(provider_client, request)
    assert request["state"] == "invoiced"
    assert (request["invoiceId"], request["invoiceNumber"]) == (invoice["id"], "2025/041")


async def test_link_invoice_frees_omitted_approved_jobs(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs, "accepted")

    await billing_factory.create_invoice(done_jobs[:1])

    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["invoiced", "eligible", "eligible"]


async def test_link_unapproved_job_keeps_modified_request(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    await billing_factory.create_invoice(done_jobs[2:])

    request = await fetch_request(provider_client, request)
    assert (request["state"], request["heldJobIds"]) == ("modified", list_job_ids(done_jobs[:2]))


async def test_invoice_names_request_of_all_its_approved_jobs(
    billing_factory: BillingFactory, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs[:2], "accepted")

    invoice = await billing_factory.create_invoice(done_jobs)

    assert invoice["billingRequestId"] == request["id"]


async def test_invoice_over_several_requests_closes_all_and_names_none(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    requests = [await billing_factory.create_request([job], "accepted") for job in done_jobs]

    invoice = await billing_factory.create_invoice(done_jobs)

    states = [(await fetch_request(provider_client, request))["state"] for request in requests]
    assert states == ["invoiced"] * 3
    assert invoice["billingRequestId"] is None


async def test_link_invoice_returns_409_for_same_number_in_other_case(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_invoice(provider_client, project, done_jobs[:1], externalNumber="FT-1")

    response = await post_invoice(
        provider_client, project, done_jobs[1:], externalNumber="ft-1", invoiceDate="2025-12-31"
    )

    assert_error(response, 409, "duplicate_invoice_number")


async def test_link_invoice_accepts_same_number_in_other_year(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_invoice(provider_client, project, done_jobs[:1], invoiceDate="2025-12-31")

    response = await post_invoice(provider_client, project, done_jobs[1:], invoiceDate="2026-01-01")

    assert response.status_code == 201


async def test_link_invoice_accepts_same_number_in_other_project(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await post_invoice(provider_client, project, done_jobs)
    other_project = await create_project(session, provider)
    other_job = await create_done_job(session, other_project)

    response = await post_invoice(provider_client, other_project, [other_job])

    assert response.status_code == 201


async def test_link_invoice_returns_409_for_job_of_other_project(
    session: AsyncSession, provider_client: AsyncClient, provider: User, done_jobs: list[Job]
) -> None:
    response = await post_invoice(
        provider_client, await create_project(session, provider), done_jobs
    )

    assert_error(response, 409, "job_not_eligible")


async def test_refused_link_changes_no_row(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await billing_factory.create_invoice(done_jobs[:1])
    await billing_factory.create_request(done_jobs[1:], "accepted")
    rows_before = await dump_all_rows(session)

    response = await post_invoice(provider_client, project, done_jobs[1:])

    assert_error(response, 409, "duplicate_invoice_number")
    assert await dump_all_rows(session) == rows_before


async def test_retried_link_returns_stored_invoice_and_changes_no_row(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)
    rows_before = await dump_all_rows(session)

    response = await post_invoice(provider_client, project, done_jobs, id=invoice["id"])

    assert (response.status_code, response.json()) == (201, invoice)
    assert await dump_all_rows(session) == rows_before


async def test_link_invoice_returns_409_for_id_of_other_project(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    project: Project,
    done_jobs: list[Job],
) -> None:
    invoice = (await post_invoice(provider_client, project, done_jobs)).json()
    other_project = await create_project(session, provider)
    other_job = await create_done_job(session, other_project)

    response = await post_invoice(provider_client, other_project, [other_job], id=invoice["id"])

    assert_error(response, 409, "id_conflict")


async def test_link_invoice_returns_403_for_customer(
    customer_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    response = await post_invoice(customer_client, project, done_jobs)

    assert_error(response, 403, "forbidden")
