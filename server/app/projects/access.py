"""Authorization. Every read or write of a project's data goes through this module."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, union_all
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import ApiError, ErrorCode
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project, Role
from app.models.user import User

# A project's id, or the query that finds it from the id of one of the project's resources.
ProjectId = UUID | SelectOfScalar[UUID]

_OwnedProject = aliased(Project, name="owned_project")

# key_share=True means FOR NO KEY UPDATE: it blocks the project's other writers, but not the
# foreign key checks of rows that reference it.
_SELECT_LOCKED_PROJECT = (
    select(Project).with_for_update(key_share=True).execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class ProjectAccess:
    project: Project
    role: Role
    can_approve: bool

    def check_can_approve(self) -> None:
        """Raise `approval_not_allowed` unless the caller may answer jobs and billing requests."""
        if not self.can_approve:
            message = f"The caller has can_approve=False in project_id={self.project.id}"
            raise ApiError(ErrorCode.APPROVAL_NOT_ALLOWED, message)


async def authorize_project(
    session: AsyncSession, user: User, project_id: ProjectId, required_role: Role | None = None
) -> ProjectAccess:
    """Load a project for a read.

    Raises `not_found` unless `user` ever belonged to it, `membership_removed` after removal,
    and `forbidden` when the user's role is not `required_role`.
    """
    statement = (
        select(Project, Membership)
        .outerjoin(
            Membership, and_(Membership.project_id == Project.id, Membership.user_id == user.id)
        )
        .where(_build_id_condition(project_id))
    )
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise build_not_found_error()
    project, membership = row
    return _check_access(project, user, membership, required_role)


async def lock_project(
    session: AsyncSession, user: User, project_id: ProjectId, required_role: Role | None = None
) -> ProjectAccess:
    """Lock a project for a write until the transaction ends. Raises like `authorize_project`.

    This lock orders all writes in a project. Read the rows to be changed after taking it.
    """
    statement = _SELECT_LOCKED_PROJECT.where(_build_id_condition(project_id))
    project = (await session.exec(statement)).one_or_none()
    if project is None:
        raise build_not_found_error()
    membership = None
    if project.owner_id != user.id:
        # A separate statement sees a removal that committed during the wait for the lock.
        membership = await _find_user_membership(session, project.id, user.id)
    return _check_access(project, user, membership, required_role)


def build_visibility_condition(user_id: UUID, role: Role | None = None) -> ColumnElement[bool]:
    """Return the condition on `Project` for the projects that a user sees in `role`, or in any."""
    if role is Role.PROVIDER:
        return col(Project.owner_id) == user_id
    joined_project_ids = select(col(Membership.project_id)).where(
        col(Membership.user_id) == user_id, col(Membership.status) == MembershipStatus.ACTIVE
    )
    if role is Role.CUSTOMER:
        return col(Project.id).in_(joined_project_ids)
    # UNION ALL uses both indexes, where OR would scan the projects of all users.
    owned_project_ids = select(col(_OwnedProject.id)).where(col(_OwnedProject.owner_id) == user_id)
    return col(Project.id).in_(union_all(owned_project_ids, joined_project_ids))


def select_visible_project_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(Project.id).where(build_visibility_condition(user_id)).order_by(col(Project.id))


def is_participant(
    user: User, provider_id: UUID, membership_status: MembershipStatus | None
) -> bool:
    """Return whether `user`, whose membership has `membership_status`, may see a project."""
    return user.id == provider_id or membership_status == MembershipStatus.ACTIVE


def get_role(provider_id: UUID, user_id: UUID) -> Role:
    """Return the role of an authorized user in a project of `provider_id`."""
    return Role.PROVIDER if provider_id == user_id else Role.CUSTOMER


def build_not_found_error() -> ApiError:
    """One message for a missing resource and a hidden one, so that neither can be inferred."""
    return ApiError(ErrorCode.NOT_FOUND, "No resource with this id is visible to the caller")


def _build_id_condition(project_id: ProjectId) -> ColumnElement[bool]:
    if isinstance(project_id, UUID):
        return col(Project.id) == project_id
    return col(Project.id) == project_id.scalar_subquery()


async def _find_user_membership(
    session: AsyncSession, project_id: UUID, user_id: UUID
) -> Membership | None:
    statement = (
        select(Membership)
        .where(Membership.project_id == project_id, Membership.user_id == user_id)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).one_or_none()


def _check_access(
    project: Project, user: User, membership: Membership | None, required_role: Role | None
) -> ProjectAccess:
    role = get_role(project.owner_id, user.id)
    if role is Role.CUSTOMER and membership is None:
        raise build_not_found_error()
    if membership is not None and not is_participant(user, project.owner_id, membership.status):
        message = f"The caller's membership of project_id={project.id} has ended"
        raise ApiError(ErrorCode.MEMBERSHIP_REMOVED, message)
    if required_role is not None and role is not required_role:
        message = f"The call requires role={required_role}, but the caller has role={role}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return ProjectAccess(
        project, role, can_approve=membership is not None and membership.can_approve
    )
