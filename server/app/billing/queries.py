"""Reads of billing requests: one statement for the requests and one for all of their lines."""

from collections import defaultdict
from dataclasses import dataclass, field
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, inspect
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.access import BY_REQUEST_ID
from app.billing.amounts import sum_amounts
from app.billing.schemas import BillingRequestLineRead, BillingRequestQuery, BillingRequestRead
from app.core.database import RowSelect, RowValues, fetch_rows
from app.core.pagination import Page
from app.core.schemas import UserSummary
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    get_role,
)
from app.projects.paging import ListDefinition, fetch_page

_AnsweringUser = aliased(User, name="answering_user")

# Linking frees the jobs that it leaves out, so all held jobs share one invoice_id.
_HELD_JOBS_INVOICE_ID = (
    select(col(Job.invoice_id))
    .where(col(Job.billing_request_id) == BillingRequest.id)
    .limit(1)
    .correlate(BillingRequest)
    .scalar_subquery()
)
_SELECT_REQUESTS = (
    RowSelect(
        *inspect(BillingRequest).columns,
        col(Project.name).label("project_name"),
        col(Project.owner_id),
        col(User.display_name).label("owner_name"),
        col(_AnsweringUser.display_name).label("answered_by_name"),
        col(Invoice.id).label("invoice_id"),
        col(Invoice.external_number).label("invoice_number"),
    )
    .join_from(BillingRequest, Project, col(Project.id) == BillingRequest.project_id)
    .join(User, col(User.id) == Project.owner_id)
    .outerjoin(_AnsweringUser, col(_AnsweringUser.id) == BillingRequest.answered_by_id)
    .outerjoin(Invoice, col(Invoice.id) == _HELD_JOBS_INVOICE_ID)
)
_SELECT_REQUEST = _SELECT_REQUESTS.where(col(BillingRequest.id) == bindparam("request_id"))

_THUMBNAIL_ATTACHMENT_ID = (
    select(col(Attachment.id))
    .where(
        col(Attachment.job_id) == BillingRequestLine.job_id,
        col(Attachment.state) == AttachmentState.READY,
    )
    .order_by(col(Attachment.created_at), col(Attachment.id))
    .limit(1)
    .scalar_subquery()
)
_HOLDING_REQUEST_ID = (
    select(col(Job.billing_request_id))
    .where(col(Job.id) == BillingRequestLine.job_id)
    .scalar_subquery()
)
_REQUEST_IDS = bindparam("request_ids", type_=ARRAY(Uuid()))
_SELECT_LINES = (
    RowSelect(
        *inspect(BillingRequestLine).columns,
        _THUMBNAIL_ATTACHMENT_ID.label("thumbnail_attachment_id"),
        (col(BillingRequestLine.billing_request_id) == _HOLDING_REQUEST_ID).label("is_held"),
    )
    .where(col(BillingRequestLine.billing_request_id) == any_(_REQUEST_IDS))
    .order_by(col(BillingRequestLine.done_at).desc(), col(BillingRequestLine.job_id).desc())
)


@dataclass
class _RequestLines:
    requested: list[BillingRequestLineRead] = field(default_factory=list)
    approved: list[BillingRequestLineRead] = field(default_factory=list)
    held: list[BillingRequestLineRead] = field(default_factory=list)


async def list_billing_requests(
    session: AsyncSession, user: User, query: BillingRequestQuery
) -> Page[BillingRequestRead]:
    """List visible requests, newest first. A `project_id` raises like `authorize_project`."""
    page = await fetch_page(session, user, query, _define_list(frozenset(query.state)))
    requests = await _build_requests(session, user, page.items)
    return Page(items=requests, next_cursor=page.next_cursor)


async def get_billing_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return one request. Raises like `authorize_project`."""
    await authorize_project(session, user, request_id, lookup=BY_REQUEST_ID)
    return await read_authorized_request(session, user, request_id)


async def read_authorized_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return a request of a project for which `user` is already authorized."""
    rows = await fetch_rows(session, _SELECT_REQUEST, {"request_id": request_id})
    if not rows:
        raise build_not_found_error()
    [request] = await _build_requests(session, user, rows)
    return request


@lru_cache
def _define_list(states: frozenset[BillingRequestState]) -> ListDefinition:
    return ListDefinition(
        statement=_SELECT_REQUESTS,
        project_id_column=col(BillingRequest.project_id),
        sort_columns={"created_at": col(BillingRequest.created_at), "id": col(BillingRequest.id)},
        conditions=[col(BillingRequest.state).in_(states)] if states else [],
    )


async def _build_requests(
    session: AsyncSession, user: User, rows: list[RowValues]
) -> list[BillingRequestRead]:
    lines_by_request_id = await _read_lines(session, [row["id"] for row in rows])
    return [_build_request(user, row, lines_by_request_id[row["id"]]) for row in rows]


def _build_request(user: User, row: RowValues, lines: _RequestLines) -> BillingRequestRead:
    answered_by = None
    if row["answered_by_id"] is not None:
        answered_by = UserSummary(id=row["answered_by_id"], display_name=row["answered_by_name"])
    approved_amount = sum_amounts(line.amount for line in lines.approved)
    return BillingRequestRead(
        **row,
        owner=UserSummary(id=row["owner_id"], display_name=row["owner_name"]),
        role=get_role(row["owner_id"], user.id),
        requested_job_ids=[line.job_id for line in lines.requested],
        approved_job_ids=[line.job_id for line in lines.approved] or None,
        held_job_ids=[line.job_id for line in lines.held],
        lines=lines.requested,
        requested_amount=sum_amounts(line.amount for line in lines.requested),
        approved_amount=approved_amount if lines.approved else None,
        answered_by=answered_by,
    )


async def _read_lines(session: AsyncSession, request_ids: list[UUID]) -> dict[UUID, _RequestLines]:
    rows = await fetch_rows(session, _SELECT_LINES, {"request_ids": request_ids})
    lines_by_request_id: dict[UUID, _RequestLines] = defaultdict(_RequestLines)
    for row in rows:
        line = BillingRequestLineRead(**row)
        lines = lines_by_request_id[row["billing_request_id"]]
        lines.requested.append(line)
        if row["is_approved"]:
            lines.approved.append(line)
        if row["is_held"]:
            lines.held.append(line)
    return lines_by_request_id
