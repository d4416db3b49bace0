import pytest

from app.core.language import Language
from app.mail.builders import (
    DigestEntry,
    build_digest_email,
    build_invite_email,
    build_sign_in_code_email,
)
from app.mail.mailer import Email

ADDRESS = "giulia@example.com"
MARKUP = "<b>R&D</b> {code} {{ 7 * 7 }}"
ESCAPED_MARKUP = "&lt;b&gt;R&amp;D&lt;/b&gt; {code} {{ 7 * 7 }}"


def build_invite(**overrides: str | None) -> Email:
    defaults = {
        "to": ADDRESS,
        "language": "en",
        "provider_name": "Marco",
        "project_name": "Via Roma",
        "app_download_url": None,
    }
    return build_invite_email(**defaults | overrides)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "048291 is your Benestare code"), ("it", "048291 è il tuo codice Benestare")],
)
def test_sign_in_code_subject_is_translated(language: Language, expected_subject: str) -> None:
    email = build_sign_in_code_email(to=ADDRESS, language=language, code="048291", ttl_minutes=10)

    assert email.subject == expected_subject


@pytest.mark.parametrize("expected_text", ["048291", "expires in 10 minutes"])
def test_sign_in_code_email_states_code_and_expiry_in_both_parts(expected_text: str) -> None:
    email = build_sign_in_code_email(to=ADDRESS, language="en", code="048291", ttl_minutes=10)

    assert expected_text in email.text
    assert expected_text in email.html


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Marco invited you to Via Roma on Benestare"),
        ("it", "Marco ti invita al progetto Via Roma su Benestare"),
    ],
)
def test_invite_subject_is_translated(language: Language, expected_subject: str) -> None:
    assert build_invite(language=language).subject == expected_subject


def test_invite_links_to_app_download_url() -> None:
    email = build_invite(app_download_url="https://example.com/app")

    assert "Get the app: https://example.com/app" in email.text
    assert 'href="https://example.com/app"' in email.html


def test_invite_has_no_link_without_app_download_url() -> None:
    email = build_invite(app_download_url=None)

    assert "Get the app" not in email.text
    assert "href=" not in email.html


@pytest.mark.parametrize(
    "email",
    [
        build_invite(provider_name=MARKUP),
        build_invite(project_name=MARKUP),
        build_digest_email(to=ADDRESS, language="en", entries=[DigestEntry(MARKUP, "Flat", None)]),
        build_digest_email(to=ADDRESS, language="en", entries=[DigestEntry("Job", MARKUP, None)]),
        build_digest_email(to=ADDRESS, language="en", entries=[DigestEntry("Job", "Flat", MARKUP)]),
    ],
    ids=["provider_name", "project_name", "entry_title", "entry_project_name", "entry_quote"],
)
def test_user_text_is_escaped_in_html_and_unchanged_in_plain_text(email: Email) -> None:
    assert MARKUP in email.text
    assert ESCAPED_MARKUP in email.html
    assert "<b>" not in email.html


@pytest.mark.parametrize(
    ("language", "entry_count", "expected_subject"),
    [
        ("en", 1, "New job: Dimmer"),
        ("en", 3, "3 updates on Benestare"),
        ("it", 3, "3 novità su Benestare"),
    ],
)
def test_digest_subject_is_the_only_title_or_a_count(
    language: Language, entry_count: int, expected_subject: str
) -> None:
    entries = [DigestEntry("New job: Dimmer", "Via Roma", None)] * entry_count

    email = build_digest_email(to=ADDRESS, language=language, entries=entries)

    assert email.subject == expected_subject
