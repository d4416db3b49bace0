from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.storage.file_storage import FileStorage


async def get_file_storage(connection: HTTPConnection) -> FileStorage:
    file_storage: FileStorage = connection.app.state.file_storage
    return file_storage


FileStorageDep = Annotated[FileStorage, Depends(get_file_storage)]
