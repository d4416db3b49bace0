"""Reads jobs as the API returns them, with their counts, attachments and billing status."""

from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, and_, any_, bindparam, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.schemas import UserSummary
from app.jobs.access import authorize_job
from app.jobs.attachments import READY_ATTACHMENTS_OF_JOB, AttachmentRead
from app.jobs.billing_status import get_billing_status
from app.jobs.schemas import JobRead
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from app.projects.access import (
    build_not_found_error,
    get_role,
    is_participant,
)
from app.projects.approval import HAS_APPROVER, IS_AWAITING_ANSWER

_USER_ID = bindparam("user_id", type_=Uuid())

_LIKE_COUNT = select(func.count()).where(JobLike.job_id == Job.id).scalar_subquery()
# A count uses the primary key, where EXISTS is planned as a scan of all the user's likes.
_IS_LIKED_BY_USER = _LIKE_COUNT.where(col(JobLike.user_id) == _USER_ID) > 0
_COMMENT_COUNT = (
    select(func.count())
    .where(Comment.job_id == Job.id, col(Comment.deleted_at).is_(None))
    .scalar_subquery()
)
_IS_REQUEST_UNANSWERABLE = and_(
    col(BillingRequest.state).is_not_distinct_from(BillingRequestState.PENDING), ~HAS_APPROVER
)


class _JobRow(NamedTuple):
    """A row of _SELECT_JOBS. The defaults describe a new job, as its provider sees it."""

    job: Job
    project_name: str
    is_project_archived: bool
    vat_rate: Decimal | None
    provider_id: UUID
    provider_name: str
    provider_phone_number: str | None
    is_awaiting_answer: bool
    membership_status: MembershipStatus | None = None
    can_approve: bool = False
    request_state: BillingRequestState | None = None
    is_request_unanswerable: bool = False
    invoice_number: str | None = None
    like_count: int = 0
    is_liked_by_user: bool = False
    comment_count: int = 0
    attachments_json: list[object] | None = None


# A constant with parameters, because SQLAlchemy needs longer to build it than to run it.
_SELECT_JOBS = (
    Select[
        Job,
        str,
        bool,
        Decimal | None,
        UUID,
        str,
        str | None,
        bool,
        MembershipStatus | None,
        bool,
        BillingRequestState | None,
        bool,
        str | None,
        int,
        bool,
        int,
        list[object] | None,
    ](
        Job,
        col(Project.name),
        col(Project.archived),
        col(Project.vat_rate),
        col(User.id),
        col(User.display_name),
        col(User.phone_number),
        IS_AWAITING_ANSWER,
        col(Membership.status),
        col(Membership.can_approve).is_(True),
        col(BillingRequest.state),
        _IS_REQUEST_UNANSWERABLE,
        col(Invoice.external_number),
        _LIKE_COUNT,
        _IS_LIKED_BY_USER,
        _COMMENT_COUNT,
        READY_ATTACHMENTS_OF_JOB,
    )
    .join_from(Job, Project)
    .join(User, col(User.id) == Project.owner_id)
    .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
    .outerjoin(Invoice, col(Invoice.id) == Job.invoice_id)
    .outerjoin(
        Membership,
        and_(col(Membership.project_id) == Project.id, col(Membership.user_id) == _USER_ID),
    )
)
# PostgreSQL would plan _SELECT_JOBS_BY_ID again on every call with a single id.
_SELECT_JOB = _SELECT_JOBS.where(col(Job.id) == bindparam("job_id"))
_SELECT_JOBS_BY_ID = _SELECT_JOBS.where(
    col(Job.id) == any_(bindparam("job_ids", type_=ARRAY(Uuid())))
)

_NEWEST_FIRST = (col(Job.created_at).desc(), col(Job.id).desc())
_NEWEST_JOB_IDS = func.array(
    select(Job.id)
    .where(Job.project_id == bindparam("project_id"))
    .order_by(*_NEWEST_FIRST)
    .limit(bindparam("job_count", type_=Integer()))
    .scalar_subquery()
)
_SELECT_NEWEST_JOBS = _SELECT_JOBS.where(col(Job.id) == any_(_NEWEST_JOB_IDS)).order_by(
    *_NEWEST_FIRST
)


async def get_job(session: AsyncSession, user: User, job_id: UUID) -> JobRead:
    """Raises like `authorize_job`."""
    rows = await session.exec(_SELECT_JOB, params={"job_id": job_id, "user_id": user.id})
    jobs = _build_visible_jobs([_JobRow(*row) for row in rows], user)
    if jobs:
        return jobs[0]
    # This tells a removed customer why the job is not visible.
    await authorize_job(session, user, job_id)
    raise build_not_found_error()


async def read_visible_jobs(
    session: AsyncSession, user: User, job_ids: list[UUID]
) -> list[JobRead]:
    """Read those of `job_ids` that `user` may see, in no particular order."""
    if not job_ids:
        return []
    rows = await session.exec(_SELECT_JOBS_BY_ID, params={"job_ids": job_ids, "user_id": user.id})
    return _build_visible_jobs([_JobRow(*row) for row in rows], user)


async def read_newest_jobs(
    session: AsyncSession, user: User, project_id: UUID, job_count: int
) -> list[JobRead]:
    """Read a project's newest jobs, or none if `user` may not see the project."""
    params = {"project_id": project_id, "job_count": job_count, "user_id": user.id}
    rows = await session.exec(_SELECT_NEWEST_JOBS, params=params)
    return _build_visible_jobs([_JobRow(*row) for row in rows], user)


def build_new_job_read(job: Job, project: Project, provider: User) -> JobRead:
    """Build the resource of a job that was just inserted, without a query."""
    row = _JobRow(
        job=job,
        project_name=project.name,
        is_project_archived=project.archived,
        vat_rate=project.vat_rate,
        provider_id=provider.id,
        provider_name=provider.display_name,
        provider_phone_number=provider.phone_number,
        is_awaiting_answer=job.is_billable or job.done_at is None,
    )
    return _build_job_read(row, provider)


def _build_visible_jobs(rows: list[_JobRow], user: User) -> list[JobRead]:
    return [
        _build_job_read(row, user)
        for row in rows
        if is_participant(user, row.provider_id, row.membership_status)
    ]


def _build_job_read(row: _JobRow, user: User) -> JobRead:
    job = row.job
    return JobRead(
        id=job.id,
        project_id=job.project_id,
        project_name=row.project_name,
        project_archived=row.is_project_archived,
        owner=UserSummary(id=row.provider_id, display_name=row.provider_name),
        owner_phone_number=row.provider_phone_number,
        role=get_role(row.provider_id, user.id),
        can_approve=row.can_approve,
        title=job.title,
        description=job.description,
        priority=job.priority,
        amount=job.amount,
        price_items=job.price_items,
        is_billable=job.is_billable,
        vat_rate=row.vat_rate,
        planned_date=job.planned_date,
        status=job.status,
        acceptance=job.acceptance,
        last_answer=job.last_answer,
        is_awaiting_answer=row.is_awaiting_answer,
        reject_reason=job.reject_reason,
        done_at=job.done_at,
        billing_status=get_billing_status(job, row.request_state),
        billing_request_id=job.billing_request_id,
        is_request_unanswerable=row.is_request_unanswerable,
        invoice_id=job.invoice_id,
        invoice_number=row.invoice_number,
        version=job.version,
        like_count=row.like_count,
        liked_by_me=row.is_liked_by_user,
        comment_count=row.comment_count,
        attachments=[AttachmentRead.model_validate(item) for item in row.attachments_json or []],
        created_at=job.created_at,
        updated_at=job.updated_at,
    )
