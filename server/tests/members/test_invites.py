from unittest.mock import ANY

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.mail.mailer import Email
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import EMAIL, sign_in
from tests.members.factories import create_invites, post_invite, record_invite_emails
from tests.support.assertions import assert_error
from tests.support.database import count_rows
from tests.support.factories import create_invite, create_membership, create_user


async def test_invite_of_new_address_creates_enabled_invited_member(
    provider_client: AsyncClient, project: Project
) -> None:
    response = await post_invite(provider_client, project, " Mario.Rossi@Example.com ")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "projectId": str(project.id),
        "email": "mario.rossi@example.com",
        "user": None,
        "status": "invited",
        "notificationsEnabled": True,
        "invitedAt": ANY,
        "inviteFailed": False,
        "inviteFailure": None,
        "canApprove": True,
    }


async def test_invite_email_names_provider_project_and_download_url(
    provider_client: AsyncClient, provider: User, project: Project, sent_emails: list[Email]
) -> None:
    await post_invite(provider_client, project, EMAIL)

    [email] = sent_emails
    assert email.to == EMAIL
    assert provider.display_name in email.text
    assert project.name in email.text
    assert "https://example.com/download" in email.text


async def test_invite_email_uses_language_of_existing_account(
    provider_client: AsyncClient, session: AsyncSession, project: Project, sent_emails: list[Email]
) -> None:
    recipient = await create_user(session, language="it")

    await post_invite(provider_client, project, recipient.email)

    assert "ti invita" in sent_emails[0].subject


async def test_invite_activates_existing_account(
    provider_client: AsyncClient, non_member_client: AsyncClient, non_member: User, project: Project
) -> None:
    response = await post_invite(provider_client, project, non_member.email)

    assert response.json()["status"] == "active"
    assert (await non_member_client.get(f"/projects/{project.id}")).json()["role"] == "customer"


@pytest.mark.parametrize("invite_failed", [False, True])
async def test_sign_in_activates_invite(
    anonymous_client: AsyncClient,
    session: AsyncSession,
    project: Project,
    sent_emails: list[Email],
    invite_failed: bool,
) -> None:
    invite = await create_invite(session, project, EMAIL, invite_failed=invite_failed)

    await sign_in(anonymous_client, sent_emails)

    await session.refresh(invite)
    assert (invite.status, invite.invite_failed) == (MembershipStatus.ACTIVE, False)


async def test_sign_in_does_not_activate_withdrawn_invite(
    anonymous_client: AsyncClient, session: AsyncSession, project: Project, sent_emails: list[Email]
) -> None:
    invite = await create_invite(session, project, EMAIL, status=MembershipStatus.REMOVED)

    await sign_in(anonymous_client, sent_emails)

    await session.refresh(invite)
    assert invite.status is MembershipStatus.REMOVED


@pytest.mark.usefixtures("unavailable_smtp")
async def test_invite_stays_invited_when_smtp_fails(
    provider_client: AsyncClient, non_member: User, project: Project
) -> None:
    response = await post_invite(provider_client, project, non_member.email)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["inviteFailed"]) == ("invited", True)
    assert response.json()["inviteFailure"] == "mail_unavailable"


async def test_resend_invite_clears_failure(
    provider_client: AsyncClient, session: AsyncSession, project: Project, sent_emails: list[Email]
) -> None:
    invite = await create_invite(session, project, EMAIL, invite_failed=True)

    response = await provider_client.post(f"/members/{invite.id}/resend-invite")

    assert response.json()["inviteFailed"] is False
    assert [email.to for email in sent_emails] == [EMAIL]


async def test_resend_invite_returns_409_for_active_member(
    provider_client: AsyncClient, membership: Membership
) -> None:
    response = await provider_client.post(f"/members/{membership.id}/resend-invite")

    assert_error(response, 409, "invalid_state")


async def test_invite_restores_removed_member_as_enabled(
    provider_client: AsyncClient, session: AsyncSession, non_member: User, project: Project
) -> None:
    membership = await create_membership(
        session,
        project,
        non_member,
        status=MembershipStatus.REMOVED,
        notifications_enabled=False,
        can_approve=False,
    )

    body = (await post_invite(provider_client, project, non_member.email)).json()

    assert body["id"] == str(membership.id)
    assert (body["status"], body["notificationsEnabled"], body["canApprove"]) == (
        "active",
        True,
        True,
    )


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("email", ["Owner@example.com", "Member@example.com", EMAIL])
async def test_invite_returns_409_for_provider_member_or_invited_address(
    provider_client: AsyncClient, session: AsyncSession, project: Project, email: str
) -> None:
    await create_invite(session, project, EMAIL)

    assert_error(await post_invite(provider_client, project, email), 409, "already_member")


async def test_invite_returns_409_at_100_members(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    await create_invites(session, project, 100)

    assert_error(await post_invite(provider_client, project, EMAIL), 409, "member_limit_reached")


@pytest.mark.usefixtures("removed_customer")
async def test_member_limit_ignores_removed_members(
    provider_client: AsyncClient, session: AsyncSession, project: Project
) -> None:
    await create_invites(session, project, 99)

    assert (await post_invite(provider_client, project, EMAIL)).status_code == 201


async def test_101st_invite_email_in_a_day_is_refused(
    provider_client: AsyncClient,
    session: AsyncSession,
    settings: Settings,
    provider: User,
    project: Project,
) -> None:
    await record_invite_emails(session, settings, provider, 100)

    response = await post_invite(provider_client, project, EMAIL)

    assert_error(response, 429, "rate_limited")
    assert await count_rows(session, Membership) == 0


async def test_resend_invite_shares_the_daily_limit(
    provider_client: AsyncClient,
    session: AsyncSession,
    settings: Settings,
    provider: User,
    project: Project,
) -> None:
    invite = await create_invite(session, project, EMAIL)
    await record_invite_emails(session, settings, provider, 100)

    response = await provider_client.post(f"/members/{invite.id}/resend-invite")

    assert_error(response, 429, "rate_limited")
