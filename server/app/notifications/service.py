"""The Activity list and its read state."""

from sqlalchemy import ColumnElement, Uuid, bindparam, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.pagination import PageQuery
from app.models.notification import Notification
from app.models.project import Project
from app.models.user import User
from app.notifications.queries import SELECT_DETAILS, NotificationDetails, build_unread_update
from app.notifications.rendering import render_notification
from app.notifications.schemas import NotificationFilter, NotificationPage
from app.projects.access import build_visibility_condition
from app.projects.paging import ListDefinition, ProjectPageQuery, fetch_page

_USER_ID = bindparam("user_id", type_=Uuid())
_IS_RECIPIENT = col(Notification.recipient_id) == _USER_ID
_IS_PROJECT_VISIBLE = build_visibility_condition(_USER_ID)

_ACTIVITY_LIST = ListDefinition(
    statement=SELECT_DETAILS,
    project_id_column=col(Notification.project_id),
    sort_columns={"created_at": col(Notification.created_at), "id": col(Notification.id)},
    conditions=[_IS_RECIPIENT],
)
_COUNT_UNREAD = (
    select(func.count())
    .select_from(Notification)
    .join(Project, col(Project.id) == Notification.project_id)
    .where(_IS_RECIPIENT, _IS_PROJECT_VISIBLE, col(Notification.read_at).is_(None))
)


async def list_notifications(
    session: AsyncSession, user: User, query: PageQuery
) -> NotificationPage:
    """Return a page of the user's notifications. Raises 422 for a malformed cursor."""
    page_query = ProjectPageQuery(cursor=query.cursor, limit=query.limit)
    page = await fetch_page(session, user, page_query, _ACTIVITY_LIST)
    unread_count = (await session.exec(_COUNT_UNREAD, params={"user_id": user.id})).one()
    return NotificationPage(
        items=[render_notification(NotificationDetails(**row)) for row in page.items],
        next_cursor=page.next_cursor,
        unread_count=unread_count,
    )


async def mark_notifications_read(
    session: AsyncSession, user: User, notification_filter: NotificationFilter
) -> None:
    """Mark the user's matching notifications as read. Other users' ids match nothing."""
    statement = build_unread_update(user.id, _build_filter_condition(notification_filter))
    await session.exec(statement.values(read_at=get_current_time(), is_email_pending=False))


def _build_filter_condition(notification_filter: NotificationFilter) -> ColumnElement[bool]:
    if notification_filter.ids is not None:
        return col(Notification.id).in_(notification_filter.ids)
    if notification_filter.job_id is not None:
        return col(Notification.job_id) == notification_filter.job_id
    if notification_filter.billing_request_id is not None:
        return col(Notification.billing_request_id) == notification_filter.billing_request_id
    return true()
