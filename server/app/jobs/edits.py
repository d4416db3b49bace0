"""What an edit changes, and whether the job then needs a new answer."""

from collections.abc import Set

from app.core.errors import InvalidFieldError
from app.jobs.pricing import build_price_items, resolve_amount
from app.jobs.schemas import JobUpdate
from app.models.job import Job, JobAcceptance

_TEXT_FIELDS = frozenset({"title", "description"})
_PRICE_FIELDS = frozenset({"amount", "price_items"})


def apply_edit(job: Job, body: JobUpdate) -> set[str]:
    """Set the sent values on `job`, and return the names of the fields that changed.

    Raises like `resolve_amount`.
    """
    previous_values = job.model_dump()
    job.sqlmodel_update(
        body.model_dump(exclude_unset=True, exclude={"version", "description", "price_items"})
    )
    if "description" in body.model_fields_set:
        job.description = body.description or ""
    if body.price_items is not None:
        job.price_items = build_price_items(body.price_items)
    if job.price_items:
        _check_amount_not_cleared(body)
        job.amount = resolve_amount(job.price_items, body.amount)
    return {name for name, value in job.model_dump().items() if value != previous_values[name]}


def is_new_answer_needed(edited_job: Job, changed_fields: Set[str]) -> bool:
    if edited_job.is_billable and "is_billable" in changed_fields:
        return True
    if edited_job.acceptance is JobAcceptance.REJECTED:
        return changed_fields != {"planned_date"}
    if edited_job.acceptance is JobAcceptance.ACCEPTED:
        accepted_fields = _TEXT_FIELDS | _PRICE_FIELDS if edited_job.is_billable else _TEXT_FIELDS
        return not accepted_fields.isdisjoint(changed_fields)
    return False


def _check_amount_not_cleared(body: JobUpdate) -> None:
    is_amount_cleared = "amount" in body.model_fields_set and body.amount is None
    if is_amount_cleared and body.price_items is None:
        raise InvalidFieldError("amount", "amount=null requires priceItems=[]")
