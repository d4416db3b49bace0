import time_machine
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import publish_job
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
