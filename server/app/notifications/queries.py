"""The statements that the Activity list, pushes and emails share."""

from uuid import UUID

from sqlalchemy import ColumnElement, Update
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership, MembershipStatus
from app.models.notification import Notification
from app.models.project import Project
from app.models.user import User
from app.notifications.details import NotificationDetails, list_details


async def list_deliverable_details(
    session: AsyncSession, notification_ids: list[UUID]
) -> list[NotificationDetails]:
    """Return those of `notification_ids` that may be pushed or emailed now, oldest first.

    The membership, both switches and the read state can change after a notification is stored.
    """
    enabled_membership = select(Membership).where(
        Membership.project_id == Notification.project_id,
        Membership.user_id == Notification.recipient_id,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.notifications_enabled,
    )
    return await list_details(
        session,
        col(Notification.id).in_(notification_ids),
        col(Notification.read_at).is_(None),
        col(User.notifications_enabled).is_(True),
        (col(Project.owner_id) == Notification.recipient_id) | enabled_membership.exists(),
    )


def build_unread_update(*conditions: ColumnElement[bool]) -> Update:
    """Return an UPDATE of the unread notifications that match `conditions`.

    It skips locked rows, because waiting for them can deadlock with a cascading delete.
    """
    locked_ids = (
        select(col(Notification.id))
        .where(col(Notification.read_at).is_(None), *conditions)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return (
        update(Notification)
        .where(col(Notification.id).in_(locked_ids))
        .execution_options(synchronize_session=False)
    )
