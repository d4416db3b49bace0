from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import (
    Amount,
    AmountInput,
    ApiModel,
    DateInput,
    Omittable,
    Reason,
    Text,
    TimestampInput,
    UserSummary,
)
from app.jobs.attachments import AttachmentRead
from app.jobs.billing_status import BillingStatus
from app.jobs.pricing import PriceItemsInput
from app.models.job import (
    Answer,
    AnswerChannel,
    JobAcceptance,
    JobEventKind,
    JobPriority,
    JobStatus,
)
from app.models.price_item import PriceItem
from app.models.project import Role
from app.projects.paging import ProjectFilter, ProjectPageQuery
from app.projects.schemas import VatRateInput

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 4000
MAX_SEARCH_LENGTH = 200

JobTitle = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
JobDescription = Annotated[Text, Field(max_length=MAX_DESCRIPTION_LENGTH)]
SearchText = Annotated[Text, Field(max_length=MAX_SEARCH_LENGTH)]


class JobCreate(ApiModel):
    id: UUID
    title: JobTitle
    description: JobDescription | None = None
    priority: JobPriority = JobPriority.NORMAL
    amount: AmountInput | None = None
    price_items: PriceItemsInput = Field(default_factory=list)
    is_billable: bool = True
    planned_date: DateInput | None = None
    status: JobStatus = JobStatus.TODO


class JobChange(ApiModel):
    """`version` is the version of the job that the caller saw."""

    version: int


class JobUpdate(JobChange):
    title: Omittable[JobTitle] = None
    description: JobDescription | None = None
    priority: Omittable[JobPriority] = None
    amount: AmountInput | None = None
    price_items: Omittable[PriceItemsInput] = None
    is_billable: Omittable[bool] = None
    planned_date: DateInput | None = None


class JobCompletion(ApiModel):
    """The offline queue omits `version`, so that neither a change nor a fast clock refuses it.

    A job that is done then stays unchanged, and a future `doneAt` becomes the current time.
    """

    version: int | None = None
    done_at: TimestampInput | None = None


class JobAnswer(JobChange):
    reason: Reason = None
    vat_rate: VatRateInput | None = Field(
        default=None,
        description="The project's rate that the caller saw. If it is sent, also as null, any "
        "other rate gets version_conflict.",
    )


class JobFilter(ProjectFilter):
    status: JobStatus | None = None
    priority: JobPriority | None = None
    acceptance: JobAcceptance | None = None
    awaiting_answer: bool = Field(
        default=False,
        description="Only the jobs with isAwaitingAnswer. A customer who cannot approve has none.",
    )
    invoiced: bool | None = Field(
        default=None, description="A no-charge job that is done matches neither value."
    )
    done_since: TimestampInput | None = None
    query: SearchText | None = None
    include_archived: bool | None = Field(
        default=None, description="Ignored with projectId. The default is true only with query."
    )


class JobQuery(JobFilter, ProjectPageQuery):
    pass


class JobSummaryRead(ApiModel):
    """The figures of all jobs that match a filter. A no-charge job adds only to `jobCount`."""

    job_count: int
    amount: Amount
    missing_amount_count: int


class JobRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    project_archived: bool
    owner: UserSummary
    owner_phone_number: str | None
    role: Role
    can_approve: bool = Field(description="The caller is a customer who can approve.")
    title: str
    description: str
    priority: JobPriority
    amount: Amount | None
    price_items: list[PriceItem]
    is_billable: bool
    vat_rate: Amount | None
    planned_date: date | None
    status: JobStatus
    acceptance: JobAcceptance
    last_answer: Answer | None
    is_awaiting_answer: bool = Field(
        description="The job is pending, in no request or invoice, billable or still to do, and "
        "its project is not archived."
    )
    reject_reason: str | None
    done_at: datetime | None
    billing_status: BillingStatus
    billing_request_id: UUID | None
    is_request_unanswerable: bool = Field(
        description="The job is in a pending request, and no active or invited member can approve."
    )
    invoice_id: UUID | None
    invoice_number: str | None
    version: int
    like_count: int
    liked_by_me: bool
    comment_count: int
    attachments: list[AttachmentRead]
    created_at: datetime
    updated_at: datetime


class JobEventRead(ApiModel):
    """The fields from `title` on are the job as it stood at a creation, edit or answer."""

    id: UUID
    kind: JobEventKind
    actor: UserSummary | None
    at: datetime
    reason: str | None
    answer_channel: AnswerChannel | None
    done_at: datetime | None
    billing_request_id: UUID | None
    invoice_number: str | None
    title: str | None
    description: str | None
    priority: JobPriority | None
    planned_date: date | None
    amount: Amount | None
    price_items: list[PriceItem] | None
    is_billable: bool | None
    vat_rate: Amount | None


class TotalsQuery(ApiModel):
    """The starts of the current periods in the caller's time zone."""

    day_start: TimestampInput
    week_start: TimestampInput
    month_start: TimestampInput
    year_start: TimestampInput


class TotalsRead(ApiModel):
    high_priority_count: int
    todo_count: int
    uninvoiced_count: int
    uninvoiced_amount: Amount
    # The jobs of uninvoiced_count that have no amount.
    missing_amount_count: int
    done_today_count: int
    done_week_count: int
    done_month_count: int
    done_year_count: int
