"""Checks open sockets against the `session_token` table."""

from collections.abc import Sequence

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.models.sign_in import SessionToken
from app.notifications.frames import CloseCode
from app.notifications.registry import SocketClient, SocketRegistry


async def close_expired_sockets(
    session_factory: SessionFactory, socket_registry: SocketRegistry
) -> None:
    """Close the sockets that have outlived their session token."""
    await close_unauthenticated_clients(session_factory, socket_registry.list_all_clients())


async def close_unauthenticated_clients(
    session_factory: SessionFactory, clients: Sequence[SocketClient]
) -> None:
    """Close those of `clients` whose session token is revoked or expired."""
    if not clients:
        return
    statement = select(col(SessionToken.id)).where(
        col(SessionToken.id).in_({client.session_token_id for client in clients}),
        col(SessionToken.expires_at) > get_current_time(),
    )
    async with session_factory.begin() as session:
        valid_token_ids = set(await session.exec(statement))
    for client in clients:
        if client.session_token_id not in valid_token_ids:
            client.enqueue_close(CloseCode.UNAUTHENTICATED)
