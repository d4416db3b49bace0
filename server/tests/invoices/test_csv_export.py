import asyncio
from codecs import BOM_UTF8
from datetime import UTC, datetime
from decimal import Decimal
from unittest.mock import Mock

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.csv_files import ROWS_PER_BATCH
from app.core.formatting import format_spreadsheet_number
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import fetch_csv_rows, fetch_csv_text, post_invoice
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.jobs.factories import create_done_job
from tests.support.app_fixtures import ClientFactory
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.factories import (
    create_project,
    create_user,
)

EXPORT_PATH = "/invoices/export"


async def test_export_is_utf8_csv_with_bom(provider_client: AsyncClient) -> None:
    response = await provider_client.get(EXPORT_PATH)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(BOM_UTF8)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (
            "en",
            "Invoice number,Invoice date,Project,Company,Job,Completion date,Amount\r\n"
            '"=""2025/041""",2025-06-30,Bakery,Forno Srl,Unità esterna,2025-06-20,1234.50\r\n',
        ),
        (
            "it",
            "Numero fattura;Data fattura;Progetto;Azienda;Lavoro;Data di completamento;Importo\r\n"
            '"=""2025/041""";2025-06-30;Bakery;Forno Srl;Unità esterna;2025-06-20;1234,50\r\n',
        ),
    ],
    ids=["en", "it"],
)
async def test_export_uses_format_of_user_language(
    session: AsyncSession, create_client: ClientFactory, language: str, expected_text: str
) -> None:
    user = await create_user(session, language=language)
    client = await create_client(user)
    project = await create_project(session, user, name="Bakery", customer_company="Forno Srl")
    job = await create_done_job(
        session,
        project,
        title="Unità esterna",
        amount=Decimal("1234.5"),
        done_at=datetime(2025, 6, 20, tzinfo=UTC),
    )
    await post_invoice(client, project, [job])

    assert await fetch_csv_text(client, EXPORT_PATH) == expected_text


async def test_export_has_one_row_per_invoiced_job_oldest_first(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_invoice(provider_client, project, done_jobs[:2])

    rows = await fetch_csv_rows(provider_client, EXPORT_PATH)

    assert [row["Job"] for row in rows] == ["Three worktop sockets", "Kitchen pendant lights"]


@pytest.mark.parametrize("formula", ["=1+1", "+39 02", "-2+3", "@SUM(A1)"])
async def test_export_escapes_formula_in_every_text_column(
    session: AsyncSession, provider_client: AsyncClient, provider: User, formula: str
) -> None:
    project = await create_project(session, provider, name=formula, customer_company=formula)
    job = await create_done_job(session, project, title=formula)
    await post_invoice(provider_client, project, [job], externalNumber=formula)

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH)

    text_cells = [row["Invoice number"], row["Project"], row["Company"], row["Job"]]
    assert text_cells == [f"'{formula}"] * 4


async def test_export_quotes_delimiters_and_line_breaks(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    title = 'Cable 3", grey\n=1+1'
    await post_invoice(
        provider_client, project, [await create_done_job(session, project, title=title)]
    )

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH)

    assert row["Job"] == title


@pytest.mark.parametrize(("amount", "expected_cell"), [(None, ""), (Decimal(0), "0.00")])
async def test_export_distinguishes_missing_amount_from_zero(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    amount: Decimal | None,
    expected_cell: str,
) -> None:
    job = await create_done_job(session, project, amount=amount)
    await post_invoice(provider_client, project, [job])

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH)

    assert row["Amount"] == expected_cell


@pytest.mark.parametrize(
    ("time_zone", "expected_date"),
    [("Europe/Rome", "2027-01-01"), ("America/Los_Angeles", "2026-12-31")],
)
async def test_export_applies_time_zone_to_completion_date_only(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    time_zone: str,
    expected_date: str,
) -> None:
    job = await create_done_job(
        session, project, done_at=datetime(2026, 12, 31, 23, 30, tzinfo=UTC)
    )
    await post_invoice(provider_client, project, [job], invoiceDate="2027-01-01")

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH, timeZone=time_zone)

    assert (row["Invoice date"], row["Completion date"]) == ("2027-01-01", expected_date)


