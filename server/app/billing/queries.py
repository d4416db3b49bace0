"""Reads of billing requests: one statement for the requests and one for all of their lines."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.access import select_request_project_id
from app.billing.amounts import sum_amounts
from app.billing.schemas import BillingRequestLineRead, BillingRequestQuery, BillingRequestRead
from app.core.pagination import Page
from app.core.schemas import UserSummary
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestLine
from app.models.invoice import Invoice
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from app.projects.access import authorize_project, build_not_found_error, get_role
from app.projects.paging import fetch_visible_id_page


@dataclass
class _RequestLines:
    requested: list[BillingRequestLineRead] = field(default_factory=list)
    approved: list[BillingRequestLineRead] = field(default_factory=list)
    held: list[BillingRequestLineRead] = field(default_factory=list)


async def list_billing_requests(
    session: AsyncSession, user: User, query: BillingRequestQuery
) -> Page[BillingRequestRead]:
    """List visible requests, newest first. A `project_id` raises like `authorize_project`."""
    sort_keys = select(BillingRequest.created_at, BillingRequest.id).where(
        BillingRequest.project_id == Project.id
    )
    if query.state:
        sort_keys = sort_keys.where(col(BillingRequest.state).in_(query.state))
    id_page = await fetch_visible_id_page(session, user, sort_keys, query)
    return id_page.to_page(await _read_requests(session, user, id_page.ids))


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
    requests = await _read_requests(session, user, [request_id])
    if not requests:
        raise build_not_found_error()
    return requests[0]


async def _read_requests(
    session: AsyncSession, user: User, request_ids: Sequence[UUID]
) -> list[BillingRequestRead]:
    rows = await session.exec(_select_requests(request_ids))
    lines_by_request_id = await _read_lines(session, request_ids)
    requests = []
    for request, project, provider, answerer, invoice in rows:
        lines = lines_by_request_id[request.id]
        approved_amount = sum_amounts(line.amount for line in lines.approved)
        requests.append(
            BillingRequestRead(
                **request.model_dump(),
                project_name=project.name,
                owner=UserSummary.model_validate(provider),
                role=get_role(provider.id, user.id),
                requested_job_ids=[line.job_id for line in lines.requested],
                approved_job_ids=[line.job_id for line in lines.approved] or None,
                held_job_ids=[line.job_id for line in lines.held],
                lines=lines.requested,
                requested_amount=sum_amounts(line.amount for line in lines.requested),
                approved_amount=approved_amount if lines.approved else None,
                answered_by=UserSummary.model_validate(answerer) if answerer else None,
                invoice_id=invoice.id if invoice else None,
                invoice_number=invoice.external_number if invoice else None,
            )
        )
    return requests


def _select_requests(
    request_ids: Sequence[UUID],
) -> Select[BillingRequest, Project, User, User | None, Invoice | None]:
    answerer = aliased(User)
    # Linking frees the jobs that it leaves out, so all held jobs share one invoice_id.
    invoice_id = (
        select(Job.invoice_id)
        .where(Job.billing_request_id == BillingRequest.id)
        .limit(1)
        .correlate(BillingRequest)
    )
    return (
        Select[BillingRequest, Project, User, User | None, Invoice | None](
            BillingRequest, Project, User, answerer, Invoice
        )
        .join_from(BillingRequest, Project, col(Project.id) == BillingRequest.project_id)
        .join(User, col(User.id) == Project.owner_id)
        .outerjoin(answerer, col(answerer.id) == BillingRequest.answered_by_id)
        .outerjoin(Invoice, col(Invoice.id) == invoice_id.scalar_subquery())
        .where(col(BillingRequest.id).in_(request_ids))
    )


async def _read_lines(
    session: AsyncSession, request_ids: Sequence[UUID]
) -> dict[UUID, _RequestLines]:
    thumbnail_id = (
        select(Attachment.id)
        .where(Attachment.job_id == BillingRequestLine.job_id)
        .where(Attachment.state == AttachmentState.READY)
        .order_by(col(Attachment.created_at), col(Attachment.id))
        .limit(1)
    )
    rows = await session.exec(
        select(BillingRequestLine, Job.billing_request_id, thumbnail_id.scalar_subquery())
        .outerjoin(Job, col(Job.id) == BillingRequestLine.job_id)
        .where(col(BillingRequestLine.billing_request_id).in_(request_ids))
        .order_by(col(BillingRequestLine.done_at).desc(), col(BillingRequestLine.job_id).desc())
    )
    lines_by_request_id: dict[UUID, _RequestLines] = defaultdict(_RequestLines)
    for stored_line, holding_request_id, attachment_id in rows:
        line = BillingRequestLineRead(
            **stored_line.model_dump(), thumbnail_attachment_id=attachment_id
        )
        lines = lines_by_request_id[stored_line.billing_request_id]
        lines.requested.append(line)
        if stored_line.is_approved:
            lines.approved.append(line)
        if holding_request_id == stored_line.billing_request_id:
            lines.held.append(line)
    return lines_by_request_id
