from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from app.core.config import Settings
from app.factory import create_app
from app.models.project import Project
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.notifications.events import ProjectEvents
from tests.notifications.fakes import RecordingMailer, RecordingPushSender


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
