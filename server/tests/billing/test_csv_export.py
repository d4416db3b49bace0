import pytest
from httpx import AsyncClient

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import PRICE_ITEMS, edit_job, edit_project, fetch_csv_rows
from tests.billing.factories import BillingFactory

EXPORT_PATH = "/billing-requests/export"


async def test_export_has_what_an_invoice_line_needs(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await edit_project(provider_client, project, customerCompany="Forno Srl", vatRate="22")
    await edit_job(provider_client, done_jobs[0], priceItems=PRICE_ITEMS[:2])
    request = await billing_factory.create_request(done_jobs[:1], "accepted")

    assert await fetch_csv_rows(provider_client, EXPORT_PATH) == [
        {
            "Project": "Office rewiring",
            "Company": "Forno Srl",
            "Job": "Kitchen pendant lights",
            "Price items": "Labour · 6.5 × €45.00\nPanel · 1 × €410.00",
            "Completion date": "2025-06-20",
            "Amount": "702.50",
            "VAT rate": "22.00",
            "Approved by": "Giulia Rossi",
            "Approval date": request["answeredAt"][:10],
        }
    ]


@pytest.mark.parametrize(
    ("state", "expected_row_count"),
    [("pending", 0), ("accepted", 3), ("modified", 2), ("rejected", 0), ("invoiced", 0)],
)
async def test_export_has_only_approved_uninvoiced_jobs(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    state: str,
    expected_row_count: int,
) -> None:
    await billing_factory.create_request(done_jobs, state)

    assert len(await fetch_csv_rows(provider_client, EXPORT_PATH)) == expected_row_count


async def test_export_escapes_formula_in_price_item(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    price_item = {"description": "=1+1", "quantity": "1", "unitPrice": "5"}
    await edit_job(provider_client, done_jobs[0], priceItems=[price_item])
    await billing_factory.create_request(done_jobs[:1], "accepted")

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH)

    assert row["Price items"] == "'=1+1 · 1 × €5.00"


async def test_export_is_empty_for_customer(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs, "accepted")

    assert await fetch_csv_rows(customer_client, EXPORT_PATH) == []


async def test_export_states_its_size(provider_client: AsyncClient) -> None:
    response = await provider_client.get(EXPORT_PATH)

    assert response.headers["X-File-Size"] == str(len(response.content))
