import asyncio

import pytest
from httpx import AsyncClient
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.mail.mailer import (
    Email,
)
from app.models.job import Job
from app.models.membership import Membership, MembershipStatus
from app.models.project import Project
from app.models.user import User
from tests.auth.sign_in import EMAIL, sign_in
from tests.billing.calls import (
    Json,
    post_cancellation,
    post_request,
)
from tests.jobs.factories import create_done_job
from tests.members.factories import post_invite
from tests.notifications.fixtures import EmailTask
from tests.portal.browser import Page, extract_html_urls, extract_text_urls, open_page
from tests.support.database import count_rows, dump_all_rows, is_blocking_another_transaction
from tests.support.factories import create_invite, create_project
from tests.support.polling import wait_until


@pytest.fixture
async def invite_page(
    anonymous_client: AsyncClient,
    provider_client: AsyncClient,
    project: Project,
    sent_emails: list[Email],
) -> Page:
    await post_invite(provider_client, project, EMAIL)
    return await open_page(anonymous_client, extract_text_urls(sent_emails[0].text)[0])


async def fetch_member(provider_client: AsyncClient, project: Project) -> Json:
    [member] = (await provider_client.get(f"/projects/{project.id}/members")).json()
    return member


async def test_join_activates_membership_under_given_name(
    invite_page: Page, provider_client: AsyncClient, project: Project
) -> None:
    await invite_page.submit_form("join", displayName=" Mario Rossi ")

    member = await fetch_member(provider_client, project)
    assert (member["status"], member["user"]["displayName"]) == ("active", "Mario Rossi")


async def test_later_sign_in_finds_same_account(
    invite_page: Page, anonymous_client: AsyncClient, sent_emails: list[Email]
) -> None:
    await invite_page.submit_form("join", displayName="Mario Rossi")

    user = (await sign_in(anonymous_client, sent_emails)).json()["user"]

    assert (user["displayName"], user["isProfileComplete"]) == ("Mario Rossi", True)


async def test_new_account_has_language_of_browser(
    invite_page: Page, anonymous_client: AsyncClient
) -> None:
    anonymous_client.headers["Accept-Language"] = "de-DE, it-IT;q=0.9, en;q=0.8"

    page = await invite_page.submit_form("join", displayName="Mario Rossi")

    assert "Stai seguendo Office rewiring" in page.text


async def test_join_shows_what_waits_for_an_answer(
    invite_page: Page, provider_client: AsyncClient, project: Project, done_jobs: list[Job]
) -> None:
    await post_request(provider_client, project, done_jobs[:2])

    page = await invite_page.submit_form("join", displayName="Mario Rossi")

    assert "Invoicing request: 2 jobs €500.00 Video intercom €540.00" in page.text
    assert len(extract_html_urls(page.html)) == 2


async def test_double_join_emails_each_pending_request_once(
    invite_page: Page,
    email_task: EmailTask,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    await post_request(provider_client, project, done_jobs[:1])
    await post_request(provider_client, project, done_jobs[1:])

    await asyncio.gather(
        invite_page.submit_form("join", displayName="Mario Rossi"),
        invite_page.submit_form("join", displayName="Mario Rossi"),
    )

    assert [email.subject for email in await email_task.collect_emails(to=EMAIL)] == [
        "Invoicing request: 1 job · €320.00 · Office rewiring",
        "Invoicing request: 2 jobs · €720.00 · Office rewiring",
    ]


@pytest.mark.parametrize("name", [" ", "x" * 61], ids=["blank", "too_long"])
async def test_invalid_name_is_kept_and_joins_nobody(
    invite_page: Page, provider_client: AsyncClient, project: Project, name: str
) -> None:
    page = await invite_page.submit_form("join", displayName=name)

    assert (page.status_code, page.inputs["displayName"]) == (422, [name])
    assert (await fetch_member(provider_client, project))["status"] == "invited"


async def test_link_changes_and_shows_nothing_after_joining(
    session: AsyncSession, invite_page: Page, job: Job
) -> None:
    await invite_page.submit_form("join", displayName="Mario Rossi")
    original_rows = await dump_all_rows(session)

    page = await invite_page.submit_form("join", displayName="Someone Else")

    assert page.actions == ["send_link"]
    assert job.title not in page.html
    assert await dump_all_rows(session) == original_rows


async def test_link_emails_what_waits_after_joining(
    invite_page: Page, email_task: EmailTask, job: Job
) -> None:
    await invite_page.submit_form("join", displayName="Mario Rossi")

    await (await invite_page.reload_page()).submit_form("send_link")

    [email] = await email_task.collect_emails(to=EMAIL)
    assert f"/portal/jobs/{job.id}?token=" in email.text


@pytest.mark.usefixtures("job")
async def test_nothing_waits_without_can_approve(
    invite_page: Page, provider_client: AsyncClient, project: Project
) -> None:
    member = await fetch_member(provider_client, project)
    await provider_client.patch(f"/members/{member['id']}", json={"canApprove": False})

    page = await invite_page.submit_form("join", displayName="Mario Rossi")

    assert "Nothing waits for your answer" in page.text


async def test_join_during_removal_creates_no_account(
    session: AsyncSession, invite_page: Page
) -> None:
    await session.exec(update(Membership).values(status=MembershipStatus.REMOVED))
    join_task = asyncio.create_task(invite_page.submit_form("join", displayName="Mario Rossi"))
    await wait_until(lambda: is_blocking_another_transaction(session))

    await session.commit()

    assert (await join_task).status_code == 403
    assert await count_rows(session, User, User.email == EMAIL) == 0


async def test_join_emails_pending_request_of_another_invite(
    session: AsyncSession,
    invite_page: Page,
    email_task: EmailTask,
    provider: User,
    provider_client: AsyncClient,
) -> None:
    bakery = await create_project(session, provider, name="Bakery")
    await create_invite(session, bakery, EMAIL)
    await post_request(provider_client, bakery, [await create_done_job(session, bakery)])

    await invite_page.submit_form("join", displayName="Mario Rossi")

    [email] = await email_task.collect_emails(to=EMAIL)
    assert email.subject == "Invoicing request: 1 job · €100.00 · Bakery"


async def test_request_closed_after_joining_is_not_emailed_as_waiting(
    invite_page: Page,
    email_task: EmailTask,
    provider_client: AsyncClient,
    project: Project,
    done_jobs: list[Job],
) -> None:
    request = (await post_request(provider_client, project, done_jobs)).json()
    await invite_page.submit_form("join", displayName="Mario Rossi")

    await post_cancellation(provider_client, request)

    [email] = await email_task.collect_emails(to=EMAIL)
    assert email.subject == "Invoicing request cancelled"


async def test_emailing_what_waits_is_rate_limited(invite_page: Page) -> None:
    await invite_page.submit_form("join", displayName="Mario Rossi")

    pages = [await invite_page.submit_form("send_link") for _ in range(6)]

    assert [page.status_code for page in pages] == [200] * 5 + [429]
