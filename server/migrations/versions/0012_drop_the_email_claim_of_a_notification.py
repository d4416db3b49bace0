"""Drop the email claim of a notification, which the email queue replaces."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.drop_column("notification", "email_claimed_at")


def downgrade() -> None:
    op.add_column("notification", sa.Column("email_claimed_at", sa.DateTime(timezone=True)))
