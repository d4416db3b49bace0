from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time


class JobLike(SQLModel, table=True):
    __tablename__ = "job_like"

    job_id: UUID = Field(foreign_key="job.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(
        foreign_key="user_account.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime = Field(default_factory=get_current_time)
