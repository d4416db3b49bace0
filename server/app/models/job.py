from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity
from sqlmodel import CheckConstraint, Column, Field, Index, SQLModel, text

from app.core.clock import get_current_time
from app.core.database import build_enum_type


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


class JobEventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    DONE = "done"
    REOPENED = "reopened"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    INVOICED = "invoiced"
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
            postgresql_include=["status", "priority", "acceptance", "amount"],
            postgresql_where=text("invoice_id IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    title: str
    description: str = ""
    priority: JobPriority = Field(default=JobPriority.NORMAL, sa_type=build_enum_type(JobPriority))
    amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)
    status: JobStatus = Field(default=JobStatus.TODO, sa_type=build_enum_type(JobStatus))
    acceptance: JobAcceptance = Field(
        default=JobAcceptance.PENDING, sa_type=build_enum_type(JobAcceptance)
    )
    reject_reason: str | None = None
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

    def increment_version(self, write_hash: str | None = None) -> None:
        """Record an edit, or a change of status, acceptance or invoice."""
        self.version += 1
        self.last_write_hash = write_hash
        self.updated_at = get_current_time()


class JobEvent(SQLModel, table=True):
    __tablename__ = "job_event"
    __table_args__ = (Index("ix_job_event_history", "job_id", "sequence_number"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Orders the history, as `at` can be equal for two events and differ between machines.
    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    job_id: UUID = Field(foreign_key="job.id", ondelete="CASCADE")
    actor_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    kind: JobEventKind = Field(sa_type=build_enum_type(JobEventKind))
    at: datetime = Field(default_factory=get_current_time)
    reason: str | None = None
    amount: Decimal | None = Field(default=None, max_digits=10, decimal_places=2)
    invoice_number: str | None = None
