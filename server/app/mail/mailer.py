"""The interface through which the server sends email."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The mail server did not accept an email."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Return once the mail server has accepted `email`. Raises MailDeliveryError."""
