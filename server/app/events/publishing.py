"""What services call inside the transaction of a change.

PostgreSQL delivers a NOTIFY at commit and drops it at rollback. Every write runs these
statements, so they go to the session's connection, which costs less than the ORM.
"""

from collections.abc import Sequence
from datetime import date, datetime
from typing import TypedDict
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.events.channels import (
    ChangePayload,
    ChangeSubject,
    Payload,
    PushPayload,
    ReadPayload,
    SessionEndPayload,
)
from app.events.recipients import filter_recipients, list_participants
from app.models.notification import Notification, NotificationKind

CHANGE_SUBJECT_BY_KIND = {
    NotificationKind.JOB_LIKED: ChangeSubject.LIKE,
    NotificationKind.COMMENT_ADDED: ChangeSubject.COMMENT,
}

# One statement, because the caller holds the project lock during each round trip.
# uq_notification_job_liked drops the row of a repeated like, whose push then finds nothing to send.
_INSERT_AND_NOTIFY = text("""
    WITH inserted AS (
        INSERT INTO notification
        SELECT * FROM json_populate_recordset(CAST(NULL AS notification), :rows)
        ON CONFLICT DO NOTHING
    )
    SELECT pg_notify(channel, payload)
    FROM json_to_recordset(:messages) AS message (channel text, payload text)
""")


class _NotificationRow(TypedDict):
    """The columns of a new `Notification`. An omitted column is null, whatever its default."""

    id: UUID
    recipient_id: UUID
    kind: NotificationKind
    project_id: UUID
    actor_id: UUID | None
    job_id: UUID | None
    job_event_id: UUID | None
    comment_id: UUID | None
    attachment_id: UUID | None
    billing_request_id: UUID | None
    invoice_id: UUID | None
    invoice_number: str | None
    planned_date: date | None
    created_at: datetime
    is_email_pending: bool


async def publish_event(
    session: AsyncSession,
    kind: NotificationKind,
    *,
    project_id: UUID,
    actor_id: UUID | None,
    job_id: UUID | None = None,
    job_event_id: UUID | None = None,
    comment_id: UUID | None = None,
    attachment_id: UUID | None = None,
    billing_request_id: UUID | None = None,
    invoice_id: UUID | None = None,
    invoice_number: str | None = None,
    planned_date: date | None = None,
) -> None:
    """Store one notification per recipient of `kind`. Push them and a `change` frame at commit."""
    participants = await list_participants(session, project_id)
    recipients = await filter_recipients(session, participants, kind, actor_id, job_id)
    is_emailed = kind is not NotificationKind.JOB_LIKED
    rows = [
        _NotificationRow(
            id=uuid4(),
            recipient_id=recipient.user_id,
            kind=kind,
            project_id=project_id,
            actor_id=actor_id,
            job_id=job_id,
            job_event_id=job_event_id,
            comment_id=comment_id,
            attachment_id=attachment_id,
            billing_request_id=billing_request_id,
            invoice_id=invoice_id,
            invoice_number=invoice_number,
            planned_date=planned_date,
            created_at=get_current_time(),
            is_email_pending=is_emailed and recipient.is_delivery_enabled,
        )
        for recipient in recipients
    ]
    pushes = [
        PushPayload(notification_id=row["id"], recipient_id=recipient.user_id)
        for row, recipient in zip(rows, recipients, strict=True)
        if recipient.has_device
    ]
    change = ChangePayload(
        project_id=project_id,
        job_id=job_id,
        subject=CHANGE_SUBJECT_BY_KIND.get(kind, ChangeSubject.OTHER),
        comment_id=comment_id,
        user_ids=[participant.user_id for participant in participants],
    )
    await _publish_payloads(session, [change, *pushes], rows)


async def publish_change(
    session: AsyncSession,
    project_id: UUID,
    job_id: UUID | None = None,
    *,
    subject: ChangeSubject = ChangeSubject.OTHER,
    comment_id: UUID | None = None,
    removed_user_id: UUID | None = None,
) -> None:
    """Send a `change` frame to the provider, the customers and `removed_user_id` at commit."""
    participants = await list_participants(session, project_id)
    user_ids = [participant.user_id for participant in participants]
    if removed_user_id is not None:
        user_ids.append(removed_user_id)
    change = ChangePayload(
        project_id=project_id,
        job_id=job_id,
        subject=subject,
        comment_id=comment_id,
        user_ids=user_ids,
    )
    await _publish_payloads(session, [change])


async def publish_read(session: AsyncSession, user_id: UUID, unread_count: int) -> None:
    """Send a `read` frame to all of the user's sockets at commit."""
    await _publish_payloads(session, [ReadPayload(user_id=user_id, unread_count=unread_count)])


async def publish_session_end(
    session: AsyncSession, user_id: UUID, session_token_id: UUID | None = None
) -> None:
    """Close the sockets of `session_token_id` at commit, or all of the user's when it is None."""
    payload = SessionEndPayload(user_id=user_id, session_token_id=session_token_id)
    await _publish_payloads(session, [payload])


async def delete_comment_notifications(session: AsyncSession, comment_id: UUID) -> None:
    await session.exec(delete(Notification).where(col(Notification.comment_id) == comment_id))


async def delete_like_notifications(session: AsyncSession, actor_id: UUID) -> None:
    is_like = col(Notification.kind) == NotificationKind.JOB_LIKED
    await session.exec(delete(Notification).where(is_like, col(Notification.actor_id) == actor_id))


async def _publish_payloads(
    session: AsyncSession, payloads: Sequence[Payload], rows: Sequence[_NotificationRow] = ()
) -> None:
    messages = [{"channel": payload.channel, "payload": payload} for payload in payloads]
    params = {"rows": to_json(rows).decode(), "messages": to_json(messages).decode()}
    connection = await session.connection()
    await connection.execute(_INSERT_AND_NOTIFY, params)
