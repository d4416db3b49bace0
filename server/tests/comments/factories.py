"""Factories that commit one comment each. Keyword arguments override the model's fields."""

from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.comment import Comment
from app.models.job import Job
from app.models.user import User
from tests.support.factories import save_row


async def create_comment(
    session: AsyncSession, job: Job, author: User, **fields: object
) -> Comment:
    defaults = {"id": uuid4(), "job_id": job.id, "author_id": author.id, "body": "Looks good"}
    return await save_row(session, Comment(**defaults | fields))


async def create_deleted_comment(session: AsyncSession, job: Job, author: User) -> Comment:
    return await create_comment(session, job, author, body="", deleted_at=get_current_time())
