"""Deletes an account with its data in every domain."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import union
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.publishing import delete_like_notifications, publish_change, publish_session_end
from app.models.attachment import Attachment
from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from app.models.sign_in import SignInCode
from app.models.user import User
from app.projects.access import select_visible_project_ids
from app.storage.deletion import commit_and_delete_files
from app.storage.file_storage import FileStorage


async def delete_account(session: AsyncSession, file_storage: FileStorage, user: User) -> None:
    """Delete the account and commit, then delete its files.

    Foreign keys delete the user's projects, memberships, comments, likes, attachments and
    sessions, and set the actor of the user's answers in other projects to null.
    """
    # Locking in id order keeps two concurrent deletions from deadlocking.
    project_ids = await session.exec(
        select_visible_project_ids(user.id).with_for_update(key_share=True)
    )
    for project_id in project_ids:
        await publish_change(session, project_id)
    await publish_session_end(session, user.id)
    attachment_ids = await _list_account_attachment_ids(session, user.id)

    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    # An invite that never became active holds the address without a user_id.
    await session.exec(delete(Membership).where(col(Membership.email) == user.email))
    await delete_like_notifications(session, user.id)
    await session.exec(delete(User).where(col(User.id) == user.id))
    await commit_and_delete_files(session, file_storage, attachment_ids)


async def _list_account_attachment_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the ids of a user's own attachments and of all attachments in the user's projects."""
    uploaded_ids = select(col(Attachment.id)).where(col(Attachment.uploader_id) == user_id)
    owned_project_ids = select(col(Project.id)).where(col(Project.owner_id) == user_id)
    ids_in_owned_projects = (
        select(col(Attachment.id)).join(Job).where(col(Job.project_id).in_(owned_project_ids))
    )
    attachment_ids = union(uploaded_ids, ids_in_owned_projects).subquery()
    return (await session.exec(select(attachment_ids.c.id))).all()
