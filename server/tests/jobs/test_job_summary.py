from decimal import Decimal
from typing import Any

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_done_job, create_job
from tests.support.factories import create_project


async def get_summary(client: AsyncClient, **params: object) -> dict[str, Any]:
    return (await client.get("/jobs/summary", params=params)).raise_for_status().json()


async def test_summary_covers_the_search_results_of_a_filtered_list(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    for amount in [Decimal("10.10"), Decimal("20.20"), None]:
        await create_done_job(session, project, title="Kitchen socket", amount=amount)
    await create_job(session, project, title="Cellar socket")
    await create_done_job(session, project, title="Doorbell")

    summary = await get_summary(provider_client, status="done", query="socket")

    assert summary == {"jobCount": 3, "amount": "30.30", "missingAmountCount": 1}


async def test_no_charge_job_adds_only_to_the_job_count(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    for amount in [Decimal(100), None]:
        await create_job(session, project, amount=amount, is_billable=False)

    summary = await get_summary(provider_client)

    assert summary == {"jobCount": 2, "amount": "0.00", "missingAmountCount": 0}


@pytest.mark.usefixtures("job")
async def test_summary_of_one_project_omits_the_others(
    session: AsyncSession, provider_client: AsyncClient, provider: User, project: Project
) -> None:
    await create_job(session, await create_project(session, provider))

    assert (await get_summary(provider_client, projectId=project.id))["jobCount"] == 1


@pytest.mark.usefixtures("job")
async def test_summary_omits_jobs_of_other_providers(non_member_client: AsyncClient) -> None:
    assert (await get_summary(non_member_client))["jobCount"] == 0
