"""Fixtures that the billing and invoice tests share."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import Json
from tests.billing.factories import BillingFactory, create_three_done_jobs
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_membership, create_user


@pytest.fixture
def billing_factory(
    session: AsyncSession,
    project: Project,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
) -> BillingFactory:
    return BillingFactory(session, project, provider_client, customer_client)


@pytest.fixture
async def done_jobs(session: AsyncSession, project: Project) -> list[Job]:
    return await create_three_done_jobs(session, project)


@pytest.fixture
async def pending_request(billing_factory: BillingFactory, done_jobs: list[Job]) -> Json:
    return await billing_factory.create_request(done_jobs)


@pytest.fixture
async def second_customer_client(
    session: AsyncSession, create_client: ClientFactory, project: Project
) -> AsyncClient:
    user = await create_user(session, email="second@example.com", display_name="Paolo Rossi")
    await create_membership(session, project, user)
    return await create_client(user)
