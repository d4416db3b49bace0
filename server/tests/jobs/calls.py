"""Creates and changes jobs through the HTTP API."""

from uuid import uuid4

from httpx import AsyncClient, Response

from app.models.job import Job
from app.models.project import Project

JOB_TITLE = "Replace the fuse box"


async def post_job(client: AsyncClient, project: Project, **fields: object) -> Response:
    body = {"id": str(uuid4()), "title": JOB_TITLE} | fields
    return await client.post(f"/projects/{project.id}/jobs", json=body)


async def publish_job(client: AsyncClient, project: Project, **fields: object) -> str:
    """Create a job and return its id."""
    return (await post_job(client, project, **fields)).raise_for_status().json()["id"]


async def patch_job(client: AsyncClient, job: Job, **fields: object) -> Response:
    return await client.patch(f"/jobs/{job.id}", json={"version": job.version} | fields)


async def post_completion(client: AsyncClient, job: Job, **fields: object) -> Response:
    return await client.post(f"/jobs/{job.id}/complete", json={"version": job.version} | fields)


async def post_answer(client: AsyncClient, job: Job, action: str, **fields: object) -> Response:
    return await client.post(f"/jobs/{job.id}/{action}", json={"version": job.version} | fields)
