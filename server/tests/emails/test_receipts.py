import pytest
from fastapi import FastAPI
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.job import Job
from app.models.membership import Membership
from app.models.user import User
from tests.billing.factories import BillingFactory
from tests.jobs.factories import create_done_job
from tests.notifications.events import ProjectEvents
from tests.notifications.fixtures import EmailTask
from tests.portal.browser import extract_text


@pytest.mark.parametrize(
    ("state", "expected_headline"),
    [
        ("accepted", "approved all 3 jobs"),
        ("modified", "approved 2 of 3 jobs"),
        ("rejected", "rejected the invoicing request"),
    ],
)
async def test_answer_sends_one_receipt_each_to_provider_and_customer(
    email_task: EmailTask,
    billing_factory: BillingFactory,
    done_jobs: list[Job],
    provider: User,
    customer: User,
    state: str,
    expected_headline: str,
) -> None:
    await billing_factory.create_request(done_jobs, state)

    emails = await email_task.collect_emails()

    assert sorted(email.to for email in emails) == sorted([provider.email, customer.email])
    assert {email.subject for email in emails} == {
        f"Receipt: Giulia Rossi {expected_headline} · Office rewiring"
    }


@pytest.mark.usefixtures("vat_rate_22")
async def test_receipt_has_lines_total_time_and_who_answered(
    email_task: EmailTask,
    billing_factory: BillingFactory,
    done_jobs: list[Job],
    provider: User,
    customer: User,
) -> None:
    await billing_factory.create_request(done_jobs, "modified")

    [email] = await email_task.collect_emails(to=provider.email, elapsed_seconds=0)

    for expected_text in (
        "Three worktop sockets",
        "€180.00",
        "€610.00",
        "(Europe/Rome)",
        customer.display_name,
        customer.email,
    ):
        assert expected_text in email.text
        assert expected_text in extract_text(email.html)


async def test_receipt_ignores_notification_switches(
    session: AsyncSession,
    email_task: EmailTask,
    events: ProjectEvents,
    provider: User,
    customer: User,
    membership: Membership,
) -> None:
    for row in (provider, customer, membership):
        row.notifications_enabled = False
    await session.commit()

    await events.accept_request(job_count=1)

    assert len(await email_task.collect_emails()) == 2


@pytest.mark.usefixtures("unavailable_smtp")
async def test_receipt_survives_smtp_outage_of_a_week(
    app: FastAPI, email_task: EmailTask, events: ProjectEvents
) -> None:
    week_seconds = 7 * 24 * 3600
    await events.accept_request(job_count=1)
    await email_task.run_with_mailer(app.state.mailer, elapsed_seconds=week_seconds)

    emails = await email_task.collect_emails(elapsed_seconds=week_seconds + 60)

    assert len(emails) == 2


async def test_receipt_holds_no_token(
    email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    await events.accept_request(job_count=1)

    [email] = await email_task.collect_emails(to=customer.email)

    assert "token=" not in email.text + email.html


async def test_deleted_account_gets_no_receipt(
    email_task: EmailTask, events: ProjectEvents, provider: User
) -> None:
    await events.accept_request(job_count=1)

    await events.customer_client.delete("/me")

    assert [email.to for email in await email_task.collect_emails()] == [provider.email]


async def test_receipt_has_description_that_was_approved(
    session: AsyncSession, email_task: EmailTask, billing_factory: BillingFactory, customer: User
) -> None:
    job = await create_done_job(session, billing_factory.project, description="Materials included")
    await billing_factory.create_request([job], "accepted")

    [email] = await email_task.collect_emails(to=customer.email)

    assert "Materials included" in email.text
    assert "Materials included" in email.html
