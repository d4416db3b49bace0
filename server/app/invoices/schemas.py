from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from app.billing.schemas import JobIds
from app.core.schemas import EMPTY_AS_NULL, Amount, ApiModel, DateInput, Omittable, Text
from app.models.project import Role

MAX_INVOICE_NUMBER_LENGTH = 40
MAX_INVOICE_NOTE_LENGTH = 500
TIME_ZONE_NAMES = available_timezones()


def _check_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/Rome")
    return name


InvoiceNumber = Annotated[Text, Field(min_length=1, max_length=MAX_INVOICE_NUMBER_LENGTH)]
InvoiceNote = Annotated[
    Annotated[Text, Field(max_length=MAX_INVOICE_NOTE_LENGTH)] | None, EMPTY_AS_NULL
]


class InvoiceCreate(ApiModel):
    id: UUID
    job_ids: JobIds
    external_number: InvoiceNumber
    invoice_date: DateInput
    note: InvoiceNote = None


class InvoiceUpdate(ApiModel):
    external_number: Omittable[InvoiceNumber] = None
    invoice_date: Omittable[DateInput] = None
    note: InvoiceNote = None


class InvoiceExportQuery(ApiModel):
    project_id: UUID | None = None
    year: int | None = Field(default=None, ge=date.min.year, le=date.max.year)
    time_zone: Annotated[str, AfterValidator(_check_time_zone_name)] = Field(
        default="UTC", description="The IANA time zone of the completion dates."
    )


class InvoiceJobRead(ApiModel):
    id: UUID
    title: str
    amount: Amount | None
    done_at: datetime


class InvoiceRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    role: Role
    external_number: str
    invoice_date: date
    note: str | None = Field(description="Always null for a customer.")
    billing_request_id: UUID | None
    jobs: list[InvoiceJobRead]
    total_amount: Amount
    created_at: datetime
