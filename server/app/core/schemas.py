"""The base model and the field types that the API schemas of every domain share."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from app.core.contacts import extract_email_address

MAX_REASON_LENGTH = 500
MAX_INPUT_ITEMS = 1000
MAX_AMOUNT_INTEGER_DIGITS = 8
AMOUNT_DECIMAL_DIGITS = 2
AMOUNT_INPUT_PATTERN = (
    rf"^[0-9]{{1,{MAX_AMOUNT_INTEGER_DIGITS}}}(\.[0-9]{{1,{AMOUNT_DECIMAL_DIGITS}}})?$"
)
ISO_DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
# The bounds keep a timestamp representable as a datetime in every time zone.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)

ValueT = TypeVar("ValueT")


class ApiModel(BaseModel):
    """A schema with snake_case attributes in Python and camelCase names in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class UserSummary(ApiModel):
    id: UUID
    display_name: str


def _parse_amount(value: object) -> Decimal:
    if not re.fullmatch(AMOUNT_INPUT_PATTERN, str(value)):
        raise ValueError(
            f"value must be a non-negative decimal with at most {MAX_AMOUNT_INTEGER_DIGITS} "
            f"integer digits and {AMOUNT_DECIMAL_DIGITS} decimals"
        )
    return Decimal(str(value)).quantize(Decimal("0.01"))


def _format_amount(amount: Decimal) -> str:
    return f"{amount:.2f}"


def _check_timestamp_format(value: object) -> object:
    if not re.match(ISO_DATE_PATTERN, str(value)):
        raise ValueError("timestamp must be in ISO 8601 format, with an offset")
    return value


def _check_date_format(value: object) -> object:
    if not re.fullmatch(ISO_DATE_PATTERN, str(value)):
        raise ValueError("date must be in YYYY-MM-DD format")
    return value


def _convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError(f"timestamp must be from {MIN_TIMESTAMP} to {MAX_TIMESTAMP}")
    return timestamp.astimezone(UTC)


def _extract_email_address(value: object) -> object:
    return extract_email_address(value) if isinstance(value, str) else value


def _normalize_email(email: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which mail software decodes to another address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


def _reject_null(value: object) -> object:
    if value is None:
        raise ValueError("field may be omitted but must not be null")
    return value


def check_item_count(value: object) -> object:
    if isinstance(value, list | dict) and len(value) > MAX_INPUT_ITEMS:
        raise ValueError(f"item_count={len(value)} exceeds {MAX_INPUT_ITEMS=}")
    return value


# Marks a list, set or dict of a request. Pydantic applies `max_length` only after it has
# validated the items, and keeps about a kilobyte for each invalid one.
BOUNDED_INPUT = BeforeValidator(check_item_count)

# Trimmed before its length is checked. PostgreSQL cannot store U+0000.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# Marks an optional text field whose empty value is stored as null.
EMPTY_AS_NULL = AfterValidator(lambda text: text or None)

Reason = Annotated[
    Annotated[Text, StringConstraints(max_length=MAX_REASON_LENGTH)] | None, EMPTY_AS_NULL
]

EmailAddress = Annotated[
    EmailStr, BeforeValidator(_extract_email_address), AfterValidator(_normalize_email)
]

# An amount or a sum in a response.
Amount = Annotated[Decimal, PlainSerializer(_format_amount, when_used="json")]

AmountInput = Annotated[
    Amount,
    BeforeValidator(_parse_amount),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_INPUT_PATTERN}),
]

# Without the format checks, Pydantic reads a number or a string of digits as Unix time.
TimestampInput = Annotated[
    AwareDatetime, BeforeValidator(_check_timestamp_format), AfterValidator(_convert_to_utc)
]
DateInput = Annotated[date, BeforeValidator(_check_date_format)]

# A PATCH field that cannot be cleared: `name: Omittable[ProjectName] = None`.
Omittable = Annotated[ValueT | SkipJsonSchema[None], BeforeValidator(_reject_null)]
