"""A loopback SMTP server that keeps every email in memory and delivers none."""

from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from app.mail.mailer import Email

LOOPBACK_HOST = "127.0.0.1"


class SmtpCatcher:
    """Listens in its own thread for the duration of a `with` block."""

    def __init__(self, port: int, on_email: Callable[[Email], None] | None = None) -> None:
        self.port = port
        self.emails: list[Email] = []
        self._on_email = on_email
        self._controller = Controller(
            self, hostname=LOOPBACK_HOST, port=port, server_hostname="localhost"
        )

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self._controller.stop()

    # aiosmtpd looks the handler up by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = parse_envelope(envelope)
        self.emails.append(email)
        if self._on_email is not None:
            self._on_email(email)
        return "250 OK"


def print_email(email: Email) -> None:
    print(f"Email to {email.to}: {email.subject}", flush=True)


def parse_envelope(envelope: Envelope) -> Email:
    message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    unsubscribe_header = message["List-Unsubscribe"]
    return Email(
        to=envelope.rcpt_tos[0],
        subject=str(message["Subject"]),
        text=_read_body(message, subtype="plain"),
        html=_read_body(message, subtype="html"),
        sender_name=message["From"].addresses[0].display_name,
        unsubscribe_url=unsubscribe_header and unsubscribe_header.strip("<>"),
    )


def _read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=[subtype])
    if part is None:
        return ""
    return str(part.get_content()).replace("\r\n", "\n")
