"""The types that describe demo data. Each `at` is the time at which the action takes place."""

from dataclasses import dataclass, field
from datetime import date, datetime

from app.core.language import Language
from app.models.job import AnswerChannel, JobPriority


@dataclass(frozen=True)
class DemoUser:
    email: str
    display_name: str
    language: Language = "en"
    phone_number: str | None = None


@dataclass(frozen=True)
class DemoMembership:
    email: str
    notifications_enabled: bool = True
    can_approve: bool = True


@dataclass(frozen=True)
class DemoPriceItem:
    description: str
    quantity: str
    unit_price: str


@dataclass(frozen=True, kw_only=True)
class DemoJobEdit:
    """An edit after the job's answer, which therefore needs a new one."""

    at: datetime
    description: str
    amount: str


@dataclass(frozen=True)
class DemoJobAnswer:
    """An acceptance, or a rejection if `reject_reason` is set."""

    user: DemoUser
    at: datetime
    reject_reason: str | None = None


@dataclass(frozen=True)
class DemoPhoto:
    user: DemoUser
    at: datetime
    file_name: str


@dataclass(frozen=True)
class DemoComment:
    user: DemoUser
    at: datetime
    body: str


@dataclass(frozen=True)
class DemoLike:
    user: DemoUser
    at: datetime


@dataclass(frozen=True, kw_only=True)
class DemoJob:
    """`title` is unique in its project: requests and invoices refer to the job by it."""

    title: str
    description: str = ""
    amount: str | None
    price_items: list[DemoPriceItem] = field(default_factory=list)
    is_billable: bool = True
    planned_date: date | None = None
    priority: JobPriority = JobPriority.NORMAL
    created_at: datetime
    answer: DemoJobAnswer | None = None
    edit: DemoJobEdit | None = None
    done_at: datetime | None = None
    photos: list[DemoPhoto] = field(default_factory=list)
    comments: list[DemoComment] = field(default_factory=list)
    likes: list[DemoLike] = field(default_factory=list)


@dataclass(frozen=True)
class DemoRequestAnswer:
    """An approval, or a rejection if `approved_job_titles` is empty."""

    user: DemoUser
    at: datetime
    approved_job_titles: list[str]
    reason: str | None = None
    channel: AnswerChannel = AnswerChannel.APP


@dataclass(frozen=True, kw_only=True)
class DemoRequest:
    job_titles: list[str]
    created_at: datetime
    answer: DemoRequestAnswer | None = None
    cancelled_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class DemoInvoice:
    job_titles: list[str]
    created_at: datetime
    note: str | None = None
    # If set, the invoice is linked with a mistyped number, which is corrected at this time.
    corrected_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class DemoProject:
    """`requests` must be in chronological order."""

    provider: DemoUser
    name: str
    customer_company: str | None = None
    vat_rate: str | None = None
    created_at: datetime
    memberships: list[DemoMembership]
    jobs: list[DemoJob]
    requests: list[DemoRequest] = field(default_factory=list)
    invoices: list[DemoInvoice] = field(default_factory=list)
    archived_at: datetime | None = None
