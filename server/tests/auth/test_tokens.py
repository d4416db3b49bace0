from uuid import uuid4

import jwt
import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.models.notification import Device
from app.models.user import User
from tests.support.app_fixtures import build_client
from tests.support.assertions import assert_error
from tests.support.clock import advance_clock
from tests.support.database import count_rows
from tests.support.factories import create_token


@pytest.fixture
async def token(session: AsyncSession, settings: Settings, provider: User) -> str:
    return await create_token(session, settings, provider)


def read_claims(token: str) -> dict[str, object]:
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims: dict[str, object], secret: str) -> str:
    return jwt.encode(claims, jwt.Key.from_secret(secret, "HS256"), "HS256")


async def assert_token_rejected(app: FastAPI, token: str) -> None:
    assert_error(await build_client(app, token).get("/me"), 401, "unauthenticated")


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (180, 401)])
async def test_token_expires_after_180_days(
    provider_client: AsyncClient, age_days: int, expected_status: int
) -> None:
    with advance_clock(days=age_days):
        response = await provider_client.get("/me")

    assert response.status_code == expected_status


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
async def test_malformed_authorization_header_is_rejected(
    anonymous_client: AsyncClient, authorization: str
) -> None:
    response = await anonymous_client.get("/me", headers={"Authorization": authorization})

    assert_error(response, 401, "unauthenticated")


async def test_token_signed_with_another_secret_is_rejected(app: FastAPI, token: str) -> None:
    await assert_token_rejected(app, sign_claims(read_claims(token), secret="x" * 32))


async def test_unsigned_token_is_rejected(app: FastAPI, token: str) -> None:
    await assert_token_rejected(app, jwt.encode(read_claims(token), None, "none"))


async def test_token_with_replaced_payload_is_rejected(
    app: FastAPI, session: AsyncSession, settings: Settings, non_member: User, token: str
) -> None:
    _, owner_payload, _ = token.split(".")
    header, _, signature = (await create_token(session, settings, non_member)).split(".")

    await assert_token_rejected(app, f"{header}.{owner_payload}.{signature}")


async def test_token_without_stored_row_is_rejected(
    app: FastAPI, settings: Settings, token: str
) -> None:
    claims = read_claims(token) | {"jti": str(uuid4())}

    await assert_token_rejected(app, sign_claims(claims, settings.jwt_secret.get_secret_value()))


async def test_logout_revokes_token(app: FastAPI, token: str) -> None:
    await build_client(app, token).post("/auth/logout")

    await assert_token_rejected(app, token)


async def test_logout_keeps_other_tokens_of_the_user(
    app: FastAPI, provider_client: AsyncClient, token: str
) -> None:
    await build_client(app, token).post("/auth/logout")

    assert (await provider_client.get("/me")).status_code == 200


async def test_logout_deletes_device(provider_client: AsyncClient, session: AsyncSession) -> None:
    device = {"pushToken": str(uuid4()), "platform": "ios"}
    (await provider_client.put("/me/device", json=device)).raise_for_status()

    await provider_client.post("/auth/logout")

    assert await count_rows(session, Device) == 0
