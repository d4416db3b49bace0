"""The attachments that are read and deleted with a job. Callers authorize first."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.schemas import ApiModel
from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job
from app.models.user import User


class AttachmentRead(ApiModel):
    id: UUID
    job_id: UUID
    uploader_id: UUID
    mime: str
    size_bytes: int
    state: AttachmentState
    created_at: datetime


_ATTACHMENT_ROW = Attachment.metadata.tables["attachment"].table_valued()
_ATTACHMENTS_AS_JSON = func.json_agg(_ATTACHMENT_ROW).aggregate_order_by(
    col(Attachment.created_at), col(Attachment.id)
)
# A column for a select from `Job`: the job's ready attachments as a JSON array, oldest first.
READY_ATTACHMENTS_OF_JOB = (
    select(func.coalesce(_ATTACHMENTS_AS_JSON, func.json_build_array()))
    .where(col(Attachment.job_id) == Job.id, col(Attachment.state) == AttachmentState.READY)
    .scalar_subquery()
)


def build_attachment_read(attachment: Attachment, uploader: User) -> AttachmentRead:
    return AttachmentRead(
        id=attachment.id,
        job_id=attachment.job_id,
        uploader_id=uploader.id,
        mime=attachment.mime,
        size_bytes=attachment.size_bytes,
        state=attachment.state,
        created_at=attachment.created_at,
    )


async def list_job_attachment_ids(session: AsyncSession, job_id: UUID) -> Sequence[UUID]:
    statement = select(col(Attachment.id)).where(col(Attachment.job_id) == job_id)
    return (await session.exec(statement)).all()
