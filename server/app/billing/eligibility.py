"""Which jobs can go into a billing request, an approval or an invoice."""

from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.jobs.billing_status import BillingStatus, get_billing_status
from app.jobs.rules import check_version
from app.models.billing_request import BillingRequest
from app.models.job import Job


async def load_billable_jobs(
    session: AsyncSession,
    project_id: UUID,
    job_ids: set[UUID],
    job_versions: Mapping[UUID, int] | None,
    allowed_statuses: Collection[BillingStatus],
) -> list[Job]:
    """Load the jobs of `job_ids`. The caller must hold the project lock.

    Raises like `check_job_versions`, and `job_not_eligible` unless each is a job of the project
    in one of `allowed_statuses`.
    """
    statement = (
        select(Job, col(BillingRequest.state))
        .outerjoin(BillingRequest, col(BillingRequest.id) == Job.billing_request_id)
        .where(Job.project_id == project_id, col(Job.id).in_(job_ids))
    )
    rows = (await session.exec(statement)).all()
    check_job_versions((job for job, _ in rows), job_versions)

    jobs = [job for job, state in rows if get_billing_status(job, state) in allowed_statuses]
    ineligible_job_ids = job_ids - {job.id for job in jobs}
    if ineligible_job_ids:
        message = (
            f"job_id={min(ineligible_job_ids)} is not a job of project_id={project_id} "
            f"with billing_status={' or '.join(allowed_statuses)}"
        )
        raise ApiError(ErrorCode.JOB_NOT_ELIGIBLE, message)
    return jobs


def check_job_versions(jobs: Iterable[Job], job_versions: Mapping[UUID, int] | None) -> None:
    """Raise `version_conflict` if `job_versions` has another version for one of `jobs`."""
    for job in jobs:
        if job_versions is not None and job.id in job_versions:
            check_version(job, job_versions[job.id])
