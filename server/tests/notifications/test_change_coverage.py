"""Every write in a project updates the participants' open screens."""

import pytest
from httpx import AsyncClient
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.project import Project
from app.models.user import User
from app.storage.file_storage import FileStorage
from tests.api.call import Call
from tests.api.calls import CALLS
from tests.api.policies import CUSTOMER, PARTICIPANT, PROVIDER
from tests.api.scenario import PROJECT_ID, TODO_JOB_ID, populate_project
from tests.notifications.events import ProjectEvents
from tests.notifications.sockets import drain_frames, open_ready_socket
from tests.support.factories import create_project
from tests.support.server_fixtures import LiveServer

# These change what others see only as part of a sequence, so they have tests of their own.
MULTI_STEP_OPERATION_IDS = {
    "create_attachment",
    "upload_attachment_content",
    "confirm_attachment",
    "unlike_job",
}
PROJECT_WRITES = [
    call
    for call in CALLS
    if call.method != "GET"
    and call.policy in (PROVIDER, CUSTOMER, PARTICIPANT)
    and call.operation_id not in MULTI_STEP_OPERATION_IDS
]


@pytest.fixture
async def project(session: AsyncSession, provider: User) -> Project:
    return await create_project(session, provider, id=PROJECT_ID)


@pytest.fixture(autouse=True)
async def project_content(
    session: AsyncSession,
    file_storage: FileStorage,
    provider: User,
    customer: User,
    removed_customer: User,
) -> None:
    await populate_project(session, file_storage, provider, customer, removed_customer)


@pytest.mark.parametrize("call", PROJECT_WRITES, ids=str)
async def test_write_sends_change_frame_to_provider(
    live_server: LiveServer, provider_client: AsyncClient, customer_client: AsyncClient, call: Call
) -> None:
    async with open_ready_socket(live_server, provider_client) as socket:
        await call.send_request(customer_client if call.policy == CUSTOMER else provider_client)

        frames = await drain_frames(socket, provider_client)

    assert {frame["projectId"] for frame in frames} == {str(PROJECT_ID)}


async def test_unlike_sends_change_frame(
    live_server: LiveServer, provider_client: AsyncClient, customer_client: AsyncClient
) -> None:
    await provider_client.put(f"/jobs/{TODO_JOB_ID}/like")
    async with open_ready_socket(live_server, customer_client) as socket:
        await provider_client.delete(f"/jobs/{TODO_JOB_ID}/like")

        frames = await drain_frames(socket, customer_client)

    assert {frame["jobId"] for frame in frames} == {str(TODO_JOB_ID)}


async def test_job_and_its_upload_send_one_change_frame_each(
    live_server: LiveServer, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, provider_client) as socket:
        attachment = await events.add_photo()

        frames = await drain_frames(socket, provider_client)

    assert [frame["jobId"] for frame in frames] == [attachment["jobId"]] * 2
