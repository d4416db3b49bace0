from datetime import timedelta

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from app.notifications.cleanup import delete_old_notifications
from tests.billing.factories import BillingFactory
from tests.notifications.events import ProjectEvents, list_notifications
from tests.notifications.factories import create_notification
from tests.support.assertions import assert_invalid_field
from tests.support.database import record_statements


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


async def test_list_filters_by_job(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    notification = await create_notification(session, project, customer)
    await create_notification(session, project, customer)

    response = await customer_client.get(f"/notifications?jobId={notification.job_id}")

    assert [item["id"] for item in response.json()["items"]] == [str(notification.id)]


async def test_list_filters_by_unread_state(
    session: AsyncSession, project: Project, customer: User, customer_client: AsyncClient
) -> None:
    notification = await create_notification(session, project, customer)
    await create_notification(session, project, customer, read_at=get_current_time())

    response = await customer_client.get("/notifications?unreadOnly=true")

    assert [item["id"] for item in response.json()["items"]] == [str(notification.id)]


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


async def test_job_published_as_done_has_one_notification(
    events: ProjectEvents, customer_client: AsyncClient
) -> None:
    await events.create_job(title="Dimmer", status="done")

    [item] = await list_notifications(customer_client)
    assert (item["kind"], item["title"]) == ("job_created", "New job: Dimmer (completed)")


async def test_notification_names_provider(
    events: ProjectEvents, provider: User, customer_client: AsyncClient
) -> None:
    await events.create_job()

    [item] = await list_notifications(customer_client)
    assert (item["owner"]["displayName"], item["role"]) == (provider.display_name, "customer")


async def test_comment_notification_references_comment(
    events: ProjectEvents, provider_client: AsyncClient
) -> None:
    comment = await events.add_comment()

    [item] = await list_notifications(provider_client)
    assert item["commentId"] == comment["id"]


@pytest.mark.usefixtures("pending_request")
async def test_request_notification_has_requested_amount(customer_client: AsyncClient) -> None:
    [item] = await list_notifications(customer_client)

    assert (item["amount"], item["grossAmount"]) == ("1040.00", None)


@pytest.mark.usefixtures("vat_rate_22")
async def test_approval_notification_has_approved_amount_with_vat(
    billing_factory: BillingFactory, done_jobs: list[Job], provider_client: AsyncClient
) -> None:
    await billing_factory.create_request(done_jobs, "modified")

    [item] = await list_notifications(provider_client)
    assert (item["amount"], item["grossAmount"]) == ("500.00", "610.00")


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


async def test_cleanup_deletes_every_notification_older_than_180_days(
    session: AsyncSession,
    session_factory: SessionFactory,
    project: Project,
    customer: User,
    customer_client: AsyncClient,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("app.notifications.cleanup.BATCH_SIZE", 1)
    for age_days in (400, 181, 179):
        created_at = get_current_time() - timedelta(days=age_days)
        newest = await create_notification(session, project, customer, created_at=created_at)

    await delete_old_notifications(session_factory)

    assert [item["id"] for item in await list_notifications(customer_client)] == [str(newest.id)]
