"""The steps that a request's state transitions share. The caller must hold the project lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.publishing import publish_event
from app.models.billing_request import BillingRequest, BillingRequestLine, BillingRequestState
from app.models.job import Job
from app.models.notification import NotificationKind
from app.models.user import User

NOTIFICATION_KIND_BY_STATE = {
    BillingRequestState.PENDING: NotificationKind.BILLING_REQUESTED,
    BillingRequestState.ACCEPTED: NotificationKind.BILLING_ACCEPTED,
    BillingRequestState.MODIFIED: NotificationKind.BILLING_MODIFIED,
    BillingRequestState.REJECTED: NotificationKind.BILLING_REJECTED,
    BillingRequestState.CANCELLED: NotificationKind.BILLING_CANCELLED,
}


async def load_held_jobs(session: AsyncSession, request_id: UUID) -> Sequence[Job]:
    return (await session.exec(select(Job).where(Job.billing_request_id == request_id))).all()


def release_jobs(jobs: Sequence[Job]) -> None:
    for job in jobs:
        job.billing_request_id = None


async def copy_acceptance_to_lines(session: AsyncSession, request_id: UUID) -> None:
    """Keep the flags of a request that stops being pending. Call it before changing its jobs."""
    await session.exec(
        update(BillingRequestLine)
        .where(col(BillingRequestLine.billing_request_id) == request_id)
        .where(col(BillingRequestLine.job_id) == Job.id)
        .values(
            acceptance=Job.acceptance,
            last_answer=Job.last_answer,
            accepted_amount=Job.accepted_amount,
        )
    )


async def publish_state(session: AsyncSession, actor: User, request: BillingRequest) -> None:
    await publish_event(
        session,
        NOTIFICATION_KIND_BY_STATE[request.state],
        project_id=request.project_id,
        actor_id=actor.id,
        billing_request_id=request.id,
    )
