from unittest.mock import Mock

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from app.core.config import Settings
from app.mail.mailer import Email, MailDeliveryError
from app.mail.smtp import SmtpMailer
from tests.auth.sign_in import INCORRECT_CODE, post_code_request, request_code, verify_code
from tests.support.assertions import assert_error
from tests.support.clock import advance_clock


async def request_codes(client: AsyncClient, count: int) -> None:
    for _ in range(count):
        (await post_code_request(client)).raise_for_status()


@pytest.fixture
async def exhausted_ip_limit(anonymous_client: AsyncClient) -> None:
    for index in range(30):
        (await post_code_request(anonymous_client, f"{index}@example.com")).raise_for_status()


async def test_sixth_code_in_15_minutes_returns_429(anonymous_client: AsyncClient) -> None:
    await request_codes(anonymous_client, 5)

    with advance_clock(minutes=5):
        response = await post_code_request(anonymous_client)

    assert_error(response, 429, "rate_limited")
    assert 9 * 60 < int(response.headers["Retry-After"]) <= 10 * 60


async def test_address_limit_ends_after_15_minutes(anonymous_client: AsyncClient) -> None:
    await request_codes(anonymous_client, 5)

    with advance_clock(minutes=15):
        response = await post_code_request(anonymous_client)

    assert response.status_code == 204


async def test_address_limit_does_not_affect_other_addresses(anonymous_client: AsyncClient) -> None:
    await request_codes(anonymous_client, 5)

    response = await post_code_request(anonymous_client, "other@example.com")

    assert response.status_code == 204


async def test_refused_request_keeps_newest_code_valid(
    anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    await request_codes(anonymous_client, 4)
    code = await request_code(anonymous_client, sent_emails)

    await post_code_request(anonymous_client)

    assert (await verify_code(anonymous_client, code)).status_code == 200


async def test_21st_code_in_a_day_returns_429(anonymous_client: AsyncClient) -> None:
    for hours in range(4):
        with advance_clock(hours=hours):
            await request_codes(anonymous_client, 5)

    with advance_clock(hours=23):
        response = await post_code_request(anonymous_client)

    assert_error(response, 429, "rate_limited")
    assert 59 * 60 < int(response.headers["Retry-After"]) <= 60 * 60


@pytest.mark.usefixtures("exhausted_ip_limit")
async def test_31st_code_from_one_ip_returns_429(anonymous_client: AsyncClient) -> None:
    assert_error(await post_code_request(anonymous_client), 429, "rate_limited")


@pytest.mark.usefixtures("exhausted_ip_limit")
async def test_ip_limit_does_not_affect_other_ips(app: FastAPI) -> None:
    transport = ASGITransport(app, client=("127.0.0.2", 50000))
    client = AsyncClient(transport=transport, base_url="http://testserver")

    response = await post_code_request(client)

    assert response.status_code == 204


@pytest.mark.usefixtures("unavailable_smtp")
async def test_failed_sends_do_not_count_toward_address_limit(
    app: FastAPI, settings: Settings, anonymous_client: AsyncClient
) -> None:
    for _ in range(5):
        assert_error(await post_code_request(anonymous_client), 503, "mail_unavailable")
    app.state.mailer = SmtpMailer(settings)

    response = await post_code_request(anonymous_client)

    assert response.status_code == 204


@pytest.mark.usefixtures("unavailable_smtp")
async def test_failed_sends_count_toward_ip_limit(anonymous_client: AsyncClient) -> None:
    for _ in range(30):
        assert_error(await post_code_request(anonymous_client), 503, "mail_unavailable")

    assert_error(await post_code_request(anonymous_client), 429, "rate_limited")


async def test_unsent_code_counts_if_it_was_guessed_at(
    app: FastAPI, anonymous_client: AsyncClient
) -> None:
    async def guess_code_and_fail(_email: Email) -> None:
        await verify_code(anonymous_client, INCORRECT_CODE)
        raise MailDeliveryError

    app.state.mailer = Mock(send_email=guess_code_and_fail)

    responses = [await post_code_request(anonymous_client) for _ in range(6)]

    assert [response.status_code for response in responses] == [503] * 5 + [429]
