"""Keyset pagination in descending order. A cursor encodes the sort key of a page's last item."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_

from app.errors import InvalidFieldError
from app.schemas import ApiModel, TimestampInput

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortKey = tuple[object, ...]

TIMESTAMP_AND_ID: TypeAdapter[SortKey] = TypeAdapter(tuple[TimestampInput, UUID])


class PageQuery(ApiModel):
    """The query parameters of a paged list. A list with filters extends it."""

    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def paginate_statement(
    statement: SelectT,
    page_query: PageQuery,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    sort_key_type: TypeAdapter[SortKey] = TIMESTAMP_AND_ID,
) -> SelectT:
    """Add the cursor condition, order and limit. Raises 422 for a malformed cursor."""
    if page_query.cursor is not None:
        sort_key = _decode_cursor(page_query.cursor, sort_key_type)
        statement = statement.where(tuple_(*sort_columns) < sort_key)
    descending_columns = [column.desc() for column in sort_columns]
    # The extra row tells build_page whether a next page exists.
    return statement.order_by(*descending_columns).limit(page_query.limit + 1)


def build_page(
    items: Sequence[ItemT], page_query: PageQuery, get_sort_key: Callable[[ItemT], SortKey]
) -> Page[ItemT]:
    """Build a page from one item per row of a statement from `paginate_statement`."""
    page_items = list(items[: page_query.limit])
    has_next_page = len(items) > page_query.limit
    next_cursor = _encode_cursor(get_sort_key(page_items[-1])) if has_next_page else None
    return Page(items=page_items, next_cursor=next_cursor)


def _encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def _decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor is not a nextCursor of this list") from error
