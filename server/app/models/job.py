from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Computed, Identity, String
from sqlmodel import CheckConstraint, Column, Field, Index, SQLModel, text

from app.core.clock import get_current_time
from app.core.database import build_enum_type
from app.models.price_item import PriceItem, PriceItemsType


class JobPriority(StrEnum):
    HIGH = "high"
    NORMAL = "normal"


class JobStatus(StrEnum):
    TODO = "todo"
    DONE = "done"


class JobAcceptance(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


Answer = Literal[JobAcceptance.ACCEPTED, JobAcceptance.REJECTED]


class AnswerChannel(StrEnum):
    APP = "app"
    EMAIL_LINK = "email_link"


class JobEventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    DONE = "done"
    REOPENED = "reopened"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    BILLING_REQUESTED = "billing_requested"
    BILLING_APPROVED = "billing_approved"
    # The job was unchecked in an approved request.
    BILLING_DEFERRED = "billing_deferred"
    BILLING_REJECTED = "billing_rejected"
    BILLING_CANCELLED = "billing_cancelled"
    INVOICED = "invoiced"
    INVOICE_CORRECTED = "invoice_corrected"
    INVOICE_UNLINKED = "invoice_unlinked"


class Job(SQLModel, table=True):
    __tablename__ = "job"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (done_at IS NOT NULL)", name="ck_job_done_at"),
        CheckConstraint("invoice_id IS NULL OR status = 'done'", name="ck_job_invoiced_is_done"),
        CheckConstraint(
            "billing_request_id IS NULL OR status = 'done'", name="ck_job_requested_is_done"
        ),
        CheckConstraint("amount >= 0", name="ck_job_amount"),
        Index("ix_job_feed", "project_id", "created_at", "id"),
        Index(
            "ix_job_todo",
            "project_id",
            "created_at",
            "id",
            postgresql_where=text("done_at IS NULL"),
        ),
        Index(
            "ix_job_done",
            "project_id",
            "done_at",
            "id",
            postgresql_where=text("done_at IS NOT NULL"),
        ),
        Index(
            "ix_job_uninvoiced",
            "project_id",
            "done_at",
            "id",
            postgresql_include=[
                "status",
                "priority",
                "acceptance",
                "amount",
                "is_billable",
                "billing_request_id",
            ],
            postgresql_where=text("invoice_id IS NULL"),
        ),
        # A migration creates the function. It removes case, accents, apostrophes and typographic
        # variants.
        Column(
            "search_text",
            String,
            Computed("normalize_search_text(title || ' ' || description)", persisted=True),
        ),
        # A search reads the whole pending list for each project, so the list is kept short (kB).
        Index(
            "ix_job_search",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 64},
        ),
    )
    # Only conditions use search_text, so it is not loaded with a job.
    __mapper_args__: ClassVar[dict[str, object]] = {"exclude_properties": ["search_text"]}

    id: UUID = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    title: str
    description: str = ""
    priority: JobPriority = Field(default=JobPriority.NORMAL, sa_type=build_enum_type(JobPriority))
    # The sum of price_items, if there are any.
    amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)
    price_items: list[PriceItem] = Field(
        default_factory=list, sa_type=PriceItemsType, sa_column_kwargs={"server_default": "[]"}
    )
    # A no-charge job keeps its amount and price_items, so that the change can be undone.
    is_billable: bool = Field(default=True, sa_column_kwargs={"server_default": "true"})
    planned_date: date | None = None
    status: JobStatus = Field(default=JobStatus.TODO, sa_type=build_enum_type(JobStatus))
    acceptance: JobAcceptance = Field(
        default=JobAcceptance.PENDING, sa_type=build_enum_type(JobAcceptance)
    )
    reject_reason: str | None = None
    # Unlike acceptance, these two are not reset by an edit.
    last_answer: Answer | None = Field(default=None, sa_type=build_enum_type(JobAcceptance))
    accepted_amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)
    done_at: datetime | None = None
    # The request that holds the job. It stays set once invoiced, so unlinking restores it.
    billing_request_id: UUID | None = Field(
        default=None, foreign_key="billing_request.id", ondelete="SET NULL", index=True
    )
    invoice_id: UUID | None = Field(
        default=None, foreign_key="invoice.id", ondelete="SET NULL", index=True
    )
    version: int = 1
    # Identifies the call that made this version, so that its retry is recognized.
    last_write_hash: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)

    @property
    def charged_amount(self) -> Decimal | None:
        return self.amount if self.is_billable else Decimal(0)

    def record_answer(self, answer: Answer, reason: str | None = None) -> None:
        """Accept or reject the job. Only a rejection keeps `reason`."""
        self.acceptance = answer
        self.last_answer = answer
        if answer is JobAcceptance.ACCEPTED:
            self.accepted_amount = self.charged_amount
            self.reject_reason = None
        else:
            self.reject_reason = reason

    def increment_version(self, write_hash: str | None = None) -> None:
        """Record an edit, or a change of status, acceptance or invoice."""
        self.version += 1
        self.last_write_hash = write_hash
        self.updated_at = get_current_time()


class JobEvent(SQLModel, table=True):
    __tablename__ = "job_event"
    __table_args__ = (
        Index("ix_job_event_history", "job_id", "sequence_number"),
        Index(
            "ix_job_event_billing_request_id",
            "billing_request_id",
            postgresql_where=text("billing_request_id IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Orders the history, as `at` can be equal for two events and differ between machines.
    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    job_id: UUID = Field(foreign_key="job.id", ondelete="CASCADE")
    actor_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    kind: JobEventKind = Field(sa_type=build_enum_type(JobEventKind))
    at: datetime = Field(default_factory=get_current_time)
    reason: str | None = None
    answer_channel: AnswerChannel | None = Field(
        default=None, sa_type=build_enum_type(AnswerChannel)
    )
    done_at: datetime | None = None
    billing_request_id: UUID | None = Field(
        default=None, foreign_key="billing_request.id", ondelete="CASCADE"
    )
    invoice_number: str | None = None
    # The snapshot of a creation, edit or answer. An event of release 1.0 has only amount.
    title: str | None = None
    description: str | None = None
    priority: JobPriority | None = Field(default=None, sa_type=build_enum_type(JobPriority))
    planned_date: date | None = None
    amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)
    price_items: list[PriceItem] | None = Field(default=None, sa_type=PriceItemsType)
    is_billable: bool | None = None
    vat_rate: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
