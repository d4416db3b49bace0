import asyncio
from collections.abc import AsyncIterator
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from app.core.config import Settings
from app.mail.smtp import SmtpMailer
from app.models.project import Project
from dev.smtp_catcher import LOOPBACK_HOST
from tests.auth.sign_in import post_code_request
from tests.members.factories import post_invite
from tests.support.database import POOL_SIZE
from tests.support.polling import wait_until

SMTP_TIMEOUT_SECONDS = 60


@pytest.fixture
async def hanging_calls(
    app: FastAPI, settings: Settings, provider_client: AsyncClient, project: Project
) -> AsyncIterator[list[asyncio.Task]]:
    """Twice as many calls as pooled connections, all waiting for the greeting of an SMTP server."""
    writers: list[asyncio.StreamWriter] = []
    server = await asyncio.start_server(lambda _, writer: writers.append(writer), LOOPBACK_HOST)
    smtp_settings = settings.model_copy(update={"smtp_port": server.sockets[0].getsockname()[1]})
    app.state.mailer = SmtpMailer(smtp_settings, SMTP_TIMEOUT_SECONDS)
    calls = []
    for index in range(POOL_SIZE):
        email = f"{index}@example.com"
        calls.append(asyncio.create_task(post_code_request(provider_client, email)))
        calls.append(asyncio.create_task(post_invite(provider_client, project, email)))

    async def are_all_calls_connected() -> bool:
        return len(writers) == len(calls)

    await wait_until(are_all_calls_connected)
    yield calls
    server.close()
    for writer in writers:
        writer.close()
    await asyncio.gather(*calls)


@pytest.mark.usefixtures("hanging_calls")
async def test_hanging_smtp_holds_no_database_connection(app: FastAPI) -> None:
    assert app.state.engine.pool.checkedout() == 0


async def test_hanging_smtp_does_not_block_writes_in_the_same_project(
    provider_client: AsyncClient, project: Project, hanging_calls: list[asyncio.Task]
) -> None:
    body = {"id": str(uuid4()), "title": "Replace the fuse box"}

    response = await provider_client.post(f"/projects/{project.id}/jobs", json=body)

    assert response.status_code == 201
    assert not any(call.done() for call in hanging_calls)
