"""Finds and locks accounts."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.models.user import User


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).one_or_none()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Block the account's deletion until commit. Raises `unauthenticated` if it is deleted."""
    statement = (
        select(User.id)
        .where(User.id == user_id, col(User.deleted_at).is_(None))
        .with_for_update(read=True, key_share=True)
    )
    if (await session.exec(statement)).one_or_none() is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"The account of user_id={user_id} is deleted")
