from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time


class Role(StrEnum):
    """A user's role in one project: the provider owns it, and a customer has a membership."""

    PROVIDER = "provider"
    CUSTOMER = "customer"


class Project(SQLModel, table=True):
    __tablename__ = "project"

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    name: str
    customer_company: str | None = None
    # A percentage, for display only.
    vat_rate: Decimal | None = Field(default=None, max_digits=5, decimal_places=2)
    archived: bool = False
    created_at: datetime = Field(default_factory=get_current_time)
