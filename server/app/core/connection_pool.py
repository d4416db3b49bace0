"""The connection pool of the database engine."""

import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.util import await_


class BoundedCheckoutPool(AsyncAdaptedQueuePool):
    """Runs at most `pool_size` checkouts at a time.

    QueuePool wakes a waiter when a connection is returned, but not when a connect fails. If all
    connects failed, its waiters would block for `pool_timeout`. A semaphore wakes them either way.
    """

    @cached_property
    def _checkout_semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_semaphore())
        try:
            return super().connect()
        finally:
            self._checkout_semaphore.release()

    async def _acquire_checkout_semaphore(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_semaphore.acquire()
        except TimeoutError as error:
            message = f"No connection became available within pool_timeout={self.timeout()}"
            raise PoolTimeoutError(message) from error
