"""Add the email queue, and the snapshots and age index of notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("notification", sa.Column("invoice_number", sa.String()))
    op.add_column("notification", sa.Column("planned_date", sa.Date()))
    op.create_index("ix_notification_created_at", "notification", ["created_at"])
    op.create_table(
        "queued_email",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), sa.ForeignKey("user_account.id", ondelete="CASCADE")),
        sa.Column("membership_id", sa.Uuid(), sa.ForeignKey("membership.id", ondelete="CASCADE")),
        sa.Column("job_id", sa.Uuid(), sa.ForeignKey("job.id", ondelete="CASCADE"), index=True),
        sa.Column(
            "billing_request_id",
            sa.Uuid(),
            sa.ForeignKey("billing_request.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_index(
        "uq_queued_email_notifications",
        "queued_email",
        ["recipient_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'notifications'"),
    )


def downgrade() -> None:
    op.drop_table("queued_email")
    op.execute(
        "DELETE FROM notification"
        " WHERE kind IN ('job_planned', 'invoice_corrected', 'invoice_unlinked')"
    )
    op.drop_index("ix_notification_created_at", "notification")
    op.drop_column("notification", "planned_date")
    op.drop_column("notification", "invoice_number")
