from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response

from app.approval_records import service
from app.auth.dependencies import CurrentUser
from app.billing.downloads import DownloadQuery, build_download_response
from app.core.database import SessionDep

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(tags=["billing"])


@router.get(
    "/billing-requests/{request_id}/approval-record",
    response_class=Response,
    responses={
        200: {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def export_approval_record(
    session: SessionDep,
    user: CurrentUser,
    request_id: UUID,
    query: Annotated[DownloadQuery, Query()],
) -> Response:
    time_zone = ZoneInfo(query.time_zone)
    content = await service.export_approval_record(session, user, request_id, time_zone)
    return build_download_response(content, PDF_MEDIA_TYPE, "approval-record.pdf")
