"""A repeated answer or cancellation succeeds only for the same caller, body and state."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from tests.billing.calls import Json, post_approval, post_cancellation, post_rejection
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error
from tests.support.database import dump_all_rows


@pytest.mark.parametrize("approved_count", [3, 2])
async def test_retried_approval_returns_request_and_changes_no_row(
    session: AsyncSession,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
    approved_count: int,
) -> None:
    jobs = done_jobs[:approved_count]
    request = (await post_approval(customer_client, pending_request, jobs, reason="Thanks")).json()
    rows_before = await dump_all_rows(session)

    response = await post_approval(customer_client, pending_request, jobs, reason="Thanks")

    assert (response.status_code, response.json()) == (200, request)
    assert await dump_all_rows(session) == rows_before


async def test_retried_rejection_returns_request_and_changes_no_row(
    session: AsyncSession, customer_client: AsyncClient, pending_request: Json
) -> None:
    request = (await post_rejection(customer_client, pending_request, reason="Too dear")).json()
    rows_before = await dump_all_rows(session)

    response = await post_rejection(customer_client, pending_request, reason="Too dear")

    assert (response.status_code, response.json()) == (200, request)
    assert await dump_all_rows(session) == rows_before


@pytest.mark.parametrize("body", [{}, {"expectedState": "pending"}])
async def test_retried_cancellation_returns_request_and_changes_no_row(
    session: AsyncSession, provider_client: AsyncClient, pending_request: Json, body: Json
) -> None:
    request = (await post_cancellation(provider_client, pending_request, **body)).json()
    rows_before = await dump_all_rows(session)

    response = await post_cancellation(provider_client, pending_request, **body)

    assert (response.status_code, response.json()) == (200, request)
    assert await dump_all_rows(session) == rows_before


async def test_retried_approval_ignores_order_of_job_ids(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs)

    response = await post_approval(customer_client, pending_request, reversed(done_jobs))

    assert response.status_code == 200


async def test_same_approval_returns_409_for_other_customer(
    customer_client: AsyncClient,
    second_customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    await post_approval(customer_client, pending_request, done_jobs)

    response = await post_approval(second_customer_client, pending_request, done_jobs)

    assert_error(response, 409, "invalid_state")


async def test_second_approval_returns_409_for_other_jobs(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs[:2])

    response = await post_approval(customer_client, pending_request, done_jobs[1:])

    assert_error(response, 409, "invalid_state")


async def test_second_rejection_returns_409_for_other_reason(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    await post_rejection(customer_client, pending_request, reason="Too dear")

    response = await post_rejection(customer_client, pending_request, reason="Too dear, and late")

    assert_error(response, 409, "invalid_state")


async def test_second_cancellation_returns_409_for_other_body(
    provider_client: AsyncClient, pending_request: Json
) -> None:
    await post_cancellation(provider_client, pending_request, expectedState="pending")

    response = await post_cancellation(provider_client, pending_request, expectedState="accepted")

    assert_error(response, 409, "invalid_state")


async def test_retried_approval_returns_409_after_cancellation(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    await post_approval(customer_client, pending_request, done_jobs)
    await post_cancellation(provider_client, pending_request)

    response = await post_approval(customer_client, pending_request, done_jobs)

    assert_error(response, 409, "invalid_state")


async def test_retried_approval_returns_409_after_invoice_is_linked(
    billing_factory: BillingFactory,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    await post_approval(customer_client, pending_request, done_jobs)
    await billing_factory.create_invoice(done_jobs)

    response = await post_approval(customer_client, pending_request, done_jobs)

    assert_error(response, 409, "invalid_state")
