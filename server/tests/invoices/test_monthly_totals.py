import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json, edit_project
from tests.billing.factories import BillingFactory
from tests.support.factories import create_project


async def fetch_monthly_totals(client: AsyncClient, **params: object) -> list[Json]:
    return (await client.get("/invoices/monthly-totals", params=params)).raise_for_status().json()


async def test_monthly_totals_group_invoices_by_date_latest_first(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    for job, date in zip(done_jobs, ["2024-12-01", "2024-12-31", "2025-01-01"], strict=True):
        await billing_factory.create_invoice([job], externalNumber=date, invoiceDate=date)

    assert await fetch_monthly_totals(provider_client) == [
        {"year": 2025, "month": 1, "invoiceCount": 1, "amount": "540.00", "isVatExempt": False},
        {"year": 2024, "month": 12, "invoiceCount": 2, "amount": "500.00", "isVatExempt": False},
    ]


async def test_monthly_totals_count_invoice_of_several_jobs_once(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(done_jobs)

    [month] = await fetch_monthly_totals(provider_client)

    assert (month["invoiceCount"], month["amount"]) == (1, "1040.00")


@pytest.mark.parametrize(("role", "expected_count"), [("provider", 0), ("customer", 1)])
async def test_monthly_totals_filter_by_role(
    billing_factory: BillingFactory,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    role: str,
    expected_count: int,
) -> None:
    await billing_factory.create_invoice(done_jobs)

    assert len(await fetch_monthly_totals(customer_client, role=role)) == expected_count


async def test_monthly_totals_filter_by_project(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    provider: User,
    done_jobs: list[Job],
) -> None:
    await billing_factory.create_invoice(done_jobs)
    other_project = await create_project(session, provider)

    assert await fetch_monthly_totals(provider_client, projectId=other_project.id) == []


async def test_monthly_totals_are_empty_for_removed_customer(
    billing_factory: BillingFactory, removed_customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(done_jobs)

    assert await fetch_monthly_totals(removed_customer_client) == []


async def test_month_is_vat_exempt_at_rate_0(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await edit_project(provider_client, project, vatRate="0")
    await billing_factory.create_invoice(done_jobs)

    [month] = await fetch_monthly_totals(provider_client)

    assert month["isVatExempt"] is True
