"""Reads jobs as the API returns them, with their counts, attachments and billing status."""

from uuid import UUID

from sqlalchemy import bindparam, func, inspect
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import RowSelect, RowValues, fetch_rows
from app.core.schemas import UserSummary
from app.jobs.access import authorize_job
from app.jobs.attachments import READY_ATTACHMENTS_OF_JOB
from app.jobs.billing_status import derive_billing_status
from app.jobs.schemas import JobRead
from app.models.billing_request import BillingRequest
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.job_like import JobLike
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_not_found_error, get_role

_COUNT_LIKES = select(func.count()).where(col(JobLike.job_id) == Job.id)
_COUNT_OWN_LIKES = _COUNT_LIKES.where(col(JobLike.user_id) == bindparam("user_id"))
_COUNT_COMMENTS = select(func.count()).where(
    col(Comment.job_id) == Job.id, col(Comment.deleted_at).is_(None)
)

_SELECT_JOB_COLUMNS = RowSelect(
    *inspect(Job).columns,
    col(Project.name).label("project_name"),
    col(Project.owner_id),
    col(User.display_name).label("owner_name"),
    col(BillingRequest.state).label("request_state"),
    col(Invoice.external_number).label("invoice_number"),
    _COUNT_LIKES.label("like_count"),
    # A count uses the primary key, where EXISTS is planned as a scan of all the user's likes.
    (_COUNT_OWN_LIKES.scalar_subquery() > 0).label("liked_by_me"),
    _COUNT_COMMENTS.label("comment_count"),
    READY_ATTACHMENTS_OF_JOB.label("attachments"),
)
SELECT_JOBS = (
    _SELECT_JOB_COLUMNS.join_from(Job, Project, col(Project.id) == Job.project_id)
    .join(User, col(User.id) == Project.owner_id)
    .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
    .outerjoin(Invoice, col(Invoice.id) == Job.invoice_id)
)
_SELECT_JOB = SELECT_JOBS.where(col(Job.id) == bindparam("job_id"))


async def get_job(session: AsyncSession, user: User, job_id: UUID) -> JobRead:
    """Raises like `authorize_job`."""
    await authorize_job(session, user, job_id)
    return await read_job(session, user, job_id)


async def read_job(session: AsyncSession, user: User, job_id: UUID) -> JobRead:
    """Read a job that `user` is authorized for. Raises `not_found` if it was deleted since."""
    rows = await fetch_rows(session, _SELECT_JOB, {"job_id": job_id, "user_id": user.id})
    if not rows:
        raise build_not_found_error()
    return build_job_read(rows[0], user.id)


def build_new_job_read(job: Job, project: Project, owner: User) -> JobRead:
    """Build the resource of a job that was just inserted, which nothing references yet."""
    return JobRead(
        **job.model_dump(),
        project_name=project.name,
        owner=UserSummary.model_validate(owner),
        role=Role.PROVIDER,
        billing_status=derive_billing_status(job.status, invoice_id=None, request_state=None),
        invoice_number=None,
        like_count=0,
        liked_by_me=False,
        comment_count=0,
        attachments=[],
    )


def build_job_read(row: RowValues, user_id: UUID) -> JobRead:
    """Build the resource from a row of SELECT_JOBS."""
    return JobRead(
        **row,
        owner=UserSummary(id=row["owner_id"], display_name=row["owner_name"]),
        role=get_role(row["owner_id"], user_id),
        billing_status=derive_billing_status(
            row["status"], row["invoice_id"], row["request_state"]
        ),
    )
