"""A request, approval or invoice applies only to the job versions that its caller saw."""

import pytest
from httpx import AsyncClient

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import (
    Json,
    answer_job,
    edit_job,
    post_approval,
    post_invoice,
    post_request,
)
from tests.support.assertions import assert_error


@pytest.fixture
def job_versions(done_jobs: list[Job]) -> dict[str, int]:
    return {str(job.id): job.version for job in done_jobs}


@pytest.mark.usefixtures("customer")
async def test_request_accepts_current_versions(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job], job_versions: Json
) -> None:
    response = await post_request(provider_client, project, done_jobs, jobVersions=job_versions)

    assert response.status_code == 201


@pytest.mark.usefixtures("customer")
async def test_request_returns_409_for_edited_job(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job], job_versions: Json
) -> None:
    await edit_job(provider_client, done_jobs[1], amount="650.00")

    response = await post_request(provider_client, project, done_jobs, jobVersions=job_versions)

    assert_error(response, 409, "version_conflict")


async def test_invoice_returns_409_for_edited_job(
    provider_client: AsyncClient, project: Project, done_jobs: list[Job], job_versions: Json
) -> None:
    await edit_job(provider_client, done_jobs[1], amount="650.00")

    response = await post_invoice(provider_client, project, done_jobs, jobVersions=job_versions)

    assert_error(response, 409, "version_conflict")


async def test_approval_returns_409_for_job_rejected_meanwhile(
    customer_client: AsyncClient,
    second_customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
    job_versions: Json,
) -> None:
    await answer_job(second_customer_client, done_jobs[1], "reject")

    response = await post_approval(
        customer_client, pending_request, done_jobs, jobVersions=job_versions
    )

    assert_error(response, 409, "version_conflict")


async def test_retried_approval_accepts_versions_from_before_it(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json, job_versions: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs, jobVersions=job_versions)

    response = await post_approval(
        customer_client, pending_request, done_jobs, jobVersions=job_versions
    )

    assert (response.status_code, response.json()["state"]) == (200, "accepted")
