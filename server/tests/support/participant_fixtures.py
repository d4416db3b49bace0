"""One project, and a user and a client for each relation to it. Each exists only if requested."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_job
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_membership, create_project, create_user


@pytest.fixture
async def owner(session: AsyncSession) -> User:
    return await create_user(session, email="owner@example.com", display_name="Marco Bianchi")


@pytest.fixture
async def project(session: AsyncSession, owner: User) -> Project:
    return await create_project(session, owner)


@pytest.fixture
async def job(session: AsyncSession, project: Project) -> Job:
    return await create_job(session, project)


@pytest.fixture
async def membership(session: AsyncSession, project: Project) -> Membership:
    user = await create_user(session, email="member@example.com", display_name="Giulia Rossi")
    return await create_membership(session, project, user)


@pytest.fixture
async def member(session: AsyncSession, membership: Membership) -> User:
    return await session.get_one(User, membership.user_id)


@pytest.fixture
async def removed_member(session: AsyncSession, project: Project) -> User:
    user = await create_user(session, email="removed@example.com", display_name="Paolo Verdi")
    await create_membership(session, project, user, status=MembershipStatus.REMOVED)
    return user


@pytest.fixture
async def non_member(session: AsyncSession) -> User:
    return await create_user(session, email="non-member@example.com", display_name="Sara Neri")


@pytest.fixture
async def owner_client(create_client: ClientFactory, owner: User) -> AsyncClient:
    return await create_client(owner)


@pytest.fixture
async def member_client(create_client: ClientFactory, member: User) -> AsyncClient:
    return await create_client(member)


@pytest.fixture
async def removed_member_client(create_client: ClientFactory, removed_member: User) -> AsyncClient:
    return await create_client(removed_member)


@pytest.fixture
async def non_member_client(create_client: ClientFactory, non_member: User) -> AsyncClient:
    return await create_client(non_member)
