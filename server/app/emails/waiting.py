"""Lists the requests and jobs of one project that wait for a customer's answer."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.queries import get_billing_request
from app.emails import wording
from app.emails.customer_context import CustomerContext
from app.emails.digest import MAX_LISTED_ENTRIES, Digest, DigestEntry, DigestProject, build_digest
from app.jobs.queries import read_visible_jobs
from app.links.urls import build_job_url, build_request_url
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import Job
from app.models.project import Project
from app.projects.approval import IS_AWAITING_ANSWER


async def load_waiting_digest(session: AsyncSession, context: CustomerContext) -> Digest:
    """Return the pending requests, then the unanswered jobs, each with its personal link."""
    if not context.membership.can_approve:
        return build_digest([])
    request_ids = await list_pending_request_ids(session, context.project.id)
    job_ids = await _list_awaiting_job_ids(session, context.project.id)
    entries = [
        *await _load_request_entries(session, context, request_ids[:MAX_LISTED_ENTRIES]),
        *await _load_job_entries(session, context, job_ids[:MAX_LISTED_ENTRIES]),
    ]
    return build_digest(entries, unloaded_count=len(request_ids) + len(job_ids) - len(entries))


async def list_pending_request_ids(session: AsyncSession, project_id: UUID) -> list[UUID]:
    statement = (
        select(BillingRequest.id)
        .where(BillingRequest.project_id == project_id)
        .where(BillingRequest.state == BillingRequestState.PENDING)
        .order_by(col(BillingRequest.created_at))
    )
    return list(await session.exec(statement))


async def _list_awaiting_job_ids(session: AsyncSession, project_id: UUID) -> list[UUID]:
    statement = (
        select(Job.id)
        .join(Project)
        .where(Job.project_id == project_id, IS_AWAITING_ANSWER)
        .order_by(col(Job.created_at))
    )
    return list(await session.exec(statement))


async def _load_request_entries(
    session: AsyncSession, context: CustomerContext, request_ids: list[UUID]
) -> list[DigestEntry]:
    requests = [
        await get_billing_request(session, context.customer, request_id)
        for request_id in request_ids
    ]
    return [
        DigestEntry(
            project=_get_digest_project(context),
            title=wording.format_request_title(request, context.language),
            target_id=request.id,
            url=build_request_url(context.settings, request.id, context.membership),
            needs_answer=True,
            amount=wording.format_total(
                request.requested_amount, request.vat_rate, context.language
            ),
        )
        for request in requests
    ]


async def _load_job_entries(
    session: AsyncSession, context: CustomerContext, job_ids: list[UUID]
) -> list[DigestEntry]:
    jobs = await read_visible_jobs(session, context.customer, job_ids)
    return [
        DigestEntry(
            project=_get_digest_project(context),
            title=job.title,
            target_id=job.id,
            url=build_job_url(context.settings, job.id, context.membership),
            needs_answer=True,
            amount=wording.format_job_total(job, context.language),
        )
        for job in sorted(jobs, key=lambda job: job.created_at)
    ]


def _get_digest_project(context: CustomerContext) -> DigestProject:
    return DigestProject(context.project.id, context.project.name, context.provider.display_name)
