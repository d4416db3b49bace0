"""Deletes the data of deleted accounts, in transactions short enough to block nobody."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.events.publishing import publish_change
from app.models.attachment import Attachment
from app.models.comment import Comment
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from app.storage.deletion import commit_and_delete_files
from app.storage.file_storage import FileStorage

JOB_BATCH_SIZE = 200


async def purge_deleted_accounts(session_factory: SessionFactory, storage: FileStorage) -> None:
    """Resume the purges that a restart or an error interrupted. A scheduled task."""
    async with session_factory.begin() as session:
        statement = select(User.id).where(col(User.deleted_at).is_not(None))
        user_ids = (await session.exec(statement)).all()
    for user_id in user_ids:
        await purge_account(session_factory, storage, user_id)


async def purge_account(
    session_factory: SessionFactory, storage: FileStorage, user_id: UUID
) -> None:
    """Delete the account's rows and files. Returns early if another worker is doing so."""
    async with session_factory() as session:
        # Each commit releases the lock, so each batch takes it again.
        while await _try_lock_user(session, user_id):
            # A batch that timed out once would time out on every retry.
            await (await session.connection()).execute(text("SET LOCAL statement_timeout = 0"))
            attachment_ids = await _delete_next_batch(session, user_id)
            await commit_and_delete_files(session, storage, attachment_ids)


async def _try_lock_user(session: AsyncSession, user_id: UUID) -> bool:
    """Return False if the row is gone, or if another worker has locked it."""
    statement = (
        select(User.id).where(User.id == user_id).with_for_update(key_share=True, skip_locked=True)
    )
    return (await session.exec(statement)).first() is not None


async def _delete_next_batch(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Return the ids of the deleted attachments. What other users can still see goes first."""
    membership_statement = select(Membership.project_id).where(Membership.user_id == user_id)
    joined_project_id = (await session.exec(membership_statement)).first()
    if joined_project_id is not None:
        return await _delete_contributions(session, user_id, joined_project_id)

    job_statement = select(Job.id).join(Project).where(Project.owner_id == user_id)
    job_ids = (await session.exec(job_statement.limit(JOB_BATCH_SIZE))).all()
    if job_ids:
        return await _delete_jobs(session, job_ids)

    # Foreign keys delete the emptied projects, and set the actor of the user's answers to null.
    await session.exec(delete(User).where(col(User.id) == user_id))
    return []


async def _delete_contributions(
    session: AsyncSession, user_id: UUID, project_id: UUID
) -> Sequence[UUID]:
    # The lock of `lock_project`, which would refuse a user whose membership has ended.
    await session.get(Project, project_id, with_for_update={"key_share": True})
    job_ids = select(Job.id).where(Job.project_id == project_id)
    await session.exec(
        delete(JobLike).where(col(JobLike.user_id) == user_id, col(JobLike.job_id).in_(job_ids))
    )
    await session.exec(
        delete(Comment).where(col(Comment.author_id) == user_id, col(Comment.job_id).in_(job_ids))
    )
    deleted_attachments = await session.exec(
        delete(Attachment)
        .where(col(Attachment.uploader_id) == user_id, col(Attachment.job_id).in_(job_ids))
        .returning(col(Attachment.id))
    )
    await session.exec(
        delete(Membership).where(
            col(Membership.user_id) == user_id, col(Membership.project_id) == project_id
        )
    )
    await publish_change(session, project_id)
    return deleted_attachments.scalars().all()


async def _delete_jobs(session: AsyncSession, job_ids: Sequence[UUID]) -> Sequence[UUID]:
    statement = select(Attachment.id).where(col(Attachment.job_id).in_(job_ids))
    attachment_ids = (await session.exec(statement)).all()
    await session.exec(delete(Job).where(col(Job.id).in_(job_ids)))
    return attachment_ids
