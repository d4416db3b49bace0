"""Builds the portal's responses."""

from functools import partial
from urllib.parse import urlencode

from fastapi import Response
from fastapi.responses import HTMLResponse, RedirectResponse

from app.core.formatting import format_timestamp
from app.core.language import DEFAULT_LANGUAGE, Language
from app.core.schemas import MAX_REASON_LENGTH
from app.emails.customer_context import CustomerContext
from app.links.urls import PORTAL_PATH
from app.mail.rendering import EMAIL_TEXTS
from app.mail.templating import create_environment, load_text_catalogs
from app.portal.page_request import PageRequest

# A page's address holds its token, which must reach no cache, Referer header or search index.
SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; media-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
}
# The pages that the app can open.
APP_PATH_PREFIXES = (f"{PORTAL_PATH}/jobs/", f"{PORTAL_PATH}/billing-requests/")
APP_URL_SCHEME = "benestare"

PORTAL_TEXTS = load_text_catalogs("app.portal")

_TEMPLATES = create_environment("app.portal")


def render_page(
    page_request: PageRequest,
    template_name: str,
    language: Language | None = None,
    status_code: int = 200,
    **variables: object,
) -> Response:
    """Without `language`, the page is in the browser's language."""
    language = language or page_request.browser_language or DEFAULT_LANGUAGE
    is_app_path = page_request.path.startswith(APP_PATH_PREFIXES)
    html = _TEMPLATES.get_template(f"{template_name}.html").render(
        language=language,
        text=PORTAL_TEXTS[language],
        email_text=EMAIL_TEXTS[language],
        static_path=f"{PORTAL_PATH}/static",
        # Not below the page's own path, where a phone would hand the link to the app.
        attachments_path=f"{PORTAL_PATH}/attachments{page_request.path.removeprefix(PORTAL_PATH)}",
        token_query=_build_token_query(page_request),
        app_url=f"{APP_URL_SCHEME}:/{page_request.path}" if is_app_path else None,
        **variables,
    )
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def render_customer_page(
    page_request: PageRequest,
    context: CustomerContext,
    template_name: str,
    status_code: int = 200,
    **variables: object,
) -> Response:
    return render_page(
        page_request,
        template_name,
        context.language,
        status_code,
        customer=context.customer,
        provider=context.provider,
        project=context.project,
        format_timestamp=partial(
            format_timestamp, language=context.language, time_zone=page_request.settings.time_zone
        ),
        max_reason_length=MAX_REASON_LENGTH,
        **variables,
    )


def render_message(
    page_request: PageRequest, section: str, icon: str, status_code: int = 200
) -> Response:
    """Return a page with the `heading` and `message` of a section of the text catalog."""
    return render_page(
        page_request, "message", status_code=status_code, section=section, icon_name=icon
    )


def redirect_to_same_page(page_request: PageRequest) -> Response:
    """After a POST, so that a reload does not submit the form again."""
    return RedirectResponse(_build_token_query(page_request), 303, SECURITY_HEADERS)


def _build_token_query(page_request: PageRequest) -> str:
    return "?" + urlencode({"token": page_request.token})
