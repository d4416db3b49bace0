"""The summary of the requests that wait for an answer."""

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.amounts import sum_amounts
from app.billing.queries import read_requests
from app.billing.schemas import WaitingRequestsRead
from app.core.vat import compute_gross_amount
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import build_visibility_condition
from app.projects.approval import build_approver_condition

OLDEST_REQUEST_COUNT = 3


async def get_waiting_requests(
    session: AsyncSession, user: User, role: Role
) -> WaitingRequestsRead:
    """Sum up the pending requests that `user` sent as a provider, or can answer as a customer."""
    if role is Role.PROVIDER:
        project_condition = build_visibility_condition(user.id, role)
    else:
        project_condition = build_approver_condition(user.id)
    statement = (
        select(BillingRequest, func.sum(col(BillingRequestLine.amount)))
        .join_from(BillingRequest, Project)
        .join(BillingRequestLine)
        .where(project_condition, BillingRequest.state == BillingRequestState.PENDING)
        .group_by(col(BillingRequest.id))
        .order_by(col(BillingRequest.created_at))
    )
    rows = (await session.exec(statement)).all()

    requests = [request for request, _ in rows]
    has_vat_rates = bool(requests) and all(request.vat_rate is not None for request in requests)
    gross_amounts = [compute_gross_amount(amount, request.vat_rate) for request, amount in rows]
    oldest_ids = [request.id for request in requests[:OLDEST_REQUEST_COUNT]]
    return WaitingRequestsRead(
        request_count=len(requests),
        project_count=len({request.project_id for request in requests}),
        amount=sum_amounts(amount for _, amount in rows),
        gross_amount=sum_amounts(gross_amounts) if has_vat_rates else None,
        oldest_requests=await read_requests(session, user, oldest_ids, include_lines=False),
    )
