from datetime import timedelta

from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.comments.factories import create_comment, create_deleted_comment
from tests.jobs.factories import create_job
from tests.support.assertions import assert_invalid_field


def get_bodies(response: Response) -> list[str]:
    return [comment["body"] for comment in response.json()["items"]]


async def test_list_comments_returns_newest_first_with_authors(
    session: AsyncSession, customer_client: AsyncClient, provider: User, customer: User, job: Job
) -> None:
    yesterday = get_current_time() - timedelta(days=1)
    await create_comment(session, job, provider, body="Answer")
    await create_comment(session, job, customer, body="Question", created_at=yesterday)

    response = await customer_client.get(f"/jobs/{job.id}/comments")

    assert [(item["author"]["displayName"], item["body"]) for item in response.json()["items"]] == [
        (provider.display_name, "Answer"),
        (customer.display_name, "Question"),
    ]


async def test_list_comments_omits_deleted_comments(
    session: AsyncSession, provider_client: AsyncClient, provider: User, job: Job
) -> None:
    await create_comment(session, job, provider, body="Visible")
    await create_deleted_comment(session, job, provider)

    response = await provider_client.get(f"/jobs/{job.id}/comments")

    assert get_bodies(response) == ["Visible"]


async def test_list_comments_omits_comments_of_other_jobs(
    session: AsyncSession, provider_client: AsyncClient, provider: User, project: Project, job: Job
) -> None:
    await create_comment(session, await create_job(session, project), provider)

    response = await provider_client.get(f"/jobs/{job.id}/comments")

    assert response.json() == {"items": [], "nextCursor": None}


async def test_next_page_is_unaffected_by_new_comment(
    session: AsyncSession, provider_client: AsyncClient, provider: User, job: Job
) -> None:
    for body in ("First", "Second", "Third"):
        await create_comment(session, job, provider, body=body)
    path = f"/jobs/{job.id}/comments"
    cursor = (await provider_client.get(path, params={"limit": 2})).json()["nextCursor"]
    await create_comment(session, job, provider, body="Fourth")

    response = await provider_client.get(path, params={"limit": 2, "cursor": cursor})

    assert get_bodies(response) == ["First"]
    assert response.json()["nextCursor"] is None


async def test_list_comments_returns_422_for_malformed_cursor(
    provider_client: AsyncClient, job: Job
) -> None:
    response = await provider_client.get(f"/jobs/{job.id}/comments", params={"cursor": "invalid"})

    assert_invalid_field(response, "cursor")


async def test_comment_of_deleted_account_is_hidden_before_its_purge(
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    customer: User,
    job: Job,
) -> None:
    await create_comment(session, job, customer)
    await customer_client.delete("/me")

    response = await provider_client.get(f"/jobs/{job.id}/comments")

    assert response.json()["items"] == []
