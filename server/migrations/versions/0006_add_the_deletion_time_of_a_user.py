"""Add the deletion time of a user, whose data is then purged in the background."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("user_account", sa.Column("deleted_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_user_account_deleted_at",
        "user_account",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_column("user_account", "deleted_at")
