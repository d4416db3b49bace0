from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from app.billing.approvers import ApproverStatus
from app.billing.downloads import DownloadQuery
from app.billing.flags import is_flagged
from app.core.schemas import BOUNDED_INPUT, Amount, ApiModel, Reason, UserSummary
from app.jobs.billing_status import BillingStatus
from app.models.billing_request import BillingRequestState
from app.models.job import Answer, AnswerChannel, JobAcceptance
from app.models.price_item import PriceItem
from app.models.project import Role
from app.projects.paging import ProjectPageQuery

MAX_BILLED_JOB_COUNT = 500

# The jobs of one request or invoice. A repeated id counts once.
# Serialized in order, so that `compute_write_hash` is equal for equal sets.
JobIds = Annotated[
    set[UUID],
    Field(min_length=1, max_length=MAX_BILLED_JOB_COUNT),
    BOUNDED_INPUT,
    PlainSerializer(sorted, return_type=list[UUID]),
]
JobVersions = Annotated[
    dict[UUID, int],
    Field(
        max_length=MAX_BILLED_JOB_COUNT,
        description="By job id, the version that the caller saw. Another gets version_conflict.",
    ),
    BOUNDED_INPUT,
]


class BillingRequestCreate(ApiModel):
    id: UUID
    job_ids: JobIds
    job_versions: JobVersions | None = None


class BillingRequestApproval(ApiModel):
    job_ids: JobIds
    job_versions: JobVersions | None = None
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
    can_approve: bool | None = None
    include_lines: bool = Field(
        default=True, description="If false, lines and the three lists of job ids are empty."
    )


class ExportQuery(DownloadQuery):
    project_id: UUID | None = None


class BillingRequestLineRead(ApiModel):
    """`acceptance`, `lastAnswer` and `acceptedAmount` follow the job until the request closes."""

    job_id: UUID
    job_version: int | None = Field(description="The job's current one, or null once deleted.")
    title: str
    description: str
    amount: Amount | None
    price_items: list[PriceItem]
    done_at: datetime
    acceptance: JobAcceptance
    last_answer: Answer | None
    last_answered_by: UserSummary | None = Field(description="Null unless the request is pending.")
    accepted_amount: Amount | None
    invoice_number: str | None = Field(description="The job's current one.")
    thumbnail_attachment_id: UUID | None

    @property
    def is_flagged(self) -> bool:
        return is_flagged(self.acceptance, self.last_answer)


class JobTotal(ApiModel):
    job_count: int
    amount: Amount
    # The jobs of job_count that have no amount.
    missing_amount_count: int


class BillingRequestRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    owner: UserSummary
    role: Role
    can_approve: bool = Field(description="Whether the caller is a customer who can approve.")
    approver_status: ApproverStatus
    state: BillingRequestState
    requested_job_ids: list[UUID]
    approved_job_ids: list[UUID] | None
    held_job_ids: list[UUID] = Field(
        description="The jobs that the request still holds. An approved job that was left out "
        "of the invoice is not among them, even after that invoice is unlinked."
    )
    lines: list[BillingRequestLineRead]
    vat_rate: Amount | None
    requested_job_count: int
    requested_amount: Amount
    requested_gross_amount: Amount | None
    approved_job_count: int | None
    approved_amount: Amount | None
    approved_gross_amount: Amount | None
    total: JobTotal = Field(
        description="The approved jobs that the request still holds. After a cancellation, "
        "all approved jobs; without an approval, all requested jobs."
    )
    reason: str | None
    created_at: datetime
    reminded_at: datetime | None
    answered_at: datetime | None
    answered_by: UserSummary | None
    answer_channel: AnswerChannel | None
    cancelled_at: datetime | None
    invoice_id: UUID | None
    invoice_number: str | None


class WaitingRequestsRead(ApiModel):
    request_count: int
    project_count: int
    amount: Amount
    gross_amount: Amount | None = Field(description="Null unless every request has a VAT rate.")
    oldest_requests: list[BillingRequestRead] = Field(description="Oldest first, without lines.")


class ShareLinkRead(ApiModel):
    url: str = Field(description="The request's portal page, without a token.")


class UnapprovedOutcome(StrEnum):
    """What an answer did to a job that it did not approve."""

    DEFERRED = "deferred"
    REJECTED = "rejected"


class UninvoicedJobRead(ApiModel):
    id: UUID
    version: int
    title: str
    amount: Amount | None
    price_items: list[PriceItem]
    done_at: datetime
    acceptance: JobAcceptance
    billing_status: BillingStatus
    billing_request_id: UUID | None
    last_billing_answer: UnapprovedOutcome | None = Field(
        description="Null if the job's latest answered request approved it, or it has none."
    )


class EligibleProjectRead(ApiModel):
    id: UUID
    name: str
    vat_rate: Amount | None
    approver_status: ApproverStatus
    approver_names: list[str] = Field(description="Customers' names, then invitees' addresses.")
    jobs: list[UninvoicedJobRead]
