"""Reads of invoices: one statement for the invoices and one for all of their jobs."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.amounts import sum_amounts
from app.database import fetch_rows
from app.invoices.access import BY_INVOICE_ID
from app.invoices.models import Invoice
from app.invoices.schemas import InvoiceJobRead, InvoiceRead
from app.jobs.models import Job
from app.pagination import Page
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    get_role,
)
from app.projects.models import Project, Role
from app.projects.paging import ListDefinition, ProjectPageQuery, list_page_ids
from app.schemas import TimestampInput
from app.users.models import User

_INVOICE_LIST = ListDefinition(
    project_id_column=col(Invoice.project_id),
    sort_columns=[col(Invoice.invoice_date), col(Invoice.created_at), col(Invoice.id)],
    sort_key_type=TypeAdapter(tuple[date, TimestampInput, UUID]),
)

_INVOICE_IDS = bindparam("invoice_ids", type_=ARRAY(Uuid()))
_SELECT_INVOICES = (
    select(Invoice, col(Project.name), col(Project.owner_id))
    .join(Project, col(Project.id) == Invoice.project_id)
    .where(col(Invoice.id) == any_(_INVOICE_IDS))
    .order_by(*(column.desc() for column in _INVOICE_LIST.sort_columns))
)
_SELECT_INVOICED_JOBS: Select[*tuple[Any, ...]] = (
    Select(col(Job.invoice_id), col(Job.id), col(Job.title), col(Job.amount), col(Job.done_at))
    .where(col(Job.invoice_id) == any_(_INVOICE_IDS))
    .order_by(col(Job.done_at).desc(), col(Job.id).desc())
)


async def list_invoices(
    session: AsyncSession, user: User, query: ProjectPageQuery
) -> Page[InvoiceRead]:
    """List visible invoices, latest date first. A `project_id` raises like `authorize_project`."""
    id_page = await list_page_ids(session, user, query, _INVOICE_LIST)
    invoices = await _read_invoices(session, user, id_page.items)
    return Page(items=invoices, next_cursor=id_page.next_cursor)


async def get_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> InvoiceRead:
    """Return one invoice. Raises like `authorize_project`."""
    await authorize_project(session, user, invoice_id, lookup=BY_INVOICE_ID)
    return await read_authorized_invoice(session, user, invoice_id)


async def read_authorized_invoice(
    session: AsyncSession, user: User, invoice_id: UUID
) -> InvoiceRead:
    """Return an invoice of a project for which `user` is already authorized."""
    invoices = await _read_invoices(session, user, [invoice_id])
    if not invoices:
        raise build_not_found_error()
    return invoices[0]


async def _read_invoices(
    session: AsyncSession, user: User, invoice_ids: list[UUID]
) -> list[InvoiceRead]:
    rows = (await session.exec(_SELECT_INVOICES, params={"invoice_ids": invoice_ids})).all()
    jobs_by_invoice_id = await _read_invoiced_jobs(session, invoice_ids)
    invoices = []
    for invoice, project_name, owner_id in rows:
        role = get_role(owner_id, user.id)
        jobs = jobs_by_invoice_id[invoice.id]
        invoices.append(
            InvoiceRead(
                id=invoice.id,
                project_id=invoice.project_id,
                project_name=project_name,
                role=role,
                external_number=invoice.external_number,
                invoice_date=invoice.invoice_date,
                note=invoice.note if role is Role.PROVIDER else None,
                billing_request_id=invoice.billing_request_id,
                jobs=jobs,
                total_amount=sum_amounts(job.amount for job in jobs),
                created_at=invoice.created_at,
            )
        )
    return invoices


async def _read_invoiced_jobs(
    session: AsyncSession, invoice_ids: list[UUID]
) -> dict[UUID, list[InvoiceJobRead]]:
    rows = await fetch_rows(session, _SELECT_INVOICED_JOBS, {"invoice_ids": invoice_ids})
    jobs_by_invoice_id = defaultdict(list)
    for row in rows:
        jobs_by_invoice_id[row["invoice_id"]].append(InvoiceJobRead(**row))
    return jobs_by_invoice_id
