"""Builds requests and invoices through the API, so that their jobs are held as in production."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.job import Job, JobStatus
from app.models.project import Project
from tests.billing.calls import (
    Json,
    fetch_request,
    post_approval,
    post_cancellation,
    post_invoice,
    post_rejection,
    post_request,
)
from tests.jobs.factories import create_done_job, create_job


async def create_three_done_jobs(session: AsyncSession, project: Project) -> list[Job]:
    """Return jobs of 320.00, 180.00 and 540.00 in the API's order: latest completion first."""
    rows = [
        ("Kitchen pendant lights", "320.00", 20),
        ("Three worktop sockets", "180.00", 15),
        ("Video intercom", "540.00", 10),
    ]
    return [
        await create_done_job(
            session,
            project,
            title=title,
            amount=Decimal(amount),
            done_at=datetime(2025, 6, day, 12, tzinfo=UTC),
        )
        for title, amount, day in rows
    ]


async def create_many_done_jobs(
    session: AsyncSession, project: Project, job_count: int, **fields: object
) -> list[Job]:
    """Commit `job_count` done jobs in one transaction. `fields` override the model's."""
    defaults = {
        "project_id": project.id,
        "title": "Replace a socket",
        "status": JobStatus.DONE,
        "done_at": get_current_time(),
    }
    jobs = [Job(id=uuid4(), **defaults | fields) for _ in range(job_count)]
    session.add_all(jobs)
    await session.commit()
    return jobs


@dataclass(frozen=True)
class BillingFactory:
    session: AsyncSession
    project: Project
    provider_client: AsyncClient
    customer_client: AsyncClient

    async def create_request(self, jobs: Sequence[Job], state: str = "pending") -> Json:
        """Create a request in `state`. A modified one approves all of `jobs` but the last."""
        response = await post_request(self.provider_client, self.project, jobs)
        request = response.raise_for_status().json()
        match state:
            case "accepted":
                await post_approval(self.customer_client, request, jobs)
            case "modified":
                await post_approval(self.customer_client, request, jobs[:-1])
            case "rejected":
                await post_rejection(self.customer_client, request)
            case "cancelled":
                await post_cancellation(self.provider_client, request)
            case "invoiced":
                await post_approval(self.customer_client, request, jobs)
                await self.create_invoice(jobs)
        request = await fetch_request(self.provider_client, request)
        assert request["state"] == state
        return request

    async def create_invoice(self, jobs: Sequence[Job], **fields: object) -> Json:
        response = await post_invoice(self.provider_client, self.project, jobs, **fields)
        return response.raise_for_status().json()

    async def create_job(self, billing_status: str) -> Job:
        if billing_status == "not_done":
            return await create_job(self.session, self.project)
        is_billable = billing_status != "no_charge"
        job = await create_done_job(self.session, self.project, is_billable=is_billable)
        match billing_status:
            case "requested":
                await self.create_request([job])
            case "approved":
                await self.create_request([job], "accepted")
            case "invoiced":
                await self.create_invoice([job], externalNumber="2025/001")
        await self.session.refresh(job)
        return job
