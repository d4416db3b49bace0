"""Frames on `/ws`. The writes go to one worker and the sockets to another, `live_server`."""

from uuid import uuid4

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.publishing import publish_change
from app.models.job import Job
from app.models.membership import Membership
from app.models.project import Project
from app.models.user import User
from tests.notifications.events import ProjectEvents, list_notifications, post_json
from tests.notifications.factories import register_device
from tests.notifications.sockets import (
    drain_frames,
    open_ready_socket,
    receive_frame,
    receive_frame_of_type,
    receive_push_title,
)
from tests.support.app_fixtures import ClientFactory
from tests.support.factories import create_membership, create_user
from tests.support.server_fixtures import LiveServer

MAX_CUSTOMER_COUNT = 100


@pytest.fixture(autouse=True)
async def customer_device(customer_client: AsyncClient) -> None:
    await register_device(customer_client)


async def test_push_frame_equals_activity_item(
    live_server: LiveServer, events: ProjectEvents, customer_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await events.create_job()

        frame = await receive_frame_of_type(socket, "push")

    [notification] = await list_notifications(customer_client)
    assert frame == {"type": "push", "notification": notification}


async def test_reading_sends_unread_count_to_other_session(
    live_server: LiveServer,
    create_client: ClientFactory,
    events: ProjectEvents,
    customer: User,
    customer_client: AsyncClient,
) -> None:
    job = await events.create_job()
    await events.create_job()
    async with open_ready_socket(live_server, await create_client(customer)) as socket:
        await customer_client.post("/notifications/read", json={"jobId": job["id"]})

        assert await receive_frame_of_type(socket, "read") == {"type": "read", "unreadCount": 1}


async def test_like_and_unlike_send_like_subject(
    live_server: LiveServer, job: Job, customer_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await customer_client.put(f"/jobs/{job.id}/like")
        await customer_client.delete(f"/jobs/{job.id}/like")

        frames = await drain_frames(socket, customer_client)

    assert [frame["subject"] for frame in frames] == ["like", "like"]


async def test_comment_and_its_deletion_send_comment_id(
    live_server: LiveServer, job: Job, customer_client: AsyncClient
) -> None:
    comment_id = str(uuid4())
    async with open_ready_socket(live_server, customer_client) as socket:
        await post_json(customer_client, f"/jobs/{job.id}/comments", id=comment_id, body="Monday?")
        await customer_client.delete(f"/comments/{comment_id}")

        frames = await drain_frames(socket, customer_client)

    assert [(frame["subject"], frame["commentId"]) for frame in frames] == [
        ("comment", comment_id),
        ("comment_deletion", comment_id),
    ]


async def test_session_without_device_gets_change_but_no_push(
    live_server: LiveServer,
    create_client: ClientFactory,
    events: ProjectEvents,
    customer: User,
    customer_client: AsyncClient,
) -> None:
    unregistered_client = await create_client(customer)
    async with (
        open_ready_socket(live_server, customer_client) as registered_socket,
        open_ready_socket(live_server, unregistered_client) as unregistered_socket,
    ):
        await events.create_job()

        await receive_frame_of_type(registered_socket, "push")
        frames = await drain_frames(unregistered_socket, unregistered_client)

    assert [frame["type"] for frame in frames] == ["change"]


async def test_provider_gets_change_frame_without_content(
    live_server: LiveServer, project: Project, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, provider_client) as socket:
        job = await events.create_job()

        frame = await receive_frame(socket)

    assert frame == {
        "type": "change",
        "projectId": str(project.id),
        "jobId": job["id"],
        "subject": "other",
        "commentId": None,
    }


async def test_disabled_customer_gets_change_but_no_push(
    session: AsyncSession,
    live_server: LiveServer,
    events: ProjectEvents,
    membership: Membership,
    customer_client: AsyncClient,
) -> None:
    membership.notifications_enabled = False
    await session.commit()
    async with open_ready_socket(live_server, customer_client) as socket:
        await events.create_job()

        frames = await drain_frames(socket, customer_client)

    assert [frame["type"] for frame in frames] == ["change"]


async def test_removed_customer_gets_one_change_and_nothing_more(
    live_server: LiveServer,
    project: Project,
    events: ProjectEvents,
    membership: Membership,
    provider_client: AsyncClient,
    customer_client: AsyncClient,
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await provider_client.delete(f"/members/{membership.id}")
        await events.create_job()

        frames = await drain_frames(socket, customer_client)

    assert [(frame["projectId"], frame["jobId"]) for frame in frames] == [(str(project.id), None)]


async def test_non_member_gets_no_frame(
    live_server: LiveServer, events: ProjectEvents, non_member_client: AsyncClient
) -> None:
    await register_device(non_member_client)
    async with open_ready_socket(live_server, non_member_client) as socket:
        await events.create_job()

        assert await drain_frames(socket, non_member_client) == []


async def test_rolled_back_change_sends_no_frame(
    session: AsyncSession, live_server: LiveServer, project: Project, customer_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, customer_client) as socket:
        await publish_change(session, project.id)
        await session.rollback()

        assert await drain_frames(socket, customer_client) == []


async def test_payloads_fit_in_notify_limit_with_maximum_customer_count(
    session: AsyncSession,
    live_server: LiveServer,
    create_client: ClientFactory,
    project: Project,
    events: ProjectEvents,
    customer_client: AsyncClient,
) -> None:
    for _ in range(MAX_CUSTOMER_COUNT - 1):
        user = await create_user(session)
        await create_membership(session, project, user)
        await register_device(await create_client(user))
    async with open_ready_socket(live_server, customer_client) as socket:
        await events.create_job(title="Dimmer")

        assert await receive_push_title(socket) == "New job: Dimmer"
