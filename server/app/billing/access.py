"""Loading a billing request for a write."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.project import Role
from app.models.user import User
from app.projects.access import RESOURCE_ID, ProjectLookup, lock_project

BY_REQUEST_ID = ProjectLookup(
    select(col(BillingRequest.project_id))
    .where(col(BillingRequest.id) == RESOURCE_ID)
    .scalar_subquery()
)


async def lock_billing_request(
    session: AsyncSession, user: User, request_id: UUID, required_role: Role
) -> BillingRequest:
    """Lock the request's project, then read the request. Raises like `lock_project`."""
    await lock_project(session, user, request_id, required_role, lookup=BY_REQUEST_ID)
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
