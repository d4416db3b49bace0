"""Sliding-window rate limits, kept in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import acquire_advisory_lock
from app.core.errors import RateLimitError
from app.core.hashing import compute_keyed_hash
from app.models.rate_limit_hit import RateLimitHit


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def consume_rate_limit(
    session: AsyncSession, settings: Settings, limit: RateLimit, key: str
) -> UUID:
    """Count one call for `key` and return the hit's id. Raises `rate_limited` at the limit."""
    key_hash = compute_keyed_hash(settings, limit.name, key)
    # The lock lasts until commit, so concurrent calls for one key are counted one at a time.
    await acquire_advisory_lock(session, key_hash)

    now = get_current_time()
    statement = select(func.count(), func.min(col(RateLimitHit.expires_at))).where(
        RateLimitHit.key_hash == key_hash, RateLimitHit.expires_at > now
    )
    hit_count, earliest_expiry = (await session.exec(statement)).one()
    if hit_count >= limit.max_count:
        raise RateLimitError(
            f"Rate limit {limit.name} allows max_count={limit.max_count} "
            f"in window_seconds={limit.window.total_seconds():.0f}",
            retry_after_seconds=math.ceil((earliest_expiry - now).total_seconds()),
        )
    hit = RateLimitHit(key_hash=key_hash, expires_at=now + limit.window)
    session.add(hit)
    return hit.id


async def delete_rate_limit_hits(session: AsyncSession, hit_ids: list[UUID]) -> None:
    await session.exec(delete(RateLimitHit).where(col(RateLimitHit.id).in_(hit_ids)))
