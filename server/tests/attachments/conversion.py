"""Runs `process_media` on bytes."""

from dataclasses import dataclass
from io import BytesIO

from app.attachments.processing import process_media


@dataclass(frozen=True)
class ConversionResult:
    mime: str
    content: bytes
    thumbnail: bytes


async def convert_media(source: bytes) -> ConversionResult:
    async with process_media(BytesIO(source)) as media:
        media.content.seek(0)
        media.thumbnail.seek(0)
        return ConversionResult(media.mime, media.content.read(), media.thumbnail.read())
