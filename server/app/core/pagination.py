"""Keyset pagination in descending order. A cursor encodes the sort key of a page's last item."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, Protocol, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.errors import InvalidFieldError
from app.core.schemas import ApiModel, TimestampInput

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SortKey = tuple[object, ...]
# Selects the sort columns of a list's rows. The last one is the id.
SortKeySelect = Select[*tuple[Any, ...]]

TIMESTAMP_AND_ID: TypeAdapter[SortKey] = TypeAdapter(tuple[TimestampInput, UUID])


class PageQuery(ApiModel):
    """The query parameters of a paged list. A list with filters extends it."""

    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def row_limit(self) -> int:
        """One row more than the page holds, which shows whether a next page exists."""
        return self.limit + 1


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class HasId(Protocol):
    @property
    def id(self) -> UUID: ...


ItemWithIdT = TypeVar("ItemWithIdT", bound=HasId)


@dataclass(frozen=True)
class IdPage:
    """The ids of a page. They come from an index, so joins and counts run for these rows only."""

    ids: list[UUID]
    next_cursor: str | None

    # The return type is quoted because Pydantic cannot build a schema for a protocol.
    def to_page(self, items: Iterable[ItemWithIdT]) -> "Page[ItemWithIdT]":
        """Return the page of the `items` that were read for `ids`, in the order of `ids`."""
        item_by_id = {item.id: item for item in items}
        # A row that was deleted after the ids were chosen has no item.
        sorted_items = [item_by_id[item_id] for item_id in self.ids if item_id in item_by_id]
        return Page(items=sorted_items, next_cursor=self.next_cursor)


async def fetch_id_page(
    session: AsyncSession,
    sort_keys: SortKeySelect,
    page_query: PageQuery,
    sort_key_type: TypeAdapter[SortKey] = TIMESTAMP_AND_ID,
) -> IdPage:
    """Return the ids of the page that follows the cursor. Raises 422 for a malformed cursor."""
    rows = (await session.exec(limit_to_page(sort_keys, page_query, sort_key_type))).all()
    return build_id_page(rows, page_query)


def build_id_page(sort_keys: Sequence[tuple[Any, ...]], page_query: PageQuery) -> IdPage:
    """`sort_keys` are those of up to `page_query.row_limit` rows, in descending order."""
    page_keys = sort_keys[: page_query.limit]
    has_next_page = len(sort_keys) > page_query.limit
    next_cursor = _encode_cursor(tuple(page_keys[-1])) if has_next_page else None
    return IdPage(ids=[key[-1] for key in page_keys], next_cursor=next_cursor)


def limit_to_page(
    sort_keys: SortKeySelect, page_query: PageQuery, sort_key_type: TypeAdapter[SortKey]
) -> SortKeySelect:
    """Add the cursor condition, the order and the limit. Raises 422 for a malformed cursor."""
    sort_columns = sort_keys.selected_columns
    if page_query.cursor is not None:
        last_sort_key = _decode_cursor(page_query.cursor, sort_key_type)
        sort_keys = sort_keys.where(tuple_(*sort_columns) < last_sort_key)
    descending_columns = [column.desc() for column in sort_columns]
    return sort_keys.order_by(*descending_columns).limit(page_query.row_limit)


def _encode_cursor(sort_key: SortKey) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def _decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor is not a nextCursor of this list") from error
