"""Who is notified of what."""

from enum import Flag, auto
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, union_all
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.models.membership import Membership, MembershipStatus
from app.models.notification import NotificationKind
from app.models.project import Project
from app.models.user import User


class Audience(Flag):
    OWNER = auto()
    MEMBERS = auto()


AUDIENCE_BY_KIND = {
    NotificationKind.JOB_CREATED: Audience.MEMBERS,
    NotificationKind.JOB_COMPLETED: Audience.MEMBERS,
    NotificationKind.JOB_UPDATED: Audience.MEMBERS,
    NotificationKind.JOB_ACCEPTED: Audience.OWNER,
    NotificationKind.JOB_REJECTED: Audience.OWNER,
    NotificationKind.COMMENT_ADDED: Audience.OWNER | Audience.MEMBERS,
    NotificationKind.JOB_LIKED: Audience.OWNER,
    NotificationKind.ATTACHMENT_ADDED: Audience.OWNER,
    NotificationKind.BILLING_REQUESTED: Audience.MEMBERS,
    NotificationKind.BILLING_REMINDER: Audience.MEMBERS,
    NotificationKind.BILLING_CANCELLED: Audience.MEMBERS,
    NotificationKind.BILLING_ACCEPTED: Audience.OWNER,
    NotificationKind.BILLING_MODIFIED: Audience.OWNER,
    NotificationKind.BILLING_REJECTED: Audience.OWNER,
    NotificationKind.INVOICE_LINKED: Audience.MEMBERS,
}


def build_recipient_condition(
    kind: NotificationKind, project_id: BindParameter[UUID], actor_id: BindParameter[UUID]
) -> ColumnElement[bool]:
    """Return the condition on `User` that selects the recipients of a notification of `kind`."""
    audience = AUDIENCE_BY_KIND[kind]
    user_id_selects: list[SelectOfScalar[UUID] | SelectOfScalar[UUID | None]] = []
    if Audience.OWNER in audience:
        user_id_selects.append(select_owner_id(project_id))
    if Audience.MEMBERS in audience:
        user_id_selects.append(
            select_active_member_ids(project_id).where(col(Membership.notifications_enabled))
        )
    return col(User.id).in_(union_all(*user_id_selects)) & col(User.id).is_distinct_from(actor_id)


def select_owner_id(project_id: BindParameter[UUID]) -> SelectOfScalar[UUID]:
    return select(col(Project.owner_id)).where(col(Project.id) == project_id)


def select_active_member_ids(project_id: BindParameter[UUID]) -> SelectOfScalar[UUID | None]:
    return select(col(Membership.user_id)).where(
        col(Membership.project_id) == project_id, col(Membership.status) == MembershipStatus.ACTIVE
    )
