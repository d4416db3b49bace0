import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.models.attachment import AttachmentState
from app.models.job import Job
from app.models.user import User
from tests.attachments.factories import create_attachment, post_attachment, put_content
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.jobs.factories import create_job
from tests.support.assertions import assert_error
from tests.support.factories import create_project

QUOTA_BYTES = 100


@pytest.fixture(autouse=True)
def small_quota(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(settings, "storage_quota_bytes", QUOTA_BYTES)


@pytest.mark.parametrize("state", [AttachmentState.READY, AttachmentState.UPLOADING])
async def test_attachment_over_the_quota_is_refused(
    provider_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    job: Job,
    state: AttachmentState,
) -> None:
    await create_attachment(session, job, provider, size_bytes=QUOTA_BYTES, state=state)

    response = await post_attachment(provider_client, job, sizeBytes=1)

    assert_error(response, 409, "storage_quota_exceeded")


async def test_quota_omits_failed_attachments_and_those_of_others(
    provider_client: AsyncClient, session: AsyncSession, provider: User, customer: User, job: Job
) -> None:
    await create_attachment(session, job, provider, state=AttachmentState.FAILED)
    await create_attachment(session, job, customer)

    response = await post_attachment(provider_client, job, sizeBytes=QUOTA_BYTES)

    assert response.status_code == 201


async def test_quota_holds_for_concurrent_calls_in_different_projects(
    provider_client: AsyncClient, session: AsyncSession, provider: User
) -> None:
    jobs = [await create_job(session, await create_project(session, provider)) for _ in range(3)]

    responses = await asyncio.gather(
        *(post_attachment(provider_client, job, sizeBytes=QUOTA_BYTES) for job in jobs)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_content_larger_than_declared_cannot_exceed_the_quota(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    target = (await post_attachment(provider_client, job, sizeBytes=1)).json()

    response = await put_content(provider_client, target["attachment"]["id"])

    assert_error(response, 409, "storage_quota_exceeded")
    assert file_storage.files == {}
