"""Add price items, no-charge jobs, VAT rates and planned dates."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0008"
down_revision = "0007"

PREVIOUS_INCLUDED_COLUMNS = ["status", "priority", "acceptance", "amount"]


def upgrade() -> None:
    op.add_column("project", sa.Column("vat_rate", sa.Numeric(5, 2)))
    op.add_column("job", sa.Column("price_items", JSONB(), server_default="[]", nullable=False))
    op.add_column(
        "job", sa.Column("is_billable", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column("job", sa.Column("planned_date", sa.Date()))
    op.add_column("job_event", sa.Column("price_items", JSONB()))
    op.add_column("job_event", sa.Column("is_billable", sa.Boolean()))
    op.add_column("job_event", sa.Column("planned_date", sa.Date()))
    op.add_column("job_event", sa.Column("vat_rate", sa.Numeric(5, 2)))
    replace_uninvoiced_index([*PREVIOUS_INCLUDED_COLUMNS, "is_billable", "billing_request_id"])


def downgrade() -> None:
    replace_uninvoiced_index(PREVIOUS_INCLUDED_COLUMNS)
    for name in ("planned_date", "is_billable", "price_items"):
        op.drop_column("job_event", name)
        op.drop_column("job", name)
    op.drop_column("job_event", "vat_rate")
    op.drop_column("project", "vat_rate")


def replace_uninvoiced_index(included_columns: list[str]) -> None:
    op.drop_index("ix_job_uninvoiced", table_name="job")
    op.create_index(
        "ix_job_uninvoiced",
        "job",
        ["project_id", "done_at", "id"],
        postgresql_include=included_columns,
        postgresql_where=sa.text("invoice_id IS NULL"),
    )
