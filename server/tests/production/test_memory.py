"""Measures the production entry point with a single worker, which receives every call."""

import asyncio
from collections.abc import AsyncIterator

import psutil
import pytest
from httpx import AsyncClient

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.core.config import Settings
from app.models.job import Job
from app.models.project import Project
from tests.attachments.factories import put_content, start_upload, upload_attachment
from tests.attachments.sample_media import build_image, build_large_video, encode_image
from tests.support.assertions import assert_error
from tests.support.server_process import ServerProcess, run_server_process

MAX_MEMORY_BYTES = 250_000_000
MAX_ERROR_BYTES = 10_000
SAMPLE_INTERVAL_SECONDS = 0.02
# Both nearly fill MAX_JSON_BODY_BYTES.
INVALID_ITEMS = [{}] * 40_000
UNKNOWN_KEYS = {f"{index:x}": 0 for index in range(14_000)}


@pytest.fixture(scope="module")
async def worker(
    settings: Settings, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[ServerProcess]:
    log_directory = tmp_path_factory.mktemp("logs")
    async with run_server_process(settings, log_directory, worker_count=1) as server:
        yield server


async def measure_peak_memory_bytes(worker: ServerProcess, calls: asyncio.Future) -> int:
    """Return the peak of the worker or of its converter process, until `calls` ends."""
    worker_process = psutil.Process(worker.process.pid)
    peak_memory_bytes = 0
    while not calls.done():
        for process in (worker_process, *worker_process.children()):
            peak_memory_bytes = max(peak_memory_bytes, process.memory_info().rss)
        await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)
    return peak_memory_bytes


@pytest.fixture
async def client(worker: ServerProcess, provider_client: AsyncClient) -> AsyncIterator[AsyncClient]:
    async with worker.connect_client(provider_client) as client:
        yield client


async def test_memory_stays_low_while_ten_25_mb_videos_upload(
    worker: ServerProcess, client: AsyncClient, job: Job
) -> None:
    video = build_large_video(MAX_ATTACHMENT_BYTES)

    uploads = asyncio.gather(*(upload_attachment(client, job, video) for _ in range(10)))

    assert await measure_peak_memory_bytes(worker, uploads) < MAX_MEMORY_BYTES
    assert len(uploads.result()) == 10


@pytest.mark.parametrize(
    ("pillow_format", "size", "save_options", "expected_status"),
    [
        ("JPEG", (10_000, 8000), {}, 204),
        ("JPEG", (10_000, 8000), {"progressive": True}, 413),
        ("JPEG", (6000, 4000), {"progressive": True, "subsampling": "4:4:4"}, 204),
        ("PNG", (8000, 4000), {"compress_level": 1}, 204),
        ("WEBP", (4000, 3250), {"method": 0}, 204),
        ("WEBP", (4000, 3251), {"method": 0}, 413),
    ],
    ids=str,
)
async def test_memory_stays_low_while_a_large_photo_uploads(
    worker: ServerProcess,
    client: AsyncClient,
    job: Job,
    pillow_format: str,
    size: tuple[int, int],
    save_options: dict[str, object],
    expected_status: int,
) -> None:
    photo = encode_image(build_image(*size), pillow_format, **save_options)

    upload = asyncio.create_task(put_content(client, await start_upload(client, job), photo))

    assert await measure_peak_memory_bytes(worker, upload) < MAX_MEMORY_BYTES
    assert upload.result().status_code == expected_status


@pytest.mark.parametrize(
    ("path_template", "body"),
    [
        ("/projects/{id}/billing-requests", {"jobIds": INVALID_ITEMS}),
        ("/projects/{id}/billing-requests", {"jobVersions": UNKNOWN_KEYS}),
        ("/projects/{id}/jobs", {"priceItems": INVALID_ITEMS}),
        ("/notifications/read", {"ids": INVALID_ITEMS}),
        ("/notifications/read", UNKNOWN_KEYS),
    ],
)
async def test_large_invalid_bodies_get_small_errors_in_little_memory(
    worker: ServerProcess,
    client: AsyncClient,
    project: Project,
    path_template: str,
    body: dict[str, object],
) -> None:
    path = path_template.format(id=project.id)

    calls = asyncio.gather(*(client.post(path, json=body) for _ in range(16)))

    assert await measure_peak_memory_bytes(worker, calls) < MAX_MEMORY_BYTES
    for response in calls.result():
        assert_error(response, 422, "validation_failed")
        assert len(response.content) < MAX_ERROR_BYTES
