"""The price items of a request body, and the amount that they make."""

import re
from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from app.core.errors import InvalidFieldError
from app.core.schemas import (
    AMOUNT_INPUT_PATTERN,
    BOUNDED_INPUT,
    MAX_AMOUNT_INTEGER_DIGITS,
    Amount,
    AmountInput,
    ApiModel,
    Text,
)
from app.core.vat import CENT
from app.models.price_item import PriceItem

MAX_PRICE_ITEM_COUNT = 50
MAX_PRICE_ITEM_DESCRIPTION_LENGTH = 120
MAX_AMOUNT = 10**MAX_AMOUNT_INTEGER_DIGITS - CENT
UNIT_PRICE_PATTERN = "^-?" + AMOUNT_INPUT_PATTERN.removeprefix("^")


def _check_quantity(quantity: Decimal) -> Decimal:
    if quantity == 0:
        raise ValueError("quantity must be above 0")
    return quantity


def _parse_unit_price(value: object) -> Decimal:
    if not re.fullmatch(UNIT_PRICE_PATTERN, str(value)):
        raise ValueError(
            f"unitPrice must be from -{MAX_AMOUNT} to {MAX_AMOUNT}, with at most two decimals"
        )
    # Adding 0 turns -0.00 into 0.00.
    return Decimal(str(value)).quantize(CENT) + 0


class PriceItemInput(ApiModel):
    description: Annotated[Text, Field(min_length=1, max_length=MAX_PRICE_ITEM_DESCRIPTION_LENGTH)]
    quantity: Annotated[AmountInput, AfterValidator(_check_quantity)]
    unit_price: Annotated[
        Amount,
        BeforeValidator(_parse_unit_price),
        WithJsonSchema({"type": "string", "pattern": UNIT_PRICE_PATTERN}),
    ]


PriceItemsInput = Annotated[
    list[PriceItemInput], Field(max_length=MAX_PRICE_ITEM_COUNT), BOUNDED_INPUT
]


def build_price_items(inputs: Sequence[PriceItemInput]) -> list[PriceItem]:
    return [PriceItem.model_validate(item) for item in inputs]


def resolve_amount(price_items: Sequence[PriceItem], sent_amount: Decimal | None) -> Decimal | None:
    """Return the sum of `price_items`, or `sent_amount` if there are none.

    Raises 422 if the sum is outside the range of an amount, or differs from `sent_amount`.
    """
    if not price_items:
        return sent_amount
    total = sum((item.amount for item in price_items), start=Decimal(0))
    if not 0 <= total <= MAX_AMOUNT:
        message = f"priceItems have sum={total}, expected 0 to {MAX_AMOUNT}"
        raise InvalidFieldError("priceItems", message)
    if sent_amount is not None and sent_amount != total:
        message = f"amount={sent_amount} differs from sum={total} of priceItems"
        raise InvalidFieldError("amount", message)
    return total
