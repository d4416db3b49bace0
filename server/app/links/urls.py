"""The addresses of the portal's pages. Each is built from PUBLIC_URL."""

from uuid import UUID

from app.core.config import Settings
from app.links.tokens import create_link_token, create_unsubscribe_token
from app.models.membership import Membership

PORTAL_PATH = "/portal"


def build_invite_path(member_id: UUID) -> str:
    return f"{PORTAL_PATH}/invites/{member_id}"


def build_job_path(job_id: UUID) -> str:
    return f"{PORTAL_PATH}/jobs/{job_id}"


def build_request_path(request_id: UUID) -> str:
    return f"{PORTAL_PATH}/billing-requests/{request_id}"


def build_invite_url(settings: Settings, membership: Membership) -> str:
    return _build_page_url(settings, build_invite_path(membership.id), membership)


def build_job_url(settings: Settings, job_id: UUID, membership: Membership | None = None) -> str:
    """With `membership`, the URL is a credential that may be sent to its address only."""
    return _build_page_url(settings, build_job_path(job_id), membership)


def build_request_url(
    settings: Settings, request_id: UUID, membership: Membership | None = None
) -> str:
    """With `membership`, the URL is a credential that may be sent to its address only."""
    return _build_page_url(settings, build_request_path(request_id), membership)


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    token = create_unsubscribe_token(settings, user_id)
    return f"{settings.public_url}{PORTAL_PATH}/unsubscribe?token={token}"


def _build_page_url(settings: Settings, page_path: str, membership: Membership | None) -> str:
    url = f"{settings.public_url}{page_path}"
    if membership is None:
        return url
    return f"{url}?token={create_link_token(settings, membership, page_path)}"
