"""Which jobs of a project can go into a billing request or an invoice."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.schemas import UninvoicedJobRead
from app.core.errors import ApiError, ErrorCode
from app.jobs.billing_status import BillingStatus, derive_billing_status
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import Job
from app.models.project import Role
from app.models.user import User
from app.projects.access import authorize_project


async def list_uninvoiced_jobs(
    session: AsyncSession, user: User, project_id: UUID
) -> list[UninvoicedJobRead]:
    """List a project's done, uninvoiced jobs, latest first. Raises `forbidden` for a customer."""
    await authorize_project(session, user, project_id, Role.PROVIDER)
    rows = await session.exec(_select_uninvoiced_jobs(project_id))
    return [
        UninvoicedJobRead(
            **job.model_dump(),
            billing_status=derive_billing_status(job.status, job.invoice_id, request_state),
        )
        for job, request_state in rows
    ]


async def load_billable_jobs(
    session: AsyncSession,
    project_id: UUID,
    job_ids: set[UUID],
    allowed_statuses: Collection[BillingStatus],
) -> list[Job]:
    """Load the jobs of `job_ids`. The caller must hold the project lock.

    Raises `job_not_eligible` unless each is a job of the project in one of `allowed_statuses`.
    """
    rows = await session.exec(_select_uninvoiced_jobs(project_id).where(col(Job.id).in_(job_ids)))
    jobs = [
        job
        for job, request_state in rows
        if derive_billing_status(job.status, job.invoice_id, request_state) in allowed_statuses
    ]
    ineligible_job_ids = job_ids - {job.id for job in jobs}
    if ineligible_job_ids:
        message = (
            f"job_id={min(ineligible_job_ids)} is not a job of project_id={project_id} "
            f"with billing_status={' or '.join(allowed_statuses)}"
        )
        raise ApiError(ErrorCode.JOB_NOT_ELIGIBLE, message)
    return jobs


def _select_uninvoiced_jobs(project_id: UUID) -> Select[Job, BillingRequestState]:
    return (
        select(Job, col(BillingRequest.state))
        .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
        .where(Job.project_id == project_id)
        .where(col(Job.done_at).is_not(None), col(Job.invoice_id).is_(None))
        .order_by(col(Job.done_at).desc(), col(Job.id).desc())
    )
