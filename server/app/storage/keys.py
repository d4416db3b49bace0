"""The storage keys of an attachment's files: `<attachment id>.<random id>.<variant>`."""

from enum import StrEnum
from uuid import UUID, uuid4


class FileVariant(StrEnum):
    CONTENT = "content"
    THUMBNAIL = "thumbnail"


def generate_object_key(attachment_id: UUID) -> str:
    """Return a key unique to one upload, so that a late upload cannot overwrite a ready file."""
    return f"{attachment_id}.{uuid4().hex}"


def build_file_key(object_key: str, variant: FileVariant) -> str:
    return f"{object_key}.{variant}"
