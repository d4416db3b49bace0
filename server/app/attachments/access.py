"""Loads an attachment and authorizes the caller in its project."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.models.attachment import Attachment
from app.models.job import Job
from app.models.user import User
from app.projects.access import (
    RESOURCE_ID,
    ProjectAccess,
    ProjectLookup,
    authorize_project,
    build_not_found_error,
    lock_project,
)

_BY_ATTACHMENT_ID = ProjectLookup(
    select(col(Job.project_id))
    .join(Attachment)
    .where(col(Attachment.id) == RESOURCE_ID)
    .scalar_subquery()
)


async def authorize_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> Attachment:
    """Load an attachment for a read. Raises like `authorize_project`."""
    await authorize_project(session, user, attachment_id, lookup=_BY_ATTACHMENT_ID)
    attachment = await session.get(Attachment, attachment_id)
    if attachment is None:
        raise build_not_found_error()
    return attachment


async def lock_attachment(
    session: AsyncSession, user: User, attachment_id: UUID
) -> tuple[Attachment, ProjectAccess]:
    """Load an attachment for a write. Raises like `lock_project`."""
    access = await lock_project(session, user, attachment_id, lookup=_BY_ATTACHMENT_ID)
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
