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
async def provider(session: AsyncSession) -> User:
    return await create_user(session, email="owner@example.com", display_name="Marco Bianchi")


@pytest.fixture
async def project(session: AsyncSession, provider: User) -> Project:
    return await create_project(session, provider)


@pytest.fixture
async def job(session: AsyncSession, project: Project) -> Job:
    return await create_job(session, project)


@pytest.fixture
async def membership(session: AsyncSession, project: Project) -> Membership:
    user = await create_user(session, email="member@example.com", display_name="Giulia Rossi")
    return await create_membership(session, project, user)


@pytest.fixture
async def customer(session: AsyncSession, membership: Membership) -> User:
    return await session.get_one(User, membership.user_id)


@pytest.fixture
async def removed_customer(session: AsyncSession, project: Project) -> User:
    user = await create_user(session, email="removed@example.com", display_name="Paolo Verdi")
    await create_membership(session, project, user, status=MembershipStatus.REMOVED)
    return user


@pytest.fixture
async def non_member(session: AsyncSession) -> User:
    return await create_user(session, email="non-member@example.com", display_name="Sara Neri")


@pytest.fixture
async def provider_client(create_client: ClientFactory, provider: User) -> AsyncClient:
    return await create_client(provider)


@pytest.fixture
async def customer_client(create_client: ClientFactory, customer: User) -> AsyncClient:
    return await create_client(customer)


@pytest.fixture
async def removed_customer_client(
    create_client: ClientFactory, removed_customer: User
) -> AsyncClient:
    return await create_client(removed_customer)


@pytest.fixture
async def non_member_client(create_client: ClientFactory, non_member: User) -> AsyncClient:
    return await create_client(non_member)
