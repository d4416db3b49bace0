import asyncio

from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import create_async_engine

from app.core.connection_pool import BoundedCheckoutPool
from app.core.database import build_driver_url


async def test_every_waiter_times_out_while_the_pool_is_exhausted(database_url: str) -> None:
    engine = create_async_engine(
        build_driver_url(database_url),
        poolclass=BoundedCheckoutPool,
        pool_size=1,
        max_overflow=0,
        pool_timeout=0.1,
    )

    async with engine.connect():
        waiters = [engine.connect().start() for _ in range(5)]
        results = await asyncio.gather(*waiters, return_exceptions=True)
    await engine.dispose()

    assert [type(result) for result in results] == [PoolTimeoutError] * 5
