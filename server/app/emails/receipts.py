"""Builds the receipt of an answer to a billing request."""

from sqlmodel.ext.asyncio.session import AsyncSession

from app.approval_records.facts import read_answer_facts
from app.approval_records.wording import describe_answer
from app.core.config import Settings
from app.links.urls import build_request_url
from app.mail.mailer import Email
from app.mail.rendering import EMAIL_TEXTS, render_email
from app.models.billing_request import BillingRequest
from app.models.queued_email import QueuedEmail
from app.models.user import User


async def build_receipt_email(
    session: AsyncSession, settings: Settings, queued_email: QueuedEmail
) -> Email | None:
    """Return None if the recipient has deleted the account since the answer."""
    recipient = await session.get_one(User, queued_email.recipient_id)
    if recipient.deleted_at is not None:
        return None
    request = await session.get_one(BillingRequest, queued_email.billing_request_id)
    facts = await read_answer_facts(session, request.id)
    answer = describe_answer(facts, recipient.language, settings.time_zone)
    subject = EMAIL_TEXTS[recipient.language]["receipt"]["subject"]
    return render_email(
        "receipt",
        to=recipient.email,
        language=recipient.language,
        subject=subject.format(headline=answer.headline, project=facts.project_name),
        heading=answer.headline,
        answer=answer,
        # No token: a receipt is meant to be filed and forwarded.
        url=build_request_url(settings, request.id),
    )
