"""Turns the ids of committed notifications into PushSender calls."""

import asyncio
import logging
from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.events.channels import PushPayload
from app.models.notification import Device
from app.notifications.push import PushSender
from app.notifications.queries import list_deliverable_details
from app.notifications.rendering import render_notification
from app.notifications.schemas import NotificationRead

PUSH_TIMEOUT_SECONDS = 5
MAX_BATCH_SIZE = 500

logger = logging.getLogger(__name__)


class PushDispatcher:
    def __init__(self, session_factory: SessionFactory, push_sender: PushSender) -> None:
        self._session_factory = session_factory
        self._push_sender = push_sender
        self._queue: asyncio.Queue[UUID] = asyncio.Queue()

    def enqueue_push(self, payload: PushPayload) -> None:
        if self._push_sender.can_reach_user(payload.recipient_id):
            self._queue.put_nowait(payload.notification_id)

    async def run_forever(self) -> None:
        """Push what is queued. A failed push is dropped: it stays in Activity and is emailed."""
        while True:
            notification_ids = await self._dequeue_batch()
            try:
                await self._push_batch(notification_ids)
            except Exception:
                logger.exception("Push failed for notification_count=%d", len(notification_ids))

    async def _dequeue_batch(self) -> list[UUID]:
        """Wait for one id and take those that are queued, so that a burst shares statements."""
        notification_ids = [await self._queue.get()]
        while not self._queue.empty() and len(notification_ids) < MAX_BATCH_SIZE:
            notification_ids.append(self._queue.get_nowait())
        return notification_ids

    async def _push_batch(self, notification_ids: list[UUID]) -> None:
        async with self._session_factory.begin() as session:
            deliverable_details = await list_deliverable_details(session, notification_ids)
            recipient_ids = [details.recipient.id for details in deliverable_details]
            devices_by_user_id = await _load_devices(session, recipient_ids)
        for details in deliverable_details:
            notification = render_notification(details)
            for device in devices_by_user_id[details.recipient.id]:
                await self._push_to_device(device, notification)

    async def _push_to_device(self, device: Device, notification: NotificationRead) -> None:
        try:
            async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
                await self._push_sender.send_push(device, notification)
        except Exception as error:
            # A sender's error can quote the notification or the token, so only its type is logged.
            logger.warning(
                "Push failed for device_id=%s with error_type=%s", device.id, type(error).__name__
            )


async def _load_devices(session: AsyncSession, user_ids: list[UUID]) -> dict[UUID, list[Device]]:
    devices_by_user_id: dict[UUID, list[Device]] = defaultdict(list)
    for device in await session.exec(select(Device).where(col(Device.user_id).in_(user_ids))):
        devices_by_user_id[device.user_id].append(device)
    return devices_by_user_id
