"""Selects the users who receive a project's frames and notifications."""

from dataclasses import dataclass
from enum import Flag, auto
from uuid import UUID

from sqlalchemy import bindparam, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership, MembershipStatus
from app.models.notification import NotificationKind
from app.models.project import Project
from app.models.user import User


class Audience(Flag):
    NOBODY = 0
    PROVIDER = auto()
    # The customers whose membership has notifications_enabled.
    CUSTOMERS = auto()


AUDIENCE_BY_KIND = {
    NotificationKind.JOB_CREATED: Audience.CUSTOMERS,
    NotificationKind.JOB_COMPLETED: Audience.CUSTOMERS,
    NotificationKind.JOB_UPDATED: Audience.CUSTOMERS,
    NotificationKind.JOB_ACCEPTED: Audience.PROVIDER,
    NotificationKind.JOB_REJECTED: Audience.PROVIDER,
    NotificationKind.COMMENT_ADDED: Audience.PROVIDER | Audience.CUSTOMERS,
    NotificationKind.JOB_LIKED: Audience.PROVIDER,
    NotificationKind.ATTACHMENT_ADDED: Audience.PROVIDER,
    NotificationKind.BILLING_REQUESTED: Audience.CUSTOMERS,
    NotificationKind.BILLING_REMINDER: Audience.CUSTOMERS,
    NotificationKind.BILLING_CANCELLED: Audience.CUSTOMERS,
    NotificationKind.BILLING_ACCEPTED: Audience.PROVIDER,
    NotificationKind.BILLING_MODIFIED: Audience.PROVIDER,
    NotificationKind.BILLING_REJECTED: Audience.PROVIDER,
    NotificationKind.INVOICE_LINKED: Audience.CUSTOMERS,
}

_IS_ACTIVE_MEMBERSHIP = (col(Membership.project_id) == bindparam("project_id")) & (
    col(Membership.status) == MembershipStatus.ACTIVE
)
_SELECT_PROVIDER_ID = select(Project.owner_id).where(col(Project.id) == bindparam("project_id"))
_SELECT_CUSTOMER_IDS = select(Membership.user_id).where(_IS_ACTIVE_MEMBERSHIP)
_SELECT_PARTICIPANTS = (
    select(User.id, User.notifications_enabled, Membership)
    .outerjoin(Membership, (col(Membership.user_id) == User.id) & _IS_ACTIVE_MEMBERSHIP)
    .where(col(User.id).in_(union_all(_SELECT_PROVIDER_ID, _SELECT_CUSTOMER_IDS)))
)


@dataclass(frozen=True)
class Participant:
    """The provider or a customer of a project."""

    user_id: UUID
    # The switch in Settings, which stops pushes and emails.
    is_delivery_enabled: bool
    audience: Audience


async def list_participants(session: AsyncSession, project_id: UUID) -> list[Participant]:
    rows = await session.exec(_SELECT_PARTICIPANTS, params={"project_id": project_id})
    return [
        Participant(user_id, is_delivery_enabled, _get_audience(membership))
        for user_id, is_delivery_enabled, membership in rows
    ]


def filter_recipients(
    participants: list[Participant], kind: NotificationKind, actor_id: UUID | None
) -> list[Participant]:
    return [
        participant
        for participant in participants
        if participant.audience & AUDIENCE_BY_KIND[kind] and participant.user_id != actor_id
    ]


def _get_audience(membership: Membership | None) -> Audience:
    if membership is None:
        return Audience.PROVIDER
    return Audience.CUSTOMERS if membership.notifications_enabled else Audience.NOBODY
