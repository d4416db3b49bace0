from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.likes import service

router = APIRouter(tags=["likes"])


@router.put("/jobs/{job_id}/like", status_code=204)
async def like_job(session: SessionDep, user: CurrentUser, job_id: UUID) -> None:
    await service.like_job(session, user, job_id)


@router.delete("/jobs/{job_id}/like", status_code=204)
async def unlike_job(session: SessionDep, user: CurrentUser, job_id: UUID) -> None:
    await service.unlike_job(session, user, job_id)
