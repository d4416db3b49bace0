"""The open WebSockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from app.notifications.frames import CloseCode, ServerFrame

MAX_QUEUED_FRAMES = 1000
# An app has one socket, plus those that it lost and the server has not yet timed out.
MAX_SOCKETS_PER_TOKEN = 5


class SocketLimitError(Exception):
    """A session token already has MAX_SOCKETS_PER_TOKEN sockets on this worker."""


class SocketClient:
    """The outgoing queue of one authenticated socket. A slow peer never delays a sender."""

    def __init__(self, user_id: UUID, session_token_id: UUID) -> None:
        self.user_id = user_id
        self.session_token_id = session_token_id
        self._queue: asyncio.Queue[ServerFrame | CloseCode] = asyncio.Queue()
        self._is_closing = False

    def enqueue_frame(self, frame: ServerFrame) -> None:
        if self._queue.qsize() >= MAX_QUEUED_FRAMES:
            # The peer reconnects and refetches, which covers the frames dropped from here on.
            self.enqueue_close(CloseCode.TRY_AGAIN_LATER)
        if not self._is_closing:
            self._queue.put_nowait(frame)

    def enqueue_close(self, close_code: CloseCode) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._queue.put_nowait(close_code)

    async def dequeue_item(self) -> ServerFrame | CloseCode:
        return await self._queue.get()


class SocketRegistry:
    """Indexed by user, so that a frame's cost does not grow with the number of open sockets."""

    def __init__(self) -> None:
        self._clients_by_user_id: dict[UUID, set[SocketClient]] = {}

    @contextmanager
    def register_client(self, client: SocketClient) -> Iterator[None]:
        """Raises SocketLimitError."""
        token_clients = self.list_user_clients(client.user_id, client.session_token_id)
        if len(token_clients) >= MAX_SOCKETS_PER_TOKEN:
            raise SocketLimitError(
                f"a token of user_id={client.user_id} has {MAX_SOCKETS_PER_TOKEN=}"
            )
        user_clients = self._clients_by_user_id.setdefault(client.user_id, set())
        user_clients.add(client)
        try:
            yield
        finally:
            user_clients.remove(client)
            if not user_clients:
                del self._clients_by_user_id[client.user_id]

    def list_user_clients(
        self, user_id: UUID, session_token_id: UUID | None = None
    ) -> list[SocketClient]:
        """Return the user's clients; only those of `session_token_id` when it is given."""
        return [
            client
            for client in self._clients_by_user_id.get(user_id, ())
            if session_token_id is None or client.session_token_id == session_token_id
        ]

    def list_all_clients(self) -> list[SocketClient]:
        return [client for clients in self._clients_by_user_id.values() for client in clients]
