from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from app.core.clock import get_current_time
from app.core.database import build_enum_type


class AttachmentState(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class Attachment(SQLModel, table=True):
    __tablename__ = "attachment"
    __table_args__ = (
        Index("ix_attachment_job_id_created_at", "job_id", "created_at"),
        Index(
            "ix_attachment_unready_created_at",
            "created_at",
            postgresql_where=text("state <> 'ready'"),
        ),
        CheckConstraint(
            "state <> 'ready' OR object_key IS NOT NULL", name="ck_attachment_ready_has_object_key"
        ),
    )

    id: UUID = Field(primary_key=True)
    job_id: UUID = Field(foreign_key="job.id", ondelete="CASCADE")
    uploader_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    # The common prefix of the stored files' keys. Null until the content is stored.
    object_key: str | None = None
    # As declared by the client until the content is stored, then those of the stored file.
    mime: str
    size_bytes: int
    state: AttachmentState = Field(
        default=AttachmentState.UPLOADING, sa_type=build_enum_type(AttachmentState)
    )
    created_at: datetime = Field(default_factory=get_current_time)


class FileTombstone(SQLModel, table=True):
    """Marks the files whose key starts with `key_prefix` as deleted, until they are."""

    __tablename__ = "file_tombstone"

    key_prefix: str = Field(primary_key=True)
