"""Creates, confirms, serves and deletes attachments."""

import logging
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.responses import Response

from app.attachments.access import authorize_attachment, check_uploader, lock_attachment
from app.attachments.images import THUMBNAIL_MIME
from app.attachments.limits import check_mime, check_size_bytes
from app.attachments.quotas import (
    check_attachment_limit,
    check_storage_quota,
    check_unfinished_upload_limit,
)
from app.attachments.schemas import AttachmentCreate, UploadTarget
from app.core.config import Settings
from app.core.errors import ApiError, ErrorCode
from app.core.idempotency import insert_once
from app.events.publishing import publish_change, publish_event
from app.jobs.access import lock_job
from app.jobs.attachments import AttachmentRead, build_attachment_read
from app.models.attachment import Attachment, AttachmentState, FileTombstone
from app.models.notification import NotificationKind
from app.models.project import Role
from app.models.user import User
from app.projects.access import build_not_found_error
from app.storage.availability import report_storage_errors
from app.storage.deletion import commit_and_delete_files
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant, build_file_key

logger = logging.getLogger(__name__)

DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


async def create_attachment(
    session: AsyncSession, settings: Settings, user: User, job_id: UUID, body: AttachmentCreate
) -> UploadTarget:
    """Add an attachment that awaits its content. A retry returns the stored one.

    Raises `id_conflict`, `unsupported_media_type`, `payload_too_large`,
    `attachment_limit_reached`, `rate_limited` or `storage_quota_exceeded`.
    """
    await lock_job(session, user, job_id)
    check_mime(body.mime)
    check_size_bytes(body.size_bytes)
    attachment = Attachment(
        id=body.id, job_id=job_id, uploader_id=user.id, mime=body.mime, size_bytes=body.size_bytes
    )
    is_inserted = await insert_once(
        session,
        attachment,
        is_retry=lambda row: row.job_id == job_id and row.uploader_id == user.id,
    )
    if not is_inserted:
        return _build_upload_target(await session.get_one(Attachment, body.id), user)

    # The tombstone of a deleted attachment with this id would delete the new files too.
    if await session.get(FileTombstone, str(body.id)) is not None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"id={body.id} belongs to a deleted attachment")
    await check_attachment_limit(session, job_id)
    await check_unfinished_upload_limit(session, job_id, user.id)
    await check_storage_quota(session, user.id, settings.storage_quota_bytes)
    return _build_upload_target(attachment, user)


async def confirm_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> AttachmentRead:
    """Make an uploaded attachment visible and notify of it. A repeat changes nothing.

    Raises `forbidden` unless `user` is the uploader, `invalid_state` without stored content,
    and `attachment_limit_reached`.
    """
    attachment, access = await lock_attachment(session, user, attachment_id)
    check_uploader(attachment, user)
    if attachment.state is AttachmentState.READY:
        return build_attachment_read(attachment, user)
    if attachment.object_key is None:
        message = f"attachment_id={attachment_id} has state={attachment.state} and no content"
        raise ApiError(ErrorCode.INVALID_STATE, message)
    await check_attachment_limit(session, attachment.job_id)

    attachment.state = AttachmentState.READY
    await publish_event(
        session,
        NotificationKind.ATTACHMENT_ADDED,
        project_id=access.project.id,
        actor_id=user.id,
        job_id=attachment.job_id,
        attachment_id=attachment.id,
    )
    return build_attachment_read(attachment, user)


async def create_download_response(
    session: AsyncSession,
    storage: FileStorage,
    user: User,
    attachment_id: UUID,
    variant: FileVariant,
) -> Response:
    """Return a response with one of an attachment's files. Raises `not_found` unless ready."""
    attachment = await authorize_attachment(session, user, attachment_id)
    if attachment.state is not AttachmentState.READY or attachment.object_key is None:
        raise build_not_found_error()

    key = build_file_key(attachment.object_key, variant)
    mime = THUMBNAIL_MIME if variant is FileVariant.THUMBNAIL else attachment.mime
    with report_storage_errors():
        try:
            response = await storage.create_response(key, mime)
        except FileNotFoundError as error:
            logger.error("The file of a ready attachment is missing: key=%s", key)
            raise build_not_found_error() from error
    response.headers.update(DOWNLOAD_HEADERS)
    return response


async def delete_attachment(
    session: AsyncSession, storage: FileStorage, user: User, attachment_id: UUID
) -> None:
    """Delete an attachment and its files. Raises `forbidden` unless uploader or provider."""
    attachment, access = await lock_attachment(session, user, attachment_id)
    if access.role is not Role.PROVIDER:
        check_uploader(attachment, user)

    await session.delete(attachment)
    await publish_change(session, access.project.id, job_id=attachment.job_id)
    await commit_and_delete_files(session, storage, [attachment_id])


def _build_upload_target(attachment: Attachment, user: User) -> UploadTarget:
    return UploadTarget(
        attachment=build_attachment_read(attachment, user),
        upload_url=f"/attachments/{attachment.id}/content",
    )
