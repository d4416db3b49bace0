from uuid import uuid4

import pytest
from pydantic import BaseModel, ValidationError

from app.jobs.schemas import JobAnswer, JobCompletion, JobCreate, JobQuery, JobUpdate

VALID_VALUES = {"id": uuid4(), "title": "Oven line", "version": 1}
PRICE_ITEM = {"description": "Labour", "quantity": "6.5", "unitPrice": "45"}


@pytest.mark.parametrize(
    ("schema", "name", "value"),
    [
        (JobCreate, "title", "   "),
        (JobCreate, "title", None),
        (JobCreate, "title", "null\x00byte"),
        pytest.param(JobCreate, "title", "x" * 121, id="title-too-long"),
        pytest.param(JobCreate, "description", "x" * 4001, id="description-too-long"),
        (JobCreate, "priority", "urgent"),
        (JobCreate, "amount", "-5"),
        (JobCreate, "amount", "1.234"),
        (JobCreate, "amount", "100000000"),
        (JobCreate, "plannedDate", "2027-02-30"),
        (JobCreate, "plannedDate", "2027-01-12T09:00:00Z"),
        (JobCreate, "priceItems", [PRICE_ITEM] * 51),
        (JobCreate, "priceItems", [PRICE_ITEM | {"description": " "}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"description": "null\x00byte"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"quantity": "0.00"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"quantity": "-1"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"quantity": "0.125"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"unitPrice": "-0.125"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"unitPrice": "-100000000"}]),
        (JobCreate, "priceItems", [PRICE_ITEM | {"unitPrice": "NaN"}]),
        (JobUpdate, "priceItems", None),
        (JobUpdate, "isBillable", None),
        (JobUpdate, "title", None),
        (JobUpdate, "priority", None),
        (JobUpdate, "version", None),
        (JobCompletion, "doneAt", "2025-01-05T10:00:00"),
        pytest.param(JobAnswer, "reason", "x" * 501, id="reason-too-long"),
        (JobQuery, "limit", "101"),
        (JobQuery, "doneSince", "2026-03-02T09:00:00"),
        (JobQuery, "query", "null\x00byte"),
    ],
)
def test_schema_refuses_invalid_field(schema: type[BaseModel], name: str, value: object) -> None:
    with pytest.raises(ValidationError) as error_info:
        schema.model_validate(VALID_VALUES | {name: value})

    assert {error["loc"][0] for error in error_info.value.errors()} == {name}


def test_title_length_counts_code_points_after_trimming() -> None:
    longest_title = "🔌" * 120

    assert JobCreate(id=uuid4(), title=f"  {longest_title}  ").title == longest_title
