import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.database import SessionFactory
from app.factory import create_app
from app.mail.mailer import Email, Mailer
from app.mail.smtp import SmtpMailer
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from app.notifications.emails import send_due_emails
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.notifications.events import ProjectEvents
from tests.notifications.fakes import BlockingMailer, RecordingMailer
from tests.support.clock import advance_clock
from tests.support.factories import create_membership, create_user
from tests.support.polling import wait_until
from tests.support.server_fixtures import serve_app

DELAY_SECONDS = 600


async def run_email_task(
    session_factory: SessionFactory, mailer: Mailer, elapsed_seconds: int = DELAY_SECONDS
) -> None:
    with advance_clock(seconds=elapsed_seconds):
        await send_due_emails(session_factory, mailer, DELAY_SECONDS)


@asynccontextmanager
async def run_blocked_worker(session_factory: SessionFactory) -> AsyncIterator[None]:
    """Keep a worker inside its SMTP call during the block, then cancel it."""
    mailer = BlockingMailer()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(send_due_emails(session_factory, mailer, delay_seconds=0))
        await mailer.send_started.wait()
        yield
        task.cancel()


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(540, 0), (600, 1)])
async def test_email_is_sent_only_after_delay(
    session_factory: SessionFactory,
    events: ProjectEvents,
    mailer: RecordingMailer,
    elapsed_seconds: int,
    expected_count: int,
) -> None:
    await events.create_job()

    await run_email_task(session_factory, mailer, elapsed_seconds)

    assert len(mailer.emails) == expected_count


async def test_one_email_lists_every_due_title(
    session_factory: SessionFactory, events: ProjectEvents, mailer: RecordingMailer
) -> None:
    await events.create_job(title="Dimmer")
    await events.create_job(title="Intercom")

    await run_email_task(session_factory, mailer)

    [email] = mailer.emails
    assert "New job: Dimmer" in email.text
    assert "New job: Intercom" in email.text


async def test_email_is_in_language_of_recipient(
    session_factory: SessionFactory,
    events: ProjectEvents,
    customer_client: AsyncClient,
    mailer: RecordingMailer,
) -> None:
    await customer_client.patch("/me", json={"language": "it"})
    await events.create_job(title="Citofono")

    await run_email_task(session_factory, mailer)

    [email] = mailer.emails
    assert email.subject == "Nuovo lavoro: Citofono"
    assert "Hai una novità da leggere" in email.html


async def test_sent_email_is_not_repeated(
    session_factory: SessionFactory, events: ProjectEvents, mailer: RecordingMailer
) -> None:
    await events.create_job()
    await run_email_task(session_factory, mailer)

    await run_email_task(session_factory, mailer, elapsed_seconds=3600)

    assert len(mailer.emails) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("POST", "/notifications/read", {}), ("PATCH", "/me", {"notificationsEnabled": False})],
    ids=["read", "settings_switch_off"],
)
async def test_recipient_action_before_send_time_cancels_email(
    session_factory: SessionFactory,
    events: ProjectEvents,
    customer_client: AsyncClient,
    mailer: RecordingMailer,
    method: str,
    path: str,
    body: dict,
) -> None:
    await events.create_job()
    await customer_client.request(method, path, json=body)

    await run_email_task(session_factory, mailer)

    assert mailer.emails == []


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"notificationsEnabled": False}), ("DELETE", None)],
    ids=["disabled", "removed"],
)
async def test_membership_change_before_send_time_cancels_email(
    session_factory: SessionFactory,
    events: ProjectEvents,
    membership: Membership,
    provider_client: AsyncClient,
    mailer: RecordingMailer,
    method: str,
    body: dict | None,
) -> None:
    await events.create_job()
    await provider_client.request(method, f"/members/{membership.id}", json=body)

    await run_email_task(session_factory, mailer)

    assert mailer.emails == []


