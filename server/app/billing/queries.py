"""Reads of billing requests: one statement for the requests and one for all of their lines."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.attachments.models import Attachment, AttachmentState
from app.billing.access import select_request_project_id
from app.billing.amounts import sum_amounts
from app.billing.models import BillingRequest, BillingRequestLine
from app.billing.schemas import BillingRequestLineRead, BillingRequestQuery, BillingRequestRead
from app.invoices.models import Invoice
from app.jobs.models import Job
from app.pagination import Page, build_page, paginate_statement
from app.projects.access import (
    authorize_project,
    build_not_found_error,
    build_visibility_condition,
    get_role,
)
from app.projects.models import Project
from app.schemas import UserSummary
from app.users.models import User

# Columns: the request, its project, the owner, the answering user and the linked invoice.
RequestSelect = Select[BillingRequest, Project, User, User | None, Invoice | None]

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
_SELECT_LINES = (
    select(BillingRequestLine, _THUMBNAIL_ATTACHMENT_ID, _HOLDING_REQUEST_ID)
    .where(col(BillingRequestLine.billing_request_id).in_(bindparam("request_ids")))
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
    statement = _SELECT_REQUESTS.where(build_visibility_condition(user.id, query.role))
    if query.project_id is not None:
        await authorize_project(session, user, query.project_id)
        statement = statement.where(col(BillingRequest.project_id) == query.project_id)
    if query.state:
        statement = statement.where(col(BillingRequest.state).in_(query.state))
    sort_columns = (col(BillingRequest.created_at), col(BillingRequest.id))
    statement = paginate_statement(statement, query, sort_columns)
    requests = await _read_requests(session, user, statement)
    return build_page(requests, query, lambda request: (request.created_at, request.id))


async def get_billing_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return one request. Raises like `authorize_project`."""
    await authorize_project(session, user, select_request_project_id(request_id))
    return await read_authorized_request(session, user, request_id)


async def read_authorized_request(
    session: AsyncSession, user: User, request_id: UUID
) -> BillingRequestRead:
    """Return a request of a project for which `user` is already authorized."""
    statement = _SELECT_REQUESTS.where(col(BillingRequest.id) == request_id)
    requests = await _read_requests(session, user, statement)
    if not requests:
        raise build_not_found_error()
    return requests[0]


async def _read_requests(
    session: AsyncSession, user: User, statement: RequestSelect
) -> list[BillingRequestRead]:
    rows = (await session.exec(statement)).all()
    lines_by_request_id = await _read_lines(session, [request.id for request, *_ in rows])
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
    rows = await session.exec(_SELECT_LINES, params={"request_ids": request_ids})
    lines_by_request_id: dict[UUID, _RequestLines] = defaultdict(_RequestLines)
    for line, thumbnail_attachment_id, holding_request_id in rows:
        line_read = BillingRequestLineRead(
            job_id=line.job_id,
            title=line.title,
            amount=line.amount,
            done_at=line.done_at,
            thumbnail_attachment_id=thumbnail_attachment_id,
        )
        lines = lines_by_request_id[line.billing_request_id]
        lines.requested.append(line_read)
        if line.is_approved:
            lines.approved.append(line_read)
        if holding_request_id == line.billing_request_id:
            lines.held.append(line_read)
    return lines_by_request_id
