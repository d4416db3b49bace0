"""The comments of a job. Each function also raises like `authorize_project`."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.comments.schemas import CommentCreate, CommentRead
from app.core.clock import get_current_time
from app.core.database import insert_if_absent
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import Page, PageQuery, build_page, build_page_params, paginate_statement
from app.core.schemas import UserSummary
from app.events.publishing import (
    delete_comment_notifications,
    publish_change,
    publish_event,
)
from app.jobs.access import authorize_job, lock_job
from app.models.comment import Comment
from app.models.job import Job
from app.models.notification import NotificationKind
from app.models.user import User
from app.projects.access import RESOURCE_ID, ProjectLookup, build_not_found_error, lock_project

_BY_COMMENT_ID = ProjectLookup(
    select(col(Job.project_id))
    .join(Comment)
    .where(col(Comment.id) == RESOURCE_ID)
    .scalar_subquery()
)
_SELECT_COMMENTS_WITH_AUTHOR_NAME = (
    select(Comment, col(User.display_name))
    .join(User, col(User.id) == Comment.author_id)
    .where(col(Comment.job_id) == bindparam("job_id"), col(Comment.deleted_at).is_(None))
)


async def list_comments(
    session: AsyncSession, user: User, job_id: UUID, page_query: PageQuery
) -> Page[CommentRead]:
    """List the comments that are not deleted, newest first."""
    await authorize_job(session, user, job_id)
    statement = paginate_statement(
        _SELECT_COMMENTS_WITH_AUTHOR_NAME,
        [col(Comment.created_at), col(Comment.id)],
        page_query.has_cursor,
    )
    rows = await session.exec(statement, params={"job_id": job_id, **build_page_params(page_query)})
    comments = [_build_comment_read(comment, author_name) for comment, author_name in rows]
    return build_page(comments, page_query, lambda comment: (comment.created_at, comment.id))


async def create_comment(
    session: AsyncSession, user: User, job_id: UUID, body: CommentCreate
) -> CommentRead:
    """Post a comment, or return the stored one on a retry. Raises `id_conflict`."""
    project = (await lock_job(session, user, job_id)).project
    comment = Comment(id=body.id, job_id=job_id, author_id=user.id, body=body.body)
    if not await insert_if_absent(session, comment):
        return await _read_retried_comment(session, user, job_id, body.id)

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
    project = (await lock_project(session, user, comment_id, lookup=_BY_COMMENT_ID)).project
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
    await publish_change(session, project.id, job_id=comment.job_id)


async def _read_retried_comment(
    session: AsyncSession, user: User, job_id: UUID, comment_id: UUID
) -> CommentRead:
    comment = await session.get(Comment, comment_id)
    if comment is None or comment.job_id != job_id or comment.author_id != user.id:
        message = f"id={comment_id} belongs to a comment of another job or author"
        raise ApiError(ErrorCode.ID_CONFLICT, message)
    return _build_comment_read(comment, user.display_name)


def _build_comment_read(comment: Comment, author_name: str) -> CommentRead:
    return CommentRead(
        id=comment.id,
        job_id=comment.job_id,
        author=UserSummary(id=comment.author_id, display_name=author_name),
        body=comment.body,
        created_at=comment.created_at,
    )
