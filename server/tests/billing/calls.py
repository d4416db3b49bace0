"""HTTP calls of the billing flow. `post_*` returns the response; `fetch_*` returns its JSON."""

from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, Response

from app.models.job import Job
from app.models.project import Project

Json = dict[str, Any]


def list_job_ids(jobs: Iterable[Job]) -> list[str]:
    return [str(job.id) for job in jobs]


async def post_request(
    client: AsyncClient, project: Project, jobs: Iterable[Job], **fields: object
) -> Response:
    body = {"id": str(uuid4()), "jobIds": list_job_ids(jobs)} | fields
    return await client.post(f"/projects/{project.id}/billing-requests", json=body)


async def post_approval(
    client: AsyncClient, request: Json, jobs: Iterable[Job], **fields: object
) -> Response:
    body = {"jobIds": list_job_ids(jobs)} | fields
    return await client.post(f"/billing-requests/{request['id']}/approve", json=body)


async def post_rejection(client: AsyncClient, request: Json, **fields: object) -> Response:
    return await client.post(f"/billing-requests/{request['id']}/reject", json=fields)


async def post_cancellation(client: AsyncClient, request: Json, **fields: object) -> Response:
    return await client.post(f"/billing-requests/{request['id']}/cancel", json=fields)


async def post_reminder(client: AsyncClient, request: Json) -> Response:
    return await client.post(f"/billing-requests/{request['id']}/remind")


async def post_invoice(
    client: AsyncClient, project: Project, jobs: Iterable[Job], **fields: object
) -> Response:
    defaults = {
        "id": str(uuid4()),
        "jobIds": list_job_ids(jobs),
        "externalNumber": "2025/041",
        "invoiceDate": "2025-06-30",
    }
    return await client.post(f"/projects/{project.id}/invoices", json=defaults | fields)


async def fetch_request(client: AsyncClient, request: Json) -> Json:
    return (await client.get(f"/billing-requests/{request['id']}")).raise_for_status().json()


async def fetch_job(client: AsyncClient, job: Job) -> Json:
    return (await client.get(f"/jobs/{job.id}")).raise_for_status().json()


async def fetch_billing_statuses(client: AsyncClient, jobs: Iterable[Job]) -> list[str]:
    return [(await fetch_job(client, job))["billingStatus"] for job in jobs]


async def fetch_notification_kinds(client: AsyncClient) -> list[str]:
    """Return the kinds of the caller's notifications, oldest first."""
    notifications = (await client.get("/notifications")).raise_for_status().json()["items"]
    return [notification["kind"] for notification in reversed(notifications)]
