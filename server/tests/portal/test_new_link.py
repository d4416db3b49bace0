"""The page of a link without a valid token."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.links.urls import build_request_url
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import EMAIL
from tests.billing.calls import Json
from tests.notifications.fixtures import EmailTask
from tests.portal.browser import Page, extract_text_urls, open_page
from tests.support.clock import advance_clock
from tests.support.factories import create_invite, create_membership, create_project


@pytest.fixture
async def shared_page(
    anonymous_client: AsyncClient,
    settings: Settings,
    pending_request: Json,
    customer_client: AsyncClient,
) -> Page:
    await customer_client.post("/notifications/read", json={})
    return await open_page(anonymous_client, build_request_url(settings, pending_request["id"]))


def test_page_offers_to_open_the_app(shared_page: Page, pending_request: Json) -> None:
    assert f'href="benestare://portal/billing-requests/{pending_request["id"]}"' in shared_page.html


async def test_customer_gets_working_link_with_both_switches_off(
    session: AsyncSession,
    shared_page: Page,
    email_task: EmailTask,
    customer: User,
    membership: Membership,
) -> None:
    customer.notifications_enabled = False
    membership.notifications_enabled = False
    await session.commit()

    await shared_page.submit_form("send_link", email=f" {customer.email.upper()} ")

    [email] = await email_task.collect_emails(to=customer.email, elapsed_seconds=0)
    page = await open_page(shared_page.client, extract_text_urls(email.text)[0])
    assert page.actions == ["approve", "reject"]


async def test_expired_job_link_sends_new_one(
    job_page: Page, email_task: EmailTask, customer: User
) -> None:
    with advance_clock(days=31):
        await (await job_page.reload_page()).submit_form("send_link", email=customer.email)

        [email] = await email_task.collect_emails()
        page = await open_page(job_page.client, extract_text_urls(email.text)[0])
    assert page.actions == ["accept", "reject"]


async def test_invitee_gets_the_invite(
    session: AsyncSession, shared_page: Page, email_task: EmailTask, project: Project
) -> None:
    invite = await create_invite(session, project, EMAIL)

    await shared_page.submit_form("send_link", email=EMAIL)

    [email] = await email_task.collect_emails(to=EMAIL)
    assert f"/portal/invites/{invite.id}?token=" in email.text


async def test_other_addresses_get_no_email(
    session: AsyncSession,
    shared_page: Page,
    email_task: EmailTask,
    provider: User,
    removed_customer: User,
    non_member: User,
) -> None:
    await create_membership(session, await create_project(session, provider), non_member)

    for user in (provider, removed_customer, non_member):
        await shared_page.submit_form("send_link", email=user.email)

    assert await email_task.collect_emails() == []


async def test_response_is_same_for_known_and_unknown_address(
    shared_page: Page, customer: User
) -> None:
    known_page = await shared_page.submit_form("send_link", email=customer.email)
    unknown_page = await shared_page.submit_form("send_link", email=EMAIL)

    assert known_page.status_code == unknown_page.status_code == 200
    assert known_page.html.replace(customer.email, EMAIL) == unknown_page.html


async def test_link_is_not_sent_after_removal(
    shared_page: Page, email_task: EmailTask, membership: Membership, provider_client: AsyncClient
) -> None:
    await shared_page.submit_form("send_link", email=membership.email)

    await provider_client.delete(f"/members/{membership.id}")

    assert await email_task.collect_emails() == []


async def test_sixth_request_for_an_address_is_rate_limited(shared_page: Page) -> None:
    pages = [await shared_page.submit_form("send_link", email=EMAIL) for _ in range(6)]

    assert [page.status_code for page in pages] == [200] * 5 + [429]


async def test_invalid_address_is_kept_with_its_error(shared_page: Page) -> None:
    page = await shared_page.submit_form("send_link", email='"giulia')

    assert (page.status_code, page.inputs["email"]) == (422, ['"giulia'])
    assert "Enter an email address" in page.text
