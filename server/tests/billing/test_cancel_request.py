from datetime import datetime

import pytest
from httpx import AsyncClient

from app.core.clock import get_current_time
from app.models.job import Job
from tests.billing.calls import (
    Json,
    fetch_billing_statuses,
    fetch_notification_kinds,
    list_job_ids,
    post_cancellation,
)
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error


@pytest.mark.parametrize("state", ["pending", "accepted", "modified"])
async def test_cancel_open_request_frees_its_jobs(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await post_cancellation(provider_client, request)

    assert response.json()["state"] == "cancelled"
    assert await fetch_billing_statuses(provider_client, done_jobs) == ["eligible"] * 3


async def test_cancel_keeps_approval(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    cancelled_request = (await post_cancellation(provider_client, request)).json()

    assert cancelled_request["approvedJobIds"] == list_job_ids(done_jobs[:2])
    assert cancelled_request["approvedAmount"] == "500.00"
    assert cancelled_request["answeredBy"] == request["answeredBy"]


async def test_cancel_records_time(provider_client: AsyncClient, pending_request: Json) -> None:
    started_at = get_current_time()

    request = (await post_cancellation(provider_client, pending_request)).json()

    assert started_at <= datetime.fromisoformat(request["cancelledAt"]) <= get_current_time()


async def test_cancel_keeps_job_held_by_later_request(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    first_request = await billing_factory.create_request(done_jobs, "modified")
    await billing_factory.create_request(done_jobs[2:])

    await post_cancellation(provider_client, first_request)

    statuses = await fetch_billing_statuses(provider_client, done_jobs)
    assert statuses == ["eligible", "eligible", "requested"]


async def test_cancel_notifies_customers(
    provider_client: AsyncClient, customer_client: AsyncClient, pending_request: Json
) -> None:
    await post_cancellation(provider_client, pending_request)

    kinds = await fetch_notification_kinds(customer_client)
    assert kinds == ["billing_requested", "billing_cancelled"]


@pytest.mark.parametrize("state", ["rejected", "invoiced"])
async def test_cancel_returns_409_for_closed_request(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await post_cancellation(provider_client, request)

    assert_error(response, 409, "invalid_state")


async def test_cancel_returns_403_for_customer(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    response = await post_cancellation(customer_client, pending_request)

    assert_error(response, 403, "forbidden")
