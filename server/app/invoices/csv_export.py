"""The CSV export of invoiced jobs, for a provider or a customer."""

from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing import csv_columns
from app.billing.access import build_project_filter
from app.billing.csv_files import export_csv, select_columns
from app.invoices.queries import build_year_condition
from app.invoices.schemas import InvoiceExportQuery
from app.models.billing_request import AnswerSnapshot, BillingRequest
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User

COLUMNS_BY_ROLE = {
    Role.PROVIDER: [
        csv_columns.INVOICE_NUMBER,
        csv_columns.INVOICE_DATE,
        csv_columns.PROJECT,
        csv_columns.COMPANY,
        csv_columns.JOB,
        csv_columns.COMPLETION_DATE,
        csv_columns.AMOUNT,
    ],
    Role.CUSTOMER: [
        csv_columns.INVOICE_NUMBER,
        csv_columns.INVOICE_DATE,
        csv_columns.PROVIDER,
        csv_columns.PROJECT,
        csv_columns.COMPANY,
        csv_columns.JOB,
        csv_columns.COMPLETION_DATE,
        csv_columns.AMOUNT,
        csv_columns.INVOICE_VAT_RATE,
        csv_columns.APPROVED_BY,
        csv_columns.APPROVAL_DATE,
    ],
}


async def export_invoices(session: AsyncSession, user: User, query: InvoiceExportQuery) -> bytes:
    """Return one row per invoiced job, oldest first. Raises like `build_project_filter`."""
    columns = COLUMNS_BY_ROLE[query.role]
    statement = (
        select_columns(columns)
        .join_from(Invoice, Project)
        .join(User, col(User.id) == Project.owner_id)
        .join(Job, col(Job.invoice_id) == Invoice.id)
        .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
        .outerjoin(AnswerSnapshot)
        .where(await build_project_filter(session, user, query.role, query.project_id))
        .order_by(col(Invoice.invoice_date), col(Invoice.created_at), col(Invoice.id))
        .order_by(col(Job.done_at), col(Job.id))
    )
    if query.year is not None:
        statement = statement.where(build_year_condition(query.year))
    return await export_csv(session, user, statement, columns, ZoneInfo(query.time_zone))
