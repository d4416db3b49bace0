from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, SQLModel, UniqueConstraint

from app.core.clock import get_current_time
from app.core.database import build_enum_type


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class InviteFailure(StrEnum):
    RECIPIENT_REFUSED = "recipient_refused"
    MAIL_UNAVAILABLE = "mail_unavailable"


class Membership(SQLModel, table=True):
    __tablename__ = "membership"
    __table_args__ = (
        UniqueConstraint("project_id", "email", name="uq_membership_project_id_email"),
        UniqueConstraint("user_id", "project_id", name="uq_membership_user_id_project_id"),
        CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name="ck_membership_active_has_user"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    email: str = Field(index=True)
    # Set when the membership first becomes active, and kept after removal.
    user_id: UUID | None = Field(default=None, foreign_key="user_account.id", ondelete="CASCADE")
    status: MembershipStatus = Field(
        default=MembershipStatus.INVITED, sa_type=build_enum_type(MembershipStatus)
    )
    notifications_enabled: bool = True
    can_approve: bool = Field(default=True, sa_column_kwargs={"server_default": "true"})
    invited_at: datetime = Field(default_factory=get_current_time)
    invite_failed: bool = False
    # The cause of invite_failed, if it is known.
    invite_failure: InviteFailure | None = Field(
        default=None, sa_type=build_enum_type(InviteFailure)
    )
