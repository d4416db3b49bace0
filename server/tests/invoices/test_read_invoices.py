import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.billing_request import BillingRequest
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json, answer_job
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error
from tests.support.database import count_rows, record_statements
from tests.support.factories import create_project


async def list_invoices(client: AsyncClient, **params: object) -> list[Json]:
    return (await client.get("/invoices", params=params)).raise_for_status().json()["items"]


@pytest.fixture
async def invoice(billing_factory: BillingFactory, done_jobs: list[Job]) -> Json:
    return await billing_factory.create_invoice(done_jobs, note="Pays late")


async def test_customer_reads_invoice_without_note(
    customer_client: AsyncClient, invoice: Json
) -> None:
    response = await customer_client.get(f"/invoices/{invoice['id']}")

    assert response.json() == invoice | {"role": "customer", "note": None}


async def test_customer_lists_invoices_without_note(
    customer_client: AsyncClient, invoice: Json
) -> None:
    assert await list_invoices(customer_client) == [invoice | {"role": "customer", "note": None}]


async def test_invoice_marks_rejected_job(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await answer_job(customer_client, done_jobs[0], "reject")

    invoice = await billing_factory.create_invoice(done_jobs[:1])

    assert invoice["jobs"][0]["acceptance"] == "rejected"


async def test_list_invoices_pages_by_date_then_creation(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(
        done_jobs[:1], externalNumber="A", invoiceDate="2025-07-01"
    )
    await billing_factory.create_invoice(done_jobs[1:2], externalNumber="B")
    await billing_factory.create_invoice(done_jobs[2:], externalNumber="C")

    first_page = (await provider_client.get("/invoices", params={"limit": 2})).json()
    second_page_items = await list_invoices(provider_client, cursor=first_page["nextCursor"])

    assert [invoice["externalNumber"] for invoice in first_page["items"]] == ["A", "C"]
    assert [invoice["externalNumber"] for invoice in second_page_items] == ["B"]


@pytest.mark.usefixtures("invoice")
@pytest.mark.parametrize(("role", "expected_count"), [("provider", 1), ("customer", 0)])
async def test_list_invoices_filters_by_role(
    provider_client: AsyncClient, role: str, expected_count: int
) -> None:
    assert len(await list_invoices(provider_client, role=role)) == expected_count


@pytest.mark.usefixtures("invoice")
async def test_list_invoices_filters_by_project(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    other_project = await create_project(session, provider)

    assert await list_invoices(provider_client, projectId=other_project.id) == []


@pytest.mark.usefixtures("invoice")
async def test_list_invoices_is_empty_for_removed_customer(
    removed_customer_client: AsyncClient,
) -> None:
    assert await list_invoices(removed_customer_client) == []


@pytest.mark.usefixtures("invoice")
async def test_list_invoices_is_empty_for_non_member(non_member_client: AsyncClient) -> None:
    assert await list_invoices(non_member_client) == []


async def test_list_invoices_authorizes_project_filter(
    removed_customer_client: AsyncClient, project: Project
) -> None:
    response = await removed_customer_client.get("/invoices", params={"projectId": project.id})

    assert_error(response, 403, "membership_removed")


async def test_list_invoices_statement_count_does_not_grow_with_invoices(
    app: FastAPI,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    await billing_factory.create_invoice(done_jobs[:1], externalNumber="1")
    with record_statements(app) as baseline_statements:
        await list_invoices(provider_client)
    await billing_factory.create_invoice(done_jobs[1:], externalNumber="2")

    with record_statements(app) as statements:
        await list_invoices(provider_client)

    assert len(statements) == len(baseline_statements)


async def test_provider_account_deletion_removes_requests_and_invoices(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    await billing_factory.create_request(done_jobs, "invoiced")

    await provider_client.delete("/me")

    assert await count_rows(session, BillingRequest) == 0
    assert await count_rows(session, Invoice) == 0


async def test_invoice_names_its_provider(provider: User, invoice: Json) -> None:
    assert invoice["owner"] == {"id": str(provider.id), "displayName": provider.display_name}


@pytest.mark.parametrize(
    ("params", "expected_count"),
    [
        ({"year": 2025}, 1),
        ({"year": 2024}, 0),
        ({"year": 2025, "externalNumber": " ft-1 "}, 1),
        ({"year": 2025, "externalNumber": "FT-10"}, 0),
    ],
)
async def test_list_invoices_filters_by_year_and_number(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    params: Json,
    expected_count: int,
) -> None:
    await billing_factory.create_invoice(done_jobs, externalNumber="FT-1", invoiceDate="2025-01-01")

    assert len(await list_invoices(provider_client, **params)) == expected_count


async def test_last_linked_invoice_ignores_invoice_dates(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(
        done_jobs[:1], externalNumber="41", invoiceDate="2025-12-01"
    )
    await billing_factory.create_invoice(
        done_jobs[1:], externalNumber="42", invoiceDate="2025-06-01"
    )

    response = await provider_client.get("/invoices/last-linked")

    assert response.json() == {"externalNumber": "42", "invoiceDate": "2025-06-01"}


@pytest.mark.usefixtures("invoice")
async def test_last_linked_invoice_ignores_received_invoices(customer_client: AsyncClient) -> None:
    response = await customer_client.get("/invoices/last-linked")

    assert response.json() == {"externalNumber": None, "invoiceDate": None}
