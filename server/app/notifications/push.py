"""The interface through which notifications reach devices, and the server's own sender."""

from typing import Protocol
from uuid import UUID

from app.models.notification import Device
from app.notifications.frames import PushFrame
from app.notifications.registry import SocketRegistry
from app.notifications.schemas import NotificationRead


class PushSender(Protocol):
    def can_reach_user(self, user_id: UUID) -> bool:
        """Every worker asks this after the commit, and skips the notification if it is False."""

    async def send_push(self, device: Device, notification: NotificationRead) -> None:
        """Deliver `notification` to `device`."""


class WebSocketPushSender:
    """Writes to the sockets that the device's session token has open on this worker."""

    def __init__(self, socket_registry: SocketRegistry) -> None:
        self._socket_registry = socket_registry

    def can_reach_user(self, user_id: UUID) -> bool:
        return bool(self._socket_registry.list_user_clients(user_id))

    async def send_push(self, device: Device, notification: NotificationRead) -> None:
        clients = self._socket_registry.list_user_clients(device.user_id, device.session_token_id)
        for client in clients:
            client.enqueue_frame(PushFrame(notification=notification))
