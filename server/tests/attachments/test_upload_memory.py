"""Measures the production entry point with a single worker, which receives every upload."""

import asyncio
import socket
import sys
from collections.abc import AsyncIterator
from dataclasses import dataclass

import psutil
import pytest
from httpx import AsyncClient

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.core.config import Settings
from app.models.job import Job
from dev.databases import SERVER_DIRECTORY
from dev.smtp_catcher import LOOPBACK_HOST
from tests.attachments.factories import upload_attachment
from tests.attachments.sample_media import build_large_video, build_picture, encode_picture
from tests.support.server_process import REQUEST_TIMEOUT_SECONDS, build_environment

MAX_WORKER_MEMORY_BYTES = 250_000_000
SAMPLE_INTERVAL_SECONDS = 0.005


@dataclass(frozen=True)
class Worker:
    process: psutil.Process
    base_url: str


@pytest.fixture
async def worker(settings: Settings) -> AsyncIterator[Worker]:
    # The socket already listens, so requests wait in its backlog while the worker starts.
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        file_descriptor = server_socket.fileno()
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "app.main:app", "--fd", str(file_descriptor)),
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[file_descriptor],
        )
        port = server_socket.getsockname()[1]
        yield Worker(psutil.Process(process.pid), f"http://{LOOPBACK_HOST}:{port}")
        process.terminate()
        await process.wait()


async def measure_peak_memory_bytes(
    worker: Worker, provider_client: AsyncClient, job: Job, contents: list[bytes]
) -> int:
    """Upload all of `contents` concurrently."""
    peak_memory_bytes = 0

    async with AsyncClient(
        base_url=worker.base_url, headers=provider_client.headers, timeout=REQUEST_TIMEOUT_SECONDS
    ) as client:
        uploads = asyncio.gather(*(upload_attachment(client, job, content) for content in contents))
        while not uploads.done():
            peak_memory_bytes = max(peak_memory_bytes, worker.process.memory_info().rss)
            await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)
        await uploads
    return peak_memory_bytes


async def test_worker_memory_stays_low_while_ten_25_mb_videos_upload(
    worker: Worker, provider_client: AsyncClient, job: Job
) -> None:
    videos = [build_large_video(MAX_ATTACHMENT_BYTES)] * 10

    peak_memory_bytes = await measure_peak_memory_bytes(worker, provider_client, job, videos)

    assert peak_memory_bytes < MAX_WORKER_MEMORY_BYTES


async def test_worker_memory_stays_low_while_an_80_megapixel_jpeg_uploads(
    worker: Worker, provider_client: AsyncClient, job: Job
) -> None:
    photo = encode_picture(build_picture(10_000, 8000), "JPEG")

    peak_memory_bytes = await measure_peak_memory_bytes(worker, provider_client, job, [photo])

    assert peak_memory_bytes < MAX_WORKER_MEMORY_BYTES
