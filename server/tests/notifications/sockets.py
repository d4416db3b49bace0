"""A WebSocket client for the live server."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from httpx import AsyncClient
from websockets.asyncio.client import ClientConnection, connect

from tests.notifications.events import post_json
from tests.support.server_fixtures import LiveServer

RECEIVE_TIMEOUT_SECONDS = 20


def get_token(client: AsyncClient) -> str:
    return client.headers["Authorization"].removeprefix("Bearer ")


def connect_socket(server: LiveServer) -> connect:
    return connect(server.websocket_url, proxy=None)


@asynccontextmanager
async def open_ready_socket(
    server: LiveServer, client: AsyncClient
) -> AsyncIterator[ClientConnection]:
    """Authenticate with the session token of `client`, and consume the `ready` frame."""
    async with connect_socket(server) as socket:
        await socket.send(json.dumps({"token": get_token(client)}))
        await receive_frame_of_type(socket, "ready")
        yield socket


async def receive_frame(socket: ClientConnection) -> dict:
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())


async def receive_frame_of_type(socket: ClientConnection, frame_type: str) -> dict:
    while True:
        frame = await receive_frame(socket)
        if frame["type"] == frame_type:
            return frame


async def receive_push_title(socket: ClientConnection) -> str:
    frame = await receive_frame_of_type(socket, "push")
    return frame["notification"]["title"]


async def receive_close_code(socket: ClientConnection) -> int | None:
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code


async def drain_frames(socket: ClientConnection, client: AsyncClient) -> list[dict]:
    """Return the frames before a sentinel change in a new project of the socket's user."""
    project = await post_json(client, "/projects", id=str(uuid4()), name="Sentinel")
    await post_json(client, f"/projects/{project['id']}/jobs", id=str(uuid4()), title="Sentinel")
    frames = []
    while (frame := await receive_frame(socket)).get("projectId") != project["id"]:
        frames.append(frame)
    return frames
