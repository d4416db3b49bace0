from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.project import Project
from app.models.user import User
from tests.notifications.events import ProjectEvents, list_notifications
from tests.notifications.factories import create_notification
from tests.support.assertions import assert_error


async def list_unread_ids(client: AsyncClient) -> list[str]:
    return [item["id"] for item in await list_notifications(client) if item["readAt"] is None]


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


async def test_read_with_invoice_id_marks_only_that_invoice(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    invoice = await events.link_invoice(job_count=1)

    await customer_client.post("/notifications/read", json={"invoiceId": invoice["id"]})

    items = await list_notifications(customer_client)
    assert [item["kind"] for item in items if item["readAt"]] == ["invoice_linked"]


async def test_read_with_created_before_keeps_newer_notification_unread(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    older = await create_notification(session, project, customer)
    newer = await create_notification(session, project, customer, job_id=older.job_id)

    body = {"jobId": str(older.job_id), "createdBefore": older.created_at.isoformat()}
    await customer_client.post("/notifications/read", json=body)

    assert await list_unread_ids(customer_client) == [str(newer.id)]
