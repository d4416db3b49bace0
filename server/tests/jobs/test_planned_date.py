from datetime import date

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import patch_job, post_job
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_notification_kinds


async def test_new_job_keeps_planned_date(provider_client: AsyncClient, project: Project) -> None:
    response = await post_job(provider_client, project, plannedDate="2027-01-12")

    assert response.json()["plannedDate"] == "2027-01-12"


@pytest.mark.parametrize("acceptance", list(JobAcceptance))
async def test_change_of_planned_date_keeps_acceptance(
    session: AsyncSession, provider_client: AsyncClient, project: Project, acceptance: JobAcceptance
) -> None:
    job = await create_job(session, project, acceptance=acceptance)

    response = await patch_job(provider_client, job, plannedDate="2027-01-12")

    assert (
        response.json().items() >= {"plannedDate": "2027-01-12", "acceptance": acceptance}.items()
    )


@pytest.mark.parametrize(
    ("edit", "expected_kinds"),
    [
        ({"plannedDate": "2027-01-13"}, ["job_planned"]),
        ({"plannedDate": None}, ["job_planned"]),
        ({"plannedDate": "2027-01-12", "priority": "high"}, []),
        ({"plannedDate": "2027-01-13", "amount": "650.00"}, ["job_updated"]),
    ],
    ids=str,
)
async def test_change_of_planned_date_notifies_customers_once(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    customer: User,
    edit: dict[str, object],
    expected_kinds: list[str],
) -> None:
    job = await create_job(
        session, project, planned_date=date(2027, 1, 12), acceptance=JobAcceptance.ACCEPTED
    )

    await patch_job(provider_client, job, **edit)

    assert await list_notification_kinds(session, customer) == expected_kinds
