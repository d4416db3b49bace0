from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from tests.notifications.events import ProjectEvents, list_notifications
from tests.notifications.factories import create_notification
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import record_statements


async def list_unread_ids(client: AsyncClient) -> list[str]:
    return [item["id"] for item in await list_notifications(client) if item["readAt"] is None]


async def test_list_pages_newest_first(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    notifications = [await create_notification(session, project, customer) for _ in range(3)]

    first_page = (await customer_client.get("/notifications", params={"limit": 2})).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = (await customer_client.get("/notifications", params=params)).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(notification.id) for notification in reversed(notifications)]
    assert last_page["nextCursor"] is None


async def test_list_returns_422_for_malformed_cursor(customer_client: AsyncClient) -> None:
    response = await customer_client.get("/notifications", params={"cursor": "malformed"})

    assert_invalid_field(response, "cursor")


async def test_unread_count_covers_all_pages(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    await create_notification(session, project, customer)
    await create_notification(session, project, customer)
    await create_notification(session, project, customer, read_at=get_current_time())

    response = await customer_client.get("/notifications", params={"limit": 1})

    assert response.json()["unreadCount"] == 2


async def test_list_omits_notifications_of_other_users(
    session: AsyncSession, project: Project, customer: User, provider_client: AsyncClient
) -> None:
    await create_notification(session, project, customer)

    response = await provider_client.get("/notifications")

    assert response.json() == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_removal_hides_read_and_unread_notifications(
    session: AsyncSession,
    project: Project,
    customer: User,
    membership: Membership,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
) -> None:
    await create_notification(session, project, customer)
    await create_notification(session, project, customer, read_at=get_current_time())

    await provider_client.delete(f"/members/{membership.id}")

    response = await customer_client.get("/notifications")
    assert response.json() == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_statement_count_of_list_does_not_grow_with_rows(
    app: FastAPI,
    session: AsyncSession,
    project: Project,
    customer: User,
    customer_client: AsyncClient,
) -> None:
    await create_notification(session, project, customer)
    with record_statements(app) as one_row_statements:
        await customer_client.get("/notifications")
    for _ in range(9):
        await create_notification(session, project, customer)

    with record_statements(app) as ten_row_statements:
        await customer_client.get("/notifications")

    assert len(ten_row_statements) == len(one_row_statements)


async def test_job_published_as_done_lists_completion_above_creation(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    job = await events.create_job(status="done")

    items = await list_notifications(customer_client)
    assert [(item["kind"], item["jobId"]) for item in items] == [
        ("job_completed", job["id"]),
        ("job_created", job["id"]),
    ]


async def test_request_notification_references_request(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    request = await events.create_request(job_count=1)

    newest, *_ = await list_notifications(customer_client)
    assert (newest["billingRequestId"], newest["jobId"]) == (request["id"], None)


async def test_invoice_notification_references_invoice(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    invoice = await events.link_invoice(job_count=1)

    newest, *_ = await list_notifications(customer_client)
    assert (newest["invoiceId"], newest["jobId"]) == (invoice["id"], None)


async def test_deleting_comment_deletes_its_notifications(
    events: ProjectEvents, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    comment = await events.add_comment()

    await customer_client.delete(f"/comments/{comment['id']}")

    assert await list_notifications(provider_client) == []


async def test_deleting_job_deletes_its_notifications(
    events: ProjectEvents, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    job = await events.create_job()

    await provider_client.delete(f"/jobs/{job['id']}")

    assert await list_notifications(customer_client) == []


async def test_read_with_ids_marks_only_those(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    target = await create_notification(session, project, customer)
    other = await create_notification(session, project, customer)

    response = await customer_client.post("/notifications/read", json={"ids": [str(target.id)]})

    assert response.status_code == 204
    assert await list_unread_ids(customer_client) == [str(other.id)]


async def test_read_with_empty_ids_marks_nothing(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    notification = await create_notification(session, project, customer)

    await customer_client.post("/notifications/read", json={"ids": []})

    assert await list_unread_ids(customer_client) == [str(notification.id)]


async def test_read_with_job_id_marks_only_that_job(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    target = await create_notification(session, project, customer)
    other = await create_notification(session, project, customer)

    await customer_client.post("/notifications/read", json={"jobId": str(target.job_id)})

    assert await list_unread_ids(customer_client) == [str(other.id)]


async def test_read_with_billing_request_id_marks_only_that_request(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    request = await events.create_request(job_count=1)

    await customer_client.post("/notifications/read", json={"billingRequestId": request["id"]})

    items = await list_notifications(customer_client)
    assert [item["kind"] for item in items if item["readAt"]] == ["billing_requested"]


async def test_read_with_empty_body_marks_all(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    await create_notification(session, project, customer)
    await create_notification(session, project, customer)

    await customer_client.post("/notifications/read", json={})

    assert await list_unread_ids(customer_client) == []


async def test_read_again_keeps_first_read_time(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    read_at = get_current_time()
    notification = await create_notification(session, project, customer, read_at=read_at)

    await customer_client.post("/notifications/read", json={})

    await session.refresh(notification)
    assert notification.read_at == read_at


async def test_read_ignores_ids_of_other_users(
    session: AsyncSession,
    project: Project,
    customer: User,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
) -> None:
    notification = await create_notification(session, project, customer)

    await provider_client.post("/notifications/read", json={"ids": [str(notification.id)]})

    assert await list_unread_ids(customer_client) == [str(notification.id)]


@pytest.mark.parametrize(
    "body",
    [{"ids": [], "jobId": str(uuid4())}, {"jobId": None}, {"job": str(uuid4())}],
    ids=["two_filters", "null_filter", "unknown_filter"],
)
async def test_read_returns_422_for_invalid_filter(
    customer_client: AsyncClient, body: dict
) -> None:
    response = await customer_client.post("/notifications/read", json=body)

    assert_error(response, 422, "validation_failed")
