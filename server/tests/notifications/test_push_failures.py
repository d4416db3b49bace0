import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from tests.notifications.events import ProjectEvents, list_notifications
from tests.notifications.factories import register_device
from tests.notifications.fakes import RecordingPushSender
from tests.notifications.fixtures import EmailTask
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_membership, create_user
from tests.support.polling import wait_until


@pytest.fixture(autouse=True)
async def failing_device(customer_client: AsyncClient, push_sender: RecordingPushSender) -> None:
    await register_device(customer_client, push_token="failing")
    push_sender.failing_push_token = "failing"


async def wait_for_push_failure(caplog: pytest.LogCaptureFixture) -> None:
    async def is_failure_logged() -> bool:
        return "Push failed" in caplog.text

    await wait_until(is_failure_logged)


async def test_failed_push_keeps_job_and_notification(
    events: ProjectEvents, customer_client: AsyncClient, caplog: pytest.LogCaptureFixture
) -> None:
    job = await events.create_job()
    await wait_for_push_failure(caplog)

    assert (await customer_client.get(f"/jobs/{job['id']}")).status_code == 200
    assert [item["jobId"] for item in await list_notifications(customer_client)] == [job["id"]]


async def test_failed_push_is_still_emailed(
    email_task: EmailTask,
    events: ProjectEvents,
    caplog: pytest.LogCaptureFixture,
) -> None:
    await events.create_job(title="Dimmer")
    await wait_for_push_failure(caplog)

    emails = await email_task.collect_emails()

    assert [email.subject for email in emails] == ["New job: Dimmer · Office rewiring"]


async def test_failed_push_logs_no_job_text(
    events: ProjectEvents, caplog: pytest.LogCaptureFixture
) -> None:
    await events.create_job(title="Dimmer")
    await wait_for_push_failure(caplog)

    assert "Dimmer" not in caplog.text


async def test_failed_push_does_not_stop_pushes_to_other_devices(
    session: AsyncSession,
    create_client: ClientFactory,
    project: Project,
    events: ProjectEvents,
    push_sender: RecordingPushSender,
) -> None:
    other_customer = await create_user(session)
    await create_membership(session, project, other_customer)
    await register_device(await create_client(other_customer))

    await events.create_job(title="First")
    await events.create_job(title="Second")

    await push_sender.wait_for_title("New job: Second")
    titles = [push.notification.title for push in push_sender.pushes]
    assert titles == ["New job: First", "New job: Second"]
