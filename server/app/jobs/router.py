from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.core.pagination import Page
from app.jobs import history, listing, queries, service, totals
from app.jobs.schemas import (
    JobAnswer,
    JobChange,
    JobCompletion,
    JobCreate,
    JobEventRead,
    JobFilter,
    JobQuery,
    JobRead,
    JobSummaryRead,
    JobUpdate,
    TotalsQuery,
    TotalsRead,
)
from app.storage.dependencies import FileStorageDep

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    session: SessionDep, user: CurrentUser, job_query: Annotated[JobQuery, Query()]
) -> Page[JobRead]:
    return await listing.list_jobs(session, user, job_query)


@router.get("/jobs/summary")
async def summarize_jobs(
    session: SessionDep, user: CurrentUser, filters: Annotated[JobFilter, Query()]
) -> JobSummaryRead:
    return await listing.summarize_jobs(session, user, filters)


@router.get("/jobs/{job_id}")
async def get_job(session: SessionDep, user: CurrentUser, job_id: UUID) -> JobRead:
    return await queries.get_job(session, user, job_id)


@router.get("/jobs/{job_id}/events")
async def list_job_events(
    session: SessionDep, user: CurrentUser, job_id: UUID
) -> list[JobEventRead]:
    return await history.list_job_events(session, user, job_id)


@router.get("/totals")
async def get_totals(
    session: SessionDep, user: CurrentUser, totals_query: Annotated[TotalsQuery, Query()]
) -> TotalsRead:
    return await totals.get_totals(session, user, totals_query)


@router.post("/projects/{project_id}/jobs", status_code=201)
async def create_job(
    session: SessionDep, user: CurrentUser, project_id: UUID, body: JobCreate
) -> JobRead:
    return await service.create_job(session, user, project_id, body)


@router.patch("/jobs/{job_id}")
async def update_job(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: JobUpdate
) -> JobRead:
    return await service.update_job(session, user, job_id, body)


@router.delete("/jobs/{job_id}", status_code=204)
async def delete_job(
    session: SessionDep, storage: FileStorageDep, user: CurrentUser, job_id: UUID
) -> None:
    await service.delete_job(session, storage, user, job_id)


@router.post("/jobs/{job_id}/complete")
async def complete_job(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: JobCompletion
) -> JobRead:
    return await service.complete_job(session, user, job_id, body)


@router.post("/jobs/{job_id}/reopen")
async def reopen_job(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: JobChange
) -> JobRead:
    return await service.reopen_job(session, user, job_id, body)


@router.post("/jobs/{job_id}/accept")
async def accept_job(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: JobAnswer
) -> JobRead:
    return await service.accept_job(session, user, job_id, body)


@router.post("/jobs/{job_id}/reject")
async def reject_job(
    session: SessionDep, user: CurrentUser, job_id: UUID, body: JobAnswer
) -> JobRead:
    return await service.reject_job(session, user, job_id, body)
