"""The LISTEN/NOTIFY channels between workers, and their JSON payloads.

PostgreSQL limits a payload to 8,000 bytes. The ids of an owner and 100 members take half of it.
"""

from uuid import UUID

from pydantic import BaseModel

CHANGE_CHANNEL = "benestare_change"
PUSH_CHANNEL = "benestare_push"
SESSION_END_CHANNEL = "benestare_session_end"


class ChangePayload(BaseModel):
    project_id: UUID
    job_id: UUID | None
    user_ids: set[UUID]


class PushPayload(BaseModel):
    notification_id: UUID
    recipient_id: UUID


class SessionEndPayload(BaseModel):
    user_id: UUID
    # None ends every session of the user.
    session_token_id: UUID | None
