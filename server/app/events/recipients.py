"""Selects the users who receive a project's frames and notifications."""

from dataclasses import dataclass
from enum import Flag, auto
from uuid import UUID

from sqlalchemy import bindparam, union_all
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.models.membership import Membership, MembershipStatus
from app.models.notification import Device, Notification, NotificationKind
from app.models.project import Project
from app.models.user import User


class Audience(Flag):
    NOBODY = 0
    PROVIDER = auto()
    # The customers whose membership has notifications_enabled.
    CUSTOMERS = auto()
    # Those of CUSTOMERS whose membership has can_approve.
    APPROVERS = auto()


AUDIENCE_BY_KIND = {
    NotificationKind.JOB_CREATED: Audience.CUSTOMERS,
    NotificationKind.JOB_COMPLETED: Audience.CUSTOMERS,
    NotificationKind.JOB_UPDATED: Audience.CUSTOMERS,
    NotificationKind.JOB_PLANNED: Audience.CUSTOMERS,
    NotificationKind.JOB_ACCEPTED: Audience.PROVIDER,
    NotificationKind.JOB_REJECTED: Audience.PROVIDER,
    NotificationKind.COMMENT_ADDED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.JOB_LIKED: Audience.PROVIDER,
    NotificationKind.ATTACHMENT_ADDED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.BILLING_REQUESTED: Audience.CUSTOMERS,
    NotificationKind.BILLING_REMINDER: Audience.APPROVERS,
    NotificationKind.BILLING_CANCELLED: Audience.CUSTOMERS,
    NotificationKind.BILLING_ACCEPTED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.BILLING_MODIFIED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.BILLING_REJECTED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.INVOICE_LINKED: Audience.CUSTOMERS,
    NotificationKind.INVOICE_CORRECTED: Audience.CUSTOMERS,
    NotificationKind.INVOICE_UNLINKED: Audience.CUSTOMERS,
}

_IS_ACTIVE_MEMBERSHIP = (col(Membership.project_id) == bindparam("project_id")) & (
    col(Membership.status) == MembershipStatus.ACTIVE
)
_SELECT_PROVIDER_ID = select(Project.owner_id).where(col(Project.id) == bindparam("project_id"))
_SELECT_CUSTOMER_IDS = select(Membership.user_id).where(_IS_ACTIVE_MEMBERSHIP)
_HAS_DEVICE = select(Device.id).where(Device.user_id == User.id).exists()
# Built once, because every write runs it.
_SELECT_PARTICIPANTS = (
    Select[UUID, bool, bool, bool | None, bool | None](
        col(User.id),
        col(User.notifications_enabled),
        _HAS_DEVICE,
        col(Membership.notifications_enabled),
        col(Membership.can_approve),
    )
    .select_from(User)
    .outerjoin(Membership, (col(Membership.user_id) == User.id) & _IS_ACTIVE_MEMBERSHIP)
    .where(col(User.id).in_(union_all(_SELECT_PROVIDER_ID, _SELECT_CUSTOMER_IDS)))
)


@dataclass(frozen=True)
class Participant:
    """The provider or a customer of a project."""

    user_id: UUID
    # The switch in Settings, which stops pushes and emails.
    is_delivery_enabled: bool
    has_device: bool
    audience: Audience


async def list_participants(session: AsyncSession, project_id: UUID) -> list[Participant]:
    # Unlike session.exec, the connection does not flush the caller's changes first.
    await session.flush()
    connection = await session.connection()
    rows = await connection.execute(_SELECT_PARTICIPANTS, {"project_id": project_id})
    return [
        Participant(
            user_id, is_delivery_enabled, has_device, _get_audience(is_enabled, can_approve)
        )
        for user_id, is_delivery_enabled, has_device, is_enabled, can_approve in rows
    ]


async def filter_recipients(
    session: AsyncSession,
    participants: list[Participant],
    kind: NotificationKind,
    actor_id: UUID | None,
    job_id: UUID | None,
) -> list[Participant]:
    """Return those of `participants` who get a notification of `kind`."""
    recipients = [
        participant
        for participant in participants
        if participant.audience & AUDIENCE_BY_KIND[kind] and participant.user_id != actor_id
    ]
    if kind is NotificationKind.ATTACHMENT_ADDED:
        return await _filter_attachment_recipients(session, recipients, job_id)
    return recipients


def select_reachable_approvers(project_id: UUID | Mapped[UUID]) -> SelectOfScalar[UUID]:
    """Select the ids of the customers who can approve and whom a push or an email would reach."""
    return (
        select(User.id)
        .join(Membership, col(Membership.user_id) == User.id)
        .where(Membership.project_id == project_id, Membership.status == MembershipStatus.ACTIVE)
        .where(Membership.can_approve, Membership.notifications_enabled, User.notifications_enabled)
    )


async def has_reachable_approver(session: AsyncSession, project_id: UUID) -> bool:
    return (await session.exec(select_reachable_approvers(project_id))).first() is not None


async def _filter_attachment_recipients(
    session: AsyncSession, non_uploaders: list[Participant], job_id: UUID | None
) -> list[Participant]:
    """A customer's upload notifies only the provider.

    The provider's notifies each customer who has no unread notification that already leads to it.
    """
    for participant in non_uploaders:
        if participant.audience is Audience.PROVIDER:
            return [participant]
    covering_kinds = [NotificationKind.JOB_CREATED, NotificationKind.ATTACHMENT_ADDED]
    statement = select(Notification.recipient_id).where(
        Notification.job_id == job_id,
        col(Notification.kind).in_(covering_kinds),
        col(Notification.read_at).is_(None),
    )
    notified_ids = set(await session.exec(statement))
    return [customer for customer in non_uploaders if customer.user_id not in notified_ids]


def _get_audience(is_enabled: bool | None, can_approve: bool | None) -> Audience:
    """The arguments are a membership's switches, or None for the provider, who has none."""
    if is_enabled is None:
        return Audience.PROVIDER
    if not is_enabled:
        return Audience.NOBODY
    return Audience.CUSTOMERS | Audience.APPROVERS if can_approve else Audience.CUSTOMERS
