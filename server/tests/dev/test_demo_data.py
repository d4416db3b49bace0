"""The demo data is seeded once for this module, and its tests only read."""

from collections.abc import AsyncIterator
from datetime import timedelta

import pytest
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.billing.checklist import list_eligible_projects
from app.billing.queries import list_billing_requests
from app.billing.schemas import BillingRequestQuery
from app.billing.waiting import get_waiting_requests
from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import create_session_factory
from app.core.pagination import MAX_PAGE_SIZE
from app.invoices.queries import list_monthly_totals
from app.invoices.schemas import InvoiceMonthQuery
from app.jobs.billing_status import BillingStatus
from app.jobs.listing import list_jobs
from app.jobs.schemas import JobQuery
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import AnswerChannel, Job, JobAcceptance, JobEvent, JobEventKind
from app.models.membership import Membership
from app.models.project import Project, Role
from app.models.queued_email import QueuedEmail
from app.models.user import User
from app.notifications.schemas import NotificationQuery
from app.notifications.service import list_notifications
from app.projects.service import list_projects
from dev.demo_data.definitions import DemoUser
from dev.demo_data.seed import seed_demo_data
from dev.demo_data.users import GIULIA, MARCO
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.support.database import count_rows, delete_all_rows


@pytest.fixture(scope="module")
async def seeded_session(engine: AsyncEngine, settings: Settings) -> AsyncIterator[AsyncSession]:
    await delete_all_rows(engine)
    session_factory = create_session_factory(engine)
    await seed_demo_data(session_factory, settings, InMemoryFileStorage())
    async with session_factory() as session:
        yield session


async def get_user(session: AsyncSession, demo_user: DemoUser) -> User:
    return (await session.exec(select(User).where(User.email == demo_user.email))).one()


async def test_demo_jobs_cover_every_billing_status(seeded_session: AsyncSession) -> None:
    provider = await get_user(seeded_session, MARCO)

    page = await list_jobs(seeded_session, provider, JobQuery(limit=MAX_PAGE_SIZE))

    assert {job.billing_status for job in page.items} == set(BillingStatus)


async def test_demo_jobs_cover_every_acceptance(seeded_session: AsyncSession) -> None:
    acceptances = await seeded_session.exec(select(Job.acceptance))

    assert set(acceptances) == set(JobAcceptance)


async def test_demo_requests_cover_every_state(seeded_session: AsyncSession) -> None:
    states = await seeded_session.exec(select(BillingRequest.state))

    assert set(states) == set(BillingRequestState)


async def test_demo_history_lacks_only_reopening_and_unlinking(
    seeded_session: AsyncSession,
) -> None:
    kinds = await seeded_session.exec(select(JobEvent.kind))

    assert set(JobEventKind) - set(kinds) == {JobEventKind.REOPENED, JobEventKind.INVOICE_UNLINKED}


async def test_demo_photos_are_ready(seeded_session: AsyncSession) -> None:
    states = await seeded_session.exec(select(Attachment.state))

    assert set(states) == {AttachmentState.READY}


async def test_demo_history_spans_from_last_month_to_last_hour(
    seeded_session: AsyncSession,
) -> None:
    event_times = (await seeded_session.exec(select(JobEvent.at))).all()

    now = get_current_time()
    assert min(event_times) < now - timedelta(days=30)
    assert now - timedelta(hours=1) < max(event_times) < now


async def test_one_demo_user_has_both_roles(seeded_session: AsyncSession) -> None:
    user = await get_user(seeded_session, GIULIA)

    projects = await list_projects(seeded_session, user)

    assert {project.role for project in projects} == set(Role)


async def test_only_recent_demo_notifications_are_unread(seeded_session: AsyncSession) -> None:
    provider = await get_user(seeded_session, MARCO)

    page = await list_notifications(seeded_session, provider, NotificationQuery())

    assert [notification.title for notification in page.items if notification.read_at is None] == [
        "Giulia Conti approved 1 of 2 jobs",
        "Giulia Conti commented on Replace the fuse box",
        "Giulia Conti liked Replace the fuse box",
        "Paolo Conti liked Kitchen pendant lights",
    ]


@pytest.mark.parametrize(
    ("model", "condition"),
    [
        pytest.param(Job, col(Job.price_items) != [], id="price-items"),
        pytest.param(Job, col(Job.planned_date).is_not(None), id="planned-date"),
        pytest.param(Project, col(Project.vat_rate) > 0, id="vat-rate"),
        pytest.param(Project, col(Project.vat_rate) == 0, id="no-vat-due"),
        pytest.param(Membership, ~col(Membership.can_approve), id="cannot-approve"),
        pytest.param(User, col(User.phone_number).is_not(None), id="phone-number"),
        pytest.param(
            BillingRequest,
            col(BillingRequest.answer_channel) == AnswerChannel.EMAIL_LINK,
            id="answer-from-email",
        ),
    ],
)
async def test_demo_data_has_row_with_feature(
    seeded_session: AsyncSession, model: type[SQLModel], condition: ColumnElement[bool]
) -> None:
    assert await count_rows(seeded_session, model, condition) > 0


async def test_pending_demo_requests_have_both_flags(seeded_session: AsyncSession) -> None:
    customer = await get_user(seeded_session, GIULIA)
    query = BillingRequestQuery(state=[BillingRequestState.PENDING])

    page = await list_billing_requests(seeded_session, customer, query)

    lines = [line for request in page.items for line in request.lines]
    assert {line.last_answer for line in lines if line.is_flagged} == {"accepted", "rejected"}


async def test_several_requests_wait_for_one_demo_customer(seeded_session: AsyncSession) -> None:
    customer = await get_user(seeded_session, GIULIA)

    summary = await get_waiting_requests(seeded_session, customer, Role.CUSTOMER)

    assert summary.request_count > 1


async def test_demo_provider_can_ask_several_projects(seeded_session: AsyncSession) -> None:
    provider = await get_user(seeded_session, MARCO)

    assert len(await list_eligible_projects(seeded_session, provider)) > 1


async def test_demo_invoices_span_six_months(seeded_session: AsyncSession) -> None:
    provider = await get_user(seeded_session, MARCO)

    assert len(await list_monthly_totals(seeded_session, provider, InvoiceMonthQuery())) >= 6


async def test_demo_data_leaves_no_email_queued(seeded_session: AsyncSession) -> None:
    assert await count_rows(seeded_session, QueuedEmail) == 0
