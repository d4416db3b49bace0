"""A manual Remind sends an invitee the invite again."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.reminders import send_automatic_reminders
from app.core.config import Settings
from app.core.database import SessionFactory
from app.models.job import Job
from app.models.membership import InviteFailure, Membership
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import EMAIL
from tests.billing.calls import Json, post_reminder, post_request
from tests.members.factories import record_invite_emails
from tests.notifications.fixtures import EmailTask
from tests.support.assertions import assert_error
from tests.support.clock import advance_clock
from tests.support.factories import create_invite


@pytest.fixture
async def invite(session: AsyncSession, project: Project) -> Membership:
    return await create_invite(session, project, EMAIL)


@pytest.fixture
async def requests(
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
    invite: Membership,  # noqa: ARG001 (asking needs someone who can approve)
) -> list[Json]:
    return [(await post_request(provider_client, project, [job])).json() for job in done_jobs[:2]]


async def test_remind_sends_invite_that_mentions_request(
    email_task: EmailTask, provider_client: AsyncClient, requests: list[Json]
) -> None:
    await post_reminder(provider_client, requests[0])

    [email] = await email_task.collect_emails(to=EMAIL)
    assert "An invoicing request is waiting for your answer." in email.text
    assert "/portal/invites/" in email.text


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 409), (25, 200)])
async def test_address_gets_one_reminder_invite_a_day(
    provider_client: AsyncClient, requests: list[Json], elapsed_hours: int, expected_status: int
) -> None:
    await post_reminder(provider_client, requests[0])

    with advance_clock(hours=elapsed_hours):
        response = await post_reminder(provider_client, requests[1])

    assert response.status_code == expected_status


async def test_reminder_invite_stays_within_invite_limit(
    session: AsyncSession,
    settings: Settings,
    provider: User,
    provider_client: AsyncClient,
    requests: list[Json],
) -> None:
    await record_invite_emails(session, settings, provider, 100)

    assert_error(await post_reminder(provider_client, requests[0]), 409, "no_recipient")


@pytest.mark.parametrize(
    "fields",
    [
        {"notifications_enabled": False},
        {"can_approve": False},
        {"invite_failure": InviteFailure.RECIPIENT_REFUSED},
    ],
    ids=["disabled", "cannot_approve", "refused_address"],
)
async def test_remind_skips_invitee(
    session: AsyncSession,
    provider_client: AsyncClient,
    invite: Membership,
    requests: list[Json],
    fields: dict,
) -> None:
    invite.sqlmodel_update(fields)
    await session.commit()

    assert_error(await post_reminder(provider_client, requests[0]), 409, "no_recipient")


@pytest.mark.usefixtures("requests")
async def test_automatic_reminder_sends_no_invite(
    session_factory: SessionFactory, email_task: EmailTask
) -> None:
    with advance_clock(days=4):
        await send_automatic_reminders(session_factory)

        assert await email_task.collect_emails() == []
