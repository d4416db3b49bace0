from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from app.core.clock import get_current_time
from app.core.database import build_enum_type


class NotificationKind(StrEnum):
    JOB_CREATED = "job_created"
    JOB_COMPLETED = "job_completed"
    JOB_UPDATED = "job_updated"
    JOB_PLANNED = "job_planned"
    JOB_ACCEPTED = "job_accepted"
    JOB_REJECTED = "job_rejected"
    COMMENT_ADDED = "comment_added"
    JOB_LIKED = "job_liked"
    ATTACHMENT_ADDED = "attachment_added"
    BILLING_REQUESTED = "billing_requested"
    BILLING_REMINDER = "billing_reminder"
    BILLING_CANCELLED = "billing_cancelled"
    BILLING_ACCEPTED = "billing_accepted"
    BILLING_MODIFIED = "billing_modified"
    BILLING_REJECTED = "billing_rejected"
    INVOICE_LINKED = "invoice_linked"
    INVOICE_CORRECTED = "invoice_corrected"
    INVOICE_UNLINKED = "invoice_unlinked"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


def _build_reference_index(column_name: str) -> Index:
    """Index a nullable foreign key for its ON DELETE rule, leaving out the NULL rows."""
    return Index(
        f"ix_notification_{column_name}",
        column_name,
        postgresql_where=text(f"{column_name} IS NOT NULL"),
    )


class Notification(SQLModel, table=True):
    """One event for one recipient. Its text is rendered from the references."""

    __tablename__ = "notification"
    __table_args__ = (
        Index("ix_notification_activity", "recipient_id", "project_id", "created_at", "id"),
        Index(
            "ix_notification_unread",
            "recipient_id",
            "project_id",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(
            "ix_notification_email_pending", "created_at", postgresql_where=text("is_email_pending")
        ),
        Index(
            "uq_notification_job_liked",
            "job_id",
            "actor_id",
            unique=True,
            postgresql_where=text("kind = 'job_liked'"),
        ),
        _build_reference_index("actor_id"),
        _build_reference_index("job_id"),
        _build_reference_index("job_event_id"),
        _build_reference_index("comment_id"),
        _build_reference_index("attachment_id"),
        _build_reference_index("billing_request_id"),
        _build_reference_index("invoice_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    recipient_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    kind: NotificationKind = Field(sa_type=build_enum_type(NotificationKind))
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE", index=True)
    # NULL for a deleted account and for the automatic reminder.
    actor_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="SET NULL")
    job_id: UUID | None = Field(default=None, foreign_key="job.id", ondelete="CASCADE")
    job_event_id: UUID | None = Field(default=None, foreign_key="job_event.id", ondelete="CASCADE")
    comment_id: UUID | None = Field(default=None, foreign_key="comment.id", ondelete="CASCADE")
    attachment_id: UUID | None = Field(
        default=None, foreign_key="attachment.id", ondelete="CASCADE"
    )
    billing_request_id: UUID | None = Field(
        default=None, foreign_key="billing_request.id", ondelete="CASCADE"
    )
    invoice_id: UUID | None = Field(default=None, foreign_key="invoice.id", ondelete="CASCADE")
    # For invoice_unlinked, whose invoice row no longer exists.
    invoice_number: str | None = None
    # For job_planned: the day that was set, or NULL when it was cleared.
    planned_date: date | None = None
    created_at: datetime = Field(default_factory=get_current_time, index=True)
    read_at: datetime | None = None
    # True until the email is sent, or found to be unnecessary when it is due.
    is_email_pending: bool = False


class Device(SQLModel, table=True):
    """An installation of the app. It ends with its session token."""

    __tablename__ = "device"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    session_token_id: UUID = Field(foreign_key="session_token.id", ondelete="CASCADE", unique=True)
    push_token: str = Field(unique=True)
    platform: DevicePlatform = Field(sa_type=build_enum_type(DevicePlatform))
    updated_at: datetime = Field(default_factory=get_current_time)
