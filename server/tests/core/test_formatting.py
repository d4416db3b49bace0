from datetime import UTC, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from app.core.formatting import build_total_rows, format_amount, format_price_item, format_timestamp
from app.core.language import Language


@pytest.mark.parametrize(
    ("amount", "language", "expected"),
    [
        (Decimal("1040"), "en", "€1,040.00"),
        (Decimal("1040"), "it", "1.040,00\N{NO-BREAK SPACE}€"),
        (Decimal("49999999995.01"), "en", "€49,999,999,995.01"),
        (Decimal("-22.5"), "en", "\N{MINUS SIGN}€22.50"),
        (Decimal(0), "en", "€0.00"),
        (None, "en", "No amount"),
    ],
)
def test_amount_follows_language(amount: Decimal | None, language: Language, expected: str) -> None:
    assert format_amount(amount, language) == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "Labour · 6.5 × €45.00"), ("it", "Labour · 6,5 × 45,00\N{NO-BREAK SPACE}€")],
)
def test_price_item_follows_language(language: Language, expected: str) -> None:
    assert format_price_item("Labour", Decimal("6.50"), Decimal("45.00"), language) == expected


@pytest.mark.parametrize(
    ("language", "time_zone", "expected"),
    [
        ("en", "UTC", "31 December 2026, 23:30 (UTC)"),
        ("it", "Europe/Rome", "1 gennaio 2027, 00:30 (Europe/Rome)"),
    ],
)
def test_timestamp_is_in_named_time_zone(language: Language, time_zone: str, expected: str) -> None:
    timestamp = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)

    assert format_timestamp(timestamp, language, ZoneInfo(time_zone)) == expected


@pytest.mark.parametrize(
    ("vat_rate", "expected"),
    [
        (None, [("Total before VAT", "€500.00")]),
        (Decimal("0.00"), [("Total", "€500.00")]),
        (
            Decimal("22.00"),
            [("Before VAT", "€500.00"), ("VAT 22%", "€110.00"), ("Total", "€610.00")],
        ),
    ],
)
def test_total_rows_follow_vat_rate(
    vat_rate: Decimal | None, expected: list[tuple[str, str]]
) -> None:
    assert build_total_rows(Decimal(500), vat_rate, "en") == expected
