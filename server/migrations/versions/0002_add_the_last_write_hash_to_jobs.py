"""Add the last write hash to jobs."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("job", sa.Column("last_write_hash", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("job", "last_write_hash")
