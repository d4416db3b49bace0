from contextlib import suppress

from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.smtp_catcher import LOOPBACK_HOST
from tests.notifications.sockets import receive_close_code
from tests.support.server_process import ServerProcess

MESSAGE_TOO_BIG_CLOSE_CODE = 1009


async def test_15_mb_first_frame_is_refused_unread(server_process: ServerProcess) -> None:
    async with connect(f"ws://{LOOPBACK_HOST}:{server_process.port}/ws", proxy=None) as socket:
        # The server closes the connection as soon as it has read the frame's length.
        with suppress(ConnectionClosed):
            await socket.send("[" + "0," * 7_500_000 + "0]")

        assert await receive_close_code(socket) == MESSAGE_TOO_BIG_CLOSE_CODE
