"""Listing, editing and ending the memberships of a project."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.publishing import publish_change
from app.members.access import lock_membership
from app.members.queries import read_current_members, read_member
from app.members.schemas import MemberRead, MemberUpdate
from app.models.membership import Membership, MembershipStatus
from app.models.notification import Notification
from app.models.project import Role
from app.models.user import User
from app.projects.access import authorize_project, build_not_found_error, lock_project


async def list_members(session: AsyncSession, user: User, project_id: UUID) -> list[MemberRead]:
    """Return the invited and active members, oldest first. Raises `forbidden` for a customer."""
    await authorize_project(session, user, project_id, Role.PROVIDER)
    return await read_current_members(session, project_id)


async def update_member(
    session: AsyncSession, user: User, membership_id: UUID, body: MemberUpdate
) -> MemberRead:
    """Raises `not_found` for a removed membership."""
    membership = (await lock_membership(session, user, membership_id)).membership
    if membership.status is MembershipStatus.REMOVED:
        raise build_not_found_error()
    membership.sqlmodel_update(body.model_dump(exclude_unset=True))
    await publish_change(session, membership.project_id)
    return await read_member(session, membership_id)


async def remove_member(session: AsyncSession, user: User, membership_id: UUID) -> None:
    """Remove a customer or withdraw an invite. A repeated call changes nothing."""
    membership = (await lock_membership(session, user, membership_id)).membership
    if membership.status is not MembershipStatus.REMOVED:
        await _end_membership(session, membership)


async def leave_project(session: AsyncSession, user: User, project_id: UUID) -> None:
    """Raises `forbidden` for the provider."""
    await lock_project(session, user, project_id, Role.CUSTOMER)
    statement = select(Membership).where(
        Membership.project_id == project_id, Membership.user_id == user.id
    )
    await _end_membership(session, (await session.exec(statement)).one())


async def _end_membership(session: AsyncSession, membership: Membership) -> None:
    membership.status = MembershipStatus.REMOVED
    # Deleted, so that a later invite does not bring back old notifications or their emails.
    await session.exec(
        delete(Notification).where(
            col(Notification.project_id) == membership.project_id,
            col(Notification.recipient_id) == membership.user_id,
        )
    )
    await publish_change(session, membership.project_id, removed_user_id=membership.user_id)
