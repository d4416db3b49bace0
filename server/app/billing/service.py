"""The state transitions of a billing request. A retry returns the stored request unchanged."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, insert, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.access import check_state, lock_billing_request
from app.billing.eligibility import load_billable_jobs
from app.billing.queries import read_authorized_request
from app.billing.schemas import (
    BillingRequestApproval,
    BillingRequestCancellation,
    BillingRequestCreate,
    BillingRequestRead,
    BillingRequestRejection,
)
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode, InvalidFieldError
from app.core.idempotency import compute_write_hash, insert_once
from app.events.publishing import publish_event
from app.jobs.billing_status import BillingStatus
from app.models.billing_request import (
    OPEN_STATES,
    BillingRequest,
    BillingRequestLine,
    BillingRequestState,
)
from app.models.job import Job
from app.models.membership import Membership, MembershipStatus
from app.models.notification import NotificationKind
from app.models.project import Role
from app.models.user import User
from app.projects.access import lock_project

NOTIFICATION_KIND_BY_STATE = {
    BillingRequestState.PENDING: NotificationKind.BILLING_REQUESTED,
    BillingRequestState.ACCEPTED: NotificationKind.BILLING_ACCEPTED,
    BillingRequestState.MODIFIED: NotificationKind.BILLING_MODIFIED,
    BillingRequestState.REJECTED: NotificationKind.BILLING_REJECTED,
    BillingRequestState.CANCELLED: NotificationKind.BILLING_CANCELLED,
}


async def create_billing_request(
    session: AsyncSession, user: User, project_id: UUID, body: BillingRequestCreate
) -> BillingRequestRead:
    """Send the project's customers a billing request, and hold its jobs.

    A retry with a stored `body.id` returns the stored request.
    Raises `id_conflict`, `job_not_eligible` or `no_active_member`.
    """
    await lock_project(session, user, project_id, Role.PROVIDER)
    request = BillingRequest(id=body.id, project_id=project_id)
    if not await insert_once(session, request, is_retry=lambda row: row.project_id == project_id):
        return await read_authorized_request(session, user, request.id)

    jobs = await load_billable_jobs(session, project_id, body.job_ids, [BillingStatus.ELIGIBLE])
    await _check_has_customer(session, project_id)
    for job in jobs:
        job.billing_request_id = request.id
    await _copy_held_jobs_to_lines(session, request.id)
    await _publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def approve_billing_request(
    session: AsyncSession, user: User, request_id: UUID, body: BillingRequestApproval
) -> BillingRequestRead:
    """Approve `body.job_ids` and free the request's other jobs.

    Raises `invalid_state` unless the request is pending, and `validation_failed` for a job
    outside the request.
    """
    request = await lock_billing_request(session, user, request_id, Role.CUSTOMER)
    write_hash = compute_write_hash("approve", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, [BillingRequestState.PENDING])

    request.last_write_hash = write_hash
    await _approve_lines(session, request.id, body.job_ids)
    await _release_jobs(session, request.id, excluded_job_ids=body.job_ids)
    _record_answer(request, await _derive_approved_state(session, request.id), user, body.reason)
    await _publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def reject_billing_request(
    session: AsyncSession, user: User, request_id: UUID, body: BillingRequestRejection
) -> BillingRequestRead:
    """Reject a request and free its jobs. Raises `invalid_state` unless it is pending."""
    request = await lock_billing_request(session, user, request_id, Role.CUSTOMER)
    write_hash = compute_write_hash("reject", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, [BillingRequestState.PENDING])

    request.last_write_hash = write_hash
    await _release_jobs(session, request.id)
    _record_answer(request, BillingRequestState.REJECTED, user, body.reason)
    await _publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def cancel_billing_request(
    session: AsyncSession, user: User, request_id: UUID, body: BillingRequestCancellation
) -> BillingRequestRead:
    """Cancel a request and free its jobs, keeping its answer.

    Raises `invalid_state` unless the request is pending, accepted or modified, or if its
    state differs from a given `body.expected_state`.
    """
    request = await lock_billing_request(session, user, request_id, Role.PROVIDER)
    write_hash = compute_write_hash("cancel", user.id, body)
    if request.last_write_hash == write_hash:
        return await read_authorized_request(session, user, request.id)
    check_state(request, OPEN_STATES)
    if body.expected_state is not None:
        check_state(request, [body.expected_state])

    request.last_write_hash = write_hash
    await _release_jobs(session, request.id)
    request.state = BillingRequestState.CANCELLED
    request.cancelled_at = get_current_time()
    await _publish_state(session, user, request)
    return await read_authorized_request(session, user, request.id)


async def mark_request_invoiced(
    session: AsyncSession, request_id: UUID, invoiced_job_ids: Collection[UUID]
) -> None:
    """Close an approved request and free the jobs that are not in `invoiced_job_ids`.

    The caller must hold the project lock.
    """
    await _release_jobs(session, request_id, excluded_job_ids=invoiced_job_ids)
    await _update_state(session, request_id, BillingRequestState.INVOICED)


async def restore_request_approval(session: AsyncSession, request_id: UUID) -> None:
    """Return an invoiced request to accepted or modified. The caller must hold the project lock."""
    await _update_state(session, request_id, await _derive_approved_state(session, request_id))


async def _check_has_customer(session: AsyncSession, project_id: UUID) -> None:
    statement = select(col(Membership.id)).where(
        col(Membership.project_id) == project_id, col(Membership.status) == MembershipStatus.ACTIVE
    )
    if (await session.exec(statement.limit(1))).first() is None:
        message = f"project_id={project_id} has no customer to answer a billing request"
        raise ApiError(ErrorCode.NO_ACTIVE_MEMBER, message)


async def _copy_held_jobs_to_lines(session: AsyncSession, request_id: UUID) -> None:
    held_jobs = (
        select(col(Job.billing_request_id), col(Job.id))
        .add_columns(col(Job.title), col(Job.amount), col(Job.done_at))
        .where(col(Job.billing_request_id) == request_id)
    )
    line_columns = ["billing_request_id", "job_id", "title", "amount", "done_at"]
    await session.exec(insert(BillingRequestLine).from_select(line_columns, held_jobs))


async def _approve_lines(session: AsyncSession, request_id: UUID, job_ids: set[UUID]) -> None:
    statement = select(BillingRequestLine).where(
        col(BillingRequestLine.billing_request_id) == request_id,
        col(BillingRequestLine.job_id).in_(job_ids),
    )
    lines = (await session.exec(statement)).all()
    unknown_job_ids = job_ids - {line.job_id for line in lines}
    if unknown_job_ids:
        message = f"job_id={min(unknown_job_ids)} is not in billing_request_id={request_id}"
        raise InvalidFieldError("jobIds", message)
    for line in lines:
        line.is_approved = True


async def _derive_approved_state(session: AsyncSession, request_id: UUID) -> BillingRequestState:
    statement = select(func.bool_and(BillingRequestLine.is_approved)).where(
        col(BillingRequestLine.billing_request_id) == request_id
    )
    is_fully_approved = (await session.exec(statement)).one()
    return BillingRequestState.ACCEPTED if is_fully_approved else BillingRequestState.MODIFIED


def _record_answer(
    request: BillingRequest, state: BillingRequestState, user: User, reason: str | None
) -> None:
    request.state = state
    request.reason = reason
    request.answered_at = get_current_time()
    request.answered_by_id = user.id


async def _release_jobs(
    session: AsyncSession, request_id: UUID, excluded_job_ids: Collection[UUID] = ()
) -> None:
    await session.exec(
        update(Job)
        .where(col(Job.billing_request_id) == request_id, col(Job.id).not_in(excluded_job_ids))
        .values(billing_request_id=None)
    )


async def _update_state(
    session: AsyncSession, request_id: UUID, state: BillingRequestState
) -> None:
    await session.exec(
        update(BillingRequest)
        .where(col(BillingRequest.id) == request_id)
        .values(state=state, last_write_hash=None)
    )


async def _publish_state(session: AsyncSession, actor: User, request: BillingRequest) -> None:
    await publish_event(
        session,
        NOTIFICATION_KIND_BY_STATE[request.state],
        project_id=request.project_id,
        actor_id=actor.id,
        billing_request_id=request.id,
    )
