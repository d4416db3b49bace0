"""Renders a notification's text in its recipient's language."""

from decimal import Decimal

from app.core.formatting import format_date
from app.core.schemas import UserSummary
from app.core.vat import compute_gross_amount
from app.models.job import JobEventKind, JobStatus
from app.models.notification import NotificationKind
from app.notifications.details import NotificationDetails
from app.notifications.schemas import NotificationRead
from app.notifications.titles import TITLE_CATALOGS, TitleCatalog
from app.projects.access import get_role

APPROVAL_KINDS = (NotificationKind.BILLING_ACCEPTED, NotificationKind.BILLING_MODIFIED)
REQUEST_ANSWER_KINDS = (*APPROVAL_KINDS, NotificationKind.BILLING_REJECTED)


def render_notification(details: NotificationDetails) -> NotificationRead:
    notification = details.notification
    quote = _get_quote(details)
    amount, gross_amount = _compute_amounts(details)
    return NotificationRead(
        id=notification.id,
        kind=notification.kind,
        title=_render_title(details),
        body=quote or details.project.name,
        quote=quote,
        project_id=notification.project_id,
        project_name=details.project.name,
        owner=UserSummary.model_validate(details.provider),
        role=get_role(details.provider.id, details.recipient.id),
        amount=amount,
        gross_amount=gross_amount,
        job_id=notification.job_id,
        comment_id=notification.comment_id,
        billing_request_id=notification.billing_request_id,
        invoice_id=notification.invoice_id,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )


def _render_title(details: NotificationDetails) -> str:
    notification = details.notification
    catalog = TITLE_CATALOGS[details.recipient.language]
    values = {"name": catalog.deleted_user}
    if details.actor is not None and details.actor.deleted_at is None:
        values["name"] = details.actor.display_name
    if details.job is not None:
        values["title"] = details.job.title
    if details.attachment is not None:
        is_video = details.attachment.mime.startswith("video/")
        values["attachment"] = catalog.video if is_video else catalog.photo
    if (request_summary := details.request_summary) is not None:
        values["job_count"] = str(request_summary.line_count)
        values["jobs"] = catalog.format_job_count(request_summary.line_count)
        values["approved_count"] = str(request_summary.approved_line_count)
        values["approved_jobs"] = catalog.format_job_count(request_summary.approved_line_count)
    if (invoice_summary := details.invoice_summary) is not None:
        values["number"] = invoice_summary.invoice.external_number
        values["jobs"] = catalog.format_job_count(invoice_summary.job_count)
    if notification.invoice_number is not None:
        values["number"] = notification.invoice_number
    if notification.planned_date is not None:
        values["day"] = format_date(notification.planned_date, details.recipient.language)
    return _get_template(details, catalog).format_map(values)


def _get_template(details: NotificationDetails, catalog: TitleCatalog) -> str:
    notification = details.notification
    if notification.kind is NotificationKind.JOB_CREATED and _is_published_as_done(details):
        return catalog.job_created_as_done
    if notification.kind is NotificationKind.JOB_PLANNED and notification.planned_date is None:
        return catalog.job_unplanned
    return catalog.templates[notification.kind]


def _is_published_as_done(details: NotificationDetails) -> bool:
    """Return False again once the job is reopened."""
    if details.job is None or details.job_event is None:
        return False
    return details.job_event.kind is JobEventKind.DONE and details.job.status is JobStatus.DONE


def _compute_amounts(details: NotificationDetails) -> tuple[Decimal | None, Decimal | None]:
    """Return the net and the gross amount of a request's notification."""
    summary = details.request_summary
    if summary is None:
        return None, None
    is_approval = details.notification.kind in APPROVAL_KINDS
    amount = summary.approved_amount if is_approval else summary.requested_amount
    return amount, compute_gross_amount(amount, summary.request.vat_rate)


def _get_quote(details: NotificationDetails) -> str | None:
    if details.comment is not None:
        return details.comment.body
    if details.job_event is not None:
        return details.job_event.reason
    if details.request_summary is not None and details.notification.kind in REQUEST_ANSWER_KINDS:
        return details.request_summary.request.reason
    return None
