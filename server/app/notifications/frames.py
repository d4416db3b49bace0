"""The JSON frames and close codes of the `/ws` WebSocket."""

from enum import IntEnum
from typing import Literal
from uuid import UUID

from app.core.schemas import ApiModel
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


class PushFrame(ApiModel):
    type: Literal["push"] = "push"
    notification: NotificationRead


ServerFrame = ReadyFrame | ChangeFrame | PushFrame
