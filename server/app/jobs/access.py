"""Loads a job and authorizes the caller in the job's project."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.models.job import Job
from app.models.project import Role
from app.models.user import User
from app.projects.access import (
    ProjectAccess,
    authorize_project,
    build_not_found_error,
    lock_project,
)


@dataclass(frozen=True)
class JobAccess(ProjectAccess):
    job: Job


async def authorize_job(session: AsyncSession, user: User, job_id: UUID) -> None:
    """Authorize a read of a job or its children. Raises like `authorize_project`."""
    await authorize_project(session, user, select_project_id_of_job(job_id))


async def lock_job(
    session: AsyncSession, user: User, job_id: UUID, required_role: Role | None = None
) -> JobAccess:
    """Lock the job's project for a write, then load the job. Raises like `lock_project`."""
    access = await lock_project(session, user, select_project_id_of_job(job_id), required_role)
    job = await session.get(Job, job_id, populate_existing=True)
    # The job may have been deleted during the wait for the lock.
    if job is None:
        raise build_not_found_error()
    return JobAccess(access.project, access.role, access.can_approve, job)


def select_project_id_of_job(job_id: UUID) -> SelectOfScalar[UUID]:
    return select(Job.project_id).where(Job.id == job_id)
