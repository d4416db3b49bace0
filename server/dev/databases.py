"""Creates, migrates and drops the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from app.core.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///benestare_dev"
MAINTENANCE_DATABASE_NAME = "postgres"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

SETUP_ERROR_MESSAGE = """\
Cannot use PostgreSQL at {url}: {cause}
Check that PostgreSQL is running, then either create a role for your user:
  sudo -u postgres createuser --createdb $USER
or set a full address:
  export DATABASE_URL=postgresql://user:password@localhost:5432/benestare_dev"""


class DatabaseSetupError(Exception):
    """The server is unreachable, or the role is missing or cannot create databases."""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        row = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone()
        if row is None:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(name_prefix: str, revision: str | None = "head") -> Iterator[str]:
    """Yield the URL of a new database beside `DATABASE_URL`, migrated to `revision` if given."""
    database_url = _replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    create_database_if_missing(database_url)
    try:
        if revision is not None:
            migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    server_url = _replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    try:
        with psycopg.connect(
            server_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        # A URL object renders with its password masked.
        message = SETUP_ERROR_MESSAGE.format(
            url=make_url(database_url), cause=str(error).splitlines()[0]
        )
        raise DatabaseSetupError(message) from error


def _get_database_name(database_url: str) -> str:
    url = make_url(database_url)
    if not url.database:
        raise DatabaseSetupError(f"DATABASE_URL={url} names no database")
    return url.database


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)
