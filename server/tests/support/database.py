"""Helpers that reset and inspect the test database."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from fastapi import FastAPI
from sqlalchemy import ColumnElement, event
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import SQLModel, delete, func, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import metadata
from app.models.attachment import FileTombstone
from app.models.rate_limit_hit import RateLimitHit
from app.models.sign_in import SignInCode
from app.models.user import User

# A pytest worker has at most four pools, so four workers fit PostgreSQL's default 100 connections.
POOL_SIZE = 4


async def delete_all_rows(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        # The rows of every other table cascade from user_account.
        for model in (User, SignInCode, RateLimitHit, FileTombstone):
            await connection.execute(delete(model))


async def count_rows(
    session: AsyncSession, model: type[SQLModel], *conditions: ColumnElement[bool] | bool
) -> int:
    return (await session.exec(select(func.count()).select_from(model).where(*conditions))).one()


async def dump_all_rows(session: AsyncSession) -> dict[str, list[str]]:
    """Return the sorted text of every row, by table name."""
    rows_by_table = {}
    for name, table in metadata.tables.items():
        rows = await session.exec(table.select())
        rows_by_table[name] = sorted(str(tuple(row)) for row in rows)
    return rows_by_table


async def is_blocking_another_transaction(session: AsyncSession) -> bool:
    statement = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    return (await session.exec(statement)).first() is not None


@contextmanager
def record_statements(app: FastAPI) -> Iterator[list[str]]:
    """Collect the SQL statements that `app` executes inside the block."""
    statements: list[str] = []

    def append_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    with listen_to_engine(app, "before_cursor_execute", append_statement):
        yield statements


@contextmanager
def listen_to_engine(
    app: FastAPI, event_name: str, listener: Callable[..., None]
) -> Iterator[None]:
    """Call `listener` with keyword arguments on each SQLAlchemy `event_name` inside the block."""
    sync_engine = app.state.engine.sync_engine
    event.listen(sync_engine, event_name, listener, named=True)
    try:
        yield
    finally:
        event.remove(sync_engine, event_name, listener)
