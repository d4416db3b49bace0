"""Reads of invoices: one statement for the invoices and one for all of their jobs."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, any_, bindparam, inspect
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.amounts import sum_amounts
from app.core.database import RowSelect, RowValues, fetch_rows
from app.core.pagination import Page
from app.core.schemas import TimestampInput
from app.invoices.access import BY_INVOICE_ID
from app.invoices.schemas import InvoiceJobRead, InvoiceRead
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    get_role,
)
from app.projects.paging import ListDefinition, ProjectPageQuery, fetch_page

_SELECT_INVOICES = RowSelect(
    *inspect(Invoice).columns, col(Project.name).label("project_name"), col(Project.owner_id)
).join(Project, col(Project.id) == Invoice.project_id)
_SELECT_INVOICE = _SELECT_INVOICES.where(col(Invoice.id) == bindparam("invoice_id"))
_INVOICE_LIST = ListDefinition(
    statement=_SELECT_INVOICES,
    project_id_column=col(Invoice.project_id),
    sort_columns={
        "invoice_date": col(Invoice.invoice_date),
        "created_at": col(Invoice.created_at),
        "id": col(Invoice.id),
    },
    sort_key_type=TypeAdapter(tuple[date, TimestampInput, UUID]),
)
_SELECT_INVOICED_JOBS = (
    RowSelect(col(Job.invoice_id), col(Job.id), col(Job.title), col(Job.amount), col(Job.done_at))
    .where(col(Job.invoice_id) == any_(bindparam("invoice_ids", type_=ARRAY(Uuid()))))
    .order_by(col(Job.done_at).desc(), col(Job.id).desc())
)


async def list_invoices(
    session: AsyncSession, user: User, query: ProjectPageQuery
) -> Page[InvoiceRead]:
    """List visible invoices, latest date first. A `project_id` raises like `authorize_project`."""
    page = await fetch_page(session, user, query, _INVOICE_LIST)
    invoices = await _build_invoices(session, user, page.items)
    return Page(items=invoices, next_cursor=page.next_cursor)


async def get_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> InvoiceRead:
    """Return one invoice. Raises like `authorize_project`."""
    await authorize_project(session, user, invoice_id, lookup=BY_INVOICE_ID)
    return await read_authorized_invoice(session, user, invoice_id)


async def read_authorized_invoice(
    session: AsyncSession, user: User, invoice_id: UUID
) -> InvoiceRead:
    """Return an invoice of a project for which `user` is already authorized."""
    rows = await fetch_rows(session, _SELECT_INVOICE, {"invoice_id": invoice_id})
    if not rows:
        raise build_not_found_error()
    [invoice] = await _build_invoices(session, user, rows)
    return invoice


async def _build_invoices(
    session: AsyncSession, user: User, rows: list[RowValues]
) -> list[InvoiceRead]:
    jobs_by_invoice_id = await _read_invoiced_jobs(session, [row["id"] for row in rows])
    return [_build_invoice(user, row, jobs_by_invoice_id[row["id"]]) for row in rows]


def _build_invoice(user: User, row: RowValues, jobs: list[InvoiceJobRead]) -> InvoiceRead:
    role = get_role(row["owner_id"], user.id)
    visible_row = row if role is Role.PROVIDER else row | {"note": None}
    total_amount = sum_amounts(job.amount for job in jobs)
    return InvoiceRead(**visible_row, role=role, jobs=jobs, total_amount=total_amount)


async def _read_invoiced_jobs(
    session: AsyncSession, invoice_ids: list[UUID]
) -> dict[UUID, list[InvoiceJobRead]]:
    rows = await fetch_rows(session, _SELECT_INVOICED_JOBS, {"invoice_ids": invoice_ids})
    jobs_by_invoice_id = defaultdict(list)
    for row in rows:
        jobs_by_invoice_id[row["invoice_id"]].append(InvoiceJobRead(**row))
    return jobs_by_invoice_id
