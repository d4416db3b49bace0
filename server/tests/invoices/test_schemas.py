from uuid import UUID, uuid4

import pytest
from pydantic import ValidationError

from app.core.clock import get_current_time
from app.invoices.schemas import InvoiceCreate, InvoiceUpdate

NEXT_YEAR = get_current_time().year + 1
VALID_BODY = {
    "id": uuid4(),
    "jobIds": [uuid4()],
    "externalNumber": "7",
    "invoiceDate": "2025-06-30",
}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("externalNumber", "  "),
        pytest.param("externalNumber", "x" * 41, id="externalNumber-41-characters"),
        ("externalNumber", "1\x00"),
        ("invoiceDate", "2025-02-30"),
        ("invoiceDate", "0027-01-09"),
        ("invoiceDate", None),
        pytest.param("note", "x" * 501, id="note-501-characters"),
        ("jobIds", []),
        ("jobIds", [UUID(int=index) for index in range(501)]),
        ("jobVersions", {UUID(int=index): 1 for index in range(501)}),
    ],
)
def test_new_invoice_refuses_invalid_field(name: str, value: object) -> None:
    with pytest.raises(ValidationError) as error_info:
        InvoiceCreate.model_validate(VALID_BODY | {name: value})

    assert [error["loc"] for error in error_info.value.errors()] == [(name,)]


@pytest.mark.parametrize("year", [1999, NEXT_YEAR + 1])
def test_invoice_date_refuses_impossible_year(year: int) -> None:
    with pytest.raises(ValidationError, match=f"year={year} must be from 2000 to {NEXT_YEAR}"):
        InvoiceUpdate.model_validate({"invoiceDate": f"{year}-06-30"})


@pytest.mark.parametrize("year", [2000, NEXT_YEAR])
def test_invoice_date_accepts_boundary_year(year: int) -> None:
    update = InvoiceUpdate.model_validate({"invoiceDate": f"{year}-06-30"})

    assert update.invoice_date.year == year
