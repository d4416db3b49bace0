"""A loopback-only web page that shows the emails of an SmtpCatcher."""

from base64 import b64encode
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict
from socket import create_server
from threading import Thread

import uvicorn
from fastapi import FastAPI, HTTPException
from fastapi.middleware.trustedhost import TrustedHostMiddleware
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from app.mail.logo import LOGO_CONTENT_ID, LOGO_PNG
from dev.smtp_catcher import LOOPBACK_HOST, SmtpCatcher

MAX_DISPLAYED_EMAILS = 50
LOGO_URL = f"data:image/png;base64,{b64encode(LOGO_PNG).decode()}"

_TEMPLATES = Environment(loader=PackageLoader("dev"), autoescape=True)


def create_inbox_app(catcher: SmtpCatcher) -> FastAPI:
    inbox_app = FastAPI(openapi_url=None)
    # The emails hold sign-in codes, so a page on another host must not read them by DNS rebinding.
    inbox_app.add_middleware(TrustedHostMiddleware, allowed_hosts=[LOOPBACK_HOST, "localhost"])

    @inbox_app.get("/messages")
    async def list_messages(to: str | None = None) -> list[dict[str, object]]:
        return [
            asdict(email) | {"index": index}
            for index, email in reversed(list(enumerate(catcher.emails)))
            if to is None or email.to == to
        ]

    @inbox_app.get("/messages/{index}/html", response_class=HTMLResponse)
    async def get_html_part(index: int) -> str:
        """Like a mail client, show the inline logo and open links in a new tab."""
        if index not in range(len(catcher.emails)):
            raise HTTPException(404, f"No email has {index=}")
        html = catcher.emails[index].html.replace(f"cid:{LOGO_CONTENT_ID}", LOGO_URL)
        return html.replace("<head>", '<head><base target="_blank">', 1)

    @inbox_app.get("/", response_class=HTMLResponse)
    async def get_inbox_page() -> str:
        return _TEMPLATES.get_template("inbox.html").render(
            emails=list(reversed(catcher.emails[-MAX_DISPLAYED_EMAILS:])),
            email_count=len(catcher.emails),
            logo_url=LOGO_URL,
        )

    return inbox_app


@contextmanager
def serve_inbox(catcher: SmtpCatcher, port: int) -> Iterator[None]:
    """Serve the inbox in its own thread. Raises OSError when `port` is in use."""
    server = uvicorn.Server(
        uvicorn.Config(create_inbox_app(catcher), log_config=None, lifespan="off")
    )
    with create_server((LOOPBACK_HOST, port)) as listening_socket:
        thread = Thread(target=server.run, args=[[listening_socket]], daemon=True)
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()
