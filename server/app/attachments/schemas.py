from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.attachments.models import AttachmentState
from app.schemas import ApiModel, Text

MAX_MIME_LENGTH = 255


class AttachmentCreate(ApiModel):
    id: UUID
    mime: Text = Field(max_length=MAX_MIME_LENGTH)
    size_bytes: int = Field(gt=0)


class AttachmentRead(ApiModel):
    id: UUID
    job_id: UUID
    uploader_id: UUID
    mime: str
    size_bytes: int
    state: AttachmentState
    created_at: datetime


class UploadTarget(ApiModel):
    attachment: AttachmentRead
    upload_url: str
