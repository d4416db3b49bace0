"""Reads projects with their job and request counts, in one statement."""

from uuid import UUID

from sqlalchemy import bindparam, true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowSelect, RowValues, fetch_rows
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

_SELECT_PROJECTS = (
    RowSelect(
        col(Project.id),
        col(Project.name),
        col(Project.customer_company),
        col(Project.archived),
        col(Project.created_at),
        col(Project.owner_id),
        col(User.display_name).label("owner_name"),
        _JOB_COUNTS.c.job_count,
        (_JOB_COUNTS.c.job_count - _UNINVOICED_JOB_COUNTS.c.todo_count).label("done_count"),
        _UNINVOICED_JOB_COUNTS.c.done_count.label("uninvoiced_count"),
        _UNINVOICED_JOB_COUNTS.c.done_amount.label("uninvoiced_amount"),
        _UNINVOICED_JOB_COUNTS.c.pending_count.label("pending_job_count"),
        _REQUEST_COUNTS.c.pending_count.label("pending_request_count"),
        _REQUEST_COUNTS.c.approved_count.label("approved_request_count"),
    )
    .join_from(Project, User)
    .join(_JOB_COUNTS, true())
    .join(_UNINVOICED_JOB_COUNTS, true())
    .join(_REQUEST_COUNTS, true())
)
_NEWEST_JOB_CREATED_AT = (
    select(func.max(Job.created_at)).where(col(Job.project_id) == Project.id).scalar_subquery()
)
_SELECT_VISIBLE_PROJECTS = _SELECT_PROJECTS.where(
    build_visibility_condition(bindparam("user_id"))
).order_by(func.coalesce(_NEWEST_JOB_CREATED_AT, Project.created_at).desc(), col(Project.id).desc())
_SELECT_PROJECT_BY_ID = _SELECT_PROJECTS.where(col(Project.id) == bindparam("project_id"))


async def read_visible_projects(session: AsyncSession, user: User) -> list[ProjectRead]:
    rows = await fetch_rows(session, _SELECT_VISIBLE_PROJECTS, {"user_id": user.id})
    return [_build_project(row, user) for row in rows]


async def read_project(session: AsyncSession, user: User, project_id: UUID) -> ProjectRead:
    """Read a project that the caller has authorized `user` for."""
    rows = await fetch_rows(session, _SELECT_PROJECT_BY_ID, {"project_id": project_id})
    if not rows:
        raise build_not_found_error()
    return _build_project(rows[0], user)


def _build_project(row: RowValues, user: User) -> ProjectRead:
    owner = UserSummary(id=row["owner_id"], display_name=row["owner_name"])
    return ProjectRead.model_validate({**row, "owner": owner, "role": get_role(owner.id, user.id)})
