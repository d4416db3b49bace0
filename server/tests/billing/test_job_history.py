"""Each step of a request is in the history of its jobs."""

from uuid import UUID

import pytest
from httpx import AsyncClient

from app.billing.answers import approve_billing_request
from app.billing.schemas import BillingRequestApproval
from app.core.database import SessionFactory
from app.models.job import AnswerChannel, Job
from app.models.user import User
from tests.billing.calls import Json, edit_job, post_approval, post_cancellation
from tests.billing.factories import BillingFactory
from tests.jobs.inspection import list_events


@pytest.mark.parametrize(
    ("state", "expected_kind"),
    [
        ("accepted", "billing_approved"),
        ("modified", "billing_deferred"),
        ("rejected", "billing_rejected"),
        ("cancelled", "billing_cancelled"),
    ],
)
async def test_history_has_request_and_its_outcome(
    billing_factory: BillingFactory,
    customer_client: AsyncClient,
    done_jobs: list[Job],
    state: str,
    expected_kind: str,
) -> None:
    request = await billing_factory.create_request(done_jobs, state)

    events = await list_events(customer_client, done_jobs[-1].id)
    assert [(event["kind"], event["billingRequestId"]) for event in events] == [
        ("billing_requested", request["id"]),
        (expected_kind, request["id"]),
    ]


async def test_approval_event_keeps_text_after_later_edit(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "accepted")
    await post_cancellation(provider_client, request)

    await edit_job(provider_client, done_jobs[0], title="Edited", amount="650.00")

    events = await list_events(provider_client, done_jobs[0].id)
    [approval] = [event for event in events if event["kind"] == "billing_approved"]
    assert (approval["title"], approval["amount"]) == ("Kitchen pendant lights", "320.00")


async def test_deferral_event_has_customer_and_reason(
    customer_client: AsyncClient, customer: User, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs[:2], reason="Next month")

    deferral = (await list_events(customer_client, done_jobs[2].id))[-1]
    assert (deferral["actor"]["id"], deferral["reason"]) == (str(customer.id), "Next month")


async def test_approval_event_of_reduced_list_has_no_reason(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await post_approval(customer_client, pending_request, done_jobs[:2], reason="Next month")

    approval = (await list_events(customer_client, done_jobs[0].id))[-1]
    assert (approval["kind"], approval["reason"]) == ("billing_approved", None)


async def test_cancellation_adds_no_event_to_deferred_job(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    await post_cancellation(provider_client, request)

    assert (await list_events(provider_client, done_jobs[2].id))[-1]["kind"] == "billing_deferred"


async def test_answer_from_email_link_records_its_channel(
    session_factory: SessionFactory,
    provider_client: AsyncClient,
    customer: User,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    body = BillingRequestApproval(job_ids={done_jobs[0].id})

    async with session_factory.begin() as session:
        request = await approve_billing_request(
            session, customer, UUID(pending_request["id"]), body, AnswerChannel.EMAIL_LINK
        )

    approval = (await list_events(provider_client, done_jobs[0].id))[-1]
    assert (request.answer_channel, approval["answerChannel"]) == ("email_link", "email_link")
