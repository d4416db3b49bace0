"""The comments of a job. Each function also raises like `authorize_project`."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.comments.schemas import CommentCreate, CommentRead
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.idempotency import insert_once
from app.core.pagination import (
    Page,
    PageQuery,
    fetch_id_page,
)
from app.core.schemas import UserSummary
from app.events.channels import ChangeSubject
from app.events.publishing import (
    delete_comment_notifications,
    publish_change,
    publish_event,
)
from app.jobs.access import authorize_job, select_project_id_of_job
from app.models.comment import Comment
from app.models.job import Job
from app.models.notification import NotificationKind
from app.models.user import User
from app.projects.access import build_not_found_error, lock_project


async def list_comments(
    session: AsyncSession, user: User, job_id: UUID, page_query: PageQuery
) -> Page[CommentRead]:
    """List the comments that are not deleted, newest first."""
    await authorize_job(session, user, job_id)
    sort_keys = select(Comment.created_at, Comment.id).where(
        Comment.job_id == job_id, col(Comment.deleted_at).is_(None)
    )
    id_page = await fetch_id_page(session, sort_keys, page_query)
    return id_page.to_page(await _read_comments(session, id_page.ids))


async def create_comment(
    session: AsyncSession, user: User, job_id: UUID, body: CommentCreate
) -> CommentRead:
    """Post a comment, or return the stored one on a retry. Raises `id_conflict`."""
    project = (await lock_project(session, user, select_project_id_of_job(job_id))).project
    comment = Comment(id=body.id, job_id=job_id, author_id=user.id, body=body.body)
    try:
        is_inserted = await insert_once(
            session, comment, is_retry=lambda row: row.job_id == job_id and row.author_id == user.id
        )
    except IntegrityError as error:
        # The job was deleted during the wait for the lock, so its foreign key failed.
        raise build_not_found_error() from error
    if not is_inserted:
        return _build_comment_read(await session.get_one(Comment, body.id), user.display_name)

    await publish_event(
        session,
        NotificationKind.COMMENT_ADDED,
        project_id=project.id,
        actor_id=user.id,
        job_id=job_id,
        comment_id=comment.id,
    )
    return _build_comment_read(comment, user.display_name)


async def delete_comment(session: AsyncSession, user: User, comment_id: UUID) -> None:
    """Erase a comment's text and notifications. Raises `forbidden` unless `user` is its author."""
    project_id = select(Job.project_id).join(Comment).where(Comment.id == comment_id)
    project = (await lock_project(session, user, project_id)).project
    comment = await session.get(Comment, comment_id, populate_existing=True)
    # The job may have been deleted during the wait for the lock.
    if comment is None:
        raise build_not_found_error()
    if comment.author_id != user.id:
        message = f"The caller is not the author of comment_id={comment_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    if comment.deleted_at is not None:
        return

    comment.body = ""
    comment.deleted_at = get_current_time()

    await delete_comment_notifications(session, comment_id)
    await publish_change(
        session,
        project.id,
        job_id=comment.job_id,
        subject=ChangeSubject.COMMENT_DELETION,
        comment_id=comment_id,
    )


async def _read_comments(session: AsyncSession, comment_ids: list[UUID]) -> list[CommentRead]:
    statement = (
        select(Comment, User.display_name)
        .join(User)
        .where(col(Comment.id).in_(comment_ids))
        .where(col(Comment.deleted_at).is_(None), col(User.deleted_at).is_(None))
    )
    rows = await session.exec(statement)
    return [_build_comment_read(comment, author_name) for comment, author_name in rows]


def _build_comment_read(comment: Comment, author_name: str) -> CommentRead:
    return CommentRead(
        id=comment.id,
        job_id=comment.job_id,
        author=UserSummary(id=comment.author_id, display_name=author_name),
        body=comment.body,
        created_at=comment.created_at,
    )
