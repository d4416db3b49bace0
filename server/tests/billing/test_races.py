import asyncio
from collections.abc import Coroutine
from uuid import uuid4

import pytest
from httpx import AsyncClient, Response
from sqlmodel import text

from app.core.database import SessionFactory
from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import (
    Json,
    fetch_billing_statuses,
    fetch_notification_kinds,
    fetch_request,
    post_approval,
    post_cancellation,
    post_invoice,
    post_rejection,
    post_request,
)
from tests.support.assertions import assert_error
from tests.support.polling import wait_until

PendingCall = Coroutine[None, None, Response]

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def race_calls(
    session_factory: SessionFactory, project: Project, *calls: PendingCall
) -> list[Response]:
    """Run `calls` in overlapping transactions that take the project lock in the given order.

    A third transaction holds the lock until every call has begun and waits for it.
    """
    tasks: list[asyncio.Task[Response]] = []

    async def are_all_calls_blocked() -> bool:
        async with session_factory() as session:
            return await session.scalar(COUNT_LOCK_WAITERS) == len(tasks)

    async with session_factory() as blocking_session:
        await blocking_session.get_one(Project, project.id, with_for_update=True)
        for call in calls:
            tasks.append(asyncio.create_task(call))
            await wait_until(are_all_calls_blocked)
    return await asyncio.gather(*tasks)


def post_reopen(client: AsyncClient, job: Job) -> PendingCall:
    return client.post(f"/jobs/{job.id}/reopen", json={"version": job.version})


@pytest.mark.usefixtures("customer")
async def test_first_of_two_overlapping_requests_wins(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_request(provider_client, project, done_jobs[:2]),
        post_request(provider_client, project, done_jobs[1:]),
    )

    assert winner.status_code == 201
    assert_error(loser, 409, "job_not_eligible")
    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["requested", "requested", "eligible"]


async def test_first_of_two_overlapping_links_wins(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_invoice(provider_client, project, done_jobs[:2], externalNumber="1"),
        post_invoice(provider_client, project, done_jobs[1:], externalNumber="2"),
    )

    assert winner.status_code == 201
    assert_error(loser, 409, "job_not_eligible")
    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["invoiced", "invoiced", "eligible"]


@pytest.mark.usefixtures("customer")
async def test_request_wins_against_overlapping_link(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_request(provider_client, project, done_jobs[:2]),
        post_invoice(provider_client, project, done_jobs[1:]),
    )

    assert winner.status_code == 201
    assert_error(loser, 409, "job_not_eligible")


async def test_link_wins_against_reopen(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    job = done_jobs[0]

    winner, loser = await race_calls(
        session_factory,
        project,
        post_invoice(provider_client, project, [job]),
        post_reopen(provider_client, job),
    )

    assert winner.status_code == 201
    assert_error(loser, 409, "version_conflict")
    assert await fetch_billing_statuses(provider_client, [job]) == ["invoiced"]


async def test_reopen_wins_against_link(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    job = done_jobs[0]

    winner, loser = await race_calls(
        session_factory,
        project,
        post_reopen(provider_client, job),
        post_invoice(provider_client, project, [job]),
    )

    assert winner.status_code == 200
    assert_error(loser, 409, "job_not_eligible")
    assert await fetch_billing_statuses(provider_client, [job]) == ["not_done"]


async def test_first_of_two_answers_wins(
    session_factory: SessionFactory,
    customer_client: AsyncClient,
    second_customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_approval(customer_client, pending_request, done_jobs[:2]),
        post_rejection(second_customer_client, pending_request),
    )

    assert winner.status_code == 200
    assert_error(loser, 409, "invalid_state")
    assert await fetch_request(second_customer_client, pending_request) == winner.json()


async def test_cancel_wins_against_approval(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_cancellation(provider_client, pending_request),
        post_approval(customer_client, pending_request, done_jobs),
    )

    assert winner.status_code == 200
    assert_error(loser, 409, "invalid_state")
    assert await fetch_billing_statuses(provider_client, done_jobs) == ["eligible"] * 3


async def test_rejection_wins_against_cancel(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    pending_request: Json,
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_rejection(customer_client, pending_request),
        post_cancellation(provider_client, pending_request),
    )

    assert winner.status_code == 200
    assert_error(loser, 409, "invalid_state")


async def test_approval_wins_against_cancel_of_pending_request(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    winner, loser = await race_calls(
        session_factory,
        project,
        post_approval(customer_client, pending_request, done_jobs),
        post_cancellation(provider_client, pending_request, expectedState="pending"),
    )

    assert winner.status_code == 200
    assert_error(loser, 409, "invalid_state")
    assert await fetch_billing_statuses(provider_client, done_jobs) == ["approved"] * 3


async def test_concurrent_retries_store_one_request(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    request_id = str(uuid4())

    responses = await race_calls(
        session_factory,
        project,
        post_request(provider_client, project, done_jobs, id=request_id),
        post_request(provider_client, project, done_jobs, id=request_id),
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert await fetch_notification_kinds(customer_client) == ["billing_requested"]


async def test_second_of_two_unlinks_returns_404(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    invoice = (await post_invoice(provider_client, project, done_jobs)).json()
    path = f"/invoices/{invoice['id']}"

    winner, loser = await race_calls(
        session_factory, project, provider_client.delete(path), provider_client.delete(path)
    )

    assert winner.status_code == 204
    assert_error(loser, 404, "not_found")
