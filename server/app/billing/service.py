"""The provider's transitions of a billing request. A retry returns the stored request unchanged."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.access import check_state, lock_billing_request
from app.billing.approvers import ApproverStatus, read_approvers
from app.billing.eligibility import load_billable_jobs
from app.billing.queries import read_authorized_request
from app.billing.schemas import BillingRequestCancellation, BillingRequestCreate, BillingRequestRead
from app.billing.transitions import (
    copy_acceptance_to_lines,
    load_held_jobs,
    publish_state,
    release_jobs,
)
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.idempotency import compute_write_hash, insert_once
from app.jobs.billing_status import BillingStatus
from app.jobs.history import record_job_events
from app.models.billing_request import (
    OPEN_STATES,
    BillingRequest,
    BillingRequestLine,
    BillingRequestState,
)
from app.models.job import Job, JobEventKind
from app.models.project import Role
from app.models.user import User
from app.projects.access import lock_project


async def create_billing_request(
    session: AsyncSession, user: User, project_id: UUID, body: BillingRequestCreate
) -> BillingRequestRead:
    """Send the project's customers a billing request, and hold its jobs.

    Raises `id_conflict`, `version_conflict`, `job_not_eligible`, and `no_active_member` if no
    customer or invitee can approve.
    """
    project = (await lock_project(session, user, project_id, Role.PROVIDER)).project
    request = BillingRequest(id=body.id, project_id=project_id, vat_rate=project.vat_rate)
    if not await insert_once(session, request, is_retry=lambda row: row.project_id == project_id):
        return await read_authorized_request(session, user, request.id)
    jobs = await load_billable_jobs(
        session, project_id, body.job_ids, body.job_versions, [BillingStatus.ELIGIBLE]
    )
    await _check_has_approver(session, project_id)

    for job in jobs:
        job.billing_request_id = request.id
        session.add(_build_line(request.id, job))

    await record_job_events(
        session, jobs, user, JobEventKind.BILLING_REQUESTED, billing_request_id=request.id
    )
    await publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def cancel_billing_request(
    session: AsyncSession, user: User, request_id: UUID, body: BillingRequestCancellation
) -> BillingRequestRead:
    """Cancel a request and free its jobs, keeping its answer and their acceptance.

    Raises `invalid_state` unless the request is pending, accepted or modified, or if its
    state differs from a given `body.expected_state`.
    """
    request, _ = await lock_billing_request(session, user, request_id, Role.PROVIDER)
    write_hash = compute_write_hash("cancel", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, OPEN_STATES)
    if body.expected_state is not None:
        check_state(request, [body.expected_state])

    if request.state is BillingRequestState.PENDING:
        await copy_acceptance_to_lines(session, request.id)
    jobs = await load_held_jobs(session, request.id)
    release_jobs(jobs)
    request.state = BillingRequestState.CANCELLED
    request.cancelled_at = get_current_time()
    request.last_write_hash = write_hash

    await record_job_events(
        session, jobs, user, JobEventKind.BILLING_CANCELLED, billing_request_id=request.id
    )
    await publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def mark_request_invoiced(
    session: AsyncSession, request_id: UUID, invoiced_job_ids: Collection[UUID]
) -> None:
    """Close an approved request and free the jobs that are not in `invoiced_job_ids`.

    The caller must hold the project lock.
    """
    held_jobs = await load_held_jobs(session, request_id)
    release_jobs([job for job in held_jobs if job.id not in invoiced_job_ids])
    await _update_state(session, request_id, BillingRequestState.INVOICED)


async def restore_request_approval(session: AsyncSession, request_id: UUID) -> None:
    """Return an invoiced request to accepted or modified. The caller must hold the project lock."""
    statement = select(func.bool_and(BillingRequestLine.is_approved)).where(
        BillingRequestLine.billing_request_id == request_id
    )
    is_fully_approved = (await session.exec(statement)).one()
    state = BillingRequestState.ACCEPTED if is_fully_approved else BillingRequestState.MODIFIED
    await _update_state(session, request_id, state)


async def _check_has_approver(session: AsyncSession, project_id: UUID) -> None:
    approvers = (await read_approvers(session, [project_id]))[project_id]
    if approvers.status is ApproverStatus.NONE:
        message = f"project_id={project_id} has no customer or invitee with can_approve=true"
        raise ApiError(ErrorCode.NO_ACTIVE_MEMBER, message)


def _build_line(request_id: UUID, job: Job) -> BillingRequestLine:
    assert job.done_at is not None, "An eligible job is done"
    return BillingRequestLine(
        billing_request_id=request_id,
        job_id=job.id,
        title=job.title,
        description=job.description,
        amount=job.amount,
        price_items=job.price_items,
        done_at=job.done_at,
    )


async def _update_state(
    session: AsyncSession, request_id: UUID, state: BillingRequestState
) -> None:
    await session.exec(
        update(BillingRequest)
        .where(col(BillingRequest.id) == request_id)
        .values(state=state, last_write_hash=None)
    )
