"""Loads notifications together with the rows that they reference."""

from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.models.attachment import Attachment
from app.models.billing_request import BillingRequest, BillingRequestLine
from app.models.comment import Comment
from app.models.invoice import Invoice
from app.models.job import Job, JobEvent
from app.models.notification import Notification
from app.models.project import Project
from app.models.user import User

RowT = TypeVar("RowT", User, Job, JobEvent, Comment, Attachment)

_Provider = aliased(User, name="provider")


@dataclass(frozen=True)
class RequestSummary:
    request: BillingRequest
    line_count: int
    approved_line_count: int
    requested_amount: Decimal
    approved_amount: Decimal


@dataclass(frozen=True)
class InvoiceSummary:
    invoice: Invoice
    job_count: int


@dataclass(frozen=True)
class NotificationDetails:
    """A field is None when the notification has no such reference."""

    notification: Notification
    recipient: User
    project: Project
    provider: User
    actor: User | None
    job: Job | None
    job_event: JobEvent | None
    comment: Comment | None
    attachment: Attachment | None
    request_summary: RequestSummary | None
    invoice_summary: InvoiceSummary | None


async def list_details(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[NotificationDetails]:
    """Return the notifications that match `conditions`, oldest first.

    A condition may use `Notification`, `Project` and `User`, which is the recipient.
    """
    statement = (
        select(Notification, User, Project, _Provider)
        .join(User, col(User.id) == Notification.recipient_id)
        .join(Project, col(Project.id) == Notification.project_id)
        .join(_Provider, col(_Provider.id) == Project.owner_id)
        .where(*conditions)
        .order_by(col(Notification.created_at))
    )
    rows = (await session.exec(statement)).all()
    items = [notification for notification, _, _, _ in rows]

    # One statement per referenced table: as outer joins, they take PostgreSQL over 20 ms to plan.
    users = await _load_rows(session, User, {item.actor_id for item in items})
    jobs = await _load_rows(session, Job, {item.job_id for item in items})
    job_events = await _load_rows(session, JobEvent, {item.job_event_id for item in items})
    comments = await _load_rows(session, Comment, {item.comment_id for item in items})
    attachments = await _load_rows(session, Attachment, {item.attachment_id for item in items})
    requests = await _load_request_summaries(session, {item.billing_request_id for item in items})
    invoices = await _load_invoice_summaries(session, {item.invoice_id for item in items})
    # A referenced row that was deleted between these statements cascades to its notifications.
    stored_ids = set(await session.exec(_select_stored_ids(items)))
    return [
        NotificationDetails(
            notification=notification,
            recipient=recipient,
            project=project,
            provider=provider,
            actor=users.get(notification.actor_id),
            job=jobs.get(notification.job_id),
            job_event=job_events.get(notification.job_event_id),
            comment=comments.get(notification.comment_id),
            attachment=attachments.get(notification.attachment_id),
            request_summary=requests.get(notification.billing_request_id),
            invoice_summary=invoices.get(notification.invoice_id),
        )
        for notification, recipient, project, provider in rows
        if notification.id in stored_ids
    ]


def _select_stored_ids(notifications: list[Notification]) -> SelectOfScalar[UUID]:
    ids = [notification.id for notification in notifications]
    return select(Notification.id).where(col(Notification.id).in_(ids))


async def _load_rows(
    session: AsyncSession, model: type[RowT], ids: set[UUID | None]
) -> dict[UUID | None, RowT]:
    if not any(ids):
        return {}
    rows = await session.exec(select(model).where(col(model.id).in_(ids)))
    return {row.id: row for row in rows}


async def _load_request_summaries(
    session: AsyncSession, ids: set[UUID | None]
) -> dict[UUID | None, RequestSummary]:
    if not any(ids):
        return {}
    is_approved = col(BillingRequestLine.is_approved)
    amount_sum = func.sum(BillingRequestLine.amount)
    statement = (
        Select[BillingRequest, int, int, Decimal, Decimal](
            BillingRequest,
            func.count(),
            func.count().filter(is_approved),
            func.coalesce(amount_sum, 0),
            func.coalesce(amount_sum.filter(is_approved), 0),
        )
        .join(BillingRequestLine)
        .where(col(BillingRequest.id).in_(ids))
        .group_by(col(BillingRequest.id))
    )
    summaries = [RequestSummary(*row) for row in await session.exec(statement)]
    return {summary.request.id: summary for summary in summaries}


async def _load_invoice_summaries(
    session: AsyncSession, ids: set[UUID | None]
) -> dict[UUID | None, InvoiceSummary]:
    if not any(ids):
        return {}
    statement = (
        select(Invoice, func.count(col(Job.id)))
        .outerjoin(Job, col(Job.invoice_id) == Invoice.id)
        .where(col(Invoice.id).in_(ids))
        .group_by(col(Invoice.id))
    )
    return {
        invoice.id: InvoiceSummary(invoice, job_count)
        for invoice, job_count in await session.exec(statement)
    }
