"""The limits that depend on the attachments already stored."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.limits import MAX_ATTACHMENTS_PER_JOB
from app.core.database import acquire_advisory_lock
from app.core.errors import ApiError, ErrorCode, RateLimitError
from app.models.attachment import Attachment, AttachmentState

# Per job and uploader. An abandoned upload stops counting when it expires.
MAX_UNFINISHED_UPLOADS = 30
UNFINISHED_UPLOAD_RETRY_SECONDS = 300


async def check_attachment_limit(session: AsyncSession, job_id: UUID) -> None:
    """Raises `attachment_limit_reached` unless the job can take one more ready attachment."""
    statement = select(func.count()).where(
        Attachment.job_id == job_id, Attachment.state == AttachmentState.READY
    )
    if (await session.exec(statement)).one() >= MAX_ATTACHMENTS_PER_JOB:
        message = f"job_id={job_id} has reached {MAX_ATTACHMENTS_PER_JOB=}"
        raise ApiError(ErrorCode.ATTACHMENT_LIMIT_REACHED, message)


async def check_unfinished_upload_limit(session: AsyncSession, job_id: UUID, user_id: UUID) -> None:
    """Raises `rate_limited` if the user's uploads to the job exceed MAX_UNFINISHED_UPLOADS."""
    statement = select(func.count()).where(
        Attachment.job_id == job_id,
        Attachment.uploader_id == user_id,
        Attachment.state == AttachmentState.UPLOADING,
    )
    if (await session.exec(statement)).one() > MAX_UNFINISHED_UPLOADS:
        message = f"The caller has reached {MAX_UNFINISHED_UPLOADS=} in job_id={job_id}"
        raise RateLimitError(message, UNFINISHED_UPLOAD_RETRY_SECONDS)


async def check_storage_quota(session: AsyncSession, user_id: UUID, quota_bytes: int) -> None:
    """Raises `storage_quota_exceeded` if the user's attachments, unfinished too, exceed it."""
    # The project lock does not order a user's uploads to different projects.
    await acquire_advisory_lock(session, f"storage_quota {user_id}")
    statement = select(func.coalesce(func.sum(col(Attachment.size_bytes)), 0)).where(
        Attachment.uploader_id == user_id, Attachment.state != AttachmentState.FAILED
    )
    total_bytes = (await session.exec(statement)).one()
    if total_bytes > quota_bytes:
        message = f"{total_bytes=} exceeds STORAGE_QUOTA_BYTES={quota_bytes}"
        raise ApiError(ErrorCode.STORAGE_QUOTA_EXCEEDED, message)
