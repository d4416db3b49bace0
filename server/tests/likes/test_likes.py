import asyncio

from httpx import AsyncClient

from app.models.job import Job
from tests.notifications.events import list_notification_titles
from tests.support.assertions import assert_error


async def get_like_state(client: AsyncClient, job: Job) -> dict[str, object]:
    stored_job = (await client.get(f"/jobs/{job.id}")).json()
    return {"likeCount": stored_job["likeCount"], "likedByMe": stored_job["likedByMe"]}


async def test_like_job_sets_liked_by_me_for_caller_only(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    response = await customer_client.put(f"/jobs/{job.id}/like")

    assert response.status_code == 204
    assert await get_like_state(customer_client, job) == {"likeCount": 1, "likedByMe": True}
    assert await get_like_state(provider_client, job) == {"likeCount": 1, "likedByMe": False}


async def test_concurrent_likes_of_one_user_count_once(
    customer_client: AsyncClient, job: Job
) -> None:
    responses = await asyncio.gather(
        *(customer_client.put(f"/jobs/{job.id}/like") for _ in range(4))
    )

    assert [response.status_code for response in responses] == [204] * 4
    assert await get_like_state(customer_client, job) == {"likeCount": 1, "likedByMe": True}


async def test_like_job_does_not_change_version(customer_client: AsyncClient, job: Job) -> None:
    (await customer_client.put(f"/jobs/{job.id}/like")).raise_for_status()

    assert (await customer_client.get(f"/jobs/{job.id}")).json()["version"] == job.version


async def test_like_job_notifies_provider(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await customer_client.put(f"/jobs/{job.id}/like")

    assert await list_notification_titles(provider_client) == [
        "Giulia Rossi liked Replace the fuse box"
    ]


async def test_like_after_unlike_does_not_notify_again(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await customer_client.put(f"/jobs/{job.id}/like")
    await customer_client.delete(f"/jobs/{job.id}/like")

    await customer_client.put(f"/jobs/{job.id}/like")

    assert len(await list_notification_titles(provider_client)) == 1


async def test_like_job_returns_404_for_deleted_job(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await provider_client.delete(f"/jobs/{job.id}")

    response = await customer_client.put(f"/jobs/{job.id}/like")

    assert_error(response, 404, "not_found")


async def test_unlike_job_removes_only_like_of_caller(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await provider_client.put(f"/jobs/{job.id}/like")
    await customer_client.put(f"/jobs/{job.id}/like")

    response = await customer_client.delete(f"/jobs/{job.id}/like")

    assert response.status_code == 204
    assert await get_like_state(customer_client, job) == {"likeCount": 1, "likedByMe": False}


async def test_unlike_job_returns_204_without_like(customer_client: AsyncClient, job: Job) -> None:
    response = await customer_client.delete(f"/jobs/{job.id}/like")

    assert response.status_code == 204
