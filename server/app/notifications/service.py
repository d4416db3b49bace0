"""The Activity list and its read state."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.events.publishing import publish_read
from app.models.notification import Notification, NotificationKind
from app.models.project import Project
from app.models.user import User
from app.notifications.details import list_details
from app.notifications.queries import build_unread_update
from app.notifications.rendering import render_notification
from app.notifications.schemas import NotificationFilter, NotificationPage, NotificationQuery
from app.projects.access import build_visibility_condition
from app.projects.paging import ProjectPageQuery, fetch_visible_id_page


async def list_notifications(
    session: AsyncSession, user: User, query: NotificationQuery
) -> NotificationPage:
    """Return a page of the user's notifications. Raises 422 for a malformed cursor."""
    sort_keys = select(Notification.created_at, Notification.id).where(
        Notification.project_id == Project.id, Notification.recipient_id == user.id
    )
    if query.job_id is not None:
        sort_keys = sort_keys.where(Notification.job_id == query.job_id)
    if query.unread_only:
        sort_keys = sort_keys.where(col(Notification.read_at).is_(None))
    page_query = ProjectPageQuery(cursor=query.cursor, limit=query.limit)
    id_page = await fetch_visible_id_page(session, user, sort_keys, page_query)
    page_details = await list_details(session, col(Notification.id).in_(id_page.ids))
    page = id_page.to_page([render_notification(details) for details in page_details])
    return NotificationPage(
        items=page.items,
        next_cursor=page.next_cursor,
        unread_count=await _count_unread(session, user),
    )


async def mark_notifications_read(
    session: AsyncSession, user: User, notification_filter: NotificationFilter
) -> None:
    """Mark the user's matching notifications as read. Other users' ids match nothing."""
    conditions = [_build_filter_condition(notification_filter)]
    if notification_filter.created_before is not None:
        conditions.append(col(Notification.created_at) <= notification_filter.created_before)
    await _mark_matching_read(session, user, *conditions)


async def mark_page_notifications_read(
    session: AsyncSession, user: User, job_ids: list[UUID], billing_request_id: UUID | None = None
) -> None:
    """Mark what a portal page has shown as read, which excludes comments."""
    is_shown = col(Notification.job_id).in_(job_ids) & (
        col(Notification.kind) != NotificationKind.COMMENT_ADDED
    )
    if billing_request_id is not None:
        is_shown |= col(Notification.billing_request_id) == billing_request_id
    await _mark_matching_read(session, user, is_shown)


async def _mark_matching_read(
    session: AsyncSession, user: User, *conditions: ColumnElement[bool]
) -> None:
    statement = build_unread_update(col(Notification.recipient_id) == user.id, *conditions).values(
        read_at=get_current_time(), is_email_pending=False
    )
    if (await session.exec(statement)).rowcount > 0:
        await publish_read(session, user.id, await _count_unread(session, user))


async def _count_unread(session: AsyncSession, user: User) -> int:
    statement = (
        select(func.count())
        .select_from(Notification)
        .join(Project, col(Project.id) == Notification.project_id)
        .where(Notification.recipient_id == user.id, col(Notification.read_at).is_(None))
        .where(build_visibility_condition(user.id))
    )
    return (await session.exec(statement)).one()


def _build_filter_condition(notification_filter: NotificationFilter) -> ColumnElement[bool]:
    if notification_filter.ids is not None:
        return col(Notification.id).in_(notification_filter.ids)
    if notification_filter.job_id is not None:
        return col(Notification.job_id) == notification_filter.job_id
    if notification_filter.billing_request_id is not None:
        return col(Notification.billing_request_id) == notification_filter.billing_request_id
    if notification_filter.invoice_id is not None:
        return col(Notification.invoice_id) == notification_filter.invoice_id
    return true()
