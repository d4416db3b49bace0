from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from app.core.pagination import Page, PageQuery
from app.core.schemas import (
    BOUNDED_INPUT,
    Amount,
    ApiModel,
    Omittable,
    Text,
    TimestampInput,
    UserSummary,
    check_item_count,
)
from app.models.notification import DevicePlatform, NotificationKind
from app.models.project import Role

MAX_PUSH_TOKEN_LENGTH = 512
MAX_NOTIFICATION_IDS = 500


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str = Field(description="`quote` where there is one, otherwise `projectName`.")
    quote: str | None = Field(description="The comment or the reason.")
    project_id: UUID
    project_name: str
    owner: UserSummary
    role: Role = Field(description="The recipient's role in the project.")
    amount: Amount | None = Field(
        description="For a request: the approved sum in an approval's notification, otherwise "
        "the requested sum."
    )
    gross_amount: Amount | None = Field(description="`amount` with the request's VAT rate.")
    job_id: UUID | None
    comment_id: UUID | None
    billing_request_id: UUID | None
    invoice_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationQuery(PageQuery):
    job_id: UUID | None = None
    unread_only: bool = False


class NotificationPage(Page[NotificationRead]):
    unread_count: int


class NotificationFilter(ApiModel):
    """At most one of the id fields. With none, every notification matches."""

    # A misspelled field would otherwise be ignored, and mark everything as read.
    model_config = ConfigDict(extra="forbid")

    ids: Omittable[Annotated[list[UUID], Field(max_length=MAX_NOTIFICATION_IDS), BOUNDED_INPUT]] = (
        None
    )
    job_id: Omittable[UUID] = None
    billing_request_id: Omittable[UUID] = None
    invoice_id: Omittable[UUID] = None
    created_before: Omittable[TimestampInput] = Field(
        default=None,
        description="Inclusive. A read that is sent late leaves newer notifications unread.",
    )

    @model_validator(mode="before")
    @classmethod
    def check_key_count(cls, data: object) -> object:
        """Each unknown key would otherwise add its own error to the response."""
        return check_item_count(data)

    @model_validator(mode="after")
    def check_field_count(self) -> Self:
        if len(self.model_fields_set - {"created_before"}) > 1:
            raise ValueError("send at most one of ids, jobId, billingRequestId and invoiceId")
        return self


class DeviceUpdate(ApiModel):
    push_token: Annotated[Text, Field(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH)]
    platform: DevicePlatform
