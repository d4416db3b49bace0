"""Route dependencies for the objects that `create_app` was given."""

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


SettingsDep = Annotated[Settings, Depends(get_settings)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
