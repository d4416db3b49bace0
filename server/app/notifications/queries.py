"""The statements that the Activity list, pushes and emails share."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Update, Uuid, any_, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowSelect
from app.core.language import Language
from app.models.attachment import Attachment
from app.models.billing_request import BillingRequest, BillingRequestLine
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job, JobEvent
from app.models.membership import Membership, MembershipStatus
from app.models.notification import Notification, NotificationKind
from app.models.project import Project
from app.models.user import User


class NotificationDetails(NamedTuple):
    """A row of SELECT_DETAILS, in the order of its columns."""

    id: UUID
    recipient_id: UUID
    kind: NotificationKind
    project_id: UUID
    job_id: UUID | None
    billing_request_id: UUID | None
    invoice_id: UUID | None
    created_at: datetime
    read_at: datetime | None
    language: Language
    project_name: str
    actor_name: str | None
    job_title: str | None
    answer_reason: str | None
    comment_body: str | None
    attachment_mime: str | None
    billing_reason: str | None
    invoice_number: str | None
    requested_job_count: int
    approved_job_count: int
    invoiced_job_count: int


_Actor = aliased(User, name="actor")

# As outer joins, these lookups take PostgreSQL over 20 ms to plan.
_SELECT_ACTOR_NAME = select(_Actor.display_name).where(_Actor.id == Notification.actor_id)
_SELECT_JOB_TITLE = select(Job.title).where(Job.id == Notification.job_id)
_SELECT_ANSWER_REASON = select(JobEvent.reason).where(JobEvent.id == Notification.job_event_id)
_SELECT_COMMENT_BODY = select(Comment.body).where(Comment.id == Notification.comment_id)
_SELECT_ATTACHMENT_MIME = select(Attachment.mime).where(Attachment.id == Notification.attachment_id)
_SELECT_BILLING_REASON = select(BillingRequest.reason).where(
    BillingRequest.id == Notification.billing_request_id
)
_SELECT_INVOICE_NUMBER = select(Invoice.external_number).where(
    Invoice.id == Notification.invoice_id
)

_COUNT_REQUESTED_JOBS = select(func.count()).where(
    col(BillingRequestLine.billing_request_id) == Notification.billing_request_id
)
_COUNT_APPROVED_JOBS = _COUNT_REQUESTED_JOBS.where(col(BillingRequestLine.is_approved))
_COUNT_INVOICED_JOBS = select(func.count()).where(col(Job.invoice_id) == Notification.invoice_id)

# `User` is the recipient.
SELECT_DETAILS = (
    RowSelect(
        col(Notification.id),
        col(Notification.recipient_id),
        col(Notification.kind),
        col(Notification.project_id),
        col(Notification.job_id),
        col(Notification.billing_request_id),
        col(Notification.invoice_id),
        col(Notification.created_at),
        col(Notification.read_at),
        col(User.language),
        col(Project.name).label("project_name"),
        _SELECT_ACTOR_NAME.label("actor_name"),
        _SELECT_JOB_TITLE.label("job_title"),
        _SELECT_ANSWER_REASON.label("answer_reason"),
        _SELECT_COMMENT_BODY.label("comment_body"),
        _SELECT_ATTACHMENT_MIME.label("attachment_mime"),
        _SELECT_BILLING_REASON.label("billing_reason"),
        _SELECT_INVOICE_NUMBER.label("invoice_number"),
        _COUNT_REQUESTED_JOBS.label("requested_job_count"),
        _COUNT_APPROVED_JOBS.label("approved_job_count"),
        _COUNT_INVOICED_JOBS.label("invoiced_job_count"),
    )
    .select_from(Notification)
    .join(User, col(User.id) == Notification.recipient_id)
    .join(Project, col(Project.id) == Notification.project_id)
)

_IS_ENABLED_MEMBER = (
    select(Membership)
    .where(
        col(Membership.project_id) == Notification.project_id,
        col(Membership.user_id) == Notification.recipient_id,
        col(Membership.status) == MembershipStatus.ACTIVE,
        col(Membership.notifications_enabled),
    )
    .exists()
)

_SELECT_DELIVERABLE_DETAILS = SELECT_DETAILS.where(
    col(Notification.id) == any_(bindparam("notification_ids", type_=ARRAY(Uuid()))),
    col(Notification.read_at).is_(None),
    col(User.notifications_enabled),
    (col(Project.owner_id) == Notification.recipient_id) | _IS_ENABLED_MEMBER,
).order_by(col(Notification.created_at))


async def list_deliverable_details(
    session: AsyncSession, notification_ids: list[UUID]
) -> list[NotificationDetails]:
    """Return those of `notification_ids` that may be pushed or emailed now, oldest first.

    The membership, both switches and the read state can change after a notification is stored.
    """
    params = {"notification_ids": notification_ids}
    rows = await session.exec(_SELECT_DELIVERABLE_DETAILS, params=params)
    return [NotificationDetails(*row) for row in rows]


def build_unread_update(recipient_id: UUID, condition: ColumnElement[bool]) -> Update:
    """Return an UPDATE of the recipient's unread notifications that match `condition`.

    It skips locked rows, because waiting for them can deadlock with a cascading delete.
    """
    locked_ids = (
        select(col(Notification.id))
        .where(col(Notification.recipient_id) == recipient_id)
        .where(col(Notification.read_at).is_(None), condition)
        .with_for_update(skip_locked=True)
    )
    return (
        update(Notification)
        .where(col(Notification.id).in_(locked_ids))
        .execution_options(synchronize_session=False)
    )
