import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.reminders import send_automatic_reminders
from app.core.database import SessionFactory
from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from tests.billing.calls import (
    Json,
    edit_membership,
    fetch_notification_kinds,
    fetch_request,
    post_rejection,
    post_reminder,
    post_request,
)
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error
from tests.support.clock import advance_clock
from tests.support.factories import create_invite


async def count_reminders(client: AsyncClient) -> int:
    return (await fetch_notification_kinds(client)).count("billing_reminder")


async def test_remind_notifies_customers(
    provider_client: AsyncClient, customer_client: AsyncClient, pending_request: Json
) -> None:
    response = await post_reminder(provider_client, pending_request)

    assert response.json()["remindedAt"] is not None
    assert await count_reminders(customer_client) == 1


async def test_remind_returns_429_within_24_hours(
    provider_client: AsyncClient, pending_request: Json
) -> None:
    await post_reminder(provider_client, pending_request)

    with advance_clock(hours=23):
        response = await post_reminder(provider_client, pending_request)

    assert_error(response, 429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


async def test_remind_notifies_again_after_24_hours(
    provider_client: AsyncClient, customer_client: AsyncClient, pending_request: Json
) -> None:
    await post_reminder(provider_client, pending_request)

    with advance_clock(hours=24):
        await post_reminder(provider_client, pending_request)

    assert await count_reminders(customer_client) == 2


@pytest.mark.parametrize("state", ["accepted", "modified", "rejected", "cancelled", "invoiced"])
async def test_remind_returns_409_unless_pending(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await post_reminder(provider_client, request)

    assert_error(response, 409, "invalid_state")


async def test_remind_returns_403_for_customer(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    response = await post_reminder(customer_client, pending_request)

    assert_error(response, 403, "forbidden")


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize(("age_hours", "expected_count"), [(71, 0), (72, 1)])
async def test_automatic_reminder_is_due_after_3_days(
    session_factory: SessionFactory,
    customer_client: AsyncClient,
    age_hours: int,
    expected_count: int,
) -> None:
    with advance_clock(hours=age_hours):
        await send_automatic_reminders(session_factory)

    assert await count_reminders(customer_client) == expected_count


@pytest.mark.usefixtures("pending_request")
async def test_automatic_reminder_is_not_repeated(
    session_factory: SessionFactory, customer_client: AsyncClient
) -> None:
    with advance_clock(days=3):
        await send_automatic_reminders(session_factory)

    with advance_clock(days=10):
        await send_automatic_reminders(session_factory)

    assert await count_reminders(customer_client) == 1


async def test_automatic_reminder_skips_manually_reminded_request(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    pending_request: Json,
) -> None:
    await post_reminder(provider_client, pending_request)

    with advance_clock(days=4):
        await send_automatic_reminders(session_factory)

    assert await count_reminders(customer_client) == 1


async def test_automatic_reminder_skips_answered_request(
    session_factory: SessionFactory, customer_client: AsyncClient, pending_request: Json
) -> None:
    await post_rejection(customer_client, pending_request)

    with advance_clock(days=4):
        await send_automatic_reminders(session_factory)

    assert await count_reminders(customer_client) == 0


async def test_concurrent_workers_send_one_automatic_reminder_per_request(
    session_factory: SessionFactory,
    billing_factory: BillingFactory,
    customer_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    for job in done_jobs:
        await billing_factory.create_request([job])

    with advance_clock(days=4):
        await asyncio.gather(*(send_automatic_reminders(session_factory) for _ in range(4)))

    assert await count_reminders(customer_client) == len(done_jobs)


@pytest.mark.parametrize("switch", ["notificationsEnabled", "canApprove"])
async def test_remind_returns_409_when_membership_switch_is_off(
    provider_client: AsyncClient, membership: Membership, pending_request: Json, switch: str
) -> None:
    await edit_membership(provider_client, membership, **{switch: False})

    response = await post_reminder(provider_client, pending_request)

    assert_error(response, 409, "no_recipient")


async def test_remind_returns_409_when_customer_turned_notifications_off(
    provider_client: AsyncClient, customer_client: AsyncClient, pending_request: Json
) -> None:
    await customer_client.patch("/me", json={"notificationsEnabled": False})

    response = await post_reminder(provider_client, pending_request)

    assert_error(response, 409, "no_recipient")


async def test_remind_returns_409_when_customer_was_removed(
    provider_client: AsyncClient, membership: Membership, pending_request: Json
) -> None:
    await provider_client.delete(f"/members/{membership.id}")

    response = await post_reminder(provider_client, pending_request)

    assert_error(response, 409, "no_recipient")


async def test_reminder_without_recipient_does_not_start_interval(
    provider_client: AsyncClient, membership: Membership, pending_request: Json
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)
    await post_reminder(provider_client, pending_request)
    await edit_membership(provider_client, membership, canApprove=True)

    response = await post_reminder(provider_client, pending_request)

    assert response.status_code == 200


async def test_automatic_reminder_waits_for_recipient(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    pending_request: Json,
) -> None:
    await edit_membership(provider_client, membership, notificationsEnabled=False)
    with advance_clock(days=4):
        await send_automatic_reminders(session_factory)
    await edit_membership(provider_client, membership, notificationsEnabled=True)

    with advance_clock(days=5):
        await send_automatic_reminders(session_factory)

    assert (await fetch_request(provider_client, pending_request))["remindedAt"] is not None
    assert await count_reminders(customer_client) == 1


@pytest.fixture
async def invitee_request(
    session: AsyncSession, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> Json:
    """A pending request of a project that has an invitee and no customer."""
    await create_invite(session, project, "invited@example.com")
    return (await post_request(provider_client, project, done_jobs)).raise_for_status().json()


async def test_remind_counts_invitee_as_recipient(
    provider_client: AsyncClient, invitee_request: Json
) -> None:
    response = await post_reminder(provider_client, invitee_request)

    assert response.json()["remindedAt"] is not None


async def test_automatic_reminder_skips_request_with_only_invitee(
    session_factory: SessionFactory, provider_client: AsyncClient, invitee_request: Json
) -> None:
    with advance_clock(days=4):
        await send_automatic_reminders(session_factory)

    assert (await fetch_request(provider_client, invitee_request))["remindedAt"] is None
