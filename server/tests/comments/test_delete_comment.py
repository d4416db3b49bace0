from uuid import uuid4

from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.user import User
from tests.comments.factories import create_comment, create_deleted_comment
from tests.support.assertions import assert_error


async def test_delete_comment_erases_its_text(
    session: AsyncSession, customer_client: AsyncClient, customer: User, job: Job
) -> None:
    comment = await create_comment(session, job, customer)

    response = await customer_client.delete(f"/comments/{comment.id}")

    await session.refresh(comment)
    assert response.status_code == 204
    assert comment.body == ""
    assert comment.deleted_at is not None


async def test_delete_comment_decrements_comment_count(
    session: AsyncSession, customer_client: AsyncClient, customer: User, job: Job
) -> None:
    await create_comment(session, job, customer)
    comment = await create_comment(session, job, customer)

    await customer_client.delete(f"/comments/{comment.id}")

    assert (await customer_client.get(f"/jobs/{job.id}")).json()["commentCount"] == 1


async def test_delete_comment_deletes_only_its_notifications(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    path = f"/jobs/{job.id}/comments"
    comment_id = str(uuid4())
    await customer_client.post(path, json={"id": comment_id, "body": "Deleted"})
    await customer_client.post(path, json={"id": str(uuid4()), "body": "Remaining"})

    await customer_client.delete(f"/comments/{comment_id}")

    notifications = (await provider_client.get("/notifications")).json()["items"]
    assert [notification["body"] for notification in notifications] == ["Remaining"]


async def test_delete_comment_is_repeatable(
    session: AsyncSession, customer_client: AsyncClient, customer: User, job: Job
) -> None:
    comment = await create_deleted_comment(session, job, customer)

    response = await customer_client.delete(f"/comments/{comment.id}")

    assert response.status_code == 204


async def test_delete_comment_returns_403_for_provider_who_is_not_its_author(
    session: AsyncSession, provider_client: AsyncClient, customer: User, job: Job
) -> None:
    comment = await create_comment(session, job, customer)

    response = await provider_client.delete(f"/comments/{comment.id}")

    assert_error(response, 403, "forbidden")


async def test_delete_comment_returns_403_for_removed_author(
    session: AsyncSession, removed_customer_client: AsyncClient, removed_customer: User, job: Job
) -> None:
    comment = await create_comment(session, job, removed_customer)

    response = await removed_customer_client.delete(f"/comments/{comment.id}")

    assert_error(response, 403, "membership_removed")


async def test_delete_comment_returns_404_for_unknown_id(provider_client: AsyncClient) -> None:
    response = await provider_client.delete(f"/comments/{uuid4()}")

    assert_error(response, 404, "not_found")
