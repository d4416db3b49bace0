"""An update that waited for a locked notification could deadlock with a cascading delete."""

import asyncio

from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from app.models.user import User
from tests.notifications.factories import create_notification
from tests.notifications.fixtures import EmailTask

TIMEOUT_SECONDS = 10


async def start_deletion(session: AsyncSession, project: Project, customer: User) -> None:
    """Delete a new notification of `customer`, and leave the transaction open."""
    notification = await create_notification(session, project, customer, is_email_pending=True)
    await session.delete(notification)
    await session.flush()


async def test_mark_read_does_not_wait_for_a_deletion(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    await start_deletion(session, project, customer)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        response = await customer_client.post("/notifications/read", json={})

    assert response.status_code == 204


async def test_email_task_does_not_wait_for_a_deletion(
    session: AsyncSession,
    email_task: EmailTask,
    project: Project,
    customer: User,
) -> None:
    await start_deletion(session, project, customer)

    async with asyncio.timeout(TIMEOUT_SECONDS):
        emails = await email_task.collect_emails()

    assert emails == []
