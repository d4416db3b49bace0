"""The application under test, its services, and in-process HTTP clients."""

import os
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import suppress
from pathlib import Path

import pytest
from anyio import BrokenWorkerProcess, to_process
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.database import SessionFactory
from app.factory import create_app
from app.mail.mailer import Email
from app.mail.smtp import SmtpMailer
from app.models.user import User
from app.storage.file_storage import DiskFileStorage
from dev.smtp_catcher import LOOPBACK_HOST, SmtpCatcher
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.support.database import POOL_SIZE
from tests.support.factories import create_token
from tests.support.network import find_free_port, reserve_closed_port

ClientFactory = Callable[[User], Awaitable[AsyncClient]]


def build_client(app: FastAPI, token: str | None = None) -> AsyncClient:
    headers = {} if token is None else {"Authorization": f"Bearer {token}"}
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=headers)


@pytest.fixture(scope="session")
def smtp_catcher() -> Iterator[SmtpCatcher]:
    with SmtpCatcher(find_free_port()) as catcher:
        yield catcher


@pytest.fixture
def sent_emails(smtp_catcher: SmtpCatcher) -> list[Email]:
    """The emails that the SMTP catcher receives during the test, oldest first."""
    smtp_catcher.emails.clear()
    return smtp_catcher.emails


@pytest.fixture(scope="session")
def settings(
    database_url: str, smtp_catcher: SmtpCatcher, tmp_path_factory: pytest.TempPathFactory
) -> Settings:
    return Settings(
        database_url=database_url,
        database_pool_size=POOL_SIZE,
        jwt_secret="test-secret-of-at-least-32-characters",
        public_url="https://benestare.example.com",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host=LOOPBACK_HOST,
        smtp_port=smtp_catcher.port,
        smtp_security="none",
        mail_from="Benestare <no-reply@example.com>",
        app_download_url="https://example.com/download",
    )


@pytest.fixture(scope="session")
async def shared_app(settings: Settings) -> AsyncIterator[FastAPI]:
    """Built once per run. Its lifespan is not run, so it has no listener or scheduler."""
    app = create_app(settings, file_storage=InMemoryFileStorage(), mailer=SmtpMailer(settings))
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def file_storage() -> InMemoryFileStorage:
    return InMemoryFileStorage()


@pytest.fixture
def app(
    shared_app: FastAPI,
    settings: Settings,
    file_storage: InMemoryFileStorage,
    session_factory: SessionFactory,  # noqa: ARG001 (this fixture empties the database)
) -> FastAPI:
    """The shared application with new services. A test may assign others to `app.state`."""
    shared_app.state.file_storage = file_storage
    shared_app.state.mailer = SmtpMailer(settings)
    return shared_app


@pytest.fixture
async def media_directory(app: FastAPI, tmp_path: Path) -> Path:
    """Make the application store files on disk, and return their directory."""
    directory = tmp_path / "media"
    directory.mkdir()
    app.state.file_storage = DiskFileStorage(directory)
    await app.state.file_storage.initialize(stored_keys=[])
    return directory


@pytest.fixture
def unavailable_smtp(app: FastAPI, settings: Settings) -> Iterator[None]:
    """Point the application's mailer at a reserved port that refuses connections."""
    with reserve_closed_port() as port:
        smtp_settings = settings.model_copy(update={"smtp_port": port})
        app.state.mailer = SmtpMailer(smtp_settings)
        yield


@pytest.fixture
def anonymous_client(app: FastAPI) -> AsyncClient:
    return build_client(app)


@pytest.fixture
def create_client(app: FastAPI, session: AsyncSession, settings: Settings) -> ClientFactory:
    """Return a function that builds a client with a new session token of a user."""

    async def create_signed_in_client(user: User) -> AsyncClient:
        return build_client(app, await create_token(session, settings, user))

    return create_signed_in_client


@pytest.fixture(scope="session", autouse=True)
async def empty_process_pool() -> None:
    """Create anyio's process pool, which converts uploads, and leave no process in it.

    anyio kills the pool's processes when the root task that first used it ends. Each test is a
    root task, so the next test could otherwise get a dying process.
    """
    with suppress(BrokenWorkerProcess):
        await to_process.run_sync(os._exit, 0)
