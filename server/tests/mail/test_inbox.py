from collections.abc import AsyncIterator

import pytest
from httpx import AsyncClient

from app.mail.mailer import Email
from dev.inbox import serve_inbox
from dev.smtp_catcher import LOOPBACK_HOST, SmtpCatcher
from tests.support.network import find_free_port


@pytest.fixture(scope="module")
async def inbox_client(smtp_catcher: SmtpCatcher) -> AsyncIterator[AsyncClient]:
    port = find_free_port()
    with serve_inbox(smtp_catcher, port):
        async with AsyncClient(
            base_url=f"http://{LOOPBACK_HOST}:{port}", trust_env=False
        ) as client:
            yield client


async def test_messages_lists_one_address_newest_first(
    inbox_client: AsyncClient, sent_emails: list[Email]
) -> None:
    sent_emails.append(Email("giulia@example.com", "First", "text", "html"))
    sent_emails.append(Email("paolo@example.com", "Other", "text", "html"))
    sent_emails.append(Email("giulia@example.com", "Second", "text", "html"))

    response = await inbox_client.get("/messages", params={"to": "giulia@example.com"})

    assert [message["subject"] for message in response.json()] == ["Second", "First"]


async def test_inbox_page_escapes_subject(
    inbox_client: AsyncClient, sent_emails: list[Email]
) -> None:
    sent_emails.append(Email("giulia@example.com", "<b>Flat</b>", "text", "html"))

    response = await inbox_client.get("/")

    assert "&lt;b&gt;Flat&lt;/b&gt;" in response.text


async def test_inbox_refuses_other_host_header(inbox_client: AsyncClient) -> None:
    response = await inbox_client.get("/messages", headers={"Host": "example.com"})

    assert response.status_code == 400


async def test_html_part_shows_logo_and_opens_links_in_new_tab(
    inbox_client: AsyncClient, sent_emails: list[Email]
) -> None:
    html = '<head></head><img src="cid:logo@benestare">'
    sent_emails.append(Email("giulia@example.com", "Invite", "text", html))

    response = await inbox_client.get("/messages/0/html")

    assert response.text.startswith('<head><base target="_blank"></head><img src="data:image/png')
