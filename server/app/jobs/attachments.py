"""The attachments that are read and deleted with a job. Callers authorize first."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.schemas import ApiModel, UserSummary
from app.models.attachment import Attachment, AttachmentState
from app.models.user import User


class AttachmentRead(ApiModel):
    id: UUID
    job_id: UUID
    uploader_id: UUID
    uploader: UserSummary
    mime: str
    size_bytes: int
    state: AttachmentState
    created_at: datetime


def build_attachment_read(attachment: Attachment, uploader: User) -> AttachmentRead:
    return AttachmentRead(
        id=attachment.id,
        job_id=attachment.job_id,
        uploader_id=uploader.id,
        uploader=UserSummary.model_validate(uploader),
        mime=attachment.mime,
        size_bytes=attachment.size_bytes,
        state=attachment.state,
        created_at=attachment.created_at,
    )


async def read_ready_attachments(
    session: AsyncSession, job_ids: Sequence[UUID]
) -> dict[UUID, list[AttachmentRead]]:
    """Return the attachments of each of `job_ids`, oldest first."""
    statement = (
        select(Attachment, User)
        .join(User)
        .where(
            col(Attachment.job_id).in_(job_ids),
            Attachment.state == AttachmentState.READY,
            col(User.deleted_at).is_(None),
        )
        .order_by(col(Attachment.created_at), col(Attachment.id))
    )
    attachments_by_job_id: dict[UUID, list[AttachmentRead]] = {job_id: [] for job_id in job_ids}
    for attachment, uploader in await session.exec(statement):
        attachments_by_job_id[attachment.job_id].append(build_attachment_read(attachment, uploader))
    return attachments_by_job_id


async def list_job_attachment_ids(session: AsyncSession, job_id: UUID) -> Sequence[UUID]:
    statement = select(col(Attachment.id)).where(col(Attachment.job_id) == job_id)
    return (await session.exec(statement)).all()
