"""A job's events, which both sides rely on in a dispute."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert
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

# "raw" skips the bulk INSERT machinery of the ORM.
_INSERT_EVENT = insert(JobEvent).execution_options(dml_strategy="raw")
_SELECT_EVENTS = (
    select(JobEvent, User)
    .outerjoin(User, col(User.id) == JobEvent.actor_id)
    .where(col(JobEvent.job_id) == bindparam("job_id"))
    .order_by(col(JobEvent.sequence_number))
)


async def list_job_events(session: AsyncSession, user: User, job_id: UUID) -> list[JobEventRead]:
    """List the events oldest first. Raises like `authorize_job`."""
    await authorize_job(session, user, job_id)
    rows = await session.exec(_SELECT_EVENTS, params={"job_id": job_id})
    return [
        JobEventRead(
            **event.model_dump(), actor=UserSummary.model_validate(actor) if actor else None
        )
        for event, actor in rows
    ]


async def record_job_event(
    session: AsyncSession, job: Job, actor: User, kind: JobEventKind, reason: str | None = None
) -> UUID:
    """Insert an event and return its id. A creation, edit or answer keeps the job's amount."""
    event_id = uuid4()
    params = {
        "id": event_id,
        "job_id": job.id,
        "actor_id": actor.id,
        "kind": kind,
        "at": get_current_time(),
        "reason": reason,
        "amount": job.amount if kind in _KINDS_WITH_AMOUNT else None,
    }
    await session.exec(_INSERT_EVENT, params=params)
    return event_id
