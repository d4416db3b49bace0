"""The engine, the per-request session and the column helpers."""

from collections.abc import AsyncIterator
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic_core import from_json
from sqlalchemy import URL, Enum, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import DEFAULT_POOL_SIZE
from app.core.connection_pool import BoundedCheckoutPool

POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 3
TCP_USER_TIMEOUT_MS = 5000
# Far below POOL_TIMEOUT_SECONDS, so that the calls to a locked project return their connections
# before the calls of other projects give up waiting for one.
LOCK_TIMEOUT_SECONDS = 2
STATEMENT_TIMEOUT_SECONDS = 15
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = DEFAULT_POOL_SIZE) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(database_url),
        poolclass=BoundedCheckoutPool,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold users' text, which must stay out of logged exceptions.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        },
    )
    event.listen(engine.sync_engine, "connect", _set_session_timeouts)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    """Commit reads too, with `begin()`: a rollback makes psycopg drop its prepared statements."""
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


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Wait for the other transactions that hold `key`, and hold it until this one ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def _set_session_timeouts(connection: DBAPIConnection, _pool_entry: ConnectionPoolEntry) -> None:
    # A pooler such as PgBouncer refuses these as startup options.
    cursor = connection.cursor()
    cursor.execute(f"SET lock_timeout = '{LOCK_TIMEOUT_SECONDS}s'")
    cursor.execute(f"SET statement_timeout = '{STATEMENT_TIMEOUT_SECONDS}s'")
    cursor.execute(
        f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT_SECONDS}s'"
    )
    connection.commit()
