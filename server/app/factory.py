"""Assembles the application from its settings and services."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api import create_api
from app.core.config import Settings
from app.core.database import create_database_engine, create_session_factory
from app.mail.mailer import Mailer
from app.notifications.listener import run_listener
from app.notifications.push import PushSender, WebSocketPushSender
from app.notifications.registry import SocketRegistry
from app.scheduler import run_scheduler
from app.storage.availability import initialize_storage
from app.storage.file_storage import FileStorage


def create_app(
    settings: Settings,
    *,
    file_storage: FileStorage,
    mailer: Mailer,
    create_push_sender: Callable[[SocketRegistry], PushSender] = WebSocketPushSender,
) -> FastAPI:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    session_factory = create_session_factory(engine)
    socket_registry = SocketRegistry()
    push_sender = create_push_sender(socket_registry)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        await initialize_storage(session_factory, file_storage)
        async with (
            run_listener(settings.database_url, session_factory, socket_registry, push_sender),
            run_scheduler(settings, session_factory, file_storage, mailer, socket_registry),
        ):
            yield
        await engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.file_storage = file_storage
    app.state.mailer = mailer
    app.state.socket_registry = socket_registry
    return app
