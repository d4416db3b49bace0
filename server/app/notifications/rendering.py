"""Renders a notification's text in its recipient's language."""

from app.models.notification import NotificationKind
from app.notifications.details import NotificationDetails
from app.notifications.schemas import NotificationRead
from app.notifications.titles import TITLE_CATALOGS

REQUEST_ANSWER_KINDS = (
    NotificationKind.BILLING_ACCEPTED,
    NotificationKind.BILLING_MODIFIED,
    NotificationKind.BILLING_REJECTED,
)


def render_notification(details: NotificationDetails) -> NotificationRead:
    notification = details.notification
    quote = _get_quote(details)
    return NotificationRead(
        id=notification.id,
        kind=notification.kind,
        title=_render_title(details),
        body=quote or details.project.name,
        quote=quote,
        project_id=notification.project_id,
        project_name=details.project.name,
        job_id=notification.job_id,
        billing_request_id=notification.billing_request_id,
        invoice_id=notification.invoice_id,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )


def _render_title(details: NotificationDetails) -> str:
    catalog = TITLE_CATALOGS[details.recipient.language]
    values = {"name": details.actor.display_name if details.actor else catalog.deleted_user}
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
    return catalog.templates[details.notification.kind].format_map(values)


def _get_quote(details: NotificationDetails) -> str | None:
    if details.comment is not None:
        return details.comment.body
    if details.job_event is not None:
        return details.job_event.reason
    if details.request_summary is not None and details.notification.kind in REQUEST_ANSWER_KINDS:
        return details.request_summary.request.reason
    return None
