"""Reads that the job tests assert on."""

from typing import Any
from uuid import UUID

from httpx import AsyncClient
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.notification import Notification
from app.models.project import Project
from app.models.user import User


async def get_job(client: AsyncClient, job: Job) -> dict[str, Any]:
    return (await client.get(f"/jobs/{job.id}")).raise_for_status().json()


async def get_project(client: AsyncClient, project: Project) -> dict[str, Any]:
    return (await client.get(f"/projects/{project.id}")).raise_for_status().json()


async def list_events(client: AsyncClient, job_id: UUID | str) -> list[dict[str, Any]]:
    response = await client.get(f"/jobs/{job_id}/events")
    return response.raise_for_status().json()


async def list_job_titles(client: AsyncClient, **params: object) -> list[str]:
    response = await client.get("/jobs", params=params)
    return [job["title"] for job in response.raise_for_status().json()["items"]]


async def list_notification_kinds(session: AsyncSession, recipient: User) -> list[str]:
    statement = (
        select(col(Notification.kind))
        .where(col(Notification.recipient_id) == recipient.id)
        .order_by(col(Notification.created_at))
    )
    return list(await session.exec(statement))
