"""Logging. No log line may hold a sign-in code, a token or users' text."""

import logging
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S%z"

current_request_id = ContextVar("current_request_id", default="-")


def configure_logging() -> None:
    logging.basicConfig()
    for logger_name in ("root", "uvicorn", "uvicorn.access"):
        for handler in logging.getLogger(logger_name).handlers:
            handler.addFilter(_add_request_id)
            handler.setFormatter(logging.Formatter(LOG_FORMAT, TIME_FORMAT))
    # uvicorn.error logs the URL of a WebSocket handshake.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(_remove_query_string)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def _remove_query_string(record: logging.LogRecord) -> bool:
    """A query string can hold search text or the token of an emailed link."""
    record.args = tuple(
        argument.partition("?")[0] if isinstance(argument, str) else argument
        for argument in record.args or ()
    )
    return True
