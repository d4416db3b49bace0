"""What a notification email says and links to."""

import re
from decimal import Decimal
from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.config import Settings
from app.mail.mailer import Email
from app.models.job import Job
from app.models.membership import Membership
from app.models.notification import NotificationKind
from app.models.project import Project
from app.models.user import User
from tests.billing.calls import (
    Json,
    post_reminder,
)
from tests.billing.factories import BillingFactory, create_many_done_jobs
from tests.notifications.events import PRICE_ITEMS, ProjectEvents, post_json
from tests.notifications.fixtures import EmailTask
from tests.portal.browser import extract_html_urls, extract_text, extract_text_urls
from tests.support.factories import create_membership, create_project

MARKUP = "<b>R&D</b> {name} {{ 7 * 7 }}"


def assert_in_both_parts(email: Email, *expected_texts: str) -> None:
    for expected_text in expected_texts:
        assert expected_text in email.text
        assert expected_text in extract_text(email.html)


@pytest.mark.usefixtures("vat_rate_22", "pending_request")
async def test_request_email_has_provider_project_lines_and_total(email_task: EmailTask) -> None:
    [email] = await email_task.collect_emails()

    assert email.sender_name == "Marco Bianchi via Benestare"
    assert email.subject == "Invoicing request: 3 jobs · €1,268.80 · Office rewiring"
    assert_in_both_parts(
        email,
        "Marco Bianchi asks to invoice 3 jobs",
        "Office rewiring",
        "Video intercom",
        "€540.00",
        "VAT 22%",
        "€1,268.80",
    )


async def test_request_email_links_only_to_request_and_unsubscribe(
    email_task: EmailTask, events: ProjectEvents, settings: Settings
) -> None:
    request = await events.create_request()

    [email] = await email_task.collect_emails()

    request_url, unsubscribe_url = extract_html_urls(email.html)
    assert request_url.startswith(
        f"{settings.public_url}/portal/billing-requests/{request['id']}?token="
    )
    assert unsubscribe_url == email.unsubscribe_url


@pytest.mark.parametrize(
    "kind",
    [
        NotificationKind.JOB_CREATED,
        NotificationKind.JOB_COMPLETED,
        NotificationKind.BILLING_REQUESTED,
    ],
)
async def test_plain_text_has_same_links_as_html(
    email_task: EmailTask, events: ProjectEvents, kind: NotificationKind
) -> None:
    await events.trigger_kind(kind)

    [email] = await email_task.collect_emails()

    assert extract_text_urls(email.text) == extract_html_urls(email.html) != []


async def test_reminder_replaces_unsent_request_email(
    email_task: EmailTask, provider_client: AsyncClient, pending_request: Json
) -> None:
    await post_reminder(provider_client, pending_request)

    [email] = await email_task.collect_emails()

    assert email.subject == "Reminder: invoicing request for 3 jobs · €1,040.00 · Office rewiring"
    assert_in_both_parts(email, "Video intercom", "Review and answer")


