"""Factories that commit one row each. Keyword arguments override the model's fields."""

from typing import TypeVar
from uuid import uuid4

from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.tokens import issue_token
from app.core.config import Settings
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User

RowT = TypeVar("RowT", bound=SQLModel)


async def save_row(session: AsyncSession, row: RowT) -> RowT:
    session.add(row)
    await session.commit()
    return row


async def create_user(session: AsyncSession, **fields: object) -> User:
    defaults = {
        "email": f"user-{uuid4().hex}@example.com",
        "display_name": "Test User",
        "language": "en",
        "is_profile_complete": True,
    }
    return await save_row(session, User(**defaults | fields))


async def create_project(session: AsyncSession, provider: User, **fields: object) -> Project:
    defaults = {"id": uuid4(), "owner_id": provider.id, "name": "Office rewiring"}
    return await save_row(session, Project(**defaults | fields))


async def create_membership(
    session: AsyncSession, project: Project, user: User, **fields: object
) -> Membership:
    defaults = {
        "project_id": project.id,
        "user_id": user.id,
        "email": user.email,
        "status": MembershipStatus.ACTIVE,
    }
    return await save_row(session, Membership(**defaults | fields))


async def create_invite(
    session: AsyncSession, project: Project, email: str, **fields: object
) -> Membership:
    return await save_row(session, Membership(project_id=project.id, email=email, **fields))


async def create_token(session: AsyncSession, settings: Settings, user: User) -> str:
    token = await issue_token(session, settings, user)
    await session.commit()
    return token
