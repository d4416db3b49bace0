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
async def test_member_downloads_a_file_with_nosniff_and_private_caching(
    owner_client: AsyncClient,
    member_client: AsyncClient,
    job: Job,
    variant: str,
    expected_mime: str,
) -> None:
    attachment_id = await upload_attachment(owner_client, job, build_video())

    response = await member_client.get(f"/attachments/{attachment_id}/{variant}")

    assert response.status_code == 200
    assert response.headers["Content-Type"] == expected_mime
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Cache-Control"].startswith("private")


@pytest.mark.usefixtures("media_directory")
@pytest.mark.parametrize("variant", VARIANTS)
async def test_download_honours_a_range(owner_client: AsyncClient, job: Job, variant: str) -> None:
    path = f"/attachments/{await upload_attachment(owner_client, job, build_video())}/{variant}"
    content = (await owner_client.get(path)).content

    response = await owner_client.get(path, headers={"Range": "bytes=10-19"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(content)}"
    assert response.content == content[10:20]


@pytest.mark.parametrize("variant", VARIANTS)
async def test_anonymous_download_is_refused(
    owner_client: AsyncClient, anonymous_client: AsyncClient, job: Job, variant: str
) -> None:
    attachment_id = await upload_attachment(owner_client, job)

    response = await anonymous_client.get(f"/attachments/{attachment_id}/{variant}")

    assert_error(response, 401, "unauthenticated")


@pytest.mark.parametrize("variant", VARIANTS)
async def test_non_member_download_is_refused(
    owner_client: AsyncClient, non_member_client: AsyncClient, job: Job, variant: str
) -> None:
    attachment_id = await upload_attachment(owner_client, job)

    response = await non_member_client.get(f"/attachments/{attachment_id}/{variant}")

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize("variant", VARIANTS)
async def test_removed_member_download_is_refused(
    owner_client: AsyncClient, removed_member_client: AsyncClient, job: Job, variant: str
) -> None:
    attachment_id = await upload_attachment(owner_client, job)

    response = await removed_member_client.get(f"/attachments/{attachment_id}/{variant}")

    assert_error(response, 403, "membership_removed")


@pytest.mark.parametrize("variant", VARIANTS)
async def test_unconfirmed_attachment_cannot_be_downloaded(
    owner_client: AsyncClient, member_client: AsyncClient, job: Job, variant: str
) -> None:
    attachment_id = await start_upload(owner_client, job)
    await put_content(owner_client, attachment_id)

    response = await member_client.get(f"/attachments/{attachment_id}/{variant}")

    assert_error(response, 404, "not_found")


@pytest.mark.usefixtures("media_directory")
async def test_download_returns_404_when_the_file_is_missing(
    owner_client: AsyncClient, session: AsyncSession, owner: User, job: Job
) -> None:
    attachment = await create_attachment(session, job, owner)

    response = await owner_client.get(f"/attachments/{attachment.id}/content")

    assert_error(response, 404, "not_found")
