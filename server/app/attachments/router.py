from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response, status

from app.attachments import service, uploads
from app.attachments.multipart import (
    MAX_UPLOAD_BODY_BYTES,
    OPENAPI_REQUEST_BODY,
    receive_multipart_file,
)
from app.attachments.schemas import AttachmentCreate, UploadTarget
from app.auth.dependencies import CurrentUser
from app.core.database import SessionDep
from app.core.dependencies import SettingsDep
from app.jobs.attachments import AttachmentRead
from app.storage.dependencies import FileStorageDep
from app.storage.keys import FileVariant

router = APIRouter(tags=["attachments"])

BINARY_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
TEXT_CONTENT = {"text/plain": {"schema": {"type": "string"}}}
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The file.", "content": BINARY_CONTENT},
    206: {"description": "The bytes that the Range header selects.", "content": BINARY_CONTENT},
    400: {"description": "The Range header is malformed.", "content": TEXT_CONTENT},
    416: {"description": "The Range header lies outside the file.", "content": TEXT_CONTENT},
}


@router.post("/jobs/{job_id}/attachments", status_code=status.HTTP_201_CREATED)
async def create_attachment(
    session: SessionDep,
    settings: SettingsDep,
    user: CurrentUser,
    job_id: UUID,
    body: AttachmentCreate,
) -> UploadTarget:
    return await service.create_attachment(session, settings, user, job_id, body)


@router.put(
    "/attachments/{attachment_id}/content",
    status_code=status.HTTP_204_NO_CONTENT,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": OPENAPI_REQUEST_BODY},
)
async def upload_attachment_content(
    session: SessionDep,
    settings: SettingsDep,
    storage: FileStorageDep,
    user: CurrentUser,
    attachment_id: UUID,
    request: Request,
) -> None:
    source = receive_multipart_file(request)
    await uploads.upload_attachment_content(session, settings, storage, user, attachment_id, source)


@router.post("/attachments/{attachment_id}/confirm")
async def confirm_attachment(
    session: SessionDep, user: CurrentUser, attachment_id: UUID
) -> AttachmentRead:
    return await service.confirm_attachment(session, user, attachment_id)


@router.get(
    "/attachments/{attachment_id}/content", response_class=Response, responses=DOWNLOAD_RESPONSES
)
async def download_attachment_content(
    session: SessionDep, storage: FileStorageDep, user: CurrentUser, attachment_id: UUID
) -> Response:
    return await service.create_download_response(
        session, storage, user, attachment_id, FileVariant.CONTENT
    )


@router.get(
    "/attachments/{attachment_id}/thumbnail", response_class=Response, responses=DOWNLOAD_RESPONSES
)
async def download_attachment_thumbnail(
    session: SessionDep, storage: FileStorageDep, user: CurrentUser, attachment_id: UUID
) -> Response:
    return await service.create_download_response(
        session, storage, user, attachment_id, FileVariant.THUMBNAIL
    )


@router.delete("/attachments/{attachment_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_attachment(
    session: SessionDep, storage: FileStorageDep, user: CurrentUser, attachment_id: UUID
) -> None:
    await service.delete_attachment(session, storage, user, attachment_id)
