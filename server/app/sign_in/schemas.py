from typing import Annotated

from pydantic import AfterValidator, Field

from app.core.language import DEFAULT_LANGUAGE, Language
from app.core.schemas import ApiModel, EmailAddress, Text
from app.users.schemas import UserRead

MAX_PASTED_CODE_LENGTH = 32


def _remove_whitespace(text: str) -> str:
    return "".join(text.split())


PastedCode = Annotated[
    Text, Field(min_length=1, max_length=MAX_PASTED_CODE_LENGTH), AfterValidator(_remove_whitespace)
]


class SignInCodeCreate(ApiModel):
    email: EmailAddress
    language: Language = DEFAULT_LANGUAGE


class SessionCreate(ApiModel):
    email: EmailAddress
    code: PastedCode


class SessionRead(ApiModel):
    token: str
    user: UserRead
