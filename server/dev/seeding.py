"""Adds the demo data to a development database once."""

import logging

from sqlmodel import delete, select

from app.core.config import Settings
from app.core.database import SessionFactory, create_database_engine, create_session_factory
from app.members.invites import logger as invite_logger
from app.models.user import User
from app.storage.file_storage import DiskFileStorage
from dev.demo_data.seed import seed_demo_data


async def seed_database_if_empty(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    try:
        if not await _has_users(session_factory):
            print("Adding the demo data...", flush=True)
            await _seed_all_or_nothing(session_factory, settings)
    finally:
        await engine.dispose()


async def _has_users(session_factory: SessionFactory) -> bool:
    async with session_factory() as session:
        return (await session.exec(select(User.id).limit(1))).first() is not None


async def _seed_all_or_nothing(session_factory: SessionFactory, settings: Settings) -> None:
    # The demo data includes a failed invite, whose warning would look like a start-up error.
    invite_logger.setLevel(logging.ERROR)
    try:
        await seed_demo_data(session_factory, settings, DiskFileStorage(settings.media_directory))
    except BaseException:
        # The services commit as they go. Without this, Ctrl-C would leave partial data for good.
        async with session_factory.begin() as session:
            await session.exec(delete(User))
        raise
    finally:
        invite_logger.setLevel(logging.NOTSET)
