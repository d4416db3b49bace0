"""Reads memberships. Callers authorize first."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.schemas import UserSummary
from app.members.schemas import MemberRead
from app.models.membership import Membership, MembershipStatus
from app.models.user import User
from app.projects.access import build_not_found_error

_IS_CURRENT = col(Membership.status) != MembershipStatus.REMOVED

_SELECT_MEMBERS = select(Membership, User).outerjoin(User).execution_options(populate_existing=True)


async def read_current_members(session: AsyncSession, project_id: UUID) -> list[MemberRead]:
    statement = _SELECT_MEMBERS.where(Membership.project_id == project_id, _IS_CURRENT).order_by(
        col(Membership.invited_at), col(Membership.id)
    )
    return [
        _build_member_read(membership, user) for membership, user in await session.exec(statement)
    ]


async def read_member(session: AsyncSession, membership_id: UUID) -> MemberRead:
    row = (await session.exec(_SELECT_MEMBERS.where(Membership.id == membership_id))).one_or_none()
    if row is None:
        raise build_not_found_error()
    return _build_member_read(*row)


async def count_current_members(session: AsyncSession, project_id: UUID) -> int:
    statement = select(func.count()).where(Membership.project_id == project_id, _IS_CURRENT)
    return (await session.exec(statement)).one()


async def find_membership(session: AsyncSession, project_id: UUID, email: str) -> Membership | None:
    statement = select(Membership).where(
        Membership.project_id == project_id, Membership.email == email
    )
    return (await session.exec(statement)).one_or_none()


def _build_member_read(membership: Membership, user: User | None) -> MemberRead:
    user_summary = None if user is None else UserSummary.model_validate(user)
    return MemberRead.model_validate({**membership.model_dump(), "user": user_summary})
