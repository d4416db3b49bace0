import asyncio
from decimal import Decimal
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.links.urls import build_request_url
from app.models.job import Job, JobEvent
from app.models.membership import Membership
from tests.billing.calls import (
    Json,
    fetch_request,
    list_job_ids,
    post_cancellation,
)
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.jobs.factories import create_done_job
from tests.notifications.events import (
    PRICE_ITEMS,
    ProjectEvents,
    post_json,
)
from tests.portal.browser import Page, open_page
from tests.support.database import count_rows, dump_all_rows


def test_page_lists_every_job_checked(request_page: Page, done_jobs: list[Job]) -> None:
    assert "Marco Bianchi asks to invoice 3 jobs" in request_page.text
    assert request_page.inputs["jobIds"] == list_job_ids(done_jobs)
    assert request_page.actions == ["approve", "reject"]


async def test_page_shows_text_and_price_items_of_each_job(
    anonymous_client: AsyncClient, settings: Settings, events: ProjectEvents, membership: Membership
) -> None:
    job = await events.create_job(
        description="With a remote", priceItems=PRICE_ITEMS, status="done"
    )
    path = f"/projects/{events.project_id}/billing-requests"
    request = await post_json(events.provider_client, path, id=str(uuid4()), jobIds=[job["id"]])

    page = await open_page(anonymous_client, build_request_url(settings, request["id"], membership))

    assert "With a remote Labour 6.5 × €45.00 €292.50" in page.text


@pytest.mark.parametrize(
    ("answer", "edit", "expected_flag"),
    [
        ("reject", {}, "You rejected this job"),
        ("accept", {"amount": "650.00"}, "You accepted €200.00"),
        ("accept", {"description": "Materials not included"}, "Changed since you accepted it"),
    ],
)
async def test_flag_is_in_row_and_confirmation(
    session: AsyncSession,
    anonymous_client: AsyncClient,
    settings: Settings,
    events: ProjectEvents,
    billing_factory: BillingFactory,
    membership: Membership,
    answer: str,
    edit: dict,
    expected_flag: str,
) -> None:
    job = await create_done_job(session, billing_factory.project, amount=Decimal(200))
    answered_job = await post_json(events.customer_client, f"/jobs/{job.id}/{answer}", version=1)
    await events.edit_job(answered_job, **edit)
    request = await billing_factory.create_request([job])

    page = await open_page(anonymous_client, build_request_url(settings, request["id"], membership))

    assert expected_flag in page.text
    assert expected_flag in (await page.submit_form("approve")).text


@pytest.mark.usefixtures("vat_rate_22")
async def test_confirmation_shows_total_of_checked_jobs_with_vat(
    request_page: Page, done_jobs: list[Job]
) -> None:
    confirmation = await request_page.submit_form("approve", jobIds=list_job_ids(done_jobs[:2]))

    assert "Approve 2 of 3 jobs? Video intercom is billed later." in confirmation.text
    assert "Before VAT €500.00 VAT 22% €110.00 Total €610.00" in confirmation.text


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_nothing_is_recorded_before_confirmation(
    session: AsyncSession, request_page: Page, action: str
) -> None:
    original_rows = await dump_all_rows(session)

    confirmation = await request_page.submit_form(action)

    assert confirmation.actions == ["confirm"]
    assert await dump_all_rows(session) == original_rows


async def test_confirmation_records_reduced_approval_from_email_link(
    request_page: Page, done_jobs: list[Job], pending_request: Json, provider_client: AsyncClient
) -> None:
    job_ids = list_job_ids(done_jobs[:2])
    confirmation = await request_page.submit_form("approve", jobIds=job_ids)

    outcome = await confirmation.submit_form("confirm", reason="Next month\r\nplease")

    request = await fetch_request(provider_client, pending_request)
    assert (request["approvedJobIds"], request["reason"]) == (job_ids, "Next month\nplease")
    assert request["answerChannel"] == "email_link"
    assert "Approved in part Answered by Giulia Rossi" in outcome.text


async def test_confirmation_records_rejection(request_page: Page) -> None:
    confirmation = await request_page.submit_form("reject")

    outcome = await confirmation.submit_form("confirm", reason="Too early")

    assert "Request rejected Answered by Giulia Rossi" in outcome.text
    assert "“Too early”" in outcome.text


async def test_back_keeps_selection_and_reason(request_page: Page, done_jobs: list[Job]) -> None:
    job_ids = list_job_ids(done_jobs[:1])
    confirmation = await request_page.submit_form("approve", jobIds=job_ids)

    page = await confirmation.submit_form(None, reason="Next month")

    assert page.inputs == {"jobIds": job_ids, "reason": ["Next month"]}


