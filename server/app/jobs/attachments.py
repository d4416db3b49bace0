"""The attachments that are read and deleted with a job. Callers authorize first."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.schemas import ApiModel, UserSummary
from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job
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


_READY_ATTACHMENTS = (
    select(
        Attachment,
        func.json_build_object("id", User.id, "display_name", User.display_name).label("uploader"),
    )
    .join(User)
    .where(Attachment.state == AttachmentState.READY, col(User.deleted_at).is_(None))
    .subquery()
)
# A column for a select from `Job`: a JSON array with the values of an AttachmentRead for each
# ready attachment, oldest first, or null if there is none.
READY_ATTACHMENTS_OF_JOB = (
    select(
        func.json_agg(_READY_ATTACHMENTS.table_valued()).aggregate_order_by(
            _READY_ATTACHMENTS.c.created_at, _READY_ATTACHMENTS.c.id
        )
    )
    .where(_READY_ATTACHMENTS.c.job_id == Job.id)
    .scalar_subquery()
)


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


async def list_job_attachment_ids(session: AsyncSession, job_id: UUID) -> Sequence[UUID]:
    statement = select(col(Attachment.id)).where(col(Attachment.job_id) == job_id)
    return (await session.exec(statement)).all()
