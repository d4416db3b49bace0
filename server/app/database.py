"""The engine, the per-request session and the column helpers."""

from collections.abc import AsyncIterator
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Enum, make_url
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
# The longest wait for a pooled connection before a 503. A failed connect does not wake the pool's
# waiters, so during an outage it also applies to a burst at a worker that has never connected.
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 3
TCP_USER_TIMEOUT_MS = 5000

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold users' text, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns; roll back when it raises."""
    async with connection.app.state.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
SessionDep = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR column type that stores the values of `enum_class`."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


async def insert_if_absent(session: AsyncSession, row: SQLModel) -> bool:
    """Insert `row` and return True, or return False if a unique key of it is taken.

    Unlike `session.add`, this raises nothing when a concurrent transaction takes the key.
    `row` is not attached to the session.
    """
    result = await session.exec(
        insert(type(row)).on_conflict_do_nothing(),
        params=row.model_dump(),
        execution_options={"dml_strategy": "raw", "preserve_rowcount": True},
    )
    return result.rowcount == 1
