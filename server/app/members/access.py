"""Authorization of the owner's writes to one membership."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import RESOURCE_ID, ProjectLookup, build_not_found_error, lock_project

_BY_MEMBER_ID = ProjectLookup(
    select(col(Membership.project_id)).where(col(Membership.id) == RESOURCE_ID).scalar_subquery()
)


@dataclass(frozen=True)
class MembershipAccess:
    membership: Membership
    project: Project


async def lock_membership(session: AsyncSession, user: User, member_id: UUID) -> MembershipAccess:
    """Lock the membership's project for its owner. Raises like `lock_project`."""
    access = await lock_project(session, user, member_id, Role.PROVIDER, lookup=_BY_MEMBER_ID)
    # An invitee's sign-in or account deletion changes the row without the project lock.
    membership = await session.get(
        Membership, member_id, with_for_update=True, populate_existing=True
    )
    if membership is None:
        raise build_not_found_error()
    return MembershipAccess(membership, access.project)
