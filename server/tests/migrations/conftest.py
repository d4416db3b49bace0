from collections.abc import Iterator

import pytest

from dev.databases import migrate_database
from tests.migrations.release_1_0 import create_release_1_0_database


@pytest.fixture
def release_1_0_database_url() -> Iterator[str]:
    """A filled database at migration 0001. A test may change it and then migrate it."""
    with create_release_1_0_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def upgraded_database_url() -> Iterator[str]:
    """The same database, migrated to head. Tests share it, so they must only read."""
    with create_release_1_0_database() as database_url:
        migrate_database(database_url)
        yield database_url
