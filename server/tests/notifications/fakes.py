import asyncio
from dataclasses import dataclass
from uuid import UUID

from app.mail.mailer import Email, MailDeliveryError
from app.models.notification import Device
from app.notifications.schemas import NotificationRead
from tests.support.polling import wait_until


@dataclass(frozen=True)
class RecordedPush:
    device: Device
    notification: NotificationRead


class RecordingPushSender:
    """Records each push, and raises instead for the device with `failing_push_token`."""

    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []
        self.failing_push_token: str | None = None
        self.unreachable_user_id: UUID | None = None

    def can_reach_user(self, user_id: UUID) -> bool:
        return user_id != self.unreachable_user_id

    async def send_push(self, device: Device, notification: NotificationRead) -> None:
        if device.push_token == self.failing_push_token:
            raise ConnectionError(f"Cannot push title={notification.title}")
        self.pushes.append(RecordedPush(device, notification))

    async def wait_for_title(self, title: str) -> None:
        async def has_title() -> bool:
            return any(push.notification.title == title for push in self.pushes)

        await wait_until(has_title)


class RecordingMailer:
    """Records each email, and raises instead for one to `failing_address`."""

    def __init__(self, failing_address: str | None = None) -> None:
        self.emails: list[Email] = []
        self._failing_address = failing_address

    async def send_email(self, email: Email) -> None:
        if email.to == self._failing_address:
            raise MailDeliveryError("The recipient was refused")
        self.emails.append(email)


class BlockingMailer:
    """Never returns from a send."""

    def __init__(self) -> None:
        self.send_started = asyncio.Event()

    async def send_email(self, _email: Email) -> None:
        self.send_started.set()
        await asyncio.Future()
