"""Route dependencies that authenticate the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.tokens import Authentication, authenticate_token
from app.core.database import SessionDep
from app.core.dependencies import SettingsDep
from app.core.errors import ApiError, ErrorCode
from app.models.user import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    session: SessionDep, settings: SettingsDep, credentials: BearerCredentials
) -> Authentication:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


AuthenticationDep = Annotated[Authentication, Depends(authenticate_request)]


async def get_current_user(
    session: SessionDep, settings: SettingsDep, credentials: BearerCredentials
) -> User:
    return (await authenticate_request(session, settings, credentials)).user


CurrentUser = Annotated[User, Depends(get_current_user)]
