"""The likes of a job. Both functions are repeatable, and raise like `lock_project`."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.channels import ChangeSubject
from app.events.publishing import publish_change, publish_event
from app.jobs.access import lock_job
from app.models.job_like import JobLike
from app.models.notification import NotificationKind
from app.models.user import User


async def like_job(session: AsyncSession, user: User, job_id: UUID) -> None:
    """Add the user's like. The provider is notified of a user's first like of the job only."""
    project = (await lock_job(session, user, job_id)).project
    statement = insert(JobLike).values(job_id=job_id, user_id=user.id).on_conflict_do_nothing()
    inserted_row = (await session.exec(statement.returning(col(JobLike.job_id)))).first()
    if inserted_row is None:
        return

    await publish_event(
        session, NotificationKind.JOB_LIKED, project_id=project.id, actor_id=user.id, job_id=job_id
    )


async def unlike_job(session: AsyncSession, user: User, job_id: UUID) -> None:
    """Remove the user's like, if there is one."""
    project = (await lock_job(session, user, job_id)).project
    result = await session.exec(
        delete(JobLike).where(col(JobLike.job_id) == job_id, col(JobLike.user_id) == user.id)
    )
    if result.rowcount == 0:
        return

    await publish_change(session, project.id, job_id=job_id, subject=ChangeSubject.LIKE)
