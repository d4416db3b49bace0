import pytest
from httpx import AsyncClient, Response

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import fetch_billing_statuses, fetch_job, post_invoice, post_request
from tests.billing.factories import BillingFactory

NOT_ELIGIBLE = (409, "job_not_eligible")
LOCKED = (409, "job_locked")
Outcome = tuple[int, str | None]


def get_outcome(response: Response) -> Outcome:
    return response.status_code, response.json()["code"] if response.is_error else None


@pytest.mark.parametrize("status", ["not_done", "eligible", "requested", "approved", "invoiced"])
async def test_job_reports_billing_status(
    billing_factory: BillingFactory, customer_client: AsyncClient, status: str
) -> None:
    job = await billing_factory.create_job(status)

    assert await fetch_billing_statuses(customer_client, [job]) == [status]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("not_done", NOT_ELIGIBLE),
        ("eligible", (201, None)),
        ("requested", NOT_ELIGIBLE),
        ("approved", NOT_ELIGIBLE),
        ("invoiced", NOT_ELIGIBLE),
        ("no_charge", NOT_ELIGIBLE),
    ],
)
async def test_create_request_by_billing_status(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    status: str,
    expected: Outcome,
) -> None:
    job = await billing_factory.create_job(status)

    response = await post_request(provider_client, project, [job])

    assert get_outcome(response) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("not_done", NOT_ELIGIBLE),
        ("eligible", (201, None)),
        ("requested", NOT_ELIGIBLE),
        ("approved", (201, None)),
        ("invoiced", NOT_ELIGIBLE),
        ("no_charge", NOT_ELIGIBLE),
    ],
)
async def test_link_invoice_by_billing_status(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    status: str,
    expected: Outcome,
) -> None:
    job = await billing_factory.create_job(status)

    response = await post_invoice(provider_client, project, [job])

    assert get_outcome(response) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("not_done", (200, None)),
        ("eligible", (200, None)),
        ("requested", LOCKED),
        ("approved", LOCKED),
        ("invoiced", LOCKED),
    ],
)
async def test_edit_job_by_billing_status(
    billing_factory: BillingFactory, provider_client: AsyncClient, status: str, expected: Outcome
) -> None:
    job = await billing_factory.create_job(status)

    response = await provider_client.patch(
        f"/jobs/{job.id}", json={"version": job.version, "amount": "1.00"}
    )

    assert get_outcome(response) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("not_done", (409, "invalid_state")),
        ("eligible", (200, None)),
        ("requested", LOCKED),
        ("approved", LOCKED),
        ("invoiced", LOCKED),
    ],
)
async def test_reopen_job_by_billing_status(
    billing_factory: BillingFactory, provider_client: AsyncClient, status: str, expected: Outcome
) -> None:
    job = await billing_factory.create_job(status)

    response = await provider_client.post(f"/jobs/{job.id}/reopen", json={"version": job.version})

    assert get_outcome(response) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("not_done", (204, None)),
        ("eligible", (204, None)),
        ("requested", LOCKED),
        ("approved", LOCKED),
        ("invoiced", LOCKED),
    ],
)
async def test_delete_job_by_billing_status(
    billing_factory: BillingFactory, provider_client: AsyncClient, status: str, expected: Outcome
) -> None:
    job = await billing_factory.create_job(status)

    response = await provider_client.delete(f"/jobs/{job.id}")

    assert get_outcome(response) == expected


@pytest.mark.parametrize("status", ["eligible", "requested"])
async def test_reject_job_keeps_billing_status(
    billing_factory: BillingFactory, customer_client: AsyncClient, status: str
) -> None:
    job = await billing_factory.create_job(status)

    response = await customer_client.post(f"/jobs/{job.id}/reject", json={"version": job.version})

    assert response.json()["billingStatus"] == status


@pytest.mark.parametrize("state", ["pending", "rejected", "cancelled"])
async def test_unapproved_request_keeps_job_versions(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    await billing_factory.create_request(done_jobs, state)

    assert [(await fetch_job(provider_client, job))["version"] for job in done_jobs] == [1, 1, 1]
