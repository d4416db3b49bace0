"""Initializes the storage, and reports its failures."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from sqlmodel import select

from app.core.database import SessionFactory
from app.core.errors import ApiError, ErrorCode
from app.models.attachment import Attachment, AttachmentState
from app.storage.file_storage import FileStorage
from app.storage.keys import FileVariant, build_file_key

logger = logging.getLogger(__name__)

SAMPLE_KEY_COUNT = 20


async def initialize_storage(session_factory: SessionFactory, storage: FileStorage) -> None:
    """Make the storage available if it holds the database's files. Runs at start and scheduled."""
    statement = (
        select(Attachment.object_key)
        .where(Attachment.state == AttachmentState.READY)
        .limit(SAMPLE_KEY_COUNT)
    )
    try:
        async with session_factory.begin() as session:
            object_keys = (await session.exec(statement)).all()
        await storage.initialize(
            [build_file_key(key, FileVariant.CONTENT) for key in object_keys if key is not None]
        )
        await storage.check_available()
    except (OperationalError, OSError) as error:
        logger.error("Cannot initialize the storage: %s", error)


@contextmanager
def report_storage_errors() -> Iterator[None]:
    """Log an OSError of the block, and raise `storage_unavailable` in its place."""
    try:
        yield
    except OSError as error:
        logger.error("Storage call failed: %s", error)
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, "The file storage is unavailable") from error
