"""Reads the lines of billing requests, or only their totals."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.billing.amounts import sum_amounts
from app.billing.schemas import BillingRequestLineRead, JobTotal
from app.core.schemas import UserSummary
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.invoice import Invoice
from app.models.job import Job, JobEvent, JobEventKind
from app.models.user import User

_ANSWER_EVENT_KINDS = (JobEventKind.ACCEPTED, JobEventKind.REJECTED, JobEventKind.BILLING_APPROVED)
_IS_PENDING = col(BillingRequest.state) == BillingRequestState.PENDING


@dataclass
class RequestLines:
    lines: list[BillingRequestLineRead] = field(default_factory=list)
    approved_job_ids: list[UUID] = field(default_factory=list)
    held_job_ids: list[UUID] = field(default_factory=list)


class RequestTotals(NamedTuple):
    requested: JobTotal
    approved: JobTotal
    held: JobTotal


class _LineRow(NamedTuple):
    line: BillingRequestLine
    is_pending: bool
    job: Job | None
    last_answerer: User | None
    invoice_number: str | None
    thumbnail_attachment_id: UUID | None


class _LineGroup(NamedTuple):
    """The lines of one request that have the same `is_approved` and `is_held`."""

    request_id: UUID
    is_approved: bool
    is_held: bool
    job_count: int
    amount: Decimal | None
    missing_amount_count: int


async def read_lines(
    session: AsyncSession, request_ids: Sequence[UUID]
) -> dict[UUID, RequestLines]:
    """Return the lines by request id, latest completion first."""
    is_last_answerer = col(User.id) == _select_last_answerer_id()
    rows = await session.exec(
        Select[BillingRequestLine, bool, Job | None, User | None, str | None, UUID | None](
            BillingRequestLine,
            _IS_PENDING,
            Job,
            User,
            col(Invoice.external_number),
            _select_thumbnail_id(),
        )
        .join_from(BillingRequestLine, BillingRequest)
        .outerjoin(Job, col(Job.id) == BillingRequestLine.job_id)
        .outerjoin(User, is_last_answerer & col(User.deleted_at).is_(None))
        .outerjoin(Invoice, col(Invoice.id) == Job.invoice_id)
        .where(col(BillingRequest.id).in_(request_ids))
        .order_by(col(BillingRequestLine.done_at).desc(), col(BillingRequestLine.job_id).desc())
    )
    lines_by_request_id: dict[UUID, RequestLines] = defaultdict(RequestLines)
    for row in (_LineRow(*values) for values in rows):
        request_id = row.line.billing_request_id
        request_lines = lines_by_request_id[request_id]
        request_lines.lines.append(_build_line(row))
        if row.line.is_approved:
            request_lines.approved_job_ids.append(row.line.job_id)
        if row.job is not None and row.job.billing_request_id == request_id:
            request_lines.held_job_ids.append(row.line.job_id)
    return lines_by_request_id


async def read_totals(
    session: AsyncSession, request_ids: Sequence[UUID]
) -> dict[UUID, RequestTotals]:
    """Return the totals by request id, without loading any line."""
    group_key = (
        col(BillingRequestLine.billing_request_id),
        col(BillingRequestLine.is_approved),
        col(Job.billing_request_id).is_not_distinct_from(BillingRequestLine.billing_request_id),
    )
    rows = await session.exec(
        Select[UUID, bool, bool, int, Decimal | None, int](
            *group_key,
            func.count(),
            func.sum(BillingRequestLine.amount),
            func.count().filter(col(BillingRequestLine.amount).is_(None)),
        )
        .outerjoin_from(BillingRequestLine, Job, col(Job.id) == BillingRequestLine.job_id)
        .where(col(BillingRequestLine.billing_request_id).in_(request_ids))
        .group_by(*group_key)
    )
    groups_by_request_id: dict[UUID, list[_LineGroup]] = {
        request_id: [] for request_id in request_ids
    }
    for group in (_LineGroup(*values) for values in rows):
        groups_by_request_id[group.request_id].append(group)
    return {
        request_id: RequestTotals(
            requested=_sum_groups(groups),
            approved=_sum_groups([group for group in groups if group.is_approved]),
            held=_sum_groups([group for group in groups if group.is_held]),
        )
        for request_id, groups in groups_by_request_id.items()
    }


def _sum_groups(groups: list[_LineGroup]) -> JobTotal:
    return JobTotal(
        job_count=sum(group.job_count for group in groups),
        amount=sum_amounts(group.amount for group in groups),
        missing_amount_count=sum(group.missing_amount_count for group in groups),
    )


def _build_line(row: _LineRow) -> BillingRequestLineRead:
    line, job, last_answerer = row.line, row.job, row.last_answerer
    acceptance_source = job if row.is_pending and job is not None else line
    return BillingRequestLineRead(
        job_id=line.job_id,
        job_version=job.version if job else None,
        title=line.title,
        description=line.description,
        amount=line.amount,
        price_items=line.price_items,
        done_at=line.done_at,
        acceptance=acceptance_source.acceptance,
        last_answer=acceptance_source.last_answer,
        last_answered_by=UserSummary.model_validate(last_answerer) if last_answerer else None,
        accepted_amount=acceptance_source.accepted_amount,
        invoice_number=row.invoice_number,
        thumbnail_attachment_id=row.thumbnail_attachment_id,
    )


def _select_thumbnail_id() -> ColumnElement[UUID]:
    return (
        select(Attachment.id)
        .where(Attachment.job_id == BillingRequestLine.job_id)
        .where(Attachment.state == AttachmentState.READY)
        .order_by(col(Attachment.created_at), col(Attachment.id))
        .limit(1)
        .scalar_subquery()
    )


def _select_last_answerer_id() -> ColumnElement[UUID | None]:
    return (
        select(col(JobEvent.actor_id))
        .where(_IS_PENDING, JobEvent.job_id == BillingRequestLine.job_id)
        .where(col(JobEvent.kind).in_(_ANSWER_EVENT_KINDS))
        .order_by(col(JobEvent.sequence_number).desc())
        .limit(1)
        .correlate_except(JobEvent)
        .scalar_subquery()
    )
