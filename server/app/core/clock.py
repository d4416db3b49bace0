"""The server's source of time. Timestamps come from here, never from SQL `now()`."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
