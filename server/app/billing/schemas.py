from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from app.core.schemas import Amount, ApiModel, Reason, UserSummary
from app.jobs.billing_status import BillingStatus
from app.models.billing_request import BillingRequestState
from app.models.job import JobAcceptance
from app.models.project import Role
from app.projects.paging import ProjectPageQuery

MAX_BILLED_JOB_COUNT = 500

# The jobs of one request or invoice. A repeated id counts once.
# Serialized in order, so that `compute_write_hash` is equal for equal sets.
JobIds = Annotated[
    set[UUID],
    Field(min_length=1, max_length=MAX_BILLED_JOB_COUNT),
    PlainSerializer(sorted, return_type=list[UUID]),
]


class BillingRequestCreate(ApiModel):
    id: UUID
    job_ids: JobIds


class BillingRequestApproval(ApiModel):
    job_ids: JobIds
    reason: Reason = None


class BillingRequestRejection(ApiModel):
    reason: Reason = None


class BillingRequestCancellation(ApiModel):
    expected_state: BillingRequestState | None = Field(
        default=None,
        description="The state that the provider saw. Any other state gets invalid_state, so that "
        "an approval that arrived meanwhile is not cancelled unseen.",
    )


class BillingRequestQuery(ProjectPageQuery):
    state: list[BillingRequestState] = Field(default_factory=list)


class BillingRequestLineRead(ApiModel):
    job_id: UUID
    title: str
    amount: Amount | None
    done_at: datetime
    thumbnail_attachment_id: UUID | None


class BillingRequestRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    owner: UserSummary
    role: Role
    state: BillingRequestState
    requested_job_ids: list[UUID]
    approved_job_ids: list[UUID] | None
    held_job_ids: list[UUID] = Field(
        description="The jobs that the request still holds. An approved job that was left out "
        "of the invoice is not among them, even after that invoice is unlinked."
    )
    lines: list[BillingRequestLineRead]
    requested_amount: Amount
    approved_amount: Amount | None
    reason: str | None
    created_at: datetime
    reminded_at: datetime | None
    answered_at: datetime | None
    answered_by: UserSummary | None
    cancelled_at: datetime | None
    invoice_id: UUID | None
    invoice_number: str | None


class UninvoicedJobRead(ApiModel):
    id: UUID
    title: str
    amount: Amount | None
    done_at: datetime
    acceptance: JobAcceptance
    billing_status: BillingStatus
    billing_request_id: UUID | None
