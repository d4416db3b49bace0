import asyncio
import re
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job, JobEvent
from app.models.membership import Membership
from tests.attachments.factories import upload_attachment
from tests.billing.calls import (
    fetch_job,
)
from tests.notifications.events import (
    PRICE_ITEMS,
    list_notifications,
    post_json,
)
from tests.portal.browser import Page
from tests.support.database import count_rows


async def edit_job(
    provider_client: AsyncClient, job: Job, version: int = 1, **fields: object
) -> None:
    response = await provider_client.patch(f"/jobs/{job.id}", json={"version": version, **fields})
    response.raise_for_status()


@pytest.mark.usefixtures("vat_rate_22")
@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"description": "With a <b>remote</b>"}, "With a <b>remote</b>"),
        ({"plannedDate": "2027-03-09"}, "Planned for 9 March 2027"),
        ({"priceItems": PRICE_ITEMS}, "Labour 6.5 × €45.00 €292.50"),
        ({"amount": "85.00"}, "Before VAT €85.00 VAT 22% €18.70 Total €103.70"),
        ({"amount": None}, "No amount"),
        ({"isBillable": False}, "No charge"),
    ],
)
async def test_page_shows_job_field(
    job_page: Page, job: Job, provider_client: AsyncClient, fields: dict, expected_text: str
) -> None:
    await edit_job(provider_client, job, **fields)

    assert expected_text in (await job_page.reload_page()).text


async def test_page_links_to_phone_number_of_provider(
    job_page: Page, provider_client: AsyncClient
) -> None:
    await provider_client.patch("/me", json={"phoneNumber": "+39 02 5550 0100"})

    assert 'href="tel:+390255500100"' in (await job_page.reload_page()).html


async def test_photo_on_page_loads(
    job_page: Page, job: Job, provider_client: AsyncClient, anonymous_client: AsyncClient
) -> None:
    await upload_attachment(provider_client, job)
    [photo_url] = re.findall(
        r'class="thumbnail" src="([^"]+)"', (await job_page.reload_page()).html
    )

    response = await anonymous_client.get(photo_url)

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("accept", "accepted"), ("reject", "rejected")]
)
async def test_answer_is_recorded_as_from_email_link(
    job_page: Page, job: Job, provider_client: AsyncClient, action: str, expected_kind: str
) -> None:
    outcome = await job_page.submit_form(action, reason="Thanks")

    [event] = (await provider_client.get(f"/jobs/{job.id}/events")).json()
    assert (event["kind"], event["reason"], event["answerChannel"]) == (
        expected_kind,
        "Thanks",
        "email_link",
    )
    assert f"Job {expected_kind} Answered by Giulia Rossi" in outcome.text


async def test_double_submit_records_one_answer(session: AsyncSession, job_page: Page) -> None:
    pages = await asyncio.gather(job_page.submit_form("accept"), job_page.submit_form("accept"))

    assert [page.status_code for page in pages] == [200, 200]
    assert await count_rows(session, JobEvent) == 1


async def test_page_opened_before_edit_cannot_accept_new_version(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await edit_job(provider_client, job, amount="650.00")

    page = await job_page.submit_form("accept", reason="Go ahead")

    assert page.status_code == 409
    assert re.search("This changed while you had it open.*€650.00.*Go ahead", page.text)
    assert (await fetch_job(provider_client, job))["acceptance"] == "pending"


async def test_job_edited_after_answer_shows_old_beside_new(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await job_page.submit_form("accept")

    await edit_job(provider_client, job, version=2, amount="650.00")

    assert "Amount Before €100.00 Now €650.00" in (await job_page.reload_page()).text


async def test_answer_is_refused_without_can_approve(
    session: AsyncSession, job_page: Page, membership: Membership, provider_client: AsyncClient
) -> None:
    await provider_client.patch(f"/members/{membership.id}", json={"canApprove": False})

    page = await job_page.submit_form("accept")

    assert (page.status_code, page.actions) == (403, [])
    assert await count_rows(session, JobEvent) == 0


async def test_deleted_job_gets_404_page(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await provider_client.delete(f"/jobs/{job.id}")

    page = await job_page.reload_page()

    assert page.status_code == 404
    assert "This page isn’t available" in page.text


async def test_changes_list_only_price_items_that_differ(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await edit_job(provider_client, job, priceItems=PRICE_ITEMS)
    await (await job_page.reload_page()).submit_form("accept")

    await edit_job(provider_client, job, version=3, priceItems=PRICE_ITEMS[:1])

    page = await job_page.reload_page()
    assert "Price items Before Discount 1 × \N{MINUS SIGN}€22.50 Now –" in page.text


async def test_page_opened_before_vat_change_cannot_accept(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await provider_client.patch(f"/projects/{job.project_id}", json={"vatRate": "22"})

    page = await job_page.submit_form("accept")

    assert (page.status_code, page.actions) == (409, ["accept", "reject"])


async def test_answered_job_keeps_vat_rate_of_its_answer(
    job_page: Page, job: Job, provider_client: AsyncClient
) -> None:
    await provider_client.patch(f"/projects/{job.project_id}", json={"vatRate": "22"})
    await (await job_page.reload_page()).submit_form("accept")

    await provider_client.patch(f"/projects/{job.project_id}", json={"vatRate": "4"})

    assert "Total €122.00" in (await job_page.reload_page()).text


async def test_answer_marks_notifications_read_except_comments(
    job_page: Page, job: Job, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    await upload_attachment(provider_client, job)
    await post_json(provider_client, f"/jobs/{job.id}/comments", id=str(uuid4()), body="Monday?")

    await job_page.submit_form("accept")

    items = await list_notifications(customer_client)
    assert [item["kind"] for item in items if item["readAt"] is None] == ["comment_added"]
