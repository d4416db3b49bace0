from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.database import build_enum_type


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
    reason: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    reminded_at: datetime | None = None
    answered_at: datetime | None = None
    answered_by_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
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
    job_id: UUID = Field(primary_key=True)
    title: str
    amount: Decimal | None = Field(max_digits=10, decimal_places=2)
    done_at: datetime
    is_approved: bool = False
