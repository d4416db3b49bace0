"""The rate limits on sign-in codes."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.rate_limits.service import RateLimit, consume_rate_limit

SHORT_WINDOW = timedelta(minutes=15)
CODES_PER_ADDRESS = RateLimit("codes_per_address", max_count=5, window=SHORT_WINDOW)
DAILY_CODES_PER_ADDRESS = RateLimit(
    "daily_codes_per_address", max_count=20, window=timedelta(days=1)
)


async def consume_sign_in_limits(
    session: AsyncSession, settings: Settings, client_ip: str, email: str
) -> list[UUID]:
    """Count one code toward every limit, and return the ids of the address's hits.

    Raises `rate_limited` when any limit is reached.
    """
    codes_per_ip = RateLimit("codes_per_ip", settings.sign_in_code_limit_per_ip, SHORT_WINDOW)
    # The longest window comes first, so that Retry-After names the longest wait.
    address_hit_ids = [
        await consume_rate_limit(session, settings, DAILY_CODES_PER_ADDRESS, key=email),
        await consume_rate_limit(session, settings, CODES_PER_ADDRESS, key=email),
    ]
    await consume_rate_limit(session, settings, codes_per_ip, key=client_ip)
    return address_hit_ids
