from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, String

from app.core.language import Language


class SignInCode(SQLModel, table=True):
    """The newest code of an address. A new request replaces the row."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    language: Language = Field(sa_type=String)
    failed_attempt_count: int = 0
    expires_at: datetime


class SessionToken(SQLModel, table=True):
    """One sign-in. Deleting the row revokes the JWT that names it."""

    __tablename__ = "session_token"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
