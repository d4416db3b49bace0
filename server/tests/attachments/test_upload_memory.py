"""Measures a worker process that runs the production entry point."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path

import psutil
import pytest
from httpx import AsyncClient

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.config import Settings
from app.jobs.models import Job
from tests.attachments.factories import upload_attachment
from tests.attachments.sample_media import build_large_video
from tests.support.network import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).parents[2]
MAX_WORKER_MEMORY_BYTES = 250_000_000
SAMPLE_INTERVAL_SECONDS = 0.005
REQUEST_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class Worker:
    process: psutil.Process
    base_url: str


@pytest.fixture
async def worker(settings: Settings, tmp_path: Path) -> AsyncIterator[Worker]:
    environment = {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "MAIL_FROM": settings.mail_from,
    }
    # The socket already listens, so requests wait in its backlog while the worker starts.
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        file_descriptor = server_socket.fileno()
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "app.main:app", "--fd", str(file_descriptor)),
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[file_descriptor],
        )
        port = server_socket.getsockname()[1]
        yield Worker(psutil.Process(process.pid), f"http://{LOOPBACK_HOST}:{port}")
        process.terminate()
        await process.wait()


async def test_worker_memory_stays_low_while_ten_25_mb_videos_upload(
    worker: Worker, owner_client: AsyncClient, job: Job
) -> None:
    video = build_large_video(MAX_ATTACHMENT_BYTES)
    peak_memory_bytes = 0

    async with AsyncClient(
        base_url=worker.base_url, headers=owner_client.headers, timeout=REQUEST_TIMEOUT_SECONDS
    ) as client:
        uploads = asyncio.gather(*(upload_attachment(client, job, video) for _ in range(10)))
        while not uploads.done():
            peak_memory_bytes = max(peak_memory_bytes, worker.process.memory_info().rss)
            await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)
        await uploads

    print(f"{peak_memory_bytes=}")  # noqa: T201 (`pytest -s` shows the measured figure)
    assert peak_memory_bytes < MAX_WORKER_MEMORY_BYTES
