"""Reads of invoices: one statement for the invoices and one for all of their jobs."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.amounts import sum_amounts
from app.invoices.access import select_invoice_project_id
from app.invoices.models import Invoice
from app.invoices.schemas import InvoiceJobRead, InvoiceQuery, InvoiceRead
from app.jobs.models import Job
from app.pagination import Page, SortKey, build_page, paginate_statement
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    build_visibility_condition,
    get_role,
)
from app.projects.models import Project, Role
from app.schemas import TimestampInput
from app.users.models import User

_SORT_COLUMNS = (col(Invoice.invoice_date), col(Invoice.created_at), col(Invoice.id))
_SORT_KEY_TYPE: TypeAdapter[SortKey] = TypeAdapter(tuple[date, TimestampInput, UUID])

_SELECT_INVOICES = select(Invoice, Project).join(Project, col(Project.id) == Invoice.project_id)
_SELECT_INVOICED_JOBS = (
    select(Job)
    .where(col(Job.invoice_id).in_(bindparam("invoice_ids")))
    .order_by(col(Job.done_at).desc(), col(Job.id).desc())
)


async def list_invoices(
    session: AsyncSession, user: User, query: InvoiceQuery
) -> Page[InvoiceRead]:
    """List visible invoices, latest date first. A `project_id` raises like `authorize_project`."""
    statement = _SELECT_INVOICES.where(build_visibility_condition(user.id, query.role))
    if query.project_id is not None:
        await authorize_project(session, user, query.project_id)
        statement = statement.where(col(Invoice.project_id) == query.project_id)
    statement = paginate_statement(statement, query, _SORT_COLUMNS, _SORT_KEY_TYPE)
    invoices = await _read_invoices(session, user, statement)
    return build_page(
        invoices, query, lambda invoice: (invoice.invoice_date, invoice.created_at, invoice.id)
    )


async def get_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> InvoiceRead:
    """Return one invoice. Raises like `authorize_project`."""
    await authorize_project(session, user, select_invoice_project_id(invoice_id))
    return await read_authorized_invoice(session, user, invoice_id)


async def read_authorized_invoice(
    session: AsyncSession, user: User, invoice_id: UUID
) -> InvoiceRead:
    """Return an invoice of a project for which `user` is already authorized."""
    statement = _SELECT_INVOICES.where(col(Invoice.id) == invoice_id)
    invoices = await _read_invoices(session, user, statement)
    if not invoices:
        raise build_not_found_error()
    return invoices[0]


async def _read_invoices(
    session: AsyncSession, user: User, statement: Select[Invoice, Project]
) -> list[InvoiceRead]:
    rows = (await session.exec(statement)).all()
    invoice_ids = [invoice.id for invoice, _ in rows]
    jobs_by_invoice_id = defaultdict(list)
    for job in await session.exec(_SELECT_INVOICED_JOBS, params={"invoice_ids": invoice_ids}):
        jobs_by_invoice_id[job.invoice_id].append(job)
    return [
        _build_invoice_read(user, invoice, project, jobs_by_invoice_id[invoice.id])
        for invoice, project in rows
    ]


def _build_invoice_read(
    user: User, invoice: Invoice, project: Project, jobs: list[Job]
) -> InvoiceRead:
    role = get_role(project.owner_id, user.id)
    return InvoiceRead(
        id=invoice.id,
        project_id=project.id,
        project_name=project.name,
        role=role,
        external_number=invoice.external_number,
        invoice_date=invoice.invoice_date,
        note=invoice.note if role is Role.PROVIDER else None,
        billing_request_id=invoice.billing_request_id,
        jobs=[InvoiceJobRead.model_validate(job) for job in jobs],
        total_amount=sum_amounts(job.amount for job in jobs),
        created_at=invoice.created_at,
    )
