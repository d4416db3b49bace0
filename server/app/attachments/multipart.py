"""Reads the file of a multipart request.

An `UploadFile` route parameter would make FastAPI read the body before authentication.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import IO

from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect, Request

from app.attachments.limits import MAX_ATTACHMENT_BYTES
from app.core.errors import InvalidFieldError

FILE_FIELD_NAME = "file"
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES

OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {FILE_FIELD_NAME: {"type": "string", "format": "binary"}},
                "required": [FILE_FIELD_NAME],
            }
        }
    },
}


@asynccontextmanager
async def receive_multipart_file(request: Request) -> AsyncIterator[IO[bytes]]:
    """Stream the `file` field to a temporary file. Raises 422 if it is missing or incomplete."""
    try:
        async with request.form(max_files=1) as form:
            field = form.get(FILE_FIELD_NAME)
            if not isinstance(field, UploadFile):
                message = f"{FILE_FIELD_NAME} must be a multipart field with a filename"
                raise InvalidFieldError(FILE_FIELD_NAME, message)
            yield field.file
    except ClientDisconnect as error:
        message = "The client disconnected before the end of the body"
        raise InvalidFieldError(FILE_FIELD_NAME, message) from error
