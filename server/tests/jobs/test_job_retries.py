from dataclasses import dataclass
from datetime import datetime, timedelta

import pytest
from httpx import AsyncClient, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.models.job import Job
from app.models.project import Project
from tests.jobs.calls import patch_job, post_answer, post_completion
from tests.jobs.factories import create_done_job
from tests.support.app_fixtures import ClientFactory
from tests.support.assertions import assert_error
from tests.support.database import dump_all_rows
from tests.support.factories import create_membership, create_user

TAP_TIME = "2025-01-05T10:30:00Z"


@dataclass(frozen=True)
class JobWrite:
    client: AsyncClient
    method: str
    job: Job
    path_suffix: str

    async def send(self) -> Response:
        url = f"/jobs/{self.job.id}{self.path_suffix}"
        body = {"version": 1, "amount": "300.00", "reason": "As discussed"}
        return await self.client.request(self.method, url, json=body)


@pytest.fixture(params=["edit", "complete", "reopen", "accept", "reject"])
async def job_write(
    request: pytest.FixtureRequest,
    session: AsyncSession,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    project: Project,
    job: Job,
) -> JobWrite:
    write_by_name = {
        "edit": JobWrite(provider_client, "PATCH", job, ""),
        "complete": JobWrite(provider_client, "POST", job, "/complete"),
        "reopen": JobWrite(
            provider_client, "POST", await create_done_job(session, project), "/reopen"
        ),
        "accept": JobWrite(customer_client, "POST", job, "/accept"),
        "reject": JobWrite(customer_client, "POST", job, "/reject"),
    }
    return write_by_name[request.param]


async def test_retry_returns_the_first_response(job_write: JobWrite) -> None:
    first_response = await job_write.send()

    response = await job_write.send()

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_retry_changes_no_row(session: AsyncSession, job_write: JobWrite) -> None:
    (await job_write.send()).raise_for_status()
    rows_before_retry = await dump_all_rows(session)

    await job_write.send()

    assert await dump_all_rows(session) == rows_before_retry


async def test_retry_returns_409_after_another_change(
    provider_client: AsyncClient, job_write: JobWrite
) -> None:
    await job_write.send()
    (await patch_job(provider_client, job_write.job, version=2, priority="high")).raise_for_status()

    response = await job_write.send()

    assert_error(response, 409, "version_conflict")


async def test_edit_with_another_body_is_no_retry(provider_client: AsyncClient, job: Job) -> None:
    await patch_job(provider_client, job, title="Fix gate")

    response = await patch_job(provider_client, job, title="Fix gate", amount=None)

    assert_error(response, 409, "version_conflict")


async def test_completion_with_another_time_is_no_retry(
    provider_client: AsyncClient, job: Job
) -> None:
    await post_completion(provider_client, job)

    response = await post_completion(provider_client, job, doneAt=TAP_TIME)

    assert_error(response, 409, "version_conflict")


async def test_rejection_with_another_reason_is_no_retry(
    customer_client: AsyncClient, job: Job
) -> None:
    await post_answer(customer_client, job, "reject", reason="Too dear")

    response = await post_answer(customer_client, job, "reject", reason="Too dear, and too late")

    assert_error(response, 409, "version_conflict")


async def test_same_answer_of_another_customer_is_no_retry(
    session: AsyncSession,
    create_client: ClientFactory,
    customer_client: AsyncClient,
    project: Project,
    job: Job,
) -> None:
    other_customer = await create_user(session)
    await create_membership(session, project, other_customer)
    await post_answer(customer_client, job, "accept")

    response = await post_answer(await create_client(other_customer), job, "accept")

    assert_error(response, 409, "version_conflict")


async def test_completion_without_version_keeps_its_time_after_an_unseen_answer(
    provider_client: AsyncClient, customer_client: AsyncClient, job: Job
) -> None:
    await post_answer(customer_client, job, "accept")

    response = await provider_client.post(f"/jobs/{job.id}/complete", json={"doneAt": TAP_TIME})

    expected = {"status": "done", "doneAt": TAP_TIME, "acceptance": "accepted"}
    assert response.json().items() >= expected.items()


async def test_completion_without_version_leaves_done_job_unchanged(
    session: AsyncSession, provider_client: AsyncClient, project: Project
) -> None:
    job = await create_done_job(session, project)
    rows_before_call = await dump_all_rows(session)

    response = await provider_client.post(f"/jobs/{job.id}/complete", json={"doneAt": TAP_TIME})

    assert response.status_code == 200
    assert await dump_all_rows(session) == rows_before_call


async def test_completion_without_version_stores_no_future_time(
    provider_client: AsyncClient, job: Job
) -> None:
    tap_time = get_current_time() + timedelta(hours=1)

    response = await post_completion(
        provider_client, job, version=None, doneAt=tap_time.isoformat()
    )

    assert datetime.fromisoformat(response.json()["doneAt"]) <= get_current_time()
