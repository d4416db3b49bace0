"""Authorizes the caller of a billing call."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import ApiError, ErrorCode
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import (
    ProjectAccess,
    authorize_project,
    build_visibility_condition,
    lock_project,
)


def select_request_project_id(request_id: UUID) -> SelectOfScalar[UUID]:
    return select(BillingRequest.project_id).where(BillingRequest.id == request_id)


async def lock_billing_request(
    session: AsyncSession, user: User, request_id: UUID, required_role: Role
) -> tuple[BillingRequest, ProjectAccess]:
    """Lock the request's project, then read the request. Raises like `lock_project`."""
    access = await lock_project(session, user, select_request_project_id(request_id), required_role)
    # A request is deleted only with its project, so it exists while the lock is held.
    return await session.get_one(BillingRequest, request_id, populate_existing=True), access


def check_state(request: BillingRequest, allowed_states: Collection[BillingRequestState]) -> None:
    """Raise `invalid_state` unless `request` is in one of `allowed_states`."""
    if request.state not in allowed_states:
        message = (
            f"billing_request_id={request.id} has state={request.state}, "
            f"expected {' or '.join(allowed_states)}"
        )
        raise ApiError(ErrorCode.INVALID_STATE, message)


async def build_project_filter(
    session: AsyncSession, user: User, role: Role | None, project_id: UUID | None
) -> ColumnElement[bool]:
    """Return the condition on `Project` for `project_id`, or for all that `user` has in `role`.

    A `project_id` raises like `authorize_project`.
    """
    if project_id is None:
        return build_visibility_condition(user.id, role)
    await authorize_project(session, user, project_id, role)
    return col(Project.id) == project_id
