from decimal import Decimal

import pytest

from app.core.vat import compute_gross_amount


@pytest.mark.parametrize(
    ("net_amount", "vat_rate", "expected"),
    [
        ("85.00", "22", "103.70"),
        ("1040.00", "22", "1268.80"),
        ("85.00", "0", "85.00"),
        pytest.param("0.25", "10", "0.28", id="half-cent-rounds-up"),
        pytest.param("0.24", "10", "0.26", id="below-half-cent-rounds-down"),
        ("100.00", "5.5", "105.50"),
        ("49999999995.00", "100", "99999999990.00"),
    ],
)
def test_gross_amount_adds_rounded_vat(net_amount: str, vat_rate: str, expected: str) -> None:
    assert compute_gross_amount(Decimal(net_amount), Decimal(vat_rate)) == Decimal(expected)


@pytest.mark.parametrize(("net_amount", "vat_rate"), [(None, Decimal(22)), (Decimal(85), None)])
def test_gross_amount_is_none_without_amount_or_rate(
    net_amount: Decimal | None, vat_rate: Decimal | None
) -> None:
    assert compute_gross_amount(net_amount, vat_rate) is None
