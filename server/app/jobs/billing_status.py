"""A job's position in the invoicing flow, which is derived and never stored."""

from enum import StrEnum

from app.models.billing_request import BillingRequestState
from app.models.job import Job, JobStatus


class BillingStatus(StrEnum):
    NOT_DONE = "not_done"
    ELIGIBLE = "eligible"
    REQUESTED = "requested"
    APPROVED = "approved"
    INVOICED = "invoiced"
    NO_CHARGE = "no_charge"


def get_billing_status(job: Job, request_state: BillingRequestState | None) -> BillingStatus:
    """`request_state` is the state of the request that holds the job, if any."""
    if not job.is_billable:
        return BillingStatus.NO_CHARGE
    if job.invoice_id is not None:
        return BillingStatus.INVOICED
    if job.status is JobStatus.TODO:
        return BillingStatus.NOT_DONE
    return get_uninvoiced_status(request_state)


def get_uninvoiced_status(request_state: BillingRequestState | None) -> BillingStatus:
    """Return the status of a job that is done, billable and not invoiced."""
    if request_state is None:
        return BillingStatus.ELIGIBLE
    if request_state is BillingRequestState.PENDING:
        return BillingStatus.REQUESTED
    return BillingStatus.APPROVED
