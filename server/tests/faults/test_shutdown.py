import asyncio
from contextlib import suppress
from pathlib import Path

from httpx import AsyncClient, TransportError

from app.core.config import Settings
from app.models.job import Job
from tests.attachments.factories import start_upload
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.server_process import run_server_process

MAX_SHUTDOWN_SECONDS = 30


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
