"""Turns the facts of an answer into the plain strings of its receipts and its approval record."""

from dataclasses import dataclass
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.approval_records.facts import AnswerFacts
from app.approval_records.texts import RECORD_TEXTS, RecordTexts
from app.billing.flags import is_flagged
from app.core.formatting import (
    TotalRow,
    build_total_rows,
    format_amount,
    format_date,
    format_price_item,
    format_timestamp,
)
from app.core.language import Language
from app.models.billing_request import BillingRequestLine
from app.models.job import JobAcceptance


class Detail(NamedTuple):
    label: str
    value: str


@dataclass(frozen=True, kw_only=True)
class LineText:
    title: str
    amount: str
    description: str
    price_items: list[Detail]
    # The completion date, then the flag if the line has one.
    notes: list[str]


@dataclass(frozen=True)
class SectionText:
    title: str
    lines: list[LineText]
    total_rows: list[TotalRow]


@dataclass(frozen=True, kw_only=True)
class AnswerText:
    headline: str
    cancellation: str | None
    details: list[Detail]
    # The approved or rejected lines, then the deferred ones if there are any.
    sections: list[SectionText]


def describe_answer(facts: AnswerFacts, language: Language, time_zone: ZoneInfo) -> AnswerText:
    """Users' text is not escaped here: each output format does that."""
    texts = RECORD_TEXTS[language]
    cancellation = None
    if facts.cancelled_at is not None:
        cancelled_at = format_timestamp(facts.cancelled_at, language, time_zone)
        cancellation = texts.cancelled.format(name=facts.provider_name, time=cancelled_at)
    return AnswerText(
        headline=_get_headline_template(facts, texts).format(
            name=facts.answered_by_name or texts.deleted_user,
            count=len(facts.approved_lines),
            requested_count=len(facts.lines),
        ),
        cancellation=cancellation,
        details=_list_details(facts, language, time_zone),
        sections=_describe_sections(facts, language, time_zone),
    )


def _get_headline_template(facts: AnswerFacts, texts: RecordTexts) -> str:
    approved_count = len(facts.approved_lines)
    if approved_count == 0:
        return texts.rejected
    if approved_count == len(facts.lines):
        return texts.approved_one if approved_count == 1 else texts.approved_all
    return texts.approved_one_of_several if approved_count == 1 else texts.approved_some


def _list_details(facts: AnswerFacts, language: Language, time_zone: ZoneInfo) -> list[Detail]:
    texts = RECORD_TEXTS[language]
    values_by_label = {
        texts.provider_label: facts.provider_name,
        texts.project_label: facts.project_name,
        texts.company_label: facts.customer_company,
        texts.requested_at_label: format_timestamp(facts.requested_at, language, time_zone),
        texts.answered_by_label: facts.answered_by_name or texts.deleted_user,
        texts.email_label: facts.answered_by_email,
        texts.answered_at_label: format_timestamp(facts.answered_at, language, time_zone),
        texts.channel_label: texts.channels[facts.answer_channel],
        texts.reason_label: facts.reason,
    }
    return [Detail(label, value) for label, value in values_by_label.items() if value is not None]


def _describe_sections(
    facts: AnswerFacts, language: Language, time_zone: ZoneInfo
) -> list[SectionText]:
    texts = RECORD_TEXTS[language]
    total_rows = build_total_rows(facts.total_amount, facts.vat_rate, language)
    approved_lines = [_describe_line(line, language, time_zone) for line in facts.approved_lines]
    unapproved_lines = [
        _describe_line(line, language, time_zone) for line in facts.lines if not line.is_approved
    ]
    if not approved_lines:
        return [SectionText(texts.rejected_section, unapproved_lines, total_rows)]
    sections = [SectionText(texts.approved_section, approved_lines, total_rows)]
    if unapproved_lines:
        # A second total could be mistaken for the approved one.
        sections.append(SectionText(texts.deferred_section, unapproved_lines, total_rows=[]))
    return sections


def _describe_line(line: BillingRequestLine, language: Language, time_zone: ZoneInfo) -> LineText:
    done_date = format_date(line.done_at.astimezone(time_zone).date(), language)
    notes = [RECORD_TEXTS[language].done_note.format(date=done_date)]
    if is_flagged(line.acceptance, line.last_answer):
        notes.append(_describe_flag(line, language))
    return LineText(
        title=line.title,
        amount=format_amount(line.amount, language),
        description=line.description,
        price_items=[
            Detail(
                format_price_item(item.description, item.quantity, item.unit_price, language),
                format_amount(item.amount, language),
            )
            for item in line.price_items
        ],
        notes=notes,
    )


def _describe_flag(line: BillingRequestLine, language: Language) -> str:
    texts = RECORD_TEXTS[language]
    if line.last_answer == JobAcceptance.REJECTED:
        return texts.rejected_flag
    if line.accepted_amount in (None, line.amount):
        return texts.changed_flag
    return texts.changed_amount_flag.format(amount=format_amount(line.accepted_amount, language))
