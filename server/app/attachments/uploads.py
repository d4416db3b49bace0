"""Receives an attachment's content, and fails the uploads that break or expire."""

from contextlib import AbstractAsyncContextManager
from datetime import timedelta
from typing import IO
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.attachments.access import authorize_attachment, check_uploader, lock_attachment
from app.attachments.processing import ProcessedMedia, process_media
from app.attachments.quotas import check_storage_quota
from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import SessionFactory
from app.core.errors import ApiError, ErrorCode
from app.models.attachment import Attachment, AttachmentState
from app.models.user import User
from app.storage.availability import report_storage_errors
from app.storage.deletion import commit_and_delete_files, insert_tombstones, try_delete_files
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant, build_file_key, generate_object_key

UPLOAD_TTL_MINUTES = 60
FAILED_ATTACHMENT_TTL_DAYS = 7

# Entering the context transfers the file.
UploadSource = AbstractAsyncContextManager[IO[bytes]]

_SELECT_UPLOADING = select(Attachment).where(col(Attachment.state) == AttachmentState.UPLOADING)


async def upload_attachment_content(
    session: AsyncSession,
    settings: Settings,
    storage: FileStorage,
    user: User,
    attachment_id: UUID,
    source: UploadSource,
) -> None:
    """Store the content and thumbnail of an uploading attachment. A repeat replaces them.

    Raises `forbidden` or `invalid_state` before `source` is read. Any later error, such as
    `payload_too_large`, `unsupported_media_type` or `storage_unavailable`, marks the
    attachment failed and leaves no file.
    """
    _check_accepts_content(await authorize_attachment(session, user, attachment_id), user)
    # Return the connection to the pool for the duration of the transfer.
    await session.commit()

    object_key = generate_object_key(attachment_id)
    try:
        media = await _store_media(storage, object_key, source, user.id)
        attachment, _access = await lock_attachment(session, user, attachment_id)
        _check_accepts_content(attachment, user)
        replaced_object_key = attachment.object_key
        attachment.object_key = object_key
        attachment.mime = media.mime
        attachment.size_bytes = media.size_bytes
        # The stored size can exceed the size that the client declared.
        await check_storage_quota(session, user.id, settings.storage_quota_bytes)
    except Exception:
        is_deleted = await try_delete_files(storage, [object_key])
        await session.rollback()
        if not is_deleted:
            await insert_tombstones(session, [object_key])
        statement = _SELECT_UPLOADING.where(col(Attachment.id) == attachment_id).with_for_update()
        await _fail_uploads(session, storage, statement)
        raise

    await session.commit()
    if replaced_object_key and not await try_delete_files(storage, [replaced_object_key]):
        await insert_tombstones(session, [replaced_object_key])


async def fail_expired_uploads(session_factory: SessionFactory, storage: FileStorage) -> None:
    """Fail the attachments that are unconfirmed after UPLOAD_TTL_MINUTES. A scheduled task."""
    cutoff = get_current_time() - timedelta(minutes=UPLOAD_TTL_MINUTES)
    statement = _SELECT_UPLOADING.where(col(Attachment.created_at) <= cutoff)
    async with session_factory() as session:
        await _fail_uploads(session, storage, statement.with_for_update(skip_locked=True))


async def delete_failed_attachments(session_factory: SessionFactory) -> None:
    """Delete the rows of failed attachments after FAILED_ATTACHMENT_TTL_DAYS. A scheduled task."""
    cutoff = get_current_time() - timedelta(days=FAILED_ATTACHMENT_TTL_DAYS)
    expired_ids = (
        select(Attachment.id)
        .where(Attachment.state == AttachmentState.FAILED, Attachment.created_at <= cutoff)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        await session.exec(delete(Attachment).where(col(Attachment.id).in_(expired_ids)))


def _check_accepts_content(attachment: Attachment, user: User) -> None:
    check_uploader(attachment, user)
    if attachment.state is not AttachmentState.UPLOADING:
        message = f"attachment_id={attachment.id} has state={attachment.state}, expected uploading"
        raise ApiError(ErrorCode.INVALID_STATE, message)


async def _store_media(
    storage: FileStorage, object_key: str, source: UploadSource, uploader_id: UUID
) -> ProcessedMedia:
    content_key = build_file_key(object_key, FileVariant.CONTENT)
    thumbnail_key = build_file_key(object_key, FileVariant.THUMBNAIL)
    with report_storage_errors():
        async with source as file, process_media(file, uploader_id) as media:
            await storage.save_file(content_key, media.content)
            await storage.save_file(thumbnail_key, media.thumbnail)
    return media


async def _fail_uploads(
    session: AsyncSession, storage: FileStorage, statement: SelectOfScalar[Attachment]
) -> None:
    attachments = (await session.exec(statement)).all()
    for attachment in attachments:
        attachment.state = AttachmentState.FAILED
        attachment.object_key = None
    await commit_and_delete_files(session, storage, [attachment.id for attachment in attachments])
