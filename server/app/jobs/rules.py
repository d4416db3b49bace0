"""The conditions under which a job may change."""

from datetime import datetime, timedelta
from decimal import Decimal

from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode, InvalidFieldError
from app.models.job import Job, JobAcceptance, JobStatus
from app.models.project import Project

MAX_CLOCK_SKEW_MINUTES = 5


def check_version(job: Job, version: int) -> None:
    if version != job.version:
        message = f"version={version} is stale: job_id={job.id} has version={job.version}"
        raise ApiError(ErrorCode.VERSION_CONFLICT, message)


def check_vat_rate(project: Project, vat_rate: Decimal | None) -> None:
    """The project's rate is not part of a job's version, but it is part of the job's total."""
    if vat_rate != project.vat_rate:
        message = f"vatRate={vat_rate} is stale: the project has vat_rate={project.vat_rate}"
        raise ApiError(ErrorCode.VERSION_CONFLICT, message)


def check_status(job: Job, expected_status: JobStatus) -> None:
    if job.status is not expected_status:
        message = f"job_id={job.id} has status={job.status}, expected status={expected_status}"
        raise ApiError(ErrorCode.INVALID_STATE, message)


def check_unanswered(job: Job) -> None:
    if job.acceptance is not JobAcceptance.PENDING:
        message = f"job_id={job.id} already has acceptance={job.acceptance}"
        raise ApiError(ErrorCode.INVALID_STATE, message)


def check_unlocked(job: Job) -> None:
    """Raise `job_locked` for a job that is requested, approved or invoiced."""
    if job.invoice_id is not None:
        message = f"job_id={job.id} is linked to invoice_id={job.invoice_id}"
        raise ApiError(ErrorCode.JOB_LOCKED, message)
    if job.billing_request_id is not None:
        message = f"job_id={job.id} is held by billing_request_id={job.billing_request_id}"
        raise ApiError(ErrorCode.JOB_LOCKED, message)


def check_done_at(done_at: datetime | None) -> None:
    """Raise 422 for a future time beyond clock skew."""
    latest_time = get_current_time() + timedelta(minutes=MAX_CLOCK_SKEW_MINUTES)
    if done_at is not None and done_at > latest_time:
        message = (
            f"doneAt={done_at.isoformat()} is more than "
            f"MAX_CLOCK_SKEW_MINUTES={MAX_CLOCK_SKEW_MINUTES} in the future"
        )
        raise InvalidFieldError("doneAt", message)
