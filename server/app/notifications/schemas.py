from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from app.core.pagination import Page
from app.core.schemas import ApiModel, Omittable, Text
from app.models.notification import DevicePlatform, NotificationKind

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
    job_id: UUID | None
    billing_request_id: UUID | None
    invoice_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationRead]):
    unread_count: int


class NotificationFilter(ApiModel):
    """At most one of the fields. With none, every notification matches."""

    # A misspelled field would otherwise be ignored, and mark everything as read.
    model_config = ConfigDict(extra="forbid", json_schema_extra={"maxProperties": 1})

    ids: Omittable[Annotated[list[UUID], Field(max_length=MAX_NOTIFICATION_IDS)]] = None
    job_id: Omittable[UUID] = None
    billing_request_id: Omittable[UUID] = None

    @model_validator(mode="after")
    def check_field_count(self) -> Self:
        if len(self.model_fields_set) > 1:
            raise ValueError("at most one of ids, jobId and billingRequestId may be sent")
        return self


class DeviceUpdate(ApiModel):
    push_token: Annotated[Text, Field(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH)]
    platform: DevicePlatform
