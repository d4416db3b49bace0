"""Creates a demo job, with its answer, photos, comments and likes, through the services."""

from contextlib import nullcontext
from dataclasses import asdict
from datetime import datetime, timedelta
from decimal import Decimal
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from app.attachments.schemas import AttachmentCreate
from app.attachments.service import confirm_attachment, create_attachment
from app.attachments.uploads import upload_attachment_content
from app.comments.schemas import CommentCreate
from app.comments.service import create_comment
from app.jobs.schemas import JobAnswer, JobCompletion, JobCreate, JobRead, JobUpdate
from app.jobs.service import accept_job, complete_job, create_job, reject_job, update_job
from app.likes.service import like_job
from app.models.user import User
from dev.demo_data.context import SeedContext
from dev.demo_data.definitions import (
    DemoComment,
    DemoJob,
    DemoJobAnswer,
    DemoJobEdit,
    DemoLike,
    DemoPhoto,
)

PHOTO_DIRECTORY = Path(__file__).parent.parent / "photos"
# A photo that is posted with its job then follows the job in the timeline.
UPLOAD_DURATION = timedelta(seconds=5)


async def seed_job(
    context: SeedContext, provider: User, project_id: UUID, demo_job: DemoJob
) -> UUID:
    job = await _publish_job(context, provider, project_id, demo_job)
    if demo_job.answer is not None:
        job = await _answer_job(context, job, demo_job.answer)
    if demo_job.edit is not None:
        job = await _edit_job(context, provider, job, demo_job.edit)
    if demo_job.done_at is not None:
        await _mark_job_done(context, provider, job, demo_job.done_at)
    for photo in demo_job.photos:
        await _seed_photo(context, job.id, photo)
    for comment in demo_job.comments:
        await _seed_comment(context, job.id, comment)
    for like in demo_job.likes:
        await _seed_like(context, job.id, like)
    return job.id


async def _publish_job(
    context: SeedContext, provider: User, project_id: UUID, demo_job: DemoJob
) -> JobRead:
    body = JobCreate.model_validate(
        {
            "id": uuid4(),
            "title": demo_job.title,
            "description": demo_job.description,
            "priority": demo_job.priority,
            "amount": demo_job.amount,
            "price_items": [asdict(item) for item in demo_job.price_items],
            "is_billable": demo_job.is_billable,
            "planned_date": demo_job.planned_date,
        }
    )
    async with context.open_session_at(demo_job.created_at) as session:
        return await create_job(session, provider, project_id, body)


async def _answer_job(context: SeedContext, job: JobRead, answer: DemoJobAnswer) -> JobRead:
    user = context.users[answer.user]
    body = JobAnswer(version=job.version, reason=answer.reject_reason)
    async with context.open_session_at(answer.at) as session:
        if answer.reject_reason is None:
            return await accept_job(session, user, job.id, body)
        return await reject_job(session, user, job.id, body)


async def _edit_job(
    context: SeedContext, provider: User, job: JobRead, edit: DemoJobEdit
) -> JobRead:
    body = JobUpdate(version=job.version, description=edit.description, amount=Decimal(edit.amount))
    async with context.open_session_at(edit.at) as session:
        return await update_job(session, provider, job.id, body)


async def _mark_job_done(
    context: SeedContext, provider: User, job: JobRead, done_at: datetime
) -> None:
    async with context.open_session_at(done_at) as session:
        await complete_job(session, provider, job.id, JobCompletion(version=job.version))


async def _seed_photo(context: SeedContext, job_id: UUID, photo: DemoPhoto) -> None:
    user = context.users[photo.user]
    content = (PHOTO_DIRECTORY / photo.file_name).read_bytes()
    body = AttachmentCreate(id=uuid4(), mime="image/jpeg", size_bytes=len(content))
    source = nullcontext(BytesIO(content))
    async with context.open_session_at(photo.at + UPLOAD_DURATION) as session:
        await create_attachment(session, context.settings, user, job_id, body)
        await upload_attachment_content(
            session, context.settings, context.file_storage, user, body.id, source
        )
        await confirm_attachment(session, user, body.id)


async def _seed_comment(context: SeedContext, job_id: UUID, comment: DemoComment) -> None:
    body = CommentCreate(id=uuid4(), body=comment.body)
    async with context.open_session_at(comment.at) as session:
        await create_comment(session, context.users[comment.user], job_id, body)


async def _seed_like(context: SeedContext, job_id: UUID, like: DemoLike) -> None:
    async with context.open_session_at(like.at) as session:
        await like_job(session, context.users[like.user], job_id)
