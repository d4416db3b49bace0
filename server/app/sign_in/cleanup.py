"""The scheduled removal of expired sign-in data."""

from sqlalchemy import Delete, SQLColumnExpression
from sqlmodel import col, delete, select

from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.models.rate_limit_hit import RateLimitHit
from app.models.sign_in import SessionToken, SignInCode


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    """Delete expired sign-in codes, session tokens and rate limit hits."""
    async with session_factory.begin() as session:
        await session.exec(_build_delete_statement(SignInCode, col(SignInCode.email)))
        await session.exec(_build_delete_statement(SessionToken, col(SessionToken.id)))
        await session.exec(_build_delete_statement(RateLimitHit, col(RateLimitHit.id)))


def _build_delete_statement(
    model: type[SignInCode | SessionToken | RateLimitHit], primary_key: SQLColumnExpression[object]
) -> Delete:
    # Every worker runs this task; SKIP LOCKED keeps them from waiting for each other.
    expired_keys = (
        select(primary_key)
        .where(model.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    return delete(model).where(primary_key.in_(expired_keys))
