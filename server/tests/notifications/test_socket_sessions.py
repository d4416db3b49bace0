"""Authentication and closing of `/ws`."""

import json
from contextlib import AsyncExitStack

import pytest
from httpx import AsyncClient

from app.auth.tokens import TOKEN_TTL_DAYS
from app.models.user import User
from app.notifications.registry import MAX_SOCKETS_PER_TOKEN
from app.notifications.sessions import close_expired_sockets
from tests.notifications.events import ProjectEvents
from tests.notifications.factories import register_device
from tests.notifications.fakes import RecordingPushSender
from tests.notifications.sockets import (
    connect_socket,
    get_token,
    open_ready_socket,
    receive_close_code,
    receive_frame,
)
from tests.support.app_fixtures import ClientFactory
from tests.support.clock import advance_clock
from tests.support.polling import wait_until
from tests.support.server_fixtures import LiveServer


async def test_valid_token_gets_ready_frame(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    async with connect_socket(live_server) as socket:
        await socket.send(json.dumps({"token": get_token(provider_client)}))

        assert await receive_frame(socket) == {"type": "ready"}


@pytest.mark.parametrize(
    "first_frame",
    ['{"token": "invalid"}', '{"token": "\\ud800"}', '{"token": 1}', "[]", "text", b"\xff"],
)
async def test_invalid_first_frame_closes_with_4401(
    live_server: LiveServer, first_frame: str | bytes
) -> None:
    async with connect_socket(live_server) as socket:
        await socket.send(first_frame)

        assert await receive_close_code(socket) == 4401


async def test_missing_first_frame_closes_with_4401_after_timeout(
    live_server: LiveServer, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("app.notifications.websocket.AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    async with connect_socket(live_server) as socket:
        assert await receive_close_code(socket) == 4401


async def test_revoked_token_closes_with_4401(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    await provider_client.post("/auth/logout")

    async with connect_socket(live_server) as socket:
        await socket.send(json.dumps({"token": get_token(provider_client)}))

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_socket_with_4401(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, provider_client) as socket:
        await provider_client.post("/auth/logout")

        assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_socket_of_other_session(
    live_server: LiveServer,
    create_client: ClientFactory,
    events: ProjectEvents,
    customer: User,
    customer_client: AsyncClient,
) -> None:
    async with open_ready_socket(live_server, await create_client(customer)) as socket:
        await customer_client.post("/auth/logout")

        job = await events.create_job()

        assert (await receive_frame(socket))["jobId"] == job["id"]


async def test_signed_out_device_gets_no_push(
    create_client: ClientFactory,
    events: ProjectEvents,
    customer: User,
    customer_client: AsyncClient,
    push_sender: RecordingPushSender,
) -> None:
    await register_device(customer_client, push_token="signed-out")
    await register_device(await create_client(customer), push_token="signed-in")
    await customer_client.post("/auth/logout")

    await events.create_job(title="Dimmer")
    await events.create_job(title="Sentinel")

    await push_sender.wait_for_title("New job: Sentinel")
    assert {push.device.push_token for push in push_sender.pushes} == {"signed-in"}


async def test_account_deletion_closes_socket_of_other_session(
    live_server: LiveServer,
    create_client: ClientFactory,
    provider: User,
    provider_client: AsyncClient,
) -> None:
    async with open_ready_socket(live_server, await create_client(provider)) as socket:
        await provider_client.delete("/me")

        assert await receive_close_code(socket) == 4401


async def test_cleanup_closes_socket_of_expired_token(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    state = live_server.app.state
    async with open_ready_socket(live_server, provider_client) as socket:
        with advance_clock(days=TOKEN_TTL_DAYS):
            await close_expired_sockets(state.session_factory, state.socket_registry)

        assert await receive_close_code(socket) == 4401


async def test_closed_socket_is_unregistered(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    socket_registry = live_server.app.state.socket_registry

    async def is_registry_empty() -> bool:
        return socket_registry.list_all_clients() == []

    async with open_ready_socket(live_server, provider_client):
        assert not await is_registry_empty()

    await wait_until(is_registry_empty)


async def test_open_socket_holds_no_database_connection(
    live_server: LiveServer, provider_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, provider_client):
        assert live_server.app.state.engine.pool.checkedout() == 0


async def test_socket_over_token_limit_is_closed_and_logged(
    live_server: LiveServer, provider_client: AsyncClient, caplog: pytest.LogCaptureFixture
) -> None:
    async with AsyncExitStack() as exit_stack:
        for _ in range(MAX_SOCKETS_PER_TOKEN):
            await exit_stack.enter_async_context(open_ready_socket(live_server, provider_client))
        socket = await exit_stack.enter_async_context(connect_socket(live_server))

        await socket.send(json.dumps({"token": get_token(provider_client)}))

        assert await receive_close_code(socket) == 1013
    assert "MAX_SOCKETS_PER_TOKEN=5" in caplog.text
