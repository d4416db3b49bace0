"""Authorization. Every read or write of a project's data goes through this module."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Uuid, bindparam, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import ApiError, ErrorCode
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project, Role
from app.models.user import User

RESOURCE_ID = bindparam("resource_id", type_=Uuid())

_OwnedProject = aliased(Project, name="owned_project")

_SELECT_PROJECT_WITH_MEMBERSHIP_STATUS = select(Project, col(Membership.status)).outerjoin(
    Membership,
    (col(Membership.project_id) == Project.id) & (col(Membership.user_id) == bindparam("user_id")),
)
_LOCK_PROJECT = (
    select(Project).with_for_update(key_share=True).execution_options(populate_existing=True)
)
_SELECT_MEMBERSHIP_STATUS = select(col(Membership.status)).where(
    col(Membership.project_id) == bindparam("project_id"),
    col(Membership.user_id) == bindparam("user_id"),
)


class ProjectLookup:
    """The statements that find a project by the id of one kind of resource, built once."""

    def __init__(self, project_id: ColumnElement[UUID]) -> None:
        """`project_id` is an expression of RESOURCE_ID, such as a subquery on the job table."""
        is_project = col(Project.id) == project_id
        self.read_statement = _SELECT_PROJECT_WITH_MEMBERSHIP_STATUS.where(is_project)
        self.lock_statement = _LOCK_PROJECT.where(is_project)


_BY_PROJECT_ID = ProjectLookup(RESOURCE_ID)


@dataclass(frozen=True)
class ProjectAccess:
    project: Project
    role: Role


async def authorize_project(
    session: AsyncSession,
    user: User,
    resource_id: UUID,
    required_role: Role | None = None,
    lookup: ProjectLookup = _BY_PROJECT_ID,
) -> ProjectAccess:
    """Load a project for a read. `resource_id` is its id, or the id that `lookup` takes.

    Raises `not_found` unless `user` ever belonged to it, `membership_removed` after removal,
    and `forbidden` when the user's role is not `required_role`.
    """
    params = {"resource_id": resource_id, "user_id": user.id}
    row = (await session.exec(lookup.read_statement, params=params)).one_or_none()
    if row is None:
        raise build_not_found_error()
    project, membership_status = row
    return _check_access(project, user, membership_status, required_role)


async def lock_project(
    session: AsyncSession,
    user: User,
    resource_id: UUID,
    required_role: Role | None = None,
    lookup: ProjectLookup = _BY_PROJECT_ID,
) -> ProjectAccess:
    """Lock a project for a write until the transaction ends. Raises like `authorize_project`.

    This lock orders all writes in a project. Read the rows to be changed after taking it.
    """
    result = await session.exec(lookup.lock_statement, params={"resource_id": resource_id})
    project = result.one_or_none()
    if project is None:
        raise build_not_found_error()
    membership_status = None
    if project.owner_id != user.id:
        # A separate statement sees a removal that committed during the wait for the lock.
        params = {"project_id": project.id, "user_id": user.id}
        membership_status = (await session.exec(_SELECT_MEMBERSHIP_STATUS, params=params)).first()
    return _check_access(project, user, membership_status, required_role)


def build_visibility_condition(
    user_id: UUID | BindParameter[UUID], role: Role | None = None
) -> ColumnElement[bool]:
    """Return the condition on `Project` for the projects that a user sees in `role`, or in any."""
    if role is Role.PROVIDER:
        return col(Project.owner_id) == user_id
    member_project_ids = select(col(Membership.project_id)).where(
        col(Membership.user_id) == user_id, col(Membership.status) == MembershipStatus.ACTIVE
    )
    if role is Role.CUSTOMER:
        return col(Project.id).in_(member_project_ids)
    # UNION ALL uses both indexes, where OR would scan the projects of all users.
    owned_project_ids = select(col(_OwnedProject.id)).where(col(_OwnedProject.owner_id) == user_id)
    return col(Project.id).in_(union_all(owned_project_ids, member_project_ids))


def select_visible_project_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return select(Project.id).where(build_visibility_condition(user_id)).order_by(col(Project.id))


def get_role(owner_id: UUID, user_id: UUID) -> Role:
    """Return the role of an authorized user in a project of `owner_id`."""
    return Role.PROVIDER if owner_id == user_id else Role.CUSTOMER


def build_not_found_error() -> ApiError:
    """One message for a missing resource and a hidden one, so that neither can be inferred."""
    return ApiError(ErrorCode.NOT_FOUND, "No resource with this id is visible to the caller")


def _check_access(
    project: Project,
    user: User,
    membership_status: MembershipStatus | None,
    required_role: Role | None,
) -> ProjectAccess:
    role = get_role(project.owner_id, user.id)
    if role is Role.CUSTOMER and membership_status is None:
        raise build_not_found_error()
    if role is Role.CUSTOMER and membership_status is not MembershipStatus.ACTIVE:
        message = f"The caller is no longer a member of project_id={project.id}"
        raise ApiError(ErrorCode.MEMBERSHIP_REMOVED, message)
    if required_role is not None and role is not required_role:
        message = f"The call requires role={required_role}, but the caller has role={role}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return ProjectAccess(project, role)
