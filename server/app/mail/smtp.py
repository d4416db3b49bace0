"""The production Mailer."""

import asyncio
from contextlib import closing, suppress
from email.utils import parseaddr

from aiosmtplib import SMTP, SMTPException, SMTPRecipientRefused, SMTPResponseException

from app.core.config import Settings
from app.mail.mailer import (
    Email,
    MailDeliveryError,
    MailServerUnavailableError,
    RecipientRefusedError,
)
from app.mail.mime import build_mime_message, encode_domain

SMTP_TIMEOUT_SECONDS = 10.0
# RFC 5321, section 4.5.3.2.6. Giving up earlier would send an accepted email again.
DATA_TIMEOUT_SECONDS = 600
QUIT_TIMEOUT_SECONDS = 1
MIN_PERMANENT_REPLY_CODE = 500
SERVICE_CLOSING_REPLY_CODE = 421
# Many servers report a missing login, a refused sender or a policy only in their reply to RCPT.
AUTHENTICATION_REQUIRED_REPLY_CODE = 530
SENDER_AND_POLICY_STATUS_CODES = ("5.1.7", "5.1.8", "5.7.")

SMTP_ERRORS = (SMTPException, OSError)


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        """`timeout_seconds` applies to the steps before DATA."""
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_email(self, email: Email) -> None:
        message = build_mime_message(email, sender=self._settings.mail_from)
        recipient = encode_domain(email.to)
        with closing(self._create_client()) as client:
            await self._start_transaction(client, requires_smtputf8=not recipient.isascii())
            await _transfer_message(client, recipient, message.as_bytes())
            # The server has accepted the email, so a failure from here on is no failed delivery.
            with suppress(*SMTP_ERRORS):
                await client.quit(timeout=QUIT_TIMEOUT_SECONDS)

    def _create_client(self) -> SMTP:
        settings = self._settings
        return SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=self._timeout_seconds,
        )

    async def _start_transaction(self, client: SMTP, requires_smtputf8: bool) -> None:
        """Connect, log in and name the sender."""
        _, sender_address = parseaddr(self._settings.mail_from)
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await client.connect()
                if client.is_ehlo_or_helo_needed:
                    await client.ehlo()
                if requires_smtputf8 and not client.supports_extension("smtputf8"):
                    message = (
                        "The recipient's local part is not ASCII, and the server lacks SMTPUTF8"
                    )
                    raise RecipientRefusedError(message)
                options = ["SMTPUTF8"] if requires_smtputf8 else []
                await client.mail(encode_domain(sender_address), options=options)
        except SMTP_ERRORS as error:
            raise MailServerUnavailableError(_describe_error(error)) from error


async def _transfer_message(client: SMTP, recipient: str, content: bytes) -> None:
    try:
        await client.rcpt(recipient, encoding="utf-8")
        await client.data(content, timeout=DATA_TIMEOUT_SECONDS)
    except SMTP_ERRORS as error:
        if _is_permanent_recipient_refusal(error):
            raise RecipientRefusedError(_describe_error(error)) from error
        if isinstance(error, SMTPResponseException) and error.code == SERVICE_CLOSING_REPLY_CODE:
            raise MailServerUnavailableError(_describe_error(error)) from error
        raise MailDeliveryError(_describe_error(error)) from error


def _is_permanent_recipient_refusal(error: Exception) -> bool:
    return (
        isinstance(error, SMTPRecipientRefused)
        and error.code >= MIN_PERMANENT_REPLY_CODE
        and error.code != AUTHENTICATION_REQUIRED_REPLY_CODE
        and not error.message.startswith(SENDER_AND_POLICY_STATUS_CODES)
    )


def _describe_error(error: Exception) -> str:
    """Leave out the error's own message: it can quote the recipient, which logs must not hold."""
    reply_code = error.code if isinstance(error, SMTPResponseException) else None
    return f"SMTP delivery failed with error_type={type(error).__name__}, {reply_code=}"
