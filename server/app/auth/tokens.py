"""Session tokens: signed JWTs that name a `session_token` row."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.errors import ApiError, ErrorCode
from app.models.sign_in import SessionToken
from app.models.user import User

JWT_ALGORITHM = "HS256"
TOKEN_TTL_DAYS = 180

# A constant, because every call runs it.
_SELECT_TOKEN_USER = (
    select(User)
    .join(SessionToken)
    .where(col(SessionToken.id) == bindparam("session_token_id"))
    .where(col(SessionToken.expires_at) > bindparam("now"))
)


@dataclass(frozen=True)
class Authentication:
    user: User
    session_token_id: UUID


async def issue_token(session: AsyncSession, settings: Settings, user: User) -> str:
    expires_at = get_current_time() + timedelta(days=TOKEN_TTL_DAYS)
    session_token = SessionToken(user_id=user.id, expires_at=expires_at)
    session.add(session_token)
    await session.flush()
    return encode_token(settings, session_token)


def encode_token(settings: Settings, session_token: SessionToken) -> str:
    claims = {"jti": str(session_token.id), "exp": session_token.expires_at}
    return jwt.encode(claims, _load_signing_key(settings.jwt_secret), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str
) -> Authentication:
    """Raises `unauthenticated` for a malformed, tampered, expired or revoked token."""
    session_token_id = _decode_session_token_id(token, settings.jwt_secret)
    params = {"session_token_id": session_token_id, "now": get_current_time()}
    user = (await session.exec(_SELECT_TOKEN_USER, params=params)).one_or_none()
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session token is revoked or expired")
    return Authentication(user, session_token_id)


# Only the signature's check is cached. The row decides expiry and revocation on every call.
@lru_cache(maxsize=4096)
def _decode_session_token_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(secret),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["exp", "jti"]},
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError) as error:
        message = "The session token is invalid or expired"
        raise ApiError(ErrorCode.UNAUTHENTICATED, message) from error


def _load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), JWT_ALGORITHM)
