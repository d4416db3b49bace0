"""The statements that the Activity list, pushes and emails share."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Update, Uuid, any_, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.attachments.models import Attachment
from app.billing.models import BillingRequest, BillingRequestLine
from app.comments.models import Comment
from app.invoices.models import Invoice
from app.jobs.models import Job, JobEvent
from app.language import Language
from app.members.models import Membership, MembershipStatus
from app.notifications.models import Notification, NotificationKind
from app.projects.models import Project
from app.users.models import User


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
    reject_reason: str | None
    comment_body: str | None
    attachment_mime: str | None
    billing_reason: str | None
    invoice_number: str | None
    requested_job_count: int
    approved_job_count: int
    invoiced_job_count: int


_Actor = aliased(User, name="actor")
_InvoicedJob = aliased(Job, name="invoiced_job")

_COUNT_REQUESTED_JOBS = select(func.count()).where(
    col(BillingRequestLine.billing_request_id) == Notification.billing_request_id
)
_COUNT_APPROVED_JOBS = _COUNT_REQUESTED_JOBS.where(col(BillingRequestLine.is_approved))
_COUNT_INVOICED_JOBS = select(func.count()).where(
    col(_InvoicedJob.invoice_id) == Notification.invoice_id
)

# `User` is the recipient.
SELECT_DETAILS: Select[*tuple[Any, ...]] = (
    Select(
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
        col(_Actor.display_name).label("actor_name"),
        col(Job.title).label("job_title"),
        col(JobEvent.reason).label("reject_reason"),
        col(Comment.body).label("comment_body"),
        col(Attachment.mime).label("attachment_mime"),
        col(BillingRequest.reason).label("billing_reason"),
        col(Invoice.external_number).label("invoice_number"),
        _COUNT_REQUESTED_JOBS.label("requested_job_count"),
        _COUNT_APPROVED_JOBS.label("approved_job_count"),
        _COUNT_INVOICED_JOBS.label("invoiced_job_count"),
    )
    .select_from(Notification)
    .join(User, col(User.id) == Notification.recipient_id)
    .join(Project, col(Project.id) == Notification.project_id)
    .outerjoin(_Actor, col(_Actor.id) == Notification.actor_id)
    .outerjoin(Job, col(Job.id) == Notification.job_id)
    .outerjoin(JobEvent, col(JobEvent.id) == Notification.job_event_id)
    .outerjoin(Comment, col(Comment.id) == Notification.comment_id)
    .outerjoin(Attachment, col(Attachment.id) == Notification.attachment_id)
    .outerjoin(BillingRequest, col(BillingRequest.id) == Notification.billing_request_id)
    .outerjoin(Invoice, col(Invoice.id) == Notification.invoice_id)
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

    It locks them in id order, so that two updates of the same rows cannot deadlock.
    """
    locked_ids = (
        select(col(Notification.id))
        .where(col(Notification.recipient_id) == recipient_id)
        .where(col(Notification.read_at).is_(None), condition)
        .order_by(col(Notification.id))
        .with_for_update()
    )
    return (
        update(Notification)
        .where(col(Notification.id).in_(locked_ids))
        .execution_options(synchronize_session=False)
    )
