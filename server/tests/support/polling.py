import asyncio
from collections.abc import Awaitable, Callable

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition: Callable[[], Awaitable[bool]], timeout_seconds: float = 30) -> None:
    """Poll `condition` until it is true. Raises TimeoutError after `timeout_seconds`."""
    async with asyncio.timeout(timeout_seconds):
        while not await condition():  # noqa: ASYNC110 (the polled state has no event to await)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
