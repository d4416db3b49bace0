"""The production Mailer."""

import asyncio

import aiosmtplib

from app.core.config import Settings
from app.mail.mailer import Email, MailDeliveryError
from app.mail.mime import build_mime_message

SMTP_TIMEOUT_SECONDS = 10.0


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            # aiosmtplib's own timeout applies to each command; this one bounds the whole exchange.
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    build_mime_message(email, sender=settings.mail_from),
                    recipients=[email.to],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    timeout=self._timeout_seconds,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's own message can quote the recipient's address, which logs must not hold.
            raise MailDeliveryError(
                f"SMTP delivery failed with error_type={type(error).__name__}"
            ) from error
