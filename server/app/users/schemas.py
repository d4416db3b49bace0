from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.core.contacts import clean_phone_number
from app.core.language import Language
from app.core.schemas import ApiModel, Omittable, Text

MAX_DISPLAY_NAME_LENGTH = 60
MAX_PHONE_NUMBER_LENGTH = 32

DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
PhoneNumber = Annotated[
    Text, Field(max_length=MAX_PHONE_NUMBER_LENGTH), AfterValidator(clean_phone_number)
]


class UserUpdate(ApiModel):
    display_name: Omittable[DisplayName] = None
    phone_number: PhoneNumber | None = None
    language: Omittable[Language] = None
    notifications_enabled: Omittable[bool] = None


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    phone_number: str | None
    language: Language
    notifications_enabled: bool
    is_profile_complete: bool
    created_at: datetime
