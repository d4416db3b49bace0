"""A project's approvers: the customers and invitees whose membership has `can_approve`."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership, MembershipStatus
from app.models.user import User


class ApproverStatus(StrEnum):
    """Whether a request can be answered now, once an invitee joins, or by nobody."""

    ACTIVE = "active"
    INVITED = "invited"
    NONE = "none"


@dataclass
class ProjectApprovers:
    customer_names_by_id: dict[UUID, str] = field(default_factory=dict)
    invitee_emails: list[str] = field(default_factory=list)

    @property
    def status(self) -> ApproverStatus:
        if self.customer_names_by_id:
            return ApproverStatus.ACTIVE
        return ApproverStatus.INVITED if self.invitee_emails else ApproverStatus.NONE

    @property
    def names(self) -> list[str]:
        return [*self.customer_names_by_id.values(), *self.invitee_emails]


async def read_approvers(
    session: AsyncSession, project_ids: Collection[UUID]
) -> dict[UUID, ProjectApprovers]:
    """Return the approvers by project id, in the order of their invites."""
    rows = await session.exec(
        select(Membership, User)
        .outerjoin(User)
        .where(col(Membership.project_id).in_(project_ids), col(Membership.can_approve))
        .where(Membership.status != MembershipStatus.REMOVED)
        .order_by(col(Membership.invited_at))
    )
    approvers_by_project_id: dict[UUID, ProjectApprovers] = defaultdict(ProjectApprovers)
    for membership, user in rows:
        approvers = approvers_by_project_id[membership.project_id]
        if membership.status is MembershipStatus.ACTIVE:
            approvers.customer_names_by_id[user.id] = user.display_name
        else:
            approvers.invitee_emails.append(membership.email)
    return approvers_by_project_id
