"""What every page takes from its HTTP request, and the authentication of its token."""

from dataclasses import dataclass
from typing import Annotated, get_args

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.dependencies import get_client_ip, get_settings
from app.core.language import Language
from app.emails.customer_context import CustomerContext, load_customer_context
from app.links.tokens import InvalidLinkError, authenticate_link_token
from app.models.membership import MembershipStatus


@dataclass(frozen=True)
class PageRequest:
    settings: Settings
    path: str
    # Empty in a shared link and in a provider's link.
    token: str
    browser_language: Language | None
    client_ip: str


async def get_page_request(request: Request) -> PageRequest:
    return PageRequest(
        settings=await get_settings(request),
        path=request.scope["path"],
        token=request.query_params.get("token", ""),
        browser_language=_parse_accept_language(request.headers.get("Accept-Language", "")),
        client_ip=await get_client_ip(request),
    )


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


async def authenticate_customer(
    session: AsyncSession, page_request: PageRequest, page_path: str
) -> CustomerContext:
    """Raises InvalidLinkError unless the token was issued to a customer for `page_path`."""
    membership = await authenticate_link_token(
        session, page_request.settings, page_request.token, page_path
    )
    if membership.status is not MembershipStatus.ACTIVE:
        raise InvalidLinkError(f"membership_id={membership.id} has status={membership.status}")
    return await load_customer_context(session, page_request.settings, membership)


def _parse_accept_language(header: str) -> Language | None:
    """Return the first supported language. Browsers list theirs in order of preference."""
    supported_languages: tuple[Language, ...] = get_args(Language)
    for language_range in header.lower().split(","):
        for language in supported_languages:
            if language_range.strip().startswith(language):
                return language
    return None
