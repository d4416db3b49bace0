import pytest
from httpx import AsyncClient

from app.models.job import Job
from tests.billing.calls import Json, fetch_job, fetch_notification_kinds
from tests.billing.factories import BillingFactory
from tests.jobs.inspection import list_events
from tests.support.assertions import assert_error, assert_invalid_field


@pytest.fixture
async def invoice(billing_factory: BillingFactory, done_jobs: list[Job]) -> Json:
    return await billing_factory.create_invoice(
        done_jobs[:1], externalNumber="FT-1", invoiceDate="2025-01-01", note="Due in 30 days"
    )


@pytest.mark.parametrize(
    "changes",
    [
        {"externalNumber": "FT-2"},
        {"externalNumber": "ft-1"},
        {"invoiceDate": "2024-12-31"},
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


@pytest.mark.parametrize("changes", [{"externalNumber": "FT-2"}, {"invoiceDate": "2024-12-31"}])
async def test_update_invoice_returns_409_for_used_number_and_year(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    invoice: Json,
    changes: Json,
) -> None:
    conflicting_fields = {"externalNumber": "FT-1", "invoiceDate": "2025-01-01"} | changes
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


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"externalNumber": "FT-2"}, 1),
        ({"invoiceDate": "2024-12-31"}, 1),
        ({"note": "Paid"}, 0),
        ({"externalNumber": "FT-1", "invoiceDate": "2025-01-01"}, 0),
    ],
)
async def test_only_changed_number_or_date_notifies_customers(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    invoice: Json,
    changes: Json,
    expected_count: int,
) -> None:
    await provider_client.patch(f"/invoices/{invoice['id']}", json=changes)

    kinds = await fetch_notification_kinds(customer_client)
    assert kinds.count("invoice_corrected") == expected_count


async def test_history_keeps_number_before_and_after_correction(
    provider_client: AsyncClient, done_jobs: list[Job], invoice: Json
) -> None:
    await provider_client.patch(f"/invoices/{invoice['id']}", json={"externalNumber": "FT-2"})

    events = await list_events(provider_client, done_jobs[0].id)
    assert [(event["kind"], event["invoiceNumber"]) for event in events] == [
        ("invoiced", "FT-1"),
        ("invoice_corrected", "FT-2"),
    ]
