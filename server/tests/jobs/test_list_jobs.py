from datetime import UTC, datetime, timedelta

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.jobs.billing_status import BillingStatus
from app.models.job import JobAcceptance, JobPriority
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import (
    create_done_job,
    create_job,
    create_job_with_billing_status,
)
from tests.jobs.inspection import list_job_titles
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.factories import create_project

MONDAY = datetime(2026, 3, 2, 9, tzinfo=UTC)
TUESDAY = MONDAY + timedelta(days=1)


async def list_all_job_ids(client: AsyncClient, **params: object) -> list[str]:
    page = (await client.get("/jobs", params=params)).json()
    jobs = page["items"]
    while page["nextCursor"] is not None:
        page = (await client.get("/jobs", params=params | {"cursor": page["nextCursor"]})).json()
        jobs += page["items"]
    return [job["id"] for job in jobs]


async def test_feed_lists_jobs_of_its_project_newest_first(
    session: AsyncSession, provider_client: AsyncClient, project: Project, provider: User
) -> None:
    await create_job(session, project, title="Older")
    await create_job(session, await create_project(session, provider), title="Other project")
    await create_job(session, project, title="Newer")

    assert await list_job_titles(provider_client, projectId=project.id) == ["Newer", "Older"]


async def test_list_merges_projects_newest_first(
    session: AsyncSession, provider_client: AsyncClient, project: Project, provider: User
) -> None:
    await create_job(session, project, title="First")
    await create_job(session, await create_project(session, provider), title="Second")
    await create_job(session, project, title="Third")

    assert await list_job_titles(provider_client) == ["Third", "Second", "First"]


async def test_done_jobs_are_ordered_by_done_at(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_done_job(session, project, title="Tuesday", done_at=TUESDAY)
    await create_done_job(session, project, title="Monday", done_at=MONDAY)

    assert await list_job_titles(provider_client, status="done") == ["Tuesday", "Monday"]


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"status": "todo"}, {"High", "Accepted"}),
        ({"status": "done"}, {"Done", "Invoiced"}),
        ({"priority": "high"}, {"High"}),
        ({"acceptance": "accepted"}, {"Accepted"}),
        ({"invoiced": True}, {"Invoiced"}),
        ({"acceptance": "pending", "invoiced": False}, {"High", "Done"}),
        ({"doneSince": TUESDAY.isoformat()}, {"Done"}),
    ],
)
async def test_filter_selects_matching_jobs(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    params: dict[str, object],
    expected_titles: set[str],
) -> None:
    await create_job(session, project, title="High", priority=JobPriority.HIGH)
    await create_job(session, project, title="Accepted", acceptance=JobAcceptance.ACCEPTED)
    await create_done_job(session, project, title="Done", done_at=TUESDAY)
    await create_job_with_billing_status(
        session, project, BillingStatus.INVOICED, title="Invoiced", done_at=MONDAY
    )

    assert set(await list_job_titles(provider_client, **params)) == expected_titles


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [({}, ["Own", "Shared"]), ({"role": "provider"}, ["Own"]), ({"role": "customer"}, ["Shared"])],
)
async def test_role_selects_owned_or_shared_projects(
    session: AsyncSession,
    customer_client: AsyncClient,
    project: Project,
    customer: User,
    params: dict[str, str],
    expected_titles: list[str],
) -> None:
    await create_job(session, project, title="Shared")
    await create_job(session, await create_project(session, customer), title="Own")

    assert await list_job_titles(customer_client, **params) == expected_titles


async def test_role_also_filters_one_project(
    session: AsyncSession, customer_client: AsyncClient, project: Project
) -> None:
    await create_job(session, project)

    assert await list_job_titles(customer_client, projectId=project.id, role="provider") == []


async def test_list_excludes_archived_projects(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    await create_job(session, await create_project(session, provider, archived=True))

    assert await list_job_titles(provider_client) == []


async def test_feed_of_archived_project_stays_readable(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    archived_project = await create_project(session, provider, archived=True)
    job = await create_job(session, archived_project)

    assert await list_job_titles(provider_client, projectId=archived_project.id) == [job.title]


async def test_list_is_empty_for_non_member(
    session: AsyncSession, non_member_client: AsyncClient, project: Project
) -> None:
    await create_job(session, project)

    assert await list_job_titles(non_member_client) == []


async def test_list_is_empty_for_removed_customer(
    session: AsyncSession, removed_customer_client: AsyncClient, project: Project
) -> None:
    await create_job(session, project)

    assert await list_job_titles(removed_customer_client) == []


@pytest.mark.usefixtures("job")
async def test_feed_returns_404_for_non_member(
    non_member_client: AsyncClient, project: Project
) -> None:
    response = await non_member_client.get("/jobs", params={"projectId": str(project.id)})

    assert_error(response, 404, "not_found")


@pytest.mark.parametrize("params", [{}, {"status": "done"}], ids=str)
async def test_pages_hold_each_job_once_when_sort_times_are_equal(
    session: AsyncSession,
    provider_client: AsyncClient,
    project: Project,
    provider: User,
    params: dict[str, str],
) -> None:
    other_project = await create_project(session, provider)
    jobs = [
        await create_done_job(session, job_project, created_at=MONDAY, done_at=TUESDAY)
        for job_project in [project, other_project] * 4
    ]

    job_ids = await list_all_job_ids(provider_client, limit=3, **params)

    assert sorted(job_ids) == sorted(str(job.id) for job in jobs)


async def test_new_job_does_not_shift_next_page(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    await create_job(session, project, title="First")
    await create_job(session, project, title="Second")
    params = {"projectId": str(project.id), "limit": 1}
    cursor = (await provider_client.get("/jobs", params=params)).json()["nextCursor"]
    await create_job(session, project, title="Third")

    assert await list_job_titles(provider_client, cursor=cursor, **params) == ["First"]


async def test_list_returns_422_for_malformed_cursor(provider_client: AsyncClient) -> None:
    response = await provider_client.get("/jobs", params={"cursor": "malformed"})

    assert_invalid_field(response, "cursor")


@pytest.mark.usefixtures("job")
@pytest.mark.parametrize("params", [{}, {"role": "provider"}, {"role": "customer"}], ids=str)
async def test_feed_with_jobs_is_refused_to_removed_customer_in_any_role(
    removed_customer_client: AsyncClient, project: Project, params: dict[str, str]
) -> None:
    response = await removed_customer_client.get(
        "/jobs", params={"projectId": str(project.id)} | params
    )

    assert_error(response, 403, "membership_removed")


@pytest.mark.parametrize("job_count", [3, 4, 7])
async def test_feed_pages_hold_each_job_once_when_creation_times_are_equal(
    session: AsyncSession, provider_client: AsyncClient, project: Project, job_count: int
) -> None:
    jobs = [await create_job(session, project, created_at=MONDAY) for _ in range(job_count)]

    job_ids = await list_all_job_ids(provider_client, projectId=project.id, limit=3)

    assert job_ids == sorted((str(job.id) for job in jobs), reverse=True)
