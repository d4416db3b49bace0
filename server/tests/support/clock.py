from datetime import timedelta

import time_machine

from app.core.clock import get_current_time


def advance_clock(**duration: float) -> time_machine.travel:
    """Return a context manager that moves the clock by the `timedelta` arguments `duration`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
