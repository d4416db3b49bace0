import asyncio
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import upload_attachment
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.auth.sign_in import post_code_request
from tests.comments.factories import create_comment
from tests.jobs.factories import create_done_job, create_job_with_billing_status
from tests.notifications.events import list_notification_titles
from tests.support.database import dump_all_rows
from tests.support.factories import create_invite, create_project


@pytest.fixture
async def customer_contributions(
    customer_client: AsyncClient, session: AsyncSession, customer: User, job: Job
) -> None:
    await create_comment(session, job, customer)
    await upload_attachment(customer_client, job)
    (await customer_client.put(f"/jobs/{job.id}/like")).raise_for_status()
    (await customer_client.post(f"/jobs/{job.id}/accept", json={"version": 1})).raise_for_status()


@pytest.mark.usefixtures("customer_contributions")
async def test_delete_provider_deletes_every_row_of_the_projects(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    for billing_status in BillingStatus:
        await create_job_with_billing_status(session, project, billing_status)

    await provider_client.delete("/me")

    row_counts = {name: len(rows) for name, rows in (await dump_all_rows(session)).items() if rows}
    assert row_counts == {"user_account": 1, "session_token": 1}


@pytest.mark.usefixtures("customer_contributions")
async def test_delete_provider_deletes_files_of_the_projects(
    provider_client: AsyncClient, file_storage: InMemoryFileStorage
) -> None:
    await provider_client.delete("/me")

    assert file_storage.files == {}


async def test_delete_customer_deletes_only_own_files(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    job: Job,
    file_storage: InMemoryFileStorage,
) -> None:
    await upload_attachment(provider_client, job)
    provider_file_keys = set(file_storage.files)
    await upload_attachment(customer_client, job)

    await customer_client.delete("/me")

    assert set(file_storage.files) == provider_file_keys


@pytest.mark.usefixtures("customer_contributions")
async def test_delete_customer_deletes_comments_likes_and_attachments(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await customer_client.delete("/me")

    body = (await provider_client.get(f"/jobs/{job.id}")).json()
    assert (body["commentCount"], body["likeCount"], body["attachments"]) == (0, 0, [])


@pytest.mark.usefixtures("customer_contributions")
async def test_delete_customer_keeps_job_answer_without_actor(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await customer_client.delete("/me")

    events = (await provider_client.get(f"/jobs/{job.id}/events")).json()
    assert [(event["kind"], event["actor"]) for event in events] == [("accepted", None)]


async def test_delete_customer_keeps_billing_answer_without_actor(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    session: AsyncSession,
    project: Project,
) -> None:
    request_id = str(uuid4())
    job_ids = [str((await create_done_job(session, project)).id)]
    await provider_client.post(
        f"/projects/{project.id}/billing-requests", json={"id": request_id, "jobIds": job_ids}
    )
    await customer_client.post(f"/billing-requests/{request_id}/approve", json={"jobIds": job_ids})

    await customer_client.delete("/me")

    body = (await provider_client.get(f"/billing-requests/{request_id}")).json()
    assert (body["state"], body["answeredBy"]) == ("accepted", None)


@pytest.mark.usefixtures("customer_contributions")
async def test_delete_account_leaves_no_name_or_address_in_any_row(
    customer_client: AsyncClient, session: AsyncSession, provider: User, customer: User
) -> None:
    await create_invite(session, await create_project(session, provider), customer.email)
    await post_code_request(customer_client, customer.email)

    await customer_client.delete("/me")

    database_text = str(await dump_all_rows(session))
    assert customer.email not in database_text
    assert customer.display_name not in database_text


async def test_delete_account_succeeds_alongside_concurrent_writes(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    comments_path = f"/jobs/{job.id}/comments"

    deletion, *writes = await asyncio.gather(
        customer_client.delete("/me"),
        customer_client.post(comments_path, json={"id": str(uuid4()), "body": "Thanks"}),
        customer_client.post("/projects", json={"id": str(uuid4()), "name": "Garden"}),
        customer_client.patch("/me", json={"displayName": "Giulia"}),
        provider_client.post(comments_path, json={"id": str(uuid4()), "body": "Done"}),
    )

    assert deletion.status_code == 204
    assert {write.status_code for write in writes} <= {200, 201, 401, 403, 404}


async def test_delete_customer_deletes_notifications_of_own_likes(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    (await customer_client.put(f"/jobs/{job.id}/like")).raise_for_status()

    await customer_client.delete("/me")

    assert await list_notification_titles(provider_client) == []
