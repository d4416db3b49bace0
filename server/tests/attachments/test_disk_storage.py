import asyncio
from io import BytesIO
from pathlib import Path

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attachment import FileTombstone
from app.models.job import Job
from app.storage.availability import initialize_storage
from app.storage.file_storage import DiskFileStorage
from tests.attachments.factories import list_files, put_content, start_upload, upload_attachment
from tests.support.assertions import assert_error
from tests.support.database import count_rows


@pytest.fixture
async def attachment_path(media_directory: Path, provider_client: AsyncClient, job: Job) -> str:  # noqa: ARG001 (the upload must go to disk)
    return f"/attachments/{await upload_attachment(provider_client, job)}"


@pytest.fixture
def unmounted_volume(media_directory: Path, attachment_path: str) -> Path:  # noqa: ARG001 (the volume must hold a file)
    """Leave `media_directory` as an empty mount point, and return where its files are."""
    volume = media_directory.rename(media_directory.with_name("volume"))
    media_directory.mkdir()
    return volume


async def test_delete_files_deletes_only_the_keys_with_a_given_prefix(
    media_directory: Path,
) -> None:
    storage = DiskFileStorage(media_directory)
    for key in ("ab1.content", "ab1.thumbnail", "ab2.content"):
        await storage.save_file(key, BytesIO(b"photo"))

    await storage.delete_files(["ab1", "cd3"])

    assert [path.name for path in list_files(media_directory)] == ["ab2.content"]


@pytest.mark.usefixtures("unmounted_volume")
async def test_health_returns_503_without_the_volume(anonymous_client: AsyncClient) -> None:
    assert_error(await anonymous_client.get("/health"), 503, "storage_unavailable")


@pytest.mark.usefixtures("unmounted_volume")
async def test_start_without_the_volume_leaves_the_storage_unavailable(
    app: FastAPI, anonymous_client: AsyncClient
) -> None:
    await initialize_storage(app.state.session_factory, app.state.file_storage)

    assert_error(await anonymous_client.get("/health"), 503, "storage_unavailable")


@pytest.mark.usefixtures("unmounted_volume")
async def test_upload_without_the_volume_stores_nothing(
    provider_client: AsyncClient, job: Job, media_directory: Path
) -> None:
    response = await put_content(provider_client, await start_upload(provider_client, job))

    assert_error(response, 503, "storage_unavailable")
    assert list_files(media_directory) == []


@pytest.mark.usefixtures("unmounted_volume")
async def test_download_without_the_volume_returns_503(
    provider_client: AsyncClient, attachment_path: str
) -> None:
    response = await provider_client.get(f"{attachment_path}/content")

    assert_error(response, 503, "storage_unavailable")


@pytest.mark.usefixtures("unmounted_volume")
async def test_deletion_without_the_volume_keeps_its_tombstone(
    provider_client: AsyncClient, session: AsyncSession, attachment_path: str
) -> None:
    await provider_client.delete(attachment_path)

    assert await count_rows(session, FileTombstone) == 1


async def test_remounted_volume_needs_no_restart(
    anonymous_client: AsyncClient, media_directory: Path, unmounted_volume: Path
) -> None:
    await asyncio.to_thread(unmounted_volume.replace, media_directory)

    assert (await anonymous_client.get("/health")).status_code == 200