async def test_turning_settings_switch_on_does_not_email_earlier_notifications(
    session_factory: SessionFactory,
    events: ProjectEvents,
    customer_client: AsyncClient,
    mailer: RecordingMailer,
) -> None:
    await customer_client.patch("/me", json={"notificationsEnabled": False})
    await events.create_job()
    await customer_client.patch("/me", json={"notificationsEnabled": True})

    await run_email_task(session_factory, mailer)

    assert mailer.emails == []


async def test_failed_email_is_retried_within_a_minute(
    session_factory: SessionFactory, events: ProjectEvents, customer: User, mailer: RecordingMailer
) -> None:
    await events.create_job()
    await run_email_task(session_factory, RecordingMailer(failing_address=customer.email))

    await run_email_task(session_factory, mailer, elapsed_seconds=DELAY_SECONDS + 45)

    assert [email.to for email in mailer.emails] == [customer.email]


@pytest.mark.parametrize(("overdue_hours", "expected_count"), [(71, 1), (73, 0)])
async def test_email_is_sent_until_it_is_three_days_overdue(
    session_factory: SessionFactory,
    events: ProjectEvents,
    mailer: RecordingMailer,
    overdue_hours: int,
    expected_count: int,
) -> None:
    await events.create_job()

    with advance_clock(hours=overdue_hours):
        await run_email_task(session_factory, mailer)

    assert len(mailer.emails) == expected_count


async def test_failed_email_does_not_block_other_recipients(
    session: AsyncSession,
    session_factory: SessionFactory,
    project: Project,
    events: ProjectEvents,
    customer: User,
) -> None:
    other_customer = await create_user(session)
    await create_membership(session, project, other_customer)
    await events.create_job()
    mailer = RecordingMailer(failing_address=customer.email)

    await run_email_task(session_factory, mailer)

    assert [email.to for email in mailer.emails] == [other_customer.email]


async def test_two_workers_send_each_recipient_one_email(
    session: AsyncSession,
    session_factory: SessionFactory,
    project: Project,
    events: ProjectEvents,
    customer: User,
    mailer: RecordingMailer,
) -> None:
    other_customers = [await create_user(session) for _ in range(9)]
    for other_customer in other_customers:
        await create_membership(session, project, other_customer)
    await events.create_job(status="done")

    await asyncio.gather(
        send_due_emails(session_factory, mailer, delay_seconds=0),
        send_due_emails(session_factory, mailer, delay_seconds=0),
    )

    expected_addresses = sorted(user.email for user in [customer, *other_customers])
    assert sorted(email.to for email in mailer.emails) == expected_addresses


async def test_worker_skips_email_that_another_worker_is_sending(
    session_factory: SessionFactory, events: ProjectEvents, mailer: RecordingMailer
) -> None:
    await events.create_job()

    async with run_blocked_worker(session_factory):
        await send_due_emails(session_factory, mailer, delay_seconds=0)

    assert mailer.emails == []


async def test_email_of_interrupted_worker_is_sent_after_claim_expires(
    session_factory: SessionFactory, events: ProjectEvents, customer: User, mailer: RecordingMailer
) -> None:
    await events.create_job()
    async with run_blocked_worker(session_factory):
        pass

    await run_email_task(session_factory, mailer)

    assert [email.to for email in mailer.emails] == [customer.email]


async def test_blocked_smtp_call_holds_no_row_lock(
    session_factory: SessionFactory, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    await events.create_job()

    async with run_blocked_worker(session_factory), asyncio.timeout(20):
        response = await customer_client.delete("/me")

    assert response.status_code == 204


async def test_scheduler_sends_due_email_by_smtp(
    settings: Settings,
    file_storage: InMemoryFileStorage,
    events: ProjectEvents,
    sent_emails: list[Email],
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("app.scheduler.EMAIL_INTERVAL_SECONDS", 0.2)
    worker_settings = settings.model_copy(update={"notification_email_delay_seconds": 0})
    worker_app = create_app(worker_settings, file_storage=file_storage, mailer=SmtpMailer(settings))
    await events.create_job(title="Dimmer")

    async def has_email() -> bool:
        return bool(sent_emails)

    async with serve_app(worker_app):
        await wait_until(has_email)

    assert [email.subject for email in sent_emails] == ["New job: Dimmer"]
