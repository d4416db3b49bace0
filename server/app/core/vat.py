"""VAT, which is only displayed: every stored amount is before VAT."""

from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")


def compute_vat_amount(net_amount: Decimal, vat_rate: Decimal) -> Decimal:
    """Return `vat_rate` percent of `net_amount`, rounded half up to the cent."""
    return (net_amount * vat_rate / 100).quantize(CENT, ROUND_HALF_UP)


def compute_gross_amount(net_amount: Decimal | None, vat_rate: Decimal | None) -> Decimal | None:
    """Return `net_amount` with VAT, or None if there is no amount or no rate."""
    if net_amount is None or vat_rate is None:
        return None
    return net_amount + compute_vat_amount(net_amount, vat_rate)
