from httpx import AsyncClient

from app.models.job import Job
from tests.attachments.factories import start_upload, upload_attachment
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.attachments.streamed_upload import put_streamed_content
from tests.support.assertions import assert_error


async def test_uploader_deletes_an_attachment_and_its_files(
    customer_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await upload_attachment(customer_client, job)

    response = await customer_client.delete(f"/attachments/{attachment_id}")

    assert response.status_code == 204
    assert (await customer_client.get(f"/jobs/{job.id}")).json()["attachments"] == []
    assert file_storage.files == {}


async def test_provider_deletes_the_attachment_of_a_member(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    attachment_id = await upload_attachment(customer_client, job)

    response = await provider_client.delete(f"/attachments/{attachment_id}")

    assert response.status_code == 204


async def test_customer_cannot_delete_the_attachment_of_another_user(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    attachment_id = await upload_attachment(provider_client, job)

    response = await customer_client.delete(f"/attachments/{attachment_id}")

    assert_error(response, 403, "forbidden")


async def test_deleted_job_leaves_no_file(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    await upload_attachment(provider_client, job)

    await provider_client.delete(f"/jobs/{job.id}")

    assert file_storage.files == {}


async def test_job_deleted_during_an_upload_leaves_no_file(
    provider_client: AsyncClient, job: Job, file_storage: InMemoryFileStorage
) -> None:
    attachment_id = await start_upload(provider_client, job)

    response = await put_streamed_content(
        provider_client, attachment_id, lambda: provider_client.delete(f"/jobs/{job.id}")
    )

    assert_error(response, 404, "not_found")
    assert file_storage.files == {}
