"""Reads of invoices and of their totals."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, extract, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.access import build_project_filter
from app.billing.amounts import sum_amounts
from app.core.pagination import Page, SortKey
from app.core.schemas import TimestampInput, UserSummary
from app.invoices.access import select_invoice_project_id
from app.invoices.schemas import (
    InvoiceJobRead,
    InvoiceMonthQuery,
    InvoiceMonthRead,
    InvoiceQuery,
    InvoiceRead,
    LastLinkedInvoiceRead,
)
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_not_found_error, get_role
from app.projects.paging import fetch_visible_id_page

_SORT_KEY_TYPE: TypeAdapter[SortKey] = TypeAdapter(tuple[date, TimestampInput, UUID])


def build_year_condition(year: int) -> ColumnElement[bool]:
    return extract("year", col(Invoice.invoice_date)) == year


def build_number_condition(external_number: str) -> ColumnElement[bool]:
    return func.lower(Invoice.external_number) == func.lower(external_number)


async def list_invoices(
    session: AsyncSession, user: User, query: InvoiceQuery
) -> Page[InvoiceRead]:
    """List visible invoices, latest date first. A `project_id` raises like `authorize_project`."""
    sort_keys = select(col(Invoice.invoice_date), Invoice.created_at, Invoice.id).where(
        Invoice.project_id == Project.id
    )
    if query.year is not None:
        sort_keys = sort_keys.where(build_year_condition(query.year))
    if query.external_number is not None:
        sort_keys = sort_keys.where(build_number_condition(query.external_number))
    id_page = await fetch_visible_id_page(
        session, user, sort_keys, query, sort_key_type=_SORT_KEY_TYPE
    )
    return id_page.to_page(await _read_invoices(session, user, id_page.ids))


async def list_monthly_totals(
    session: AsyncSession, user: User, query: InvoiceMonthQuery
) -> list[InvoiceMonthRead]:
    """List each month that has an invoice, latest first. Raises like `build_project_filter`."""
    year = extract("year", col(Invoice.invoice_date)).label("year")
    month = extract("month", col(Invoice.invoice_date)).label("month")
    invoice_amount = select(func.sum(Job.amount)).where(Job.invoice_id == Invoice.id)
    statement = (
        Select[int, int, int, Decimal, bool](
            year,
            month,
            func.count().label("invoice_count"),
            func.coalesce(func.sum(invoice_amount.scalar_subquery()), 0).label("amount"),
            func.bool_and(col(Invoice.vat_rate).is_not_distinct_from(0)).label("is_vat_exempt"),
        )
        .join_from(Invoice, Project)
        .where(await build_project_filter(session, user, query.role, query.project_id))
        .group_by(year, month)
        .order_by(year.desc(), month.desc())
    )
    return [InvoiceMonthRead.model_validate(row) for row in await session.exec(statement)]


async def get_last_linked_invoice(session: AsyncSession, user: User) -> LastLinkedInvoiceRead:
    """Return the invoice that `user` linked last in any project, whatever its date."""
    statement = (
        select(Invoice)
        .join(Project)
        .where(Project.owner_id == user.id)
        .order_by(col(Invoice.created_at).desc())
        .limit(1)
    )
    invoice = (await session.exec(statement)).first()
    if invoice is None:
        return LastLinkedInvoiceRead()
    return LastLinkedInvoiceRead.model_validate(invoice)


async def get_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> InvoiceRead:
    """Return one invoice. Raises like `authorize_project`."""
    await authorize_project(session, user, select_invoice_project_id(invoice_id))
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
    session: AsyncSession, user: User, invoice_ids: Sequence[UUID]
) -> list[InvoiceRead]:
    rows = await session.exec(
        select(Invoice, Project, User)
        .join_from(Invoice, Project)
        .join(User, col(User.id) == Project.owner_id)
        .where(col(Invoice.id).in_(invoice_ids))
    )
    jobs_by_invoice_id = await _read_invoiced_jobs(session, invoice_ids)
    invoices = []
    for invoice, project, provider in rows:
        role = get_role(provider.id, user.id)
        jobs = jobs_by_invoice_id[invoice.id]
        invoices.append(
            InvoiceRead(
                id=invoice.id,
                project_id=project.id,
                project_name=project.name,
                owner=UserSummary.model_validate(provider),
                role=role,
                external_number=invoice.external_number,
                invoice_date=invoice.invoice_date,
                note=invoice.note if role is Role.PROVIDER else None,
                billing_request_id=invoice.billing_request_id,
                jobs=jobs,
                total_amount=sum_amounts(job.amount for job in jobs),
                vat_rate=invoice.vat_rate,
                created_at=invoice.created_at,
            )
        )
    return invoices


async def _read_invoiced_jobs(
    session: AsyncSession, invoice_ids: Sequence[UUID]
) -> dict[UUID | None, list[InvoiceJobRead]]:
    jobs = await session.exec(
        select(Job)
        .where(col(Job.invoice_id).in_(invoice_ids))
        .order_by(col(Job.done_at).desc(), col(Job.id).desc())
    )
    jobs_by_invoice_id = defaultdict(list)
    for job in jobs:
        jobs_by_invoice_id[job.invoice_id].append(InvoiceJobRead.model_validate(job))
    return jobs_by_invoice_id
