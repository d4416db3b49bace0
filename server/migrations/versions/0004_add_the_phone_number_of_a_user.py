"""Add the phone number of a user."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("user_account", sa.Column("phone_number", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("user_account", "phone_number")
