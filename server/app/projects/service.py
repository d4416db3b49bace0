"""Creating, reading, editing and archiving projects."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.accounts import lock_user
from app.core.idempotency import insert_once
from app.events.publishing import publish_change
from app.models.project import Project, Role
from app.models.user import User
from app.projects.access import authorize_project, lock_project
from app.projects.queries import read_project, read_visible_projects
from app.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate


async def list_projects(session: AsyncSession, user: User) -> list[ProjectRead]:
    """Return the user's projects in both roles, archived ones included.

    The order is by the newest job, or by the project's creation if it has none, latest first.
    """
    return await read_visible_projects(session, user)


async def get_project(session: AsyncSession, user: User, project_id: UUID) -> ProjectRead:
    """Raises `not_found` and `membership_removed`."""
    await authorize_project(session, user, project_id)
    return await read_project(session, user, project_id)


async def create_project(session: AsyncSession, user: User, body: ProjectCreate) -> ProjectRead:
    """Create a project, or return it again on a retry. Raises `id_conflict`."""
    await lock_user(session, user.id)
    project = Project(owner_id=user.id, **body.model_dump())
    if await insert_once(session, project, is_retry=lambda row: row.owner_id == user.id):
        await publish_change(session, body.id)
    return await read_project(session, user, body.id)


async def update_project(
    session: AsyncSession, user: User, project_id: UUID, body: ProjectUpdate
) -> ProjectRead:
    """Raises `not_found`, `membership_removed` and `forbidden`."""
    access = await lock_project(session, user, project_id, Role.PROVIDER)
    access.project.sqlmodel_update(body.model_dump(exclude_unset=True))
    await session.flush()
    await publish_change(session, project_id)
    return await read_project(session, user, project_id)
