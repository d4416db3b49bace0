"""Manual and automatic reminders of pending billing requests."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.access import check_state, lock_billing_request
from app.billing.queries import read_authorized_request
from app.billing.schemas import BillingRequestRead
from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import SessionFactory
from app.core.errors import ApiError, ErrorCode, RateLimitError
from app.events.publishing import publish_event
from app.events.recipients import has_reachable_approver, select_reachable_approvers
from app.members.invites import queue_reminder_invites
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.notification import NotificationKind
from app.models.project import Project, Role
from app.models.user import User

REMINDER_INTERVAL_HOURS = 24
AUTOMATIC_REMINDER_DELAY_DAYS = 3


async def remind_billing_request(
    session: AsyncSession, settings: Settings, user: User, request_id: UUID
) -> BillingRequestRead:
    """Notify the customers who can approve a request, and invite such invitees again.

    Raises `invalid_state` unless the request is pending, `rate_limited` within
    REMINDER_INTERVAL_HOURS of the previous reminder, and `no_recipient` if nobody is told.
    """
    request, _ = await lock_billing_request(session, user, request_id, Role.PROVIDER)
    check_state(request, [BillingRequestState.PENDING])
    _check_reminder_interval(request)
    invite_count = await queue_reminder_invites(session, settings, user, request.project_id)
    if invite_count == 0 and not await has_reachable_approver(session, request.project_id):
        message = f"No approver of project_id={request.project_id} would receive a reminder"
        raise ApiError(ErrorCode.NO_RECIPIENT, message)

    await _send_reminder(session, request, actor_id=user.id)
    return await read_authorized_request(session, user, request.id)


async def send_automatic_reminders(session_factory: SessionFactory) -> None:
    """Remind once of each request pending for AUTOMATIC_REMINDER_DELAY_DAYS with no reminder.

    A request stays unreminded for as long as no approver would be told.
    """
    is_due = _build_due_condition()
    while True:
        async with session_factory.begin() as session:
            project_id = await _lock_next_project(session, is_due)
            if project_id is None:
                return
            # Read after the lock, as another worker may have sent the reminders meanwhile.
            statement = select(BillingRequest).where(
                is_due, col(BillingRequest.project_id) == project_id
            )
            for request in await session.exec(statement):
                await _send_reminder(session, request, actor_id=None)


def _build_due_condition() -> ColumnElement[bool]:
    latest_created_at = get_current_time() - timedelta(days=AUTOMATIC_REMINDER_DELAY_DAYS)
    return and_(
        col(BillingRequest.state) == BillingRequestState.PENDING,
        col(BillingRequest.reminded_at).is_(None),
        col(BillingRequest.created_at) <= latest_created_at,
        select_reachable_approvers(col(BillingRequest.project_id)).exists(),
    )


async def _lock_next_project(session: AsyncSession, is_due: ColumnElement[bool]) -> UUID | None:
    """Lock a project that has a due request, skipping those that another transaction holds."""
    statement = (
        select(col(Project.id))
        .where(col(Project.id).in_(select(col(BillingRequest.project_id)).where(is_due)))
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return (await session.exec(statement)).first()


def _check_reminder_interval(request: BillingRequest) -> None:
    if request.reminded_at is None:
        return
    next_reminder_at = request.reminded_at + timedelta(hours=REMINDER_INTERVAL_HOURS)
    remaining_seconds = ceil((next_reminder_at - get_current_time()).total_seconds())
    if remaining_seconds > 0:
        message = (
            f"billing_request_id={request.id} has reminded_at={request.reminded_at.isoformat()}, "
            f"within REMINDER_INTERVAL_HOURS={REMINDER_INTERVAL_HOURS}"
        )
        raise RateLimitError(message, remaining_seconds)


async def _send_reminder(
    session: AsyncSession, request: BillingRequest, actor_id: UUID | None
) -> None:
    request.reminded_at = get_current_time()
    await publish_event(
        session,
        NotificationKind.BILLING_REMINDER,
        project_id=request.project_id,
        actor_id=actor_id,
        billing_request_id=request.id,
    )
