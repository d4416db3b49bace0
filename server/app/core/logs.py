"""Logging. No log line may hold a sign-in code, a token or users' text."""

import logging


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(_remove_query_string)


def _remove_query_string(record: logging.LogRecord) -> bool:
    """Keep search text out of the access log, whose arguments include the request's URL."""
    record.args = tuple(
        argument.partition("?")[0] if isinstance(argument, str) else argument
        for argument in record.args or ()
    )
    return True
