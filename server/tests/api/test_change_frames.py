"""Every write in a project updates the participants' open screens, with one frame."""

import pytest
from httpx import AsyncClient

from tests.api.call import Call
from tests.api.calls import CALLS
from tests.api.policies import ANY_USER, ANYONE, Caller, Clients
from tests.api.scenario import PROJECT_ID
from tests.notifications.events import ProjectEvents
from tests.notifications.sockets import drain_frames, open_ready_socket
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
    and call.policy not in (ANYONE, ANY_USER)
    and call.operation_id not in MULTI_STEP_OPERATION_IDS
]


@pytest.mark.parametrize("call", PROJECT_WRITES, ids=str)
async def test_write_sends_one_change_frame_to_provider(
    live_server: LiveServer, clients: Clients, call: Call
) -> None:
    provider_client = clients[Caller.PROVIDER]
    async with open_ready_socket(live_server, provider_client) as socket:
        await call.send_request(clients[call.authorized_callers[0]])

        frames = await drain_frames(socket, provider_client)

    assert [frame["projectId"] for frame in frames] == [str(PROJECT_ID)]


async def test_job_and_its_upload_send_one_change_frame_each(
    live_server: LiveServer, events: ProjectEvents, provider_client: AsyncClient
) -> None:
    async with open_ready_socket(live_server, provider_client) as socket:
        attachment = await events.add_photo()

        frames = await drain_frames(socket, provider_client)

    assert [frame["jobId"] for frame in frames] == [attachment["jobId"]] * 2
