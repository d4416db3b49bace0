"""Sends concurrent calls to two production workers."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator, Awaitable, Iterable
from uuid import uuid4

import pytest
from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.models.attachment import AttachmentState
from app.models.job import Job
from app.models.project import Project
from app.models.sign_in import SignInCode
from app.models.user import User
from tests.attachments.factories import create_attachments
from tests.auth.sign_in import EMAIL, INCORRECT_CODE, post_code_request, verify_code
from tests.billing.calls import post_request
from tests.jobs.factories import create_done_job
from tests.members.factories import create_invites, post_invite, record_invite_emails
from tests.support.factories import create_project
from tests.support.server_process import ServerProcess


@pytest.fixture
async def client(
    server_process: ServerProcess, provider_client: AsyncClient
) -> AsyncIterator[AsyncClient]:
    async with server_process.connect_client(provider_client) as client:
        yield client


async def count_statuses(calls: Iterable[Awaitable[Response]]) -> Counter[int]:
    return Counter(response.status_code for response in await asyncio.gather(*calls))


async def test_address_gets_5_codes(client: AsyncClient) -> None:
    statuses = await count_statuses(post_code_request(client) for _ in range(20))

    assert statuses == {204: 5, 429: 15}


async def test_ip_gets_30_codes(client: AsyncClient) -> None:
    emails = [f"{index}@example.com" for index in range(40)]

    statuses = await count_statuses(post_code_request(client, email) for email in emails)

    assert statuses == {204: 30, 429: 10}


async def test_code_is_compared_5_times(client: AsyncClient, session: AsyncSession) -> None:
    await post_code_request(client)

    await asyncio.gather(*(verify_code(client, INCORRECT_CODE) for _ in range(20)))

    assert (await session.get_one(SignInCode, EMAIL)).failed_attempt_count == 5


async def test_project_gets_100_members(
    client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    await create_invites(session, project, 95)
    emails = [f"{index}@example.com" for index in range(20)]

    statuses = await count_statuses(post_invite(client, project, email) for email in emails)

    assert statuses == {201: 5, 409: 15}


async def test_address_is_invited_once(client: AsyncClient, project: Project) -> None:
    statuses = await count_statuses(post_invite(client, project, EMAIL) for _ in range(10))

    assert statuses == {201: 1, 409: 9}


async def test_provider_sends_100_invite_emails_across_projects(
    client: AsyncClient, session: AsyncSession, settings: Settings, provider: User
) -> None:
    await record_invite_emails(session, settings, provider, 95)
    projects = [await create_project(session, provider) for _ in range(20)]

    statuses = await count_statuses(post_invite(client, project, EMAIL) for project in projects)

    assert statuses == {201: 5, 429: 15}


async def test_job_gets_10_attachments(
    client: AsyncClient, session: AsyncSession, provider: User, job: Job
) -> None:
    uploads = await create_attachments(session, job, provider, 20, state=AttachmentState.UPLOADING)

    statuses = await count_statuses(
        client.post(f"/attachments/{upload.id}/confirm") for upload in uploads
    )

    assert statuses == {200: 10, 409: 10}


@pytest.mark.usefixtures("customer")
async def test_request_gets_one_reminder(
    client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    response = await post_request(client, project, [await create_done_job(session, project)])
    path = f"/billing-requests/{response.json()['id']}/remind"

    statuses = await count_statuses(client.post(path) for _ in range(10))

    assert statuses == {200: 1, 429: 9}


@pytest.mark.usefixtures("customer")
async def test_200_simultaneous_connections_all_succeed(client: AsyncClient, job: Job) -> None:
    calls = []
    for _ in range(50):
        new_id = str(uuid4())
        calls += [
            client.get("/projects"),
            client.get("/jobs", params={"projectId": str(job.project_id)}),
            client.post(f"/jobs/{job.id}/comments", json={"id": new_id, "body": "Thanks"}),
            client.post(f"/projects/{job.project_id}/jobs", json={"id": new_id, "title": "Lights"}),
        ]

    assert await count_statuses(calls) == {200: 100, 201: 100}
