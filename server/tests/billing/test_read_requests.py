from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import Json, fetch_request
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error
from tests.support.database import record_statements
from tests.support.factories import create_project


async def list_request_ids(client: AsyncClient, **params: object) -> list[str]:
    page = (await client.get("/billing-requests", params=params)).raise_for_status().json()
    return [request["id"] for request in page["items"]]


async def test_customer_reads_request(customer_client: AsyncClient, pending_request: Json) -> None:
    request = await fetch_request(customer_client, pending_request)

    assert request == pending_request | {"role": "customer"}


async def test_line_holds_job_as_sent(done_jobs: list[Job], pending_request: Json) -> None:
    assert pending_request["lines"][0] == {
        "jobId": str(done_jobs[0].id),
        "title": "Kitchen pendant lights",
        "amount": "320.00",
        "doneAt": "2025-06-20T12:00:00Z",
        "thumbnailAttachmentId": None,
    }


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"version": 1, "title": "Edited", "amount": "1.00"}),
        ("POST", "/reopen", {"version": 1}),
        ("DELETE", "", None),
    ],
)
async def test_later_job_change_keeps_request(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    method: str,
    path_suffix: str,
    body: Json | None,
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")
    freed_job = done_jobs[-1]

    response = await provider_client.request(
        method, f"/jobs/{freed_job.id}{path_suffix}", json=body
    )

    assert response.is_success
    assert await fetch_request(provider_client, request) == request


async def test_line_thumbnail_is_oldest_ready_attachment(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    attachments = [
        Attachment(
            id=uuid4(),
            job_id=done_jobs[0].id,
            uploader_id=provider.id,
            object_key=uuid4().hex,
            mime="image/jpeg",
            size_bytes=1,
            state=state,
        )
        for state in (AttachmentState.UPLOADING, AttachmentState.READY, AttachmentState.READY)
    ]
    session.add_all(attachments)
    await session.commit()

    request = await fetch_request(provider_client, pending_request)

    assert request["lines"][0]["thumbnailAttachmentId"] == str(attachments[1].id)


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
