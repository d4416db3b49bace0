"""Sends the queued emails.

A worker claims an email by postponing its next attempt, and commits before it calls the mail
server. So that call holds no lock or connection, and a failed or interrupted one is retried.
"""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import SessionFactory
from app.emails.link_emails import build_link_email
from app.emails.notification_emails import build_notification_email
from app.emails.pending import list_pending_ids, mark_emailed, queue_notification_emails
from app.emails.receipts import build_receipt_email
from app.mail.mailer import (
    Email,
    MailDeliveryError,
    Mailer,
    MailServerUnavailableError,
    RecipientRefusedError,
)
from app.members.invites import record_invite_result
from app.models.queued_email import QueuedEmail, QueuedEmailKind

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 3600
# Shorter than FIRST_RETRY_DELAY_SECONDS, so that a claim lasts as long as a slow send.
CLAIM_RENEWAL_INTERVAL_SECONDS = 10
MAX_RETRY_DAYS = 14

logger = logging.getLogger(__name__)


async def send_due_emails(
    session_factory: SessionFactory, mailer: Mailer, settings: Settings
) -> None:
    """Try each due email once. The run ends early if the mail server is unavailable."""
    async with session_factory.begin() as session:
        await queue_notification_emails(session, settings)
    started_at = get_current_time()
    while True:
        async with session_factory.begin() as session:
            queued_email = await claim_next_email(session, due_at=started_at)
        if queued_email is None:
            return
        try:
            await _deliver_email(session_factory, mailer, settings, queued_email)
        except MailServerUnavailableError as error:
            logger.warning("The mail server is unavailable: %s", error)
            return
        except MailDeliveryError as error:
            logger.warning("queued_email_id=%s is deferred: %s", queued_email.id, error)


async def claim_next_email(session: AsyncSession, due_at: datetime) -> QueuedEmail | None:
    statement = (
        select(QueuedEmail)
        .where(QueuedEmail.next_attempt_at <= due_at)
        .order_by(col(QueuedEmail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    queued_email = (await session.exec(statement)).first()
    if queued_email is not None:
        queued_email.attempt_count += 1
        queued_email.next_attempt_at = _compute_retry_time(queued_email)
    return queued_email


async def _deliver_email(
    session_factory: SessionFactory, mailer: Mailer, settings: Settings, queued_email: QueuedEmail
) -> None:
    """Send the email and dequeue it. Raises MailDeliveryError if it is to be retried."""
    async with session_factory.begin() as session:
        notification_ids = await list_pending_ids(session, settings, queued_email)
        email = await _build_email(session, settings, queued_email, notification_ids)

    final_error = None
    try:
        if email is not None:
            await _send_with_claim(session_factory, mailer, queued_email, email)
    except MailDeliveryError as error:
        if not _is_final(error, queued_email):
            raise
        logger.warning("queued_email_id=%s is dropped: %s", queued_email.id, error)
        final_error = error

    async with session_factory.begin() as session:
        if queued_email.membership_id is not None:
            await record_invite_result(session, queued_email.membership_id, final_error)
        await session.exec(delete(QueuedEmail).where(col(QueuedEmail.id) == queued_email.id))
        await mark_emailed(session, notification_ids)


async def _build_email(
    session: AsyncSession,
    settings: Settings,
    queued_email: QueuedEmail,
    notification_ids: list[UUID],
) -> Email | None:
    """Return None when nothing is left to send."""
    match queued_email.kind:
        case QueuedEmailKind.NOTIFICATIONS:
            return await build_notification_email(session, settings, notification_ids)
        case QueuedEmailKind.RECEIPT:
            return await build_receipt_email(session, settings, queued_email)
        case QueuedEmailKind.LINK:
            return await build_link_email(session, settings, queued_email)


async def _send_with_claim(
    session_factory: SessionFactory, mailer: Mailer, queued_email: QueuedEmail, email: Email
) -> None:
    renewal_task = asyncio.create_task(_renew_claim_forever(session_factory, queued_email))
    try:
        await mailer.send_email(email)
    finally:
        renewal_task.cancel()


async def _renew_claim_forever(session_factory: SessionFactory, queued_email: QueuedEmail) -> None:
    statement = update(QueuedEmail).where(col(QueuedEmail.id) == queued_email.id)
    while True:
        await asyncio.sleep(CLAIM_RENEWAL_INTERVAL_SECONDS)
        async with session_factory.begin() as session:
            await session.exec(statement.values(next_attempt_at=_compute_retry_time(queued_email)))


def _compute_retry_time(queued_email: QueuedEmail) -> datetime:
    """The delay doubles with each attempt, up to MAX_RETRY_DELAY_SECONDS."""
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (queued_email.attempt_count - 1)
    return get_current_time() + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))


def _is_final(error: MailDeliveryError, queued_email: QueuedEmail) -> bool:
    is_expired = get_current_time() - queued_email.created_at > timedelta(days=MAX_RETRY_DAYS)
    return isinstance(error, RecipientRefusedError) or is_expired
