from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.core.schemas import (
    EMPTY_AS_NULL,
    Amount,
    AmountInput,
    ApiModel,
    Omittable,
    Text,
    UserSummary,
)
from app.models.project import Role

MAX_PROJECT_NAME_LENGTH = 80
MAX_COMPANY_NAME_LENGTH = 80
MAX_VAT_RATE_PERCENT = 100


def _check_vat_rate(vat_rate: Decimal) -> Decimal:
    if vat_rate > MAX_VAT_RATE_PERCENT:
        raise ValueError(f"vatRate must be from 0 to {MAX_VAT_RATE_PERCENT}")
    return vat_rate


ProjectName = Annotated[Text, Field(min_length=1, max_length=MAX_PROJECT_NAME_LENGTH)]
CompanyName = Annotated[Text, Field(max_length=MAX_COMPANY_NAME_LENGTH)]
VatRateInput = Annotated[AmountInput, AfterValidator(_check_vat_rate)]


class ProjectCreate(ApiModel):
    id: UUID
    name: ProjectName
    customer_company: Annotated[CompanyName | None, EMPTY_AS_NULL] = None
    vat_rate: VatRateInput | None = None


class ProjectUpdate(ApiModel):
    name: Omittable[ProjectName] = None
    customer_company: Annotated[CompanyName | None, EMPTY_AS_NULL] = None
    vat_rate: VatRateInput | None = None
    archived: Omittable[bool] = None


class ProjectRead(ApiModel):
    id: UUID
    name: str
    customer_company: str | None
    vat_rate: Amount | None
    archived: bool
    created_at: datetime
    owner: UserSummary
    owner_phone_number: str | None
    role: Role
    can_approve: bool = Field(description="The caller is a customer who can approve.")
    has_approver: bool = Field(description="An active or invited member can approve.")
    member_count: int = Field(description="The active and invited members.")
    job_count: int
    done_count: int
    uninvoiced_count: int
    uninvoiced_amount: Amount
    invoice_count: int
    pending_job_count: int = Field(description="0 for a customer who cannot approve.")
    pending_request_count: int = Field(description="0 for a customer who cannot approve.")
    approved_request_count: int
