from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import EMPTY_AS_NULL, Amount, ApiModel, Omittable, Text, UserSummary
from app.models.project import Role

MAX_PROJECT_NAME_LENGTH = 80
MAX_COMPANY_NAME_LENGTH = 80

ProjectName = Annotated[Text, Field(min_length=1, max_length=MAX_PROJECT_NAME_LENGTH)]
CompanyName = Annotated[Text, Field(max_length=MAX_COMPANY_NAME_LENGTH)]


class ProjectCreate(ApiModel):
    id: UUID
    name: ProjectName
    customer_company: Annotated[CompanyName | None, EMPTY_AS_NULL] = None


class ProjectUpdate(ApiModel):
    name: Omittable[ProjectName] = None
    customer_company: Annotated[CompanyName | None, EMPTY_AS_NULL] = None
    archived: Omittable[bool] = None


class ProjectRead(ApiModel):
    id: UUID
    name: str
    customer_company: str | None
    archived: bool
    created_at: datetime
    owner: UserSummary
    role: Role
    job_count: int
    done_count: int
    uninvoiced_count: int
    uninvoiced_amount: Amount
    pending_job_count: int
    pending_request_count: int
    approved_request_count: int
