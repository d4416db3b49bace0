"""Recognizes the retry of a write whose response was lost."""

from collections.abc import Callable
from hashlib import sha256
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import ApiError, ErrorCode

RowT = TypeVar("RowT", bound=SQLModel)


async def insert_once(session: AsyncSession, row: RowT, is_retry: Callable[[RowT], bool]) -> bool:
    """Insert `row`, whose `id` the client made. Return False if an earlier call inserted it.

    `is_retry` receives the stored row that has the same id. Raises `id_conflict` if it returns
    False. `row` is not attached to the session.
    """
    model = type(row)
    values = dict(row)
    statement = insert(model).on_conflict_do_nothing(index_elements=["id"])
    connection = await session.connection()
    result = await connection.execute(statement.execution_options(preserve_rowcount=True), values)
    if result.rowcount == 1:
        return True

    stored_row = await session.get(model, values["id"])
    if stored_row is None or not is_retry(stored_row):
        message = f"id={values['id']} belongs to another {model.__name__}"
        raise ApiError(ErrorCode.ID_CONFLICT, message)
    return False


def compute_write_hash(operation: str, user_id: UUID, body: BaseModel) -> str:
    """Return a hash that is equal only for the same operation, caller and body."""
    write = f"{operation} {user_id} {body.model_dump_json(exclude_unset=True)}"
    return sha256(write.encode()).hexdigest()
