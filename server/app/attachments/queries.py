"""The attachment queries that other domains use. Callers authorize first."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.models import Attachment, AttachmentState
from app.attachments.schemas import AttachmentRead
from app.jobs.models import Job
from app.projects.models import Project

_SELECT_READY_ATTACHMENTS = (
    select(Attachment)
    .where(
        col(Attachment.job_id) == any_(bindparam("job_ids", type_=ARRAY(Uuid))),
        col(Attachment.state) == AttachmentState.READY,
    )
    .order_by(col(Attachment.created_at), col(Attachment.id))
)


async def list_ready_attachments(
    session: AsyncSession, job_ids: Sequence[UUID]
) -> dict[UUID, list[AttachmentRead]]:
    """Return the ready attachments of each of `job_ids`, oldest first."""
    attachments_by_job_id: dict[UUID, list[AttachmentRead]] = {job_id: [] for job_id in job_ids}
    attachments = await session.exec(_SELECT_READY_ATTACHMENTS, params={"job_ids": list(job_ids)})
    for attachment in attachments:
        attachments_by_job_id[attachment.job_id].append(AttachmentRead.model_validate(attachment))
    return attachments_by_job_id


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
