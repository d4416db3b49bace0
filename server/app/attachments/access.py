"""Loads an attachment and authorizes the caller in its project."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import ApiError, ErrorCode
from app.models.attachment import Attachment
from app.models.job import Job
from app.models.user import User
from app.projects.access import (
    ProjectAccess,
    authorize_project,
    build_not_found_error,
    lock_project,
)


async def authorize_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> Attachment:
    """Load an attachment for a read. Raises like `authorize_project`."""
    await authorize_project(session, user, _select_project_id(attachment_id))
    attachment = await session.get(Attachment, attachment_id)
    if attachment is None:
        raise build_not_found_error()
    return attachment


async def lock_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> tuple[Attachment, ProjectAccess]:
    """Load an attachment for a write. Raises like `lock_project`."""
    access = await lock_project(session, user, _select_project_id(attachment_id))
    # An upload is marked failed without the project lock, so the row needs its own lock.
    attachment = await session.get(
        Attachment, attachment_id, with_for_update=True, populate_existing=True
    )
    if attachment is None:
        raise build_not_found_error()
    return attachment, access


def check_uploader(attachment: Attachment, user: User) -> None:
    if attachment.uploader_id != user.id:
        message = f"The caller is not the uploader of attachment_id={attachment.id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)


def _select_project_id(attachment_id: UUID) -> SelectOfScalar[UUID]:
    return select(Job.project_id).join(Attachment).where(Attachment.id == attachment_id)
