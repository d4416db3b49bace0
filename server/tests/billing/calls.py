"""HTTP calls of the billing flow. `post_*` returns the response; `fetch_*` returns its JSON."""

import csv
from collections.abc import Iterable
from io import StringIO
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, Response

from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project

Json = dict[str, Any]

# They sum to 680.00.
PRICE_ITEMS = [
    {"description": "Labour", "quantity": "6.50", "unitPrice": "45.00"},
    {"description": "Panel", "quantity": "1.00", "unitPrice": "410.00"},
    {"description": "Discount", "quantity": "1.00", "unitPrice": "-22.50"},
]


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


async def answer_job(client: AsyncClient, job: Job, action: str, **fields: object) -> None:
    """Accept or reject the job's current version."""
    body = {"version": (await fetch_job(client, job))["version"]} | fields
    (await client.post(f"/jobs/{job.id}/{action}", json=body)).raise_for_status()


async def edit_job(client: AsyncClient, job: Job, **fields: object) -> None:
    body = {"version": (await fetch_job(client, job))["version"]} | fields
    (await client.patch(f"/jobs/{job.id}", json=body)).raise_for_status()


async def edit_project(client: AsyncClient, project: Project, **fields: object) -> None:
    (await client.patch(f"/projects/{project.id}", json=fields)).raise_for_status()


async def edit_membership(client: AsyncClient, membership: Membership, **fields: object) -> None:
    (await client.patch(f"/members/{membership.id}", json=fields)).raise_for_status()


async def fetch_csv_text(client: AsyncClient, path: str, **params: object) -> str:
    return (await client.get(path, params=params)).raise_for_status().content.decode("utf-8-sig")


async def fetch_csv_rows(client: AsyncClient, path: str, **params: object) -> list[dict[str, str]]:
    """Parse a CSV file of the English dialect."""
    return list(csv.DictReader(StringIO(await fetch_csv_text(client, path, **params))))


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
