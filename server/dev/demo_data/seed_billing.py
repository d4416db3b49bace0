"""Creates demo billing requests and invoices through the services."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

from app.billing.answers import approve_billing_request, reject_billing_request
from app.billing.schemas import (
    BillingRequestApproval,
    BillingRequestCancellation,
    BillingRequestCreate,
    BillingRequestRejection,
)
from app.billing.service import cancel_billing_request, create_billing_request
from app.invoices.schemas import InvoiceCreate, InvoiceUpdate
from app.invoices.service import link_invoice, update_invoice
from app.models.user import User
from dev.demo_data.context import SeedContext
from dev.demo_data.definitions import DemoInvoice, DemoRequest, DemoRequestAnswer

INVOICE_INTERVAL_DAYS = 3


@dataclass(frozen=True)
class SeededProject:
    id: UUID
    provider: User
    job_ids_by_title: Mapping[str, UUID]

    def get_job_ids(self, job_titles: list[str]) -> set[UUID]:
        return {self.job_ids_by_title[title] for title in job_titles}


async def seed_request(context: SeedContext, project: SeededProject, request: DemoRequest) -> None:
    body = BillingRequestCreate(id=uuid4(), job_ids=project.get_job_ids(request.job_titles))
    async with context.open_session_at(request.created_at) as session:
        await create_billing_request(session, project.provider, project.id, body)
    if request.answer is not None:
        await _answer_request(context, project, body.id, request.answer)
    if request.cancelled_at is not None:
        async with context.open_session_at(request.cancelled_at) as session:
            await cancel_billing_request(
                session, project.provider, body.id, BillingRequestCancellation()
            )


async def seed_invoice(context: SeedContext, project: SeededProject, invoice: DemoInvoice) -> None:
    invoice_date = invoice.created_at.date()
    number = _build_invoice_number(invoice_date)
    body = InvoiceCreate(
        id=uuid4(),
        job_ids=project.get_job_ids(invoice.job_titles),
        external_number=number if invoice.corrected_at is None else number[:-1],
        invoice_date=invoice_date,
        note=invoice.note,
    )
    async with context.open_session_at(invoice.created_at) as session:
        await link_invoice(session, project.provider, project.id, body)
    if invoice.corrected_at is not None:
        correction = InvoiceUpdate(external_number=number)
        async with context.open_session_at(invoice.corrected_at) as session:
            await update_invoice(session, project.provider, body.id, correction)


async def _answer_request(
    context: SeedContext, project: SeededProject, request_id: UUID, answer: DemoRequestAnswer
) -> None:
    user = context.users[answer.user]
    approved_job_ids = project.get_job_ids(answer.approved_job_titles)
    async with context.open_session_at(answer.at) as session:
        if approved_job_ids:
            approval = BillingRequestApproval(job_ids=approved_job_ids, reason=answer.reason)
            await approve_billing_request(session, user, request_id, approval, answer.channel)
        else:
            rejection = BillingRequestRejection(reason=answer.reason)
            await reject_billing_request(session, user, request_id, rejection, answer.channel)


def _build_invoice_number(invoice_date: date) -> str:
    """Return the number of a provider who issues one invoice every INVOICE_INTERVAL_DAYS."""
    sequence_number = invoice_date.timetuple().tm_yday // INVOICE_INTERVAL_DAYS + 1
    return f"{invoice_date.year}/{sequence_number:03d}"
