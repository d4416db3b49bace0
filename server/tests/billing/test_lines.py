"""A line is a snapshot of its job, and is flagged if it differs from what was agreed."""

from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.flags import is_flagged
from app.models.attachment import Attachment, AttachmentState
from app.models.job import Job, JobAcceptance
from app.models.user import User
from tests.billing.calls import (
    PRICE_ITEMS,
    Json,
    answer_job,
    edit_job,
    fetch_request,
    post_cancellation,
)
from tests.billing.factories import BillingFactory


def get_answer_fields(line: Json) -> tuple[str, str | None, str | None]:
    return line["acceptance"], line["lastAnswer"], line["acceptedAmount"]


@pytest.fixture
async def repriced_job(
    provider_client: AsyncClient, customer_client: AsyncClient, done_jobs: list[Job]
) -> Job:
    """A job that was accepted at 320.00, then raised to 650.00."""
    await answer_job(customer_client, done_jobs[0], "accept")
    await edit_job(provider_client, done_jobs[0], amount="650.00")
    return done_jobs[0]


async def test_line_holds_job_as_sent(
    billing_factory: BillingFactory, provider_client: AsyncClient, done_jobs: list[Job]
) -> None:
    await edit_job(provider_client, done_jobs[0], description="Dimmable", priceItems=PRICE_ITEMS)

    request = await billing_factory.create_request(done_jobs)

    assert request["lines"][0] == {
        "jobId": str(done_jobs[0].id),
        "jobVersion": 2,
        "title": "Kitchen pendant lights",
        "description": "Dimmable",
        "amount": "680.00",
        "priceItems": PRICE_ITEMS,
        "doneAt": "2025-06-20T12:00:00Z",
        "acceptance": "pending",
        "lastAnswer": None,
        "lastAnsweredBy": None,
        "acceptedAmount": None,
        "invoiceNumber": None,
        "thumbnailAttachmentId": None,
    }


@pytest.mark.parametrize(
    ("method", "path_suffix", "body", "expected_version"),
    [
        ("PATCH", "", {"version": 1, "title": "Edited", "description": "Edited"}, 2),
        ("PATCH", "", {"version": 1, "priceItems": PRICE_ITEMS}, 2),
        ("POST", "/reopen", {"version": 1}, 2),
        ("DELETE", "", None, None),
    ],
)
async def test_later_job_change_keeps_line(
    billing_factory: BillingFactory,
    provider_client: AsyncClient,
    done_jobs: list[Job],
    method: str,
    path_suffix: str,
    body: Json | None,
    expected_version: int | None,
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")
    deferred_job = done_jobs[-1]

    await provider_client.request(method, f"/jobs/{deferred_job.id}{path_suffix}", json=body)

    line = (await fetch_request(provider_client, request))["lines"][-1]
    assert line == request["lines"][-1] | {"jobVersion": expected_version}


async def test_deferred_line_names_invoice_that_billed_it(
    billing_factory: BillingFactory, customer_client: AsyncClient, done_jobs: list[Job]
) -> None:
    request = await billing_factory.create_request(done_jobs, "modified")

    await billing_factory.create_invoice(done_jobs[2:], externalNumber="2025/007")

    lines = (await fetch_request(customer_client, request))["lines"]
    assert [line["invoiceNumber"] for line in lines] == [None, None, "2025/007"]


async def test_line_shows_amount_accepted_before_edit(
    billing_factory: BillingFactory, repriced_job: Job
) -> None:
    [line] = (await billing_factory.create_request([repriced_job]))["lines"]

    assert (line["amount"], get_answer_fields(line)) == (
        "650.00",
        ("pending", "accepted", "320.00"),
    )


async def test_pending_line_names_who_last_answered_its_job(
    billing_factory: BillingFactory, customer: User, repriced_job: Job
) -> None:
    [line] = (await billing_factory.create_request([repriced_job]))["lines"]

    assert line["lastAnsweredBy"] == {"id": str(customer.id), "displayName": customer.display_name}


async def test_pending_line_follows_later_answer_to_its_job(
    customer_client: AsyncClient, done_jobs: list[Job], pending_request: Json
) -> None:
    await answer_job(customer_client, done_jobs[0], "reject")

    line = (await fetch_request(customer_client, pending_request))["lines"][0]
    assert get_answer_fields(line) == ("rejected", "rejected", None)


async def test_approved_line_keeps_flag_from_before_approval(
    billing_factory: BillingFactory, repriced_job: Job
) -> None:
    [line] = (await billing_factory.create_request([repriced_job], "accepted"))["lines"]

    assert get_answer_fields(line) == ("pending", "accepted", "320.00")


async def test_cancelling_approved_request_keeps_flag(
    billing_factory: BillingFactory, provider_client: AsyncClient, repriced_job: Job
) -> None:
    request = await billing_factory.create_request([repriced_job], "accepted")

    [line] = (await post_cancellation(provider_client, request)).json()["lines"]

    assert get_answer_fields(line) == ("pending", "accepted", "320.00")


@pytest.mark.parametrize("state", ["rejected", "cancelled"])
async def test_closed_line_ignores_later_answer_to_its_job(
    billing_factory: BillingFactory, customer_client: AsyncClient, repriced_job: Job, state: str
) -> None:
    request = await billing_factory.create_request([repriced_job], state)

    await answer_job(customer_client, repriced_job, "accept")

    [line] = (await fetch_request(customer_client, request))["lines"]
    assert get_answer_fields(line) == ("pending", "accepted", "320.00")


@pytest.mark.parametrize(
    ("acceptance", "last_answer", "expected"),
    [
        (JobAcceptance.PENDING, None, False),
        (JobAcceptance.ACCEPTED, JobAcceptance.ACCEPTED, False),
        (JobAcceptance.PENDING, JobAcceptance.ACCEPTED, True),
        (JobAcceptance.REJECTED, JobAcceptance.REJECTED, True),
        (JobAcceptance.PENDING, JobAcceptance.REJECTED, True),
    ],
)
def test_line_is_flagged_if_rejected_or_changed_since_acceptance(
    acceptance: JobAcceptance, last_answer: JobAcceptance | None, expected: bool
) -> None:
    assert is_flagged(acceptance, last_answer) is expected


async def test_line_thumbnail_is_oldest_ready_attachment(
    session: AsyncSession,
    provider_client: AsyncClient,
    provider: User,
    done_jobs: list[Job],
    pending_request: Json,
) -> None:
    attachments = [
        Attachment(
            id=uuid4(),
            job_id=done_jobs[0].id,
            uploader_id=provider.id,
            object_key=uuid4().hex,
            mime="image/jpeg",
            size_bytes=1,
            state=state,
        )
        for state in (AttachmentState.UPLOADING, AttachmentState.READY, AttachmentState.READY)
    ]
    session.add_all(attachments)
    await session.commit()

    request = await fetch_request(provider_client, pending_request)

    assert request["lines"][0]["thumbnailAttachmentId"] == str(attachments[1].id)
