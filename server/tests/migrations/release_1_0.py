"""A database as release 1.0 left it. Its rows are in release_1_0.sql."""

from collections.abc import Iterator
from contextlib import contextmanager
from hashlib import md5
from pathlib import Path
from uuid import UUID

import psycopg
from psycopg.rows import DictRow, dict_row

from dev.databases import create_temporary_database

ROWS_PATH = Path(__file__).with_suffix(".sql")


def get_id(name: str) -> UUID:
    """Return the id of the row that release_1_0.sql calls `name`."""
    return UUID(md5(name.encode()).hexdigest())


@contextmanager
def create_release_1_0_database() -> Iterator[str]:
    with create_temporary_database("benestare_test", revision="0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(ROWS_PATH.read_bytes())
        yield database_url


def query_rows(database_url: str, statement: str, *parameters: object) -> list[DictRow]:
    """Execute and commit a statement that returns rows."""
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        return connection.execute(statement, parameters).fetchall()


def read_row(database_url: str, table_name: str, name: str) -> DictRow:
    [row] = query_rows(database_url, f"SELECT * FROM {table_name} WHERE id = %s", get_id(name))
    return row
