"""Reads projects with their job and request counts, in one statement."""

from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.schemas import UserSummary
from app.models.billing_request import (
    APPROVED_STATES,
    OPEN_STATES,
    BillingRequest,
    BillingRequestState,
)
from app.models.job import Job, JobAcceptance, JobStatus
from app.models.project import Project
from app.models.user import User
from app.projects.access import build_not_found_error, build_visibility_condition, get_role
from app.projects.schemas import ProjectRead

_IS_DONE = col(Job.status) == JobStatus.DONE

_JOB_COUNTS = (
    select(func.count().label("job_count")).where(col(Job.project_id) == Project.id).lateral()
)
# The partial index ix_job_uninvoiced answers this subquery without reading the table.
_UNINVOICED_JOB_COUNTS = (
    select(
        func.count().filter(~_IS_DONE).label("todo_count"),
        func.count().filter(_IS_DONE).label("done_count"),
        func.count().filter(col(Job.acceptance) == JobAcceptance.PENDING).label("pending_count"),
        func.coalesce(func.sum(Job.amount).filter(_IS_DONE), 0).label("done_amount"),
    )
    .where(col(Job.project_id) == Project.id, col(Job.invoice_id).is_(None))
    .lateral()
)
_REQUEST_STATE = col(BillingRequest.state)
_REQUEST_COUNTS = (
    select(
        func.count().filter(_REQUEST_STATE == BillingRequestState.PENDING).label("pending_count"),
        func.count().filter(_REQUEST_STATE.in_(APPROVED_STATES)).label("approved_count"),
    )
    .where(col(BillingRequest.project_id) == Project.id, _REQUEST_STATE.in_(OPEN_STATES))
    .lateral()
)
_NEWEST_JOB_CREATED_AT = (
    select(func.max(Job.created_at)).where(col(Job.project_id) == Project.id).scalar_subquery()
)


class _ProjectRow(NamedTuple):
    """A row of _SELECT_PROJECTS."""

    project: Project
    provider: User
    job_count: int
    todo_count: int
    uninvoiced_count: int
    uninvoiced_amount: Decimal
    pending_job_count: int
    pending_request_count: int
    approved_request_count: int


_SELECT_PROJECTS = (
    Select[Project, User, int, int, int, Decimal, int, int, int](
        Project,
        User,
        _JOB_COUNTS.c.job_count,
        _UNINVOICED_JOB_COUNTS.c.todo_count,
        _UNINVOICED_JOB_COUNTS.c.done_count,
        _UNINVOICED_JOB_COUNTS.c.done_amount,
        _UNINVOICED_JOB_COUNTS.c.pending_count,
        _REQUEST_COUNTS.c.pending_count,
        _REQUEST_COUNTS.c.approved_count,
    )
    .join_from(Project, User)
    .join(_JOB_COUNTS, true())
    .join(_UNINVOICED_JOB_COUNTS, true())
    .join(_REQUEST_COUNTS, true())
)


async def read_visible_projects(session: AsyncSession, user: User) -> list[ProjectRead]:
    statement = _SELECT_PROJECTS.where(build_visibility_condition(user.id)).order_by(
        func.coalesce(_NEWEST_JOB_CREATED_AT, Project.created_at).desc(), col(Project.id).desc()
    )
    return [_build_project_read(_ProjectRow(*row), user) for row in await session.exec(statement)]


async def read_project(session: AsyncSession, user: User, project_id: UUID) -> ProjectRead:
    """Read a project that the caller has authorized `user` for."""
    row = (await session.exec(_SELECT_PROJECTS.where(Project.id == project_id))).one_or_none()
    if row is None:
        raise build_not_found_error()
    return _build_project_read(_ProjectRow(*row), user)


def _build_project_read(row: _ProjectRow, user: User) -> ProjectRead:
    project = row.project
    return ProjectRead(
        id=project.id,
        name=project.name,
        customer_company=project.customer_company,
        archived=project.archived,
        created_at=project.created_at,
        owner=UserSummary.model_validate(row.provider),
        role=get_role(project.owner_id, user.id),
        job_count=row.job_count,
        done_count=row.job_count - row.todo_count,
        uninvoiced_count=row.uninvoiced_count,
        uninvoiced_amount=row.uninvoiced_amount,
        pending_job_count=row.pending_job_count,
        pending_request_count=row.pending_request_count,
        approved_request_count=row.approved_request_count,
    )
