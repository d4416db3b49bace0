"""The attachment queries that other domains use. Callers authorize first."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import Attachment, AttachmentState
from app.jobs.models import Job
from app.projects.models import Project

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


async def list_job_attachment_ids(session: AsyncSession, job_id: UUID) -> Sequence[UUID]:
    statement = select(col(Attachment.id)).where(col(Attachment.job_id) == job_id)
    return (await session.exec(statement)).all()


async def list_account_attachment_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the ids of a user's own attachments and of all attachments in the user's projects."""
    uploaded_ids = select(col(Attachment.id)).where(col(Attachment.uploader_id) == user_id)
    owned_project_ids = select(col(Project.id)).where(col(Project.owner_id) == user_id)
    ids_in_owned_projects = (
        select(col(Attachment.id)).join(Job).where(col(Job.project_id).in_(owned_project_ids))
    )
    attachment_ids = union(uploaded_ids, ids_in_owned_projects).subquery()
    return (await session.exec(select(attachment_ids.c.id))).all()
