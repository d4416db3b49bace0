import asyncio
from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.database import POOL_TIMEOUT_SECONDS
from app.factory import create_app
from app.mail.smtp import SmtpMailer
from app.models.job import Job
from app.models.project import Project
from app.storage.file_storage import FileStorage
from tests.faults.database_proxy import DatabaseProxy
from tests.jobs.calls import JOB_TITLE, post_job
from tests.notifications.sockets import (
    get_token,
    open_ready_socket,
    receive_frame_of_type,
    receive_push_title,
)
from tests.support.app_fixtures import build_client
from tests.support.assertions import assert_error
from tests.support.database import POOL_SIZE, count_rows, listen_to_engine
from tests.support.server_fixtures import LiveServer, serve_app

MAX_REFUSAL_SECONDS = POOL_TIMEOUT_SECONDS / 2


@pytest.fixture
async def proxy(database_url: str) -> AsyncIterator[DatabaseProxy]:
    proxy = DatabaseProxy(database_url)
    await proxy.start_listening()
    yield proxy
    proxy.stop_listening()


@pytest.fixture
async def proxied_server(
    proxy: DatabaseProxy, settings: Settings, file_storage: FileStorage
) -> AsyncIterator[LiveServer]:
    proxied_settings = settings.model_copy(update={"database_url": proxy.database_url})
    app = create_app(proxied_settings, file_storage=file_storage, mailer=SmtpMailer(settings))
    async with serve_app(app) as server:
        yield server


@pytest.fixture
async def client(provider_client: AsyncClient, proxied_server: LiveServer) -> AsyncClient:
    """The provider's client of the proxied server, whose pool holds an open connection."""
    client = build_client(proxied_server.app, get_token(provider_client))
    (await client.get("/health")).raise_for_status()
    return client


@pytest.mark.parametrize("path", ["/health", "/projects"])
async def test_concurrent_calls_get_quick_503_during_outage(
    client: AsyncClient, proxy: DatabaseProxy, path: str
) -> None:
    proxy.stop_listening()

    async with asyncio.timeout(MAX_REFUSAL_SECONDS):
        responses = await asyncio.gather(*(client.get(path) for _ in range(30)))

    for response in responses:
        assert_error(response, 503, "database_unavailable")


async def test_concurrent_calls_get_quick_503_from_worker_that_never_connected(
    proxy: DatabaseProxy, proxied_server: LiveServer
) -> None:
    client = build_client(proxied_server.app)
    proxy.stop_listening()

    async with asyncio.timeout(MAX_REFUSAL_SECONDS):
        responses = await asyncio.gather(*(client.get("/health") for _ in range(3 * POOL_SIZE)))

    for response in responses:
        assert_error(response, 503, "database_unavailable")


async def test_first_call_after_outage_succeeds(client: AsyncClient, proxy: DatabaseProxy) -> None:
    proxy.stop_listening()
    await proxy.start_listening()

    response = await client.get("/projects")

    assert response.status_code == 200


async def test_pushes_resume_after_outage(
    client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    proxy: DatabaseProxy,
    proxied_server: LiveServer,
) -> None:
    await customer_client.put("/me/device", json={"pushToken": "installation", "platform": "ios"})
    async with open_ready_socket(proxied_server, customer_client) as socket:
        proxy.stop_listening()
        await proxy.start_listening()
        # The listener sends `ready` again once it has reconnected.
        await receive_frame_of_type(socket, "ready")

        await post_job(client, project)

        assert await receive_push_title(socket) == f"New job: {JOB_TITLE}"


async def test_write_is_not_acknowledged_when_commit_fails(
    client: AsyncClient,
    session: AsyncSession,
    project: Project,
    proxy: DatabaseProxy,
    proxied_server: LiveServer,
) -> None:
    with listen_to_engine(proxied_server.app, "commit", lambda **_: proxy.stop_listening()):
        response = await post_job(client, project)

    assert_error(response, 503, "database_unavailable")
    assert await count_rows(session, Job) == 0


async def test_failed_statement_is_logged_without_its_parameters(
    client: AsyncClient,
    project: Project,
    proxy: DatabaseProxy,
    proxied_server: LiveServer,
    caplog: pytest.LogCaptureFixture,
) -> None:
    def disconnect_at_job_insert(statement: str, **_arguments: object) -> None:
        if "INSERT INTO job " in statement:
            proxy.stop_listening()

    with listen_to_engine(proxied_server.app, "before_cursor_execute", disconnect_at_job_insert):
        await post_job(client, project)

    assert "INSERT INTO job " in caplog.text
    assert JOB_TITLE not in caplog.text
