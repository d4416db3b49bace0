"""One database per pytest worker, built by the migrations and emptied before each test."""

from collections.abc import AsyncIterator, Iterator

import pytest
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory, create_database_engine, create_session_factory
from dev.databases import DatabaseSetupError, create_temporary_database
from tests.support.database import POOL_SIZE, delete_all_rows


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    try:
        with create_temporary_database("benestare_test") as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
async def engine(database_url: str) -> AsyncIterator[AsyncEngine]:
    """The tests' own engine, so that they take no connection from the application's pool."""
    engine = create_database_engine(database_url, POOL_SIZE)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine: AsyncEngine) -> SessionFactory:
    await delete_all_rows(engine)
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session
