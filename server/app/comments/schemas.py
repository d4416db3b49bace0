from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, Text, UserSummary

MAX_COMMENT_LENGTH = 2000


class CommentCreate(ApiModel):
    id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_COMMENT_LENGTH)]


class CommentRead(ApiModel):
    id: UUID
    job_id: UUID
    author: UserSummary
    body: str
    created_at: datetime
