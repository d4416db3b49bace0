"""What changed in a job since its last answer, old beside new."""

from typing import NamedTuple

from app.core.language import Language
from app.emails.wording import build_price_rows, describe_amount
from app.jobs.schemas import JobEventRead, JobRead
from app.models.job import JobEventKind

ANSWER_KINDS = (JobEventKind.ACCEPTED, JobEventKind.REJECTED, JobEventKind.BILLING_APPROVED)


class FieldChange(NamedTuple):
    # A key of the catalog's `changes`.
    field: str
    old_value: str
    new_value: str


def find_last_answer(events: list[JobEventRead]) -> JobEventRead | None:
    return next((event for event in reversed(events) if event.kind in ANSWER_KINDS), None)


def list_changes(answer: JobEventRead, job: JobRead, language: Language) -> list[FieldChange]:
    old_values = _describe_fields(answer, language)
    new_values = _describe_fields(job, language)
    # An event of release 1.0 has no snapshot beyond its amount.
    fields = ["amount"] if answer.title is None else list(old_values)
    return [
        FieldChange(field, old_values[field], new_values[field])
        for field in fields
        if old_values[field] != new_values[field]
    ]


def _describe_fields(snapshot: JobEventRead | JobRead, language: Language) -> dict[str, str]:
    price_rows = build_price_rows(snapshot.price_items or [], language)
    return {
        "title": snapshot.title or "",
        "amount": describe_amount(snapshot.amount, language, snapshot.is_billable is not False),
        "price_items": "\n".join(row.label for row in price_rows),
        "description": snapshot.description or "",
    }
