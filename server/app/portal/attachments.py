"""The attachments that a link covers."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from fastapi import Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.attachments.service import create_download_response
from app.models.attachment import Attachment, AttachmentState
from app.models.user import User
from app.portal.rendering import SECURITY_HEADERS
from app.projects.access import build_not_found_error
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant


async def load_attachments_by_job_id(
    session: AsyncSession, job_ids: SelectOfScalar[UUID]
) -> dict[UUID, list[Attachment]]:
    statement = (
        select(Attachment)
        .where(col(Attachment.job_id).in_(job_ids), Attachment.state == AttachmentState.READY)
        .order_by(col(Attachment.created_at), col(Attachment.id))
    )
    attachments_by_job_id = defaultdict(list)
    for attachment in await session.exec(statement):
        attachments_by_job_id[attachment.job_id].append(attachment)
    return attachments_by_job_id


async def create_attachment_response(
    session: AsyncSession,
    storage: FileStorage,
    customer: User,
    covered_job_ids: Sequence[UUID] | SelectOfScalar[UUID],
    attachment_id: UUID,
    variant: FileVariant,
) -> Response:
    """Raises `not_found` unless the attachment belongs to one of `covered_job_ids`."""
    statement = select(Attachment.id).where(
        Attachment.id == attachment_id, col(Attachment.job_id).in_(covered_job_ids)
    )
    if (await session.exec(statement)).first() is None:
        raise build_not_found_error()
    response = await create_download_response(session, storage, customer, attachment_id, variant)
    response.headers.update(SECURITY_HEADERS)
    return response
