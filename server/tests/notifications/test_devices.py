import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notification import Device
from app.models.user import User
from tests.notifications.events import JOB_TITLE, ProjectEvents
from tests.notifications.factories import register_device
from tests.notifications.fakes import RecordingPushSender
from tests.support.app_fixtures import ClientFactory
from tests.support.assertions import assert_invalid_field
from tests.support.database import count_rows


async def test_register_device_stores_row(
    session: AsyncSession, provider: User, provider_client: AsyncClient
) -> None:
    response = await provider_client.put(
        "/me/device", json={"pushToken": "phone", "platform": "ios"}
    )

    assert response.status_code == 204
    device = (await session.exec(select(Device))).one()
    assert (device.user_id, device.push_token, device.platform) == (provider.id, "phone", "ios")


async def test_register_device_replaces_device_of_same_session(
    session: AsyncSession, provider_client: AsyncClient
) -> None:
    await register_device(provider_client, push_token="old")

    await register_device(provider_client, push_token="new")

    assert (await session.exec(select(Device.push_token))).all() == ["new"]


async def test_register_device_takes_push_token_from_other_user(
    session: AsyncSession,
    customer: User,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
) -> None:
    await register_device(provider_client, push_token="shared-phone")

    await register_device(customer_client, push_token="shared-phone")

    assert (await session.exec(select(Device.user_id))).all() == [customer.id]


async def test_sign_out_deletes_only_device_of_that_session(
    session: AsyncSession,
    create_client: ClientFactory,
    provider: User,
    provider_client: AsyncClient,
) -> None:
    await register_device(provider_client, push_token="phone")
    await register_device(await create_client(provider), push_token="tablet")

    await provider_client.post("/auth/logout")

    assert (await session.exec(select(Device.push_token))).all() == ["tablet"]


async def test_concurrent_registrations_of_one_session_leave_one_device(
    session: AsyncSession, provider_client: AsyncClient
) -> None:
    await asyncio.gather(*(register_device(provider_client) for _ in range(5)))

    assert await count_rows(session, Device) == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [("pushToken", " "), ("pushToken", "a" * 513), ("pushToken", "a\x00"), ("platform", "web")],
    ids=["blank_token", "long_token", "null_character", "unknown_platform"],
)
async def test_register_device_returns_422_for_invalid_field(
    provider_client: AsyncClient, name: str, value: str
) -> None:
    body = {"pushToken": "phone", "platform": "ios", name: value}

    response = await provider_client.put("/me/device", json=body)

    assert_invalid_field(response, name)


async def test_worker_skips_push_to_user_that_it_cannot_reach(
    events: ProjectEvents, provider: User, customer: User, push_sender: RecordingPushSender
) -> None:
    await register_device(events.provider_client)
    await register_device(events.customer_client)
    push_sender.unreachable_user_id = customer.id

    await events.accept_job()

    await push_sender.wait_for_title(f"{customer.display_name} accepted {JOB_TITLE}")
    assert [push.device.user_id for push in push_sender.pushes] == [provider.id]
