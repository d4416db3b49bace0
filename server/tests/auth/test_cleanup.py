from datetime import timedelta

import pytest
from httpx import AsyncClient
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.models.rate_limit_hit import RateLimitHit
from app.models.sign_in import SessionToken, SignInCode
from app.sign_in.cleanup import delete_expired_rows
from tests.auth.sign_in import post_code_request
from tests.support.clock import advance_clock
from tests.support.database import count_rows


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=10), 0),
        (RateLimitHit, timedelta(hours=23), 1),
        (RateLimitHit, timedelta(hours=24), 0),
        (SessionToken, timedelta(days=179), 1),
        (SessionToken, timedelta(days=180), 0),
    ],
)
async def test_cleanup_deletes_only_expired_rows(
    provider_client: AsyncClient,
    session_factory: SessionFactory,
    session: AsyncSession,
    model: type[SQLModel],
    age: timedelta,
    expected_row_count: int,
) -> None:
    await post_code_request(provider_client)

    with advance_clock(seconds=age.total_seconds()):
        await delete_expired_rows(session_factory)

    assert await count_rows(session, model) == expected_row_count
