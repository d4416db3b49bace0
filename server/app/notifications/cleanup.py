"""The scheduled removal of old notifications."""

from datetime import timedelta

from sqlmodel import col, delete, select

from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.models.notification import Notification

RETENTION_DAYS = 180
# Keeps each statement far below the statement timeout.
BATCH_SIZE = 5000


async def delete_old_notifications(session_factory: SessionFactory) -> None:
    """Delete the notifications older than RETENTION_DAYS, read or not."""
    old_ids = (
        select(Notification.id)
        .where(Notification.created_at < get_current_time() - timedelta(days=RETENTION_DAYS))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = delete(Notification).where(col(Notification.id).in_(old_ids))
    while True:
        async with session_factory.begin() as session:
            if (await session.exec(statement)).rowcount < BATCH_SIZE:
                return
