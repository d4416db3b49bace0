"""Loads a job and authorizes the caller in the job's project."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import (
    RESOURCE_ID,
    ProjectLookup,
    authorize_project,
    build_not_found_error,
    lock_project,
)

_BY_JOB_ID = ProjectLookup(
    select(col(Job.project_id)).where(col(Job.id) == RESOURCE_ID).scalar_subquery()
)
_SELECT_JOB = (
    select(Job).where(col(Job.id) == bindparam("job_id")).execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class JobAccess:
    job: Job
    project: Project
    role: Role


async def authorize_job(session: AsyncSession, user: User, job_id: UUID) -> None:
    """Authorize a read of a job or its children. Raises like `authorize_project`."""
    await authorize_project(session, user, job_id, lookup=_BY_JOB_ID)


async def lock_job(
    session: AsyncSession, user: User, job_id: UUID, required_role: Role | None = None
) -> JobAccess:
    """Lock the job's project for a write, then load the job. Raises like `lock_project`."""
    access = await lock_project(session, user, job_id, required_role, lookup=_BY_JOB_ID)
    job = (await session.exec(_SELECT_JOB, params={"job_id": job_id})).one_or_none()
    # The job may have been deleted during the wait for the lock.
    if job is None:
        raise build_not_found_error()
    return JobAccess(job, access.project, access.role)
