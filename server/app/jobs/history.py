"""A job's events, which both sides rely on in a dispute."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.schemas import UserSummary
from app.jobs.access import authorize_job
from app.jobs.schemas import JobEventRead
from app.models.job import Job, JobEvent, JobEventKind
from app.models.user import User

_KINDS_WITH_AMOUNT = frozenset(
    {JobEventKind.CREATED, JobEventKind.EDITED, JobEventKind.ACCEPTED, JobEventKind.REJECTED}
)


async def list_job_events(session: AsyncSession, user: User, job_id: UUID) -> list[JobEventRead]:
    """List the events oldest first. Raises like `authorize_job`."""
    await authorize_job(session, user, job_id)
    statement = (
        select(JobEvent, User)
        .outerjoin(User)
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
    invoice_number: str | None = None,
) -> list[UUID]:
    """Add an event to the history of each of `jobs`, and return the ids in the same order."""
    now = get_current_time()
    events = [
        JobEvent(
            job_id=job.id,
            actor_id=actor.id,
            kind=kind,
            at=now,
            reason=reason,
            amount=job.amount if kind in _KINDS_WITH_AMOUNT else None,
            invoice_number=invoice_number,
        )
        for job in jobs
    ]
    session.add_all(events)
    await session.flush()
    return [event.id for event in events]


def _build_event_read(event: JobEvent, actor: User | None) -> JobEventRead:
    return JobEventRead(
        id=event.id,
        kind=event.kind,
        actor=None if actor is None else UserSummary.model_validate(actor),
        at=event.at,
        reason=event.reason,
        amount=event.amount,
        invoice_number=event.invoice_number,
    )
