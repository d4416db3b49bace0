from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.limits import MAX_ATTACHMENTS_PER_JOB
from app.models.attachment import AttachmentState
from app.models.job import Job
from app.models.user import User
from tests.attachments.factories import (
    create_attachment,
    create_attachments,
    put_content,
    start_upload,
    upload_attachment,
)
from tests.attachments.sample_media import build_video
from tests.notifications.events import list_notification_titles
from tests.support.assertions import assert_error


async def test_confirm_reports_the_type_and_size_of_the_stored_bytes(
    provider_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)
    await put_content(provider_client, attachment_id, build_video())

    attachment = (await provider_client.post(f"/attachments/{attachment_id}/confirm")).json()

    download = await provider_client.get(f"/attachments/{attachment_id}/content")
    assert attachment["state"] == "ready"
    assert attachment["mime"] == "video/mp4"
    assert attachment["sizeBytes"] == len(download.content)


async def test_confirm_without_content_is_refused(provider_client: AsyncClient, job: Job) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await provider_client.post(f"/attachments/{attachment_id}/confirm")

    assert_error(response, 409, "invalid_state")


async def test_only_the_uploader_can_confirm(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(customer_client, job)
    await put_content(customer_client, attachment_id)

    response = await provider_client.post(f"/attachments/{attachment_id}/confirm")

    assert_error(response, 403, "forbidden")


async def test_repeated_confirm_notifies_the_provider_once(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    attachment_id = await upload_attachment(customer_client, job)

    response = await customer_client.post(f"/attachments/{attachment_id}/confirm")

    assert response.status_code == 200
    assert await list_notification_titles(provider_client) == [
        "Giulia Rossi added a photo to Replace the fuse box"
    ]


async def test_confirm_is_refused_when_ten_are_ready(
    provider_client: AsyncClient, session: AsyncSession, provider: User, job: Job
) -> None:
    upload = await create_attachment(session, job, provider, state=AttachmentState.UPLOADING)
    await create_attachments(session, job, provider, MAX_ATTACHMENTS_PER_JOB)

    response = await provider_client.post(f"/attachments/{upload.id}/confirm")

    assert_error(response, 409, "attachment_limit_reached")


async def test_repeated_confirm_of_the_tenth_attachment_succeeds(
    provider_client: AsyncClient, session: AsyncSession, provider: User, job: Job
) -> None:
    attachments = await create_attachments(session, job, provider, MAX_ATTACHMENTS_PER_JOB)

    response = await provider_client.post(f"/attachments/{attachments[-1].id}/confirm")

    assert response.status_code == 200


async def test_job_lists_only_ready_attachments_oldest_first(
    customer_client: AsyncClient, session: AsyncSession, provider: User, job: Job
) -> None:
    first = await create_attachment(session, job, provider)
    await create_attachment(session, job, provider, state=AttachmentState.UPLOADING)
    await create_attachment(session, job, provider, state=AttachmentState.FAILED)
    last = await create_attachment(session, job, provider)

    response = await customer_client.get(f"/jobs/{job.id}")

    assert [item["id"] for item in response.json()["attachments"]] == [str(first.id), str(last.id)]


async def test_attachment_does_not_change_the_job_version(
    provider_client: AsyncClient, job: Job
) -> None:
    await upload_attachment(provider_client, job)

    assert (await provider_client.get(f"/jobs/{job.id}")).json()["version"] == job.version
