"""Add the write hash of a request."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("billing_request", sa.Column("last_write_hash", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("billing_request", "last_write_hash")
