"""What services call inside the transaction of a change.

PostgreSQL delivers a NOTIFY at commit and drops it at rollback. Every write runs these
statements, so they go to the session's connection, which costs less than the ORM.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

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
    notifications = [
        Notification(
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
            is_email_pending=is_emailed and recipient.is_delivery_enabled,
        )
        for recipient in recipients
    ]
    payloads = await _insert_notifications(session, notifications)
    device_user_ids = {recipient.user_id for recipient in recipients if recipient.has_device}
    pushes = [payload for payload in payloads if payload.recipient_id in device_user_ids]

    change = ChangePayload(
        project_id=project_id,
        job_id=job_id,
        subject=CHANGE_SUBJECT_BY_KIND.get(kind, ChangeSubject.OTHER),
        comment_id=comment_id,
        user_ids=[participant.user_id for participant in participants],
    )
    await _notify_workers(session, [change, *pushes])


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
    await _notify_workers(session, [change])


async def publish_read(session: AsyncSession, user_id: UUID, unread_count: int) -> None:
    """Send a `read` frame to all of the user's sockets at commit."""
    await _notify_workers(session, [ReadPayload(user_id=user_id, unread_count=unread_count)])


async def publish_session_end(
    session: AsyncSession, user_id: UUID, session_token_id: UUID | None = None
) -> None:
    """Close the sockets of `session_token_id` at commit, or all of the user's when it is None."""
    payload = SessionEndPayload(user_id=user_id, session_token_id=session_token_id)
    await _notify_workers(session, [payload])


async def delete_comment_notifications(session: AsyncSession, comment_id: UUID) -> None:
    await session.exec(delete(Notification).where(col(Notification.comment_id) == comment_id))


async def delete_like_notifications(session: AsyncSession, actor_id: UUID) -> None:
    is_like = col(Notification.kind) == NotificationKind.JOB_LIKED
    await session.exec(delete(Notification).where(is_like, col(Notification.actor_id) == actor_id))


async def _insert_notifications(
    session: AsyncSession, notifications: list[Notification]
) -> list[PushPayload]:
    """Return one payload per inserted row. uq_notification_job_liked drops a repeated like's."""
    if not notifications:
        return []
    statement = (
        insert(Notification)
        .on_conflict_do_nothing()
        .returning(col(Notification.id), col(Notification.recipient_id))
    )
    values = [notification.model_dump() for notification in notifications]
    connection = await session.connection()
    return [
        PushPayload(notification_id=notification_id, recipient_id=recipient_id)
        for notification_id, recipient_id in await connection.execute(statement, values)
    ]


async def _notify_workers(session: AsyncSession, payloads: list[Payload]) -> None:
    statement = text(
        "SELECT pg_notify(unnest(CAST(:channels AS text[])), unnest(CAST(:payloads AS text[])))"
    )
    params = {
        "channels": [payload.channel for payload in payloads],
        "payloads": [payload.model_dump_json() for payload in payloads],
    }
    connection = await session.connection()
    await connection.execute(statement, params)
