from httpx import AsyncClient

from app.models.job import Job
from tests.attachments.factories import start_upload, upload_attachment
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.assertions import assert_error


async def test_uploader_deletes_an_attachment_and_its_files(
    member_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await upload_attachment(member_client, job)

    response = await member_client.delete(f"/attachments/{attachment_id}")

    assert response.status_code == 204
    assert (await member_client.get(f"/jobs/{job.id}")).json()["attachments"] == []
    assert file_storage.files == {}


async def test_owner_deletes_the_attachment_of_a_member(
    owner_client: AsyncClient, member_client: AsyncClient, job: Job
) -> None:
    attachment_id = await upload_attachment(member_client, job)

    response = await owner_client.delete(f"/attachments/{attachment_id}")

    assert response.status_code == 204


async def test_member_cannot_delete_the_attachment_of_another_user(
    owner_client: AsyncClient, member_client: AsyncClient, job: Job
) -> None:
    attachment_id = await upload_attachment(owner_client, job)

    response = await member_client.delete(f"/attachments/{attachment_id}")

    assert_error(response, 403, "forbidden")


async def test_deleted_job_leaves_no_file(
    owner_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    await upload_attachment(owner_client, job)

    await owner_client.delete(f"/jobs/{job.id}")

    assert file_storage.files == {}


async def test_job_deleted_during_an_upload_leaves_no_file(
    owner_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await start_upload(owner_client, job)

    response = await put_streamed_content(
        owner_client, attachment_id, lambda: owner_client.delete(f"/jobs/{job.id}")
    )

    assert_error(response, 404, "not_found")
    assert file_storage.files == {}
