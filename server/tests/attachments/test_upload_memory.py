"""Measures the production entry point with a single worker, which receives every upload."""

import asyncio
from collections.abc import AsyncIterator

import psutil
import pytest
from httpx import AsyncClient

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.core.config import Settings
from app.models.job import Job
from tests.attachments.factories import upload_attachment
from tests.attachments.sample_media import build_image, build_large_video, encode_image
from tests.support.server_process import ServerProcess, run_server_process

MAX_WORKER_MEMORY_BYTES = 250_000_000
SAMPLE_INTERVAL_SECONDS = 0.005


@pytest.fixture(scope="module")
async def worker(
    settings: Settings, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[ServerProcess]:
    log_directory = tmp_path_factory.mktemp("logs")
    async with run_server_process(settings, log_directory, worker_count=1) as server:
        yield server


async def measure_peak_memory_bytes(
    worker: ServerProcess, provider_client: AsyncClient, job: Job, contents: list[bytes]
) -> int:
    """Upload all of `contents` concurrently."""
    process = psutil.Process(worker.list_worker_pids()[0])
    peak_memory_bytes = 0

    async with worker.connect_client(provider_client) as client:
        uploads = asyncio.gather(*(upload_attachment(client, job, content) for content in contents))
        while not uploads.done():
            peak_memory_bytes = max(peak_memory_bytes, process.memory_info().rss)
            await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)
        await uploads
    return peak_memory_bytes


async def test_worker_memory_stays_low_while_ten_25_mb_videos_upload(
    worker: ServerProcess, provider_client: AsyncClient, job: Job
) -> None:
    videos = [build_large_video(MAX_ATTACHMENT_BYTES)] * 10

    peak_memory_bytes = await measure_peak_memory_bytes(worker, provider_client, job, videos)

    assert peak_memory_bytes < MAX_WORKER_MEMORY_BYTES


async def test_worker_memory_stays_low_while_an_80_megapixel_jpeg_uploads(
    worker: ServerProcess, provider_client: AsyncClient, job: Job
) -> None:
    photo = encode_image(build_image(10_000, 8000), "JPEG")

    peak_memory_bytes = await measure_peak_memory_bytes(worker, provider_client, job, [photo])

    assert peak_memory_bytes < MAX_WORKER_MEMORY_BYTES
