"""Reads of billing requests: one statement for the requests and one for all of their lines."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, inspect
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.attachments.models import Attachment, AttachmentState
from app.billing.access import BY_REQUEST_ID
from app.billing.amounts import sum_amounts
from app.billing.models import BillingRequest, BillingRequestLine
from app.billing.schemas import BillingRequestLineRead, BillingRequestQuery, BillingRequestRead
from app.database import fetch_rows
from app.invoices.models import Invoice
from app.jobs.models import Job
from app.pagination import Page
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    get_role,
)
from app.projects.models import Project
from app.projects.paging import ListDefinition, list_page_ids
from app.schemas import UserSummary
from app.users.models import User

# Columns: the request, its project, the owner, the answering user and the linked invoice.
RequestSelect = Select[BillingRequest, Project, User, User | None, Invoice | None]

_REQUEST_IDS = bindparam("request_ids", type_=ARRAY(Uuid()))
_SORT_COLUMNS = (col(BillingRequest.created_at), col(BillingRequest.id))
_AnsweringUser = aliased(User, name="answering_user")

# Linking frees the jobs that it leaves out, so all held jobs share one invoice_id.
_HELD_JOBS_INVOICE_ID = (
    select(col(Job.invoice_id))
    .where(col(Job.billing_request_id) == BillingRequest.id)
    .limit(1)
    .correlate(BillingRequest)
    .scalar_subquery()
)
_SELECT_REQUESTS: RequestSelect = (
    RequestSelect(BillingRequest, Project, User, _AnsweringUser, Invoice)
    .join(Project, col(Project.id) == BillingRequest.project_id)
    .join(User, col(User.id) == Project.owner_id)
    .outerjoin(_AnsweringUser, col(_AnsweringUser.id) == BillingRequest.answered_by_id)
    .outerjoin(Invoice, col(Invoice.id) == _HELD_JOBS_INVOICE_ID)
    .where(col(BillingRequest.id) == any_(_REQUEST_IDS))
    .order_by(*(column.desc() for column in _SORT_COLUMNS))
)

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
_SELECT_LINES: Select[*tuple[Any, ...]] = (
    Select(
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
    definition = ListDefinition(
        project_id_column=col(BillingRequest.project_id),
        sort_columns=_SORT_COLUMNS,
        conditions=[col(BillingRequest.state).in_(query.state)] if query.state else [],
    )
    id_page = await list_page_ids(session, user, query, definition)
    requests = await _read_requests(session, user, id_page.items)
    return Page(items=requests, next_cursor=id_page.next_cursor)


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
    requests = await _read_requests(session, user, [request_id])
    if not requests:
        raise build_not_found_error()
    return requests[0]


async def _read_requests(
    session: AsyncSession, user: User, request_ids: list[UUID]
) -> list[BillingRequestRead]:
    rows = (await session.exec(_SELECT_REQUESTS, params={"request_ids": request_ids})).all()
    lines_by_request_id = await _read_lines(session, request_ids)
    requests = []
    for request, project, owner, answering_user, invoice in rows:
        lines = lines_by_request_id[request.id]
        approved_amount = sum_amounts(line.amount for line in lines.approved)
        requests.append(
            BillingRequestRead(
                id=request.id,
                project_id=project.id,
                project_name=project.name,
                owner=UserSummary.model_validate(owner),
                role=get_role(owner.id, user.id),
                state=request.state,
                requested_job_ids=[line.job_id for line in lines.requested],
                approved_job_ids=[line.job_id for line in lines.approved] or None,
                held_job_ids=[line.job_id for line in lines.held],
                lines=lines.requested,
                requested_amount=sum_amounts(line.amount for line in lines.requested),
                approved_amount=approved_amount if lines.approved else None,
                reason=request.reason,
                created_at=request.created_at,
                reminded_at=request.reminded_at,
                answered_at=request.answered_at,
                answered_by=UserSummary.model_validate(answering_user) if answering_user else None,
                cancelled_at=request.cancelled_at,
                invoice_id=invoice.id if invoice else None,
                invoice_number=invoice.external_number if invoice else None,
            )
        )
    return requests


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
