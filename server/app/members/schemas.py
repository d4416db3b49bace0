from datetime import datetime
from uuid import UUID

from app.members.models import MembershipStatus
from app.schemas import ApiModel, EmailAddress, Omittable, UserSummary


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
