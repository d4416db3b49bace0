from decimal import Decimal
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_done_job, create_job_with_billing_status
from tests.jobs.inspection import get_project
from tests.support.factories import create_invite, create_project, save_row


@pytest.fixture
async def job_per_billing_status(session: AsyncSession, project: Project) -> None:
    for status in BillingStatus:
        await create_job_with_billing_status(session, project, status, amount=Decimal("10.10"))


@pytest.mark.usefixtures("job_per_billing_status")
async def test_project_counts_all_jobs_and_done_jobs(
    provider_client: AsyncClient, project: Project
) -> None:
    body = await get_project(provider_client, project)

    assert (body["jobCount"], body["doneCount"]) == (6, 5)


@pytest.mark.usefixtures("job_per_billing_status")
async def test_uninvoiced_totals_cover_eligible_requested_and_approved_jobs(
    provider_client: AsyncClient, project: Project
) -> None:
    body = await get_project(provider_client, project)

    assert (body["uninvoicedCount"], body["uninvoicedAmount"]) == (3, "30.30")


async def test_uninvoiced_amount_can_exceed_maximum_job_amount(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    for _ in range(2):
        await create_done_job(session, project, amount=Decimal("99999999.99"))

    assert (await get_project(provider_client, project))["uninvoicedAmount"] == "199999999.98"


async def test_project_counts_pending_and_approved_requests(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    for state in BillingRequestState:
        await save_row(session, BillingRequest(id=uuid4(), project_id=project.id, state=state))

    body = await get_project(provider_client, project)

    assert (body["pendingRequestCount"], body["approvedRequestCount"]) == (1, 2)


@pytest.mark.usefixtures("job_per_billing_status")
async def test_counts_omit_other_projects(
    provider_client: AsyncClient, session: AsyncSession, provider: User
) -> None:
    body = await get_project(provider_client, await create_project(session, provider))

    assert (body["jobCount"], body["pendingJobCount"], body["pendingRequestCount"]) == (0, 0, 0)


@pytest.mark.usefixtures("job_per_billing_status")
async def test_project_counts_invoices(provider_client: AsyncClient, project: Project) -> None:
    assert (await get_project(provider_client, project))["invoiceCount"] == 1


@pytest.mark.usefixtures("customer", "removed_customer")
async def test_member_count_covers_customers_and_invitees(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    await create_invite(session, project, "invited@example.com")

    assert (await get_project(provider_client, project))["memberCount"] == 2
