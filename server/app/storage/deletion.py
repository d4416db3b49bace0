"""Deletes files once the deletion of their rows has committed, and retries when that fails."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, String, any_, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.models.attachment import FileTombstone
from app.storage.file_storage import FileStorage

logger = logging.getLogger(__name__)


async def commit_and_delete_files(
    session: AsyncSession, storage: FileStorage, attachment_ids: Sequence[UUID]
) -> None:
    """Commit, then delete the files of every upload to `attachment_ids`, interrupted ones too.

    In the other order, a rollback would leave attachments without files.
    """
    key_prefixes = [str(attachment_id) for attachment_id in attachment_ids]
    await insert_tombstones(session, key_prefixes)
    await session.commit()
    if key_prefixes:
        await _delete_files_and_tombstones(session, storage, key_prefixes)


async def retry_file_deletions(session_factory: SessionFactory, storage: FileStorage) -> None:
    """Delete the files that a storage error or a killed worker left. A scheduled task."""
    async with session_factory() as session:
        key_prefixes = (await session.exec(select(FileTombstone.key_prefix))).all()
        await session.commit()
        # One at a time, so that a file that cannot be deleted does not block the others.
        for key_prefix in key_prefixes:
            await _delete_files_and_tombstones(session, storage, [key_prefix])


async def insert_tombstones(session: AsyncSession, key_prefixes: list[str]) -> None:
    if key_prefixes:
        rows = [{"key_prefix": key_prefix} for key_prefix in key_prefixes]
        await session.exec(insert(FileTombstone).on_conflict_do_nothing(), params=rows)


async def try_delete_files(storage: FileStorage, key_prefixes: list[str]) -> bool:
    """Return whether the files are deleted."""
    try:
        await storage.delete_files(key_prefixes)
    except OSError as error:
        logger.warning(
            "Cannot delete the files of key_prefix_count=%d: %s", len(key_prefixes), error
        )
        return False
    return True


async def _delete_files_and_tombstones(
    session: AsyncSession, storage: FileStorage, key_prefixes: list[str]
) -> None:
    if await try_delete_files(storage, key_prefixes):
        # One array parameter, since IN could exceed PostgreSQL's 65,535 parameters.
        is_deleted = col(FileTombstone.key_prefix) == any_(literal(key_prefixes, ARRAY(String)))
        await session.exec(delete(FileTombstone).where(is_deleted))
        await session.commit()
