from collections.abc import Iterator

import psycopg
import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine

from app.core.database import build_driver_url
from app.models import metadata
from dev.databases import build_alembic_config, create_temporary_database

# Unlike `alembic check`, the catalog also covers check constraints and index predicates.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, data_type, character_maximum_length,
                     numeric_precision, numeric_scale, is_nullable, is_identity, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
"""


def describe_schema(database_url: str) -> set[str]:
    with psycopg.connect(database_url) as connection:
        definitions = [definition for (definition,) in connection.execute(SCHEMA_QUERY)]
    return {definition for definition in definitions if "alembic_version" not in definition}


@pytest.fixture
def downgraded_database_url() -> Iterator[str]:
    with create_temporary_database("benestare_test") as url:
        command.downgrade(build_alembic_config(url), "base")
        yield url


def test_downgrade_removes_the_schema(downgraded_database_url: str) -> None:
    assert describe_schema(downgraded_database_url) == set()


def test_migrations_match_models(database_url: str, downgraded_database_url: str) -> None:
    engine = create_engine(build_driver_url(downgraded_database_url), poolclass=NullPool)

    metadata.create_all(engine)

    assert describe_schema(database_url) == describe_schema(downgraded_database_url)
