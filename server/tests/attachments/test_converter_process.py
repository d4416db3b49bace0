import asyncio
from uuid import uuid4

import pytest

from app.core.errors import ErrorCode
from tests.attachments.conversion import convert_media, get_refusal_code
from tests.attachments.factories import PHOTO


async def test_backlog_of_one_uploader_does_not_delay_another() -> None:
    backlog = [asyncio.create_task(convert_media(PHOTO)) for _ in range(5)]

    await asyncio.create_task(convert_media(PHOTO, uploader_id=uuid4()))

    converted_count = sum(task.done() for task in backlog)
    await asyncio.gather(*backlog)
    assert converted_count == 1


async def test_file_that_exceeds_the_timeout_is_refused(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("app.attachments.processing.CONVERSION_TIMEOUT_SECONDS", 0)

    assert await get_refusal_code(PHOTO) is ErrorCode.PAYLOAD_TOO_LARGE
