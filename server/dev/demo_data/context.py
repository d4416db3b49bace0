"""What the seeding functions share: the services, the users and backdated transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.core.database import SessionFactory
from app.models.user import User
from app.storage.file_storage import FileStorage
from dev.demo_data.definitions import DemoUser


@dataclass(frozen=True)
class SeedContext:
    session_factory: SessionFactory
    settings: Settings
    file_storage: FileStorage
    users: dict[DemoUser, User] = field(default_factory=dict)

    @asynccontextmanager
    async def open_session_at(self, timestamp: datetime) -> AsyncIterator[AsyncSession]:
        """Set the process's clock to `timestamp` for the block, and commit at its end."""
        with time_machine.travel(timestamp.timestamp()):
            async with self.session_factory() as session:
                yield session
                await session.commit()
