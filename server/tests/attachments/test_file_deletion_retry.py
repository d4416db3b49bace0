from collections.abc import Iterator
from contextlib import contextmanager
from errno import EIO
from unittest.mock import patch
from uuid import UUID

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.models.attachment import FileTombstone
from app.models.job import Job
from app.storage.deletion import retry_file_deletions
from tests.attachments.factories import (
    post_attachment,
    put_content,
    start_upload,
    upload_attachment,
)
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.assertions import assert_error
from tests.support.database import count_rows


@contextmanager
def fail_file_deletions(file_storage: InMemoryFileStorage) -> Iterator[None]:
    with patch.object(file_storage, "delete_files", side_effect=OSError(EIO, "I/O error")):
        yield


@pytest.fixture
async def attachment_id(provider_client: AsyncClient, job: Job) -> UUID:
    return await upload_attachment(provider_client, job)


@pytest.fixture(params=["/attachments/{attachment_id}", "/jobs/{job_id}", "/me"])
def deletion_path(request: pytest.FixtureRequest, job: Job, attachment_id: UUID) -> str:
    return request.param.format(attachment_id=attachment_id, job_id=job.id)


async def test_deletion_returns_204_when_its_files_cannot_be_deleted(
    provider_client: AsyncClient, file_storage: InMemoryFileStorage, deletion_path: str
) -> None:
    with fail_file_deletions(file_storage):
        response = await provider_client.delete(deletion_path)

    assert response.status_code == 204


async def test_retry_deletes_the_files_that_a_deletion_left(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    file_storage: InMemoryFileStorage,
    deletion_path: str,
) -> None:
    with fail_file_deletions(file_storage):
        await provider_client.delete(deletion_path)

    await retry_file_deletions(session_factory, file_storage)

    assert file_storage.files == {}


async def test_retry_deletes_the_files_of_an_upload_to_a_deleted_job(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    job: Job,
    file_storage: InMemoryFileStorage,
) -> None:
    upload_id = await start_upload(provider_client, job)
    with fail_file_deletions(file_storage):
        await put_streamed_content(
            provider_client, upload_id, lambda: provider_client.delete(f"/jobs/{job.id}")
        )

    await retry_file_deletions(session_factory, file_storage)

    assert file_storage.files == {}


async def test_retry_deletes_only_the_replaced_files_of_a_repeated_upload(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    job: Job,
    file_storage: InMemoryFileStorage,
) -> None:
    upload_id = await start_upload(provider_client, job)
    (await put_content(provider_client, upload_id)).raise_for_status()
    replaced_keys = set(file_storage.files)
    with fail_file_deletions(file_storage):
        (await put_content(provider_client, upload_id)).raise_for_status()
    current_keys = set(file_storage.files) - replaced_keys

    await retry_file_deletions(session_factory, file_storage)

    assert set(file_storage.files) == current_keys


async def test_successful_deletion_leaves_no_tombstone(
    session: AsyncSession, provider_client: AsyncClient, deletion_path: str
) -> None:
    (await provider_client.delete(deletion_path)).raise_for_status()

    assert await count_rows(session, FileTombstone) == 0


async def test_id_with_a_tombstone_cannot_be_reused(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage, attachment_id: UUID
) -> None:
    with fail_file_deletions(file_storage):
        await provider_client.delete(f"/attachments/{attachment_id}")

    response = await post_attachment(provider_client, job, id=str(attachment_id))

    assert_error(response, 409, "id_conflict")
