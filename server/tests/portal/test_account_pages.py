import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from tests.notifications.events import ProjectEvents
from tests.notifications.fixtures import EmailTask
from tests.portal.browser import open_page
from tests.support.clock import advance_clock


@pytest.fixture
async def unsubscribe_url(email_task: EmailTask, events: ProjectEvents) -> str:
    await events.create_job()
    [email] = await email_task.collect_emails()
    return email.unsubscribe_url


async def is_subscribed(client: AsyncClient) -> bool:
    return (await client.get("/me")).json()["notificationsEnabled"]


@pytest.mark.parametrize(
    "body",
    [
        {"data": {"List-Unsubscribe": "One-Click"}},
        {"files": {"List-Unsubscribe": (None, "One-Click")}},
    ],
    ids=["urlencoded", "multipart"],
)
async def test_one_click_post_turns_settings_switch_off(
    anonymous_client: AsyncClient, customer_client: AsyncClient, unsubscribe_url: str, body: dict
) -> None:
    response = await anonymous_client.post(unsubscribe_url, **body)

    assert response.status_code == 200
    assert not await is_subscribed(customer_client)


async def test_unsubscribe_page_turns_switch_on_again(
    anonymous_client: AsyncClient, customer_client: AsyncClient, unsubscribe_url: str
) -> None:
    page = await (await open_page(anonymous_client, unsubscribe_url)).submit_form("unsubscribe")

    await page.submit_form(*page.actions)

    assert await is_subscribed(customer_client)


async def test_unsubscribe_link_never_expires(
    anonymous_client: AsyncClient, unsubscribe_url: str
) -> None:
    with advance_clock(days=3650):
        page = await open_page(anonymous_client, unsubscribe_url)

    assert page.actions == ["unsubscribe"]


async def test_account_deletion_page_has_steps_and_support_address(
    app: FastAPI, anonymous_client: AsyncClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(app.state.settings, "support_email", "help@example.com")

    page = await open_page(anonymous_client, "/portal/account-deletion")

    assert "Open Settings and tap Delete account." in page.text
    assert 'href="mailto:help@example.com"' in page.html
