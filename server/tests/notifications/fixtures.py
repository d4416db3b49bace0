"""Fixtures that the notification, email and portal tests share."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

import pytest
from httpx import AsyncClient

from app.core.config import Settings
from app.core.database import SessionFactory
from app.emails.delivery import send_due_emails
from app.factory import create_app
from app.mail.mailer import Email, Mailer
from app.models.project import Project
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.notifications.events import ProjectEvents
from tests.notifications.fakes import RecordingMailer, RecordingPushSender
from tests.support.clock import advance_clock

EMAIL_DELAY_SECONDS = 600


@dataclass(frozen=True)
class EmailTask:
    """Runs the scheduled email task as if `elapsed_seconds` had passed."""

    session_factory: SessionFactory
    settings: Settings

    async def run_with_mailer(
        self, mailer: Mailer, elapsed_seconds: float = EMAIL_DELAY_SECONDS
    ) -> None:
        with advance_clock(seconds=elapsed_seconds):
            await send_due_emails(self.session_factory, mailer, self.settings)

    async def collect_emails(
        self, to: str | None = None, elapsed_seconds: float = EMAIL_DELAY_SECONDS
    ) -> list[Email]:
        mailer = RecordingMailer()
        await self.run_with_mailer(mailer, elapsed_seconds)
        return [email for email in mailer.emails if to in (None, email.to)]


@pytest.fixture
def email_task(session_factory: SessionFactory, settings: Settings) -> EmailTask:
    return EmailTask(session_factory, settings)


@pytest.fixture
def events(
    project: Project, provider_client: AsyncClient, customer_client: AsyncClient
) -> ProjectEvents:
    return ProjectEvents(project.id, provider_client, customer_client)


@pytest.fixture
def mailer() -> RecordingMailer:
    return RecordingMailer()


@pytest.fixture
async def push_sender(
    settings: Settings, file_storage: InMemoryFileStorage, mailer: RecordingMailer
) -> AsyncIterator[RecordingPushSender]:
    """The PushSender of a second worker, which listens for the duration of the test."""
    push_sender = RecordingPushSender()
    worker_app = create_app(
        settings,
        file_storage=file_storage,
        mailer=mailer,
        create_push_sender=lambda _socket_registry: push_sender,
    )
    async with worker_app.router.lifespan_context(worker_app):
        yield push_sender


@pytest.fixture
async def vat_rate_22(project: Project, provider_client: AsyncClient) -> None:
    response = await provider_client.patch(f"/projects/{project.id}", json={"vatRate": "22"})
    response.raise_for_status()
