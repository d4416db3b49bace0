import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.models.project import Project
from app.models.user import User
from app.storage.file_storage import FileStorage
from tests.api.policies import Caller, Clients
from tests.api.scenario import PROJECT_ID, PROJECT_NAME, build_sign_in_code, populate_project
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_membership, create_project


@pytest.fixture
async def project(session: AsyncSession, provider: User) -> Project:
    return await create_project(session, provider, id=PROJECT_ID, name=PROJECT_NAME)


@pytest.fixture
async def clients(
    session: AsyncSession,
    settings: Settings,
    file_storage: FileStorage,
    create_client: ClientFactory,
    anonymous_client: AsyncClient,
    provider: User,
    customer: User,
    removed_customer: User,
    non_member: User,
) -> Clients:
    """Store the scenario, and return a client for each caller."""
    session.add(build_sign_in_code(settings))
    await populate_project(session, file_storage, provider, customer, removed_customer)
    # Membership of another project of the same provider must grant nothing in this one.
    await create_membership(session, await create_project(session, provider), non_member)
    return {
        Caller.PROVIDER: await create_client(provider),
        Caller.CUSTOMER: await create_client(customer),
        Caller.REMOVED_CUSTOMER: await create_client(removed_customer),
        Caller.NON_MEMBER: await create_client(non_member),
        Caller.ANONYMOUS: anonymous_client,
    }
