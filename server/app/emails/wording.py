"""Words and formats jobs and requests for emails and portal pages."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from app.billing.amounts import sum_amounts
from app.billing.schemas import BillingRequestLineRead, BillingRequestRead
from app.core.formatting import (
    TotalRow,
    build_total_rows,
    format_amount,
    format_date,
    format_number,
)
from app.core.language import Language
from app.emails.customer_context import CustomerContext
from app.jobs.schemas import JobRead
from app.mail.rendering import EMAIL_TEXTS
from app.mail.templating import get_plural_form
from app.models.notification import NotificationKind
from app.models.price_item import PriceItem
from app.notifications.titles import TITLE_CATALOGS


@dataclass(frozen=True)
class PriceRow:
    description: str
    calculation: str
    amount: str


@dataclass(frozen=True)
class JobText:
    title: str
    description: str
    status: str
    amount: str
    price_rows: list[PriceRow]


@dataclass(frozen=True)
class TotalText:
    rows: list[TotalRow]
    # The total alone, for a subject or a button.
    amount: str | None
    # How many lines the total leaves out.
    note: str | None


def describe_total(
    lines: list[BillingRequestLineRead], vat_rate: Decimal | None, language: Language
) -> TotalText:
    net_amount = sum_amounts(line.amount for line in lines)
    missing_count = sum(line.amount is None for line in lines)
    note = get_plural_form(EMAIL_TEXTS[language]["request"], "missing_amounts", missing_count)
    return TotalText(
        rows=build_total_rows(net_amount, vat_rate, language),
        amount=format_total(net_amount, vat_rate, language),
        note=note.format(count=missing_count) if missing_count else None,
    )


def describe_job(job: JobRead, context: CustomerContext) -> JobText:
    return JobText(
        title=job.title,
        description=job.description,
        status=_describe_status(job, context),
        amount=describe_amount(job.amount, context.language, job.is_billable),
        price_rows=build_price_rows(job.price_items, context.language) if job.is_billable else [],
    )


def describe_line(line: BillingRequestLineRead, context: CustomerContext) -> JobText:
    return JobText(
        title=line.title,
        description=line.description,
        status=_describe_completion(line.done_at, context),
        amount=describe_amount(line.amount, context.language),
        price_rows=build_price_rows(line.price_items, context.language),
    )


def describe_amount(amount: Decimal | None, language: Language, is_billable: bool = True) -> str:
    if not is_billable:
        return EMAIL_TEXTS[language]["job"]["no_charge"]
    return format_amount(amount, language)


def build_price_rows(price_items: list[PriceItem], language: Language) -> list[PriceRow]:
    return [
        PriceRow(
            item.description,
            _format_calculation(item, language),
            format_amount(item.amount, language),
        )
        for item in price_items
    ]


def build_job_total_rows(job: JobRead, language: Language) -> list[TotalRow]:
    """Return no rows for a job without a price."""
    if job.amount is None or not job.is_billable:
        return []
    return build_total_rows(job.amount, job.vat_rate, language)


def format_job_total(job: JobRead, language: Language) -> str:
    """Return what the customer would pay, with VAT if the project has a rate."""
    total_rows = build_job_total_rows(job, language)
    if not total_rows:
        return describe_amount(job.amount, language, job.is_billable)
    return total_rows[-1].amount_text


def format_total(net_amount: Decimal, vat_rate: Decimal | None, language: Language) -> str | None:
    """Return None for a sum of 0, which would make jobs without an amount look free."""
    if net_amount == 0:
        return None
    return build_total_rows(net_amount, vat_rate, language)[-1].amount_text


def format_request_title(request: BillingRequestRead, language: Language) -> str:
    catalog = TITLE_CATALOGS[language]
    template = catalog.templates[NotificationKind.BILLING_REQUESTED]
    return template.format(jobs=catalog.format_job_count(request.requested_job_count))


def format_request_heading(request: BillingRequestRead, language: Language) -> str:
    job_count = request.requested_job_count
    template = get_plural_form(EMAIL_TEXTS[language]["request"], "heading", job_count)
    return template.format(name=request.owner.display_name, count=job_count)


def _format_calculation(item: PriceItem, language: Language) -> str:
    return f"{format_number(item.quantity, language)} × {format_amount(item.unit_price, language)}"


def _describe_status(job: JobRead, context: CustomerContext) -> str:
    text = EMAIL_TEXTS[context.language]["job"]
    if job.done_at is not None:
        return _describe_completion(job.done_at, context)
    if job.planned_date is not None:
        return text["planned"].format(day=format_date(job.planned_date, context.language))
    return text["todo"]


def _describe_completion(done_at: datetime, context: CustomerContext) -> str:
    done_date = done_at.astimezone(context.settings.time_zone).date()
    template = EMAIL_TEXTS[context.language]["job"]["done"]
    return template.format(day=format_date(done_date, context.language))
