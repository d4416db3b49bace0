"""Approving a line accepts its job. No other step of a request changes a job's acceptance."""

import pytest
from httpx import AsyncClient

from app.models.job import Job
from tests.billing.calls import answer_job, fetch_job, post_cancellation
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error


async def fetch_acceptances(client: AsyncClient, jobs: list[Job]) -> list[str]:
    return [(await fetch_job(client, job))["acceptance"] for job in jobs]


async def test_approval_accepts_only_approved_jobs(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs, "modified")

    acceptances = await fetch_acceptances(customer_client, done_jobs)
    assert acceptances == ["accepted", "accepted", "pending"]


async def test_approval_overrides_rejection_of_job(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await answer_job(customer_client, done_jobs[0], "reject", reason="Too dear")

    await billing_factory.create_request(done_jobs, "accepted")

    job = await fetch_job(customer_client, done_jobs[0])
    assert (job["acceptance"], job["rejectReason"]) == ("accepted", None)


async def test_approval_increments_version_only_of_newly_accepted_job(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await answer_job(customer_client, done_jobs[0], "accept")

    request = await billing_factory.create_request(done_jobs, "modified")

    assert [line["jobVersion"] for line in request["lines"]] == [2, 2, 1]


async def test_approved_job_cannot_be_rejected(
    billing_factory: BillingFactory, customer_client: AsyncClient
) -> None:
    job = await billing_factory.create_job("approved")

    response = await customer_client.post(f"/jobs/{job.id}/reject", json={"version": job.version})

    assert_error(response, 409, "invalid_state")


@pytest.mark.parametrize("state", ["rejected", "cancelled"])
async def test_unapproved_request_keeps_acceptances(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    await answer_job(customer_client, done_jobs[0], "accept")
    await answer_job(customer_client, done_jobs[1], "reject")

    await billing_factory.create_request(done_jobs, state)

    acceptances = await fetch_acceptances(customer_client, done_jobs)
    assert acceptances == ["accepted", "rejected", "pending"]


async def test_cancelling_approved_request_keeps_jobs_accepted(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "accepted")

    await post_cancellation(provider_client, request)

    assert await fetch_acceptances(provider_client, done_jobs) == ["accepted"] * 3
