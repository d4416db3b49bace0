import pytest
from httpx import AsyncClient

from app.models.job import Job
from tests.billing.calls import Json, fetch_job
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error, assert_invalid_field


@pytest.fixture
async def invoice(billing_factory: BillingFactory, done_jobs: list[Job]) -> Json:
    return await billing_factory.create_invoice(
        done_jobs[:1], externalNumber="FT-1", invoiceDate="2027-01-01", note="Due in 30 days"
    )


@pytest.mark.parametrize(
    "changes",
    [
        {"externalNumber": "FT-2"},
        {"externalNumber": "ft-1"},
        {"invoiceDate": "2026-12-31"},
        {"note": "Paid"},
        {"note": None},
        {},
    ],
)
async def test_update_invoice_changes_only_sent_fields(
    provider_client: AsyncClient, invoice: Json, changes: Json
) -> None:
    response = await provider_client.patch(f"/invoices/{invoice['id']}", json=changes)

    assert response.json() == invoice | changes


async def test_update_invoice_changes_number_on_job(
    provider_client: AsyncClient, done_jobs: list[Job], invoice: Json
) -> None:
    await provider_client.patch(f"/invoices/{invoice['id']}", json={"externalNumber": "FT-2"})

    assert (await fetch_job(provider_client, done_jobs[0]))["invoiceNumber"] == "FT-2"


@pytest.mark.parametrize("changes", [{"externalNumber": "FT-2"}, {"invoiceDate": "2026-12-31"}])
async def test_update_invoice_returns_409_for_used_number_and_year(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    invoice: Json,
    changes: Json,
) -> None:
    conflicting_fields = {"externalNumber": "FT-1", "invoiceDate": "2027-01-01"} | changes
    await billing_factory.create_invoice(done_jobs[1:], **conflicting_fields)

    response = await provider_client.patch(f"/invoices/{invoice['id']}", json=changes)

    assert_error(response, 409, "duplicate_invoice_number")


@pytest.mark.parametrize("name", ["externalNumber", "invoiceDate"])
async def test_update_invoice_returns_422_for_null_in_required_field(
    provider_client: AsyncClient, invoice: Json, name: str
) -> None:
    response = await provider_client.patch(f"/invoices/{invoice['id']}", json={name: None})

    assert_invalid_field(response, name)


async def test_update_invoice_returns_403_for_customer(
    customer_client: AsyncClient, invoice: Json
) -> None:
    response = await customer_client.patch(f"/invoices/{invoice['id']}", json={"note": "Paid"})

    assert_error(response, 403, "forbidden")
