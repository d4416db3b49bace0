"""Timestamps relative to the present, so that the demo data is recent whenever it is seeded."""

from datetime import date, datetime, timedelta

from app.core.clock import get_current_time


def get_past_time(days_ago: int, hour: int, minute: int = 0) -> datetime:
    """Return a time of day in the local time zone. `days_ago` must be at least 1."""
    past_day = get_current_time().astimezone() - timedelta(days=days_ago)
    return past_day.replace(hour=hour, minute=minute, second=0, microsecond=0)


def get_recent_time(minutes_ago: int) -> datetime:
    return get_current_time() - timedelta(minutes=minutes_ago)


def get_future_date(days_ahead: int) -> date:
    return get_current_time().astimezone().date() + timedelta(days=days_ahead)
