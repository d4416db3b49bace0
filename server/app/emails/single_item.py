"""The emails that show one request or one job to a customer, with one button."""

from app.billing.schemas import BillingRequestRead
from app.emails import wording
from app.emails.customer_context import CustomerContext
from app.emails.digest import MAX_LISTED_ENTRIES, Digest
from app.jobs.schemas import JobRead
from app.links.urls import build_job_url, build_request_url, build_unsubscribe_url
from app.mail.mailer import Email
from app.mail.rendering import render_email
from app.models.billing_request import BillingRequestState


def build_request_email(
    context: CustomerContext,
    request: BillingRequestRead,
    title: str,
    is_reminder: bool = False,
    digest: Digest | None = None,
) -> Email:
    """`title` starts the subject. `digest` lists other updates below the request."""
    language = context.language
    is_pending = request.state is BillingRequestState.PENDING
    total = wording.describe_total(request.lines, request.vat_rate, language)
    # Gmail clips a message above 100 kB, which would hide the button.
    listed_lines = request.lines[:MAX_LISTED_ENTRIES]
    return render_email(
        "request",
        to=context.customer.email,
        language=language,
        subject=_join_subject(title, total.amount, context),
        heading=wording.format_request_heading(request, language) if is_pending else title,
        provider=context.provider,
        unsubscribe_url=build_unsubscribe_url(context.settings, context.customer.id),
        project_name=context.project.name,
        is_reminder=is_reminder,
        lines=[wording.describe_line(line, context) for line in listed_lines],
        omitted_line_count=len(request.lines) - len(listed_lines),
        total=total,
        needs_answer=is_pending and context.membership.can_approve,
        url=build_request_url(context.settings, request.id, context.membership),
        digest=digest,
    )


def build_job_email(
    context: CustomerContext, job: JobRead, title: str, heading: str, digest: Digest | None = None
) -> Email:
    """`title` starts the subject. `digest` lists other updates below the job."""
    total_rows = wording.build_job_total_rows(job, context.language)
    return render_email(
        "job",
        to=context.customer.email,
        language=context.language,
        subject=_join_subject(title, total_rows[-1].amount_text if total_rows else None, context),
        heading=heading,
        provider=context.provider,
        unsubscribe_url=build_unsubscribe_url(context.settings, context.customer.id),
        project_name=context.project.name,
        job=wording.describe_job(job, context),
        total_rows=total_rows,
        needs_answer=job.is_awaiting_answer and job.can_approve,
        url=build_job_url(context.settings, job.id, context.membership),
        digest=digest,
    )


def _join_subject(title: str, amount: str | None, context: CustomerContext) -> str:
    return " · ".join(part for part in (title, amount, context.project.name) if part)
