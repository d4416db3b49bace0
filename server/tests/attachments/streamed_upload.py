"""An upload whose body is sent in two parts, to observe the server during the transfer."""

from collections.abc import AsyncIterator, Awaitable, Callable
from uuid import UUID

from httpx import AsyncClient, Request, Response

from tests.attachments.factories import PHOTO


async def put_streamed_content(
    client: AsyncClient,
    attachment_id: UUID,
    on_first_part_read: Callable[[], Awaitable[object]],
    content: bytes = PHOTO,
) -> Response:
    """Await `on_first_part_read` after the first half of the body is consumed."""
    path = f"/attachments/{attachment_id}/content"
    multipart_request = Request("PUT", path, files={"file": content})
    body = multipart_request.read()
    split_index = len(body) // 2

    async def generate_parts() -> AsyncIterator[bytes]:
        yield body[:split_index]
        await on_first_part_read()
        yield body[split_index:]

    return await client.put(path, content=generate_parts(), headers=multipart_request.headers)
