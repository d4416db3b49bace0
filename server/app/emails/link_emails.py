"""Builds the emails of kind `QueuedEmailKind.LINK`."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.queries import get_billing_request
from app.core.config import Settings
from app.emails.customer_context import CustomerContext, load_customer_context
from app.emails.single_item import build_job_email, build_request_email
from app.emails.waiting import load_waiting_digest
from app.emails.wording import format_request_title
from app.jobs.queries import get_job
from app.mail.mailer import Email
from app.mail.rendering import EMAIL_TEXTS, render_email
from app.members.invites import load_invite_email
from app.models.membership import Membership, MembershipStatus
from app.models.queued_email import QueuedEmail


async def build_link_email(
    session: AsyncSession, settings: Settings, queued_email: QueuedEmail
) -> Email | None:
    """Return None if the membership ended or the request closed after the email was queued."""
    membership = await session.get(Membership, queued_email.membership_id)
    if membership is None or membership.status is MembershipStatus.REMOVED:
        return None
    if membership.status is MembershipStatus.INVITED:
        return await load_invite_email(session, settings, membership)

    context = await load_customer_context(session, settings, membership)
    if queued_email.billing_request_id is not None:
        request = await get_billing_request(
            session, context.customer, queued_email.billing_request_id
        )
        closed_at = request.answered_at or request.cancelled_at
        if closed_at is not None and closed_at > queued_email.created_at:
            return None
        return build_request_email(
            context, request, format_request_title(request, context.language)
        )
    if queued_email.job_id is not None:
        job = await get_job(session, context.customer, queued_email.job_id)
        heading = EMAIL_TEXTS[context.language]["link"]["heading"]
        return build_job_email(context, job, job.title, heading)
    return await _build_waiting_email(session, context)


async def _build_waiting_email(session: AsyncSession, context: CustomerContext) -> Email:
    digest = await load_waiting_digest(session, context)
    text = EMAIL_TEXTS[context.language]["link"]
    heading = text["waiting_heading"] if digest.waiting else text["nothing_heading"]
    return render_email(
        "waiting",
        to=context.customer.email,
        language=context.language,
        subject=f"{heading} · {context.project.name}",
        heading=heading,
        provider=context.provider,
        project_name=context.project.name,
        digest=digest,
    )
