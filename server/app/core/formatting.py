"""Amounts and dates as users read them in emails, portal pages, PDF and CSV files."""

from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel import Locale, dates, numbers

from app.core.language import Language
from app.core.vat import compute_vat_amount


class TotalRow(NamedTuple):
    label: str
    amount_text: str


class _AmountLabels(NamedTuple):
    no_amount: str
    before_vat: str
    vat: str
    total: str
    total_before_vat: str


_LOCALES: dict[Language, Locale] = {"en": Locale("en", "GB"), "it": Locale("it", "IT")}
_AMOUNT_LABELS: dict[Language, _AmountLabels] = {
    "en": _AmountLabels(
        no_amount="No amount",
        before_vat="Before VAT",
        vat="VAT {rate}%",
        total="Total",
        total_before_vat="Total before VAT",
    ),
    "it": _AmountLabels(
        no_amount="Senza importo",
        before_vat="IVA esclusa",
        vat="IVA {rate}%",
        total="Totale",
        total_before_vat="Totale IVA esclusa",
    ),
}


def format_amount(amount: Decimal | None, language: Language) -> str:
    """Return "€1,040.00" or "1.040,00 €". None, a job without an amount, gives "No amount"."""
    if amount is None:
        return _AMOUNT_LABELS[language].no_amount
    amount_text = numbers.format_currency(amount, "EUR", locale=_LOCALES[language])
    return amount_text.replace("-", "\N{MINUS SIGN}")


def format_number(number: Decimal, language: Language) -> str:
    """Return a quantity or rate without trailing zeros: "6.5" or "6,5"."""
    return numbers.format_decimal(number, locale=_LOCALES[language])


def format_spreadsheet_number(number: Decimal, language: Language) -> str:
    """Return "1040.00" or "1040,00", which a spreadsheet in `language` reads as a number."""
    return f"{number:.2f}".replace(".", numbers.get_decimal_symbol(_LOCALES[language]))


def format_price_item(
    description: str, quantity: Decimal, unit_price: Decimal, language: Language
) -> str:
    """Return "Labour · 6.5 × €45.00"."""
    quantity_text = format_number(quantity, language)
    return f"{description} · {quantity_text} × {format_amount(unit_price, language)}"


def format_date(calendar_date: date, language: Language) -> str:
    """Return "9 January 2027" or "9 gennaio 2027"."""
    return dates.format_date(calendar_date, "long", locale=_LOCALES[language])


def format_timestamp(timestamp: datetime, language: Language, time_zone: ZoneInfo) -> str:
    """Return "9 January 2027, 09:30 (Europe/Rome)"."""
    local_time = timestamp.astimezone(time_zone)
    return f"{format_date(local_time.date(), language)}, {local_time:%H:%M} ({time_zone.key})"


def build_total_rows(
    net_amount: Decimal, vat_rate: Decimal | None, language: Language
) -> list[TotalRow]:
    """Return the rows below a list of amounts. The last row is the total."""
    labels = _AMOUNT_LABELS[language]
    net_text = format_amount(net_amount, language)
    if vat_rate is None:
        return [TotalRow(labels.total_before_vat, net_text)]
    if vat_rate == 0:
        return [TotalRow(labels.total, net_text)]

    vat_amount = compute_vat_amount(net_amount, vat_rate)
    vat_label = labels.vat.format(rate=format_number(vat_rate, language))
    return [
        TotalRow(labels.before_vat, net_text),
        TotalRow(vat_label, format_amount(vat_amount, language)),
        TotalRow(labels.total, format_amount(net_amount + vat_amount, language)),
    ]
