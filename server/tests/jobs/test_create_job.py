import asyncio
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.jobs.calls import post_job
from tests.jobs.factories import create_job
from tests.jobs.inspection import list_notification_kinds
from tests.support.assertions import assert_error
from tests.support.database import count_rows, dump_all_rows
from tests.support.factories import create_project


async def test_create_job_returns_sent_values(
    provider_client: AsyncClient, project: Project
) -> None:
    fields = {
        "title": "Oven line",
        "description": "6 mm² cable",
        "priority": "high",
        "amount": "680.00",
    }

    response = await post_job(provider_client, project, **fields)

    assert response.status_code == 201
    assert response.json().items() >= fields.items()


async def test_create_job_applies_defaults(provider_client: AsyncClient, project: Project) -> None:
    response = await post_job(provider_client, project)

    expected = {
        "description": "",
        "priority": "normal",
        "amount": None,
        "status": "todo",
        "acceptance": "pending",
        "doneAt": None,
        "version": 1,
    }
    assert response.json().items() >= expected.items()


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("is_billable", [True, False])
@pytest.mark.parametrize("status", ["todo", "done"])
async def test_create_job_returns_same_resource_as_get(
    provider_client: AsyncClient, project: Project, status: str, is_billable: bool
) -> None:
    fields = {"status": status, "amount": "12.5", "isBillable": is_billable}

    job = (await post_job(provider_client, project, **fields)).json()

    assert (await provider_client.get(f"/jobs/{job['id']}")).json() == job


async def test_create_job_keeps_zero_amount(provider_client: AsyncClient, project: Project) -> None:
    response = await post_job(provider_client, project, amount="0")

    assert response.json()["amount"] == "0.00"


async def test_create_job_notifies_customers(
    session: AsyncSession, provider_client: AsyncClient, project: Project, customer: User
) -> None:
    await post_job(provider_client, project)

    assert await list_notification_kinds(session, customer) == ["job_created"]


async def test_job_published_as_done_is_eligible(
    provider_client: AsyncClient, project: Project
) -> None:
    job = (await post_job(provider_client, project, status="done")).json()

    assert job["doneAt"] == job["createdAt"]
    assert job["billingStatus"] == "eligible"


async def test_job_published_as_done_sends_one_notification(
    session: AsyncSession, provider_client: AsyncClient, project: Project, customer: User
) -> None:
    await post_job(provider_client, project, status="done")

    assert await list_notification_kinds(session, customer) == ["job_created"]


async def test_archived_project_takes_no_new_job(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    archived_project = await create_project(session, provider, archived=True)

    response = await post_job(provider_client, archived_project)

    assert_error(response, 409, "project_archived")
    assert await count_rows(session, Job) == 0


async def test_retry_returns_stored_job_whatever_its_content(
    provider_client: AsyncClient, project: Project
) -> None:
    job = (await post_job(provider_client, project)).json()

    response = await post_job(provider_client, project, id=job["id"], title="Changed title")

    assert response.status_code == 201
    assert response.json() == job


@pytest.mark.usefixtures("customer")
async def test_retry_changes_no_row(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = (await post_job(provider_client, project)).json()
    rows_before_retry = await dump_all_rows(session)

    (await post_job(provider_client, project, id=job["id"])).raise_for_status()

    assert await dump_all_rows(session) == rows_before_retry


async def test_concurrent_retries_publish_once(
    session: AsyncSession, provider_client: AsyncClient, project: Project, customer: User
) -> None:
    job_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_job(provider_client, project, id=job_id) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert await list_notification_kinds(session, customer) == ["job_created"]


async def test_retry_succeeds_after_project_is_archived(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    archived_project = await create_project(session, provider, archived=True)
    job = await create_job(session, archived_project)

    response = await post_job(provider_client, archived_project, id=str(job.id))

    assert response.status_code == 201


async def test_create_job_returns_409_for_id_of_another_project(
    session: AsyncSession, provider_client: AsyncClient, project: Project, non_member: User
) -> None:
    other_job = await create_job(session, await create_project(session, non_member))

    response = await post_job(provider_client, project, id=str(other_job.id))

    assert_error(response, 409, "id_conflict")