async def test_double_submit_records_one_answer(session: AsyncSession, request_page: Page) -> None:
    confirmation = await request_page.submit_form("approve")

    pages = await asyncio.gather(
        confirmation.submit_form("confirm"), confirmation.submit_form("confirm")
    )

    assert [page.status_code for page in pages] == [200, 200]
    assert await count_rows(session, JobEvent, JobEvent.kind == "billing_approved") == 3


async def test_approval_without_checked_job_says_what_to_do(request_page: Page) -> None:
    page = await request_page.submit_form("approve", jobIds=[])

    assert page.status_code == 422
    assert "Check at least one job, or reject the request." in page.text


async def test_too_long_reason_is_kept_with_its_error(request_page: Page) -> None:
    confirmation = await request_page.submit_form("reject")

    page = await confirmation.submit_form("confirm", reason="x" * 501)

    assert page.status_code == 422
    assert f"{'x' * 501} Write at most 500 characters" in page.text


async def test_job_rejected_during_confirmation_is_shown_before_approval(
    request_page: Page, done_jobs: list[Job], second_customer_client: AsyncClient
) -> None:
    confirmation = await request_page.submit_form("approve")
    await post_json(second_customer_client, f"/jobs/{done_jobs[0].id}/reject", version=1)

    page = await confirmation.submit_form("confirm")

    assert (page.status_code, page.actions) == (409, ["approve", "reject"])
    assert "Paolo Rossi rejected this job" in page.text


async def test_confirmation_after_cancellation_shows_outcome(
    request_page: Page, pending_request: Json, provider_client: AsyncClient
) -> None:
    confirmation = await request_page.submit_form("approve")
    await post_cancellation(provider_client, pending_request)

    page = await confirmation.submit_form("confirm")

    assert (page.status_code, page.actions) == (409, [])
    assert "so yours was not sent. Request cancelled" in page.text


async def test_confirmation_is_refused_without_can_approve(
    request_page: Page, membership: Membership, pending_request: Json, provider_client: AsyncClient
) -> None:
    confirmation = await request_page.submit_form("approve")
    await provider_client.patch(f"/members/{membership.id}", json={"canApprove": False})

    page = await confirmation.submit_form("confirm")

    assert (page.status_code, page.actions) == (403, [])
    assert (await fetch_request(provider_client, pending_request))["state"] == "pending"


@pytest.mark.parametrize(
    "fields",
    [{"jobIds": ["1"]}, {"jobIds": [str(uuid4())]}, {"jobVersions": "{"}],
    ids=["malformed_id", "unknown_id", "malformed_versions"],
)
async def test_malformed_form_gets_error_page(request_page: Page, fields: dict) -> None:
    page = await request_page.submit_form("confirm", **fields)

    assert page.status_code == 422
    assert "That wasn’t sent" in page.text


async def test_changed_job_shows_old_beside_new(
    session: AsyncSession,
    anonymous_client: AsyncClient,
    settings: Settings,
    events: ProjectEvents,
    billing_factory: BillingFactory,
    membership: Membership,
) -> None:
    job = await create_done_job(session, billing_factory.project, description="Materials included")
    accepted_job = await post_json(events.customer_client, f"/jobs/{job.id}/accept", version=1)
    await events.edit_job(accepted_job, description="Materials NOT included")
    request = await billing_factory.create_request([job])

    page = await open_page(anonymous_client, build_request_url(settings, request["id"], membership))

    assert "Description Before Materials included Now Materials NOT included" in page.text


async def test_request_of_500_jobs_can_be_approved(
    session: AsyncSession,
    anonymous_client: AsyncClient,
    settings: Settings,
    billing_factory: BillingFactory,
    membership: Membership,
) -> None:
    jobs = await create_many_done_jobs(session, billing_factory.project, 500)
    request = await billing_factory.create_request(jobs)
    page = await open_page(anonymous_client, build_request_url(settings, request["id"], membership))
    confirmation = await page.submit_form("approve")

    outcome = await confirmation.submit_form("confirm")

    assert "Approved in full" in outcome.text


async def test_confirmation_does_not_present_missing_amount_as_zero(
    session: AsyncSession,
    anonymous_client: AsyncClient,
    settings: Settings,
    billing_factory: BillingFactory,
    membership: Membership,
) -> None:
    job = await create_done_job(session, billing_factory.project, amount=None)
    request = await billing_factory.create_request([job])
    page = await open_page(anonymous_client, build_request_url(settings, request["id"], membership))

    confirmation = await page.submit_form("approve")

    assert "Plus 1 job without an amount" in confirmation.text
    assert "Approve €" not in confirmation.text


async def test_outcome_marks_approved_job_that_invoice_left_out(
    request_page: Page, billing_factory: BillingFactory, done_jobs: list[Job]
) -> None:
    await (await request_page.submit_form("approve")).submit_form("confirm")

    await billing_factory.create_invoice(done_jobs[:2])

    assert "Video intercom €540.00 Left out" in (await request_page.reload_page()).text
