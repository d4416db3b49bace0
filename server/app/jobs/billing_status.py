"""A job's position in the invoicing flow, which is derived and never stored."""

from enum import StrEnum

from app.billing.models import BillingRequestState
from app.jobs.models import Job, JobStatus


class BillingStatus(StrEnum):
    NOT_DONE = "not_done"
    ELIGIBLE = "eligible"
    REQUESTED = "requested"
    APPROVED = "approved"
    INVOICED = "invoiced"


def derive_billing_status(job: Job, request_state: BillingRequestState | None) -> BillingStatus:
    """`request_state` is the state of the request named by `job.billing_request_id`, if any."""
    if job.invoice_id is not None:
        return BillingStatus.INVOICED
    if job.status is JobStatus.TODO:
        return BillingStatus.NOT_DONE
    if request_state is None:
        return BillingStatus.ELIGIBLE
    if request_state is BillingRequestState.PENDING:
        return BillingStatus.REQUESTED
    return BillingStatus.APPROVED
