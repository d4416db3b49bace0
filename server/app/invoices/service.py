"""Linking, correcting and unlinking invoices."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.eligibility import load_billable_jobs
from app.billing.service import mark_request_invoiced, restore_request_approval
from app.core.errors import ApiError, ErrorCode
from app.core.idempotency import insert_once
from app.events.publishing import publish_change, publish_event
from app.invoices.access import lock_invoice
from app.invoices.queries import (
    build_number_condition,
    build_year_condition,
    read_authorized_invoice,
)
from app.invoices.schemas import InvoiceCreate, InvoiceRead, InvoiceUpdate
from app.jobs.billing_status import BillingStatus
from app.jobs.history import record_job_events
from app.models.billing_request import BillingRequest
from app.models.invoice import Invoice
from app.models.job import Job, JobEventKind
from app.models.notification import NotificationKind
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import lock_project

LINKABLE_STATUSES = (BillingStatus.ELIGIBLE, BillingStatus.APPROVED)


async def link_invoice(
    session: AsyncSession, user: User, project_id: UUID, body: InvoiceCreate
) -> InvoiceRead:
    """Mark jobs as invoiced, and close the requests that approved any of them.

    A retry with a stored `body.id` returns the stored invoice.
    Raises `id_conflict`, `version_conflict`, `job_not_eligible` or `duplicate_invoice_number`.
    """
    project = (await lock_project(session, user, project_id, Role.PROVIDER)).project
    request_ids = await _list_holding_request_ids(session, project_id, body.job_ids)
    invoice = Invoice(
        id=body.id,
        project_id=project_id,
        external_number=body.external_number,
        invoice_date=body.invoice_date,
        note=body.note,
        vat_rate=await _resolve_vat_rate(session, project, request_ids),
        billing_request_id=request_ids[0] if len(request_ids) == 1 else None,
    )
    await _check_unused_number(session, invoice, body.external_number, body.invoice_date)
    if not await insert_once(session, invoice, is_retry=lambda row: row.project_id == project_id):
        return await read_authorized_invoice(session, user, invoice.id)

    jobs = await load_billable_jobs(
        session, project_id, body.job_ids, body.job_versions, LINKABLE_STATUSES
    )
    for job in jobs:
        job.invoice_id = invoice.id
        job.increment_version()
    await record_job_events(
        session, jobs, user, JobEventKind.INVOICED, invoice_number=invoice.external_number
    )
    for request_id in request_ids:
        await mark_request_invoiced(session, request_id, body.job_ids)
    await publish_event(
        session,
        NotificationKind.INVOICE_LINKED,
        project_id=project_id,
        actor_id=user.id,
        invoice_id=invoice.id,
    )
    return await read_authorized_invoice(session, user, invoice.id)


async def update_invoice(
    session: AsyncSession, user: User, invoice_id: UUID, body: InvoiceUpdate
) -> InvoiceRead:
    """Correct an invoice's number, date or note. Raises `duplicate_invoice_number`."""
    invoice = await lock_invoice(session, user, invoice_id)
    external_number = body.external_number or invoice.external_number
    invoice_date = body.invoice_date or invoice.invoice_date
    await _check_unused_number(session, invoice, external_number, invoice_date)
    # Customers never see the note, so a change of the note alone is no correction.
    is_correction = (
        external_number != invoice.external_number or invoice_date != invoice.invoice_date
    )

    invoice.sqlmodel_update(body.model_dump(exclude_unset=True))
    if is_correction:
        await _publish_correction(session, user, invoice)
    else:
        await publish_change(session, invoice.project_id)
    return await read_authorized_invoice(session, user, invoice.id)


async def unlink_invoice(session: AsyncSession, user: User, invoice_id: UUID) -> None:
    """Delete an invoice. Its jobs return to approved where a request held them, else to eligible.

    Raises like `lock_invoice`.
    """
    invoice = await lock_invoice(session, user, invoice_id)
    jobs = await _load_invoiced_jobs(session, invoice)
    for job in jobs:
        job.invoice_id = None
        job.increment_version()
    await record_job_events(
        session, jobs, user, JobEventKind.INVOICE_UNLINKED, invoice_number=invoice.external_number
    )
    for request_id in {job.billing_request_id for job in jobs if job.billing_request_id}:
        await restore_request_approval(session, request_id)
    await session.delete(invoice)
    await publish_event(
        session,
        NotificationKind.INVOICE_UNLINKED,
        project_id=invoice.project_id,
        actor_id=user.id,
        invoice_number=invoice.external_number,
    )


async def _publish_correction(session: AsyncSession, provider: User, invoice: Invoice) -> None:
    """Record a correction in the history of the invoice's jobs, and notify the customers."""
    await record_job_events(
        session,
        await _load_invoiced_jobs(session, invoice),
        provider,
        JobEventKind.INVOICE_CORRECTED,
        invoice_number=invoice.external_number,
    )
    await publish_event(
        session,
        NotificationKind.INVOICE_CORRECTED,
        project_id=invoice.project_id,
        actor_id=provider.id,
        invoice_id=invoice.id,
    )


async def _load_invoiced_jobs(session: AsyncSession, invoice: Invoice) -> Sequence[Job]:
    return (await session.exec(select(Job).where(Job.invoice_id == invoice.id))).all()


async def _check_unused_number(
    session: AsyncSession, invoice: Invoice, external_number: str, invoice_date: date
) -> None:
    statement = select(col(Invoice.id)).where(
        col(Invoice.project_id) == invoice.project_id,
        col(Invoice.id) != invoice.id,
        build_number_condition(external_number),
        build_year_condition(invoice_date.year),
    )
    conflicting_id = (await session.exec(statement)).first()
    if conflicting_id is not None:
        message = (
            f"external_number={external_number!r} is used by invoice_id={conflicting_id} "
            f"in year={invoice_date.year}"
        )
        raise ApiError(ErrorCode.DUPLICATE_INVOICE_NUMBER, message)


async def _resolve_vat_rate(
    session: AsyncSession, project: Project, request_ids: list[UUID]
) -> Decimal | None:
    """Return the rate of the requests, None if they differ, or the project's if there are none."""
    if not request_ids:
        return project.vat_rate
    statement = select(BillingRequest).where(col(BillingRequest.id).in_(request_ids))
    vat_rates = {request.vat_rate for request in await session.exec(statement)}
    return vat_rates.pop() if len(vat_rates) == 1 else None


async def _list_holding_request_ids(
    session: AsyncSession, project_id: UUID, job_ids: set[UUID]
) -> list[UUID]:
    request_ids = await session.exec(
        select(Job.billing_request_id)
        .where(Job.project_id == project_id, col(Job.id).in_(job_ids))
        .distinct()
    )
    return [request_id for request_id in request_ids if request_id is not None]
