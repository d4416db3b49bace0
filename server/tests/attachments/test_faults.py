import asyncio
import errno
import os
from datetime import timedelta
from pathlib import Path
from unittest.mock import Mock

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.conversion import convert_file
from app.attachments.uploads import delete_failed_attachments, fail_expired_uploads
from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job
from app.models.user import User
from app.storage.keys import FileVariant, build_file_key, generate_object_key
from tests.attachments.factories import (
    PHOTO,
    create_attachment,
    get_attachment_state,
    list_files,
    put_content,
    start_upload,
)
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.sample_media import build_video
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.assertions import assert_error
from tests.support.database import count_rows
from tests.support.polling import wait_until
from tests.support.server_fixtures import LiveServer

DISK_FULL_ERROR = OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
# Every write to this Linux device fails with ENOSPC.
FULL_DEVICE_PATH = Path("/dev/full")


async def test_full_media_disk_fails_the_attachment_and_leaves_no_file(
    provider_client: AsyncClient,
    session: AsyncSession,
    job: Job,
    media_directory: Path,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    attachment_id = await start_upload(provider_client, job)
    # The content is written, and the thumbnail fails.
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, DISK_FULL_ERROR]))

    response = await put_content(provider_client, attachment_id)

    assert_error(response, 503, "storage_unavailable")
    assert await get_attachment_state(session, attachment_id) is AttachmentState.FAILED
    assert list_files(media_directory) == []


@pytest.mark.skipif(not FULL_DEVICE_PATH.exists(), reason="The system has no /dev/full")
@pytest.mark.parametrize("content", [PHOTO, build_video()], ids=["photo", "video"])
def test_full_temporary_disk_is_not_reported_as_a_bad_file(tmp_path: Path, content: bytes) -> None:
    (tmp_path / "source").write_bytes(content)
    (tmp_path / "content").symlink_to(FULL_DEVICE_PATH)

    with pytest.raises(OSError, match="No space left on device"):
        convert_file(tmp_path / "source", tmp_path / "content", tmp_path / "thumbnail")


async def test_unusable_temporary_directory_returns_503(
    provider_client: AsyncClient, job: Job, monkeypatch: pytest.MonkeyPatch, tmp_path: Path
) -> None:
    attachment_id = await start_upload(provider_client, job)
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    response = await put_content(provider_client, attachment_id)

    assert_error(response, 503, "storage_unavailable")


async def test_connection_lost_during_an_upload_fails_the_attachment(
    live_server: LiveServer,
    provider_client: AsyncClient,
    session: AsyncSession,
    job: Job,
    file_storage: InMemoryFileStorage,
) -> None:
    attachment_id = await start_upload(provider_client, job)

    async def drop_connection() -> None:
        raise asyncio.CancelledError

    async def has_failed() -> bool:
        return await get_attachment_state(session, attachment_id) is AttachmentState.FAILED

    async with AsyncClient(
        base_url=live_server.base_url, headers=provider_client.headers
    ) as client:
        with pytest.raises(asyncio.CancelledError):
            await put_streamed_content(client, attachment_id, drop_connection)

    await wait_until(has_failed)
    assert file_storage.files == {}


@pytest.mark.parametrize(
    ("state", "age_minutes", "expected_state"),
    [
        (AttachmentState.UPLOADING, 59, AttachmentState.UPLOADING),
        (AttachmentState.UPLOADING, 61, AttachmentState.FAILED),
        (AttachmentState.READY, 61, AttachmentState.READY),
    ],
)
async def test_upload_unconfirmed_after_an_hour_fails(
    session: AsyncSession,
    session_factory: SessionFactory,
    file_storage: InMemoryFileStorage,
    provider: User,
    job: Job,
    state: AttachmentState,
    age_minutes: int,
    expected_state: AttachmentState,
) -> None:
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    attachment = await create_attachment(session, job, provider, state=state, created_at=created_at)

    await fail_expired_uploads(session_factory, file_storage)

    assert await get_attachment_state(session, attachment.id) is expected_state


@pytest.fixture
async def expired_attachment(session: AsyncSession, provider: User, job: Job) -> Attachment:
    created_at = get_current_time() - timedelta(hours=2)
    return await create_attachment(
        session, job, provider, state=AttachmentState.UPLOADING, created_at=created_at
    )


async def test_expiry_deletes_a_file_that_a_killed_worker_never_recorded(
    session_factory: SessionFactory,
    file_storage: InMemoryFileStorage,
    expired_attachment: Attachment,
) -> None:
    unrecorded_key = build_file_key(generate_object_key(expired_attachment.id), FileVariant.CONTENT)
    file_storage.files[unrecorded_key] = PHOTO

    await fail_expired_uploads(session_factory, file_storage)

    assert file_storage.files == {}


async def test_expired_upload_cannot_be_confirmed(
    provider_client: AsyncClient,
    session_factory: SessionFactory,
    file_storage: InMemoryFileStorage,
    expired_attachment: Attachment,
) -> None:
    await fail_expired_uploads(session_factory, file_storage)

    response = await provider_client.post(f"/attachments/{expired_attachment.id}/confirm")

    assert_error(response, 409, "invalid_state")


@pytest.mark.parametrize(
    ("state", "age_days", "expected_row_count"),
    [(AttachmentState.FAILED, 6, 1), (AttachmentState.FAILED, 7, 0), (AttachmentState.READY, 7, 1)],
)
async def test_failed_attachment_is_deleted_after_a_week(
    session: AsyncSession,
    session_factory: SessionFactory,
    provider: User,
    job: Job,
    state: AttachmentState,
    age_days: int,
    expected_row_count: int,
) -> None:
    created_at = get_current_time() - timedelta(days=age_days)
    await create_attachment(session, job, provider, state=state, created_at=created_at)

    await delete_failed_attachments(session_factory)

    assert await count_rows(session, Attachment) == expected_row_count
