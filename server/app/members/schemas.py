from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel, EmailAddress, Omittable, UserSummary
from app.models.membership import InviteFailure, MembershipStatus


class MemberCreate(ApiModel):
    email: EmailAddress


class MemberUpdate(ApiModel):
    notifications_enabled: Omittable[bool] = None
    can_approve: Omittable[bool] = None


class MemberRead(ApiModel):
    id: UUID
    project_id: UUID
    email: str
    user: UserSummary | None
    status: MembershipStatus
    notifications_enabled: bool
    can_approve: bool
    invited_at: datetime
    invite_failed: bool
    invite_failure: InviteFailure | None
