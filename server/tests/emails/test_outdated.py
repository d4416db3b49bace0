"""What is no longer true when its email is due is left out."""

import re

import pytest
from httpx import AsyncClient

from app.models.job import Job
from app.models.user import User
from tests.billing.calls import (
    post_cancellation,
)
from tests.billing.factories import BillingFactory
from tests.notifications.events import ProjectEvents, post_json
from tests.notifications.fixtures import EmailTask

SECOND_CUSTOMER = "second@example.com"


async def collect_text(email_task: EmailTask, address: str) -> str:
    emails = await email_task.collect_emails(to=address)
    return "".join(email.subject + email.text for email in emails)


@pytest.mark.usefixtures("second_customer_client")
@pytest.mark.parametrize(
    ("state", "expected_subject"),
    [
        ("accepted", "Giulia Rossi approved 3 of 3 jobs"),
        ("rejected", "Giulia Rossi rejected the invoicing request"),
        ("cancelled", "Invoicing request cancelled"),
    ],
)
async def test_closed_request_is_emailed_only_as_its_outcome(
    email_task: EmailTask,
    billing_factory: BillingFactory,
    done_jobs: list[Job],
    state: str,
    expected_subject: str,
) -> None:
    await billing_factory.create_request(done_jobs, state)

    [email] = await email_task.collect_emails(to=SECOND_CUSTOMER)

    assert email.subject == expected_subject


@pytest.mark.usefixtures("second_customer_client")
async def test_approval_of_cancelled_request_is_not_emailed(
    email_task: EmailTask,
    billing_factory: BillingFactory,
    done_jobs: list[Job],
    provider_client: AsyncClient,
) -> None:
    request = await billing_factory.create_request(done_jobs, "accepted")

    await post_cancellation(provider_client, request)

    [email] = await email_task.collect_emails(to=SECOND_CUSTOMER)
    assert email.subject == "Invoicing request cancelled"


@pytest.mark.usefixtures("customer")
async def test_completion_of_reopened_job_is_not_emailed(
    email_task: EmailTask, job: Job, provider_client: AsyncClient
) -> None:
    await post_json(provider_client, f"/jobs/{job.id}/complete", version=1)

    await post_json(provider_client, f"/jobs/{job.id}/reopen", version=2)

    assert await email_task.collect_emails() == []


async def test_replaced_planned_day_is_not_emailed(
    email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    job = await events.plan_job()

    await events.edit_job(job, plannedDate="2027-04-12")

    text = await collect_text(email_task, customer.email)
    assert re.findall(r"Planned for (.*):", text) == ["12 April 2027"]


async def test_answer_that_an_edit_reset_is_not_emailed(
    email_task: EmailTask, events: ProjectEvents, provider: User
) -> None:
    await events.edit_rejected_job()

    assert await email_task.collect_emails(to=provider.email) == []


async def test_job_is_not_emailed_to_customer_who_answered_it(
    email_task: EmailTask, events: ProjectEvents, customer: User
) -> None:
    job = await events.edit_rejected_job()

    await post_json(events.customer_client, f"/jobs/{job['id']}/accept", version=job["version"])

    assert await email_task.collect_emails(to=customer.email) == []


@pytest.mark.usefixtures("second_customer_client")
async def test_job_that_another_customer_answered_asks_for_no_answer(
    email_task: EmailTask, events: ProjectEvents
) -> None:
    await events.accept_job()

    [email] = await email_task.collect_emails(to=SECOND_CUSTOMER)

    assert "View the job" in email.text
