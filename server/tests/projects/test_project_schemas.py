from uuid import uuid4

import pytest
from pydantic import BaseModel, ValidationError

from app.projects.schemas import ProjectCreate, ProjectUpdate


@pytest.mark.parametrize("schema", [ProjectCreate, ProjectUpdate])
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", "   "),
        ("name", None),
        ("name", "null\x00byte"),
        pytest.param("name", "x" * 81, id="name-too-long"),
        pytest.param("customerCompany", "x" * 81, id="company-too-long"),
        ("vatRate", "-1"),
        ("vatRate", "100.01"),
        ("vatRate", "22.555"),
        ("vatRate", "22%"),
        ("vatRate", "NaN"),
    ],
)
def test_schema_refuses_invalid_field(schema: type[BaseModel], name: str, value: object) -> None:
    with pytest.raises(ValidationError, match=f"\n{name}"):
        schema.model_validate({"id": uuid4(), "name": "Warehouse", name: value})


def test_archived_cannot_be_null() -> None:
    with pytest.raises(ValidationError, match="archived"):
        ProjectUpdate.model_validate({"archived": None})
