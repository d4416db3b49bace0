"""One builder for each email that the server sends."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from app.core.language import Language
from app.mail.logo import LOGO_CONTENT_ID
from app.mail.mailer import Email
from app.mail.texts import DIGEST_TEXTS, INVITE_TEXTS, SIGN_IN_CODE_TEXTS

_TEMPLATES = Environment(
    loader=PackageLoader("app.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class DigestEntry:
    title: str
    project_name: str
    quote: str | None


def build_sign_in_code_email(*, to: str, language: Language, code: str, ttl_minutes: int) -> Email:
    text = SIGN_IN_CODE_TEXTS[language]
    return _render_email(
        "sign_in_code",
        to=to,
        subject=text.subject.format(code=code),
        language=language,
        heading=text.heading,
        instruction=text.instruction,
        code=code,
        expiry=text.expiry.format(ttl_minutes=ttl_minutes),
        footer=text.footer,
    )


def build_invite_email(
    *,
    to: str,
    language: Language,
    provider_name: str,
    project_name: str,
    app_download_url: str | None,
) -> Email:
    text = INVITE_TEXTS[language]
    return _render_email(
        "invite",
        to=to,
        subject=text.subject.format(provider_name=provider_name, project_name=project_name),
        language=language,
        heading=text.heading.format(provider_name=provider_name),
        project_label=text.project_label,
        project_name=project_name,
        introduction=text.introduction,
        features=text.features,
        instruction=text.instruction,
        download_label=text.download_label,
        app_download_url=app_download_url,
        footer=text.footer.format(provider_name=provider_name),
    )


def build_digest_email(*, to: str, language: Language, entries: Sequence[DigestEntry]) -> Email:
    """Return the email that lists unread notifications. `entries` must not be empty."""
    text = DIGEST_TEXTS[language]
    if len(entries) == 1:
        subject = entries[0].title
        heading = text.heading_one
    else:
        subject = text.subject_many.format(count=len(entries))
        heading = text.heading_many.format(count=len(entries))
    return _render_email(
        "digest",
        to=to,
        subject=subject,
        language=language,
        heading=heading,
        entries=entries,
        instruction=text.instruction,
        footer=text.footer,
    )


def _render_email(template_name: str, *, to: str, subject: str, **variables: object) -> Email:
    context = {"to": to, "subject": subject, "logo_content_id": LOGO_CONTENT_ID, **variables}
    return Email(
        to=to,
        subject=subject,
        text=_TEMPLATES.get_template(f"{template_name}.txt").render(context),
        html=_TEMPLATES.get_template(f"{template_name}.html").render(context),
    )
