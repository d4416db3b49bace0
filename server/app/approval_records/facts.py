"""The facts of an answer, which its receipts and its approval record both state."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.amounts import sum_amounts
from app.core.errors import ApiError, ErrorCode
from app.models.billing_request import AnswerSnapshot, BillingRequest, BillingRequestLine
from app.models.job import AnswerChannel


@dataclass(frozen=True, kw_only=True)
class AnswerFacts:
    request_id: UUID
    provider_name: str
    project_name: str
    customer_company: str | None
    requested_at: datetime
    # Both are None once the account is deleted.
    answered_by_name: str | None
    answered_by_email: str | None
    answered_at: datetime
    answer_channel: AnswerChannel
    reason: str | None
    cancelled_at: datetime | None
    vat_rate: Decimal | None
    lines: list[BillingRequestLine]

    @property
    def approved_lines(self) -> list[BillingRequestLine]:
        """Empty for a rejection."""
        return [line for line in self.lines if line.is_approved]

    @property
    def total_amount(self) -> Decimal:
        """The amount that was approved, or else rejected, before VAT."""
        return sum_amounts(line.amount for line in self.approved_lines or self.lines)


async def read_answer_facts(session: AsyncSession, request_id: UUID) -> AnswerFacts:
    """Read only the request's snapshots. Raises `invalid_state` if it has no answer."""
    statement = select(BillingRequest, AnswerSnapshot).join(AnswerSnapshot)
    row = (await session.exec(statement.where(BillingRequest.id == request_id))).one_or_none()
    if row is None:
        raise ApiError(ErrorCode.INVALID_STATE, f"billing_request_id={request_id} has no answer")
    request, snapshot = row
    # An answer stores both values in the same transaction as its snapshot.
    assert request.answered_at is not None
    assert request.answer_channel is not None

    lines = await session.exec(
        select(BillingRequestLine)
        .where(BillingRequestLine.billing_request_id == request_id)
        .order_by(col(BillingRequestLine.done_at).desc(), col(BillingRequestLine.job_id).desc())
    )
    return AnswerFacts(
        request_id=request.id,
        provider_name=snapshot.provider_name,
        project_name=snapshot.project_name,
        customer_company=snapshot.customer_company,
        requested_at=request.created_at,
        answered_by_name=snapshot.answered_by_name,
        answered_by_email=snapshot.answered_by_email,
        answered_at=request.answered_at,
        answer_channel=request.answer_channel,
        reason=request.reason,
        cancelled_at=request.cancelled_at,
        vat_rate=request.vat_rate,
        lines=list(lines),
    )
