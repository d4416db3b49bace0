"""Reads billing requests as the API returns them."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.access import select_request_project_id
from app.billing.approvers import ProjectApprovers, read_approvers
from app.billing.line_queries import RequestLines, RequestTotals, read_lines, read_totals
from app.billing.schemas import BillingRequestQuery, BillingRequestRead, JobTotal, ShareLinkRead
from app.core.config import Settings
from app.core.pagination import Page
from app.core.schemas import UserSummary
from app.core.vat import compute_gross_amount
from app.links.urls import build_request_url
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, build_not_found_error, get_role
from app.projects.approval import build_approver_condition
from app.projects.paging import fetch_visible_id_page

_Answerer = aliased(User, name="answerer")


class _RequestRow(NamedTuple):
    request: BillingRequest
    project: Project
    provider: User
    answerer: User | None
    invoice: Invoice | None


async def list_billing_requests(
    session: AsyncSession, user: User, query: BillingRequestQuery
) -> Page[BillingRequestRead]:
    """List visible requests, newest first. A `project_id` raises like `authorize_project`."""
    sort_keys = select(BillingRequest.created_at, BillingRequest.id).where(
        BillingRequest.project_id == Project.id
    )
    if query.state:
        sort_keys = sort_keys.where(col(BillingRequest.state).in_(query.state))
    if query.can_approve is not None:
        sort_keys = sort_keys.where(build_approver_condition(user.id) == query.can_approve)
    id_page = await fetch_visible_id_page(session, user, sort_keys, query)
    requests = await read_requests(session, user, id_page.ids, include_lines=query.include_lines)
    return id_page.to_page(requests)


async def get_billing_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return one request. Raises like `authorize_project`."""
    await authorize_project(session, user, select_request_project_id(request_id))
    return await read_authorized_request(session, user, request_id)


async def get_share_link(
    session: AsyncSession, settings: Settings, user: User, request_id: UUID
) -> ShareLinkRead:
    """Raises like `authorize_project`, with `forbidden` for a customer."""
    await authorize_project(session, user, select_request_project_id(request_id), Role.PROVIDER)
    return ShareLinkRead(url=build_request_url(settings, request_id))


async def read_authorized_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return a request of a project for which `user` is already authorized."""
    requests = await read_requests(session, user, [request_id], include_lines=True)
    if not requests:
        raise build_not_found_error()
    return requests[0]


async def read_requests(
    session: AsyncSession, user: User, request_ids: Sequence[UUID], *, include_lines: bool
) -> list[BillingRequestRead]:
    """Read requests that `user` is authorized for, oldest first."""
    rows = await _read_request_rows(session, request_ids)
    approvers_by_project_id = await read_approvers(session, {row.project.id for row in rows})
    totals_by_request_id = await read_totals(session, request_ids)
    lines_by_request_id = await read_lines(session, request_ids) if include_lines else {}
    return [
        _build_request(
            row,
            user,
            approvers_by_project_id[row.project.id],
            totals_by_request_id[row.request.id],
            lines_by_request_id.get(row.request.id, RequestLines()),
        )
        for row in rows
    ]


async def _read_request_rows(
    session: AsyncSession, request_ids: Sequence[UUID]
) -> list[_RequestRow]:
    # Linking frees the jobs that it leaves out, so all held jobs share one invoice_id.
    invoice_id = (
        select(Job.invoice_id)
        .where(Job.billing_request_id == BillingRequest.id)
        .limit(1)
        .correlate(BillingRequest)
    )
    is_answerer = col(_Answerer.id) == BillingRequest.answered_by_id
    rows = await session.exec(
        Select[BillingRequest, Project, User, User | None, Invoice | None](
            BillingRequest, Project, User, _Answerer, Invoice
        )
        .join_from(BillingRequest, Project)
        .join(User, col(User.id) == Project.owner_id)
        .outerjoin(_Answerer, is_answerer & col(_Answerer.deleted_at).is_(None))
        .outerjoin(Invoice, col(Invoice.id) == invoice_id.scalar_subquery())
        .where(col(BillingRequest.id).in_(request_ids))
        .order_by(col(BillingRequest.created_at))
    )
    return [_RequestRow(*values) for values in rows]


def _build_request(
    row: _RequestRow,
    user: User,
    approvers: ProjectApprovers,
    totals: RequestTotals,
    request_lines: RequestLines,
) -> BillingRequestRead:
    request = row.request
    has_approval = totals.approved.job_count > 0
    approved_amount = totals.approved.amount if has_approval else None
    return BillingRequestRead(
        id=request.id,
        project_id=row.project.id,
        project_name=row.project.name,
        owner=UserSummary.model_validate(row.provider),
        role=get_role(row.provider.id, user.id),
        can_approve=user.id in approvers.customer_names_by_id,
        approver_status=approvers.status,
        state=request.state,
        requested_job_ids=[line.job_id for line in request_lines.lines],
        approved_job_ids=request_lines.approved_job_ids if has_approval else None,
        held_job_ids=request_lines.held_job_ids,
        lines=request_lines.lines,
        vat_rate=request.vat_rate,
        requested_job_count=totals.requested.job_count,
        requested_amount=totals.requested.amount,
        requested_gross_amount=compute_gross_amount(totals.requested.amount, request.vat_rate),
        approved_job_count=totals.approved.job_count if has_approval else None,
        approved_amount=approved_amount,
        approved_gross_amount=compute_gross_amount(approved_amount, request.vat_rate),
        total=_get_current_total(request.state, totals),
        reason=request.reason,
        created_at=request.created_at,
        reminded_at=request.reminded_at,
        answered_at=request.answered_at,
        answered_by=UserSummary.model_validate(row.answerer) if row.answerer else None,
        answer_channel=request.answer_channel,
        cancelled_at=request.cancelled_at,
        invoice_id=row.invoice.id if row.invoice else None,
        invoice_number=row.invoice.external_number if row.invoice else None,
    )


def _get_current_total(state: BillingRequestState, totals: RequestTotals) -> JobTotal:
    if totals.approved.job_count == 0:
        return totals.requested
    return totals.approved if state is BillingRequestState.CANCELLED else totals.held
