"""Assembles the application from its settings and services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.api import create_api
from app.attachments.storage import FileStorage
from app.config import Settings
from app.database import create_database_engine, create_session_factory
from app.mail.mailer import Mailer


def create_app(settings: Settings, *, file_storage: FileStorage, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = session_factory
    app.state.file_storage = file_storage
    app.state.mailer = mailer
    return app
