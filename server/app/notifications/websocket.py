"""The lifecycle of one `/ws` connection."""

import asyncio
import logging
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.tokens import authenticate_token
from app.core.config import Settings
from app.core.database import SessionFactory
from app.core.errors import ApiError
from app.notifications.frames import AuthenticationFrame, CloseCode, ReadyFrame
from app.notifications.registry import SocketClient, SocketLimitError, SocketRegistry
from app.notifications.sessions import close_unauthenticated_clients

AUTHENTICATION_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


async def serve_websocket(
    websocket: WebSocket,
    settings: Settings,
    session_factory: SessionFactory,
    socket_registry: SocketRegistry,
) -> None:
    """Authenticate the peer, then send it frames until either side closes."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            client = await _authenticate_peer(websocket, settings, session_factory)
            with socket_registry.register_client(client):
                client.enqueue_frame(ReadyFrame())
                # A sign-out between authentication and registration had no client to close.
                await close_unauthenticated_clients(session_factory, [client])
                await _run_until_closed(websocket, client)
        except (ApiError, TimeoutError, ValidationError):
            await websocket.close(CloseCode.UNAUTHENTICATED)
        except SocketLimitError as error:
            logger.warning("Socket refused: %s", error)
            await websocket.close(CloseCode.TRY_AGAIN_LATER)
        except SQLAlchemyError:
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def _authenticate_peer(
    websocket: WebSocket, settings: Settings, session_factory: SessionFactory
) -> SocketClient:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        frame = AuthenticationFrame.model_validate_json(await _receive_text(websocket))
    async with session_factory.begin() as session:
        authentication = await authenticate_token(session, settings, frame.token)
    return SocketClient(authentication.user.id, authentication.session_token_id)


async def _run_until_closed(websocket: WebSocket, client: SocketClient) -> None:
    sender_task = asyncio.create_task(_send_queued_frames(websocket, client))
    try:
        # Later frames from the peer are ignored. A close by either side raises WebSocketDisconnect.
        while True:
            await _receive_text(websocket)
    finally:
        sender_task.cancel()


async def _send_queued_frames(websocket: WebSocket, client: SocketClient) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            item = await client.dequeue_item()
            if isinstance(item, CloseCode):
                await websocket.close(item)
                return
            await websocket.send_text(item.model_dump_json(by_alias=True))


async def _receive_text(websocket: WebSocket) -> str:
    """Like `WebSocket.receive_text`, which fails on a binary frame; this returns "" for one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
