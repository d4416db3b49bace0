"""Writes CSV files in the dialect that Excel expects for the user's language."""

import asyncio
import csv
import re
from collections.abc import Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO, TextIOWrapper
from typing import NamedTuple
from uuid import UUID
from weakref import WeakValueDictionary
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.formatting import format_price_item, format_spreadsheet_number
from app.core.language import Language
from app.models.price_item import PriceItem
from app.models.user import User

CSV_MEDIA_TYPE = "text/csv"
CSV_RESPONSE = {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}
DELIMITER_BY_LANGUAGE: dict[Language, str] = {"en": ",", "it": ";"}
ROWS_PER_BATCH = 250
# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Excel converts such text to a number, date or time: 007 becomes 7, and 1/2027 becomes Jan-27.
NUMERIC_TEXT_PATTERN = re.compile(r"[0-9][0-9/.,: -]*")

CellValue = str | Decimal | datetime | date | list[PriceItem] | None
CsvSelect = Select[*tuple[CellValue, ...]]

# An export holds a pooled connection throughout, so a worker runs one at a time for each user.
_EXPORT_LOCKS_BY_USER_ID: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()


class CsvColumn(NamedTuple):
    expression: SQLColumnExpression[CellValue]
    titles: Mapping[Language, str]


def select_columns(columns: Sequence[CsvColumn]) -> CsvSelect:
    return CsvSelect(*(column.expression for column in columns))


async def export_csv(
    session: AsyncSession,
    user: User,
    statement: CsvSelect,
    columns: Sequence[CsvColumn],
    time_zone: ZoneInfo,
) -> bytes:
    """Return a header row, then the rows of `statement`, which `select_columns` began."""
    # The commit releases the connection before the wait.
    await session.commit()
    async with _EXPORT_LOCKS_BY_USER_ID.setdefault(user.id, asyncio.Lock()):
        return await _write_csv(session, statement, columns, user.language, time_zone)


async def _write_csv(
    session: AsyncSession,
    statement: CsvSelect,
    columns: Sequence[CsvColumn],
    language: Language,
    time_zone: ZoneInfo,
) -> bytes:
    output = BytesIO()
    # Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
    text_output = TextIOWrapper(output, encoding="utf-8-sig", newline="", write_through=True)
    writer = csv.writer(text_output, delimiter=DELIMITER_BY_LANGUAGE[language])
    writer.writerow(column.titles[language] for column in columns)
    result = await session.stream(statement.execution_options(yield_per=ROWS_PER_BATCH))
    async for rows in result.partitions():
        for row in rows:
            writer.writerow(_format_cell(value, language, time_zone) for value in row)
        # An export is unpaged, so the worker serves other calls between its batches.
        await asyncio.sleep(0)
    return output.getvalue()


def _format_cell(value: CellValue, language: Language, time_zone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case str():
            return _escape_text(value)
        case Decimal():
            return format_spreadsheet_number(value, language)
        case datetime():
            return value.astimezone(time_zone).date().isoformat()
        case date():
            return value.isoformat()
        case list():
            item_texts = [
                format_price_item(item.description, item.quantity, item.unit_price, language)
                for item in value
            ]
            return _escape_text("\n".join(item_texts))


def _escape_text(text: str) -> str:
    if NUMERIC_TEXT_PATTERN.fullmatch(text):
        # The pattern admits no quote, so this formula can only be a string literal.
        return f'="{text}"'
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
