import re

import pytest

from app.core.language import Language
from app.mail.builders import (
    build_invite_email,
    build_sign_in_code_email,
)
from app.mail.mailer import Email
from app.mail.rendering import EMAIL_TEXTS
from app.mail.templating import TextCatalog
from app.models.user import User
from app.portal.rendering import PORTAL_TEXTS

ADDRESS = "giulia@example.com"
MARKUP = "<b>R&D</b> {code} {{ 7 * 7 }}"
ESCAPED_MARKUP = "&lt;b&gt;R&amp;D&lt;/b&gt; {code} {{ 7 * 7 }}"


def build_invite(**overrides: object) -> Email:
    defaults = {
        "to": ADDRESS,
        "language": "en",
        "provider": User(display_name="Marco"),
        "invite_url": "https://example.com/invite",
        "can_approve": True,
        "has_pending_request": False,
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


def test_invite_has_no_app_link_without_app_download_url() -> None:
    email = build_invite(app_download_url=None)

    assert "Get the app" not in email.text
    assert "Get the app" not in email.html


@pytest.mark.parametrize(
    "email",
    [
        build_invite(provider=User(display_name=MARKUP)),
        build_invite(project_name=MARKUP),
    ],
    ids=["provider_name", "project_name"],
)
def test_user_text_is_escaped_in_html_and_unchanged_in_plain_text(email: Email) -> None:
    assert MARKUP in email.text
    assert ESCAPED_MARKUP in email.html
    assert "<b>" not in email.html


@pytest.mark.parametrize("can_approve", [True, False])
@pytest.mark.parametrize("sentence", ["choose which can be invoiced", "waiting for your answer"])
def test_invite_mentions_answering_only_with_can_approve(can_approve: bool, sentence: str) -> None:
    email = build_invite(can_approve=can_approve, has_pending_request=True)

    assert (sentence in email.text) is can_approve


def list_placeholders(catalog: TextCatalog) -> dict[str, set[str]]:
    return {
        f"{section_name}.{key}": set(re.findall(r"{(\w+)}", template))
        for section_name, section in catalog.items()
        for key, template in section.items()
    }


@pytest.mark.parametrize("catalogs", [EMAIL_TEXTS, PORTAL_TEXTS], ids=["email", "portal"])
def test_languages_have_same_keys_and_placeholders(catalogs: dict[Language, TextCatalog]) -> None:
    assert list_placeholders(catalogs["it"]) == list_placeholders(catalogs["en"])
