"""Drops the notifications that are outdated or redundant by the time they are emailed."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.billing_request import BillingRequestState
from app.models.job import JobAcceptance, JobEvent, JobStatus
from app.models.notification import NotificationKind
from app.notifications.details import NotificationDetails
from app.notifications.rendering import REQUEST_ANSWER_KINDS

REQUEST_KINDS = (NotificationKind.BILLING_REQUESTED, NotificationKind.BILLING_REMINDER)
# These ask the customer to accept a job.
JOB_OFFER_KINDS = (NotificationKind.JOB_CREATED, NotificationKind.JOB_UPDATED)
KINDS_COVERED_BY_LINE = (*JOB_OFFER_KINDS, NotificationKind.JOB_COMPLETED)


async def filter_relevant_details(
    session: AsyncSession, details_list: list[NotificationDetails]
) -> list[NotificationDetails]:
    """`details_list` holds the notifications of one recipient, oldest first."""
    if not details_list:
        return []
    answered_job_ids = await _list_answered_job_ids(session, details_list)
    current_details = [
        details
        for details in details_list
        if not _is_job_notification_outdated(details, answered_job_ids)
        and not _is_request_notification_outdated(details)
    ]
    # A reminder replaces the request's own notification.
    latest_by_request_id = {
        details.notification.billing_request_id: details
        for details in current_details
        if details.notification.kind in REQUEST_KINDS
    }
    return [
        details
        for details in current_details
        if not _is_covered_by_request(details, latest_by_request_id)
    ]


async def _list_answered_job_ids(
    session: AsyncSession, details_list: list[NotificationDetails]
) -> set[UUID]:
    """Every job event that a customer causes is an answer to the job or to its request."""
    statement = select(JobEvent.job_id).where(
        JobEvent.actor_id == details_list[0].recipient.id,
        col(JobEvent.job_id).in_({details.notification.job_id for details in details_list}),
    )
    return set(await session.exec(statement))


def _is_job_notification_outdated(
    details: NotificationDetails, answered_job_ids: set[UUID]
) -> bool:
    job = details.job
    if job is None:
        return False
    match details.notification.kind:
        case NotificationKind.JOB_CREATED:
            # A customer is still told of a job that another customer has answered.
            return job.acceptance is not JobAcceptance.PENDING and job.id in answered_job_ids
        case NotificationKind.JOB_UPDATED:
            return job.acceptance is not JobAcceptance.PENDING
        case NotificationKind.JOB_COMPLETED:
            return job.status is not JobStatus.DONE
        case NotificationKind.JOB_PLANNED:
            is_replanned = job.planned_date != details.notification.planned_date
            return is_replanned or job.status is JobStatus.DONE
        case NotificationKind.JOB_ACCEPTED:
            return job.acceptance is not JobAcceptance.ACCEPTED
        case NotificationKind.JOB_REJECTED:
            return job.acceptance is not JobAcceptance.REJECTED
        case _:
            return False


def _is_request_notification_outdated(details: NotificationDetails) -> bool:
    if details.request_summary is None:
        return False
    state = details.request_summary.request.state
    if details.notification.kind in REQUEST_KINDS:
        return state is not BillingRequestState.PENDING
    if details.notification.kind in REQUEST_ANSWER_KINDS:
        has_receipt = details.recipient.id == details.provider.id
        return has_receipt or state is BillingRequestState.CANCELLED
    return False


def _is_covered_by_request(
    details: NotificationDetails, latest_by_request_id: dict[UUID | None, NotificationDetails]
) -> bool:
    notification = details.notification
    if notification.kind in REQUEST_KINDS:
        return details is not latest_by_request_id[notification.billing_request_id]
    if details.job is not None and notification.kind in KINDS_COVERED_BY_LINE:
        return details.job.billing_request_id in latest_by_request_id
    return False
