"""Renders an email's plain-text and HTML parts from the two templates of one name."""

from app.core.language import Language
from app.mail.logo import LOGO_CONTENT_ID
from app.mail.mailer import Email
from app.mail.templating import create_environment, load_text_catalogs
from app.models.user import User

EMAIL_TEXTS = load_text_catalogs("app.mail")

_TEMPLATES = create_environment("app.mail")


def render_email(
    template_name: str,
    *,
    to: str,
    language: Language,
    subject: str,
    heading: str,
    provider: User | None = None,
    unsubscribe_url: str | None = None,
    **variables: object,
) -> Email:
    """An email on behalf of `provider` has that name as its sender, and shows the phone number."""
    context = {
        "to": to,
        "language": language,
        "subject": subject,
        "heading": heading,
        "provider": provider,
        "unsubscribe_url": unsubscribe_url,
        "text": EMAIL_TEXTS[language],
        "logo_content_id": LOGO_CONTENT_ID,
        **variables,
    }
    return Email(
        to=to,
        subject=subject,
        text=_TEMPLATES.get_template(f"{template_name}.txt").render(context),
        html=_TEMPLATES.get_template(f"{template_name}.html").render(context),
        sender_name=None if provider is None else f"{provider.display_name} via Benestare",
        unsubscribe_url=unsubscribe_url,
    )
