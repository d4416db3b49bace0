"""Authorization of the provider's writes to one membership."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_not_found_error, lock_project


@dataclass(frozen=True)
class MembershipAccess:
    membership: Membership
    project: Project


async def lock_membership(
    session: AsyncSession, user: User, membership_id: UUID
) -> MembershipAccess:
    """Lock the membership's project for its provider. Raises like `lock_project`."""
    project_id = select(Membership.project_id).where(Membership.id == membership_id)
    access = await lock_project(session, user, project_id, Role.PROVIDER)
    # An invitee's sign-in or account deletion changes the row without the project lock.
    membership = await session.get(
        Membership, membership_id, with_for_update=True, populate_existing=True
    )
    if membership is None:
        raise build_not_found_error()
    return MembershipAccess(membership, access.project)
