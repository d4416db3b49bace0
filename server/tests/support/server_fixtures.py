"""Real uvicorn servers: one on the event loop of the tests, and one in its own processes."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import pytest
import uvicorn
from fastapi import FastAPI

from app.core.config import Settings
from app.core.database import SessionFactory
from app.factory import create_app
from app.mail.smtp import SmtpMailer
from dev.smtp_catcher import LOOPBACK_HOST
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.support.polling import wait_until
from tests.support.server_process import ServerProcess, run_server_process


@dataclass(frozen=True)
class LiveServer:
    app: FastAPI
    port: int

    @property
    def base_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def websocket_url(self) -> str:
        return f"ws://{LOOPBACK_HOST}:{self.port}/ws"


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[LiveServer]:
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))

    async def has_started() -> bool:
        return server.started

    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        # asyncio leaves Nagle's algorithm on for this socket, which adds 40 ms to each call.
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        serve_task = asyncio.create_task(server.serve([server_socket]))
        try:
            await wait_until(has_started)
            yield LiveServer(app, port=server_socket.getsockname()[1])
        finally:
            server.should_exit = True
            await serve_task


@pytest.fixture
async def live_server(
    settings: Settings,
    file_storage: InMemoryFileStorage,
    session_factory: SessionFactory,  # noqa: ARG001 (this fixture empties the database)
) -> AsyncIterator[LiveServer]:
    """A second worker on the database of the `app` fixture."""
    app = create_app(settings, file_storage=file_storage, mailer=SmtpMailer(settings))
    async with serve_app(app) as server:
        yield server


@pytest.fixture(scope="module")
async def server_process(
    settings: Settings, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[ServerProcess]:
    """Two production workers. The scope keeps their schedulers away from other modules' rows."""
    async with run_server_process(settings, tmp_path_factory.mktemp("logs")) as server:
        yield server
