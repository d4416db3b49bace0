from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel, EmailAddress, Omittable, UserSummary
from app.models.membership import MembershipStatus


class MemberCreate(ApiModel):
    email: EmailAddress


class MemberUpdate(ApiModel):
    notifications_enabled: Omittable[bool] = None


class MemberRead(ApiModel):
    id: UUID
    project_id: UUID
    email: str
    user: UserSummary | None
    status: MembershipStatus
    notifications_enabled: bool
    invited_at: datetime
    invite_failed: bool
