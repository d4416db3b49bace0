from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from app.core.clock import get_current_time
from app.core.database import build_enum_type


class QueuedEmailKind(StrEnum):
    # To recipient_id: all of the user's pending notifications.
    NOTIFICATIONS = "notifications"
    # To recipient_id: the answer to billing_request_id.
    RECEIPT = "receipt"
    # To membership_id. An invitee gets the invite. A customer gets the link to job_id or
    # billing_request_id, or with neither, the links to all that waits for an answer.
    LINK = "link"


class QueuedEmail(SQLModel, table=True):
    """An email to be sent. It holds only ids: the text and links are built at each attempt."""

    __tablename__ = "queued_email"
    __table_args__ = (
        Index(
            "uq_queued_email_notifications",
            "recipient_id",
            unique=True,
            postgresql_where=text("kind = 'notifications'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: QueuedEmailKind = Field(sa_type=build_enum_type(QueuedEmailKind))
    recipient_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="CASCADE"
    )
    membership_id: UUID | None = Field(
        default=None, foreign_key="membership.id", ondelete="CASCADE"
    )
    job_id: UUID | None = Field(default=None, foreign_key="job.id", ondelete="CASCADE", index=True)
    billing_request_id: UUID | None = Field(
        default=None, foreign_key="billing_request.id", ondelete="CASCADE", index=True
    )
    created_at: datetime = Field(default_factory=get_current_time)
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
