from unittest.mock import AsyncMock

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.models.attachment import AttachmentState
from app.models.job import Job
from tests.attachments.factories import (
    PHOTO,
    get_attachment_state,
    put_content,
    start_upload,
    upload_attachment,
)
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.sample_media import build_photo
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.assertions import assert_error, assert_invalid_field

SVG = b'<svg xmlns="http://www.w3.org/2000/svg"/>'


async def test_file_refused_for_its_content_fails_the_attachment(
    provider_client: AsyncClient, session: AsyncSession, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await put_content(provider_client, attachment_id, SVG)

    assert_error(response, 415, "unsupported_media_type")
    assert await get_attachment_state(session, attachment_id) is AttachmentState.FAILED
    assert file_storage.files == {}


@pytest.mark.parametrize(
    ("size_bytes", "expected_status", "expected_state"),
    [
        (MAX_ATTACHMENT_BYTES, 204, AttachmentState.UPLOADING),
        (MAX_ATTACHMENT_BYTES + 1, 413, AttachmentState.FAILED),
        (30 * 1024 * 1024, 413, AttachmentState.FAILED),
    ],
)
async def test_upload_limits_the_actual_size_whatever_was_declared(
    provider_client: AsyncClient,
    session: AsyncSession,
    job: Job,
    size_bytes: int,
    expected_status: int,
    expected_state: AttachmentState,
) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await put_content(provider_client, attachment_id, PHOTO.ljust(size_bytes, b"\0"))

    assert response.status_code == expected_status
    assert await get_attachment_state(session, attachment_id) is expected_state


async def test_oversized_upload_is_refused_before_its_body_is_read(
    provider_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)
    on_first_part_read = AsyncMock()

    response = await put_streamed_content(
        provider_client, attachment_id, on_first_part_read, content=bytes(30 * 1024 * 1024)
    )

    assert response.status_code == 413
    on_first_part_read.assert_not_awaited()


async def test_anonymous_upload_is_refused_before_its_body_is_read(
    provider_client: AsyncClient, anonymous_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)
    on_first_part_read = AsyncMock()

    response = await put_streamed_content(anonymous_client, attachment_id, on_first_part_read)

    assert_error(response, 401, "unauthenticated")
    on_first_part_read.assert_not_awaited()


async def test_only_the_uploader_can_upload(
    provider_client: AsyncClient, customer_client: AsyncClient, session: AsyncSession, job: Job
) -> None:
    attachment_id = await start_upload(customer_client, job)

    response = await put_content(provider_client, attachment_id)

    assert_error(response, 403, "forbidden")
    assert await get_attachment_state(session, attachment_id) is AttachmentState.UPLOADING


async def test_upload_without_the_file_field_is_refused(
    provider_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await provider_client.put(
        f"/attachments/{attachment_id}/content", files={"photo": PHOTO}
    )

    assert_invalid_field(response, "file")


async def test_repeated_upload_replaces_the_files(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await start_upload(provider_client, job)
    await put_content(provider_client, attachment_id)
    first_keys = set(file_storage.files)

    response = await put_content(provider_client, attachment_id)

    assert response.status_code == 204
    assert len(file_storage.files) == 2
    assert first_keys.isdisjoint(file_storage.files)


async def test_ready_attachment_cannot_be_replaced(provider_client: AsyncClient, job: Job) -> None:
    attachment_id = await upload_attachment(provider_client, job)

    assert_error(await put_content(provider_client, attachment_id), 409, "invalid_state")


async def test_failed_attachment_takes_no_content(provider_client: AsyncClient, job: Job) -> None:
    attachment_id = await start_upload(provider_client, job)
    await put_content(provider_client, attachment_id, SVG)

    assert_error(await put_content(provider_client, attachment_id), 409, "invalid_state")


async def test_upload_that_ends_after_the_confirmation_keeps_the_confirmed_files(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await start_upload(provider_client, job)
    await put_content(provider_client, attachment_id)
    expected_files = dict(file_storage.files)

    response = await put_streamed_content(
        provider_client,
        attachment_id,
        lambda: provider_client.post(f"/attachments/{attachment_id}/confirm"),
        content=build_photo("PNG"),
    )

    assert_error(response, 409, "invalid_state")
    assert file_storage.files == expected_files


async def test_upload_holds_no_database_connection_during_the_transfer(
    app: FastAPI, provider_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)
    connection_counts = []

    async def record_connection_count() -> None:
        connection_counts.append(app.state.engine.pool.checkedout())

    await put_streamed_content(provider_client, attachment_id, record_connection_count)

    assert connection_counts == [0]
