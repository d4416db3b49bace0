"""Reads jobs as the API returns them, with their counts, attachments and billing status."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.schemas import UserSummary
from app.jobs.access import authorize_job
from app.jobs.attachments import READY_ATTACHMENTS_OF_JOB, AttachmentRead
from app.jobs.billing_status import derive_billing_status
from app.jobs.schemas import JobRead
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from app.projects.access import build_not_found_error, get_role

_LIKER_IDS = func.array(select(JobLike.user_id).where(JobLike.job_id == Job.id).scalar_subquery())
_COMMENT_COUNT = (
    select(func.count())
    .where(Comment.job_id == Job.id, col(Comment.deleted_at).is_(None))
    .scalar_subquery()
)


class _JobRow(NamedTuple):
    """A row of _SELECT_JOBS. The defaults describe a job that nothing references yet."""

    job: Job
    project: Project
    provider_name: str
    request_state: BillingRequestState | None = None
    invoice_number: str | None = None
    liker_ids: Sequence[UUID] = ()
    comment_count: int = 0
    attachments_json: Sequence[object] = ()


_SELECT_JOBS = (
    Select[
        Job, Project, str, BillingRequestState | None, str | None, list[UUID], int, list[object]
    ](
        Job,
        Project,
        col(User.display_name),
        col(BillingRequest.state),
        col(Invoice.external_number),
        _LIKER_IDS,
        _COMMENT_COUNT,
        READY_ATTACHMENTS_OF_JOB,
    )
    .join_from(Job, Project)
    .join(User, col(User.id) == Project.owner_id)
    .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
    .outerjoin(Invoice, col(Invoice.id) == Job.invoice_id)
)


async def get_job(session: AsyncSession, user: User, job_id: UUID) -> JobRead:
    """Raises like `authorize_job`."""
    await authorize_job(session, user, job_id)
    return await read_job(session, user, job_id)


async def read_job(session: AsyncSession, user: User, job_id: UUID) -> JobRead:
    """Read a job that `user` is authorized for. Raises `not_found` if it was deleted since."""
    jobs = await read_jobs(session, user, [job_id])
    if not jobs:
        raise build_not_found_error()
    return jobs[0]


async def read_jobs(session: AsyncSession, user: User, job_ids: Sequence[UUID]) -> list[JobRead]:
    """Read jobs that `user` is authorized for, in no particular order."""
    rows = await session.exec(_SELECT_JOBS.where(col(Job.id).in_(job_ids)))
    return [_build_job_read(_JobRow(*row), user) for row in rows]


def build_new_job_read(job: Job, project: Project, provider: User) -> JobRead:
    """Build the resource of a job that was just inserted, without a query."""
    return _build_job_read(_JobRow(job, project, provider.display_name), provider)


def _build_job_read(row: _JobRow, user: User) -> JobRead:
    job, project = row.job, row.project
    return JobRead(
        id=job.id,
        project_id=project.id,
        project_name=project.name,
        owner=UserSummary(id=project.owner_id, display_name=row.provider_name),
        role=get_role(project.owner_id, user.id),
        title=job.title,
        description=job.description,
        priority=job.priority,
        amount=job.amount,
        status=job.status,
        acceptance=job.acceptance,
        reject_reason=job.reject_reason,
        done_at=job.done_at,
        billing_status=derive_billing_status(job.status, job.invoice_id, row.request_state),
        billing_request_id=job.billing_request_id,
        invoice_id=job.invoice_id,
        invoice_number=row.invoice_number,
        version=job.version,
        like_count=len(row.liker_ids),
        liked_by_me=user.id in row.liker_ids,
        comment_count=row.comment_count,
        attachments=[AttachmentRead.model_validate(values) for values in row.attachments_json],
        created_at=job.created_at,
        updated_at=job.updated_at,
    )
