"""Alembic's environment. The database is `DATABASE_URL`, or the `database_url` attribute."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import AutoString, UTCDateTime

from app.core.config import DatabaseSettings, load_settings
from app.core.database import build_driver_url
from app.models import metadata


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render SQLModel's column types as SQLAlchemy's, so that migrations import only that."""
    if isinstance(item, AutoString):
        return "sa.String()" if item.length is None else f"sa.String(length={item.length})"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations(database_url: str) -> None:
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


run_migrations(
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
