"""Seeds an electrician's past months, by calling the services with the clock set back."""

from sqlmodel import col, delete, select

from app.core.config import Settings
from app.core.database import SessionFactory
from app.models.notification import Notification
from app.models.queued_email import QueuedEmail
from app.models.user import User
from app.notifications.schemas import NotificationFilter
from app.notifications.service import mark_notifications_read
from app.storage.file_storage import FileStorage
from app.users.schemas import UserUpdate
from app.users.service import get_or_create_user, update_profile
from dev.demo_data.bakery_project import build_bakery_project
from dev.demo_data.context import SeedContext
from dev.demo_data.definitions import DemoUser
from dev.demo_data.flat_project import build_flat_project
from dev.demo_data.maintenance_project import build_maintenance_project
from dev.demo_data.seed_projects import seed_project
from dev.demo_data.small_projects import (
    build_archived_project,
    build_garden_project,
    build_invitee_project,
    build_shopfront_project,
)
from dev.demo_data.timestamps import get_past_time, get_recent_time
from dev.demo_data.users import DEMO_USERS

ACCOUNT_AGE_DAYS = 250
MAX_UNREAD_AGE_MINUTES = 75


async def seed_demo_data(
    session_factory: SessionFactory, settings: Settings, file_storage: FileStorage
) -> None:
    """Fill an empty database. It changes the process's clock, so nothing else may run meanwhile."""
    context = SeedContext(session_factory, settings, file_storage)
    demo_projects = [
        build_maintenance_project(),
        build_archived_project(),
        build_invitee_project(),
        build_garden_project(),
        build_bakery_project(),
        build_flat_project(),
        build_shopfront_project(),
    ]
    for demo_user in DEMO_USERS:
        context.users[demo_user] = await _seed_user(context, demo_user)
    for demo_project in demo_projects:
        await seed_project(context, demo_project)
    for user in context.users.values():
        await _mark_old_notifications_read(context, user)
    # The receipts of the past answers would fill the terminal at the first start.
    async with session_factory.begin() as session:
        await session.exec(delete(QueuedEmail))


async def _seed_user(context: SeedContext, demo_user: DemoUser) -> User:
    async with context.open_session_at(get_past_time(ACCOUNT_AGE_DAYS, hour=9)) as session:
        user = await get_or_create_user(session, demo_user.email, demo_user.language)
        body = UserUpdate(display_name=demo_user.display_name, phone_number=demo_user.phone_number)
        await update_profile(session, user, body)
        return user


async def _mark_old_notifications_read(context: SeedContext, user: User) -> None:
    cutoff = get_recent_time(MAX_UNREAD_AGE_MINUTES)
    statement = select(col(Notification.id)).where(
        col(Notification.recipient_id) == user.id, col(Notification.created_at) < cutoff
    )
    async with context.open_session_at(cutoff) as session:
        notification_ids = list(await session.exec(statement))
        await mark_notifications_read(session, user, NotificationFilter(ids=notification_ids))
