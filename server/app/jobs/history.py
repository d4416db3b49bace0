"""A job's events, which both sides rely on in a dispute."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.schemas import UserSummary
from app.jobs.access import authorize_job
from app.jobs.schemas import JobEventRead
from app.models.job import AnswerChannel, Job, JobEvent, JobEventKind
from app.models.user import User

# Built once, because most writes run it.
_INSERT_JOB_EVENT = insert(JobEvent)
_KINDS_WITH_SNAPSHOT = frozenset(
    {
        JobEventKind.CREATED,
        JobEventKind.EDITED,
        JobEventKind.ACCEPTED,
        JobEventKind.REJECTED,
        JobEventKind.BILLING_APPROVED,
        JobEventKind.BILLING_DEFERRED,
        JobEventKind.BILLING_REJECTED,
    }
)


async def list_job_events(session: AsyncSession, user: User, job_id: UUID) -> list[JobEventRead]:
    """List the events oldest first. Raises like `authorize_job`."""
    await authorize_job(session, user, job_id)
    statement = (
        select(JobEvent, User)
        .outerjoin(User, (col(User.id) == JobEvent.actor_id) & col(User.deleted_at).is_(None))
        .where(JobEvent.job_id == job_id)
        .order_by(col(JobEvent.sequence_number))
    )
    return [_build_event_read(event, actor) for event, actor in await session.exec(statement)]


async def record_job_events(
    session: AsyncSession,
    jobs: Sequence[Job],
    actor: User,
    kind: JobEventKind,
    *,
    reason: str | None = None,
    answer_channel: AnswerChannel | None = None,
    billing_request_id: UUID | None = None,
    invoice_number: str | None = None,
    vat_rate: Decimal | None = None,
) -> list[UUID]:
    """Add an event to the history of each of `jobs`, and return the ids in the same order.

    A creation, edit or answer keeps a snapshot of the job, with `vat_rate`.
    """
    if not jobs:
        return []
    shared_values = {
        "actor_id": actor.id,
        "kind": kind,
        "at": get_current_time(),
        "reason": reason,
        "answer_channel": answer_channel,
        "billing_request_id": billing_request_id,
        "invoice_number": invoice_number,
    }
    event_ids = [uuid4() for _job in jobs]
    rows = [
        {"id": event_id, "job_id": job.id, **shared_values, **_build_snapshot(job, kind, vat_rate)}
        for event_id, job in zip(event_ids, jobs, strict=True)
    ]
    connection = await session.connection()
    await connection.execute(_INSERT_JOB_EVENT, rows)
    return event_ids


def _build_snapshot(job: Job, kind: JobEventKind, vat_rate: Decimal | None) -> dict[str, object]:
    """Return the values of `job` that an event of `kind` keeps."""
    if kind is JobEventKind.DONE:
        return {"done_at": job.done_at}
    if kind not in _KINDS_WITH_SNAPSHOT:
        return {}
    return {
        "title": job.title,
        "description": job.description,
        "priority": job.priority,
        "planned_date": job.planned_date,
        "amount": job.charged_amount,
        "price_items": job.price_items,
        "is_billable": job.is_billable,
        "vat_rate": vat_rate,
    }


def _build_event_read(event: JobEvent, actor: User | None) -> JobEventRead:
    return JobEventRead(
        id=event.id,
        kind=event.kind,
        actor=None if actor is None else UserSummary.model_validate(actor),
        at=event.at,
        reason=event.reason,
        answer_channel=event.answer_channel,
        done_at=event.done_at,
        billing_request_id=event.billing_request_id,
        invoice_number=event.invoice_number,
        title=event.title,
        description=event.description,
        priority=event.priority,
        planned_date=event.planned_date,
        amount=event.amount,
        price_items=event.price_items,
        is_billable=event.is_billable,
        vat_rate=event.vat_rate,
    )
