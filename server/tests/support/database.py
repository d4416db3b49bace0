"""Helpers that reset and inspect the test database."""

from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import FastAPI
from sqlalchemy import ColumnElement, event
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import SQLModel, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import SignInCode
from app.metadata import metadata
from app.rate_limits.models import RateLimitHit
from app.users.models import User


async def delete_all_rows(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        # The rows of every other table cascade from user_account.
        for model in (User, SignInCode, RateLimitHit):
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


@contextmanager
def record_statements(app: FastAPI) -> Iterator[list[str]]:
    """Collect the SQL statements that `app` executes inside the block."""
    statements: list[str] = []

    def append_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    sync_engine = app.state.engine.sync_engine
    event.listen(sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(sync_engine, "before_cursor_execute", append_statement)
