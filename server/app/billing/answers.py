"""A customer's answer to a billing request, from the app or the portal.

Both answers raise `approval_not_allowed`, and `invalid_state` unless the request is pending.
A retry returns the stored request unchanged.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.access import check_state, lock_billing_request
from app.billing.answer_snapshots import add_answer_snapshot
from app.billing.eligibility import check_job_versions
from app.billing.queries import read_authorized_request
from app.billing.schemas import BillingRequestApproval, BillingRequestRead, BillingRequestRejection
from app.billing.transitions import (
    copy_acceptance_to_lines,
    load_held_jobs,
    publish_state,
    release_jobs,
)
from app.core.clock import get_current_time
from app.core.errors import InvalidFieldError
from app.core.idempotency import compute_write_hash
from app.jobs.history import record_job_events
from app.mail.queue import queue_receipts
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.job import AnswerChannel, Job, JobAcceptance, JobEventKind
from app.models.project import Project, Role
from app.models.user import User


async def approve_billing_request(
    session: AsyncSession,
    user: User,
    request_id: UUID,
    body: BillingRequestApproval,
    channel: AnswerChannel = AnswerChannel.APP,
) -> BillingRequestRead:
    """Approve and accept the jobs of `body.job_ids`, and free the request's other jobs.

    Raises `version_conflict`, and `validation_failed` for a job outside the request.
    """
    request, access = await lock_billing_request(session, user, request_id, Role.CUSTOMER)
    access.check_can_approve()
    write_hash = compute_write_hash("approve", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, [BillingRequestState.PENDING])
    jobs = await load_held_jobs(session, request.id)
    _check_jobs_are_requested(body.job_ids, jobs)
    check_job_versions(jobs, body.job_versions)

    approved_jobs = [job for job in jobs if job.id in body.job_ids]
    deferred_jobs = [job for job in jobs if job.id not in body.job_ids]
    request.state = BillingRequestState.MODIFIED if deferred_jobs else BillingRequestState.ACCEPTED
    request.last_write_hash = write_hash
    await _record_answer(session, request, access.project, user, body.reason, channel)
    await _approve_jobs(session, request.id, approved_jobs)
    release_jobs(deferred_jobs)

    await _record_answer_events(
        session, request, approved_jobs, user, JobEventKind.BILLING_APPROVED
    )
    await _record_answer_events(
        session, request, deferred_jobs, user, JobEventKind.BILLING_DEFERRED
    )
    await publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def reject_billing_request(
    session: AsyncSession,
    user: User,
    request_id: UUID,
    body: BillingRequestRejection,
    channel: AnswerChannel = AnswerChannel.APP,
) -> BillingRequestRead:
    """Reject a request and free its jobs, whose acceptance stays as it is."""
    request, access = await lock_billing_request(session, user, request_id, Role.CUSTOMER)
    access.check_can_approve()
    write_hash = compute_write_hash("reject", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, [BillingRequestState.PENDING])

    jobs = await load_held_jobs(session, request.id)
    request.state = BillingRequestState.REJECTED
    request.last_write_hash = write_hash
    await _record_answer(session, request, access.project, user, body.reason, channel)
    release_jobs(jobs)

    await _record_answer_events(session, request, jobs, user, JobEventKind.BILLING_REJECTED)
    await publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


def _check_jobs_are_requested(job_ids: set[UUID], requested_jobs: Sequence[Job]) -> None:
    unknown_job_ids = job_ids - {job.id for job in requested_jobs}
    if unknown_job_ids:
        raise InvalidFieldError("jobIds", f"job_id={min(unknown_job_ids)} is not in the request")


async def _record_answer(
    session: AsyncSession,
    request: BillingRequest,
    project: Project,
    customer: User,
    reason: str | None,
    channel: AnswerChannel,
) -> None:
    """Store the facts of the approval record, and queue the receipts that state them."""
    request.reason = reason
    request.answered_at = get_current_time()
    request.answered_by_id = customer.id
    request.answer_channel = channel
    await copy_acceptance_to_lines(session, request.id)
    await add_answer_snapshot(session, request.id, project, customer)
    queue_receipts(session, request.id, recipient_ids=[project.owner_id, customer.id])


async def _approve_jobs(session: AsyncSession, request_id: UUID, jobs: Sequence[Job]) -> None:
    await session.exec(
        update(BillingRequestLine)
        .where(col(BillingRequestLine.billing_request_id) == request_id)
        .where(col(BillingRequestLine.job_id).in_([job.id for job in jobs]))
        .values(is_approved=True)
    )
    # An approval overrides an earlier rejection, which the customer saw as the line's flag.
    for job in jobs:
        if job.acceptance is not JobAcceptance.ACCEPTED:
            job.record_answer(JobAcceptance.ACCEPTED)
            job.increment_version()


async def _record_answer_events(
    session: AsyncSession,
    request: BillingRequest,
    jobs: Sequence[Job],
    customer: User,
    kind: JobEventKind,
) -> None:
    # The reason of a reduced list concerns its deferred jobs, not the approved ones.
    is_reduced = request.state is BillingRequestState.MODIFIED
    reason = None if is_reduced and kind is JobEventKind.BILLING_APPROVED else request.reason
    await record_job_events(
        session,
        jobs,
        customer,
        kind,
        reason=reason,
        billing_request_id=request.id,
        vat_rate=request.vat_rate,
        answer_channel=request.answer_channel,
    )
