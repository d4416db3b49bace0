from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, SQLModel

from app.core.clock import get_current_time


class Comment(SQLModel, table=True):
    __tablename__ = "comment"
    __table_args__ = (
        # Including deleted_at lets a job's comment count come from the index alone.
        Index(
            "ix_comment_job_id_created_at_id",
            "job_id",
            "created_at",
            "id",
            postgresql_include=["deleted_at"],
        ),
        CheckConstraint("deleted_at IS NULL OR body = ''", name="ck_comment_deleted_has_no_body"),
    )

    id: UUID = Field(primary_key=True)
    job_id: UUID = Field(foreign_key="job.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    body: str
    created_at: datetime = Field(default_factory=get_current_time)
    # A deleted comment keeps its row, so that a late retry of its id cannot restore it.
    deleted_at: datetime | None = None
