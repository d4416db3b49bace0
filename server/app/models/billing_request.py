from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.database import build_enum_type
from app.models.job import Answer, AnswerChannel, JobAcceptance
from app.models.price_item import PriceItem, PriceItemsType


class BillingRequestState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    MODIFIED = "modified"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    INVOICED = "invoiced"


APPROVED_STATES = (BillingRequestState.ACCEPTED, BillingRequestState.MODIFIED)
# A request in one of these states holds uninvoiced jobs.
OPEN_STATES = (BillingRequestState.PENDING, *APPROVED_STATES)


class BillingRequest(SQLModel, table=True):
    __tablename__ = "billing_request"
    __table_args__ = (
        Index("ix_billing_request_project_id_created_at", "project_id", "created_at", "id"),
        Index("ix_billing_request_project_id_state", "project_id", "state"),
        Index(
            "ix_billing_request_unreminded",
            "created_at",
            postgresql_where=text("state = 'pending' AND reminded_at IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    state: BillingRequestState = Field(
        default=BillingRequestState.PENDING, sa_type=build_enum_type(BillingRequestState)
    )
    # The project's rate when the request was sent.
    vat_rate: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
    reason: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    reminded_at: datetime | None = None
    answered_at: datetime | None = None
    answered_by_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    answer_channel: AnswerChannel | None = Field(
        default=None, sa_type=build_enum_type(AnswerChannel)
    )
    cancelled_at: datetime | None = None
    # Identifies the answer or cancellation that set `state`, so that its retry is recognized.
    last_write_hash: str | None = None


class BillingRequestLine(SQLModel, table=True):
    """A job as it was when the request was sent."""

    __tablename__ = "billing_request_line"

    billing_request_id: UUID = Field(
        primary_key=True, foreign_key="billing_request.id", ondelete="CASCADE"
    )
    # Not a foreign key: the line outlives a deleted job.
    job_id: UUID = Field(primary_key=True, index=True)
    title: str
    description: str = Field(default="", sa_column_kwargs={"server_default": ""})
    amount: Decimal | None = Field(max_digits=10, decimal_places=2)
    price_items: list[PriceItem] = Field(
        default_factory=list, sa_type=PriceItemsType, sa_column_kwargs={"server_default": "[]"}
    )
    done_at: datetime
    is_approved: bool = False
    # The job's values just before the request stopped being pending. Until then, read the job's.
    acceptance: JobAcceptance = Field(
        default=JobAcceptance.PENDING,
        sa_type=build_enum_type(JobAcceptance),
        sa_column_kwargs={"server_default": "pending"},
    )
    last_answer: Answer | None = Field(default=None, sa_type=build_enum_type(JobAcceptance))
    accepted_amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)


class AnswerSnapshot(SQLModel, table=True):
    """The parties when a request was answered, so that no later renaming changes its record."""

    __tablename__ = "answer_snapshot"

    billing_request_id: UUID = Field(
        primary_key=True, foreign_key="billing_request.id", ondelete="CASCADE"
    )
    provider_name: str
    project_name: str
    customer_company: str | None
    # Account deletion erases both.
    answered_by_name: str | None
    answered_by_email: str | None
