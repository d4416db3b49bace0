"""The socket's behaviour when a worker loses PostgreSQL."""

import json

from httpx import AsyncClient
from sqlmodel import delete, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.factory import create_app
from app.models.sign_in import SessionToken
from app.notifications.listener import APPLICATION_NAME
from dev.smtp_catcher import LOOPBACK_HOST
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.notifications.events import ProjectEvents
from tests.notifications.factories import register_device
from tests.notifications.fakes import RecordingMailer
from tests.notifications.sockets import (
    connect_socket,
    get_token,
    open_ready_socket,
    receive_close_code,
    receive_frame,
    receive_frame_of_type,
    receive_push_title,
)
from tests.support.network import reserve_closed_port
from tests.support.server_fixtures import LiveServer, serve_app


async def disconnect_listener(session: AsyncSession) -> None:
    """End the LISTEN connection to the test's own database."""
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name"
    )
    await session.exec(statement, params={"application_name": APPLICATION_NAME})


async def test_reconnected_listener_sends_ready_again(
    session: AsyncSession, live_server: LiveServer, customer_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await disconnect_listener(session)

        assert await receive_frame(socket) == {"type": "ready"}


async def test_pushes_resume_after_listener_reconnects(
    session: AsyncSession,
    live_server: LiveServer,
    events: ProjectEvents,
    customer_client: AsyncClient,
) -> None:
    await register_device(customer_client)
    async with open_ready_socket(live_server, customer_client) as socket:
        await disconnect_listener(session)
        await receive_frame_of_type(socket, "ready")

        await events.create_job(title="Dimmer")

        assert await receive_push_title(socket) == "New job: Dimmer"


async def test_reconnected_listener_closes_socket_of_missed_sign_out(
    session: AsyncSession, live_server: LiveServer, customer_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await session.exec(delete(SessionToken))
        await session.commit()

        await disconnect_listener(session)

        assert await receive_close_code(socket) == 4401


async def test_socket_closes_with_1013_when_database_is_unreachable(
    settings: Settings,
    file_storage: InMemoryFileStorage,
    mailer: RecordingMailer,
    customer_client: AsyncClient,
) -> None:
    with reserve_closed_port() as port:
        database_url = f"postgresql://{LOOPBACK_HOST}:{port}/absent"
        worker_settings = settings.model_copy(update={"database_url": database_url})
        worker_app = create_app(worker_settings, file_storage=file_storage, mailer=mailer)

        async with serve_app(worker_app) as server, connect_socket(server) as socket:
            await socket.send(json.dumps({"token": get_token(customer_client)}))

            assert await receive_close_code(socket) == 1013
