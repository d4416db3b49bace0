import socket
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from hypothesis import given, strategies

from app.core.config import Settings
from app.mail.mailer import Email, MailServerUnavailableError
from app.mail.mime import build_mime_message
from app.mail.smtp import SmtpMailer
from dev.smtp_catcher import LOOPBACK_HOST
from tests.support.network import reserve_closed_port

EMAIL = Email(
    to="giulia@example.com",
    subject="Novità: quadro dell’unità",
    text="Più luce, 50 €\n",
    html="<p>Più luce, 50 €</p>\n",
    sender_name="Niccolò Ferri via Benestare",
    unsubscribe_url=f"https://example.com/portal/unsubscribe?token={'a' * 200}",
)


async def test_send_email_delivers_headers_and_both_parts(
    settings: Settings, sent_emails: list[Email]
) -> None:
    await SmtpMailer(settings).send_email(EMAIL)

    assert sent_emails == [EMAIL]


def test_mime_message_has_plain_text_then_html_with_inline_logo() -> None:
    message = build_mime_message(EMAIL, sender="Benestare <no-reply@example.com>")

    assert [part.get_content_type() for part in message.walk()] == [
        "multipart/alternative",
        "text/plain",
        "multipart/related",
        "text/html",
        "image/png",
    ]


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Flat\r\nX-Extra: 1", "Flat X-Extra: 1"),
        ("Flat\N{LINE SEPARATOR}2", "Flat 2"),
        ("=?utf-8?q?Flat=0AX-Extra:_1?=", "=\N{WORD JOINER}?utf-8?q?Flat=0AX-Extra:_1?="),
    ],
)
async def test_user_text_in_subject_stays_in_one_header(
    settings: Settings, sent_emails: list[Email], subject: str, expected_subject: str
) -> None:
    await SmtpMailer(settings).send_email(replace(EMAIL, subject=subject))

    assert [email.subject for email in sent_emails] == [expected_subject]


async def test_send_email_raises_when_connection_is_refused(settings: Settings) -> None:
    with reserve_closed_port() as port:
        smtp_settings = settings.model_copy(update={"smtp_port": port})

        with pytest.raises(MailServerUnavailableError, match="SMTPConnectError"):
            await SmtpMailer(smtp_settings).send_email(EMAIL)


async def test_send_email_raises_when_server_never_answers(settings: Settings) -> None:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        smtp_settings = settings.model_copy(update={"smtp_port": server_socket.getsockname()[1]})

        with pytest.raises(MailServerUnavailableError, match="Timeout"):
            await SmtpMailer(smtp_settings, timeout_seconds=0.1).send_email(EMAIL)


async def test_starttls_setting_never_falls_back_to_plain_text(
    settings: Settings, sent_emails: list[Email]
) -> None:
    mailer = SmtpMailer(settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(MailServerUnavailableError):
        await mailer.send_email(EMAIL)

    assert sent_emails == []


def serialize_email(**fields: str) -> bytes:
    return build_mime_message(
        replace(EMAIL, **fields), "Benestare <no-reply@example.com>"
    ).as_bytes()


@given(strategies.lists(strategies.text("abZèàŁș€·’🔌", min_size=1, max_size=30), min_size=1))
def test_subject_with_accents_survives_folding(words: list[str]) -> None:
    subject = " ".join(words)

    content = serialize_email(subject=subject)

    assert content.isascii()
    assert message_from_bytes(content, policy=policy.default)["Subject"] == subject


@pytest.mark.parametrize(
    "name", ['Bank <bank@example.org>, "x"', "Ferri, Marco: (SRL);", "Łukasz <a@example.org>"]
)
def test_sender_name_cannot_add_an_address(name: str) -> None:
    message = message_from_bytes(serialize_email(sender_name=name), policy=policy.default)

    [address] = message["From"].addresses
    assert (address.display_name, address.addr_spec) == (name, "no-reply@example.com")


def test_one_click_unsubscribe_headers_are_not_folded_or_encoded() -> None:
    lines = serialize_email().decode().split("\r\n")

    assert f"List-Unsubscribe: <{EMAIL.unsubscribe_url}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


async def test_accented_local_part_is_delivered_with_smtputf8(
    settings: Settings, sent_emails: list[Email]
) -> None:
    await SmtpMailer(settings).send_email(replace(EMAIL, to="niccolò@example.com"))

    assert [email.to for email in sent_emails] == ["niccolò@example.com"]
