from unittest.mock import ANY

import pytest
from httpx import AsyncClient

from app.models.job import Job
from app.models.project import Project
from tests.billing.calls import (
    fetch_billing_statuses,
    fetch_job,
    fetch_notification_kinds,
    fetch_request,
    list_job_ids,
    post_invoice,
)
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error


async def test_unlink_deletes_invoice(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    response = await provider_client.delete(f"/invoices/{invoice['id']}")

    assert response.status_code == 204
    assert_error(await provider_client.get(f"/invoices/{invoice['id']}"), 404, "not_found")


async def test_unlink_returns_jobs_to_approved_or_eligible(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs[:2], "accepted")
    invoice = await billing_factory.create_invoice(done_jobs)

    await provider_client.delete(f"/invoices/{invoice['id']}")

    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["approved", "approved", "eligible"]


@pytest.mark.parametrize("state", ["accepted", "modified"])
async def test_unlink_restores_request(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)
    invoice = await billing_factory.create_invoice(done_jobs)

    await provider_client.delete(f"/invoices/{invoice['id']}")

    assert await fetch_request(provider_client, request) == request | {"lines": ANY}


async def test_unlink_does_not_hold_omitted_jobs_again(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "accepted")
    invoice = await billing_factory.create_invoice(done_jobs[:1])
    await billing_factory.create_request(done_jobs[2:])

    await provider_client.delete(f"/invoices/{invoice['id']}")

    request = await fetch_request(provider_client, request)
    assert request["heldJobIds"] == list_job_ids(done_jobs[:1])
    assert request["total"] == {"jobCount": 1, "amount": "320.00", "missingAmountCount": 0}
    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["approved", "eligible", "requested"]


async def test_unlink_increments_job_version(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    await provider_client.delete(f"/invoices/{invoice['id']}")

    assert (await fetch_job(provider_client, done_jobs[0]))["version"] == 3


async def test_history_shows_link_and_unlink_with_number(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    await provider_client.delete(f"/invoices/{invoice['id']}")

    events = (await provider_client.get(f"/jobs/{done_jobs[0].id}/events")).json()
    assert [(event["kind"], event["invoiceNumber"]) for event in events] == [
        ("invoiced", "2025/041"),
        ("invoice_unlinked", "2025/041"),
    ]


async def test_unlink_frees_invoice_number(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs, externalNumber="7")
    await provider_client.delete(f"/invoices/{invoice['id']}")

    response = await post_invoice(provider_client, project, done_jobs, externalNumber="7")

    assert response.status_code == 201


async def test_unlink_returns_403_for_customer(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    response = await customer_client.delete(f"/invoices/{invoice['id']}")

    assert_error(response, 403, "forbidden")


async def test_unlink_notifies_customers(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    invoice = await billing_factory.create_invoice(done_jobs)

    await provider_client.delete(f"/invoices/{invoice['id']}")

    assert await fetch_notification_kinds(customer_client) == ["invoice_unlinked"]
