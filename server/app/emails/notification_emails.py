"""Builds the one email that holds a recipient's pending notifications."""

from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.queries import get_billing_request
from app.core.config import Settings
from app.emails.customer_context import load_customer_context
from app.emails.digest import Digest, DigestEntry, DigestProject, build_digest
from app.emails.relevance import JOB_OFFER_KINDS, REQUEST_KINDS, filter_relevant_details
from app.emails.single_item import build_job_email, build_request_email
from app.emails.wording import format_job_total, format_total
from app.jobs.queries import read_visible_jobs
from app.jobs.schemas import JobRead
from app.links.urls import build_job_url, build_request_url, build_unsubscribe_url
from app.mail.mailer import Email
from app.mail.rendering import EMAIL_TEXTS, render_email
from app.models.membership import Membership
from app.models.notification import NotificationKind
from app.notifications.details import NotificationDetails
from app.notifications.queries import list_deliverable_details
from app.notifications.rendering import render_notification

# Further notifications are only counted.
MAX_LOADED_NOTIFICATIONS = 1000
MAX_ENTRIES_BELOW_ITEM = 10


@dataclass(frozen=True)
class _Update:
    details: NotificationDetails
    # None in the recipient's own project.
    membership: Membership | None
    job: JobRead | None


async def build_notification_email(
    session: AsyncSession, settings: Settings, notification_ids: list[UUID]
) -> Email | None:
    """Return None when none of `notification_ids` may be delivered, or all are outdated."""
    loaded_ids = notification_ids[:MAX_LOADED_NOTIFICATIONS]
    unloaded_count = len(notification_ids) - len(loaded_ids)
    updates = await _load_updates(session, loaded_ids)
    if not updates:
        return None
    return (
        await _build_single_request_email(session, settings, updates, unloaded_count)
        or await _build_single_job_email(session, settings, updates)
        or _build_digest_email(settings, updates, unloaded_count)
    )


async def _load_updates(session: AsyncSession, notification_ids: list[UUID]) -> list[_Update]:
    deliverable_details = await list_deliverable_details(session, notification_ids)
    details_list = await filter_relevant_details(session, deliverable_details)
    if not details_list:
        return []
    recipient = details_list[0].recipient
    memberships = await session.exec(select(Membership).where(Membership.user_id == recipient.id))
    membership_by_project_id = {membership.project_id: membership for membership in memberships}
    job_ids = [details.job.id for details in details_list if details.job is not None]
    jobs = await read_visible_jobs(session, recipient, job_ids)
    job_by_id: dict[UUID | None, JobRead] = {job.id: job for job in jobs}
    return [
        _Update(
            details,
            membership=membership_by_project_id.get(details.project.id),
            job=job_by_id.get(details.notification.job_id),
        )
        for details in details_list
    ]


async def _build_single_request_email(
    session: AsyncSession, settings: Settings, updates: list[_Update], unloaded_count: int
) -> Email | None:
    """Return None unless exactly one of `updates` is a request. The others follow below it."""
    request_updates = [item for item in updates if item.details.notification.kind in REQUEST_KINDS]
    if len(request_updates) != 1:
        return None
    [update] = request_updates
    notification = render_notification(update.details)
    if update.membership is None or notification.billing_request_id is None:
        return None
    context = await load_customer_context(session, settings, update.membership)
    other_updates = [item for item in updates if item is not update]
    return build_request_email(
        context,
        await get_billing_request(session, context.customer, notification.billing_request_id),
        title=notification.title,
        is_reminder=notification.kind is NotificationKind.BILLING_REMINDER,
        digest=_build_digest_below_item(settings, other_updates, unloaded_count),
    )


async def _build_single_job_email(
    session: AsyncSession, settings: Settings, updates: list[_Update]
) -> Email | None:
    """Return None unless all of `updates` concern one new job."""
    update, *later_updates = updates
    notification = render_notification(update.details)
    is_single_new_job = notification.kind is NotificationKind.JOB_CREATED and all(
        later_update.job is update.job for later_update in later_updates
    )
    if not is_single_new_job or update.membership is None or update.job is None:
        return None
    context = await load_customer_context(session, settings, update.membership)
    heading = EMAIL_TEXTS[context.language]["job"]["heading"]
    return build_job_email(
        context,
        update.job,
        title=notification.title,
        heading=heading.format(name=context.provider.display_name),
        digest=_build_digest_below_item(settings, later_updates),
    )


def _build_digest_below_item(
    settings: Settings, updates: list[_Update], unloaded_count: int = 0
) -> Digest | None:
    if not updates:
        return None
    return build_digest(_build_entries(settings, updates), unloaded_count, MAX_ENTRIES_BELOW_ITEM)


def _build_digest_email(settings: Settings, updates: list[_Update], unloaded_count: int) -> Email:
    recipient, provider = updates[0].details.recipient, updates[0].details.provider
    is_from_one_provider = all(
        update.membership is not None and update.details.provider.id == provider.id
        for update in updates
    )
    entries = _build_entries(settings, updates)
    render_to_recipient = partial(
        render_email,
        to=recipient.email,
        language=recipient.language,
        provider=provider if is_from_one_provider else None,
        unsubscribe_url=build_unsubscribe_url(settings, recipient.id),
    )
    entry_count = len(entries) + unloaded_count
    if entry_count == 1:
        [entry] = entries
        return render_to_recipient("update", subject=entry.title, heading=entry.title, entry=entry)
    text = EMAIL_TEXTS[recipient.language]["digest"]
    return render_to_recipient(
        "digest",
        subject=text["subject"].format(count=entry_count),
        heading=text["heading"].format(count=entry_count),
        digest=build_digest(entries, unloaded_count),
        has_personal_links=any(update.membership is not None for update in updates),
    )


def _build_entries(settings: Settings, updates: list[_Update]) -> list[DigestEntry]:
    """Return one entry per update, without repeats such as those of five photos on one job."""
    return list(dict.fromkeys(_build_entry(settings, update) for update in updates))


def _build_entry(settings: Settings, update: _Update) -> DigestEntry:
    details, membership, job = update.details, update.membership, update.job
    notification = render_notification(details)
    language = details.recipient.language
    url, amount, is_unanswered = None, None, False
    if job is not None:
        url = build_job_url(settings, job.id, membership)
        if notification.kind in JOB_OFFER_KINDS:
            amount = format_job_total(job, language)
            is_unanswered = job.is_awaiting_answer
    elif details.request_summary is not None and notification.amount is not None:
        request = details.request_summary.request
        url = build_request_url(settings, request.id, membership)
        amount = format_total(notification.amount, request.vat_rate, language)
        is_unanswered = notification.kind in REQUEST_KINDS

    provider_name = None if membership is None else details.provider.display_name
    return DigestEntry(
        project=DigestProject(details.project.id, details.project.name, provider_name),
        title=notification.title,
        target_id=notification.job_id or notification.billing_request_id,
        url=url,
        needs_answer=is_unanswered and membership is not None and membership.can_approve,
        amount=amount,
        quote=notification.quote,
    )
