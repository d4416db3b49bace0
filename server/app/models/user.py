from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, String, text

from app.core.clock import get_current_time
from app.core.language import Language


class User(SQLModel, table=True):
    __tablename__ = "user_account"
    __table_args__ = (
        Index(
            "ix_user_account_deleted_at",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    phone_number: str | None = None
    language: Language = Field(sa_type=String)
    notifications_enabled: bool = True
    is_profile_complete: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
    # Set from the account's deletion until its purge ends. The identity is already erased.
    deleted_at: datetime | None = None
