"""The provider's photos notify a customer unless an unread notification leads to them."""

from uuid import UUID

from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from tests.attachments.factories import upload_attachment
from tests.notifications.events import ProjectEvents, list_notification_titles

PHOTO_TITLE = "Marco Bianchi added a photo to Replace the fuse box"


async def test_several_photos_notify_once(
    job: Job, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    await upload_attachment(provider_client, job)
    await upload_attachment(provider_client, job)

    assert await list_notification_titles(customer_client) == [PHOTO_TITLE]


async def test_photo_notifies_again_after_reading(
    job: Job, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    await upload_attachment(provider_client, job)
    await customer_client.post("/notifications/read", json={})

    await upload_attachment(provider_client, job)

    assert await list_notification_titles(customer_client) == [PHOTO_TITLE, PHOTO_TITLE]


async def test_photo_does_not_notify_while_new_job_is_unread(
    session: AsyncSession, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    job_id = UUID((await events.create_job(title="Dimmer"))["id"])

    await upload_attachment(events.provider_client, await session.get_one(Job, job_id))

    assert await list_notification_titles(customer_client) == ["New job: Dimmer"]
