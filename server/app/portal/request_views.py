"""Renders a request: its checklist or outcome, and the confirmation of an answer."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from fastapi import Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.billing.schemas import BillingRequestLineRead, BillingRequestRead
from app.core.formatting import format_amount
from app.emails.customer_context import CustomerContext
from app.emails.wording import (
    JobText,
    TotalText,
    describe_line,
    describe_total,
    format_request_heading,
)
from app.mail.templating import get_plural_form
from app.models.billing_request import BillingRequestLine, BillingRequestState
from app.models.job import Job, JobAcceptance
from app.portal.attachments import load_attachments_by_job_id
from app.portal.forms import RequestForm
from app.portal.job_changes import load_changes_by_job_id
from app.portal.page_request import PageRequest
from app.portal.problems import STATUS_BY_PROBLEM, Problem
from app.portal.rendering import PORTAL_TEXTS, render_customer_page


@dataclass(frozen=True)
class LineView:
    job_id: UUID
    text: JobText
    # Who last answered the job, and how.
    answer: str | None
    is_flagged: bool
    is_rejected: bool
    is_checked: bool
    invoice_number: str | None


def select_covered_job_ids(context: CustomerContext, request_id: UUID) -> SelectOfScalar[UUID]:
    """A line outlives its job, whose id could then be reused in another project."""
    return (
        select(Job.id)
        .join(BillingRequestLine, col(BillingRequestLine.job_id) == Job.id)
        .where(BillingRequestLine.billing_request_id == request_id)
        .where(Job.project_id == context.project.id)
    )


async def render_request(
    session: AsyncSession,
    page_request: PageRequest,
    context: CustomerContext,
    request: BillingRequestRead,
    form: RequestForm | None = None,
    problem: Problem | None = None,
) -> Response:
    """A pending request keeps the input of `form`. A closed one checks its approved lines."""
    is_pending = request.state is BillingRequestState.PENDING
    counted_job_ids = request.approved_job_ids or request.requested_job_ids
    checked_job_ids = form.job_ids if form is not None and is_pending else counted_job_ids
    covered_job_ids = select_covered_job_ids(context, request.id)
    # A job equals its line only while the request is pending.
    flagged_job_ids = [line.job_id for line in request.lines if is_pending and line.is_flagged]
    return render_customer_page(
        page_request,
        context,
        "request" if is_pending else "request_outcome",
        STATUS_BY_PROBLEM[problem],
        request=request,
        heading=format_request_heading(request, context.language),
        lines=_build_line_views(context, request, checked_job_ids),
        attachments_by_job_id=await load_attachments_by_job_id(session, covered_job_ids),
        changes_by_job_id=await load_changes_by_job_id(session, flagged_job_ids, context.language),
        total=_describe_total(context, request, counted_job_ids),
        reason="" if form is None else form.reason,
        problem=problem,
    )


def render_confirmation(
    page_request: PageRequest,
    context: CustomerContext,
    request: BillingRequestRead,
    form: RequestForm,
    problem: Problem | None = None,
) -> Response:
    counted_job_ids = form.job_ids if form.is_approval else request.requested_job_ids
    lines = _build_line_views(context, request, form.job_ids)
    return render_customer_page(
        page_request,
        context,
        "confirmation",
        STATUS_BY_PROBLEM[problem],
        heading=_format_confirmation_heading(context, lines, form.is_approval),
        is_approval=form.is_approval,
        lines=lines,
        total=_describe_total(context, request, counted_job_ids),
        job_versions=json.dumps({str(line.job_id): line.job_version for line in request.lines}),
        reason=form.reason,
        problem=problem,
    )


def _format_confirmation_heading(
    context: CustomerContext, lines: list[LineView], is_approval: bool
) -> str:
    text = PORTAL_TEXTS[context.language]["confirmation"]
    if not is_approval:
        return text["reject_heading"]
    checked_count = sum(line.is_checked for line in lines)
    key = "approve_all" if checked_count == len(lines) else "approve_some"
    template = get_plural_form(text, key, checked_count)
    return template.format(count=checked_count, requested_count=len(lines))


def _describe_total(
    context: CustomerContext, request: BillingRequestRead, job_ids: Sequence[UUID]
) -> TotalText:
    counted_ids = set(job_ids)
    lines = [line for line in request.lines if line.job_id in counted_ids]
    return describe_total(lines, request.vat_rate, context.language)


def _build_line_views(
    context: CustomerContext, request: BillingRequestRead, checked_job_ids: Sequence[UUID]
) -> list[LineView]:
    checked_ids = set(checked_job_ids)
    return [
        LineView(
            job_id=line.job_id,
            text=describe_line(line, context),
            answer=_describe_last_answer(context, line),
            is_flagged=line.is_flagged,
            is_rejected=line.last_answer is JobAcceptance.REJECTED,
            is_checked=line.job_id in checked_ids,
            invoice_number=line.invoice_number,
        )
        for line in request.lines
    ]


def _describe_last_answer(context: CustomerContext, line: BillingRequestLineRead) -> str | None:
    if line.last_answer is None:
        return None
    texts = PORTAL_TEXTS[context.language]
    author = line.last_answered_by
    is_own_answer = author is not None and author.id == context.customer.id
    template = texts["own_answers" if is_own_answer else "other_answers"][_get_answer_key(line)]
    return template.format(
        name=texts["layout"]["deleted_user"] if author is None else author.display_name,
        amount=format_amount(line.accepted_amount, context.language),
    )


def _get_answer_key(line: BillingRequestLineRead) -> str:
    if line.last_answer is JobAcceptance.REJECTED:
        return "rejected"
    if not line.is_flagged:
        return "accepted"
    return "changed" if line.accepted_amount in (None, line.amount) else "changed_amount"
