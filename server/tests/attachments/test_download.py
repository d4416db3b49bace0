import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.user import User
from tests.attachments.factories import (
    create_attachment,
    put_content,
    start_upload,
    upload_attachment,
)
from tests.attachments.sample_media import build_video
from tests.support.assertions import assert_error

VARIANTS = ["content", "thumbnail"]


@pytest.mark.parametrize(
    ("variant", "expected_mime"), [("content", "video/mp4"), ("thumbnail", "image/jpeg")]
)
async def test_customer_downloads_a_file_with_its_type_and_nosniff(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    job: Job,
    variant: str,
    expected_mime: str,
) -> None:
    attachment_id = await upload_attachment(provider_client, job, build_video())

    response = await customer_client.get(f"/attachments/{attachment_id}/{variant}")

    assert response.status_code == 200
    assert response.headers["Content-Type"] == expected_mime
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.usefixtures("media_directory")
@pytest.mark.parametrize("variant", VARIANTS)
async def test_download_honours_a_range(
    provider_client: AsyncClient, job: Job, variant: str
) -> None:
    path = f"/attachments/{await upload_attachment(provider_client, job, build_video())}/{variant}"
    content = (await provider_client.get(path)).content

    response = await provider_client.get(path, headers={"Range": "bytes=10-19"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(content)}"
    assert response.content == content[10:20]


@pytest.mark.parametrize("variant", VARIANTS)
async def test_unconfirmed_attachment_cannot_be_downloaded(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job, variant: str
) -> None:
    attachment_id = await start_upload(provider_client, job)
    await put_content(provider_client, attachment_id)

    response = await customer_client.get(f"/attachments/{attachment_id}/{variant}")

    assert_error(response, 404, "not_found")


@pytest.mark.usefixtures("media_directory")
async def test_missing_file_returns_404_and_is_logged(
    provider_client: AsyncClient,
    session: AsyncSession,
    provider: User,
    job: Job,
    caplog: pytest.LogCaptureFixture,
) -> None:
    attachment = await create_attachment(session, job, provider)

    response = await provider_client.get(f"/attachments/{attachment.id}/content")

    assert_error(response, 404, "not_found")
    assert attachment.object_key in caplog.text
