"""Reads of invoices: one statement for the invoices and one for all of their jobs."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.amounts import sum_amounts
from app.core.pagination import Page, SortKey
from app.core.schemas import TimestampInput
from app.invoices.access import select_invoice_project_id
from app.invoices.schemas import InvoiceJobRead, InvoiceRead
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_not_found_error, get_role
from app.projects.paging import ProjectPageQuery, fetch_visible_id_page

_SORT_KEY_TYPE: TypeAdapter[SortKey] = TypeAdapter(tuple[date, TimestampInput, UUID])


async def list_invoices(
    session: AsyncSession, user: User, query: ProjectPageQuery
) -> Page[InvoiceRead]:
    """List visible invoices, latest date first. A `project_id` raises like `authorize_project`."""
    sort_keys = select(col(Invoice.invoice_date), Invoice.created_at, Invoice.id).where(
        Invoice.project_id == Project.id
    )
    id_page = await fetch_visible_id_page(
        session, user, sort_keys, query, sort_key_type=_SORT_KEY_TYPE
    )
    return id_page.to_page(await _read_invoices(session, user, id_page.ids))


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
        select(Invoice, Project).join(Project).where(col(Invoice.id).in_(invoice_ids))
    )
    jobs_by_invoice_id = await _read_invoiced_jobs(session, invoice_ids)
    return [
        _build_invoice(user, invoice, project, jobs_by_invoice_id[invoice.id])
        for invoice, project in rows
    ]


def _build_invoice(
    user: User, invoice: Invoice, project: Project, jobs: list[InvoiceJobRead]
) -> InvoiceRead:
    role = get_role(project.owner_id, user.id)
    return InvoiceRead(
        **invoice.model_dump(exclude={"note"}),
        note=invoice.note if role is Role.PROVIDER else None,
        project_name=project.name,
        role=role,
        jobs=jobs,
        total_amount=sum_amounts(job.amount for job in jobs),
    )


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
