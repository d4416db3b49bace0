"""The tokens in emailed links: signed JWTs whose audience is the path of one page."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.hashing import compute_keyed_hash
from app.models.membership import Membership, MembershipStatus
from app.models.user import User

JWT_ALGORITHM = "HS256"
LINK_TTL_DAYS = 30
UNSUBSCRIBE_AUDIENCE = "unsubscribe"


class InvalidLinkError(Exception):
    """A link's token is missing, altered, expired, revoked, or issued for another page."""


def create_link_token(settings: Settings, membership: Membership, page_path: str) -> str:
    claims = {
        "sub": str(membership.id),
        "aud": page_path,
        "exp": get_current_time() + timedelta(days=LINK_TTL_DAYS),
        # A new invite after a removal changes invited_at, which keeps earlier tokens revoked.
        "invited_at": membership.invited_at.isoformat(),
    }
    return jwt.encode(claims, _derive_signing_key(settings), JWT_ALGORITHM)


async def authenticate_link_token(
    session: AsyncSession, settings: Settings, token: str, page_path: str
) -> Membership:
    """Return the invited or active membership of `token`. Raises InvalidLinkError."""
    claims = _decode_claims(settings, token, audience=page_path)
    membership = await session.get(Membership, UUID(claims["sub"]))
    if (
        membership is None
        or membership.status is MembershipStatus.REMOVED
        or membership.invited_at != datetime.fromisoformat(claims["invited_at"])
    ):
        raise InvalidLinkError(f"membership_id={claims['sub']} ended after the token was issued")
    return membership


def create_unsubscribe_token(settings: Settings, user_id: UUID) -> str:
    """Return a token that never expires."""
    claims = {"sub": str(user_id), "aud": UNSUBSCRIBE_AUDIENCE}
    return jwt.encode(claims, _derive_signing_key(settings), JWT_ALGORITHM)


async def authenticate_unsubscribe_token(
    session: AsyncSession, settings: Settings, token: str
) -> User:
    """Raises InvalidLinkError."""
    claims = _decode_claims(settings, token, audience=UNSUBSCRIBE_AUDIENCE)
    user = await session.get(User, UUID(claims["sub"]))
    if user is None or user.deleted_at is not None:
        raise InvalidLinkError(f"The account of user_id={claims['sub']} is deleted")
    return user


def _decode_claims(settings: Settings, token: str, audience: str) -> dict[str, str]:
    try:
        key = _derive_signing_key(settings)
        return jwt.decode(token, key, algorithms=[JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise InvalidLinkError(f"token is not valid for audience={audience}") from error


def _derive_signing_key(settings: Settings) -> jwt.Key:
    """With a key of its own, a link token never passes as a session token, nor the reverse."""
    return jwt.Key.from_secret(compute_keyed_hash(settings, "link_token"), JWT_ALGORITHM)
