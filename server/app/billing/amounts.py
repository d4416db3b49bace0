from collections.abc import Iterable
from decimal import Decimal


def sum_amounts(amounts: Iterable[Decimal | None]) -> Decimal:
    """Return the sum of `amounts`, skipping None, which stands for a job without an amount."""
    return sum((amount for amount in amounts if amount is not None), start=Decimal(0))
