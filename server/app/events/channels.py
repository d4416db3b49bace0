"""The JSON payloads that workers exchange by LISTEN/NOTIFY, each on its own channel.

PostgreSQL limits a payload to 8,000 bytes. The ids of a provider and 100 customers take half of it.
"""

from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from pydantic import BaseModel


class ChangeSubject(StrEnum):
    """What a change concerns, so that a client can refetch less than the whole project."""

    LIKE = "like"
    COMMENT = "comment"
    COMMENT_DELETION = "comment_deletion"
    OTHER = "other"


class Payload(BaseModel):
    channel: ClassVar[str]


class ChangePayload(Payload):
    channel = "benestare_change"

    project_id: UUID
    job_id: UUID | None
    subject: ChangeSubject
    comment_id: UUID | None
    user_ids: list[UUID]


class PushPayload(Payload):
    channel = "benestare_push"

    notification_id: UUID
    recipient_id: UUID


class ReadPayload(Payload):
    channel = "benestare_read"

    user_id: UUID
    unread_count: int


class SessionEndPayload(Payload):
    channel = "benestare_session_end"

    user_id: UUID
    # None ends every session of the user.
    session_token_id: UUID | None


CHANNELS = (
    ChangePayload.channel,
    PushPayload.channel,
    ReadPayload.channel,
    SessionEndPayload.channel,
)
