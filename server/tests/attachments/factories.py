"""Creates attachments, as a row alone or through the HTTP API."""

from pathlib import Path
from uuid import UUID, uuid4

from httpx import AsyncClient, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job
from app.models.user import User
from app.storage.keys import generate_object_key
from tests.attachments.sample_media import build_photo
from tests.support.factories import save_row

PHOTO = build_photo()


async def create_attachment(
    session: AsyncSession, job: Job, uploader: User, **fields: object
) -> Attachment:
    """Commit a ready attachment that has no files."""
    attachment_id = uuid4()
    defaults = {
        "id": attachment_id,
        "job_id": job.id,
        "uploader_id": uploader.id,
        "object_key": generate_object_key(attachment_id),
        "mime": "image/jpeg",
        "size_bytes": len(PHOTO),
        "state": AttachmentState.READY,
    }
    return await save_row(session, Attachment(**defaults | fields))


async def create_attachments(
    session: AsyncSession, job: Job, uploader: User, count: int, **fields: object
) -> list[Attachment]:
    return [await create_attachment(session, job, uploader, **fields) for _ in range(count)]


async def post_attachment(client: AsyncClient, job: Job, **fields: object) -> Response:
    defaults = {"id": str(uuid4()), "mime": "image/jpeg", "sizeBytes": len(PHOTO)}
    return await client.post(f"/jobs/{job.id}/attachments", json=defaults | fields)


async def start_upload(client: AsyncClient, job: Job) -> UUID:
    response = (await post_attachment(client, job)).raise_for_status()
    return UUID(response.json()["attachment"]["id"])


async def put_content(client: AsyncClient, attachment_id: UUID, content: bytes = PHOTO) -> Response:
    return await client.put(f"/attachments/{attachment_id}/content", files={"file": content})


async def upload_attachment(client: AsyncClient, job: Job, content: bytes = PHOTO) -> UUID:
    """Create, upload and confirm an attachment, and return its id."""
    attachment_id = await start_upload(client, job)
    (await put_content(client, attachment_id, content)).raise_for_status()
    (await client.post(f"/attachments/{attachment_id}/confirm")).raise_for_status()
    return attachment_id


async def get_attachment_state(session: AsyncSession, attachment_id: UUID) -> AttachmentState:
    statement = select(col(Attachment.state)).where(col(Attachment.id) == attachment_id)
    return (await session.exec(statement)).one()


def list_files(media_directory: Path) -> list[Path]:
    return list(media_directory.glob("*/*"))
