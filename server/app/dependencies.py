"""Route dependencies for the objects that `create_app` was given."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.attachments.storage import FileStorage
from app.config import Settings
from app.database import SessionFactory
from app.mail.mailer import Mailer


# These functions are async because FastAPI runs synchronous dependencies in a thread pool.
async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_file_storage(connection: HTTPConnection) -> FileStorage:
    file_storage: FileStorage = connection.app.state.file_storage
    return file_storage


async def get_mailer(connection: HTTPConnection) -> Mailer:
    mailer: Mailer = connection.app.state.mailer
    return mailer


SettingsDep = Annotated[Settings, Depends(get_settings)]
SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
FileStorageDep = Annotated[FileStorage, Depends(get_file_storage)]
MailerDep = Annotated[Mailer, Depends(get_mailer)]
