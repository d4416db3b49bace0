from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, Text
from app.jobs.attachments import AttachmentRead

MAX_MIME_LENGTH = 255


class AttachmentCreate(ApiModel):
    id: UUID
    mime: Text = Field(max_length=MAX_MIME_LENGTH)
    size_bytes: int = Field(gt=0)


class UploadTarget(ApiModel):
    attachment: AttachmentRead
    upload_url: str
