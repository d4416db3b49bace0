"""The JSON frames and close codes of the `/ws` WebSocket."""

from enum import IntEnum
from typing import Literal, get_args
from uuid import UUID

from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import TypeAdapter
from pydantic.json_schema import JsonSchemaValue

from app.core.schemas import ApiModel
from app.events.channels import ChangeSubject
from app.notifications.schemas import NotificationRead


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class AuthenticationFrame(ApiModel):
    """The client's first and only frame."""

    token: str


class ReadyFrame(ApiModel):
    """Frames are delivered from now on. Earlier ones may be lost, so the client refetches."""

    type: Literal["ready"] = "ready"


class ChangeFrame(ApiModel):
    type: Literal["change"] = "change"
    project_id: UUID
    job_id: UUID | None
    subject: ChangeSubject
    comment_id: UUID | None


class PushFrame(ApiModel):
    type: Literal["push"] = "push"
    notification: NotificationRead


class ReadFrame(ApiModel):
    """The user marked notifications as read, on this device or another."""

    type: Literal["read"] = "read"
    unread_count: int


ServerFrame = ReadyFrame | ChangeFrame | PushFrame | ReadFrame


def build_frame_schemas() -> dict[str, JsonSchemaValue]:
    """Return the frames as OpenAPI components. FastAPI documents no WebSocket route."""
    schemas = {ChangeSubject.__name__: TypeAdapter(ChangeSubject).json_schema()}
    for frame_class in (AuthenticationFrame, *get_args(ServerFrame)):
        schema = frame_class.model_json_schema(ref_template=REF_TEMPLATE, mode="serialization")
        # The other nested types are components already, because HTTP routes return them.
        schema.pop("$defs", None)
        schemas[frame_class.__name__] = schema
    return schemas
