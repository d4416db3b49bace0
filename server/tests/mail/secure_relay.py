"""A loopback SMTP server that requires STARTTLS and a login, and has no SMTPUTF8."""

import asyncio
import ssl
from collections.abc import Iterator
from contextlib import contextmanager

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from app.mail.mailer import Email
from dev.smtp_catcher import LOOPBACK_HOST, parse_envelope
from tests.support.network import find_free_port

USERNAME = "benestare"
PASSWORD = "relay-password"
OK_REPLY = "250 OK"


class SecureRelay:
    """A test assigns the replies. aiosmtpd looks the handlers up by their upper-case names."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.emails: list[Email] = []
        self.login_count = 0
        self.password = PASSWORD
        self.rcpt_reply = OK_REPLY
        self.data_reply = OK_REPLY
        self.data_delay_seconds = 0.0
        self.disconnects_at_quit = False

    def check_login(
        self,
        _server: SMTP,
        _session: Session,
        _envelope: Envelope,
        _mechanism: str,
        login: LoginPassword,
    ) -> AuthResult:
        self.login_count += 1
        is_valid = (login.login.decode(), login.password.decode()) == (USERNAME, self.password)
        return AuthResult(success=is_valid, handled=False)

    async def handle_RCPT(  # noqa: N802
        self,
        _server: SMTP,
        _session: Session,
        envelope: Envelope,
        address: str,
        _options: list[str],
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.rcpt_reply

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.data_reply == OK_REPLY:
            self.emails.append(parse_envelope(envelope))
        await asyncio.sleep(self.data_delay_seconds)
        return self.data_reply

    async def handle_QUIT(self, server: SMTP, _session: Session, _envelope: Envelope) -> str:  # noqa: N802
        if self.disconnects_at_quit:
            server.transport.abort()
        return "221 Bye"


@contextmanager
def run_secure_relay(authority: trustme.CA) -> Iterator[SecureRelay]:
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    relay = SecureRelay()
    controller = Controller(
        relay,
        hostname=LOOPBACK_HOST,
        port=relay.port,
        server_hostname="localhost",
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=relay.check_login,
        enable_SMTPUTF8=False,
    )
    controller.start()
    try:
        yield relay
    finally:
        controller.stop()
