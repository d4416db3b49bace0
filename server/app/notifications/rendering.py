"""Renders a notification's text in its recipient's language."""

from app.models.notification import NotificationKind
from app.notifications.queries import NotificationDetails
from app.notifications.schemas import NotificationRead
from app.notifications.titles import TITLE_CATALOGS


def render_notification(details: NotificationDetails) -> NotificationRead:
    quote = _get_quote(details)
    return NotificationRead(
        id=details.id,
        kind=details.kind,
        title=_render_title(details),
        body=quote or details.project_name,
        quote=quote,
        project_id=details.project_id,
        project_name=details.project_name,
        job_id=details.job_id,
        billing_request_id=details.billing_request_id,
        invoice_id=details.invoice_id,
        created_at=details.created_at,
        read_at=details.read_at,
    )


def _render_title(details: NotificationDetails) -> str:
    catalog = TITLE_CATALOGS[details.language]
    is_video = (details.attachment_mime or "").startswith("video/")
    is_invoice = details.kind is NotificationKind.INVOICE_LINKED
    job_count = details.invoiced_job_count if is_invoice else details.requested_job_count
    return catalog.templates[details.kind].format(
        name=details.actor_name or catalog.deleted_user,
        title=details.job_title,
        attachment=catalog.video if is_video else catalog.photo,
        number=details.invoice_number,
        job_count=job_count,
        jobs=catalog.format_job_count(job_count),
        approved_count=details.approved_job_count,
        approved_jobs=catalog.format_job_count(details.approved_job_count),
    )


def _get_quote(details: NotificationDetails) -> str | None:
    match details.kind:
        case NotificationKind.COMMENT_ADDED:
            return details.comment_body
        case NotificationKind.JOB_ACCEPTED | NotificationKind.JOB_REJECTED:
            return details.answer_reason
        case (
            NotificationKind.BILLING_ACCEPTED
            | NotificationKind.BILLING_MODIFIED
            | NotificationKind.BILLING_REJECTED
        ):
            return details.billing_reason
        case _:
            return None
