"""Add the VAT rate of an invoice."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column("invoice", sa.Column("vat_rate", sa.Numeric(5, 2)))


def downgrade() -> None:
    op.drop_column("invoice", "vat_rate")
