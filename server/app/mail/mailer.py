"""The interface through which the server sends email."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str
    # Replaces the display name in MAIL_FROM.
    sender_name: str | None = None
    unsubscribe_url: str | None = None


class MailDeliveryError(Exception):
    """The mail server did not accept an email."""


class MailServerUnavailableError(MailDeliveryError):
    """The connection, the login or the sender failed, so any other email would fail too."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server refused the recipient permanently. No later attempt can succeed."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Return once the mail server has accepted `email`. Raises MailDeliveryError."""
