"""The demo data is seeded once for this module, and its tests only read."""

from collections.abc import AsyncIterator
from datetime import timedelta

import pytest
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.core.config import Settings
from app.core.database import create_session_factory
from app.core.pagination import MAX_PAGE_SIZE, PageQuery
from app.jobs.billing_status import BillingStatus
from app.jobs.listing import list_jobs
from app.jobs.schemas import JobQuery
from app.models.attachment import Attachment, AttachmentState
from app.models.billing_request import BillingRequest, BillingRequestState
from app.models.job import Job, JobAcceptance, JobEvent
from app.models.project import Role
from app.models.user import User
from app.notifications.service import list_notifications
from app.projects.service import list_projects
from dev.demo_data.definitions import DemoUser
from dev.demo_data.seed import seed_demo_data
from dev.demo_data.users import GIULIA, MARCO
from tests.attachments.in_memory_storage import InMemoryFileStorage
from tests.support.database import delete_all_rows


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

    page = await list_notifications(seeded_session, provider, PageQuery())

    assert [notification.title for notification in page.items if notification.read_at is None] == [
        "Giulia Conti approved 1 of 2 jobs",
        "Giulia Conti commented on Replace the fuse box",
        "Giulia Conti liked Replace the fuse box",
        "Paolo Conti liked Kitchen pendant lights",
    ]