async def test_export_filters_by_year(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_invoice(provider_client, project, done_jobs[:1], invoiceDate="2025-12-31")
    await post_invoice(provider_client, project, done_jobs[1:], invoiceDate="2026-01-01")

    rows = await fetch_csv_rows(provider_client, EXPORT_PATH, year=2025)

    assert [row["Invoice date"] for row in rows] == ["2025-12-31"]


async def test_export_filters_by_project(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await post_invoice(provider_client, project, done_jobs)
    other_project = await create_project(session, provider)

    assert await fetch_csv_rows(provider_client, EXPORT_PATH, projectId=other_project.id) == []


async def test_export_excludes_projects_of_other_providers(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(done_jobs)

    assert await fetch_csv_rows(customer_client, EXPORT_PATH) == []


async def test_export_of_project_returns_403_for_customer(
    customer_client: AsyncClient, project: Project
) -> None:
    response = await customer_client.get(EXPORT_PATH, params={"projectId": project.id})

    assert_error(response, 403, "forbidden")


@pytest.mark.parametrize(
    ("name", "value"), [("timeZone", "Europe/Nowhere"), ("timeZone", "Europe"), ("year", "0")]
)
async def test_export_returns_422_for_invalid_parameter(
    provider_client: AsyncClient, name: str, value: str
) -> None:
    response = await provider_client.get(EXPORT_PATH, params={name: value})

    assert_invalid_field(response, name)


@pytest.mark.parametrize(
    ("invoice_number", "expected_cell"),
    [("007", '="007"'), ("1/2027", '="1/2027"'), ("FT 7", "FT 7"), ('7"&A1&"', '7"&A1&"')],
)
async def test_export_marks_only_numeric_invoice_number_as_text(
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    invoice_number: str,
    expected_cell: str,
) -> None:
    await post_invoice(provider_client, project, done_jobs[:1], externalNumber=invoice_number)

    [row] = await fetch_csv_rows(provider_client, EXPORT_PATH)

    assert row["Invoice number"] == expected_cell


async def test_export_has_rows_of_every_batch(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
) -> None:
    jobs = await create_many_done_jobs(session, project, ROWS_PER_BATCH + 1)
    await billing_factory.create_invoice(jobs)

    assert len(await fetch_csv_rows(provider_client, EXPORT_PATH)) == ROWS_PER_BATCH + 1


async def test_export_yields_to_event_loop_after_each_batch(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    jobs = await create_many_done_jobs(session, project, 2 * ROWS_PER_BATCH, amount=Decimal(1))
    await billing_factory.create_invoice(jobs)
    # Each row has one amount, so the call count is the number of rows written so far.
    format_spy = Mock(wraps=format_spreadsheet_number)
    monkeypatch.setattr("app.billing.csv_files.format_spreadsheet_number", format_spy)

    export_task = asyncio.create_task(provider_client.get(EXPORT_PATH))
    observed_row_counts = set()
    while not export_task.done():
        observed_row_counts.add(format_spy.call_count)
        await asyncio.sleep(0)

    assert observed_row_counts == {0, ROWS_PER_BATCH, 2 * ROWS_PER_BATCH}


async def test_customer_export_names_provider_and_approval_without_note(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs[:1], "accepted")
    await billing_factory.create_invoice(done_jobs[:1], externalNumber="FT 7", note="Pays late")

    assert await fetch_csv_rows(customer_client, EXPORT_PATH, role="customer") == [
        {
            "Invoice number": "FT 7",
            "Invoice date": "2025-06-30",
            "Provider": "Marco Bianchi",
            "Project": "Office rewiring",
            "Company": "",
            "Job": "Kitchen pendant lights",
            "Completion date": "2025-06-20",
            "Amount": "320.00",
            "VAT rate": "",
            "Approved by": "Giulia Rossi",
            "Approval date": request["answeredAt"][:10],
        }
    ]


async def test_customer_export_shows_no_approval_for_deferred_job(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs, "modified")
    await billing_factory.create_invoice(done_jobs[2:])

    [row] = await fetch_csv_rows(customer_client, EXPORT_PATH, role="customer")

    assert (row["Approved by"], row["Approval date"]) == ("", "")


async def test_customer_export_is_empty_for_removed_customer(
    billing_factory: BillingFactory, removed_customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_invoice(done_jobs)

    assert await fetch_csv_rows(removed_customer_client, EXPORT_PATH, role="customer") == []
