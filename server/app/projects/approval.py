"""Which jobs wait for an answer, and who can give it."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select

from app.models.job import Job, JobAcceptance
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project

# A condition on `Job` and its `Project`. A job in a request is answered through that request.
IS_AWAITING_ANSWER = and_(
    col(Job.acceptance) == JobAcceptance.PENDING,
    col(Job.billing_request_id).is_(None),
    col(Job.invoice_id).is_(None),
    or_(col(Job.is_billable), col(Job.done_at).is_(None)),
    ~col(Project.archived),
)

# A condition on `Project`: a customer or an invitee can approve.
HAS_APPROVER = (
    select(Membership.id)
    .where(
        Membership.project_id == Project.id,
        Membership.status != MembershipStatus.REMOVED,
        col(Membership.can_approve),
    )
    .correlate(Project)
    .exists()
)


def build_approver_condition(user_id: UUID) -> ColumnElement[bool]:
    """Return the condition on `Project` for the projects in which a user can approve."""
    project_ids = select(Membership.project_id).where(
        col(Membership.user_id) == user_id,
        Membership.status == MembershipStatus.ACTIVE,
        col(Membership.can_approve),
    )
    return col(Project.id).in_(project_ids)
