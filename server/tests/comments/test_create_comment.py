import asyncio
from uuid import UUID, uuid4

import pytest
from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.comments.schemas import MAX_COMMENT_LENGTH
from app.jobs.access import lock_job
from app.models.comment import Comment
from app.models.job import Job
from app.models.membership import Membership
from app.models.notification import Notification
from app.models.project import Project
from app.models.user import User
from tests.comments.factories import create_comment, create_deleted_comment
from tests.jobs.factories import create_job
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import count_rows, is_blocking_another_transaction
from tests.support.polling import wait_until


async def post_comment(
    client: AsyncClient, job: Job, body: str = "Monday works", comment_id: UUID | None = None
) -> Response:
    payload = {"id": str(comment_id or uuid4()), "body": body}
    return await client.post(f"/jobs/{job.id}/comments", json=payload)


async def test_create_comment_returns_trimmed_body_and_author(
    customer_client: AsyncClient, customer: User, job: Job
) -> None:
    response = await post_comment(customer_client, job, "  Monday works\n")

    assert response.status_code == 201
    assert response.json()["body"] == "Monday works"
    assert response.json()["author"] == {
        "id": str(customer.id),
        "displayName": customer.display_name,
    }


async def test_create_comment_increments_comment_count_but_not_version(
    customer_client: AsyncClient, job: Job
) -> None:
    await post_comment(customer_client, job)

    stored_job = (await customer_client.get(f"/jobs/{job.id}")).json()
    assert stored_job["commentCount"] == 1
    assert stored_job["version"] == job.version


async def test_create_comment_notifies_provider_with_its_text(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await post_comment(customer_client, job, "Monday works")

    [notification] = (await provider_client.get("/notifications")).json()["items"]
    assert notification["title"] == "Giulia Rossi commented on Replace the fuse box"
    assert notification["body"] == "Monday works"


async def test_disabled_customer_can_create_comment(
    session: AsyncSession, membership: Membership, customer_client: AsyncClient, job: Job
) -> None:
    membership.notifications_enabled = False
    await session.commit()

    response = await post_comment(customer_client, job)

    assert response.status_code == 201


async def test_comment_length_counts_code_points(customer_client: AsyncClient, job: Job) -> None:
    response = await post_comment(customer_client, job, "\N{ELECTRIC PLUG}" * MAX_COMMENT_LENGTH)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "body", ["", " \n ", "a" * (MAX_COMMENT_LENGTH + 1)], ids=["empty", "whitespace", "too_long"]
)
async def test_create_comment_returns_422_for_invalid_length(
    customer_client: AsyncClient, job: Job, body: str
) -> None:
    response = await post_comment(customer_client, job, body)

    assert_invalid_field(response, "body")


async def test_retry_returns_stored_comment(customer_client: AsyncClient, job: Job) -> None:
    comment_id = uuid4()
    first_response = await post_comment(customer_client, job, "First text", comment_id)

    response = await post_comment(customer_client, job, "Second text", comment_id)

    assert response.status_code == 201
    assert response.json() == first_response.json()


async def test_concurrent_retries_store_one_comment_and_one_notification(
    session: AsyncSession, customer_client: AsyncClient, job: Job
) -> None:
    comment_id = uuid4()

    responses = await asyncio.gather(
        *(post_comment(customer_client, job, comment_id=comment_id) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert await count_rows(session, Comment) == 1
    assert await count_rows(session, Notification) == 1


async def test_retry_does_not_restore_deleted_comment(
    session: AsyncSession, customer_client: AsyncClient, customer: User, job: Job
) -> None:
    comment = await create_deleted_comment(session, job, customer)

    response = await post_comment(customer_client, job, comment_id=comment.id)

    assert response.status_code == 201
    assert response.json()["body"] == ""
    assert (await customer_client.get(f"/jobs/{job.id}/comments")).json()["items"] == []


async def test_create_comment_returns_409_for_id_of_another_author(
    session: AsyncSession, customer_client: AsyncClient, provider: User, job: Job
) -> None:
    comment = await create_comment(session, job, provider)

    response = await post_comment(customer_client, job, comment_id=comment.id)

    assert_error(response, 409, "id_conflict")


async def test_create_comment_returns_409_for_id_in_another_job(
    session: AsyncSession, customer_client: AsyncClient, customer: User, project: Project, job: Job
) -> None:
    comment = await create_comment(session, await create_job(session, project), customer)

    response = await post_comment(customer_client, job, comment_id=comment.id)

    assert_error(response, 409, "id_conflict")


async def test_create_comment_returns_404_for_deleted_job(
    customer_client: AsyncClient, provider_client: AsyncClient, job: Job
) -> None:
    await provider_client.delete(f"/jobs/{job.id}")

    response = await post_comment(customer_client, job)

    assert_error(response, 404, "not_found")


async def test_create_comment_returns_404_when_job_is_deleted_during_the_wait_for_the_lock(
    session: AsyncSession, customer_client: AsyncClient, provider: User, job: Job
) -> None:
    await lock_job(session, provider, job.id)
    comment_task = asyncio.create_task(post_comment(customer_client, job))
    await wait_until(lambda: is_blocking_another_transaction(session))

    await session.delete(job)
    await session.commit()

    assert_error(await comment_task, 404, "not_found")
