"""Queues emails in the caller's transaction. `app.emails.delivery` sends them after the commit."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.queued_email import QueuedEmail, QueuedEmailKind


def queue_receipts(
    session: AsyncSession, billing_request_id: UUID, recipient_ids: Iterable[UUID]
) -> None:
    session.add_all(
        QueuedEmail(
            kind=QueuedEmailKind.RECEIPT,
            recipient_id=recipient_id,
            billing_request_id=billing_request_id,
        )
        for recipient_id in recipient_ids
    )


def queue_link_email(
    session: AsyncSession,
    membership_id: UUID,
    *,
    job_id: UUID | None = None,
    billing_request_id: UUID | None = None,
) -> None:
    """Queue an email of kind `QueuedEmailKind.LINK`, which ignores the notification switches."""
    session.add(
        QueuedEmail(
            kind=QueuedEmailKind.LINK,
            membership_id=membership_id,
            job_id=job_id,
            billing_request_id=billing_request_id,
        )
    )
