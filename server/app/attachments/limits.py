"""The limits on the type, size and number of attachments."""

from app.core.errors import ApiError, ErrorCode

MAX_ATTACHMENTS_PER_JOB = 10
MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024

PILLOW_FORMAT_BY_MIME = {
    "image/gif": "GIF",
    "image/jpeg": "JPEG",
    "image/png": "PNG",
    "image/webp": "WEBP",
}
FFMPEG_FORMAT_BY_MIME = {
    "video/3gpp": "3gp",
    "video/mp4": "mp4",
    "video/quicktime": "mov",
    "video/webm": "webm",
}
SUPPORTED_MIMES = (*PILLOW_FORMAT_BY_MIME, *FFMPEG_FORMAT_BY_MIME)


def check_mime(mime: str) -> None:
    if mime not in SUPPORTED_MIMES:
        message = f"mime={mime!r} is not one of {', '.join(SUPPORTED_MIMES)}"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message)


def check_size_bytes(size_bytes: int) -> None:
    if size_bytes > MAX_ATTACHMENT_BYTES:
        message = f"{size_bytes=} exceeds {MAX_ATTACHMENT_BYTES=}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)


def check_pixel_count(size: tuple[int, int], max_pixel_count: int) -> None:
    width, height = size
    if width * height > max_pixel_count:
        message = f"{width=} times {height=} exceeds {max_pixel_count=}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
