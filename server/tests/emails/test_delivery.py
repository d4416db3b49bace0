"""When a queued email is sent, retried or dropped."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel import insert, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import SessionFactory
from app.emails.delivery import claim_next_email, send_due_emails
from app.factory import create_app
from app.mail.mailer import (
    Email,
)
from app.mail.smtp import SmtpMailer
from app.models.membership import Membership
from app.models.project import Project
from app.models.queued_email import QueuedEmail, QueuedEmailKind
from app.models.user import User
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.notifications.events import (
    ProjectEvents,
)
from tests.notifications.fakes import BlockingMailer, RecordingMailer
from tests.notifications.fixtures import EMAIL_DELAY_SECONDS, EmailTask
from tests.support.clock import advance_clock
from tests.support.database import count_rows
from tests.support.factories import create_membership, create_user
from tests.support.polling import wait_until
from tests.support.server_fixtures import serve_app

HOUR_SECONDS = 3600


@asynccontextmanager
async def run_blocked_worker(email_task: EmailTask) -> AsyncIterator[None]:
    """Keep a worker inside its SMTP call during the block, then cancel it."""
    mailer = BlockingMailer()
    settings = email_task.settings.model_copy(update={"notification_email_delay_seconds": 0})
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(send_due_emails(email_task.session_factory, mailer, settings))
        await mailer.send_started.wait()
        yield
        task.cancel()


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_count"),
    [(540, 0), (600, 1), (71 * HOUR_SECONDS, 1), (73 * HOUR_SECONDS, 0)],
)
async def test_notification_is_emailed_after_delay_until_three_days_overdue(
    email_task: EmailTask, events: ProjectEvents, elapsed_seconds: int, expected_count: int
) -> None:
    await events.create_job()

    emails = await email_task.collect_emails(elapsed_seconds=elapsed_seconds)

    assert len(emails) == expected_count


async def test_due_notification_is_sent_with_those_not_yet_due(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.create_job(title="Dimmer")
    with advance_clock(seconds=300):
        await events.create_job(title="Intercom")

    [email] = await email_task.collect_emails()

    assert "New job: Dimmer" in email.text
    assert "New job: Intercom" in email.text


async def test_sent_email_is_not_repeated(email_task: EmailTask, events: ProjectEvents) -> None:
    await events.create_job()
    await email_task.collect_emails()

    assert await email_task.collect_emails(elapsed_seconds=HOUR_SECONDS) == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("POST", "/notifications/read", {}), ("PATCH", "/me", {"notificationsEnabled": False})],
    ids=["read", "settings_switch_off"],
)
async def test_recipient_action_before_send_time_cancels_email(
    email_task: EmailTask, events: ProjectEvents, method: str, path: str, body: dict
) -> None:
    await events.create_job()

    await events.customer_client.request(method, path, json=body)

    assert await email_task.collect_emails() == []


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"notificationsEnabled": False}), ("DELETE", None)],
    ids=["disabled", "removed"],
)
async def test_membership_change_before_send_time_cancels_email(
    email_task: EmailTask,
    events: ProjectEvents,
    membership: Membership,
    method: str,
    body: dict | None,
) -> None:
    await events.create_job()

    await events.provider_client.request(method, f"/members/{membership.id}", json=body)

    assert await email_task.collect_emails() == []


async def test_turning_settings_switch_on_does_not_email_earlier_notifications(
    email_task: EmailTask, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    await customer_client.patch("/me", json={"notificationsEnabled": False})
    await events.create_job()

    await customer_client.patch("/me", json={"notificationsEnabled": True})

    assert await email_task.collect_emails() == []


@pytest.mark.parametrize(
    ("failure_times", "retry_time", "expected_count"),
    [([0], 5, 0), ([0], 45, 1), ([0, 45, 120], 180, 0), ([0, 45, 120], 250, 1)],
)
async def test_retry_delay_starts_within_a_minute_and_doubles(
    email_task: EmailTask,
    events: ProjectEvents,
    customer: User,
    failure_times: list[int],
    retry_time: int,
    expected_count: int,
) -> None:
    await events.create_job()
    failing_mailer = RecordingMailer(failing_address=customer.email)
    for failure_time in failure_times:
        await email_task.run_with_mailer(failing_mailer, EMAIL_DELAY_SECONDS + failure_time)

    emails = await email_task.collect_emails(elapsed_seconds=EMAIL_DELAY_SECONDS + retry_time)

    assert len(emails) == expected_count


async def test_email_that_still_fails_after_14_days_is_dropped(
    session: AsyncSession, email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    await events.accept_request(job_count=1)

    failing_mailer = RecordingMailer(failing_address=customer.email)
    await email_task.run_with_mailer(failing_mailer, elapsed_seconds=15 * 24 * HOUR_SECONDS)

    assert await count_rows(session, QueuedEmail) == 0


@pytest.mark.usefixtures("second_customer_client")
async def test_failed_email_does_not_block_other_recipients(
    email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    await events.create_job()
    mailer = RecordingMailer(failing_address=customer.email)

    await email_task.run_with_mailer(mailer)

    assert [email.to for email in mailer.emails] == ["second@example.com"]


async def test_two_workers_send_each_recipient_one_email(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    project: Project,
    events: ProjectEvents,
    customer: User,
    mailer: RecordingMailer,
) -> None:
    other_customers = [await create_user(session) for _ in range(9)]
    for other_customer in other_customers:
        await create_membership(session, project, other_customer)
    await events.complete_job()

    with advance_clock(seconds=EMAIL_DELAY_SECONDS):
        await asyncio.gather(
            send_due_emails(session_factory, mailer, settings),
            send_due_emails(session_factory, mailer, settings),
        )

    expected_addresses = sorted(user.email for user in [customer, *other_customers])
    assert sorted(email.to for email in mailer.emails) == expected_addresses


async def test_slow_send_keeps_its_claim(
    session: AsyncSession,
    email_task: EmailTask,
    events: ProjectEvents,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setattr("app.emails.delivery.CLAIM_RENEWAL_INTERVAL_SECONDS", 0.05)
    await events.create_job()

    async def is_claim_renewed() -> bool:
        is_claimed = QueuedEmail.next_attempt_at > get_current_time()
        return await count_rows(session, QueuedEmail, is_claimed) == 1

    async with run_blocked_worker(email_task):
        with advance_clock(seconds=EMAIL_DELAY_SECONDS):
            await wait_until(is_claim_renewed)

            assert await email_task.collect_emails(elapsed_seconds=0) == []


async def test_email_of_interrupted_worker_is_sent_after_claim_expires(
    email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    await events.create_job()
    async with run_blocked_worker(email_task):
        pass

    emails = await email_task.collect_emails()

    assert [email.to for email in emails] == [customer.email]


async def test_blocked_smtp_call_holds_no_row_lock(
    email_task: EmailTask, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    await events.create_job()

    async with run_blocked_worker(email_task), asyncio.timeout(20):
        response = await customer_client.delete("/me")

    assert response.status_code == 204


async def test_claim_does_not_scan_5000_queued_emails(
    session: AsyncSession, membership: Membership
) -> None:
    values = QueuedEmail(kind=QueuedEmailKind.LINK, membership_id=membership.id).model_dump()
    await session.exec(insert(QueuedEmail), params=[values | {"id": uuid4()} for _ in range(5000)])
    await session.exec(text("ANALYZE queued_email"))

    await claim_next_email(session, get_current_time())

    statistics = text(
        "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
        " WHERE relname = 'queued_email'"
    )
    assert (await session.exec(statistics)).scalar_one() < 500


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

    assert [email.subject for email in sent_emails] == ["New job: Dimmer · Office rewiring"]
