"""The query and the response that the CSV exports and the approval record share."""

from typing import Annotated
from zoneinfo import available_timezones

from fastapi import Response
from pydantic import AfterValidator, Field

from app.core.schemas import ApiModel

TIME_ZONE_NAMES = available_timezones()


def _check_time_zone_name(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("timeZone must be an IANA time zone name, such as Europe/Rome")
    return name


class DownloadQuery(ApiModel):
    time_zone: Annotated[str, AfterValidator(_check_time_zone_name)] = Field(
        default="UTC", description="The IANA time zone of the file's dates and times."
    )


def build_download_response(content: bytes, media_type: str, file_name: str) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        # Lets the app detect a truncated download. A compressing proxy drops Content-Length.
        "X-File-Size": str(len(content)),
    }
    return Response(content, media_type=media_type, headers=headers)
