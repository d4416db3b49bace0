from datetime import datetime

import pytest
from httpx import AsyncClient

from app.core.clock import get_current_time
from app.models.job import Job
from app.models.membership import Membership
from app.models.user import User
from tests.billing.calls import (
    Json,
    edit_membership,
    fetch_billing_statuses,
    fetch_notification_kinds,
    fetch_request,
    list_job_ids,
    post_approval,
    post_rejection,
)
from tests.billing.factories import BillingFactory
from tests.support.assertions import assert_error, assert_invalid_field

NON_PENDING_STATES = ["accepted", "modified", "rejected", "cancelled", "invoiced"]


async def test_approve_all_jobs_accepts_request(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    request = (await post_approval(customer_client, pending_request, done_jobs)).json()

    assert request["state"] == "accepted"
    assert request["approvedJobIds"] == list_job_ids(done_jobs)
    assert request["approvedAmount"] == "1040.00"


async def test_approve_subset_modifies_request_with_reason(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    response = await post_approval(
        customer_client, pending_request, done_jobs[:2], reason=" Later "
    )

    request = response.json()
    assert request["state"] == "modified"
    assert request["approvedJobIds"] == list_job_ids(done_jobs[:2])
    assert (request["approvedAmount"], request["requestedAmount"]) == ("500.00", "1040.00")
    assert request["reason"] == "Later"


async def test_approve_subset_frees_other_jobs(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs[:2])

    statuses = await fetch_billing_statuses(customer_client, done_jobs)
    assert statuses == ["approved", "approved", "eligible"]


async def test_approve_counts_repeated_job_id_once(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    request = (await post_approval(customer_client, pending_request, [done_jobs[0]] * 3)).json()

    assert (request["state"], request["approvedAmount"]) == ("modified", "320.00")


async def test_answer_records_customer_and_time(
    customer_client: AsyncClient, customer: User, done_jobs: list[Job], pending_request: Json
) -> None:
    started_at = get_current_time()

    request = (await post_approval(customer_client, pending_request, done_jobs)).json()

    assert request["answeredBy"] == {"id": str(customer.id), "displayName": customer.display_name}
    assert started_at <= datetime.fromisoformat(request["answeredAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("approved_count", "expected_kind"), [(3, "billing_accepted"), (2, "billing_modified")]
)
async def test_approve_notifies_provider(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    pending_request: Json,
    approved_count: int,
    expected_kind: str,
) -> None:
    await post_approval(customer_client, pending_request, done_jobs[:approved_count])

    assert await fetch_notification_kinds(provider_client) == [expected_kind]


async def test_approve_returns_422_for_empty_list(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    response = await post_approval(customer_client, pending_request, [])

    assert_invalid_field(response, "jobIds")


async def test_approve_returns_422_for_job_outside_request(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs[:2])

    response = await post_approval(customer_client, request, done_jobs[1:])

    assert_invalid_field(response, "jobIds")
    assert await fetch_request(billing_factory.provider_client, request) == request


async def test_reject_stores_reason_and_no_approval(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    request = (await post_rejection(customer_client, pending_request, reason="Too early")).json()

    assert (request["state"], request["reason"]) == ("rejected", "Too early")
    assert (request["approvedJobIds"], request["approvedAmount"]) == (None, None)


async def test_reject_needs_no_body(customer_client: AsyncClient, pending_request: Json) -> None:
    response = await customer_client.post(f"/billing-requests/{pending_request['id']}/reject")

    assert (response.json()["state"], response.json()["reason"]) == ("rejected", None)


async def test_reject_frees_all_jobs(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_rejection(customer_client, pending_request)

    assert await fetch_billing_statuses(customer_client, done_jobs) == ["eligible"] * 3


async def test_reject_notifies_provider(
    provider_client: AsyncClient, customer_client: AsyncClient, pending_request: Json
) -> None:
    await post_rejection(customer_client, pending_request)

    assert await fetch_notification_kinds(provider_client) == ["billing_rejected"]


async def test_reject_returns_422_for_reason_over_500_characters(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    response = await post_rejection(customer_client, pending_request, reason="x" * 501)

    assert_invalid_field(response, "reason")


@pytest.mark.parametrize("state", NON_PENDING_STATES)
async def test_approve_returns_409_unless_pending(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await post_approval(customer_client, request, done_jobs, reason="Second answer")

    assert_error(response, 409, "invalid_state")


@pytest.mark.parametrize("state", NON_PENDING_STATES)
async def test_reject_returns_409_unless_pending(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job], state: str
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    response = await post_rejection(customer_client, request, reason="Second answer")

    assert_error(response, 409, "invalid_state")


async def test_approve_returns_403_for_provider(
    provider_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    response = await post_approval(provider_client, pending_request, done_jobs)

    assert_error(response, 403, "forbidden")


async def test_answer_outlives_deleted_account(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    done_jobs: list[Job],
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    await customer_client.delete("/me")

    assert await fetch_request(provider_client, request) == request | {
        "answeredBy": None,
        "approverStatus": "none",
    }


async def test_answer_from_api_has_app_channel(
    customer_client: AsyncClient, pending_request: Json
) -> None:
    request = (await post_rejection(customer_client, pending_request)).json()

    assert (pending_request["answerChannel"], request["answerChannel"]) == (None, "app")


async def test_answer_notifies_other_customers(
    billing_factory: BillingFactory, second_customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await billing_factory.create_request(done_jobs, "modified")

    kinds = await fetch_notification_kinds(second_customer_client)
    assert kinds == ["billing_requested", "billing_modified"]


async def test_approve_returns_403_without_can_approve(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)

    response = await post_approval(customer_client, pending_request, done_jobs)

    assert_error(response, 403, "approval_not_allowed")


async def test_reject_returns_403_without_can_approve(
    provider_client: AsyncClient,
    customer_client: AsyncClient,
    membership: Membership,
    pending_request: Json,
) -> None:
    await edit_membership(provider_client, membership, canApprove=False)

    response = await post_rejection(customer_client, pending_request)

    assert_error(response, 403, "approval_not_allowed")
