from uuid import uuid4

from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.notification import Notification, NotificationKind
from app.models.project import Project
from app.models.user import User
from tests.jobs.factories import create_job
from tests.support.factories import save_row


async def create_notification(
    session: AsyncSession, project: Project, recipient: User, **fields: object
) -> Notification:
    """Commit a new job and a `job_created` notification of it."""
    job = await create_job(session, project)
    defaults = {
        "recipient_id": recipient.id,
        "kind": NotificationKind.JOB_CREATED,
        "project_id": project.id,
        "job_id": job.id,
    }
    return await save_row(session, Notification(**defaults | fields))


async def register_device(client: AsyncClient, push_token: str | None = None) -> None:
    body = {"pushToken": push_token or str(uuid4()), "platform": "android"}
    response = await client.put("/me/device", json=body)
    response.raise_for_status()
