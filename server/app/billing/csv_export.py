"""The CSV export of the jobs that are approved and not yet invoiced."""

from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing import csv_columns
from app.billing.access import build_project_filter
from app.billing.csv_files import export_csv, select_columns
from app.billing.schemas import ExportQuery
from app.models.billing_request import APPROVED_STATES, AnswerSnapshot, BillingRequest
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User

COLUMNS = (
    csv_columns.PROJECT,
    csv_columns.COMPANY,
    csv_columns.JOB,
    csv_columns.PRICE_ITEMS,
    csv_columns.COMPLETION_DATE,
    csv_columns.AMOUNT,
    csv_columns.VAT_RATE,
    csv_columns.APPROVED_BY,
    csv_columns.APPROVAL_DATE,
)


async def export_approved_jobs(session: AsyncSession, user: User, query: ExportQuery) -> bytes:
    """Return one row per job, by project and oldest first. Raises like `build_project_filter`."""
    statement = (
        select_columns(COLUMNS)
        .join_from(BillingRequest, Project)
        .join(AnswerSnapshot)
        .join(Job, col(Job.billing_request_id) == BillingRequest.id)
        .where(await build_project_filter(session, user, Role.PROVIDER, query.project_id))
        .where(col(BillingRequest.state).in_(APPROVED_STATES))
        .order_by(col(Project.name), col(Project.id), col(Job.done_at), col(Job.id))
    )
    return await export_csv(session, user, statement, COLUMNS, ZoneInfo(query.time_zone))
