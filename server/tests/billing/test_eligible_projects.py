import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json, edit_project
from tests.billing.factories import BillingFactory
from tests.jobs.factories import create_done_job
from tests.support.factories import create_invite, create_project


async def fetch_eligible_projects(client: AsyncClient) -> list[Json]:
    return (await client.get("/eligible-projects")).raise_for_status().json()


async def test_eligible_projects_are_ordered_by_name(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    for name in ["Casa Neri", "bakery", "Attic"]:
        await create_done_job(session, await create_project(session, provider, name=name))

    projects = await fetch_eligible_projects(provider_client)

    assert [project["name"] for project in projects] == ["Attic", "bakery", "Casa Neri"]


async def test_eligible_project_lists_only_eligible_jobs(
    billing_factory: BillingFactory, provider_client: AsyncClient
) -> None:
    for status in ["not_done", "eligible", "requested", "approved", "invoiced", "no_charge"]:
        await billing_factory.create_job(status)

    [project] = await fetch_eligible_projects(provider_client)

    assert [job["billingStatus"] for job in project["jobs"]] == ["eligible"]


@pytest.mark.usefixtures("customer", "removed_customer", "done_jobs")
async def test_eligible_project_names_only_its_approvers(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_invite(session, project, "invited@example.com")
    await create_invite(session, project, "intern@example.com", can_approve=False)

    [eligible_project] = await fetch_eligible_projects(provider_client)

    assert eligible_project["approverNames"] == ["Giulia Rossi", "invited@example.com"]


@pytest.mark.usefixtures("done_jobs")
async def test_project_without_approver_is_listed_as_such(provider_client: AsyncClient) -> None:
    [project] = await fetch_eligible_projects(provider_client)

    assert project["approverStatus"] == "none"


@pytest.mark.usefixtures("pending_request")
async def test_project_without_eligible_job_is_omitted(provider_client: AsyncClient) -> None:
    assert await fetch_eligible_projects(provider_client) == []


@pytest.mark.usefixtures("done_jobs")
async def test_archived_project_is_omitted(provider_client: AsyncClient, project: Project) -> None:
    await edit_project(provider_client, project, archived=True)

    assert await fetch_eligible_projects(provider_client) == []


@pytest.mark.usefixtures("done_jobs")
async def test_customer_has_no_eligible_projects(customer_client: AsyncClient) -> None:
    assert await fetch_eligible_projects(customer_client) == []
