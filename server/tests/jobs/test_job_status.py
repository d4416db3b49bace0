from datetime import datetime, timedelta

import pytest
import time_machine
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.job import JobAcceptance
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import post_completion
from tests.jobs.factories import create_done_job, create_job
from tests.jobs.inspection import list_notification_kinds
from tests.support.assertions import assert_error, assert_invalid_field


async def test_complete_job_sets_status_and_increments_version(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)

    response = await post_completion(provider_client, job)

    assert response.json().items() >= {"status": "done", "version": 2}.items()


async def test_done_at_defaults_to_current_time(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        response = await post_completion(provider_client, job)

    assert datetime.fromisoformat(response.json()["doneAt"]) == now


@pytest.mark.parametrize(
    ("sent_offset", "stored_offset"),
    [
        pytest.param(timedelta(days=-3), timedelta(days=-3), id="earlier-day"),
        pytest.param(timedelta(minutes=5), timedelta(), id="clock-skew"),
    ],
)
async def test_sent_done_at_is_stored_no_later_than_now(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    sent_offset: timedelta,
    stored_offset: timedelta,
) -> None:
    job = await create_job(session, project)
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        response = await post_completion(
            provider_client, job, doneAt=(now + sent_offset).isoformat()
        )

    assert datetime.fromisoformat(response.json()["doneAt"]) == now + stored_offset


async def test_complete_job_returns_422_beyond_clock_skew(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)
    future_time = get_current_time() + timedelta(minutes=6)

    response = await post_completion(provider_client, job, doneAt=future_time.isoformat())

    assert_invalid_field(response, "doneAt")


async def test_complete_job_notifies_customers(
    session: AsyncSession, provider_client: AsyncClient, project: Project, customer: User
) -> None:
    job = await create_job(session, project)

    await post_completion(provider_client, job)

    assert await list_notification_kinds(session, customer) == ["job_completed"]


async def test_complete_job_returns_409_when_done(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project)

    response = await post_completion(provider_client, job)

    assert_error(response, 409, "invalid_state")


async def test_reopen_job_clears_done_at_and_increments_version(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project)

    response = await provider_client.post(f"/jobs/{job.id}/reopen", json={"version": 1})

    assert response.json().items() >= {"status": "todo", "doneAt": None, "version": 2}.items()


async def test_reopen_job_keeps_acceptance(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project, acceptance=JobAcceptance.ACCEPTED)

    response = await provider_client.post(f"/jobs/{job.id}/reopen", json={"version": 1})

    assert response.json()["acceptance"] == "accepted"


async def test_reopen_job_returns_409_when_not_done(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_job(session, project)

    response = await provider_client.post(f"/jobs/{job.id}/reopen", json={"version": 1})

    assert_error(response, 409, "invalid_state")
