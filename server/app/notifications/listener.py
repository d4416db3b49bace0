"""Receives the NOTIFY payloads of every worker's commits and routes them within this worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from psycopg import AsyncConnection, Notify
from psycopg.sql import SQL, Identifier

from app.core.database import CONNECT_TIMEOUT_SECONDS, TCP_USER_TIMEOUT_MS, SessionFactory
from app.events.channels import CHANNELS, ChangePayload, PushPayload, ReadPayload, SessionEndPayload
from app.notifications.dispatcher import PushDispatcher
from app.notifications.frames import ChangeFrame, CloseCode, ReadFrame, ReadyFrame
from app.notifications.push import PushSender
from app.notifications.registry import SocketRegistry
from app.notifications.sessions import close_unauthenticated_clients

APPLICATION_NAME = "benestare_listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10

logger = logging.getLogger(__name__)


class ChannelListener:
    def __init__(
        self,
        database_url: str,
        session_factory: SessionFactory,
        socket_registry: SocketRegistry,
        push_dispatcher: PushDispatcher,
    ) -> None:
        self._database_url = database_url
        self._session_factory = session_factory
        self._socket_registry = socket_registry
        self._push_dispatcher = push_dispatcher
        self.first_attempt_finished = asyncio.Event()

    async def run_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # Any error leads to a reconnect: without this task the worker sends no frame.
                logger.warning(
                    "LISTEN failed; reconnecting in %d s: %s", RECONNECT_DELAY_SECONDS, error
                )
            self.first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await self._open_connection() as connection:
            for channel in CHANNELS:
                await connection.execute(SQL("LISTEN {}").format(Identifier(channel)))
            await self._resynchronize_clients()
            self.first_attempt_finished.set()
            async for notify in connection.notifies():
                self._route_payload(notify)

    async def _open_connection(self) -> AsyncConnection:
        # The connection only reads, so without TCP keepalives a dead peer would go undetected.
        return await AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
            tcp_user_timeout=TCP_USER_TIMEOUT_MS,
        )

    async def _resynchronize_clients(self) -> None:
        """Recover from the payloads that were sent while this worker was not listening."""
        clients = self._socket_registry.list_all_clients()
        await close_unauthenticated_clients(self._session_factory, clients)
        for client in clients:
            client.enqueue_frame(ReadyFrame())

    def _route_payload(self, notify: Notify) -> None:
        if notify.channel == ChangePayload.channel:
            self._send_change(ChangePayload.model_validate_json(notify.payload))
        elif notify.channel == PushPayload.channel:
            payload = PushPayload.model_validate_json(notify.payload)
            self._push_dispatcher.enqueue_push(payload)
        elif notify.channel == ReadPayload.channel:
            self._send_read(ReadPayload.model_validate_json(notify.payload))
        else:
            self._end_session(SessionEndPayload.model_validate_json(notify.payload))

    def _send_change(self, payload: ChangePayload) -> None:
        frame = ChangeFrame.model_validate(payload)
        for user_id in payload.user_ids:
            for client in self._socket_registry.list_user_clients(user_id):
                client.enqueue_frame(frame)

    def _send_read(self, payload: ReadPayload) -> None:
        for client in self._socket_registry.list_user_clients(payload.user_id):
            client.enqueue_frame(ReadFrame(unread_count=payload.unread_count))

    def _end_session(self, payload: SessionEndPayload) -> None:
        clients = self._socket_registry.list_user_clients(payload.user_id, payload.session_token_id)
        for client in clients:
            client.enqueue_close(CloseCode.UNAUTHENTICATED)


@asynccontextmanager
async def run_listener(
    database_url: str,
    session_factory: SessionFactory,
    socket_registry: SocketRegistry,
    push_sender: PushSender,
) -> AsyncIterator[None]:
    """Deliver frames and pushes for the duration of the block, also if PostgreSQL starts later."""
    push_dispatcher = PushDispatcher(session_factory, push_sender)
    listener = ChannelListener(database_url, session_factory, socket_registry, push_dispatcher)
    async with asyncio.TaskGroup() as task_group:
        dispatcher_task = task_group.create_task(push_dispatcher.run_forever())
        listener_task = task_group.create_task(listener.run_forever())
        await listener.first_attempt_finished.wait()
        yield
        listener_task.cancel()
        dispatcher_task.cancel()
