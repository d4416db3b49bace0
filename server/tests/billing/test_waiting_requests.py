import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from tests.billing.calls import Json, edit_membership, edit_project
from tests.billing.factories import BillingFactory, create_many_done_jobs

EMPTY_SUMMARY = {
    "requestCount": 0,
    "projectCount": 0,
    "amount": "0.00",
    "grossAmount": None,
    "oldestRequests": [],
}


async def fetch_summary(client: AsyncClient, role: str) -> Json:
    response = await client.get("/billing-requests/waiting", params={"role": role})
    return response.raise_for_status().json()


async def test_summary_counts_only_pending_requests(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    for job, state in zip(done_jobs, ["pending", "pending", "accepted"], strict=True):
        await billing_factory.create_request([job], state)

    summary = await fetch_summary(provider_client, "provider")

    assert (summary["requestCount"], summary["projectCount"], summary["amount"]) == (2, 1, "500.00")


async def test_summary_lists_three_oldest_requests(
    session: AsyncSession,
    billing_factory: BillingFactory,
    customer_client: AsyncClient,
    project: Project,
) -> None:
    jobs = await create_many_done_jobs(session, project, 4)
    request_ids = [(await billing_factory.create_request([job]))["id"] for job in jobs]

    summary = await fetch_summary(customer_client, "customer")

    assert [request["id"] for request in summary["oldestRequests"]] == request_ids[:3]


@pytest.mark.parametrize(("second_rate", "expected"), [("10", "588.40"), (None, None)])
async def test_gross_amount_needs_rate_of_every_request(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    second_rate: str | None,
    expected: str | None,
) -> None:
    for job, vat_rate in zip(done_jobs[:2], ["22", second_rate], strict=True):
        await edit_project(provider_client, project, vatRate=vat_rate)
        await billing_factory.create_request([job])

    assert (await fetch_summary(provider_client, "provider"))["grossAmount"] == expected


@pytest.mark.usefixtures("pending_request")
async def test_nothing_waits_for_customer_without_can_approve(
    provider_client: AsyncClient, customer_client: AsyncClient, membership: Membership
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)

    assert await fetch_summary(customer_client, "customer") == EMPTY_SUMMARY


@pytest.mark.usefixtures("pending_request")
async def test_nothing_waits_for_removed_customer(removed_customer_client: AsyncClient) -> None:
    assert await fetch_summary(removed_customer_client, "customer") == EMPTY_SUMMARY


@pytest.mark.usefixtures("pending_request")
async def test_provider_summary_omits_received_requests(customer_client: AsyncClient) -> None:
    assert await fetch_summary(customer_client, "provider") == EMPTY_SUMMARY
