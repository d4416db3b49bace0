"""Factories that commit one job each. Keyword arguments override the model's fields."""

from decimal import Decimal
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.jobs.billing_status import BillingStatus
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.invoice import Invoice
from app.models.job import Job, JobAcceptance, JobStatus
from app.models.project import Project
from tests.support.factories import save_row

LOCKED_BILLING_STATUSES = [BillingStatus.REQUESTED, BillingStatus.APPROVED, BillingStatus.INVOICED]


async def create_job(session: AsyncSession, project: Project, **fields: object) -> Job:
    defaults = {
        "id": uuid4(),
        "project_id": project.id,
        "title": "Replace the fuse box",
        "amount": Decimal("100.00"),
    }
    job = Job(**defaults | fields)
    if job.acceptance != JobAcceptance.PENDING:
        job.record_answer(JobAcceptance(job.acceptance), job.reject_reason)
    return await save_row(session, job)


async def create_done_job(session: AsyncSession, project: Project, **fields: object) -> Job:
    defaults = {"status": JobStatus.DONE, "done_at": get_current_time()}
    return await create_job(session, project, **defaults | fields)


async def create_job_with_billing_status(
    session: AsyncSession, project: Project, billing_status: BillingStatus, **fields: object
) -> Job:
    """Create a job, and the request or the invoice "2025/041" that gives it `billing_status`."""
    if billing_status is BillingStatus.NOT_DONE:
        return await create_job(session, project, **fields)
    if billing_status is BillingStatus.ELIGIBLE:
        return await create_done_job(session, project, **fields)
    if billing_status is BillingStatus.NO_CHARGE:
        return await create_done_job(session, project, is_billable=False, **fields)
    if billing_status is BillingStatus.INVOICED:
        invoice = Invoice(
            id=uuid4(),
            project_id=project.id,
            external_number="2025/041",
            invoice_date=get_current_time().date(),
        )
        await save_row(session, invoice)
        return await create_done_job(session, project, invoice_id=invoice.id, **fields)
    is_approved = billing_status is BillingStatus.APPROVED
    state = BillingRequestState.ACCEPTED if is_approved else BillingRequestState.PENDING
    request = BillingRequest(id=uuid4(), project_id=project.id, state=state)
    await save_row(session, request)
    return await create_done_job(session, project, billing_request_id=request.id, **fields)
