"""Creates invites, and fills the limits on them."""

from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.members.invites import INVITES_PER_PROVIDER
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from app.rate_limits.service import consume_rate_limit


async def post_invite(client: AsyncClient, project: Project, email: str) -> Response:
    return await client.post(f"/projects/{project.id}/members", json={"email": email})


async def create_invites(session: AsyncSession, project: Project, count: int) -> None:
    for index in range(count):
        session.add(Membership(project_id=project.id, email=f"invited-{index}@example.com"))
    await session.commit()


async def record_invite_emails(
    session: AsyncSession, settings: Settings, provider: User, count: int
) -> None:
    for _ in range(count):
        await consume_rate_limit(session, settings, INVITES_PER_PROVIDER, key=str(provider.id))
    await session.commit()
