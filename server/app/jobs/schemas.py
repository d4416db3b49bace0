from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import (
    Amount,
    AmountInput,
    ApiModel,
    Omittable,
    Reason,
    Text,
    TimestampInput,
    UserSummary,
)
from app.jobs.attachments import AttachmentRead
from app.jobs.billing_status import BillingStatus
from app.models.job import JobAcceptance, JobEventKind, JobPriority, JobStatus
from app.models.project import Role
from app.projects.paging import ProjectPageQuery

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
    status: JobStatus = JobStatus.TODO


class JobChange(ApiModel):
    """`version` is the version of the job that the caller saw."""

    version: int


class JobUpdate(JobChange):
    title: Omittable[JobTitle] = None
    description: JobDescription | None = None
    priority: Omittable[JobPriority] = None
    amount: AmountInput | None = None


class JobCompletion(ApiModel):
    """The offline queue omits `version`, so that neither a change nor a fast clock refuses it.

    A job that is done then stays unchanged, and a future `doneAt` becomes the current time.
    """

    version: int | None = None
    done_at: TimestampInput | None = None


class JobAnswer(JobChange):
    reason: Reason = None


class JobQuery(ProjectPageQuery):
    status: JobStatus | None = None
    priority: JobPriority | None = None
    acceptance: JobAcceptance | None = None
    invoiced: bool | None = None
    done_since: TimestampInput | None = None
    query: SearchText | None = None


class JobRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    owner: UserSummary
    role: Role
    title: str
    description: str
    priority: JobPriority
    amount: Amount | None
    status: JobStatus
    acceptance: JobAcceptance
    reject_reason: str | None
    done_at: datetime | None
    billing_status: BillingStatus
    billing_request_id: UUID | None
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
    id: UUID
    kind: JobEventKind
    actor: UserSummary | None
    at: datetime
    reason: str | None
    amount: Amount | None
    invoice_number: str | None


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
