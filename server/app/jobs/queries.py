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
from app.jobs.attachments import AttachmentRead, read_ready_attachments
from app.jobs.billing_status import get_billing_status
from app.jobs.schemas import JobRead
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project
from app.models.user import User
from app.projects.access import build_not_found_error, get_role
from app.projects.approval import APPROVER_IDS_OF_PROJECT, IS_AWAITING_ANSWER

_LIKER_IDS = func.array(select(JobLike.user_id).where(JobLike.job_id == Job.id).scalar_subquery())
_COMMENT_COUNT = (
    select(func.count())
    .where(Comment.job_id == Job.id, col(Comment.deleted_at).is_(None))
    .scalar_subquery()
)


class _JobRow(NamedTuple):
    """A row of _SELECT_JOBS."""

    job: Job
    project: Project
    provider: User
    approver_ids: Sequence[UUID | None]
    is_awaiting_answer: bool
    request_state: BillingRequestState | None
    invoice_number: str | None
    liker_ids: Sequence[UUID]
    comment_count: int


_SELECT_JOBS = (
    Select[
        Job,
        Project,
        User,
        list[UUID | None],
        bool,
        BillingRequestState | None,
        str | None,
        list[UUID],
        int,
    ](
        Job,
        Project,
        User,
        APPROVER_IDS_OF_PROJECT,
        IS_AWAITING_ANSWER,
        col(BillingRequest.state),
        col(Invoice.external_number),
        _LIKER_IDS,
        _COMMENT_COUNT,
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
    job_rows = [_JobRow(*row) for row in rows]
    attachments_by_job_id = await read_ready_attachments(session, job_ids)
    return [_build_job_read(row, attachments_by_job_id[row.job.id], user) for row in job_rows]


def _build_job_read(row: _JobRow, attachments: list[AttachmentRead], user: User) -> JobRead:
    job, project = row.job, row.project
    return JobRead(
        id=job.id,
        project_id=project.id,
        project_name=project.name,
        project_archived=project.archived,
        owner=UserSummary.model_validate(row.provider),
        owner_phone_number=row.provider.phone_number,
        role=get_role(project.owner_id, user.id),
        can_approve=user.id in row.approver_ids,
        has_approver=bool(row.approver_ids),
        title=job.title,
        description=job.description,
        priority=job.priority,
        amount=job.amount,
        price_items=job.price_items,
        is_billable=job.is_billable,
        vat_rate=project.vat_rate,
        planned_date=job.planned_date,
        status=job.status,
        acceptance=job.acceptance,
        last_answer=job.last_answer,
        is_awaiting_answer=row.is_awaiting_answer,
        reject_reason=job.reject_reason,
        done_at=job.done_at,
        billing_status=get_billing_status(job, row.request_state),
        billing_request_id=job.billing_request_id,
        invoice_id=job.invoice_id,
        invoice_number=row.invoice_number,
        version=job.version,
        like_count=len(row.liker_ids),
        liked_by_me=user.id in row.liker_ids,
        comment_count=row.comment_count,
        attachments=attachments,
        created_at=job.created_at,
        updated_at=job.updated_at,
    )
