"""Who gets each kind in Activity, as a push and by email."""

from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.membership import Membership, MembershipStatus
from app.models.notification import Notification, NotificationKind
from app.models.project import Project
from app.models.user import User
from app.notifications.rendering import REQUEST_ANSWER_KINDS
from tests.notifications.events import ProjectEvents, post_json
from tests.notifications.expected_titles import ENGLISH_TITLE_BY_KIND
from tests.notifications.factories import register_device
from tests.notifications.fakes import RecordingPushSender
from tests.notifications.fixtures import EmailTask
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_invite, create_membership, create_user

PROVIDER = "owner@example.com"
# An enabled customer, and the actor of every kind that a customer causes.
ACTING_CUSTOMER = "member@example.com"
ENABLED_CUSTOMER = "enabled@example.com"
SETTINGS_OFF_CUSTOMER = "settings-off@example.com"
DISABLED_CUSTOMER = "disabled@example.com"
INVITEE = "invited@example.com"
REMOVED_CUSTOMER = "removed@example.com"
NON_MEMBER = "non-member@example.com"

CUSTOMERS = {ACTING_CUSTOMER, ENABLED_CUSTOMER, SETTINGS_OFF_CUSTOMER}
ALL_BUT_ACTING_CUSTOMER = {PROVIDER, ENABLED_CUSTOMER, SETTINGS_OFF_CUSTOMER}

RECIPIENTS_BY_KIND = {
    NotificationKind.JOB_CREATED: CUSTOMERS,
    NotificationKind.JOB_COMPLETED: CUSTOMERS,
    NotificationKind.JOB_UPDATED: CUSTOMERS,
    NotificationKind.JOB_PLANNED: CUSTOMERS,
    NotificationKind.JOB_ACCEPTED: {PROVIDER},
    NotificationKind.JOB_REJECTED: {PROVIDER},
    NotificationKind.COMMENT_ADDED: ALL_BUT_ACTING_CUSTOMER,
    NotificationKind.JOB_LIKED: {PROVIDER},
    NotificationKind.ATTACHMENT_ADDED: {PROVIDER},
    NotificationKind.BILLING_REQUESTED: CUSTOMERS,
    NotificationKind.BILLING_REMINDER: CUSTOMERS,
    NotificationKind.BILLING_CANCELLED: CUSTOMERS,
    NotificationKind.BILLING_ACCEPTED: ALL_BUT_ACTING_CUSTOMER,
    NotificationKind.BILLING_MODIFIED: ALL_BUT_ACTING_CUSTOMER,
    NotificationKind.BILLING_REJECTED: ALL_BUT_ACTING_CUSTOMER,
    NotificationKind.INVOICE_LINKED: CUSTOMERS,
    NotificationKind.INVOICE_CORRECTED: CUSTOMERS,
    NotificationKind.INVOICE_UNLINKED: CUSTOMERS,
}
# A like is never emailed, and the provider learns of a request's answer from its receipt.
KINDS_WITHOUT_PROVIDER_EMAIL = {NotificationKind.JOB_LIKED, *REQUEST_ANSWER_KINDS}


@pytest.fixture(autouse=True)
async def users_with_devices(
    session: AsyncSession,
    create_client: ClientFactory,
    project: Project,
    provider: User,
    customer: User,
) -> None:
    enabled = await create_user(session, email=ENABLED_CUSTOMER)
    settings_off = await create_user(
        session, email=SETTINGS_OFF_CUSTOMER, notifications_enabled=False
    )
    disabled = await create_user(session, email=DISABLED_CUSTOMER)
    invited = await create_user(session, email=INVITEE)
    removed = await create_user(session, email=REMOVED_CUSTOMER)
    non_member = await create_user(session, email=NON_MEMBER)
    await create_membership(session, project, enabled)
    await create_membership(session, project, settings_off)
    await create_membership(session, project, disabled, notifications_enabled=False)
    await create_invite(session, project, invited.email)
    await create_membership(session, project, removed, status=MembershipStatus.REMOVED)
    for user in (provider, customer, enabled, settings_off, disabled, invited, removed, non_member):
        await register_device(await create_client(user), push_token=user.email)


async def list_stored_recipients(session: AsyncSession, kind: NotificationKind) -> list[str]:
    statement = (
        select(User.email)
        .join(Notification, col(Notification.recipient_id) == User.id)
        .where(Notification.kind == kind)
    )
    return sorted(await session.exec(statement))


@pytest.mark.parametrize("kind", NotificationKind)
async def test_kind_is_stored_once_for_each_recipient(
    session: AsyncSession, events: ProjectEvents, kind: NotificationKind
) -> None:
    await events.trigger_kind(kind)

    assert await list_stored_recipients(session, kind) == sorted(RECIPIENTS_BY_KIND[kind])


@pytest.mark.parametrize("kind", NotificationKind)
async def test_kind_is_pushed_to_recipients_with_settings_switch_on(
    events: ProjectEvents, push_sender: RecordingPushSender, kind: NotificationKind
) -> None:
    await events.trigger_kind(kind)

    # Pushes go out in commit order, so those of `kind` precede the sentinel's.
    await events.create_job(title="Sentinel")
    await push_sender.wait_for_title("New job: Sentinel")
    pushed_addresses = [
        push.device.push_token
        for push in push_sender.pushes
        if push.notification.title == ENGLISH_TITLE_BY_KIND[kind]
    ]
    assert sorted(pushed_addresses) == sorted(RECIPIENTS_BY_KIND[kind] - {SETTINGS_OFF_CUSTOMER})


@pytest.mark.parametrize("kind", NotificationKind)
async def test_kind_is_emailed_to_recipients_with_settings_switch_on(
    email_task: EmailTask,
    events: ProjectEvents,
    kind: NotificationKind,
) -> None:
    await events.trigger_kind(kind)

    emails = await email_task.collect_emails()

    addresses = [
        email.to
        for email in emails
        if email.unsubscribe_url and ENGLISH_TITLE_BY_KIND[kind] in email.subject + email.text
    ]
    expected_addresses = RECIPIENTS_BY_KIND[kind] - {SETTINGS_OFF_CUSTOMER}
    if kind in KINDS_WITHOUT_PROVIDER_EMAIL:
        expected_addresses.remove(PROVIDER)
    assert sorted(addresses) == sorted(expected_addresses)


async def test_reminder_omits_customer_who_cannot_approve(
    session: AsyncSession, events: ProjectEvents, membership: Membership
) -> None:
    membership.can_approve = False
    await session.commit()

    await events.send_reminder()

    recipients = await list_stored_recipients(session, NotificationKind.BILLING_REMINDER)
    assert recipients == [ENABLED_CUSTOMER, SETTINGS_OFF_CUSTOMER]


async def test_comment_by_provider_notifies_members_only(
    session: AsyncSession, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    job = await events.create_job()

    await post_json(provider_client, f"/jobs/{job['id']}/comments", id=str(uuid4()), body="Monday")

    assert await list_stored_recipients(session, NotificationKind.COMMENT_ADDED) == sorted(
        CUSTOMERS
    )


async def test_like_by_provider_notifies_nobody(
    session: AsyncSession, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    job = await events.create_job()

    response = await provider_client.put(f"/jobs/{job['id']}/like")

    assert response.status_code == 204
    assert await list_stored_recipients(session, NotificationKind.JOB_LIKED) == []
