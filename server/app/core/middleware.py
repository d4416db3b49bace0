"""ASGI middleware that applies to every request."""

import secrets

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.logs import current_request_id

REQUEST_ID_BYTES = 8


def build_default_headers() -> dict[str, str]:
    # Without no-store, a phone's HTTP cache keeps a user's data after sign-out.
    return {"Cache-Control": "no-store", "X-Request-ID": current_request_id.get()}


class RequestContextMiddleware:
    """Gives a request the id that its log lines carry, and its response the default headers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            # Never reset: each request has its own task, in which uvicorn logs its exception.
            current_request_id.set(secrets.token_hex(REQUEST_ID_BYTES))

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in build_default_headers().items():
                    headers.setdefault(name, value)
            await send(message)

        await self._app(scope, receive, send_with_headers)
