from decimal import Decimal

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import Json, edit_project, post_approval
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.jobs.calls import post_answer
from tests.jobs.inspection import list_events
from tests.support.assertions import assert_error


@pytest.mark.parametrize(
    ("vat_rate", "expected"),
    [("22", ("1268.80", "610.00")), ("0", ("1040.00", "500.00")), (None, (None, None))],
)
async def test_request_has_gross_amounts_at_project_rate(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    vat_rate: str | None,
    expected: tuple[str | None, str | None],
) -> None:
    await edit_project(provider_client, project, vatRate=vat_rate)

    request = await billing_factory.create_request(done_jobs, "modified")

    assert (request["requestedGrossAmount"], request["approvedGrossAmount"]) == expected


async def test_vat_is_computed_on_sum_of_lines(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
) -> None:
    await edit_project(provider_client, project, vatRate="10")
    jobs = await create_many_done_jobs(session, project, 3, amount=Decimal("0.05"))

    request = await billing_factory.create_request(jobs)

    assert request["requestedGrossAmount"] == "0.17"


@pytest.fixture
async def request_approved_after_rate_change(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> Json:
    """Sent at 22%, and approved after the project's rate became 10%."""
    await edit_project(provider_client, project, vatRate="22")
    request = await billing_factory.create_request(done_jobs)
    await edit_project(provider_client, project, vatRate="10")
    return (await post_approval(customer_client, request, done_jobs)).json()


async def test_request_keeps_rate_as_sent(request_approved_after_rate_change: Json) -> None:
    request = request_approved_after_rate_change

    assert (request["vatRate"], request["approvedGrossAmount"]) == ("22.00", "1268.80")


@pytest.mark.usefixtures("request_approved_after_rate_change")
async def test_approval_event_has_rate_of_request(
    provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    approval = (await list_events(provider_client, done_jobs[0].id))[-1]

    assert approval["vatRate"] == "22.00"


@pytest.mark.usefixtures("request_approved_after_rate_change")
async def test_invoice_has_rate_of_request(
    billing_factory: BillingFactory, done_jobs: list[Job]
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    assert invoice["vatRate"] == "22.00"


@pytest.mark.parametrize("vat_rate", ["22.00", None])
async def test_invoice_without_request_keeps_project_rate_as_linked(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    vat_rate: str | None,
) -> None:
    await edit_project(provider_client, project, vatRate=vat_rate)
    invoice = await billing_factory.create_invoice(done_jobs)

    await edit_project(provider_client, project, vatRate="0")

    assert (await provider_client.get(f"/invoices/{invoice['id']}")).json()["vatRate"] == vat_rate


async def test_invoice_of_requests_with_different_rates_has_no_rate(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await edit_project(provider_client, project, vatRate="22")
    await billing_factory.create_request(done_jobs[:1], "accepted")
    await edit_project(provider_client, project, vatRate="10")
    await billing_factory.create_request(done_jobs[1:], "accepted")

    invoice = await billing_factory.create_invoice(done_jobs)

    assert invoice["vatRate"] is None


@pytest.mark.parametrize("shown_vat_rate", ["0", None])
async def test_job_answer_returns_409_for_stale_rate(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    shown_vat_rate: str | None,
) -> None:
    await edit_project(provider_client, project, vatRate="22")

    response = await post_answer(customer_client, done_jobs[0], "accept", vatRate=shown_vat_rate)

    assert_error(response, 409, "version_conflict")
