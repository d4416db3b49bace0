"""Loads a billing request and authorizes the caller in its project."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.core.errors import ApiError, ErrorCode
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.project import Role
from app.models.user import User
from app.projects.access import lock_project


def select_request_project_id(request_id: UUID) -> SelectOfScalar[UUID]:
    return select(BillingRequest.project_id).where(BillingRequest.id == request_id)


async def lock_billing_request(
    session: AsyncSession, user: User, request_id: UUID, required_role: Role
) -> BillingRequest:
    """Lock the request's project, then read the request. Raises like `lock_project`."""
    await lock_project(session, user, select_request_project_id(request_id), required_role)
    # A request is deleted only with its project, so it exists while the lock is held.
    return await session.get_one(BillingRequest, request_id, populate_existing=True)


def check_state(request: BillingRequest, allowed_states: Collection[BillingRequestState]) -> None:
    """Raise `invalid_state` unless `request` is in one of `allowed_states`."""
    if request.state not in allowed_states:
        message = (
            f"billing_request_id={request.id} has state={request.state}, "
            f"expected {' or '.join(allowed_states)}"
        )
        raise ApiError(ErrorCode.INVALID_STATE, message)
