"""Emails the notifications that are still unread after the configured delay.

A worker claims a recipient's rows and commits before it calls the mail server, so no lock or
connection is held during that call. The claim of a failed send or a killed worker expires.
"""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.mail.builders import DigestEntry, build_digest_email
from app.mail.mailer import Email, MailDeliveryError, Mailer
from app.models.notification import Notification
from app.models.user import User
from app.notifications.queries import build_unread_update, list_deliverable_details
from app.notifications.rendering import render_notification

# Longer than SMTP_TIMEOUT_SECONDS, so that a claim outlasts its send.
CLAIM_TTL_SECONDS = 30
MAX_RETRY_DAYS = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EmailClaim:
    recipient: User
    notification_ids: list[UUID]
    claimed_at: datetime


async def send_due_emails(
    session_factory: SessionFactory, mailer: Mailer, delay_seconds: int
) -> None:
    """Send each recipient one email that lists their due notifications."""
    # Built once, so that a run tries each recipient at most once and always ends.
    is_due = _build_due_condition(delay_seconds)
    while True:
        async with session_factory.begin() as session:
            claim = await _claim_next_recipient(session, is_due)
            if claim is None:
                return
            email = await _build_email(session, claim)
        try:
            if email is not None:
                await mailer.send_email(email)
        except MailDeliveryError as error:
            logger.warning(
                "Notification email failed for user_id=%s: %s", claim.recipient.id, error
            )
            continue
        async with session_factory.begin() as session:
            await _complete_claim(session, claim)


def _build_due_condition(delay_seconds: int) -> ColumnElement[bool]:
    now = get_current_time()
    claimed_at = col(Notification.email_claimed_at)
    is_unclaimed = claimed_at.is_(None) | (claimed_at <= now - timedelta(seconds=CLAIM_TTL_SECONDS))
    latest_created_at = now - timedelta(seconds=delay_seconds)
    earliest_created_at = latest_created_at - timedelta(days=MAX_RETRY_DAYS)
    is_in_period = col(Notification.created_at).between(earliest_created_at, latest_created_at)
    is_unread = col(Notification.read_at).is_(None)
    return is_in_period & is_unclaimed & is_unread & col(Notification.is_email_pending)


async def _claim_next_recipient(
    session: AsyncSession, is_due: ColumnElement[bool]
) -> EmailClaim | None:
    # Locking the user row keeps two workers from splitting one recipient's notifications.
    lock_recipient = (
        select(User)
        .where(col(User.id).in_(select(col(Notification.recipient_id)).where(is_due)))
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    recipient = (await session.exec(lock_recipient)).first()
    if recipient is None:
        return None

    claimed_at = get_current_time()
    result = await session.exec(
        build_unread_update(recipient.id, is_due)
        .values(email_claimed_at=claimed_at)
        .returning(col(Notification.id))
    )
    notification_ids = list(result.scalars())
    # With every row locked, the recipient stays due and is left to the next run.
    return EmailClaim(recipient, notification_ids, claimed_at) if notification_ids else None


async def _build_email(session: AsyncSession, claim: EmailClaim) -> Email | None:
    """Return None when none of the claimed notifications may be delivered any more."""
    deliverable_details = await list_deliverable_details(session, claim.notification_ids)
    if not deliverable_details:
        return None
    entries = [
        DigestEntry(notification.title, notification.project_name, notification.quote)
        for notification in map(render_notification, deliverable_details)
    ]
    recipient = claim.recipient
    return build_digest_email(to=recipient.email, language=recipient.language, entries=entries)


async def _complete_claim(session: AsyncSession, claim: EmailClaim) -> None:
    is_claimed = col(Notification.email_claimed_at) == claim.claimed_at
    await session.exec(
        build_unread_update(claim.recipient.id, is_claimed).values(is_email_pending=False)
    )