@pytest.mark.usefixtures("pending_request")
async def test_request_email_lists_other_updates_below_request(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.create_job(title="Dimmer")

    [email] = await email_task.collect_emails()

    assert email.text.index("Video intercom") < email.text.index("New job: Dimmer")


@pytest.mark.usefixtures("pending_request")
async def test_request_email_asks_no_answer_without_can_approve(
    session: AsyncSession, email_task: EmailTask, membership: Membership
) -> None:
    membership.can_approve = False
    await session.commit()

    [email] = await email_task.collect_emails()

    assert "View the request" in email.text
    assert "Review and answer" not in email.text


async def test_email_of_500_job_request_is_truncated_but_has_full_total(
    session: AsyncSession, email_task: EmailTask, project: Project, billing_factory: BillingFactory
) -> None:
    jobs = await create_many_done_jobs(session, project, 500, title="è" * 120, amount=Decimal(10))
    await billing_factory.create_request(jobs)

    [email] = await email_task.collect_emails()

    assert_in_both_parts(email, "and 470 more", "€5,000.00")
    assert len(email.html.encode()) < 50_000


@pytest.mark.usefixtures("vat_rate_22")
async def test_job_email_has_text_planned_day_price_items_and_total(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.create_job(
        "Dimmer", description="With a remote", plannedDate="2027-03-09", priceItems=PRICE_ITEMS
    )

    [email] = await email_task.collect_emails()

    assert email.subject == "New job: Dimmer · €329.40 · Office rewiring"
    assert_in_both_parts(
        email,
        "With a remote",
        "Planned for 9 March 2027",
        "Labour",
        "6.5 × €45.00",
        "€292.50",
        "€329.40",
    )


async def test_job_email_shows_no_price_for_no_charge_job(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.create_job(priceItems=PRICE_ITEMS, isBillable=False)

    [email] = await email_task.collect_emails()

    assert_in_both_parts(email, "No charge")
    assert "€" not in email.subject + email.text + email.html


async def test_email_has_phone_number_of_provider(
    email_task: EmailTask, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    await provider_client.patch("/me", json={"phoneNumber": "+39 02 5550 0100"})
    await events.create_job()

    [email] = await email_task.collect_emails()

    assert_in_both_parts(email, "Call Marco Bianchi on +39 02 5550 0100")
    assert 'href="tel:+390255500100"' in email.html


async def test_email_is_in_language_of_recipient(
    email_task: EmailTask, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    await customer_client.patch("/me", json={"language": "it"})
    await events.create_job("Citofono", amount="1040.00")

    [email] = await email_task.collect_emails()

    assert email.subject == "Nuovo lavoro: Citofono · 1.040,00\N{NO-BREAK SPACE}€ · Office rewiring"
    assert_in_both_parts(email, "Esamina e rispondi")


@pytest.mark.parametrize("job_count", [1, 2], ids=["job_email", "digest"])
async def test_job_title_stays_text(
    email_task: EmailTask, events: ProjectEvents, job_count: int
) -> None:
    for _ in range(job_count):
        await events.create_job(title=MARKUP)

    [email] = await email_task.collect_emails()

    assert_in_both_parts(email, MARKUP)
    assert "<b>" not in email.html


async def test_digest_puts_what_needs_an_answer_first(
    email_task: EmailTask, events: ProjectEvents, job: Job, provider_client: AsyncClient
) -> None:
    await post_json(provider_client, f"/jobs/{job.id}/comments", id=str(uuid4()), body="On Monday")
    await events.create_job(title="Dimmer")

    [email] = await email_task.collect_emails()

    assert re.findall("Waiting for your answer|Dimmer|Also new|On Monday", email.text) == [
        "Waiting for your answer",
        "Dimmer",
        "Also new",
        "On Monday",
    ]


async def test_digest_groups_by_project(
    session: AsyncSession,
    email_task: EmailTask,
    events: ProjectEvents,
    provider: User,
    customer: User,
) -> None:
    bakery = await create_project(session, provider, name="Bakery")
    await create_membership(session, bakery, customer)
    await events.create_job(title="Dimmer")
    await post_json(
        events.provider_client, f"/projects/{bakery.id}/jobs", id=str(uuid4()), title="Oven socket"
    )
    await events.create_job(title="Intercom")

    [email] = await email_task.collect_emails()

    expected_order = ["Office rewiring", "Dimmer", "Intercom", "Bakery", "Oven socket"]
    assert re.findall("|".join(expected_order), email.text) == expected_order


async def test_digest_links_30_jobs_and_counts_the_rest(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    for _ in range(32):
        await events.create_job()

    [email] = await email_task.collect_emails()

    assert email.subject == "32 updates on Benestare"
    assert email.text.count("/portal/jobs/") == 30
    assert_in_both_parts(email, "and 2 more")


async def test_email_to_provider_links_without_token(
    email_task: EmailTask, events: ProjectEvents, settings: Settings, provider: User
) -> None:
    job = await events.accept_job()

    [email] = await email_task.collect_emails(to=provider.email)

    assert extract_html_urls(email.html)[0] == f"{settings.public_url}/portal/jobs/{job['id']}"
    assert email.sender_name is None


@pytest.mark.usefixtures("customer")
async def test_email_of_one_comment_has_its_text_and_link(
    email_task: EmailTask, job: Job, provider_client: AsyncClient
) -> None:
    await post_json(provider_client, f"/jobs/{job.id}/comments", id=str(uuid4()), body=MARKUP)

    [email] = await email_task.collect_emails()

    assert_in_both_parts(email, "Marco Bianchi commented on Replace the fuse box", MARKUP)
    assert f"/portal/jobs/{job.id}?token=" in email.text


async def test_new_job_that_was_then_planned_keeps_its_own_email(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.plan_job()

    [email] = await email_task.collect_emails()

    assert email.subject == "New job: Hallway dimmer · Office rewiring"
