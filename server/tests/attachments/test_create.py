from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.attachments.limits import MAX_ATTACHMENTS_PER_JOB
from app.attachments.quotas import MAX_UNFINISHED_UPLOADS
from app.models.attachment import AttachmentState
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.attachments.factories import (
    create_attachments,
    post_attachment,
    start_upload,
    upload_attachment,
)
from tests.jobs.factories import create_job
from tests.support.assertions import assert_error, assert_invalid_field


async def test_create_attachment_returns_an_upload_target(
    customer_client: AsyncClient, customer: User, job: Job
) -> None:
    attachment_id = str(uuid4())

    response = await post_attachment(customer_client, job, id=attachment_id)

    assert response.status_code == 201
    assert response.json()["uploadUrl"] == f"/attachments/{attachment_id}/content"
    assert response.json()["attachment"]["state"] == "uploading"
    assert response.json()["attachment"]["uploaderId"] == str(customer.id)


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(26_214_400, 201), (26_214_401, 413)])
async def test_create_attachment_limits_the_declared_size(
    provider_client: AsyncClient, job: Job, size_bytes: int, expected_status: int
) -> None:
    response = await post_attachment(provider_client, job, sizeBytes=size_bytes)

    assert response.status_code == expected_status


@pytest.mark.parametrize("mime", ["image/svg+xml", "image/heic", "application/pdf"])
async def test_create_attachment_refuses_an_unsupported_declared_type(
    provider_client: AsyncClient, job: Job, mime: str
) -> None:
    response = await post_attachment(provider_client, job, mime=mime)

    assert_error(response, 415, "unsupported_media_type")


async def test_create_attachment_refuses_an_empty_file(
    provider_client: AsyncClient, job: Job
) -> None:
    response = await post_attachment(provider_client, job, sizeBytes=0)

    assert_invalid_field(response, "sizeBytes")


async def test_attachment_is_refused_when_ten_are_ready(
    provider_client: AsyncClient, session: AsyncSession, customer: User, job: Job
) -> None:
    await create_attachments(session, job, customer, MAX_ATTACHMENTS_PER_JOB)

    response = await post_attachment(provider_client, job)

    assert_error(response, 409, "attachment_limit_reached")


@pytest.mark.parametrize("state", [AttachmentState.UPLOADING, AttachmentState.FAILED])
async def test_unfinished_attachments_do_not_count_toward_the_limit(
    provider_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    job: Job,
    state: AttachmentState,
) -> None:
    await create_attachments(session, job, provider, MAX_ATTACHMENTS_PER_JOB, state=state)

    response = await post_attachment(provider_client, job)

    assert response.status_code == 201


async def test_unfinished_uploads_are_limited_per_uploader(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    job: Job,
) -> None:
    await create_attachments(
        session, job, provider, MAX_UNFINISHED_UPLOADS, state=AttachmentState.UPLOADING
    )

    assert_error(await post_attachment(provider_client, job), 429, "rate_limited")
    assert (await post_attachment(customer_client, job)).status_code == 201


async def test_retry_returns_the_confirmed_attachment_even_at_the_limit(
    provider_client: AsyncClient, session: AsyncSession, provider: User, job: Job
) -> None:
    await create_attachments(session, job, provider, MAX_ATTACHMENTS_PER_JOB - 1)
    attachment_id = str(await upload_attachment(provider_client, job))

    response = await post_attachment(provider_client, job, id=attachment_id)

    attachment = response.json()["attachment"]
    assert (attachment["id"], attachment["state"]) == (attachment_id, "ready")


async def test_id_of_another_uploader_is_refused(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await post_attachment(customer_client, job, id=str(attachment_id))

    assert_error(response, 409, "id_conflict")


async def test_id_from_another_job_is_refused(
    provider_client: AsyncClient, session: AsyncSession, project: Project, job: Job
) -> None:
    attachment_id = await start_upload(provider_client, await create_job(session, project))

    response = await post_attachment(provider_client, job, id=str(attachment_id))

    assert_error(response, 409, "id_conflict")
