"""Causes each kind of notification through the HTTP API."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from httpx import AsyncClient

from app.models.notification import NotificationKind
from tests.attachments.sample_media import build_photo

JOB_TITLE = "Hallway dimmer"
COMMENT_BODY = "When do you start?"
REASON = "Not needed"
# These sum to 270.00.
PRICE_ITEMS = [
    {"description": "Labour", "quantity": "6.5", "unitPrice": "45.00"},
    {"description": "Discount", "quantity": "1", "unitPrice": "-22.50"},
]


async def post_json(client: AsyncClient, path: str, **body: object) -> dict:
    response = await client.post(path, json=body)
    return response.raise_for_status().json()


async def list_notifications(client: AsyncClient) -> list[dict]:
    response = await client.get("/notifications")
    return response.raise_for_status().json()["items"]


async def list_notification_titles(client: AsyncClient) -> list[str]:
    return [notification["title"] for notification in await list_notifications(client)]


@dataclass(frozen=True)
class ProjectEvents:
    project_id: UUID
    provider_client: AsyncClient
    customer_client: AsyncClient

    async def trigger_kind(self, kind: NotificationKind) -> None:
        """Run the steps that lead to `kind`. The last notification created is of that kind."""
        action_by_kind = {
            NotificationKind.JOB_CREATED: self.create_job,
            NotificationKind.JOB_COMPLETED: self.complete_job,
            NotificationKind.JOB_UPDATED: self.edit_rejected_job,
            NotificationKind.JOB_PLANNED: self.plan_job,
            NotificationKind.JOB_ACCEPTED: self.accept_job,
            NotificationKind.JOB_REJECTED: self.reject_job,
            NotificationKind.COMMENT_ADDED: self.add_comment,
            NotificationKind.JOB_LIKED: self.like_job,
            NotificationKind.ATTACHMENT_ADDED: self.add_photo,
            NotificationKind.BILLING_REQUESTED: self.create_request,
            NotificationKind.BILLING_REMINDER: self.send_reminder,
            NotificationKind.BILLING_CANCELLED: self.cancel_request,
            NotificationKind.BILLING_ACCEPTED: self.accept_request,
            NotificationKind.BILLING_MODIFIED: self.reduce_request,
            NotificationKind.BILLING_REJECTED: self.reject_request,
            NotificationKind.INVOICE_LINKED: self.link_invoice,
            NotificationKind.INVOICE_CORRECTED: self.correct_invoice,
            NotificationKind.INVOICE_UNLINKED: self.unlink_invoice,
        }
        await action_by_kind[kind]()

    async def create_job(self, title: str = JOB_TITLE, **fields: object) -> dict:
        path = f"/projects/{self.project_id}/jobs"
        return await post_json(self.provider_client, path, id=str(uuid4()), title=title, **fields)

    async def create_done_job_ids(self, job_count: int) -> list[str]:
        jobs = [await self.create_job(status="done") for _ in range(job_count)]
        return [job["id"] for job in jobs]

    async def complete_job(self) -> dict:
        job = await self.create_job()
        return await post_json(
            self.provider_client, f"/jobs/{job['id']}/complete", version=job["version"]
        )

    async def accept_job(self) -> dict:
        job = await self.create_job()
        return await post_json(
            self.customer_client, f"/jobs/{job['id']}/accept", version=job["version"]
        )

    async def reject_job(self) -> dict:
        job = await self.create_job()
        path = f"/jobs/{job['id']}/reject"
        return await post_json(self.customer_client, path, version=job["version"], reason=REASON)

    async def edit_job(self, job: dict, **fields: object) -> dict:
        body = {"version": job["version"], **fields}
        response = await self.provider_client.patch(f"/jobs/{job['id']}", json=body)
        return response.raise_for_status().json()

    async def edit_rejected_job(self) -> dict:
        return await self.edit_job(await self.reject_job(), amount="60.00")

    async def plan_job(self) -> dict:
        return await self.edit_job(await self.create_job(), plannedDate="2027-03-09")

    async def add_comment(self) -> dict:
        job = await self.create_job()
        path = f"/jobs/{job['id']}/comments"
        return await post_json(self.customer_client, path, id=str(uuid4()), body=COMMENT_BODY)

    async def like_job(self) -> dict:
        job = await self.create_job()
        response = await self.customer_client.put(f"/jobs/{job['id']}/like")
        response.raise_for_status()
        return job

    async def add_photo(self) -> dict:
        job = await self.create_job()
        attachment_id = str(uuid4())
        content = build_photo()
        upload_target = await post_json(
            self.customer_client,
            f"/jobs/{job['id']}/attachments",
            id=attachment_id,
            mime="image/jpeg",
            sizeBytes=len(content),
        )
        await self.customer_client.put(upload_target["uploadUrl"], files={"file": content})
        return await post_json(self.customer_client, f"/attachments/{attachment_id}/confirm")

    async def create_request(self, job_count: int = 3) -> dict:
        job_ids = await self.create_done_job_ids(job_count)
        path = f"/projects/{self.project_id}/billing-requests"
        return await post_json(self.provider_client, path, id=str(uuid4()), jobIds=job_ids)

    async def send_reminder(self) -> None:
        request = await self.create_request()
        await post_json(self.provider_client, f"/billing-requests/{request['id']}/remind")

    async def cancel_request(self) -> None:
        request = await self.create_request()
        await post_json(self.provider_client, f"/billing-requests/{request['id']}/cancel")

    async def accept_request(self, job_count: int = 3) -> None:
        request = await self.create_request(job_count)
        path = f"/billing-requests/{request['id']}/approve"
        await post_json(self.customer_client, path, jobIds=request["requestedJobIds"])

    async def reduce_request(self) -> dict:
        request = await self.create_request()
        path = f"/billing-requests/{request['id']}/approve"
        job_ids = request["requestedJobIds"][:2]
        return await post_json(self.customer_client, path, jobIds=job_ids, reason=REASON)

    async def reject_request(self) -> None:
        request = await self.create_request()
        path = f"/billing-requests/{request['id']}/reject"
        await post_json(self.customer_client, path, reason=REASON)

    async def link_invoice(self, job_count: int = 2) -> dict:
        return await post_json(
            self.provider_client,
            f"/projects/{self.project_id}/invoices",
            id=str(uuid4()),
            jobIds=await self.create_done_job_ids(job_count),
            externalNumber="2025/041",
            invoiceDate="2025-06-30",
        )

    async def correct_invoice(self) -> None:
        invoice = await self.link_invoice()
        body = {"externalNumber": "2025/042"}
        response = await self.provider_client.patch(f"/invoices/{invoice['id']}", json=body)
        response.raise_for_status()

    async def unlink_invoice(self) -> None:
        invoice = await self.link_invoice()
        response = await self.provider_client.delete(f"/invoices/{invoice['id']}")
        response.raise_for_status()
