"""Sign-in, invites and queued emails through a relay that requires STARTTLS and a login."""

from collections.abc import Iterator

import pytest
import trustme
from fastapi import FastAPI
from httpx import AsyncClient
from pydantic import SecretStr

from app.core.config import Settings
from app.mail.smtp import SmtpMailer
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import EMAIL, post_code_request, sign_in
from tests.mail.secure_relay import OK_REPLY, PASSWORD, USERNAME, SecureRelay, run_secure_relay
from tests.members.factories import post_invite
from tests.notifications.events import ProjectEvents
from tests.notifications.fixtures import EMAIL_DELAY_SECONDS, EmailTask
from tests.support.assertions import assert_error, assert_invalid_field

NO_SUCH_USER_REPLY = "550 5.1.1 No such user"
RETRY_TIME_SECONDS = EMAIL_DELAY_SECONDS + 59


@pytest.fixture
def relay(monkeypatch: pytest.MonkeyPatch) -> Iterator[SecureRelay]:
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path, run_secure_relay(authority) as relay:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield relay


@pytest.fixture
def relay_settings(settings: Settings, relay: SecureRelay) -> Settings:
    return settings.model_copy(
        update={
            "smtp_port": relay.port,
            "smtp_security": "starttls",
            "smtp_username": USERNAME,
            "smtp_password": SecretStr(PASSWORD),
        }
    )


@pytest.fixture(autouse=True)
def relay_mailer(app: FastAPI, relay_settings: Settings) -> SmtpMailer:
    app.state.mailer = SmtpMailer(relay_settings)
    return app.state.mailer


async def test_code_stays_valid_when_relay_disconnects_at_quit(
    anonymous_client: AsyncClient, relay: SecureRelay
) -> None:
    relay.disconnects_at_quit = True

    response = await sign_in(anonymous_client, relay.emails)

    assert response.status_code == 200


async def test_untrusted_certificate_gets_no_login(
    anonymous_client: AsyncClient, relay: SecureRelay, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.delenv("SSL_CERT_FILE")

    response = await post_code_request(anonymous_client)

    assert_error(response, 503, "mail_unavailable")
    assert relay.login_count == 0


async def test_refused_recipient_is_field_error_at_sign_in(
    anonymous_client: AsyncClient, relay: SecureRelay
) -> None:
    relay.rcpt_reply = NO_SUCH_USER_REPLY

    assert_invalid_field(await post_code_request(anonymous_client), "email")


async def test_accented_domain_is_delivered_without_smtputf8(
    anonymous_client: AsyncClient, relay: SecureRelay
) -> None:
    await post_code_request(anonymous_client, "anna@caffè.example.com")

    assert [email.to for email in relay.emails] == ["anna@xn--caff-8oa.example.com"]


async def test_accented_local_part_is_field_error_without_smtputf8(
    anonymous_client: AsyncClient,
) -> None:
    assert_invalid_field(await post_code_request(anonymous_client, "niccolò@example.com"), "email")


@pytest.mark.parametrize(
    ("rcpt_reply", "expected_failure"),
    [(NO_SUCH_USER_REPLY, "recipient_refused"), ("451 4.3.0 Try later", "mail_unavailable")],
)
async def test_failed_invite_has_its_cause(
    provider_client: AsyncClient,
    project: Project,
    relay: SecureRelay,
    rcpt_reply: str,
    expected_failure: str,
) -> None:
    relay.rcpt_reply = rcpt_reply

    member = (await post_invite(provider_client, project, EMAIL)).json()

    assert (member["inviteFailed"], member["inviteFailure"]) == (True, expected_failure)


async def test_refused_recipient_is_not_retried(
    email_task: EmailTask, events: ProjectEvents, relay: SecureRelay, relay_mailer: SmtpMailer
) -> None:
    relay.rcpt_reply = NO_SUCH_USER_REPLY
    await events.create_job()
    await email_task.run_with_mailer(relay_mailer)

    await email_task.run_with_mailer(relay_mailer, RETRY_TIME_SECONDS)

    assert relay.login_count == 1


async def test_refusal_is_logged_without_address(
    email_task: EmailTask,
    events: ProjectEvents,
    customer: User,
    relay: SecureRelay,
    relay_mailer: SmtpMailer,
    caplog: pytest.LogCaptureFixture,
) -> None:
    relay.rcpt_reply = f"550 5.1.1 <{customer.email}> is unknown"
    await events.create_job()

    await email_task.run_with_mailer(relay_mailer)

    assert "reply_code=550" in caplog.text
    assert customer.email not in caplog.text


@pytest.mark.parametrize(
    ("rcpt_reply", "data_reply"),
    [
        ("450 4.2.0 Greylisted", OK_REPLY),
        ("553 5.7.1 Sender address rejected", OK_REPLY),
        ("530 5.7.0 Authentication required", OK_REPLY),
        (OK_REPLY, "451 4.3.0 Try later"),
        (OK_REPLY, "550 5.4.5 Daily quota exceeded"),
    ],
)
async def test_other_failure_is_retried_within_a_minute(
    email_task: EmailTask,
    events: ProjectEvents,
    relay: SecureRelay,
    relay_mailer: SmtpMailer,
    rcpt_reply: str,
    data_reply: str,
) -> None:
    relay.rcpt_reply, relay.data_reply = rcpt_reply, data_reply
    await events.create_job()
    await email_task.run_with_mailer(relay_mailer)
    relay.rcpt_reply, relay.data_reply = OK_REPLY, OK_REPLY

    await email_task.run_with_mailer(relay_mailer, RETRY_TIME_SECONDS)

    assert (relay.login_count, len(relay.emails)) == (2, 1)


@pytest.mark.usefixtures("second_customer_client")
async def test_run_ends_at_first_failed_login(
    email_task: EmailTask, events: ProjectEvents, relay: SecureRelay, relay_mailer: SmtpMailer
) -> None:
    relay.password = "rotated-password"
    await events.create_job()

    await email_task.run_with_mailer(relay_mailer)

    # Only the recipient who was tried has to wait for a retry.
    assert len(await email_task.collect_emails()) == 1


async def test_data_acknowledged_after_command_timeout_is_sent_once(
    email_task: EmailTask, events: ProjectEvents, relay: SecureRelay, relay_settings: Settings
) -> None:
    mailer = SmtpMailer(relay_settings, timeout_seconds=3)
    relay.data_delay_seconds = 3.3
    await events.create_job()
    await email_task.run_with_mailer(mailer)

    await email_task.run_with_mailer(mailer, RETRY_TIME_SECONDS)

    assert len(relay.emails) == 1


@pytest.mark.usefixtures("second_customer_client")
async def test_run_ends_when_relay_closes_its_service(
    email_task: EmailTask, events: ProjectEvents, relay: SecureRelay, relay_mailer: SmtpMailer
) -> None:
    relay.rcpt_reply = "421 4.3.2 Shutting down"
    await events.create_job()

    await email_task.run_with_mailer(relay_mailer)

    assert relay.login_count == 1
