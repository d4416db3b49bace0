"""Route dependencies for the client's address and the objects that `create_app` was given."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.core.config import Settings
from app.core.database import SessionFactory


# These functions are async because FastAPI runs synchronous dependencies in a thread pool.
async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_client_ip(connection: HTTPConnection) -> str:
    # uvicorn takes the address from X-Forwarded-For only for a proxy in --forwarded-allow-ips.
    return connection.client.host if connection.client else "unknown"


ClientIpDep = Annotated[str, Depends(get_client_ip)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
