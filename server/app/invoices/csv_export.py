"""The CSV export of invoiced jobs, in the dialect that Excel expects for the user's language."""

import csv
import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import StringIO
from typing import NamedTuple
from zoneinfo import ZoneInfo

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import extract
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.language import Language
from app.invoices.schemas import InvoiceExportQuery
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_visibility_condition

# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Excel converts such text to a number, date or time: 007 becomes 7, and 1/2027 becomes Jan-27.
NUMERIC_TEXT_PATTERN = re.compile(r"[0-9][0-9/.,: -]*")


@dataclass(frozen=True)
class CsvFormat:
    delimiter: str
    decimal_separator: str
    header: tuple[str, ...]


CSV_FORMAT_BY_LANGUAGE: dict[Language, CsvFormat] = {
    "en": CsvFormat(
        delimiter=",",
        decimal_separator=".",
        header=(
            "Invoice number",
            "Invoice date",
            "Project",
            "Company",
            "Job",
            "Completion date",
            "Amount",
        ),
    ),
    "it": CsvFormat(
        delimiter=";",
        decimal_separator=",",
        header=(
            "Numero fattura",
            "Data fattura",
            "Progetto",
            "Azienda",
            "Lavoro",
            "Data di completamento",
            "Importo",
        ),
    ),
}


class ExportRow(NamedTuple):
    invoice_number: str
    invoice_date: date
    project_name: str
    customer_company: str | None
    title: str
    done_at: datetime
    amount: Decimal | None


_SELECT_EXPORT_ROWS = (
    Select[str, date, str, str | None, str, datetime, Decimal | None](
        col(Invoice.external_number),
        col(Invoice.invoice_date),
        col(Project.name),
        col(Project.customer_company),
        col(Job.title),
        col(Job.done_at),
        col(Job.amount),
    )
    .join(Project, col(Project.id) == Invoice.project_id)
    .join(Job, col(Job.invoice_id) == Invoice.id)
    .order_by(col(Invoice.invoice_date), col(Invoice.created_at), col(Invoice.id))
    .order_by(col(Job.done_at), col(Job.id))
)


async def export_invoices(session: AsyncSession, user: User, query: InvoiceExportQuery) -> bytes:
    """Return a CSV file with one row per invoiced job of the user's own projects, oldest first.

    A `project_id` raises like `authorize_project`, with `forbidden` for a customer.
    """
    statement = _SELECT_EXPORT_ROWS.where(build_visibility_condition(user.id, Role.PROVIDER))
    if query.project_id is not None:
        await authorize_project(session, user, query.project_id, Role.PROVIDER)
        statement = statement.where(col(Invoice.project_id) == query.project_id)
    if query.year is not None:
        statement = statement.where(extract("year", col(Invoice.invoice_date)) == query.year)
    rows = [ExportRow(*row) for row in await session.exec(statement)]
    # The commit releases the connection before the file is rendered.
    await session.commit()
    csv_format = CSV_FORMAT_BY_LANGUAGE[user.language]
    # The export is unpaged, so rendering it on the event loop would delay other calls.
    return await run_in_threadpool(_render_csv, rows, csv_format, ZoneInfo(query.time_zone))


def _render_csv(rows: Iterable[ExportRow], csv_format: CsvFormat, time_zone: ZoneInfo) -> bytes:
    output = StringIO()
    writer = csv.writer(output, delimiter=csv_format.delimiter)
    writer.writerow(csv_format.header)
    for row in rows:
        writer.writerow(
            [
                _escape_text(row.invoice_number),
                row.invoice_date.isoformat(),
                _escape_text(row.project_name),
                _escape_text(row.customer_company or ""),
                _escape_text(row.title),
                row.done_at.astimezone(time_zone).date().isoformat(),
                _format_amount(row.amount, csv_format.decimal_separator),
            ]
        )
    # Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _escape_text(text: str) -> str:
    if NUMERIC_TEXT_PATTERN.fullmatch(text):
        # The pattern admits no quote, so this formula can only be a string literal.
        return f'="{text}"'
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _format_amount(amount: Decimal | None, decimal_separator: str) -> str:
    return "" if amount is None else f"{amount:.2f}".replace(".", decimal_separator)
