"""The periodic tasks. Every worker runs all of them, and each task claims its own rows."""

import asyncio
import logging
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager, suppress
from datetime import UTC
from functools import partial
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.account_deletion.purge import purge_deleted_accounts
from app.attachments.uploads import delete_failed_attachments, fail_expired_uploads
from app.billing.reminders import send_automatic_reminders
from app.core.config import Settings
from app.core.database import SessionFactory
from app.emails.delivery import send_due_emails
from app.mail.mailer import Mailer
from app.notifications.cleanup import delete_old_notifications
from app.notifications.registry import SocketRegistry
from app.notifications.sessions import close_expired_sockets
from app.sign_in.cleanup import delete_expired_rows
from app.storage.availability import initialize_storage
from app.storage.deletion import retry_file_deletions
from app.storage.file_storage import FileStorage

EMAIL_INTERVAL_SECONDS = 3
REMINDER_INTERVAL_SECONDS = 60
PURGE_INTERVAL_SECONDS = 60
CLEANUP_INTERVAL_SECONDS = 300


@asynccontextmanager
async def run_scheduler(
    settings: Settings,
    session_factory: SessionFactory,
    file_storage: FileStorage,
    mailer: Mailer,
    socket_registry: SocketRegistry,
) -> AsyncIterator[None]:
    email_task = partial(send_due_emails, session_factory, mailer, settings)
    reminder_task = partial(send_automatic_reminders, session_factory)
    purge_task = partial(purge_deleted_accounts, session_factory, file_storage)
    cleanup_tasks = (
        partial(delete_expired_rows, session_factory),
        partial(delete_old_notifications, session_factory),
        partial(fail_expired_uploads, session_factory, file_storage),
        partial(delete_failed_attachments, session_factory),
        partial(initialize_storage, session_factory, file_storage),
        partial(retry_file_deletions, session_factory, file_storage),
        partial(close_expired_sockets, session_factory, socket_registry),
    )

    # APScheduler warns when it skips a task whose last run has not ended, which is intended.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    # With the default misfire_grace_time, a run that is one second late would be skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    _add_task(scheduler, email_task, EMAIL_INTERVAL_SECONDS)
    _add_task(scheduler, reminder_task, REMINDER_INTERVAL_SECONDS)
    _add_task(scheduler, purge_task, PURGE_INTERVAL_SECONDS)
    for cleanup_task in cleanup_tasks:
        _add_task(scheduler, cleanup_task, CLEANUP_INTERVAL_SECONDS)

    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


def _add_task(
    scheduler: AsyncIOScheduler, task: partial[Coroutine[Any, Any, None]], interval_seconds: int
) -> None:
    async def run_task() -> None:
        # A shutdown cancels a running task, which APScheduler would log as an error.
        with suppress(asyncio.CancelledError):
            await task()

    scheduler.add_job(run_task, "interval", seconds=interval_seconds, name=task.func.__name__)
