"""Tracks which notifications are still to be emailed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.models.notification import Notification
from app.models.queued_email import QueuedEmail, QueuedEmailKind
from app.models.user import User
from app.notifications.queries import build_unread_update

MAX_OVERDUE_DAYS = 3


async def queue_notification_emails(session: AsyncSession, settings: Settings) -> None:
    """Queue one email for each user who has a due notification and no such email queued."""
    due_recipient_ids = select(Notification.recipient_id).where(
        _build_pending_condition(settings), Notification.created_at <= _get_due_cutoff(settings)
    )
    queued_email = select(QueuedEmail).where(
        QueuedEmail.recipient_id == User.id, QueuedEmail.kind == QueuedEmailKind.NOTIFICATIONS
    )
    # The lock keeps an account from being deleted before the insert. The order prevents a deadlock
    # between two workers that insert the same rows.
    new_rows = (
        select(func.gen_random_uuid(), literal(QueuedEmailKind.NOTIFICATIONS.value), User.id)
        .where(col(User.id).in_(due_recipient_ids), ~queued_email.exists())
        .order_by(col(User.id))
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    statement = insert(QueuedEmail).from_select(["id", "kind", "recipient_id"], new_rows)
    await session.exec(statement.on_conflict_do_nothing())


async def list_pending_ids(
    session: AsyncSession, settings: Settings, queued_email: QueuedEmail
) -> list[UUID]:
    """Return the notifications that `queued_email` covers, those of requests first.

    These are all of its recipient's pending ones, provided that one of them is still due.
    """
    if queued_email.kind is not QueuedEmailKind.NOTIFICATIONS:
        return []
    statement = (
        select(Notification.id, Notification.created_at)
        .where(Notification.recipient_id == queued_email.recipient_id)
        .where(_build_pending_condition(settings))
        .order_by(col(Notification.billing_request_id).is_(None), col(Notification.created_at))
        # FOR KEY SHARE skips the rows that are being deleted, and does not block marking as read.
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    rows = (await session.exec(statement)).all()
    due_cutoff = _get_due_cutoff(settings)
    if not any(created_at <= due_cutoff for _, created_at in rows):
        return []
    return [notification_id for notification_id, _ in rows]


async def mark_emailed(session: AsyncSession, notification_ids: list[UUID]) -> None:
    # One array parameter, because a statement can have at most 65,535 parameters.
    is_listed = col(Notification.id) == any_(literal(notification_ids, ARRAY(Uuid())))
    await session.exec(build_unread_update(is_listed).values(is_email_pending=False))


def _build_pending_condition(settings: Settings) -> ColumnElement[bool]:
    earliest_created_at = _get_due_cutoff(settings) - timedelta(days=MAX_OVERDUE_DAYS)
    return and_(
        col(Notification.is_email_pending),
        col(Notification.read_at).is_(None),
        col(Notification.created_at) >= earliest_created_at,
    )


def _get_due_cutoff(settings: Settings) -> datetime:
    """Return the latest `created_at` of a notification that is due."""
    return get_current_time() - timedelta(seconds=settings.notification_email_delay_seconds)
