"""What changed in a job since its last answer, old beside new."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.language import Language
from app.emails.wording import build_price_rows, describe_amount
from app.models.job import Job, JobAcceptance, JobEvent, JobEventKind
from app.models.price_item import PriceItem

ANSWER_KINDS = (JobEventKind.ACCEPTED, JobEventKind.REJECTED, JobEventKind.BILLING_APPROVED)


class FieldChange(NamedTuple):
    # A key of the catalog's `changes`.
    field: str
    old_value: str
    new_value: str


async def load_changes_by_job_id(
    session: AsyncSession, job_ids: Sequence[UUID], language: Language
) -> dict[UUID, list[FieldChange]]:
    """Return an entry for each of `job_ids` whose answer an edit reset. Callers authorize first."""
    statement = (
        select(Job, JobEvent)
        .join(JobEvent)
        .where(col(Job.id).in_(job_ids), Job.acceptance == JobAcceptance.PENDING)
        .where(col(JobEvent.kind).in_(ANSWER_KINDS))
        .order_by(col(JobEvent.sequence_number))
    )
    # A job's later answer replaces the entry of its earlier one.
    return {
        job.id: _list_changes(answer, job, language)
        for job, answer in await session.exec(statement)
    }


def _list_changes(answer: JobEvent, job: Job, language: Language) -> list[FieldChange]:
    old_amount = describe_amount(answer.amount, language, answer.is_billable is not False)
    new_amount = describe_amount(job.amount, language, job.is_billable)
    changes = [FieldChange("amount", old_amount, new_amount)]
    # An event of release 1.0 has no snapshot beyond its amount.
    if answer.title is not None:
        old_items, new_items = answer.price_items or [], job.price_items
        changes += [
            FieldChange(
                "price_items",
                _describe_differing_items(old_items, new_items, language),
                _describe_differing_items(new_items, old_items, language),
            ),
            FieldChange("title", answer.title, job.title),
            FieldChange("description", answer.description or "", job.description),
        ]
    return [change for change in changes if change.old_value != change.new_value]


def _describe_differing_items(
    items: list[PriceItem], other_items: list[PriceItem], language: Language
) -> str:
    differing_items = [item for item in items if items.count(item) != other_items.count(item)]
    rows = build_price_rows(differing_items, language)
    return "\n\n".join(f"{row.description}\n{row.calculation}" for row in rows)
