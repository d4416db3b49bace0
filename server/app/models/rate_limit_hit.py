from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


class RateLimitHit(SQLModel, table=True):
    """One call that counts toward a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_hit"
    __table_args__ = (Index("ix_rate_limit_hit_key_hash_expires_at", "key_hash", "expires_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Hashed so that no email or IP address is stored, also after an account is deleted.
    key_hash: str
    expires_at: datetime
