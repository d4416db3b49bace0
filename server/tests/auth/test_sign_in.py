import asyncio
from unittest.mock import Mock

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.mail.mailer import Email
from app.models.sign_in import SignInCode
from app.models.user import User
from app.sign_in.service import hash_code
from tests.auth.sign_in import (
    EMAIL,
    INCORRECT_CODE,
    extract_code,
    post_code_request,
    request_code,
    sign_in,
    verify_code,
)
from tests.notifications.fakes import RecordingMailer
from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.clock import advance_clock
from tests.support.database import count_rows
from tests.support.factories import create_user


@pytest.fixture
async def code(anonymous_client: AsyncClient, sent_emails: list[Email]) -> str:
    return await request_code(anonymous_client, sent_emails)


async def test_code_request_emails_normalized_address(
    anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    response = await post_code_request(anonymous_client, " Mario.Rossi@Example.com ")

    assert response.status_code == 204
    assert [email.to for email in sent_emails] == ["mario.rossi@example.com"]


async def test_code_request_response_is_identical_for_existing_and_unknown_account(
    anonymous_client: AsyncClient, provider: User
) -> None:
    existing = await post_code_request(anonymous_client, provider.email)
    unknown = await post_code_request(anonymous_client, EMAIL)

    assert existing.status_code == unknown.status_code
    assert (set(existing.headers), existing.content) == (set(unknown.headers), unknown.content)


async def test_code_request_creates_no_account(
    anonymous_client: AsyncClient, session: AsyncSession
) -> None:
    await post_code_request(anonymous_client)

    assert await count_rows(session, User) == 0


async def test_code_request_stores_keyed_hash(
    session: AsyncSession, settings: Settings, code: str
) -> None:
    stored_code = await session.get_one(SignInCode, EMAIL)

    assert stored_code.code_hash == hash_code(settings, EMAIL, code)
    assert code not in stored_code.model_dump().values()


async def test_code_request_returns_422_for_invalid_address(anonymous_client: AsyncClient) -> None:
    assert_invalid_field(await post_code_request(anonymous_client, "mario@"), "email")


@pytest.mark.parametrize(
    "email",
    ["o'neil+work@example.com", "niccolò@example.com", "mario@caffè.example.com"],
)
async def test_unusual_valid_address_signs_in(
    anonymous_client: AsyncClient, sent_emails: list[Email], email: str
) -> None:
    response = await sign_in(anonymous_client, sent_emails, email)

    assert response.json()["user"]["email"] == email


@pytest.mark.usefixtures("unavailable_smtp")
async def test_code_request_returns_503_when_smtp_fails(anonymous_client: AsyncClient) -> None:
    assert_error(await post_code_request(anonymous_client), 503, "mail_unavailable")


async def test_verify_returns_token_of_the_user(anonymous_client: AsyncClient, code: str) -> None:
    body = (await verify_code(anonymous_client, code)).json()

    headers = {"Authorization": f"Bearer {body['token']}"}
    assert (await anonymous_client.get("/me", headers=headers)).json() == body["user"]


async def test_verify_creates_incomplete_profile_named_after_address(
    anonymous_client: AsyncClient, code: str
) -> None:
    user = (await verify_code(anonymous_client, code)).json()["user"]

    assert (user["displayName"], user["isProfileComplete"]) == ("mario.rossi", False)


async def test_verify_truncates_initial_display_name(
    anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    response = await sign_in(anonymous_client, sent_emails, f"{'a' * 64}@example.com")

    assert response.json()["user"]["displayName"] == "a" * 60


async def test_new_account_takes_language_of_code_request(
    anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    response = await sign_in(anonymous_client, sent_emails, language="it")

    assert response.json()["user"]["language"] == "it"


async def test_existing_account_keeps_its_language(
    anonymous_client: AsyncClient, sent_emails: list[Email], provider: User
) -> None:
    response = await sign_in(anonymous_client, sent_emails, provider.email, language="it")

    assert response.json()["user"]["language"] == "en"


async def test_verify_finds_account_ignoring_case_and_whitespace(
    anonymous_client: AsyncClient, sent_emails: list[Email], provider: User
) -> None:
    response = await sign_in(anonymous_client, sent_emails, f" {provider.email.upper()} ")

    assert response.json()["user"]["id"] == str(provider.id)


async def test_verify_accepts_code_with_spaces(anonymous_client: AsyncClient, code: str) -> None:
    response = await verify_code(anonymous_client, f" {code[:3]} {code[3:]} ")

    assert response.status_code == 200


@pytest.mark.usefixtures("code")
async def test_verify_rejects_incorrect_code(anonymous_client: AsyncClient) -> None:
    assert_error(await verify_code(anonymous_client, INCORRECT_CODE), 401, "invalid_code")


async def test_verify_rejects_code_of_another_address(
    anonymous_client: AsyncClient, code: str
) -> None:
    response = await verify_code(anonymous_client, code, "other@example.com")

    assert_error(response, 401, "invalid_code")


async def test_verify_rejects_used_code(anonymous_client: AsyncClient, code: str) -> None:
    await verify_code(anonymous_client, code)

    assert_error(await verify_code(anonymous_client, code), 401, "invalid_code")


async def test_verify_accepts_one_of_concurrent_uses(
    anonymous_client: AsyncClient, code: str
) -> None:
    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_verify_rejects_code_replaced_by_newer_one(
    anonymous_client: AsyncClient, code: str
) -> None:
    await post_code_request(anonymous_client)

    assert_error(await verify_code(anonymous_client, code), 401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_10_minutes(
    anonymous_client: AsyncClient, code: str, age_minutes: int, expected_status: int
) -> None:
    with advance_clock(minutes=age_minutes):
        response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_void_after_5_concurrent_failed_attempts(
    anonymous_client: AsyncClient, code: str, failed_attempt_count: int, expected_status: int
) -> None:
    await asyncio.gather(
        *(verify_code(anonymous_client, INCORRECT_CODE) for _ in range(failed_attempt_count))
    )

    response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


@pytest.mark.usefixtures("code")
async def test_new_code_resets_failed_attempt_count(
    anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    for _ in range(5):
        await verify_code(anonymous_client, INCORRECT_CODE)

    response = await sign_in(anonymous_client, sent_emails)

    assert response.status_code == 200


async def test_failed_resend_keeps_delivered_code_valid(
    app: FastAPI, anonymous_client: AsyncClient, code: str
) -> None:
    app.state.mailer = RecordingMailer(failing_address=EMAIL)

    assert_error(await post_code_request(anonymous_client), 503, "mail_unavailable")

    assert (await verify_code(anonymous_client, code)).status_code == 200


@pytest.mark.usefixtures("code")
async def test_incorrect_code_reports_remaining_attempts(anonymous_client: AsyncClient) -> None:
    responses = [await verify_code(anonymous_client, INCORRECT_CODE) for _ in range(6)]

    assert [response.json()["remainingAttempts"] for response in responses] == [4, 3, 2, 1, 0, 0]


async def test_code_email_uses_language_of_the_account(
    anonymous_client: AsyncClient, sent_emails: list[Email], session: AsyncSession
) -> None:
    user = await create_user(session, language="it")

    await post_code_request(anonymous_client, user.email, language="en")

    assert "codice" in sent_emails[0].subject


async def test_code_works_before_the_mail_server_acknowledges_it(
    app: FastAPI, anonymous_client: AsyncClient
) -> None:
    statuses = []

    async def verify_emailed_code(email: Email) -> None:
        statuses.append((await verify_code(anonymous_client, extract_code(email))).status_code)

    app.state.mailer = Mock(send_email=verify_emailed_code)

    await post_code_request(anonymous_client)

    assert statuses == [200]
