"""Runs `process_media` on bytes."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

import pytest

from app.attachments.processing import process_media
from app.core.errors import ApiError, ErrorCode

UPLOADER_ID = UUID(int=1)


@dataclass(frozen=True)
class ConversionResult:
    mime: str
    content: bytes
    thumbnail: bytes


async def convert_media(source: bytes, uploader_id: UUID = UPLOADER_ID) -> ConversionResult:
    async with process_media(BytesIO(source), uploader_id) as media:
        media.content.seek(0)
        media.thumbnail.seek(0)
        return ConversionResult(media.mime, media.content.read(), media.thumbnail.read())


async def get_refusal_code(source: bytes) -> ErrorCode:
    with pytest.raises(ApiError) as refusal:
        await convert_media(source)
    return refusal.value.code
