from decimal import Decimal
from uuid import uuid4

import pytest
import time_machine
from httpx import AsyncClient
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.jobs.history import record_job_events
from app.models.job import Job, JobEvent, JobEventKind
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import post_answer, post_completion, publish_job
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_events


async def test_history_keeps_amount_at_each_creation_edit_and_answer(
    provider_client: AsyncClient, customer_client: AsyncClient, project: Project
) -> None:
    job_id = await publish_job(provider_client, project, amount="900.00")
    await customer_client.post(f"/jobs/{job_id}/reject", json={"version": 1})
    await provider_client.patch(f"/jobs/{job_id}", json={"version": 2, "amount": "700.00"})
    await customer_client.post(f"/jobs/{job_id}/accept", json={"version": 3})
    await provider_client.post(f"/jobs/{job_id}/complete", json={"version": 4})
    await provider_client.post(f"/jobs/{job_id}/reopen", json={"version": 5})

    events = await list_events(customer_client, job_id)

    assert [(event["kind"], event["amount"]) for event in events] == [
        ("created", "900.00"),
        ("rejected", "900.00"),
        ("edited", "700.00"),
        ("accepted", "700.00"),
        ("done", None),
        ("reopened", None),
    ]


async def test_history_keeps_reason_of_each_rejection(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
) -> None:
    job = await create_job(session, project)
    await customer_client.post(
        f"/jobs/{job.id}/reject", json={"version": 1, "reason": "Too costly"}
    )
    await provider_client.patch(f"/jobs/{job.id}", json={"version": 2, "amount": "70.00"})
    await customer_client.post(
        f"/jobs/{job.id}/reject", json={"version": 3, "reason": "Not needed"}
    )

    events = await list_events(provider_client, job.id)

    assert [event["reason"] for event in events] == ["Too costly", None, "Not needed"]


async def test_events_with_equal_time_keep_their_order(
    provider_client: AsyncClient, project: Project
) -> None:
    with time_machine.travel(get_current_time(), tick=False):
        job_id = await publish_job(provider_client, project, status="done")

    events = await list_events(provider_client, job_id)

    assert [event["kind"] for event in events] == ["created", "done"]


async def test_event_names_its_actor(
    session: AsyncSession, customer_client: AsyncClient, project: Project, customer: User
) -> None:
    job = await create_job(session, project)
    await customer_client.post(f"/jobs/{job.id}/accept", json={"version": 1})

    [event] = await list_events(customer_client, job.id)

    assert event["actor"] == {"id": str(customer.id), "displayName": customer.display_name}


async def test_event_of_deleted_account_has_null_actor(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
) -> None:
    job = await create_job(session, project)
    await customer_client.post(f"/jobs/{job.id}/accept", json={"version": 1})
    await customer_client.delete("/me")

    [event] = await list_events(provider_client, job.id)

    assert (event["kind"], event["actor"]) == ("accepted", None)


async def test_history_keeps_text_at_each_creation_edit_and_answer(
    provider_client: AsyncClient, customer_client: AsyncClient, project: Project
) -> None:
    job_id = await publish_job(
        provider_client, project, title="Sockets", description="Materials included"
    )
    await customer_client.post(f"/jobs/{job_id}/accept", json={"version": 1})
    edit = {"version": 2, "title": "Three sockets", "description": "Materials NOT included"}
    await provider_client.patch(f"/jobs/{job_id}", json=edit)
    await customer_client.post(f"/jobs/{job_id}/reject", json={"version": 3})
    await provider_client.post(f"/jobs/{job_id}/complete", json={"version": 4})

    events = await list_events(customer_client, job_id)

    assert [(event["kind"], event["title"], event["description"]) for event in events] == [
        ("created", "Sockets", "Materials included"),
        ("accepted", "Sockets", "Materials included"),
        ("edited", "Three sockets", "Materials NOT included"),
        ("rejected", "Three sockets", "Materials NOT included"),
        ("done", None, None),
    ]


async def test_history_keeps_the_chosen_completion_time_after_reopening(
    provider_client: AsyncClient, job: Job
) -> None:
    await post_completion(provider_client, job, doneAt="2025-01-05T10:00:00Z")
    await provider_client.post(f"/jobs/{job.id}/reopen", json={"version": 2})

    events = await list_events(provider_client, job.id)

    assert [event["doneAt"] for event in events] == ["2025-01-05T10:00:00Z", None]


async def test_each_snapshot_keeps_the_vat_rate_of_its_time(
    provider_client: AsyncClient, customer_client: AsyncClient, project: Project
) -> None:
    await provider_client.patch(f"/projects/{project.id}", json={"vatRate": "10"})
    job_id = await publish_job(provider_client, project)
    await customer_client.post(f"/jobs/{job_id}/accept", json={"version": 1})
    await provider_client.patch(f"/projects/{project.id}", json={"vatRate": "22"})
    await provider_client.patch(f"/jobs/{job_id}", json={"version": 2, "priority": "high"})

    events = await list_events(customer_client, job_id)

    assert [event["vatRate"] for event in events] == ["10.00", "10.00", "22.00"]


async def test_answer_through_the_api_has_the_app_channel(
    customer_client: AsyncClient, job: Job
) -> None:
    await post_answer(customer_client, job, "accept")

    [event] = await list_events(customer_client, job.id)

    assert event["answerChannel"] == "app"


async def test_events_of_500_jobs_are_returned_in_the_order_of_the_jobs(
    session: AsyncSession, provider: User, project: Project
) -> None:
    jobs = [Job(id=uuid4(), project_id=project.id, title=f"Job {index}") for index in range(500)]
    session.add_all(jobs)
    await session.flush()

    event_ids = await record_job_events(session, jobs, provider, JobEventKind.BILLING_APPROVED)

    title_by_event_id = dict((await session.exec(select(JobEvent.id, JobEvent.title))).all())
    assert [title_by_event_id[event_id] for event_id in event_ids] == [job.title for job in jobs]


@pytest.mark.parametrize(
    "kind",
    [JobEventKind.BILLING_APPROVED, JobEventKind.BILLING_DEFERRED, JobEventKind.BILLING_REJECTED],
)
async def test_answer_to_a_request_keeps_a_snapshot(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer: User,
    job: Job,
    kind: JobEventKind,
) -> None:
    await record_job_events(session, [job], customer, kind, vat_rate=Decimal(22))
    await session.commit()

    [event] = await list_events(provider_client, job.id)

    assert (event["title"], event["amount"], event["vatRate"]) == (job.title, "100.00", "22.00")
