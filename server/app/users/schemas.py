from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.language import Language
from app.core.schemas import ApiModel, Omittable, Text

MAX_DISPLAY_NAME_LENGTH = 60

DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]


class UserUpdate(ApiModel):
    display_name: Omittable[DisplayName] = None
    language: Omittable[Language] = None
    notifications_enabled: Omittable[bool] = None


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language
    notifications_enabled: bool
    is_profile_complete: bool
    created_at: datetime
