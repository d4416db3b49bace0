from uuid import UUID

from fastapi import APIRouter, status

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.projects import service
from app.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate

router = APIRouter(tags=["projects"])


@router.get("/projects")
async def list_projects(session: SessionDep, user: CurrentUser) -> list[ProjectRead]:
    return await service.list_projects(session, user)


@router.post("/projects", status_code=status.HTTP_201_CREATED)
async def create_project(
    session: SessionDep, user: CurrentUser, body: ProjectCreate
) -> ProjectRead:
    return await service.create_project(session, user, body)


@router.get("/projects/{project_id}")
async def get_project(session: SessionDep, user: CurrentUser, project_id: UUID) -> ProjectRead:
    return await service.get_project(session, user, project_id)


@router.patch("/projects/{project_id}")
async def update_project(
    session: SessionDep, user: CurrentUser, project_id: UUID, body: ProjectUpdate
) -> ProjectRead:
    return await service.update_project(session, user, project_id, body)
