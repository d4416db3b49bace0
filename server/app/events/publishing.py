"""What services call inside the transaction of a change.

Each function runs one statement. PostgreSQL delivers a NOTIFY at commit and drops it at rollback.
"""

from uuid import UUID

from sqlalchemy import DateTime, Text, Uuid, bindparam, cast, false, func, literal, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.core.clock import get_current_time
from app.events.channels import (
    CHANGE_CHANNEL,
    PUSH_CHANNEL,
    SESSION_END_CHANNEL,
    SessionEndPayload,
)
from app.events.recipients import (
    build_recipient_condition,
    select_active_member_ids,
    select_owner_id,
)
from app.models.notification import Device, Notification, NotificationKind
from app.models.user import User

_PROJECT_ID = bindparam("project_id", type_=Uuid())
_ACTOR_ID = bindparam("actor_id", type_=Uuid())
_JOB_ID = bindparam("job_id", type_=Uuid())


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
) -> None:
    """Store one notification per recipient of `kind`. Push them and a `change` frame at commit."""
    await session.exec(
        _PUBLISH_EVENT_BY_KIND[kind],
        params={
            "project_id": project_id,
            "actor_id": actor_id,
            "job_id": job_id,
            "job_event_id": job_event_id,
            "comment_id": comment_id,
            "attachment_id": attachment_id,
            "billing_request_id": billing_request_id,
            "invoice_id": invoice_id,
            "created_at": get_current_time(),
        },
    )


async def publish_change(
    session: AsyncSession,
    project_id: UUID,
    job_id: UUID | None = None,
    removed_user_id: UUID | None = None,
) -> None:
    """Send a `change` frame to the owner, the active members and `removed_user_id` at commit."""
    params = {"project_id": project_id, "job_id": job_id, "removed_user_id": removed_user_id}
    await session.exec(_NOTIFY_CHANGE, params=params)


async def publish_session_end(
    session: AsyncSession, user_id: UUID, session_token_id: UUID | None = None
) -> None:
    """Close the sockets of `session_token_id` at commit, or all of the user's when it is None."""
    payload = SessionEndPayload(user_id=user_id, session_token_id=session_token_id)
    await session.exec(select(func.pg_notify(SESSION_END_CHANNEL, payload.model_dump_json())))


async def delete_comment_notifications(session: AsyncSession, comment_id: UUID) -> None:
    await session.exec(delete(Notification).where(col(Notification.comment_id) == comment_id))


async def delete_like_notifications(session: AsyncSession, actor_id: UUID) -> None:
    is_like = col(Notification.kind) == NotificationKind.JOB_LIKED
    await session.exec(delete(Notification).where(is_like, col(Notification.actor_id) == actor_id))


def _build_insert_and_notify(kind: NotificationKind) -> SelectOfScalar[int]:
    is_emailed = kind is not NotificationKind.JOB_LIKED
    values = {
        "id": func.gen_random_uuid(),
        "recipient_id": col(User.id),
        "kind": literal(kind.value),
        "project_id": _PROJECT_ID,
        "actor_id": _ACTOR_ID,
        "job_id": _JOB_ID,
        "job_event_id": bindparam("job_event_id", type_=Uuid()),
        "comment_id": bindparam("comment_id", type_=Uuid()),
        "attachment_id": bindparam("attachment_id", type_=Uuid()),
        "billing_request_id": bindparam("billing_request_id", type_=Uuid()),
        "invoice_id": bindparam("invoice_id", type_=Uuid()),
        "created_at": bindparam("created_at", type_=DateTime(timezone=True)),
        "is_email_pending": col(User.notifications_enabled) if is_emailed else false(),
    }
    recipient_condition = build_recipient_condition(kind, _PROJECT_ID, _ACTOR_ID)
    inserted = (
        insert(Notification)
        .from_select(list(values), Select(*values.values()).where(recipient_condition))
        # uq_notification_job_liked drops the notification of a repeated like.
        .on_conflict_do_nothing()
        .returning(col(Notification.id), col(Notification.recipient_id))
        .cte("inserted")
    )
    payload = func.json_build_object(
        "notification_id", inserted.c.id, "recipient_id", inserted.c.recipient_id
    )
    has_device = select(Device).where(col(Device.user_id) == inserted.c.recipient_id).exists()
    # The count reduces one NOTIFY per notification to a single row.
    return select(func.count(func.pg_notify(PUSH_CHANNEL, cast(payload, Text)))).where(has_device)


def _build_notify_change() -> SelectOfScalar[None]:
    removed_user_id = bindparam("removed_user_id", value=None, type_=Uuid())
    users = union_all(
        select(removed_user_id.label("user_id")).where(removed_user_id.is_not(None)),
        select_owner_id(_PROJECT_ID),
        select_active_member_ids(_PROJECT_ID),
    ).subquery()
    payload = func.json_build_object(
        "project_id", _PROJECT_ID, "job_id", _JOB_ID, "user_ids", func.array_agg(users.c.user_id)
    )
    return select(func.pg_notify(CHANGE_CHANNEL, cast(payload, Text))).having(func.count() > 0)


# Built once: constructing these statements costs more than running them.
_NOTIFY_CHANGE = _build_notify_change()
_PUBLISH_EVENT_BY_KIND = {
    kind: select(_NOTIFY_CHANGE.scalar_subquery(), _build_insert_and_notify(kind).scalar_subquery())
    for kind in NotificationKind
}
