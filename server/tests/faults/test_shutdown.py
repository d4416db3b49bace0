import asyncio
from contextlib import suppress
from pathlib import Path

import pytest
from httpx import AsyncClient, TransportError

from app.core.config import Settings
from app.factory import create_app
from app.models.job import Job
from tests.attachments.factories import start_upload
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.streamed_upload import put_streamed_content
from tests.notifications.events import ProjectEvents
from tests.notifications.fakes import BlockingMailer
from tests.support.server_fixtures import serve_app
from tests.support.server_process import run_server_process

MAX_SHUTDOWN_SECONDS = 30
SEND_START_TIMEOUT_SECONDS = 30


async def test_sigterm_ends_the_server_during_a_stalled_upload(
    provider_client: AsyncClient, job: Job, settings: Settings, tmp_path: Path
) -> None:
    attachment_id = await start_upload(provider_client, job)
    async with (
        run_server_process(settings, tmp_path, worker_count=1) as server,
        server.connect_client(provider_client) as client,
    ):

        async def terminate_server() -> None:
            # The worker answers this after it has started to read the upload.
            await client.get("/health")
            server.process.terminate()
            await asyncio.wait_for(server.process.wait(), MAX_SHUTDOWN_SECONDS)

        with suppress(TransportError):
            await put_streamed_content(client, attachment_id, terminate_server)

        assert "Application shutdown complete" in server.read_log()


async def test_shutdown_during_an_email_run_logs_no_error(
    settings: Settings,
    file_storage: InMemoryFileStorage,
    events: ProjectEvents,
    monkeypatch: pytest.MonkeyPatch,
    caplog: pytest.LogCaptureFixture,
) -> None:
    monkeypatch.setattr("app.scheduler.EMAIL_INTERVAL_SECONDS", 0.2)
    worker_settings = settings.model_copy(update={"notification_email_delay_seconds": 0})
    mailer = BlockingMailer()
    await events.create_job()

    async with serve_app(create_app(worker_settings, file_storage=file_storage, mailer=mailer)):
        await asyncio.wait_for(mailer.send_started.wait(), SEND_START_TIMEOUT_SECONDS)

    assert "raised an exception" not in caplog.text
