from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.billing.schemas import ExportQuery, JobIds, JobVersions
from app.core.clock import get_current_time
from app.core.schemas import (
    EMPTY_AS_NULL,
    Amount,
    ApiModel,
    DateInput,
    Omittable,
    Text,
    UserSummary,
)
from app.models.job import JobAcceptance
from app.models.price_item import PriceItem
from app.models.project import Role
from app.projects.paging import ProjectPageQuery

MAX_INVOICE_NUMBER_LENGTH = 40
MAX_INVOICE_NOTE_LENGTH = 500
MIN_INVOICE_YEAR = 2000


def _check_invoice_year(invoice_date: date) -> date:
    max_year = get_current_time().year + 1
    if not MIN_INVOICE_YEAR <= invoice_date.year <= max_year:
        raise ValueError(f"year={invoice_date.year} must be from {MIN_INVOICE_YEAR} to {max_year}")
    return invoice_date


InvoiceDate = Annotated[DateInput, AfterValidator(_check_invoice_year)]
Year = Annotated[int, Field(ge=date.min.year, le=date.max.year)]
InvoiceNumber = Annotated[Text, Field(min_length=1, max_length=MAX_INVOICE_NUMBER_LENGTH)]
InvoiceNote = Annotated[
    Annotated[Text, Field(max_length=MAX_INVOICE_NOTE_LENGTH)] | None, EMPTY_AS_NULL
]


class InvoiceCreate(ApiModel):
    id: UUID
    job_ids: JobIds
    job_versions: JobVersions | None = None
    external_number: InvoiceNumber
    invoice_date: InvoiceDate
    note: InvoiceNote = None


class InvoiceUpdate(ApiModel):
    external_number: Omittable[InvoiceNumber] = None
    invoice_date: Omittable[InvoiceDate] = None
    note: InvoiceNote = None


class InvoiceQuery(ProjectPageQuery):
    year: Year | None = None
    external_number: InvoiceNumber | None = Field(default=None, description="In any letter case.")


class InvoiceMonthQuery(ApiModel):
    project_id: UUID | None = None
    role: Role | None = None


class InvoiceExportQuery(ExportQuery):
    role: Role = Role.PROVIDER
    year: Year | None = None


class InvoiceJobRead(ApiModel):
    id: UUID
    title: str
    amount: Amount | None
    price_items: list[PriceItem]
    done_at: datetime
    acceptance: JobAcceptance


class InvoiceRead(ApiModel):
    id: UUID
    project_id: UUID
    project_name: str
    owner: UserSummary
    role: Role
    external_number: str
    invoice_date: date
    note: str | None = Field(description="Always null for a customer.")
    billing_request_id: UUID | None
    jobs: list[InvoiceJobRead]
    total_amount: Amount
    vat_rate: Amount | None = Field(description="The request's rate, or else the project's.")
    created_at: datetime


class InvoiceMonthRead(ApiModel):
    year: int
    month: int = Field(description="From 1 to 12.")
    invoice_count: int
    amount: Amount
    is_vat_exempt: bool = Field(description="Whether the VAT rate of every invoice is 0.")


class LastLinkedInvoiceRead(ApiModel):
    """Both fields are null if the caller has linked no invoice."""

    external_number: str | None = None
    invoice_date: date | None = None
