import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json, edit_membership, fetch_request, post_cancellation
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.support.assertions import assert_error
from tests.support.database import record_statements
from tests.support.factories import create_project


async def list_request_ids(client: AsyncClient, **params: object) -> list[str]:
    page = (await client.get("/billing-requests", params=params)).raise_for_status().json()
    return [request["id"] for request in page["items"]]


async def test_customer_reads_request(customer_client: AsyncClient, pending_request: Json) -> None:
    request = await fetch_request(customer_client, pending_request)

    assert request == pending_request | {"role": "customer", "canApprove": True}


async def test_list_requests_pages_newest_first(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request_ids = [(await billing_factory.create_request([job]))["id"] for job in done_jobs]

    first_page = (await customer_client.get("/billing-requests", params={"limit": 2})).json()
    second_page_ids = await list_request_ids(customer_client, cursor=first_page["nextCursor"])

    assert [request["id"] for request in first_page["items"]] == [request_ids[2], request_ids[1]]
    assert second_page_ids == [request_ids[0]]


async def test_list_requests_filters_by_several_states(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    rejected_request = await billing_factory.create_request(done_jobs, "rejected")
    await billing_factory.create_request(done_jobs, "cancelled")
    accepted_request = await billing_factory.create_request(done_jobs, "accepted")

    request_ids = await list_request_ids(provider_client, state=["accepted", "rejected"])

    assert request_ids == [accepted_request["id"], rejected_request["id"]]


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize(("role", "expected_count"), [("provider", 1), ("customer", 0)])
async def test_list_requests_filters_by_role(
    provider_client: AsyncClient, role: str, expected_count: int
) -> None:
    assert len(await list_request_ids(provider_client, role=role)) == expected_count


@pytest.mark.usefixtures("pending_request")
async def test_list_requests_filters_by_project(
    session: AsyncSession, provider_client: AsyncClient, provider: User
) -> None:
    other_project = await create_project(session, provider)

    assert await list_request_ids(provider_client, projectId=other_project.id) == []


@pytest.mark.usefixtures("pending_request")
async def test_list_requests_is_empty_for_removed_customer(
    removed_customer_client: AsyncClient,
) -> None:
    assert await list_request_ids(removed_customer_client) == []


@pytest.mark.usefixtures("pending_request")
async def test_list_requests_is_empty_for_non_member(non_member_client: AsyncClient) -> None:
    assert await list_request_ids(non_member_client) == []


async def test_list_requests_authorizes_project_filter(
    non_member_client: AsyncClient, project: Project
) -> None:
    response = await non_member_client.get("/billing-requests", params={"projectId": project.id})

    assert_error(response, 404, "not_found")


async def test_list_requests_statement_count_does_not_grow_with_requests(
    app: FastAPI,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    await billing_factory.create_request(done_jobs[:1], "accepted")
    with record_statements(app) as baseline_statements:
        await list_request_ids(provider_client)
    await billing_factory.create_request(done_jobs[1:], "accepted")

    with record_statements(app) as statements:
        await list_request_ids(provider_client)

    assert len(statements) == len(baseline_statements)


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize(("can_approve", "expected_count"), [(True, 1), (False, 0)])
async def test_list_requests_filters_by_can_approve(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    can_approve: bool,
    expected_count: int,
) -> None:
    await edit_membership(provider_client, membership, canApprove=can_approve)

    assert len(await list_request_ids(customer_client, canApprove=True)) == expected_count


async def test_list_without_lines_keeps_every_other_field(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    response = await provider_client.get("/billing-requests", params={"includeLines": False})

    empty_lists = {"lines": [], "requestedJobIds": [], "approvedJobIds": [], "heldJobIds": []}
    assert response.json()["items"] == [request | empty_lists]


async def test_request_of_500_jobs_lists_in_under_5_kb_without_lines(
    session: AsyncSession,
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
) -> None:
    await billing_factory.create_request(await create_many_done_jobs(session, project, 500))

    response = await provider_client.get("/billing-requests", params={"includeLines": False})

    assert response.json()["items"][0]["requestedJobCount"] == 500
    assert len(response.content) < 5_000


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("pending", (3, "1040.00")),
        ("modified", (2, "500.00")),
        ("rejected", (3, "1040.00")),
        ("invoiced", (3, "1040.00")),
    ],
)
async def test_total_follows_state(
    billing_factory: BillingFactory, done_jobs: list[Job], state: str, expected: tuple[int, str]
) -> None:
    total = (await billing_factory.create_request(done_jobs, state))["total"]

    assert (total["jobCount"], total["amount"]) == expected


async def test_total_keeps_approved_jobs_after_cancellation(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    response = await post_cancellation(provider_client, request)

    assert response.json()["total"] == {"jobCount": 2, "amount": "500.00", "missingAmountCount": 0}


async def test_share_link_is_portal_page_without_token(
    provider_client: AsyncClient, pending_request: Json
) -> None:
    response = await provider_client.get(f"/billing-requests/{pending_request['id']}/share-link")

    assert response.json()["url"].endswith(f"/portal/billing-requests/{pending_request['id']}")
