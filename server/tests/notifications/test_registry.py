from uuid import uuid4

from app.notifications.frames import CloseCode, ReadyFrame
from app.notifications.registry import MAX_QUEUED_FRAMES, SocketClient


async def test_queue_overflow_closes_client_with_1013() -> None:
    client = SocketClient(user_id=uuid4(), session_token_id=uuid4())

    for _ in range(MAX_QUEUED_FRAMES + 5):
        client.enqueue_frame(ReadyFrame())

    items = [await client.dequeue_item() for _ in range(MAX_QUEUED_FRAMES + 1)]
    assert items[-1] is CloseCode.TRY_AGAIN_LATER
