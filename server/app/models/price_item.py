"""The rows of a job's amount. A job, a job event and a request's line store them as JSON."""

from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from app.core.schemas import Amount, ApiModel
from app.core.vat import CENT


class PriceItem(ApiModel):
    """A negative `unitPrice` is a discount, or a deposit that is already billed."""

    description: str
    quantity: Amount
    unit_price: Amount

    @property
    def amount(self) -> Decimal:
        """The product, rounded to the cent, half away from zero."""
        rounded_amount = (self.quantity * self.unit_price).quantize(CENT, ROUND_HALF_UP)
        # Adding 0 turns -0.00 into 0.00.
        return rounded_amount + 0


class PriceItemsType(TypeDecorator[list[PriceItem]]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(
        self, value: list[PriceItem] | None, _dialect: Dialect
    ) -> list[dict[str, str]] | None:
        return None if value is None else [item.model_dump(mode="json") for item in value]

    def process_result_value(
        self, value: list[dict[str, str]] | None, _dialect: Dialect
    ) -> list[PriceItem] | None:
        return None if value is None else [PriceItem.model_validate(item) for item in value]
