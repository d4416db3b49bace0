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
from app.models.invoice import Invoice
from app.models.job import Job, JobStatus
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_not_found_error, build_visibility_condition, get_role
from app.projects.approval import HAS_APPROVER, IS_AWAITING_ANSWER, build_approver_condition
from app.projects.schemas import ProjectRead

_IS_DONE = col(Job.status) == JobStatus.DONE
_IS_TO_INVOICE = _IS_DONE & col(Job.is_billable)

_JOB_COUNT = select(func.count()).where(Job.project_id == Project.id).scalar_subquery()
_INVOICE_COUNT = select(func.count()).where(Invoice.project_id == Project.id).scalar_subquery()
_MEMBERSHIP_COUNT = (
    select(func.count())
    .where(Membership.project_id == Project.id, Membership.status != MembershipStatus.REMOVED)
    .scalar_subquery()
)
# The partial index ix_job_uninvoiced answers this subquery without reading the table.
_UNINVOICED_JOB_COUNTS = (
    select(
        func.count().filter(~_IS_DONE).label("todo_count"),
        func.count().filter(_IS_TO_INVOICE).label("to_invoice_count"),
        func.coalesce(func.sum(Job.amount).filter(_IS_TO_INVOICE), 0).label("to_invoice_amount"),
        func.count().filter(IS_AWAITING_ANSWER).label("pending_count"),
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
    """A row of `_select_projects`."""

    project: Project
    provider: User
    can_approve: bool
    has_approver: bool
    membership_count: int
    invoice_count: int
    job_count: int
    todo_count: int
    uninvoiced_count: int
    uninvoiced_amount: Decimal
    pending_job_count: int
    pending_request_count: int
    approved_request_count: int


_ProjectSelect = Select[Project, User, bool, bool, int, int, int, int, int, Decimal, int, int, int]


async def read_visible_projects(session: AsyncSession, user: User) -> list[ProjectRead]:
    last_activity_at = func.coalesce(_NEWEST_JOB_CREATED_AT, Project.created_at)
    statement = (
        _select_projects(user)
        .where(build_visibility_condition(user.id))
        .order_by(last_activity_at.desc(), col(Project.id).desc())
    )
    return [_build_project_read(_ProjectRow(*row), user) for row in await session.exec(statement)]


async def read_project(session: AsyncSession, user: User, project_id: UUID) -> ProjectRead:
    """Read a project that the caller has authorized `user` for."""
    row = (await session.exec(_select_projects(user).where(Project.id == project_id))).one_or_none()
    if row is None:
        raise build_not_found_error()
    return _build_project_read(_ProjectRow(*row), user)


def _select_projects(user: User) -> _ProjectSelect:
    return (
        _ProjectSelect(
            Project,
            User,
            build_approver_condition(user.id),
            HAS_APPROVER,
            _MEMBERSHIP_COUNT,
            _INVOICE_COUNT,
            _JOB_COUNT,
            _UNINVOICED_JOB_COUNTS.c.todo_count,
            _UNINVOICED_JOB_COUNTS.c.to_invoice_count,
            _UNINVOICED_JOB_COUNTS.c.to_invoice_amount,
            _UNINVOICED_JOB_COUNTS.c.pending_count,
            _REQUEST_COUNTS.c.pending_count,
            _REQUEST_COUNTS.c.approved_count,
        )
        .join_from(Project, User)
        .join(_UNINVOICED_JOB_COUNTS, true())
        .join(_REQUEST_COUNTS, true())
    )


def _build_project_read(row: _ProjectRow, user: User) -> ProjectRead:
    project = row.project
    role = get_role(project.owner_id, user.id)
    is_pending_counted = role is Role.PROVIDER or row.can_approve
    return ProjectRead(
        id=project.id,
        name=project.name,
        customer_company=project.customer_company,
        vat_rate=project.vat_rate,
        archived=project.archived,
        created_at=project.created_at,
        owner=UserSummary.model_validate(row.provider),
        owner_phone_number=row.provider.phone_number,
        role=role,
        can_approve=row.can_approve,
        has_approver=row.has_approver,
        member_count=row.membership_count,
        job_count=row.job_count,
        done_count=row.job_count - row.todo_count,
        uninvoiced_count=row.uninvoiced_count,
        uninvoiced_amount=row.uninvoiced_amount,
        invoice_count=row.invoice_count,
        pending_job_count=row.pending_job_count if is_pending_counted else 0,
        pending_request_count=row.pending_request_count if is_pending_counted else 0,
        approved_request_count=row.approved_request_count,
    )
